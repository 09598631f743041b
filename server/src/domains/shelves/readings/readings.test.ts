import { readingRoutes, shelfRoutes, statisticsRoutes } from '@derkenar/contract';
import { beforeEach, expect, test } from 'vitest';
import { createBooks } from '../../../../testing/books';
import { createTestServer } from '../../../../testing/testServer';

const server = await createTestServer();
const [bookId] = await createBooks(server, [{ title: 'Dava', pageCount: 200 }]);
const params = { bookId };
let reader;

beforeEach(async () => {
  reader = await server.createReader();
});

/** Sends each change twice, as the outbox does after a lost response. */
async function replayChanges(...changes) {
  let item;
  for (const body of changes.flatMap(change => [change, change]))
    item = await reader.call(shelfRoutes.saveShelfItem, { params, body });
  return item;
}

const listReadings = async () => (await reader.call(readingRoutes.listReadings, { params })).items;
const rateBook = () =>
  reader.call(shelfRoutes.rateBook, { params: { id: bookId }, body: { rating: 4 } });

test('adds one reading for each reread, and counts each in the statistics', async () => {
  const item = await replayChanges(
    { shelf: 'read', dateRead: '2025-01-10' },
    { shelf: 'reading', startedOn: '2025-03-01' },
    { shelf: 'not_finished' },
    { shelf: 'reading', startedOn: '2025-06-01', currentPage: 0 },
    { shelf: 'reading', startedOn: '2025-06-05', currentPage: 90 },
    { shelf: 'read', dateRead: '2025-06-20' },
  );
  expect(item.dateRead).toBe('2025-06-20');
  expect(await listReadings()).toMatchObject([
    { outcome: 'finished', startedOn: '2025-06-01', finishedOn: '2025-06-20' },
    { outcome: 'not_finished', startedOn: '2025-03-01', finishedOn: null },
    { outcome: 'finished', startedOn: null, finishedOn: '2025-01-10' },
  ]);
  expect(
    await reader.call(statisticsRoutes.getStatistics, { query: { year: 2025 } }),
  ).toMatchObject({ bookCount: 2, pageCount: 400 });
});

test('adds a reading when a book returns to Read with another date', async () => {
  await replayChanges(
    { shelf: 'read', dateRead: '2020-01-01' },
    { shelf: 'want' },
    { shelf: 'read', dateRead: '2025-01-01' },
  );
  expect(await listReadings()).toMatchObject([
    { finishedOn: '2025-01-01' },
    { finishedOn: '2020-01-01' },
  ]);
});

test('keeps the earlier date when a reread ends with a rating or without a date', async () => {
  await replayChanges({ shelf: 'read', dateRead: '2020-01-01' }, { shelf: 'reading' });
  expect((await rateBook()).dateRead).toBe('2020-01-01');
  expect((await replayChanges({ shelf: 'read' })).dateRead).toBe('2020-01-01');
  await replayChanges({ shelf: 'read', dateRead: '2025-01-01' });
  expect(await listReadings()).toMatchObject([
    { finishedOn: '2025-01-01' },
    { finishedOn: '2020-01-01' },
  ]);
});

test('resumes a reading after a rating, unless the change starts a reread', async () => {
  await replayChanges({ shelf: 'reading', startedOn: '2025-01-01' });
  await rateBook();
  await replayChanges({ shelf: 'reading' });
  expect(await listReadings()).toMatchObject([{ outcome: 'in_progress', startedOn: '2025-01-01' }]);
  await rateBook();
  await replayChanges({ shelf: 'reading', startedOn: '2025-09-01' });
  expect(await listReadings()).toMatchObject([
    { outcome: 'in_progress', startedOn: '2025-09-01' },
    { outcome: 'finished', startedOn: '2025-01-01' },
  ]);
});

test('lets only its reader edit or delete a reading', async () => {
  await replayChanges({ shelf: 'read', dateRead: '2020-01-01' }, { shelf: 'reading' });
  const [open, finished] = (await listReadings()).map(({ id }) => ({ bookId, id }));
  const body = { startedOn: '2021-01-01', finishedOn: '2021-02-01' };
  const otherReader = await server.createReader();
  for (const [caller, input, status] of [
    [otherReader, { params: finished, body }, 404],
    [reader, { params: open, body }, 422],
    [reader, { params: finished, body: { ...body, startedOn: '2021-03-01' } }, 422],
  ]) {
    expect(await caller.getOutcome(readingRoutes.updateReading, input)).toMatchObject({ status });
  }
  await otherReader.call(readingRoutes.removeReading, { params: finished });
  await reader.call(readingRoutes.updateReading, { params: finished, body });
  expect(await listReadings()).toMatchObject([{ finishedOn: null }, body]);
  await reader.call(readingRoutes.removeReading, { params: finished });
  expect((await replayChanges({ shelf: 'reading' })).dateRead).toBeNull();
});
