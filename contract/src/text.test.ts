import { expect, test } from 'vitest';
import { postTextSchema } from './api/posts';
import { formatFieldErrors, getFieldErrors } from './messages';
import { countCharacters, toAsciiLowerCase } from './text';

function getViolation(text) {
  const { error } = postTextSchema.safeParse(text);
  return error ? getFieldErrors(error).body.code : null;
}

test.each([
  ['2,000 family emoji', '👨‍👩‍👧‍👦'.repeat(2000), null],
  ['2,000 decomposed letters', 's\u0327'.repeat(2000), null],
  ['2,000 letters inside spaces', ` ${'a'.repeat(2000)}\n`, null],
  ['2,001 letters', 'a'.repeat(2001), 'too_long'],
  ['one oversized cluster', `a${'\u0301'.repeat(50_000)}`, 'too_long'],
  ['spaces only', ' \n\t\u00A0', 'required'],
  ['invisible characters only', '\u200B\u3164', 'required'],
  ['a NUL', 'a\0b', 'invalid_characters'],
  ['a lone surrogate', 'a\uD83D', 'invalid_characters'],
])('checks post text of %s', (_name, text, expected) => {
  expect(getViolation(text)).toBe(expected);
});

test('stores text in NFC with LF line endings', () => {
  expect(postTextSchema.parse(' s\u0327\r\niir ')).toBe('ş\niir');
  expect(countCharacters(' s\u0327\r\niir ')).toBe(5);
});

test('formats the limit for each locale', () => {
  const fieldErrors = getFieldErrors(postTextSchema.safeParse('a'.repeat(2001)).error);
  expect(formatFieldErrors(fieldErrors, 'tr').body).toContain('2.000');
  expect(formatFieldErrors(fieldErrors, 'en').body).toContain('2,000');
});

test('lower-cases ASCII letters only', () => {
  expect(toAsciiLowerCase('ALI İ \u212A')).toBe('ali İ \u212A');
});
