import type { ShelfImport, ShelfMapping } from '@derkenar/contract';
import { sql } from 'kysely';
import {
  db,
  defineOptionalRowQuery,
  defineQuery,
  defineRowQuery,
  selectFields,
  type Fields,
  type Params,
} from '../../../core/query';
import type { ShelfFileError } from './fileError';
import type { ImportRow } from './matchRows';

export const HEARTBEAT_SECONDS = 2;
const STALL_SECONDS = 4 * HEARTBEAT_SECONDS;
const RETENTION_DAYS = 2;
const APPLY_BATCH_SIZE = 200;

type ImportId = { id: string };
type ImportKey = ImportId & { userId: string };

export interface Importer {
  userId: string;
  /** False for a suspended or deleted account. */
  canPublish: boolean;
}

export type StoredImport = Omit<ShelfImport, 'error'> & {
  error: Pick<ShelfFileError, 'code' | 'rowNumber'> | null;
  isStalled: boolean;
};

const isStalled = sql<boolean>`(status in ('parsing', 'running') and updated_at < now() - make_interval(secs => ${STALL_SECONDS}))`;

const importColumns = selectFields<StoredImport>({
  id: sql`id`,
  status: sql`status`,
  rowCount: sql`row_count`,
  processedCount: sql`processed_count`,
  preview: sql`preview`,
  error: sql`error`,
  isStalled,
});

const importerFields: Fields<Importer> = {
  userId: sql`user_id`,
  canPublish: sql`(select status = 'active' from users where users.id = user_id)`,
};

const touchedImports = db.updateTable('shelf_imports').set({ updated_at: sql`clock_timestamp()` });

export const insertImport = defineRowQuery(
  ({ userId, file, encoding }: Params<{ userId: string; file: Buffer; encoding: string }>) =>
    db
      .insertInto('shelf_imports')
      .values({ user_id: userId, file, encoding })
      .returning(importColumns),
);

export const findImport = defineOptionalRowQuery(({ id, userId }: Params<ImportKey>) =>
  db
    .selectFrom('shelf_imports')
    .select(importColumns)
    .where('id', '=', id)
    .where('user_id', '=', userId),
);

export const findUnparsedImport = defineOptionalRowQuery(({ id }: Params<ImportId>) =>
  db
    .selectFrom('shelf_imports')
    .select(selectFields(importerFields))
    .select(['encoding', sql<Buffer>`file`.as('file')])
    .where('id', '=', id)
    .where('status', '=', 'parsing'),
);

/** Returns no row if another run has stored its result first. `preview` and `error` are JSON. */
export const finishParsing = defineOptionalRowQuery(
  (
    params: Params<
      ImportId & {
        status: 'preview' | 'failed';
        rowCount: number;
        preview?: string;
        error?: string;
      }
    >,
  ) =>
    touchedImports
      .set({
        status: params.status,
        file: null,
        row_count: params.rowCount,
        preview: params.preview,
        error: params.error,
      })
      .where('id', '=', params.id)
      .where('status', '=', 'parsing')
      .returning('id'),
);

/** `rows` is a JSON array of `ImportRow`. */
export const insertImportRows = defineQuery(
  ({ id, rows }: Params<ImportId & { rows: string }>) => sql`
    insert into shelf_import_rows (import_id, row_number, content)
    select ${id}, (content ->> 'rowNumber')::integer, content from jsonb_array_elements(${rows}) as content`,
);

export const markConfirmed = defineOptionalRowQuery(
  ({ id, userId, mapping }: Params<ImportKey & { mapping: string }>) =>
    touchedImports
      .set({ status: 'running', shelf_mapping: mapping })
      .where('id', '=', id)
      .where('user_id', '=', userId)
      .where('status', '=', 'preview')
      .returning('id'),
);

/** The row lock makes concurrent runs of one import take turns. */
export const lockRunningImport = defineOptionalRowQuery(({ id }: Params<ImportId>) =>
  touchedImports
    .where('id', '=', id)
    .where('status', '=', 'running')
    .returning(selectFields({ ...importerFields, mapping: sql<ShelfMapping>`shelf_mapping` })),
);

export const takeNextRows = defineQuery(
  ({ id }: Params<ImportId>) => sql<{ content: ImportRow }>`
    delete from shelf_import_rows where import_id = ${id} and row_number = any(array(
      select row_number from shelf_import_rows where import_id = ${id} order by row_number limit ${APPLY_BATCH_SIZE}
    ))
    returning content`,
);

export const updateProgress = defineQuery(
  ({ id }: Params<ImportId>) => sql`
    update shelf_imports set (processed_count, status) = (
      select row_count - count(*), case count(*) when 0 then 'completed' else 'running' end
      from shelf_import_rows where import_id = ${id}
    )
    where id = ${id}`,
);

export const recordHeartbeat = defineQuery(({ id }: Params<ImportId>) =>
  touchedImports.where('id', '=', id),
);

export const claimStalledImports = defineQuery(() =>
  touchedImports.where(isStalled).returning('id'),
);

export const deleteExpiredImports = defineQuery(() =>
  db
    .deleteFrom('shelf_imports')
    .where('status', 'not in', ['parsing', 'running'])
    .where('updated_at', '<', sql<string>`now() - make_interval(days => ${RETENTION_DAYS})`),
);
