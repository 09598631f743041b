import { bookRoutes, SHELF_SORTS, shelfRoutes } from '@derkenar/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createBooks } from '../../../testing/books';
import { rateBook } from '../../../testing/catalog';
import { listAllItems } from '../../../testing/content';
import { createTestServer } from '../../../testing/testServer';

const server = await createTestServer();
const [bookId, averagedBookId, firstEditionId, secondEditionId, ...otherBookIds] =
  await createBooks(server, [
    { title: 'Çalıkuşu', authors: ['Reşat Nuri Güntekin'], pageCount: 544 },
    { title: 'Huzur' },
    { title: 'Dava', authors: ['Franz Kafka'], year: 2010 },
    { title: 'Dava', authors: ['Franz Kafka'], year: 2020 },
    ...['İnce Memed', 'Işık Bahçeleri', 'Cemile', 'Zorba'].map(title => ({ title })),
    ...Array.from({ length: 40 }, (_value, index) => ({ title: `Kitap ${index}` })),
  ]);

function shelveBook(reader, body, id = bookId) {
  return reader.call(shelfRoutes.saveShelfItem, { params: { bookId: id }, body });
}

describe('ratings', () => {
  test('averages 4, 5 and 3 to 4.0 and moves the book to Read without a date', async () => {
    await rateBook(await server.createReader(), averagedBookId, 4);
    await rateBook(await server.createReader(), averagedBookId, 5);
    const reader = await server.createReader();
    await shelveBook(reader, { shelf: 'want' }, averagedBookId);
    expect(await rateBook(reader, averagedBookId, 3)).toMatchObject({
      shelf: 'read',
      rating: 3,
      dateRead: null,
    });
    expect(await reader.call(bookRoutes.getBook, { params: { id: averagedBookId } })).toMatchObject(
      { ratingAverage: 4, ratingCount: 3, ratingSum: 12 },
    );
  });

  test.each([0, 0.25, 4.3, 5.5, '4', null])('refuses rating %j', async rating => {
    const reader = await server.createReader();
    expect(
      await reader.getOutcome(shelfRoutes.rateBook, { params: { id: bookId }, body: { rating } }),
    ).toMatchObject({ status: 422 });
  });

  test('keeps edition and work totals equal to their rows under concurrent changes', async () => {
    const readers = [
      await server.createReader(),
      await server.createReader(),
      await server.createReader(),
    ];
    const editionIds = [firstEditionId, secondEditionId];
    const change = fc.tuple(
      fc.nat(2),
      fc.constantFrom(...editionIds),
      fc.constantFrom(0.5, 3, 4.5, 5, 'unrate', 'remove', 'move'),
    );
    function applyChange([readerIndex, id, action]) {
      const reader = readers[readerIndex];
      if (action === 'unrate') return reader.call(shelfRoutes.removeRating, { params: { id } });
      if (action === 'remove')
        return reader.call(shelfRoutes.removeShelfItem, { params: { bookId: id } });
      return action === 'move'
        ? shelveBook(reader, { shelf: 'want' }, id)
        : rateBook(reader, id, action);
    }
    const sumRatings = rows => rows.reduce((sum, row) => sum + row.rating, 0);

    await fc.assert(
      fc.asyncProperty(fc.array(change, { minLength: 12 }), async changes => {
        await Promise.all(changes.map(applyChange));
        const rows = await server.runSql(
          'SELECT * FROM shelf_items WHERE book_id = ANY($1) AND rating IS NOT NULL ORDER BY rated_at',
          [editionIds],
        );
        for (const id of editionIds) {
          const editionRows = rows.filter(row => row.book_id === id);
          expect(await readers[0].call(bookRoutes.getBook, { params: { id } })).toMatchObject({
            ratingSum: sumRatings(editionRows),
            ratingCount: editionRows.length,
            ratingHistogram: Array.from(
              { length: 10 },
              (_value, index) => editionRows.filter(row => row.rating * 2 === index + 1).length,
            ),
          });
        }
        const latestRows = [...new Map(rows.map(row => [row.user_id, row])).values()];
        expect(
          await server.runSql(
            'SELECT works.* FROM works JOIN books ON books.work_id = works.id WHERE books.id = $1',
            [firstEditionId],
          ),
        ).toMatchObject([{ rating_sum: sumRatings(latestRows), rating_count: latestRows.length }]);
      }),
      { seed: 1, numRuns: 12 },
    );
  });
});

describe('shelf changes', () => {
  test('keeps omitted fields and the rating, and clears null fields', async () => {
    const reader = await server.createReader();
    await rateBook(reader, bookId, 4.5);
    const fields = { dateRead: '2026-01-01', currentPage: 544, isPrivate: true };
    await shelveBook(reader, { shelf: 'read', ...fields });
    expect(await shelveBook(reader, { shelf: 'reading' })).toMatchObject({
      shelf: 'reading',
      rating: 4.5,
      ...fields,
    });
    expect(
      await shelveBook(reader, { shelf: 'reading', dateRead: null, currentPage: null }),
    ).toMatchObject({ dateRead: null, currentPage: null, isPrivate: true });
  });

  test('removes the rating and the date with the book', async () => {
    const reader = await server.createReader();
    await rateBook(reader, bookId, 2);
    await shelveBook(reader, { shelf: 'read', dateRead: '2020-05-05' });
    await reader.call(shelfRoutes.removeShelfItem, { params: { bookId } });
    expect(await shelveBook(reader, { shelf: 'want' })).toMatchObject({
      rating: null,
      dateRead: null,
    });
  });

  test.each([
    { shelf: 'lost' },
    { dateRead: '2026-02-30' },
    { dateRead: '2999-01-01' },
    { dateRead: '0000-01-01' },
    { currentPage: 545 },
    { currentPage: -1 },
  ])('refuses %j and shelves nothing', async fields => {
    const reader = await server.createReader();
    const outcome = await reader.getOutcome(shelfRoutes.saveShelfItem, {
      params: { bookId },
      body: { shelf: 'read', ...fields },
    });
    expect([outcome.status, Object.keys(outcome.fields)]).toEqual([422, Object.keys(fields)]);
    expect((await reader.call(shelfRoutes.listShelf)).items).toEqual([]);
  });

  test('returns 404 for an unknown book', async () => {
    const reader = await server.createReader();
    expect(
      await reader.getOutcome(shelfRoutes.saveShelfItem, {
        params: { bookId: '999999' },
        body: { shelf: 'read' },
      }),
    ).toMatchObject({ status: 404 });
    expect(
      await reader.getOutcome(shelfRoutes.rateBook, {
        params: { id: '999999' },
        body: { rating: 1 },
      }),
    ).toMatchObject({ status: 404 });
  });
});

describe('shelf lists', async () => {
  const reader = await server.createReader();
  await shelveBook(reader, { shelf: 'want', isPrivate: true });
  for (const id of otherBookIds.slice(0, 4)) await shelveBook(reader, { shelf: 'want' }, id);
  for (const [index, id] of otherBookIds.slice(4).entries()) {
    await shelveBook(
      reader,
      { shelf: 'read', dateRead: index % 4 === 0 ? `20${10 + index / 4}-01-01` : null },
      id,
    );
    if (index % 3 === 0) await rateBook(reader, id, (index % 5) + 0.5);
  }
  const listTitles = async query =>
    (await listAllItems(reader, shelfRoutes.listShelf, { query })).map(item => item.book.title);

  test.each(SHELF_SORTS)('pages by %s with each book once', async sort => {
    const titles = await listTitles({ sort });
    expect([titles.length, new Set(titles).size]).toEqual([45, 45]);
  });

  test.each(['updatedAt', 'dateRead', 'rating'])(
    'sorts by %s descending, with empty values last',
    async sort => {
      const values = (await listAllItems(reader, shelfRoutes.listShelf, { query: { sort } })).map(
        item => String(item[sort] ?? ''),
      );
      expect(values).toEqual([...values].sort().reverse());
    },
  );

  test('sorts titles in Turkish order', async () => {
    expect(await listTitles({ shelf: 'want', sort: 'title' })).toEqual([
      'Cemile',
      'Çalıkuşu',
      'Işık Bahçeleri',
      'İnce Memed',
      'Zorba',
    ]);
  });

  test('searches by title or author without Turkish letters', async () => {
    expect(await listTitles({ q: 'ISIK' })).toEqual(['Işık Bahçeleri']);
    expect(await listTitles({ q: 'resat nu' })).toEqual(['Çalıkuşu']);
  });

  test('refuses the cursor of another sort', async () => {
    const { nextCursor } = await reader.call(shelfRoutes.listShelf, { query: { sort: 'title' } });
    expect(
      await reader.getOutcome(shelfRoutes.listShelf, { query: { cursor: nextCursor } }),
    ).toMatchObject({ status: 422 });
  });

  test('hides a private entry from other readers’ lists and counts', async () => {
    const viewer = await server.createReader();
    const page = await viewer.call(shelfRoutes.listUserShelf, {
      params: reader,
      query: { shelf: 'want' },
    });
    expect(page.counts).toEqual({ read: 40, reading: 0, want: 4 });
    expect(page.items).toHaveLength(4);
    expect((await reader.call(shelfRoutes.listShelf)).counts.want).toBe(5);
  });
});
