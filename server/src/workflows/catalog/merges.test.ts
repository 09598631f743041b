import {
  bookRoutes,
  catalogRoutes,
  clubReadingRoutes,
  clubRoutes,
  postRoutes,
  shelfRoutes,
} from '@derkenar/contract';
import { expect, test } from 'vitest';
import { createBooks } from '../../../testing/books';
import { expectExactTotals, getBook, rateBook, runCatalogJobs } from '../../../testing/catalog';
import { createClub } from '../../../testing/clubs';
import { createPost, followUser, listAllItems } from '../../../testing/content';
import { finishFanouts } from '../../../testing/fanouts';
import { createModerator } from '../../../testing/moderation';
import { createTestServer } from '../../../testing/testServer';
import { MAX_REFRESHED_READER_COUNT } from '../../domains/books/editionMove';
import { selectFollowingColumns } from './mergeBooks';

const server = await createTestServer();
const moderator = await createModerator(server);

function mergeRecords(kind, sourceId, targetId) {
  return moderator.call(catalogRoutes.mergeDuplicates, { body: { kind, sourceId, targetId } });
}

function saveEntry(reader, bookId, change) {
  return reader.call(shelfRoutes.saveShelfItem, {
    params: { bookId },
    body: { shelf: 'read', ...change },
  });
}

test('handles every column that references books', async () => {
  const references = await server.runSql(`
    SELECT conrelid::regclass || '.' || attname AS name FROM pg_constraint
    JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[cardinality(conkey)]
    WHERE confrelid IN ('books'::regclass, 'shelf_items'::regclass)`);
  const handledNames = [
    'books.merged_into_id',
    'book_contributors.book_id',
    'shelf_items.book_id',
    'readings.book_id',
    ...(await selectFollowingColumns(server.context.database)).map(
      ({ table, column }) => `${table}.${column}`,
    ),
  ];
  expect(
    references.filter(({ name }) => !handledNames.includes(name)),
    `Add CALL follow_book_merges('table', 'column') to a migration`,
  ).toEqual([]);
});

test('merges editions without losing an entry, reading, note or review, and the old id keeps working', async () => {
  const [both, single] = [await server.createReader(), await server.createReader()];
  const sourceRecord = {
    title: 'Kurk Mantolu',
    authors: ['S. Ali'],
    isbn13: '9789750719387',
    pageCount: 160,
  };
  const [sourceId, targetId] = await createBooks(server, [
    sourceRecord,
    { title: 'Kürk Mantolu Madonna', authors: ['Sabahattin Ali'] },
  ]);
  await rateBook(both, targetId, 2);
  await saveEntry(both, sourceId, { note: 'İkinci', dateRead: '2024-01-01', isPrivate: true });
  await saveEntry(both, targetId, { note: 'İlk', dateRead: '2020-01-01' });
  await rateBook(both, sourceId, 5);
  await createPost(single, { bookId: sourceId, rating: 4 });
  const club = await createClub(single, [], { currentBookId: sourceId });
  await mergeRecords('edition', sourceId, targetId);
  await mergeRecords('edition', sourceId, targetId);
  await createBooks(server, [sourceRecord]);

  expect(await getBook(both, sourceId)).toMatchObject({
    id: targetId,
    isbn13: '9789750719387',
    pageCount: 160,
    ratingSum: 9,
    shelfEntry: { rating: 5, note: 'İlk\n\nİkinci', dateRead: '2024-01-01', isPrivate: true },
  });
  expect(await server.runSql('SELECT FROM readings WHERE book_id = $1', [targetId])).toHaveLength(
    2,
  );
  expect(
    await listAllItems(both, postRoutes.listBookReviews, { params: { id: sourceId } }),
  ).toMatchObject([{ bookId: targetId, rating: 4 }]);
  expect(await single.call(clubRoutes.getClub, { params: club })).toMatchObject({
    currentBookId: targetId,
  });
  expect(
    await listAllItems(both, bookRoutes.searchBooks, { query: { q: 'kurk mantolu' } }),
  ).toMatchObject([{ id: targetId }]);
  expect(
    await listAllItems(single, shelfRoutes.listShelf, { query: { q: 'madonna' } }),
  ).toHaveLength(1);
  expect(await createPost(both, { bookId: sourceId, rating: 3 })).toMatchObject({
    bookId: targetId,
    rating: 3,
  });
  expect((await saveEntry(moderator, sourceId, {})).book.id).toBe(targetId);
  await single.call(shelfRoutes.removeShelfItem, { params: { bookId: sourceId } });
  expect(await getBook(single, targetId)).toMatchObject({ ratingSum: 3, shelfEntry: null });
  await expectExactTotals(server);
});

test('keeps totals exact when readers rate during merges and splits', async () => {
  const readers = await Promise.all([1, 2, 3].map(() => server.createReader()));
  const ids = await createBooks(
    server,
    ['A', 'B', 'C', 'D'].map(title => ({ title, authors: ['Eş Zaman'] })),
  );
  const getWorkId = async id => (await getBook(moderator, id)).workId;
  let isCurating = true;
  async function curateBooks() {
    for (const id of ids.slice(1))
      await mergeRecords('work', await getWorkId(id), await getWorkId(ids[0]));
    await moderator.call(catalogRoutes.splitWork, {
      params: { id: await getWorkId(ids[0]) },
      body: { bookIds: ids.slice(2) },
    });
    await mergeRecords('edition', ids[1], ids[2]);
    await mergeRecords('edition', ids[2], ids[3]);
  }
  async function rateRepeatedly(reader, offset) {
    for (let index = offset; isCurating || index < 8; index += 1)
      await rateBook(reader, ids[index % 4], (1 + (index % 9)) / 2);
  }
  await Promise.all([
    curateBooks().finally(() => (isCurating = false)),
    ...readers.map(rateRepeatedly),
  ]);
  expect(await getBook(moderator, ids[1])).toMatchObject({
    id: ids[3],
    ratingCount: 3,
    workRatingCount: 3,
    editionCount: 1,
  });
  await expectExactTotals(server);
});

test('compares translations, and merges contributors and publishers with their pages', async () => {
  const work = { title: 'Biz', authors: ['Yevgeni Zamyatin'], publisher: 'İthaki Yayınları' };
  const [firstId, secondId] = await createBooks(server, [
    { ...work, translators: ['Fatma Arıkan'], year: 2015 },
    {
      title: 'Biz',
      authors: ['Yevgeny Zamyatin'],
      translators: ['Füsun Tülek'],
      publisher: 'Ithaki Yay.',
      year: 2020,
    },
    { ...work, translators: ['Fatma Arıkan'], year: 2010 },
  ]);
  await rateBook(moderator, secondId, 4.5);
  expect(
    (await moderator.call(bookRoutes.listTranslations, { params: { id: firstId } })).translations,
  ).toMatchObject([
    { translators: [{ name: 'Füsun Tülek' }], ratingAverage: 4.5, book: { id: secondId } },
    { translators: [{ name: 'Fatma Arıkan' }], ratingAverage: null, editionCount: 2 },
  ]);
  const [target, source] = [await getBook(moderator, firstId), await getBook(moderator, secondId)];
  await mergeRecords('contributor', source.contributors[0].id, target.contributors[0].id);
  await mergeRecords('publisher', source.publisherId, target.publisherId);
  await runCatalogJobs(server);
  expect(await getBook(moderator, secondId)).toMatchObject(work);
  expect(
    (await moderator.call(catalogRoutes.searchContributors, { query: { q: 'zamy' } })).contributors,
  ).toMatchObject([{ name: 'Yevgeni Zamyatin', editionCounts: { author: 3, translator: 0 } }]);
  expect(
    (await moderator.call(catalogRoutes.searchPublishers, { query: { q: 'İTHAKİ' } })).publishers,
  ).toMatchObject([{ editionCount: 3 }]);
  expect(
    await listAllItems(moderator, catalogRoutes.listContributorBooks, {
      params: source.contributors[0],
    }),
  ).toMatchObject([{ id: secondId }]);
  const editions = await listAllItems(moderator, catalogRoutes.listPublisherBooks, {
    params: { id: source.publisherId },
  });
  expect(editions.map(book => book.year)).toEqual([2020, 2015, 2010]);
});

test('lists each work of a contributor with over 1,000 editions once', async () => {
  const [id] = await createBooks(
    server,
    Array.from({ length: 1001 }, (_value, index) => ({
      title: `Öykü ${index % 30}`,
      authors: ['Ömer Seyfettin'],
      year: 1900 + Math.floor(index / 30),
    })),
  );
  const [params] = (await getBook(moderator, id)).contributors;
  const books = await listAllItems(moderator, catalogRoutes.listContributorBooks, { params });
  expect([books.length, new Set(books.map(book => book.workId)).size]).toEqual([30, 30]);
});

test('moves an entry and its review to another edition of its work only', async () => {
  const [reader, other] = [await server.createReader(), await server.createReader()];
  const work = { title: 'Tutunamayanlar', authors: ['Oğuz Atay'] };
  const [bookId, editionId, otherWorkId] = await createBooks(server, [
    { ...work, year: 1972 },
    { ...work, year: 2020 },
    { title: 'Günlük' },
  ]);
  const review = await createPost(reader, { bookId, rating: 5 });
  await saveEntry(reader, bookId, { note: 'Olric', dateRead: '2024-03-09' });
  await Promise.all([rateBook(other, bookId, 3), rateBook(other, editionId, 2)]);
  const move = (client, id) =>
    client.call(shelfRoutes.changeEdition, { params: { bookId }, body: { editionId: id } });
  await expect(move(reader, otherWorkId)).rejects.toThrow('editionId');
  await expect(move(other, editionId)).rejects.toThrow('already_shelved');
  expect(await move(reader, editionId)).toMatchObject({
    book: { id: editionId },
    rating: 5,
    note: 'Olric',
    dateRead: '2024-03-09',
  });
  expect(await reader.call(postRoutes.getPost, { params: review })).toMatchObject({
    bookId: editionId,
    rating: 5,
  });
  expect(await getBook(other, bookId)).toMatchObject({ ratingSum: 3, shelfEntry: { rating: 3 } });
  await expectExactTotals(server);
});

test('lists followed readers’ reviews first, across pages', async () => {
  const [viewer, followed, stranger] = await Promise.all(
    [1, 2, 3].map(() => server.createReader()),
  );
  const [bookId] = await createBooks(server, [{ title: 'Yaban' }]);
  await followUser(viewer, followed);
  for (let index = 0; index < 42; index += 1)
    await createPost(index % 2 ? stranger : followed, { bookId, rating: 4 });
  const reviews = await listAllItems(viewer, postRoutes.listBookReviews, {
    params: { id: bookId },
  });
  expect(reviews.map(review => review.authorId)).toEqual([
    ...Array(21).fill(followed.id),
    ...Array(21).fill(stranger.id),
  ]);
  expect(new Set(reviews.map(review => review.id)).size).toBe(42);
});

test('fills the Library’s clubs row from listed clubs only', async () => {
  const [publicId, secretId] = await createBooks(server, [{ title: 'Açık' }, { title: 'Gizli' }]);
  await createClub(moderator, [], { currentBookId: publicId });
  await createClub(moderator, [], { currentBookId: secretId, isListed: false });
  const { rows } = await moderator.call(bookRoutes.getLibraryRows);
  const ids = rows.find(row => row.kind === 'clubs').books.map(book => book.id);
  expect([ids.includes(publicId), ids.includes(secretId)]).toEqual([true, false]);
});

test.each([
  ['edition', 'target', 2],
  ['edition', 'source', 2],
  ['edition', 'target', MAX_REFRESHED_READER_COUNT + 2],
  ['work', 'target', 2],
  ['work', 'source', 2],
])(
  'a merge by %s counts both books’ readers in a club that reads the %s, with %i on the source',
  async (kind, clubBook, sourceReaderCount) => {
    const bookIds = await createBooks(
      server,
      ['Kaynak', 'Hedef'].map(name => ({
        title: `${name} ${sourceReaderCount} ${kind} ${clubBook}`,
        authors: [`Selin ${name}`],
      })),
    );
    const [source, target] = bookIds;
    const admin = await server.createReader();
    const members = await Promise.all(
      Array.from({ length: sourceReaderCount }, () => server.createReader()),
    );
    const params = await createClub(admin, members, {
      currentBookId: { source, target }[clubBook],
    });
    await finishFanouts(server);
    await saveEntry(admin, target);
    for (const member of members) await saveEntry(member, source);

    const books = await Promise.all(bookIds.map(id => getBook(admin, id)));
    await mergeRecords(kind, ...books.map(book => (kind === 'work' ? book.workId : book.id)));
    expect(await admin.call(clubReadingRoutes.getClubReading, { params })).toMatchObject({
      readerCount: sourceReaderCount + 1,
    });
  },
);
