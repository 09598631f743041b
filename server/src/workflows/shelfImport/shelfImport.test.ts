import {
  MAX_SHELF_FILE_BYTES,
  moderationRoutes,
  postRoutes,
  shelfImportRoutes as routes,
  shelfRoutes,
} from '@derkenar/contract';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { createBooks } from '../../../testing/books';
import {
  expectExactTotals,
  getBook,
  importShelfFile,
  previewShelfFile,
  rateBook,
  runCatalogJobs,
  suggestBook,
} from '../../../testing/catalog';
import { createPost, followUser, listAllItems } from '../../../testing/content';
import { createModerator, findCase } from '../../../testing/moderation';
import { buildPhotoForm } from '../../../testing/photos';
import { createTestServer } from '../../../testing/testServer';
import { createWorkbook } from '../../../testing/workbooks';
import { createDateParser } from '../../domains/shelves/imports/parseDates';
import { processImportJob } from './jobs';

const server = await createTestServer();
const [farmId, weId] = await createBooks(server, [
  { title: 'Hayvan Çiftliği', authors: ['George Orwell'], isbn13: '9789750719387' },
  { title: 'Biz', authors: ['Yevgeni Zamyatin'] },
  { title: 'Bütün Şiirleri', authors: ['Ali Kaya'] },
  { title: 'Bütün Şiirleri', authors: ['Ayşe Kaya'] },
  { title: 'İnce Memed 1', authors: ['Yaşar Kemal'] },
]);
const LONG_REVIEW = 'a'.repeat(2001);
const GOODREADS_FILE = `Title,Author,ISBN,My Rating,Date Read,Exclusive Shelf,My Review
Animal Farm,George Orwell,"=""9750719387""",5,2024/03/09,read,Bir<br/>iki &amp; üç <3
Biz,Yevgeny Zamyatin,="",3.75,,to-read,${LONG_REVIEW}
Bütün Şiirleri,A. Kaya,"=""""",0,,başucu,orospu
İnce Memed 2,Yaşar Kemal,,0,,did-not-finish,
`;

async function listEntries(reader) {
  const lists = await Promise.all(
    [undefined, 'not_finished'].map(shelf =>
      listAllItems(reader, shelfRoutes.listShelf, { query: { shelf, sort: 'title' } }),
    ),
  );
  return lists.flat();
}

function listPosts(viewer, author) {
  return listAllItems(viewer, postRoutes.listUserPosts, { params: author });
}

test('previews a Goodreads export, applies it once, and floods no feed', async () => {
  const [reader, follower] = [await server.createReader(), await server.createReader()];
  await followUser(follower, reader);
  expect(await previewShelfFile(server, reader, GOODREADS_FILE)).toMatchObject({
    status: 'preview',
    rowCount: 4,
    preview: {
      format: 'goodreads',
      counts: { read: 2, want: 0, not_finished: 1 },
      matchedCount: 2,
      unlistedCount: 2,
      customShelves: [{ name: 'başucu', rowCount: 1, shelf: 'want' }],
      notableRows: [
        {
          rowNumber: 3,
          rating: 4,
          sourceRating: 3.75,
          remarks: ['moved_to_read', 'rating_rounded', 'review_as_note'],
        },
        { rowNumber: 4, remarks: ['ambiguous_match', 'review_as_note'] },
      ],
    },
  });
  expect(await listEntries(reader)).toEqual([]);

  expect(
    await importShelfFile(server, reader, GOODREADS_FILE, [{ name: 'başucu', shelf: 'reading' }]),
  ).toMatchObject({ status: 'completed', processedCount: 4 });
  expect(await listEntries(reader)).toMatchObject([
    { book: { id: weId }, shelf: 'read', rating: 4, dateRead: null, note: LONG_REVIEW },
    {
      book: { authors: ['A. Kaya'], isbn13: null },
      shelf: 'reading',
      rating: null,
      note: 'orospu',
    },
    { book: { id: farmId }, rating: 5, dateRead: '2024-03-09', note: null },
    { book: { title: 'İnce Memed 2' }, shelf: 'not_finished' },
  ]);
  const visible = await follower.call(shelfRoutes.listUserShelf, { params: reader });
  expect([visible.items.map(item => item.note), visible.counts, visible.notFinishedCount]).toEqual([
    [null, null, null],
    { read: 2, reading: 1, want: 0 },
    1,
  ]);
  const reviews = await listAllItems(follower, postRoutes.listBookReviews, {
    params: { id: farmId },
  });
  expect(reviews).toMatchObject([
    { text: 'Bir\niki & üç <3', rating: 5, createdAt: '2024-03-09T09:00:00.000Z' },
  ]);
  expect([
    await listAllItems(follower, postRoutes.getFeed),
    await listAllItems(follower, postRoutes.getExploreFeed),
  ]).toEqual([[], []]);

  await reader.call(postRoutes.deletePost, { params: reviews[0] });
  await reader.call(shelfRoutes.removeRating, { params: { id: farmId } });
  const entries = await listEntries(reader);
  expect((await importShelfFile(server, reader, GOODREADS_FILE)).preview).toMatchObject({
    alreadyShelvedCount: 4,
  });
  expect([await listEntries(reader), await listPosts(reader, reader)]).toEqual([entries, []]);

  const [volumeId] = await createBooks(server, [
    { title: 'İnce Memed 2', authors: ['Yaşar Kemal'], year: 1969 },
  ]);
  await runCatalogJobs(server);
  expect((await getBook(reader, volumeId)).viewerShelf).toBe('not_finished');
  await expectExactTotals(server);
});

test('fills only gaps, and publishes nothing of a private entry or a suspended account', async () => {
  const [reader, suspended] = [await server.createReader(), await server.createReader()];
  await server.runSql(`UPDATE users SET status = 'suspended' WHERE id = $1`, [suspended.id]);
  await rateBook(reader, farmId, 2);
  await reader.call(shelfRoutes.saveShelfItem, {
    params: { bookId: farmId },
    body: { shelf: 'reading', note: 'Benim', isPrivate: true },
  });
  for (const importer of [reader, suspended]) {
    await importShelfFile(server, importer, GOODREADS_FILE);
    expect(await listPosts(importer, importer)).toEqual([]);
  }
  expect((await getBook(reader, farmId)).shelfEntry).toMatchObject({
    shelf: 'reading',
    rating: 2,
    isPrivate: true,
    dateRead: '2024-03-09',
    note: 'Benim\n\nBir\niki & üç <3',
  });
  await expectExactTotals(server);
});

test('keeps a book whose title is refused to its reader', async () => {
  const [reader, stranger] = [await server.createReader(), await server.createReader()];
  await importShelfFile(server, reader, 'Title,Author\norospu,Biri');
  const [{ book, isPrivate }] = await listEntries(reader);
  expect(isPrivate).toBe(true);
  await expect(getBook(stranger, book.id)).rejects.toThrow('not_found');
  for (const rating of [null, 4])
    await expect(createPost(reader, { bookId: book.id, rating })).rejects.toThrow(
      'book_restricted',
    );
});

test('keeps a suspended importer’s new books private while the suspension lasts', async () => {
  const [reader, stranger] = [await server.createReader(), await server.createReader()];
  const setStatus = status =>
    server.runSql('UPDATE users SET status = $2 WHERE id = $1', [reader.id, status]);
  const params = await previewShelfFile(server, reader, 'Title,Author\nBana Yazın,Biri');
  await setStatus('suspended');
  await reader.call(routes.confirmImport, { params });
  await runCatalogJobs(server);
  const [{ book }] = await listEntries(reader);
  const publishEntry = () =>
    reader.call(shelfRoutes.saveShelfItem, {
      params: { bookId: book.id },
      body: { shelf: 'want', isPrivate: false },
    });
  expect((await stranger.call(shelfRoutes.listUserShelf, { params: reader })).items).toEqual([]);
  await expect(getBook(stranger, book.id)).rejects.toThrow('not_found');
  await expect(publishEntry()).rejects.toThrow('book_restricted');
  await setStatus('active');
  expect(await publishEntry()).toMatchObject({ isPrivate: false });
});

test('queues an imported title with a flagged word, which a moderator can hide and show again', async () => {
  const [reader, moderator] = [await server.createReader(), await createModerator(server)];
  await importShelfFile(server, reader, 'Title,Author\nSalak Komşum,Biri');
  const [{ book }] = await listEntries(reader);
  const params = await findCase(moderator, book, 'flags');
  expect(params).toMatchObject({
    targetType: 'book',
    author: { id: reader.id },
    snapshot: { text: 'Salak Komşum\nBiri' },
  });
  await moderator.call(moderationRoutes.decideCase, { params, body: { action: 'hide' } });
  await expect(getBook(moderator, book.id)).rejects.toThrow('not_found');
  expect((await moderator.call(shelfRoutes.listUserShelf, { params: reader })).items).toEqual([]);
  await moderator.call(moderationRoutes.undoDecision, { params });
  expect(await getBook(moderator, book.id)).toMatchObject({ isRestricted: false });
});

test('moves an existing entry to Read only if it gains a rating, as the preview says', async () => {
  const reader = await server.createReader();
  for (const bookId of [farmId, weId])
    await reader.call(shelfRoutes.saveShelfItem, { params: { bookId }, body: { shelf: 'want' } });
  const file =
    'Title,Author,My Rating,Exclusive Shelf\nBiz,Yevgeni Zamyatin,4,read\nHayvan Çiftliği,George Orwell,0,read';
  expect((await importShelfFile(server, reader, file)).preview).toMatchObject({
    counts: { read: 1, want: 1 },
    notableRows: [
      { shelf: 'read', remarks: ['moved_to_read'] },
      { shelf: 'want', remarks: ['shelf_kept'] },
    ],
  });
  expect(await listEntries(reader)).toMatchObject([
    { shelf: 'read', rating: 4 },
    { shelf: 'want', rating: null },
  ]);
  expect((await reader.call(shelfRoutes.listShelf)).counts).toEqual({
    read: 1,
    reading: 0,
    want: 1,
  });
});

test('exports text that no spreadsheet evaluates, and reads it back to the same shelves', async () => {
  const [reader, other] = [await server.createReader(), await server.createReader()];
  await importShelfFile(server, reader, GOODREADS_FILE);
  for (const title of ['=1+1', `'=2`, '="x"', 'a;=3']) {
    const { bookId } = await suggestBook(reader, {
      title,
      authors: ['@Ak, Ali', 'Can Er'],
      translators: ['-Su'],
      subtitle: '+Ek',
      year: 2001,
    });
    await rateBook(reader, bookId, 3.5);
    await reader.call(shelfRoutes.saveShelfItem, {
      params: { bookId },
      body: { shelf: 'want', note: '- a <br/>\n"b"', currentPage: 7, isPrivate: true },
    });
  }
  const entries = await listEntries(reader);
  const { body } = await reader.send(routes.exportShelves);
  expect(
    parse(body, { bom: true })
      .flat()
      .filter(cell => /^[=+\-@]/.test(cell)),
  ).toEqual([]);
  await importShelfFile(server, reader, body);
  expect(await listEntries(reader)).toEqual(entries);
  await importShelfFile(server, other, body);
  expect(await listEntries(other)).toMatchObject(
    entries.map(({ updatedAt, book: { id, workId, ...book }, ...entry }) => ({ ...entry, book })),
  );
  for (const author of [reader, other])
    expect(await listPosts(reader, author)).toMatchObject([
      { createdAt: '2024-03-09T09:00:00.000Z' },
    ]);
});

test('reads StoryGraph rereads, Turkish spreadsheets and workbooks', async () => {
  const reader = await server.createReader();
  await importShelfFile(
    server,
    reader,
    'Title,Authors,ISBN/UID,Read Status,Last Date Read,Dates Read\r\nİkili,"Ali Ak, Can Er",B00X,read,2023/06/07,"2023/05/23-2023/06/07, 2020/01/02"\r\n',
  );
  await importShelfFile(
    server,
    reader,
    'Kitaplarım;;\n\nKİTAP ADI;Yazar;Puanım;Okuma Tarihi\nBiz;Zamyatin, Yevgeni;;09.03.2024\nBiz;Yevgeni Zamyatin;4,5;\n;;;\nToplam;;4,5;\n',
  );
  expect(await listEntries(reader)).toMatchObject([
    { book: { id: weId }, rating: 4.5, dateRead: '2024-03-09' },
    { book: { authors: ['Ali Ak', 'Can Er'] }, dateRead: '2023-06-07' },
  ]);
  expect(await server.runSql('SELECT FROM readings WHERE user_id = $1', [reader.id])).toHaveLength(
    3,
  );

  const workbook = createWorkbook([
    ['Kitap', 'Yazar'],
    ['Biz', 'Zamyatin'],
  ]);
  expect(await previewShelfFile(server, reader, workbook)).toMatchObject({
    rowCount: 1,
    preview: { matchedCount: 1 },
  });
  const legacyFile = Buffer.from('Kitap Ad\xfd;Yazar\nHayvan \xc7iftli\xf0i;Orwell', 'latin1');
  expect(
    await previewShelfFile(server, reader, legacyFile, { encoding: 'windows-1254' }),
  ).toMatchObject({ preview: { matchedCount: 1 } });
});

test.each([
  ['03/09/2024', [], null],
  ['03/09/2024', ['25/12/2023'], '2024-09-03'],
  ['3/9/24', ['12/25/23'], '2024-03-09'],
  ['9 Ağustos 2024', [], '2024-08-09'],
  ['Mar 9, 2024', [], '2024-03-09'],
  ['45360', [], '2024-03-09'],
  ['2024/02/30', [], null],
  ['2999/01/01', [], null],
])('parses the date %s beside %j as %s', (text, otherTexts, expectedDate) => {
  expect(createDateParser([text, ...otherTexts])(text)).toBe(expectedDate);
});

test.each([
  ['shelf_file_empty', '\n'],
  ['shelf_file_no_header', 'a,b\n1,2'],
  ['shelf_file_encoding', Buffer.from('Title,Author\n\xfd,a', 'latin1')],
  ['shelf_file_malformed', 'Title,Author\n"a,b\nc,d'],
  ['shelf_file_malformed', 'Title,Author\n"a,b\n"c",d'],
  ['shelf_file_truncated', 'PK\x03\x04'],
  ['shelf_file_too_many_rows', `Title,Author\n${'a,b\n'.repeat(20_001)}`],
])('fails an import with %s', async (code, content) => {
  const reader = await server.createReader();
  const params = await previewShelfFile(server, reader, content);
  expect(params).toMatchObject({ status: 'failed', error: { code } });
  expect(await reader.getOutcome(routes.confirmImport, { params })).toMatchObject({
    code: 'import_not_ready',
  });
});

test('returns 413 for a file above 20 MB', async () => {
  const reader = await server.createReader();
  expect(
    await reader.getOutcome(routes.createImport, {
      body: buildPhotoForm(Buffer.alloc(MAX_SHELF_FILE_BYTES + 1)),
    }),
  ).toMatchObject({ status: 413 });
});

test('resumes an import whose process died after its first batch', async () => {
  const reader = await server.createReader();
  const lines = Array.from({ length: 250 }, (_value, index) => `Defter ${index},Ali Ak,4`);
  const params = await previewShelfFile(
    server,
    reader,
    ['Title,Author,Rating', ...lines].join('\n'),
  );
  await server.runSql(`UPDATE shelf_imports SET status = 'running' WHERE id = $1`, [params.id]);
  const { database } = server.context;
  let transactionCount = 0;
  const runTransaction = callback =>
    transactionCount++ === 0
      ? database.runTransaction(callback)
      : Promise.reject(new Error('killed'));
  await expect(
    processImportJob.run({ ...server.context, database: { ...database, runTransaction } }, params),
  ).rejects.toThrow('killed');
  await server.runSql(`UPDATE shelf_imports SET updated_at = now() - interval '1 minute'`);
  expect(await reader.call(routes.getImport, { params })).toMatchObject({
    status: 'running',
    processedCount: 200,
  });
  await runCatalogJobs(server);
  expect(await reader.call(routes.getImport, { params })).toMatchObject({ status: 'completed' });
  expect((await reader.call(shelfRoutes.listShelf)).counts.read).toBe(250);
  await expectExactTotals(server);
});
