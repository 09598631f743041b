import { postRoutes, shelfRoutes } from '@derkenar/contract';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createBooks } from '../../../testing/books';
import { createPost } from '../../../testing/content';
import { createTestServer } from '../../../testing/testServer';

const server = await createTestServer();
const [bookId] = await createBooks(server, [{ title: 'Hayvan Çiftliği' }]);
let author;
let idempotencyKey;

beforeEach(async () => {
  author = await server.createReader();
  idempotencyKey = randomUUID();
});

function sendPost(body) {
  return author.getOutcome(postRoutes.createPost, {
    body: { idempotencyKey, text: 'Not', ...body },
  });
}

async function listOwnPosts() {
  return (await author.call(postRoutes.getFeed)).items;
}

test('stores 2,000 family emoji unchanged', async () => {
  const text = '👨‍👩‍👧‍👦'.repeat(2000);
  expect(await createPost(author, { text })).toMatchObject({
    text,
    kind: 'text',
    book: null,
    photoUrls: [],
  });
});

test.each([
  ['2,001 letters', { text: 'a'.repeat(2001) }, 422],
  ['spaces only', { text: '   ' }, 422],
  ['a rating without a book', { rating: 4 }, 422],
  ['an unknown book', { bookId: '999999' }, 404],
  ['a review with an unknown photo', { bookId, rating: 4, mediaIds: ['999999'] }, 422],
])('refuses %s, changes nothing and keeps the key usable', async (_name, body, status) => {
  expect(await sendPost(body)).toMatchObject({ status });
  expect(await listOwnPosts()).toEqual([]);
  expect((await author.call(shelfRoutes.listShelf)).items).toEqual([]);
  expect(await sendPost({})).toEqual({ status: 200 });
});

test('stores concurrent repeats of a key once, and scopes the key to its account', async () => {
  const posts = await Promise.all([1, 2, 3, 4].map(() => createPost(author, { idempotencyKey })));
  expect(new Set(posts.map(post => post.id)).size).toBe(1);
  expect(await listOwnPosts()).toHaveLength(1);
  const otherAuthor = await server.createReader();
  expect((await createPost(otherAuthor, { idempotencyKey })).authorId).toBe(otherAuthor.id);
  expect(
    (await otherAuthor.call(postRoutes.getPost, { params: posts[0] })).idempotencyKey,
  ).toBeNull();
});

test('replays a review without restoring its rating, after a suspension too', async () => {
  const body = { idempotencyKey, bookId, rating: 2 };
  const { id } = await createPost(author, body);
  await author.call(shelfRoutes.rateBook, { params: { id: bookId }, body: { rating: 5 } });
  expect(await createPost(author, body)).toMatchObject({ id, rating: 5 });
  await server.runSql(`UPDATE users SET status = 'suspended' WHERE id = $1`, [author.id]);
  expect(await createPost(author, body)).toMatchObject({ id, rating: 5 });
});

test('does not publish a deleted post again on a replay', async () => {
  const post = await createPost(author, { idempotencyKey });
  await author.call(postRoutes.deletePost, { params: post });
  expect(await createPost(author, { idempotencyKey })).toMatchObject({
    id: post.id,
    status: 'deleted',
    text: '',
  });
  expect(await author.getOutcome(postRoutes.getPost, { params: post })).toMatchObject({
    status: 404,
  });
  expect(await listOwnPosts()).toEqual([]);
});

test('rates the book through a review, whose text outlives the rating', async () => {
  const review = await createPost(author, { text: 'Çok iyi', bookId, rating: 4.5 });
  expect((await author.call(shelfRoutes.listShelf)).items).toMatchObject([
    { shelf: 'read', rating: 4.5 },
  ]);
  await author.call(shelfRoutes.removeShelfItem, { params: { bookId } });
  const { items } = await author.call(postRoutes.listBookReviews, { params: { id: bookId } });
  expect(items[0]).toMatchObject({ id: review.id, text: 'Çok iyi', rating: null });
});

test('hides the rating of a private shelf entry in a review', async () => {
  const review = await createPost(author, { bookId, rating: 1 });
  await author.call(shelfRoutes.saveShelfItem, {
    params: { bookId },
    body: { shelf: 'read', isPrivate: true },
  });
  const viewer = await server.createReader();
  expect((await viewer.call(postRoutes.getPost, { params: review })).rating).toBeNull();
  expect((await author.call(postRoutes.getPost, { params: review })).rating).toBe(1);
});

test('marks a post as edited only when its text changes', async () => {
  const post = await createPost(author, { text: 'İlk' });
  expect(
    (await author.call(postRoutes.editPost, { params: post, body: { text: 'İlk' } })).editedAt,
  ).toBeNull();
  expect(
    await author.call(postRoutes.editPost, { params: post, body: { text: 'Son' } }),
  ).toMatchObject({ text: 'Son', editedAt: expect.any(String), createdAt: post.createdAt });
});

test('returns 429 for the 61st post of an hour, and still replays', async () => {
  await sendPost({});
  const outcomes = await Promise.all(
    Array.from({ length: 62 }, () => sendPost({ idempotencyKey: randomUUID() })),
  );
  expect(outcomes.filter(outcome => outcome.status === 429)).toHaveLength(3);
  expect(await sendPost({})).toEqual({ status: 200 });
});

test.each(['before', 'after'])(
  'leaves no post when its key is retracted %s the request',
  async order => {
    if (order === 'after') await sendPost({});
    await author.call(postRoutes.retractPost, { body: { idempotencyKey } });
    await sendPost({ bookId, rating: 4 });
    expect(await listOwnPosts()).toEqual([]);
    expect((await author.call(shelfRoutes.listShelf)).items).toEqual([]);
  },
);
