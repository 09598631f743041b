const FORMULA_CHARACTER = /[=+\-@\t\r＝＋－＠]/;
// A spreadsheet shows a cell as text after an apostrophe. Text that already has one gets a second,
// so that unescaping gives back exactly what was escaped. Turkish Excel starts a new cell at each
// semicolon and line break, even between quotes, and drops the quotes that follow it.
const FORMULA_START = new RegExp(
  String.raw`(?:^'*|(?<=[;\r\n])['" ]*)${FORMULA_CHARACTER.source}`,
  'g',
);

export function escapeFormula(text: string): string {
  // Most cells have no such character, and testing for one is faster than the replacement.
  return FORMULA_CHARACTER.test(text) ? text.replace(FORMULA_START, start => `'${start}`) : text;
}

export function unescapeFormula(cell: string): string {
  return cell.replace(FORMULA_START, start => start.replace(/^'/, ''));
}
