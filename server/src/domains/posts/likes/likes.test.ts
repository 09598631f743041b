import { postRoutes } from '@derkenar/contract';
import { expect, test } from 'vitest';
import { blockUser, createPost } from '../../../../testing/content';
import { createTestServer } from '../../../../testing/testServer';

const server = await createTestServer();
const [author, first, second] = await Promise.all([1, 2, 3].map(() => server.createReader()));

test('counts concurrent repeated likes and unlikes once for each reader', async () => {
  const params = await createPost(author);
  await Promise.all(
    [first, second, first, second].map(reader => reader.call(postRoutes.likePost, { params })),
  );
  expect(await first.call(postRoutes.getPost, { params })).toMatchObject({
    likeCount: 2,
    isLiked: true,
  });
  await Promise.all(
    [first, first, author].map(reader => reader.call(postRoutes.unlikePost, { params })),
  );
  expect(await first.call(postRoutes.getPost, { params })).toMatchObject({
    likeCount: 1,
    isLiked: false,
  });
});

test('omits a blocked reader from those who liked', async () => {
  const params = await createPost(author);
  for (const reader of [first, second]) await reader.call(postRoutes.likePost, { params });
  await blockUser(second, first);
  expect((await first.call(postRoutes.listPostLikes, { params })).items).toMatchObject([
    { id: first.id },
  ]);
  expect((await author.call(postRoutes.listPostLikes, { params })).items).toMatchObject([
    { id: second.id },
    { id: first.id },
  ]);
});
