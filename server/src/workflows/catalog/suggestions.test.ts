import { randomUUID } from 'node:crypto';
import {
  bookRoutes,
  bookSuggestionRoutes as routes,
  catalogRoutes,
  mediaRoutes,
  moderationRoutes,
  notificationRoutes,
  postRoutes,
  shelfRoutes,
} from '@derkenar/contract';
import { expect, test } from 'vitest';
import { createBooks } from '../../../testing/books';
import {
  expectExactTotals,
  getBook,
  rateBook,
  runCatalogJobs,
  suggestBook,
} from '../../../testing/catalog';
import { createPost } from '../../../testing/content';
import { createModerator, findCase } from '../../../testing/moderation';
import { uploadPhoto } from '../../../testing/photos';
import { createTestServer } from '../../../testing/testServer';

const server = await createTestServer();
const moderator = await createModerator(server);

async function decideSuggestion(params, body = {}) {
  const suggestion = await moderator.call(routes.decideSuggestion, {
    params,
    body: { isApproved: true, ...body },
  });
  await runCatalogJobs(server);
  return suggestion;
}

async function searchIds(q) {
  return (await moderator.call(bookRoutes.searchBooks, { query: { q } })).items.map(
    book => book.id,
  );
}

async function listNotices(reader) {
  return (await reader.call(notificationRoutes.listNotifications)).items.map(({ type, book }) => [
    type,
    book?.id,
  ]);
}

test('makes a missing book usable at once, and lists it with its cover on approval', async () => {
  const [reader, stranger] = [await server.createReader(), await server.createReader()];
  const params = await uploadPhoto(reader);
  const input = { idempotencyKey: randomUUID(), coverMediaId: params.id };
  const fields = { title: 'Kayip Defter', authors: ['Selin Er'], isbn13: '975-07-1938-7' };
  const [suggestion, repeat] = await Promise.all([
    suggestBook(reader, fields, input),
    suggestBook(reader, fields, input),
  ]);
  expect(repeat.id).toBe(suggestion.id);
  const { bookId } = suggestion;
  await rateBook(reader, bookId, 4);
  await runCatalogJobs(server);
  expect([await searchIds('kayip defter'), await searchIds('9789750719387')]).toEqual([[], []]);
  expect(await stranger.getOutcome(mediaRoutes.getPhoto, { params })).toMatchObject({
    status: 404,
  });
  expect(await server.signedOut.getOutcome(mediaRoutes.getCover, { params })).toMatchObject({
    status: 404,
  });
  expect(await moderator.getOutcome(mediaRoutes.getPhoto, { params })).toEqual({ status: 200 });
  expect(await moderator.call(routes.listPendingSuggestions)).toMatchObject({
    pendingCount: 1,
    items: [{ cover: params, fields: { isbn13: '9789750719387' } }],
  });

  await decideSuggestion(suggestion, { fields: { title: 'Kayıp Defter' } });
  expect([await searchIds('kayip defter'), await searchIds('9789750719387')]).toEqual([
    [bookId],
    [bookId],
  ]);
  expect(await getBook(reader, bookId)).toMatchObject({
    title: 'Kayıp Defter',
    source: 'user_suggestion',
    isListed: true,
    ratingCount: 1,
    coverUrl: expect.stringContaining(params.id),
    contributors: [{ name: 'Selin Er' }],
  });
  expect(await server.signedOut.getOutcome(mediaRoutes.getCover, { params })).toEqual({
    status: 200,
  });
  expect(await listNotices(reader)).toEqual([['suggestion_approved', bookId]]);
  expect((await moderator.call(moderationRoutes.listAuditLog)).items).toMatchObject([
    {
      action: 'approve_suggestion',
      subject: 'Kayıp Defter · Selin Er · 9789750719387',
      affectedUser: { id: reader.id },
    },
  ]);
  await expect(decideSuggestion(suggestion)).rejects.toThrow('already_decided');
  const { books } = await reader.call(routes.listSimilarBooks, {
    query: { title: 'Kayıp Defterr (Ciltli)', author: 'S. Er' },
  });
  expect(books).toMatchObject([{ id: bookId }]);
});

test('applies only approved edits, and no import undoes them', async () => {
  const reader = await server.createReader();
  const record = {
    title: 'Aylak Adam',
    authors: ['Yusuf Atılgan'],
    subtitle: 'Yanlış',
    isbn13: '9780802148049',
  };
  const [bookId] = await createBooks(server, [record, { title: 'Başka', isbn13: '9780061339202' }]);
  await expect(suggestBook(reader, record, { bookId })).rejects.toThrow('no_changes');
  await expect(suggestBook(reader, { blurb: 'orospu' }, { bookId })).rejects.toThrow(
    'prohibited_term',
  );
  const rejected = await suggestBook(reader, { isbn13: '9780061339202' }, { bookId });
  await expect(decideSuggestion(rejected)).rejects.toThrow('fields.isbn13');
  await decideSuggestion(rejected, { isApproved: false });
  const suggestion = await suggestBook(
    reader,
    { ...record, subtitle: null, year: 1959 },
    { bookId },
  );
  expect([suggestion.fields, suggestion.book.subtitle]).toEqual([
    { subtitle: null, year: 1959 },
    'Yanlış',
  ]);
  await decideSuggestion(suggestion);
  await createBooks(server, [record]);
  expect(await getBook(reader, bookId)).toMatchObject({ ...record, subtitle: null, year: 1959 });
  expect(await listNotices(reader)).toEqual([
    ['suggestion_approved', bookId],
    ['suggestion_rejected', bookId],
  ]);
});

test('keeps readers’ books with one ISBN apart until the catalogue absorbs them', async () => {
  const [first, second] = [await server.createReader(), await server.createReader()];
  const record = { title: 'Doğru Ad', authors: ['Can Ak'], isbn13: '9781400066124' };
  const wrong = await suggestBook(first, { ...record, title: 'Yanlış Ad' });
  const right = await suggestBook(second, record);
  expect(right.book).toMatchObject(record);
  await Promise.all([rateBook(first, wrong.bookId, 3), rateBook(second, right.bookId, 5)]);
  const [id] = await createBooks(server, [record]);
  await runCatalogJobs(server);
  expect(await getBook(first, wrong.bookId)).toMatchObject({
    ...record,
    id,
    ratingAverage: 4,
    shelfEntry: { rating: 3 },
  });
  expect(await listNotices(first)).toEqual([['suggestion_approved', id]]);
  expect(await suggestBook(first, { ...record, title: 'Başka Ad' })).toMatchObject({
    status: 'approved',
    bookId: id,
  });
  await expectExactTotals(server);
});

test('ranks missing books by readers; an approved one joins its work and absorbs its copies', async () => {
  const [otherEditionId] = await createBooks(server, [
    { title: 'Huzur', authors: ['Ahmet Hamdi Tanpınar'], year: 1949 },
  ]);
  const fields = { title: 'Huzur', authors: ['A. Hamdi Tanpınar'], year: 2020 };
  const [first, second] = [await server.createReader(), await server.createReader()];
  const suggestions = [await suggestBook(first, fields), await suggestBook(second, fields)];
  await decideSuggestion(await suggestBook(first, { title: 'Reddedilen' }), { isApproved: false });
  await rateBook(second, suggestions[1].bookId, 5);
  const { items } = await moderator.call(routes.listMissingBooks);
  expect(items).toMatchObject([{ book: fields, readerCount: 2 }]);
  await moderator.call(routes.saveBook, {
    params: items[0].book,
    body: { fields: { publisher: 'Dergâh' } },
  });
  await runCatalogJobs(server);
  expect(await getBook(first, otherEditionId)).toMatchObject({
    editionCount: 2,
    workRatingCount: 1,
  });
  expect(await listNotices(second)).toEqual([['suggestion_approved', suggestions[0].bookId]]);
  await expectExactTotals(server);
});

test('hides a rejected book from other readers, and tells its reader the reason', async () => {
  const [reader, shelver, stranger] = await Promise.all([1, 2, 3].map(() => server.createReader()));
  const suggestion = await suggestBook(reader, { title: 'Bedava Bahis' });
  const { bookId } = suggestion;
  const post = await createPost(reader, { bookId, rating: 5 });
  await rateBook(shelver, bookId, 1);
  await decideSuggestion(suggestion, { isApproved: false, reason: 'Reklam' });

  await expect(getBook(stranger, bookId)).rejects.toThrow('not_found');
  await expect(rateBook(stranger, bookId, 3)).rejects.toThrow('not_found');
  for (const [route, params] of [
    [postRoutes.getPost, post],
    [shelfRoutes.listUserShelf, reader],
    [shelfRoutes.listUserShelf, shelver],
  ])
    expect(JSON.stringify(await stranger.call(route, { params }))).not.toContain('Bahis');
  expect(await getBook(reader, bookId)).toMatchObject({
    isRestricted: true,
    rejection: { reason: 'Reklam' },
  });
  expect((await reader.call(notificationRoutes.listNotifications)).items).toMatchObject([
    { excerpt: 'Reklam' },
  ]);
  expect((await getBook(shelver, bookId)).rejection).toEqual({ reason: null });
  await shelver.call(shelfRoutes.removeShelfItem, { params: { bookId } });
  await expectExactTotals(server);
});

test('queues a flagged title, and leaves a rejected book visible when hidesBook is false', async () => {
  const suggestion = await suggestBook(await server.createReader(), { title: 'Aptal Dostum' });
  expect(await findCase(moderator, suggestion.book, 'flags')).toMatchObject({
    flaggedWord: 'Aptal',
  });
  await decideSuggestion(suggestion, { isApproved: false, hidesBook: false });
  expect(await getBook(moderator, suggestion.bookId)).toMatchObject({
    isRestricted: false,
    rejection: { reason: null },
  });
});

test('logs a merge by the names of both records', async () => {
  const bookIds = await createBooks(
    server,
    ['Eski Ad', 'Yeni Ad'].map(name => ({ title: name, publisher: name })),
  );
  const [source, target] = await Promise.all(bookIds.map(id => getBook(moderator, id)));
  for (const kind of ['publisher', 'work']) {
    await moderator.call(catalogRoutes.mergeDuplicates, {
      body: { kind, sourceId: source[`${kind}Id`], targetId: target[`${kind}Id`] },
    });
    expect((await moderator.call(moderationRoutes.listAuditLog)).items[0]).toMatchObject({
      action: `merge_${kind}`,
      subject: 'Eski Ad → Yeni Ad',
    });
  }
});
