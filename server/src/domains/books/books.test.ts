import { bookRoutes, relationshipRoutes, shelfRoutes } from '@derkenar/contract';
import { describe, expect, it } from 'vitest';
import { createBooks } from '../../../testing/books';
import { rateBook } from '../../../testing/catalog';
import { createTestServer } from '../../../testing/testServer';
import { refreshBookPopularity } from './popularity';

const server = await createTestServer();
const [viewer, followee, stranger] = await Promise.all([
  server.createReader(),
  server.createReader(),
  server.createReader(),
]);
const [oldEditionId, newEditionId, shelvedId, privateId] = await createBooks(server, [
  {
    title: 'Dava',
    authors: ['Franz Kafka'],
    year: 1990,
    publisher: 'Cem Yayınevi',
    pageCount: 240,
  },
  { title: 'Dava', authors: ['Franz Kafka'], year: 2020 },
  { title: 'Huzur', authors: ['Ahmet Hamdi Tanpınar'] },
  { title: 'Veba', authors: ['Albert Camus'] },
]);

async function getRowBookIds() {
  const { rows } = await viewer.call(bookRoutes.getLibraryRows);
  return Object.fromEntries(rows.map(row => [row.kind, row.books.map(book => book.id)]));
}

describe('GET /library/rows', () => {
  it('leads with the work that has most editions when there is no activity', async () => {
    expect(await getRowBookIds()).toEqual({ popular: [newEditionId, shelvedId, privateId] });
  });

  it('reflects ratings and followed readers, and ignores private entries', async () => {
    await viewer.call(relationshipRoutes.followUser, { params: { id: followee.id } });
    for (const reader of [viewer, followee, stranger]) {
      await reader.call(shelfRoutes.saveShelfItem, {
        params: { bookId: privateId },
        body: { shelf: 'reading', isPrivate: true },
      });
    }
    await rateBook(followee, shelvedId, 5);
    await rateBook(stranger, shelvedId, 4);
    await rateBook(stranger, oldEditionId, 2);
    await refreshBookPopularity(server.context.config.databaseUrl);
    expect(await getRowBookIds()).toEqual({
      popular: [shelvedId, oldEditionId, privateId],
      followed_readers: [shelvedId],
      top_rated: [shelvedId],
    });
  });

  it('omits the books of a muted reader and of a private account with a pending request', async () => {
    await server.runSql('UPDATE users SET is_private = true WHERE id = $1', [stranger.id]);
    await viewer.call(relationshipRoutes.followUser, { params: { id: stranger.id } });
    await viewer.call(relationshipRoutes.muteUser, { params: { id: followee.id } });
    expect(await getRowBookIds()).not.toHaveProperty('followed_readers');
  });
});

describe('GET /books/:id', () => {
  it('returns null for missing values and an empty histogram before any rating', async () => {
    expect(await viewer.call(bookRoutes.getBook, { params: { id: newEditionId } })).toMatchObject({
      isbn13: null,
      publisher: null,
      ratingAverage: null,
      ratingHistogram: Array(10).fill(0),
      viewerShelf: null,
      shelfEntry: null,
      source: 'import',
    });
  });

  it('returns the totals of the edition and the work, and the viewer’s entry', async () => {
    await rateBook(stranger, oldEditionId, 2);
    await rateBook(viewer, oldEditionId, 4.5);
    await rateBook(followee, newEditionId, 5);
    expect(await viewer.call(bookRoutes.getBook, { params: { id: oldEditionId } })).toMatchObject({
      publisher: 'Cem Yayınevi',
      pageCount: 240,
      ratingSum: 6.5,
      ratingCount: 2,
      ratingAverage: 3.3,
      ratingHistogram: [0, 0, 0, 1, 0, 0, 0, 0, 1, 0],
      workRatingAverage: 3.8,
      workRatingCount: 3,
      viewerShelf: 'read',
      shelfEntry: { shelf: 'read', rating: 4.5, updatedAt: expect.stringMatching(/Z$/) },
    });
  });

  it.each([bookRoutes.getBook, bookRoutes.listEditions])(
    'returns 404 from $path for an unknown id',
    async route => {
      expect(await viewer.getOutcome(route, { params: { id: '999999' } })).toMatchObject({
        status: 404,
      });
    },
  );
});

describe('GET /books/:id/editions', () => {
  const listEditionIds = async () =>
    (await viewer.call(bookRoutes.listEditions, { params: { id: oldEditionId } })).items.map(
      book => book.id,
    );

  it('lists the work’s editions, newest first', async () => {
    expect(await listEditionIds()).toEqual([newEditionId, oldEditionId]);
  });

  it('omits a merged edition, whose id opens the edition that absorbed it', async () => {
    await server.runSql('UPDATE books SET merged_into_id = $2 WHERE id = $1', [
      oldEditionId,
      newEditionId,
    ]);
    expect(await listEditionIds()).toEqual([newEditionId]);
    expect(await viewer.call(bookRoutes.getBook, { params: { id: oldEditionId } })).toMatchObject({
      id: newEditionId,
    });
  });
});
