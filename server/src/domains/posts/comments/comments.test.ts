import { commentRoutes, notificationRoutes, postRoutes } from '@derkenar/contract';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { blockUser, createComment, createPost, listAllItems } from '../../../../testing/content';
import { countQueries } from '../../../../testing/countQueries';
import { createTestServer } from '../../../../testing/testServer';

const server = await createTestServer();
let author, first, second, post;

beforeEach(async () => {
  [author, first, second] = await Promise.all([1, 2, 3].map(() => server.createReader()));
  post = await createPost(author);
});

const listComments = reader => listAllItems(reader, commentRoutes.listComments, { params: post });
const getCommentCount = async () =>
  (await author.call(postRoutes.getPost, { params: post })).commentCount;

function sendComment(reader, body) {
  return reader.getOutcome(commentRoutes.createComment, {
    params: post,
    body: { idempotencyKey: randomUUID(), text: 'Yorum', ...body },
  });
}

test('lists replies one level deep after their comment, across pages, in constant queries', async () => {
  const countListQueries = () =>
    countQueries(() => author.call(commentRoutes.listComments, { params: post }));
  const thread = [await createComment(first, post.id)];
  const singleCommentCount = await countListQueries();
  const laterComment = await createComment(second, post.id);
  for (let index = 0; index < 22; index += 1)
    thread.push(await createComment(second, post.id, { parentId: thread.at(-1).id }));

  expect(thread.at(-1).parentId).toBe(thread[0].id);
  expect((await listComments(author)).map(comment => comment.id)).toEqual(
    [...thread, laterComment].map(comment => comment.id),
  );
  expect(await getCommentCount()).toBe(24);
  expect(await countListQueries()).toBe(singleCommentCount);
});

test('stores and counts concurrent repeats of a key once', async () => {
  const idempotencyKey = randomUUID();
  await Promise.all([1, 2, 3].map(() => createComment(first, post.id, { idempotencyKey })));
  expect([(await listComments(author)).length, await getCommentCount()]).toEqual([1, 1]);
});

test('refuses 1,001 characters and a parent on another post', async () => {
  expect(await sendComment(first, { text: 'a'.repeat(1001) })).toMatchObject({ status: 422 });
  const foreignComment = await createComment(first, (await createPost(first)).id);
  expect(await sendComment(first, { parentId: foreignComment.id })).toMatchObject({ status: 422 });
  expect(await getCommentCount()).toBe(0);
});

test('lets the post’s author delete a comment, and keeps its replies', async () => {
  const comment = await createComment(first, post.id);
  const reply = await createComment(second, post.id, { parentId: comment.id });
  expect(await second.getOutcome(commentRoutes.deleteComment, { params: comment })).toMatchObject({
    status: 403,
  });
  await author.call(commentRoutes.deleteComment, { params: comment });
  expect(await listComments(first)).toMatchObject([{ id: reply.id, parentId: comment.id }]);
  expect(await getCommentCount()).toBe(1);
});

test('hides a blocked reader’s comment and refuses a reply to it without a notification', async () => {
  const comment = await createComment(first, post.id);
  await blockUser(first, second);
  expect(await listComments(second)).toEqual([]);
  expect(await sendComment(second, { parentId: comment.id })).toMatchObject({ status: 404 });
  expect((await first.call(notificationRoutes.listNotifications)).items).toEqual([]);
});

test('marks an edited comment', async () => {
  const comment = await createComment(first, post.id);
  expect(
    await first.call(commentRoutes.editComment, { params: comment, body: { text: 'Düzelttim' } }),
  ).toMatchObject({ text: 'Düzelttim', editedAt: expect.any(String) });
});

test.each(['before', 'after'])(
  'leaves no comment when its key is retracted %s the request',
  async order => {
    const body = { idempotencyKey: randomUUID() };
    if (order === 'after') await sendComment(first, body);
    await first.call(commentRoutes.retractComment, { params: post, body });
    await sendComment(first, body);
    expect([await listComments(author), await getCommentCount()]).toEqual([[], 0]);
  },
);
