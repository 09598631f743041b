import { randomUUID } from 'node:crypto';
import {
  bookRoutes,
  bookSuggestionRoutes,
  shelfImportRoutes,
  shelfRoutes,
  type BookSuggestionInput,
  type ShelfMapping,
} from '@derkenar/contract';
import { expect } from 'vitest';
import { indexWorksJob } from '../src/domains/books/jobs';
import { refreshClubTotalsJob } from '../src/domains/clubTotals/service';
import { absorbUnlistedBooksJob } from '../src/workflows/catalog/absorbUnlistedBooks';
import { processImportJob } from '../src/workflows/shelfImport/jobs';
import { buildPhotoForm } from './photos';
import type { TestReader, TestServer } from './testServer';

/** Runs the waiting jobs of the catalogue and of shelf imports. */
export async function runCatalogJobs(server: TestServer) {
  for (const job of [
    processImportJob,
    absorbUnlistedBooksJob,
    indexWorksJob,
    refreshClubTotalsJob,
  ]) {
    const rows = await server.runSql(
      `DELETE FROM graphile_worker._private_jobs
      WHERE id IN (SELECT id FROM graphile_worker.jobs WHERE task_identifier = $1) RETURNING payload`,
      [job.name],
    );
    for (const { payload } of rows) await job.run(server.context, payload as never);
  }
}

export function getBook(reader: TestReader, id: string) {
  return reader.call(bookRoutes.getBook, { params: { id } });
}

export function rateBook(reader: TestReader, id: string, rating: number) {
  return reader.call(shelfRoutes.rateBook, { params: { id }, body: { rating } });
}

export function suggestBook(
  reader: TestReader,
  fields: BookSuggestionInput['fields'],
  input: Partial<BookSuggestionInput> = {},
) {
  return reader.call(bookSuggestionRoutes.createSuggestion, {
    body: { idempotencyKey: randomUUID(), fields, ...input },
  });
}

export async function previewShelfFile(
  server: TestServer,
  reader: TestReader,
  content: string | Uint8Array,
  query = {},
) {
  const response = await reader.send(shelfImportRoutes.createImport, {
    query,
    body: buildPhotoForm(Buffer.from(content)),
  });
  await runCatalogJobs(server);
  return reader.call(shelfImportRoutes.getImport, { params: response.json() });
}

export async function importShelfFile(
  server: TestServer,
  reader: TestReader,
  content: string | Uint8Array,
  customShelves?: ShelfMapping,
) {
  const params = await previewShelfFile(server, reader, content);
  await reader.call(shelfImportRoutes.confirmImport, {
    params,
    body: customShelves && { customShelves },
  });
  await runCatalogJobs(server);
  return reader.call(shelfImportRoutes.getImport, { params });
}

/** Compares the totals of every book, work and book request with their rows. */
export async function expectExactTotals(server: TestServer) {
  const mismatches = await server.runSql(`
    SELECT 'book', id FROM books WHERE (rating_sum, rating_count) <> (
      SELECT coalesce(sum(rating::float8), 0), count(rating) FROM shelf_items WHERE book_id = books.id
    ) OR rating_histogram <> ARRAY(
      SELECT (SELECT count(*)::int FROM shelf_items WHERE book_id = books.id AND rating * 2 = bucket)
      FROM generate_series(1, 10) AS bucket
    )
    UNION ALL
    SELECT 'work', id FROM works WHERE (rating_sum, rating_count) <> (
      SELECT coalesce(sum(rating::float8), 0), count(*) FROM (
        SELECT DISTINCT ON (user_id) rating FROM shelf_items JOIN books ON books.id = book_id
        WHERE work_id = works.id AND rating IS NOT NULL ORDER BY user_id, rated_at DESC, book_id DESC
      ) AS latest
    ) OR edition_count <> (SELECT count(*) FROM books WHERE work_id = works.id AND is_listed AND books.merged_into_id IS NULL)
    UNION ALL
    SELECT 'request', request_key FROM book_requests FULL JOIN (
      SELECT request_key, min(id), count(DISTINCT created_by) FROM books
      WHERE NOT is_listed AND merged_into_id IS NULL AND request_key IS NOT NULL GROUP BY request_key
    ) AS expected USING (request_key)
    WHERE (book_id, reader_count) IS DISTINCT FROM (min, count)`);
  expect(mismatches).toEqual([]);
}
