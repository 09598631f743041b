// A dry run imports into temporary tables that shadow the catalogue's, so it locks no stored row.
import type pg from 'pg';
import type { DB } from '../../core/databaseTypes.generated';
import type { KeyedRecord } from './batches';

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
export async function createShadowTables(client: pg.Client): Promise<void> {
  await client.query(`
    CREATE TEMPORARY VIEW stored_books AS TABLE books;
    CREATE TEMPORARY VIEW stored_edition_keys AS TABLE edition_keys;
    ${SHADOWED_TABLES.map(table => `CREATE TEMPORARY TABLE ${table} (LIKE ${table} INCLUDING ALL);`).join('')}
    ALTER TABLE pg_temp.books ALTER id RESTART WITH ${2n ** 62n};
    SET default_transaction_read_only = on`);
}

/** Copies the stored books that `records` can match into the shadow tables. */
export async function copyMatchingBooks(client: pg.Client, records: KeyedRecord[]): Promise<void> {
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
