import fc from 'fast-check';
import { expect, test } from 'vitest';
import { escapeFormula, unescapeFormula } from './formulaEscape';

const textArbitrary = fc.string({
  unit: fc.constantFrom(...'=+-@＝\'" ;,\t\r\nş1'),
  maxLength: 12,
});
const PROPERTY_OPTIONS = { seed: 1, numRuns: 5000 };

test.each([
  ['=1+1', "'=1+1"],
  ['a;"=1+1', 'a;\'"=1+1'],
  ['a\n=1+1', "a\n'=1+1"],
  ['a\r\n @A1', "a\r\n' @A1"],
  ["a\n'=1+1", "a\n''=1+1"],
  ["a\n'b' = c; d", "a\n'b' = c; d"],
])('escapes %j as %j', (text, expected) => {
  expect(escapeFormula(text)).toBe(expected);
});

test('leaves no formula at the start, or after a semicolon or a line break', () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      const cells = escapeFormula(text.trim()).split(/[;\r\n]/);
      const unquotedCells = cells.map((cell, index) => (index ? cell.replaceAll('"', '') : cell));
      expect(unquotedCells.filter(cell => /^\s*[=+\-@＝]/.test(cell))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('unescapes to exactly the original text', () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      expect(unescapeFormula(escapeFormula(text))).toBe(text);
    }),
    PROPERTY_OPTIONS,
  );
});
