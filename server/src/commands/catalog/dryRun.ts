// A dry run imports into temporary tables that shadow the catalogue's, so it locks no stored row.
import type pg from 'pg';
import type { DB } from '../../core/databaseTypes.generated';
import { assignWorks } from './assignWorks';
import type { KeyedRecord } from './batches';
import { saveNames } from './bookRows';
import { matchEditions } from './matchEditions';
import { insertNewBooks, updateStoredRows } from './saveBatch';
import type { WriteOptions } from './writeBatches';

const SHADOWED_TABLES: (keyof DB)[] = [
  'books',
  'works',
  'publishers',
  'contributors',
  'book_contributors',
  'edition_keys',
  'work_search_queue',
];

/** After this, `client` is read-only except for its temporary tables. */
async function createShadowTables(client: pg.Client): Promise<void> {
  await client.query(`
    CREATE TEMPORARY VIEW stored_books AS TABLE books;
    CREATE TEMPORARY VIEW stored_edition_keys AS TABLE edition_keys;
    ${SHADOWED_TABLES.map(table => `CREATE TEMPORARY TABLE ${table} (LIKE ${table} INCLUDING ALL);`).join('')}
    ALTER TABLE pg_temp.books ALTER id RESTART WITH ${2n ** 62n};
    SET default_transaction_read_only = on`);
}

/** Copies the stored books that `records` can match into the shadow tables. */
async function copyMatchingBooks(client: pg.Client, records: KeyedRecord[]): Promise<void> {
  await client.query(
    `WITH copied_keys AS (
      INSERT INTO edition_keys SELECT * FROM stored_edition_keys WHERE edition_key = ANY($1)
      ON CONFLICT DO NOTHING RETURNING book_id
    )
    INSERT INTO books SELECT * FROM stored_books
    WHERE isbn13 = ANY($2) OR id = ANY(ARRAY(SELECT book_id FROM copied_keys))
    ON CONFLICT DO NOTHING`,
    [
      records.map(record => record.editionKey),
      records.flatMap(({ values }) => values.isbn13 ?? []),
    ],
  );
}

/** Runs the stages of `writeBatches` in sequence, on the shadow tables of `client`. */
export async function simulateBatches(
  client: pg.Client,
  batches: AsyncIterable<KeyedRecord[]>,
  { source, onBatchSaved }: WriteOptions,
): Promise<void> {
  await createShadowTables(client);
  for await (const records of batches) {
    await copyMatchingBooks(client, records);
    const batch = await matchEditions(client, records);
    const books = batch.newEditions.map(({ book }) => book);
    const joinedWorkIds = await assignWorks(client, batch.newEditions);
    await insertNewBooks(client, batch, await saveNames(client, books), source);
    await updateStoredRows(client, batch, joinedWorkIds);
    onBatchSaved(batch);
  }
}
