import { CLUB_NAME_MIN_LENGTH, countCharacters, TEXT_LIMITS } from '@derkenar/contract';
import { encodeCursor, MAX_ID } from '@derkenar/server/core/pagination';
import fc from 'fast-check';
import { hash } from 'node:crypto';

export const SEED = Number(process.env.BAD_INPUT_SEED || 1);
export const RUNS_PER_FIELD = Number(process.env.BAD_INPUT_RUNS || 12);

// JSON.stringify cannot write these, so `serializeJson` substitutes them for their keys.
const RAW_JSON = {
  '<nested arrays>': `${'['.repeat(50_000)}${']'.repeat(50_000)}`,
  '<nested objects>': `${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`,
  '<infinite number>': '1e999',
};

const WRONG_TYPES = [undefined, null, true, false, [], {}, [null], [{}], [[]], { toString: 1 }];
const NUMBERS = [0, -1, 1, 0.5, 1e-7, 2 ** 15, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308];
const STRINGS = [
  ...['', ' \n', '\0', 'kitap\0okur', '\ud800', 'kitap\udc00okur', '\u200b', '\u202e', '\uffff'],
  ...["'", '"', '\\', '%_', "a:* & !(b' | ", '{a,b}', '<b>', '=1+1', 'a\r\nb', '||a', '@', 'İ😀'],
  ...['__proto__', 'constructor', '0', '1', '-1', '1e3', '2147483648', MAX_ID, `${MAX_ID}0`],
  ...['0000-01-01', '2023-02-29', '9999-12-31', '0000-01-01T00:00:00Z', '2999-12-31T23:59:59Z'],
];
const HUGE_VALUES = [
  'a'.repeat(1999),
  'a'.repeat(100_000),
  'a '.repeat(99),
  `a${'\u0301'.repeat(5000)}`,
  '\ufdfa'.repeat(50),
  Array.from({ length: 2000 }, (_, index) => String(index + 1)),
];

/** Returns the options of `fc.assert`, with a seed of its own for each `name`. */
export function getRunParameters(name: string, fieldCount: number) {
  return {
    seed: SEED + hash('sha1', name, 'buffer').readUInt16BE(),
    numRuns: Math.max(2, fieldCount * RUNS_PER_FIELD),
    unbiased: true,
    endOnFailure: true,
  };
}

export function serializeJson(value: unknown) {
  return Object.entries(RAW_JSON).reduce(
    (json, [key, rawJson]) => json.replaceAll(`"${key}"`, rawJson),
    JSON.stringify(value) ?? '',
  );
}

/** Percent-encodes any value. A lone surrogate becomes its invalid UTF-8 sequence. */
export function serializeUrlComponent(value: unknown) {
  return (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''))
    .split(/\p{Surrogate}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

export function createBadValueArbitrary(foreignIds: string[]) {
  const foreignId = fc.constantFrom(...foreignIds);
  const string = fc.constantFrom(...STRINGS);
  return fc.oneof(
    { arbitrary: string, weight: 8 },
    { arbitrary: foreignId, weight: 3 },
    { arbitrary: fc.constantFrom(...NUMBERS), weight: 3 },
    { arbitrary: fc.constantFrom(...WRONG_TYPES), weight: 2 },
    fc.constantFrom(...HUGE_VALUES, ...Object.keys(RAW_JSON)),
    fc.string({ unit: 'binary' }),
    fc.array(fc.oneof(string, foreignId), { minLength: 1, maxLength: 3 }),
  );
}

/** Well-formed cursors whose sort key belongs to another list, or to none. */
export function createCursorArbitrary(foreignIds: string[]) {
  const id = fc.constantFrom(...foreignIds, MAX_ID);
  const key = fc.oneof(fc.constantFrom(...STRINGS, null), fc.constantFrom(...NUMBERS));
  return fc
    .oneof(id, key, { arbitrary: fc.tuple(key, id), weight: 4 }, fc.tuple(key, key, id))
    .map(encodeCursor);
}

/** Mixes `syntax`, the tokens of an output format, into text whose length suits every field. */
export function createTextArbitrary(syntax: string[]) {
  return fc
    .string({ unit: fc.constantFrom(...syntax, '7', ' ', 'İş', '😀'), minLength: 2, maxLength: 8 })
    .filter(text => {
      const characterCount = countCharacters(text.replace(/\s+/g, ' '));
      return (
        /\d/.test(text) &&
        characterCount >= CLUB_NAME_MIN_LENGTH &&
        characterCount <= TEXT_LIMITS.displayName
      );
    });
}
