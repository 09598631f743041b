import { pipeline } from 'node:stream/promises';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import type { DB } from '../../core/databaseTypes.generated';

type CopyValue = string | number | string[] | null;
export type CopyRow<Table extends keyof DB> = Partial<Record<keyof DB[Table], CopyValue>>;

const SPECIAL_CHARACTER = /[\\\t\n\r]/;
const ESCAPES: Record<string, string> = { '\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r' };

function encodeArray(items: string[]): string {
  let list = '';
  for (const item of items) {
    const text = item.includes('"') || item.includes('\\') ? item.replace(/["\\]/g, '\\$&') : item;
    list += list ? `,"${text}"` : `"${text}"`;
  }
  return `{${list}}`;
}

function encodeValue(value: CopyValue | undefined): string | number {
  if (value === null || value === undefined) return '\\N';
  if (typeof value === 'number') return value;
  const text = typeof value === 'string' ? value : encodeArray(value);
  if (!SPECIAL_CHARACTER.test(text)) return text;
  return Array.from(text, character => ESCAPES[character] ?? character).join('');
}

/** Inserts `rows` with COPY. The keys of the first row name the columns. */
export async function copyRows<Table extends keyof DB>(
  client: pg.ClientBase,
  table: Table,
  rows: CopyRow<Table>[],
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]) as (keyof DB[Table])[];
  let text = '';
  for (const row of rows) {
    let separator = '';
    for (const column of columns) {
      text += separator + encodeValue(row[column]);
      separator = '\t';
    }
    text += '\n';
  }
  await pipeline(
    [text],
    client.query(copyFrom(`COPY ${table} (${columns.join(', ')}) FROM STDIN`)),
  );
}
