import { escapeFormula } from './formulaEscape';

export type CsvValue = string | number | null;

// Without it, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';
// RFC 4180's characters, and the two at which a spreadsheet also splits an unquoted cell.
const QUOTED_CHARACTER = /[",\r\n;\t]/;

function formatCell(value: CsvValue): string {
  if (typeof value !== 'string') return String(value ?? '');
  const text = escapeFormula(value);
  return QUOTED_CHARACTER.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** Returns CSV in which a spreadsheet evaluates no cell. */
export function formatCsv(rows: CsvValue[][]): string {
  return BYTE_ORDER_MARK + rows.map(row => `${row.map(formatCell).join(',')}\n`).join('');
}
