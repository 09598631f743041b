import {
  commentRoutes,
  mediaRoutes,
  postRoutes,
  relationshipRoutes,
  type Page,
  type Post,
} from '@derkenar/contract';
import { act, fireEventAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { memo } from 'react';
import { Text } from 'react-native';
import Toast from 'react-native-toast-message';
import { createComment, createPage, createPost } from '../../../testing/contentFixtures';
import {
  createAccountWrapper,
  createDeferredReply,
  renderAccountHook,
  setConnected,
} from '../../../testing/renderAccountHook';
import { createScriptedApi, type ScriptedApi } from '../../../testing/scriptedApi';
import { useAccount } from '../../context/AccountContext';
import { postKeys } from '../../services/cache/postCache';
import { useSubmitComment } from '../comments/useCommentMutations';
import { useCommentsQuery } from '../comments/useCommentsQuery';
import { useBlockMutation, useFollowMutation } from '../users/useRelationshipMutations';
import { useFeedQuery, useNewPostCount } from './useFeedQuery';
import { usePendingPosts, useSubmitPost } from './usePendingPosts';
import { useSetLike } from './usePostMutations';
import { usePostQuery } from './usePostQueries';

const DRAFT = { text: 'Yeni', photos: [], book: null, rating: null, club: null };
const FIRST_PAGE = createPage(
  [createPost({ id: '10' }), createPost({ id: '9', authorId: '3' })],
  'next',
);
const showToast = jest.spyOn(Toast, 'show').mockImplementation();
let api: ScriptedApi;

beforeEach(async () => {
  showToast.mockClear();
  await setConnected(true);
  api = createScriptedApi();
  api.reply(postRoutes.getFeed, FIRST_PAGE);
});

async function renderFeed<Extra>(useExtra: () => Extra, wrapper = createAccountWrapper()) {
  const view = await renderAccountHook(
    () => ({ feed: useFeedQuery('following'), outbox: useAccount().outbox, ...useExtra() }),
    wrapper,
  );
  await waitFor(() => expect(view.result.current.feed.items).not.toEqual([]));
  const waitUntilSent = () =>
    waitFor(() => expect(view.result.current.outbox.getEntries()).toEqual([]));
  return { ...view, waitUntilSent };
}

const usePosting = () => ({ pendingPosts: usePendingPosts(), submitPost: useSubmitPost() });

test('a like renders only its own card, once', async () => {
  const recordRender = jest.fn();
  const Card = memo(function Card({ post }: { post: Post }) {
    const setLike = useSetLike();
    recordRender(post.id);
    return <Text onPress={() => setLike(post.id, true)}>{`${post.id}:${post.likeCount}`}</Text>;
  });
  function Feed() {
    return useFeedQuery('following').items.map(post => <Card key={post.id} post={post} />);
  }
  api.reply(postRoutes.likePost);
  await renderAsync(<Feed />, { wrapper: createAccountWrapper() });
  await screen.findByText('10:0');
  await setConnected(false);
  recordRender.mockClear();

  await fireEventAsync.press(screen.getByText('10:0'));
  await fireEventAsync.press(screen.getByText('9:0'));
  expect(screen.getAllByText(/:1$/)).toHaveLength(2);
  await setConnected(true);
  await waitFor(() => expect(api.getRequests(postRoutes.likePost)).toHaveLength(2));
  expect(recordRender.mock.calls).toEqual([['10'], ['9']]);
});

test('storing a queued write does not publish its updates again', async () => {
  const { result } = await renderFeed(useAccount);
  const { outbox, optimisticUpdates } = result.current;
  const getUpdates = optimisticUpdates.createSelector(postKeys.feed('following'));
  const snapshots = new Set();
  optimisticUpdates.subscribe(() => snapshots.add(getUpdates()));
  await setConnected(false);
  await act(() => outbox.addEntry('setLike', { postId: '10', isLiked: true }));
  expect(snapshots.size).toBe(1);
});

test.each(['refetch', 'fetchNextPage'] as const)(
  'a like never flickers during a stale %s',
  async method => {
    const likeCounts: unknown[] = [];
    const { result, waitUntilSent } = await renderFeed(function useLikeHistory() {
      likeCounts.push(useFeedQuery('following').items[0]?.likeCount);
      return { setLike: useSetLike() };
    });
    const staleReply = createDeferredReply<Page<Post>>();
    api.reply(postRoutes.getFeed, staleReply.respond);
    api.reply(postRoutes.likePost);
    await act(async () => void result.current.feed[method]());
    await waitFor(() => expect(result.current.feed.isFetching).toBe(true));
    likeCounts.length = 0;

    await act(async () => result.current.setLike('10', true));
    await waitUntilSent();
    await staleReply.resolve(FIRST_PAGE);
    await waitFor(() => expect(result.current.feed.isFetching).toBe(false));
    expect(new Set(likeCounts)).toEqual(new Set([1]));
  },
);

test('a refused like rolls back with the server’s message', async () => {
  api.replyWithError(postRoutes.likePost, 'forbidden');
  const { result, waitUntilSent } = await renderFeed(function useLike() {
    return { setLike: useSetLike() };
  });
  await act(async () => result.current.setLike('10', true));
  await waitUntilSent();
  expect(result.current.feed.items[0]).toMatchObject({ isLiked: false, likeCount: 0 });
  expect(showToast.mock.lastCall?.[0].props.message).toMatch(/^Değişiklik geri alındı\. .+/);
});

test('an offline post survives a restart with its photo, then replaces its pending card', async () => {
  const wrapper = createAccountWrapper();
  await setConnected(false);
  const firstRun = await renderAccountHook(usePosting, wrapper);
  const photo = { uri: 'file:///cache/a.jpg', width: 4, height: 3, altText: 'Vapur' };
  await act(() => firstRun.result.current.submitPost({ ...DRAFT, photos: [photo] }));
  await firstRun.unmountAsync();

  const { result } = await renderAccountHook(
    () => ({ ...usePosting(), feed: useFeedQuery('following') }),
    wrapper,
  );
  expect(result.current.pendingPosts).toMatchObject([
    {
      text: 'Yeni',
      errorMessage: null,
      photos: [{ ...photo, uri: expect.stringContaining('/documents/outbox/1/') }],
    },
  ]);
  api.reply(mediaRoutes.uploadPhoto, {
    ...photo,
    id: '7',
    url: '',
    thumbnailUrl: '',
    placeholder: '',
  });
  api.reply(postRoutes.createPost, createPost({ id: '11', authorId: '1' }));
  await setConnected(true);
  await waitFor(() =>
    expect(result.current.feed.items.map(post => post.id)).toEqual(['11', '10', '9']),
  );
  expect(result.current.pendingPosts).toEqual([]);
  expect(api.getRequests(postRoutes.createPost)).toMatchObject([
    { body: { mediaIds: ['7'], altTexts: ['Vapur'] } },
  ]);
});

test('a list omits the stored copy of a pending post', async () => {
  const { result } = await renderFeed(usePosting);
  await act(() => result.current.submitPost(DRAFT));
  const idempotencyKey = result.current.outbox.getEntries()[0]?.idempotencyKey;
  api.reply(
    postRoutes.getFeed,
    createPage([createPost({ id: '12' }), createPost({ id: '11', idempotencyKey })]),
  );
  await act(() => result.current.feed.refetch());
  await waitFor(() => expect(result.current.feed.items).toMatchObject([{ id: '12' }]));
  expect(result.current.pendingPosts).toHaveLength(1);
});

test('counts new posts after a reconnect without moving the feed', async () => {
  const { result } = await renderFeed(function useCount() {
    return { newPostCount: useNewPostCount('following', useFeedQuery('following'), true) };
  });
  const newPost = createPost({ id: '11', createdAt: '2026-01-02T09:00:00.000Z' });
  api.reply(postRoutes.getFeed, createPage([newPost, ...FIRST_PAGE.items]));
  await setConnected(false);
  await setConnected(true);
  await waitFor(() => expect(result.current.newPostCount).toBe(1));
  expect(result.current.feed.items).toHaveLength(2);
  await act(() => result.current.feed.refetch());
  await waitFor(() => expect(result.current.feed.items).toHaveLength(3));
  expect(result.current.newPostCount).toBe(0);
});

test('a reply shows in its thread and in the post’s count, before and after it is sent', async () => {
  const reply = createComment({ id: '21', parentId: '20' });
  api.reply(
    commentRoutes.listComments,
    createPage([createComment(), reply, createComment({ id: '22' })]),
  );
  api.reply(
    commentRoutes.createComment,
    createComment({ id: '23', parentId: '20', text: 'Yanıt' }),
  );
  const { result, waitUntilSent } = await renderFeed(function useThread() {
    return { comments: useCommentsQuery('10'), submitComment: useSubmitComment() };
  });
  await setConnected(false);
  await act(() => result.current.submitComment({ postId: '10', text: 'Yanıt', replyTo: reply }));
  expect(result.current.comments.items[2]).toMatchObject({
    parentId: '20',
    draft: { errorMessage: null },
  });
  expect(result.current.feed.items[0]?.commentCount).toBe(1);

  await setConnected(true);
  await waitUntilSent();
  expect(result.current.comments.items.map(comment => comment.id)).toEqual([
    '20',
    '21',
    '23',
    '22',
  ]);
  expect(result.current.feed.items[0]?.commentCount).toBe(1);
});

test('a post that answers 404 leaves the cache and the feed', async () => {
  api.reply(postRoutes.getPost, createPost());
  const { result } = await renderFeed(function useDetail() {
    return { post: usePostQuery('10') };
  });
  api.replyWithError(postRoutes.getPost, 'not_found');
  await act(() => result.current.post.refetch());
  await waitFor(() => expect(result.current.feed.items).toMatchObject([{ id: '9' }]));
  expect(result.current.post.data).toBeUndefined();
});

test('a follow shows at once, and a failed unfollow rolls back with a message', async () => {
  const reply = createDeferredReply<{ followState: 'requested' }>();
  api.reply(relationshipRoutes.followUser, reply.respond);
  const { result } = await renderFeed(function useFollow() {
    return { follow: useFollowMutation() };
  });
  const getFollowStates = () => result.current.feed.items.map(post => post.authorFollowState);
  await act(async () => result.current.follow.mutate({ userId: '2', followState: 'active' }));
  expect(getFollowStates()).toEqual(['active', 'none']);

  await setConnected(false);
  await reply.resolve({ followState: 'requested' });
  await act(async () => result.current.follow.mutate({ userId: '2', followState: 'none' }));
  await waitFor(() => expect(result.current.follow.isError).toBe(true));
  expect(getFollowStates()).toEqual(['requested', 'none']);
  expect(showToast).toHaveBeenCalledTimes(1);
});

test('a block removes the reader’s posts and comments without a refetch', async () => {
  api.reply(relationshipRoutes.blockUser);
  api.reply(postRoutes.getPost, createPost());
  api.reply(commentRoutes.listComments, createPage([createComment({ postId: '9' })]));
  const { result } = await renderFeed(function useContent() {
    return { block: useBlockMutation(), post: usePostQuery('10'), comments: useCommentsQuery('9') };
  });
  await waitFor(() => expect(result.current.comments.items).toHaveLength(1));
  await setConnected(false);
  await act(() => result.current.block.mutateAsync({ userId: '2', isBlocked: true }));
  await waitFor(() => expect(result.current.post.data).toBeUndefined());
  expect(result.current.feed.items).toMatchObject([{ id: '9' }]);
  expect(result.current.comments.items).toEqual([]);
});
