import { shelfRoutes, statisticsRoutes } from '@derkenar/contract';
import { beforeEach, expect, test } from 'vitest';
import { createBooks } from '../../../testing/books';
import { createTestServer } from '../../../testing/testServer';

const server = await createTestServer();
const kafka = { authors: ['Franz Kafka'], translators: ['Ahmet Cemal'] };
const [bookId, longEditionId, secondBookId, pagelessBookId] = await createBooks(server, [
  { ...kafka, title: 'Dava', year: 2010, pageCount: 200 },
  { ...kafka, title: 'Dava', year: 2020, pageCount: 400, translators: ['Kâmuran Şipal'] },
  { ...kafka, title: 'Dönüşüm', pageCount: 80 },
  { title: 'Eylül', authors: ['Mehmet Rauf'] },
]);
let reader;

beforeEach(async () => {
  reader = await server.createReader();
});

const shelveBook = (id, body) =>
  reader.call(shelfRoutes.saveShelfItem, { params: { bookId: id }, body });
const finishBook = (id, dateRead) => shelveBook(id, { shelf: 'read', dateRead });
const rateBook = (id, rating) =>
  reader.call(shelfRoutes.rateBook, { params: { id }, body: { rating } });
const getStatistics = (year = 2025) =>
  reader.call(statisticsRoutes.getStatistics, { query: { year } });

test('counts the dated readings of one year', async () => {
  await rateBook(longEditionId, 1);
  await rateBook(bookId, 5);
  await Promise.all([
    finishBook(bookId, '2025-01-01'),
    finishBook(secondBookId, '2025-12-31'),
    finishBook(pagelessBookId, '2025-12-01'),
    rateBook(secondBookId, 3.5),
  ]);
  expect(await getStatistics()).toEqual({
    year: 2025,
    goalBookCount: null,
    bookCount: 3,
    pageCount: 280,
    months: [
      { bookCount: 1, pageCount: 200 },
      ...Array(10).fill({ bookCount: 0, pageCount: 0 }),
      { bookCount: 2, pageCount: 80 },
    ],
    ratingHistogram: [0, 0, 0, 0, 0, 0, 1, 0, 0, 1],
    ratingAverage: 4.3,
    authors: [
      { name: 'Franz Kafka', bookCount: 2, pageCount: 280 },
      { name: 'Mehmet Rauf', bookCount: 1, pageCount: 0 },
    ],
    translators: [{ name: 'Ahmet Cemal', bookCount: 2, pageCount: 280 }],
  });
  expect(await getStatistics(2024)).toMatchObject({
    bookCount: 0,
    ratingAverage: null,
    authors: [],
  });
});

test('follows changes of date, rating, edition and book, and leaves no total after a removal', async () => {
  await finishBook(bookId, '2024-05-01');
  await rateBook(bookId, 2);
  await finishBook(bookId, '2025-05-01');
  await rateBook(bookId, 4);
  await reader.call(shelfRoutes.changeEdition, {
    params: { bookId },
    body: { editionId: longEditionId },
  });
  await server.runSql('UPDATE books SET page_count = 410 WHERE id = $1', [longEditionId]);
  expect(await getStatistics(2024)).toMatchObject({ bookCount: 0, authors: [] });
  expect(await getStatistics()).toMatchObject({
    bookCount: 1,
    pageCount: 410,
    ratingAverage: 4,
    translators: [{ name: 'Kâmuran Şipal' }],
  });
  await reader.call(shelfRoutes.removeShelfItem, { params: { bookId: longEditionId } });
  expect(await server.runSql('SELECT FROM reading_totals WHERE user_id = $1', [reader.id])).toEqual(
    [],
  );
});

test('sets, replaces and removes the goal of one year', async () => {
  const params = { year: 2025 };
  for (const bookCount of [12, 30])
    await reader.call(statisticsRoutes.setGoal, { params, body: { bookCount } });
  for (const input of [
    { params, body: { bookCount: 0 } },
    { params, body: { bookCount: 2 ** 31 } },
  ]) {
    expect(await reader.getOutcome(statisticsRoutes.setGoal, input)).toMatchObject({ status: 422 });
  }
  expect((await getStatistics()).goalBookCount).toBe(30);
  expect((await reader.call(statisticsRoutes.getStatistics)).goalBookCount).toBeNull();
  await reader.call(statisticsRoutes.removeGoal, { params });
  expect((await getStatistics()).goalBookCount).toBeNull();
});
