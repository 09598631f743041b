// A spreadsheet shows a cell as text after an apostrophe. Text that already has one gets a second,
// so that unescaping gives back exactly what was escaped. Turkish Excel starts a new cell at each
// semicolon and line break, even between quotes, and drops the quotes that follow it.
const FORMULA_START = /(?:^'*|(?<=[;\r\n])['" ]*)[=+\-@\t\r＝＋－＠]/g;

export function escapeFormula(text: string): string {
  return text.replace(FORMULA_START, start => `'${start}`);
}

export function unescapeFormula(cell: string): string {
  return cell.replace(FORMULA_START, start => start.replace(/^'/, ''));
}
