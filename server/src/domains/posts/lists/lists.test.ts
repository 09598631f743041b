import { postRoutes, relationshipRoutes } from '@derkenar/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createBooks } from '../../../../testing/books';
import { createPost, followUser, listAllItems } from '../../../../testing/content';
import { countQueries } from '../../../../testing/countQueries';
import { createTestServer } from '../../../../testing/testServer';
import { RECENT_POST_COUNT } from './queries';

const server = await createTestServer();
const [bookId, otherEditionId] = await createBooks(
  server,
  [2010, 2020].map(year => ({ title: 'Dava', authors: ['Franz Kafka'], year })),
);

/** Inserts one post for each author id, all with one timestamp, and returns them newest first. */
async function insertPosts(authorIds) {
  const rows = await server.runSql(
    `INSERT INTO posts (id, author_id, published_at, idempotency_key, kind, text)
     SELECT create_time_ordered_id(now()), author_id, now(), gen_random_uuid(), 'text', 'Not'
     FROM unnest($1::bigint[]) AS author_id RETURNING id, author_id`,
    [authorIds],
  );
  return rows.reverse();
}

const getIds = items => items.map(item => item.id);

test('pages 50 posts with one timestamp exactly once while new posts arrive', async () => {
  const reader = await server.createReader();
  const posts = await insertPosts(Array(50).fill(reader.id));
  const items = await listAllItems(reader, postRoutes.getFeed, {
    onPage: () => createPost(reader),
  });
  expect(getIds(items)).toEqual(getIds(posts));
});

test('gives the plain filter’s result on both feed strategies', async () => {
  const [viewer, ...authors] = await Promise.all(
    Array.from({ length: 31 }, () => server.createReader()),
  );
  const [mutedAuthor, ...feedAuthors] = authors.slice(0, 26);
  for (const author of [mutedAuthor, ...feedAuthors]) await followUser(viewer, author);
  await viewer.call(relationshipRoutes.muteUser, { params: mutedAuthor });
  const sampleAuthorIds = seed =>
    fc.sample(fc.constantFrom(viewer.id, ...getIds(authors)), { seed, numRuns: 90 });
  // The run by an unfollowed author is longer than the scan of recent posts.
  const posts = await insertPosts([
    ...sampleAuthorIds(1),
    ...Array(RECENT_POST_COUNT + 100).fill(authors[29].id),
    ...Array(30).fill(authors[1].id),
    ...sampleAuthorIds(2),
  ]);
  const expectedIds = getIds(
    posts.filter(post => getIds([viewer, ...feedAuthors]).includes(post.author_id)),
  );

  expect(getIds(await listAllItems(viewer, postRoutes.getFeed))).toEqual(expectedIds);
  await server.runSql('UPDATE users SET following_count = 3000 WHERE id = $1', [viewer.id]);
  expect(getIds(await listAllItems(viewer, postRoutes.getFeed))).toEqual(expectedIds);
});

test('keeps a muted reader out of Explore but not off their profile', async () => {
  const [viewer, author] = [await server.createReader(), await server.createReader()];
  const post = await createPost(author);
  await viewer.call(relationshipRoutes.muteUser, { params: author });
  expect(getIds((await viewer.call(postRoutes.getExploreFeed)).items)).not.toContain(post.id);
  expect(getIds((await viewer.call(postRoutes.listUserPosts, { params: author })).items)).toEqual([
    post.id,
  ]);
});

test('lists the reviews of every edition, and no plain post about the book', async () => {
  const author = await server.createReader();
  const review = await createPost(author, { bookId: otherEditionId, rating: 4 });
  await createPost(author, { bookId });
  expect(
    getIds((await author.call(postRoutes.listBookReviews, { params: { id: bookId } })).items),
  ).toEqual([review.id]);
  expect(
    getIds(
      (await author.call(postRoutes.listUserPosts, { params: author, query: { kind: 'review' } }))
        .items,
    ),
  ).toEqual([review.id]);
});

test('runs as many queries for a full feed page as for one post', async () => {
  const author = await server.createReader();
  const countFeedQueries = () => countQueries(() => author.call(postRoutes.getFeed));
  await createPost(author, { bookId, rating: 3 });
  const singlePostCount = await countFeedQueries();
  for (let index = 0; index < 20; index += 1) await createPost(author, { bookId, rating: 3 });
  expect(await countFeedQueries()).toBe(singlePostCount);
  expect(singlePostCount).toBeGreaterThan(0);
});
