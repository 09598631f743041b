import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isMalformedIsbn, parseIsbn } from './isbn';

test.each([
  ['975-07-1938-7', '9789750719387'],
  ['978 975 07 1938 7', '9789750719387'],
  ['ISBN 9789750719387', '9789750719387'],
  ['İSBN-13: 978–975–07–1938–7', '9789750719387'],
  ['2253002690', '9782253002697'],
  ['0-8044-2957-x', '9780804429573'],
  ['9791038704022', '9791038704022'],
])('parses %s as %s', (input, expected) => {
  expect(parseIsbn(input)).toBe(expected);
  expect(isMalformedIsbn(input)).toBe(false);
});

test.each(['975071938X', '9789750719388', '8690000000005'])('reports %s as malformed', input => {
  expect(parseIsbn(input)).toBeNull();
  expect(isMalformedIsbn(input)).toBe(true);
});

test.each(['1984', '978975', 'Fahrenheit 451', ''])('treats "%s" as ordinary text', input => {
  expect(parseIsbn(input)).toBeNull();
  expect(isMalformedIsbn(input)).toBe(false);
});

test('rejects every single-digit change to an ISBN-13', () => {
  fc.assert(
    fc.property(fc.nat(12), fc.integer({ min: 1, max: 9 }), (index, increment) => {
      const digits = [...'9789750719387'];
      digits[index] = String((Number(digits[index]) + increment) % 10);
      expect(parseIsbn(digits.join(''))).toBeNull();
    }),
    { seed: 1 },
  );
});
