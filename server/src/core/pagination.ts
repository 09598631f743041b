import { idSchema, PAGE_SIZE, type Page } from '@derkenar/contract';
import { z } from 'zod';
import { createFieldError } from './errors';

/** The LIMIT of a page's query. The extra row shows that another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** Greater than every id: the cursor of the first page of a newest-first list. */
export const MAX_ID = '9223372036854775807';

export function encodeCursor(key: unknown): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

/** Returns the sort key that `cursor` holds, or undefined for the first page. */
export function decodeCursor<Key>(
  cursor: string | undefined,
  keySchema: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) return undefined;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', { code: 'invalid_value' });
  }
}

/** For a newest-first list: returns the id that the page's rows are below. */
export function decodeIdCursor(cursor: string | undefined): string {
  return decodeCursor(cursor, idSchema) ?? MAX_ID;
}

const offsetSchema = z.int().min(0).max(1_000_000);

/** For a ranked list: returns the number of rows to skip. */
export function decodeOffsetCursor(cursor: string | undefined): number {
  return decodeCursor(cursor, offsetSchema) ?? 0;
}

/** Builds a page from up to `PAGE_QUERY_LIMIT` rows. `getCursorKey` receives its last item. */
export function createPage<Row>(rows: Row[], getCursorKey: (row: Row) => unknown): Page<Row> {
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextCursor: lastRow === undefined ? null : encodeCursor(getCursorKey(lastRow)),
  };
}

/** Reads one page of a newest-first list whose rows give their sort key as `cursorId`. */
export async function readPage<Row extends { cursorId: string }>(
  cursor: string | undefined,
  selectRows: (beforeId: string) => Promise<Row[]>,
): Promise<Page<Row>> {
  return createPage(await selectRows(decodeIdCursor(cursor)), row => row.cursorId);
}
