import { pipeline } from 'node:stream/promises';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import type { DB } from '../../core/databaseTypes.generated';

type CopyValue = string | number | string[] | null;
export type CopyRow<Table extends keyof DB> = Partial<Record<keyof DB[Table], CopyValue>>;

const ESCAPES: Record<string, string> = { '\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r' };

function encodeValue(value: CopyValue | undefined): string {
  if (value === null || value === undefined) return '\\N';
  if (typeof value === 'number') return String(value);
  const text = Array.isArray(value)
    ? `{${value.map(item => `"${item.replace(/["\\]/g, '\\$&')}"`).join(',')}}`
    : value;
  if (!/[\\\t\n\r]/.test(text)) return text;
  return text.replace(/[\\\t\n\r]/g, character => ESCAPES[character] ?? character);
}

/** Inserts `rows` with COPY. The keys of the first row name the columns. */
export async function copyRows<Table extends keyof DB>(
  client: pg.Client,
  table: Table,
  rows: CopyRow<Table>[],
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]) as (keyof DB[Table])[];
  const text = rows
    .map(row => `${columns.map(column => encodeValue(row[column])).join('\t')}\n`)
    .join('');
  await pipeline(
    [text],
    client.query(copyFrom(`COPY ${table} (${columns.join(', ')}) FROM STDIN`)),
  );
}
