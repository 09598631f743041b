import {
  commentRoutes,
  notificationRoutes,
  postRoutes,
  relationshipRoutes,
} from '@derkenar/contract';
import { describe, expect, it } from 'vitest';
import {
  blockUser,
  createComment,
  createPost,
  followUser,
  setPrivate,
} from '../../../testing/content';
import { countQueries } from '../../../testing/countQueries';
import { createTestServer, type TestReader } from '../../../testing/testServer';
import { MAX_ID } from '../../core/pagination';
import { deleteExpiredWithdrawals } from './causeQueries';

const server = await createTestServer();

async function createScenario() {
  const [author, first, second] = await Promise.all([
    server.createReader(),
    server.createReader(),
    server.createReader(),
  ]);
  return { author, first, second, post: await createPost(author) };
}

function createReaders(length: number) {
  return Promise.all(Array.from({ length }, () => server.createReader()));
}

async function listInbox(reader: TestReader) {
  return (await reader.call(notificationRoutes.listNotifications)).items;
}

async function listTypes(reader: TestReader) {
  return (await listInbox(reader)).map(item => item.type);
}

async function getUnreadCount(reader: TestReader) {
  return (await reader.call(notificationRoutes.getUnreadNotificationCount)).unreadCount;
}

function markRead(reader: TestReader, upToId = MAX_ID) {
  return reader.call(notificationRoutes.markNotificationsRead, { body: { upToId } });
}

function setLike(reader: TestReader, { id }: { id: string }, isLiked = true) {
  return reader.call(isLiked ? postRoutes.likePost : postRoutes.unlikePost, { params: { id } });
}

function setMuted(reader: TestReader, { id }: { id: string }, isMuted = true) {
  return reader.call(isMuted ? relationshipRoutes.muteUser : relationshipRoutes.unmuteUser, {
    params: { id },
  });
}

describe('enqueueNotification', () => {
  it('stores a comment with its actor and current text, and nothing for own actions', async () => {
    const { author, first, post } = await createScenario();
    await setLike(author, post);
    await createComment(author, post.id, { text: `@${author.handle}` });
    const { id } = await createComment(first, post.id);
    await first.call(commentRoutes.editComment, { params: { id }, body: { text: 'Yeni metin' } });

    expect(await listInbox(author)).toMatchObject([
      {
        type: 'comment',
        actors: [{ id: first.id }],
        actorCount: 1,
        postId: post.id,
        commentId: id,
        excerpt: 'Yeni metin',
        isRead: false,
      },
    ]);
    expect(await listInbox(first)).toEqual([]);
  });

  it('stores one notification for a comment, of the first type that is enabled', async () => {
    const { author, first, post } = await createScenario();
    const parent = await createComment(author, post.id);
    for (const disabledTypes of [
      [],
      ['reply'],
      ['reply', 'mention'],
      ['reply', 'mention', 'comment'],
    ] as const) {
      await author.call(notificationRoutes.updateNotificationSettings, {
        body: { disabledTypes: [...disabledTypes] },
      });
      await createComment(first, post.id, { parentId: parent.id, text: `@${author.handle}` });
    }
    expect(await listTypes(author)).toEqual(['comment', 'mention', 'reply']);
  });

  it('notifies only the readers that an edit mentions for the first time', async () => {
    const { author, first, second, post } = await createScenario();
    const editPost = (text: string) =>
      author.call(postRoutes.editPost, { params: post, body: { text } });
    await editPost(`@${first.handle}`);
    await markRead(first);
    await editPost('Kimse');
    await editPost(`@${first.handle} @${second.handle}`);

    expect(await listInbox(first)).toMatchObject([{ type: 'mention', isRead: true }]);
    expect(await listInbox(second)).toMatchObject([{ type: 'mention', isRead: false }]);
  });

  it('stores nothing across a block or a mute, or for a post that the recipient cannot see', async () => {
    const { author, first } = await createScenario();
    const mentionFirst = () => createPost(author, { text: `@${first.handle}` });
    for (const [blocker, target] of [
      [author, first],
      [first, author],
    ] as const) {
      await blockUser(blocker, target);
      await mentionFirst();
      await blocker.call(relationshipRoutes.unblockUser, { params: target });
    }
    await setMuted(first, author);
    await mentionFirst();
    await setMuted(first, author, false);
    await setPrivate(author);
    await mentionFirst();
    await setPrivate(author, false);

    expect(await listInbox(first)).toEqual([]);
  });

  it('replaces a follow request with an approval for the requester', async () => {
    const { author, first } = await createScenario();
    await setPrivate(author);
    await followUser(first, author);
    expect(await listTypes(author)).toEqual(['follow_request']);

    await author.call(relationshipRoutes.approveFollower, { params: first });
    expect(await listTypes(author)).toEqual([]);
    expect(await listTypes(first)).toEqual(['follow_approved']);
  });
});

describe('withdrawNotification', () => {
  it('keeps a repeated like read, whether or not it was the newest', async () => {
    const { author, first, second, post } = await createScenario();
    await setLike(first, post);
    await setLike(second, post);
    await markRead(author);
    for (const reader of [first, second, first, first]) {
      await setLike(reader, post, false);
      expect(await listInbox(author)).toMatchObject([{ actorCount: 1, isRead: true }]);
      await setLike(reader, post);
      expect(await listInbox(author)).toMatchObject([{ actorCount: 2, isRead: true }]);
      expect(await getUnreadCount(author)).toBe(0);
    }
  });

  it('moves a like group back when its newest like is withdrawn, and restores its id', async () => {
    const { author, first, second, post } = await createScenario();
    await setLike(first, post);
    await followUser(first, author);
    await markRead(author);
    await setLike(second, post);
    const [group] = await listInbox(author);

    await setLike(second, post, false);
    expect(await listTypes(author)).toEqual(['follow', 'like']);
    expect(await getUnreadCount(author)).toBe(0);

    await setLike(second, post);
    expect((await listInbox(author))[0]).toMatchObject({
      id: group?.id,
      type: 'like',
      isRead: false,
    });
  });

  it('notifies of a repeated follow only after the withdrawal has expired', async () => {
    const { author, first } = await createScenario();
    const unfollowAuthor = () => first.call(relationshipRoutes.unfollowUser, { params: author });
    await followUser(first, author);
    await markRead(author);
    await unfollowAuthor();
    expect(await listInbox(author)).toEqual([]);
    await deleteExpiredWithdrawals(server.context.database);
    await followUser(first, author);
    expect(await listInbox(author)).toMatchObject([{ type: 'follow', isRead: true }]);

    await unfollowAuthor();
    await server.runSql(
      `update withdrawn_notifications set withdrawn_at = now() - interval '31 days'`,
    );
    await deleteExpiredWithdrawals(server.context.database);
    await followUser(first, author);
    expect(await getUnreadCount(author)).toBe(1);
  });
});

describe('inbox', () => {
  it.each([7, 35])('groups %i likes without own, blocked and muted ones', async likeCount => {
    const { author, post } = await createScenario();
    const likers = await createReaders(likeCount);
    for (const liker of [...likers, author]) await setLike(liker, post);
    const [blocked, blocking, muted, ...expectedActors] = likers.reverse();
    await setMuted(author, blocked!);
    await blockUser(author, blocked!);
    await blockUser(blocking!, author);
    await setMuted(author, muted!);

    expect(await listInbox(author)).toMatchObject([
      { actorCount: likeCount - 3, actors: expectedActors.slice(0, 3).map(({ id }) => ({ id })) },
    ]);
    expect(await getUnreadCount(author)).toBe(1);
  });

  it('shows a like group as read when its only unread like is from a blocked reader', async () => {
    const { author, first, second, post } = await createScenario();
    await setLike(first, post);
    await markRead(author, (await listInbox(author))[0]?.id);
    await setLike(second, post);
    await createComment(second, post.id);
    expect(await getUnreadCount(author)).toBe(2);

    await blockUser(author, second);
    expect(await listInbox(author)).toMatchObject([{ actors: [{ id: first.id }], isRead: true }]);
    expect(await getUnreadCount(author)).toBe(0);
  });

  it('drops deleted comments, posts and actors from the list and the count', async () => {
    const { author, first, second, post } = await createScenario();
    await followUser(second, author);
    await setLike(first, post);
    const comment = await createComment(first, post.id);

    await first.call(commentRoutes.deleteComment, { params: comment });
    expect([await listTypes(author), await getUnreadCount(author)]).toEqual([
      ['like', 'follow'],
      2,
    ]);
    await author.call(postRoutes.deletePost, { params: post });
    expect([await listTypes(author), await getUnreadCount(author)]).toEqual([['follow'], 1]);
    await server.runSql(`update users set status = 'deleted' where id = $1`, [second.id]);
    expect([await listTypes(author), await getUnreadCount(author)]).toEqual([[], 0]);
  });

  it('returns every item once across pages, with a constant number of queries', async () => {
    const { author, first, post } = await createScenario();
    const emptyQueryCount = await countQueries(() => listInbox(author));
    const expectedIds = [];
    for (let index = 0; index < 23; index += 1)
      expectedIds.unshift((await createComment(first, post.id)).id);

    const firstPage = await author.call(notificationRoutes.listNotifications);
    await createComment(first, post.id);
    const lastPage = await author.call(notificationRoutes.listNotifications, {
      query: { cursor: firstPage.nextCursor! },
    });

    expect([...firstPage.items, ...lastPage.items].map(item => item.commentId)).toEqual(
      expectedIds,
    );
    expect(lastPage.nextCursor).toBeNull();
    expect(await countQueries(() => listInbox(author))).toBe(emptyQueryCount);
  });

  it('marks read up to upToId, never backwards and never ahead of time', async () => {
    const { author, first, second, post } = await createScenario();
    await followUser(first, author);
    await followUser(second, author);
    const olderId = (await listInbox(author))[1]?.id;

    expect(await markRead(author, olderId)).toEqual({ unreadCount: 1 });
    expect(await markRead(author, MAX_ID)).toEqual({ unreadCount: 0 });
    expect(await markRead(author, olderId)).toEqual({ unreadCount: 0 });
    await createComment(first, post.id);
    expect(await getUnreadCount(author)).toBe(1);
  });
});

describe('settings', () => {
  it('keeps omitted fields and returns 422 for an unknown type', async () => {
    const reader = await server.createReader();
    const { getNotificationSettings, updateNotificationSettings } = notificationRoutes;
    expect(await reader.call(getNotificationSettings)).toEqual({
      disabledTypes: [],
      isEmailSummaryEnabled: true,
    });

    await reader.call(updateNotificationSettings, { body: { disabledTypes: ['like', 'like'] } });
    await reader.call(updateNotificationSettings, { body: { isEmailSummaryEnabled: false } });
    await reader.call(updateNotificationSettings, { body: {} });
    expect(
      await reader.getOutcome(updateNotificationSettings, { body: { disabledTypes: ['other'] } }),
    ).toMatchObject({ status: 422 });
    expect(await reader.call(getNotificationSettings)).toEqual({
      disabledTypes: ['like'],
      isEmailSummaryEnabled: false,
    });
  });
});
