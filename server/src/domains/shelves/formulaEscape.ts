// A spreadsheet shows a cell as text after an apostrophe. Text that already has one gets a second,
// so that unescaping gives back exactly what was escaped.
const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;

export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(cell: string): string {
  return FORMULA_START.test(cell) ? cell.replace(/^'/, '') : cell;
}
