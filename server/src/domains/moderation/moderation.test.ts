import {
  clubRoutes,
  commentRoutes,
  conversationRoutes,
  mediaRoutes,
  messageRoutes,
  moderationRoutes,
  notificationRoutes,
  postRoutes,
  prohibitedTermRoutes,
  userRoutes,
} from '@derkenar/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { createClub, createEvent, storeMessage } from '../../../testing/clubs';
import { blockUser, createComment, createPost, followUser } from '../../../testing/content';
import { createModerator, decideItem, findCase, reportItem } from '../../../testing/moderation';
import { uploadPhoto } from '../../../testing/photos';
import { createTestServer } from '../../../testing/testServer';
import { mediaJobs } from '../media/jobs';
import { moderationJobs } from './jobs';

const server = await createTestServer();
const moderator = await createModerator(server);
const [SLUR, INSULT] = ['zırzavat', 'hırtapoz'];
for (const [text, level] of [
  [SLUR, 'refuse'],
  [INSULT, 'flag'],
])
  await moderator.call(prohibitedTermRoutes.saveTerm, {
    body: { text, level, matchMode: 'turkish' },
  });
let author, viewer, reporters;

beforeEach(async () => {
  [author, viewer, ...reporters] = await Promise.all(
    [1, 2, 3, 4, 5].map(() => server.createReader()),
  );
});

const reportThrice = (type, item) =>
  Promise.all(reporters.map(reporter => reportItem(reporter, type, item)));
const listNotificationTypes = async reader =>
  (await reader.call(notificationRoutes.listNotifications)).items.map(item => item.type);
const isPostShown = async params =>
  (await viewer.getOutcome(postRoutes.getPost, { params })).status === 200;

async function runScheduledJobs() {
  for (const job of [...moderationJobs, ...mediaJobs].filter(({ schedule }) => schedule))
    await job.run(server.context);
}

describe('slur check', () => {
  test.each([
    ['a post', text => createPost(author, { text })],
    [
      'an edited post',
      async text =>
        author.call(postRoutes.editPost, { params: await createPost(author), body: { text } }),
    ],
    [
      'alt text',
      async text =>
        createPost(author, { mediaIds: [(await uploadPhoto(author)).id], altTexts: [text] }),
    ],
    ['a comment', async text => createComment(author, (await createPost(viewer)).id, { text })],
    ['a name', displayName => server.createReader({ displayName })],
    ['a bio', bio => server.createReader({ bio })],
    ['a club', description => createClub(author, [], { description })],
    [
      'a channel',
      async name =>
        author.call(conversationRoutes.createChannel, {
          params: await createClub(author),
          body: { name },
        }),
    ],
    ['an event', async title => createEvent(author, await createClub(author), 60, { title })],
    [
      'a message',
      async text => storeMessage(server, author, (await createClub(author)).channelId, { text }),
    ],
  ])('refuses a listed slur in %s', async (_name, write) => {
    await expect(write(`Seni ${SLUR}`)).rejects.toThrow('prohibited_term');
  });

  test('names the word and creates nothing', async () => {
    await expect(createPost(author, { text: 'ZIRZAVATLAR geldi' })).rejects.toThrow(
      '“ZIRZAVATLAR”',
    );
    expect((await author.call(postRoutes.getFeed)).items).toEqual([]);
  });

  test('publishes an insult, and queues it apart from reports only when it is public', async () => {
    const publicPost = await createPost(author, { text: INSULT });
    const clubPost = await createPost(author, {
      text: INSULT,
      clubId: (await createClub(author)).id,
    });
    expect(await findCase(moderator, publicPost, 'flags')).toMatchObject({
      flaggedWord: INSULT,
      reportCount: 0,
    });
    expect([
      await findCase(moderator, publicPost),
      await findCase(moderator, clubPost, 'flags'),
    ]).toEqual([undefined, undefined]);
    for (const reporter of reporters.slice(1)) await reportItem(reporter, 'post', publicPost);
    expect(await isPostShown(publicPost)).toBe(true);
  });
});

describe('reports', () => {
  test('hide a post at the third reporter, and an edit does not show it again', async () => {
    const post = await createPost(author, { text: 'İlk hâli' });
    for (const index of [0, 0, 1]) await reportItem(reporters[index], 'post', post);
    expect(await isPostShown(post)).toBe(true);
    await reportItem(reporters[2], 'post', post);
    await author.call(postRoutes.editPost, { params: post, body: { text: 'Masum' } });

    expect(await isPostShown(post)).toBe(false);
    expect(await findCase(moderator, post)).toMatchObject({
      reportCount: 3,
      isHidden: true,
      snapshot: { text: 'İlk hâli' },
      reasonCounts: [{ reason: 'harassment', count: 3 }],
    });
    expect((await author.call(postRoutes.listUserPosts, { params: author })).items).toMatchObject([
      { status: 'hidden' },
    ]);
    expect((await author.call(moderationRoutes.listSanctions)).items).toMatchObject([
      { reasons: ['harassment'], canAppeal: false },
    ]);
    expect(await listNotificationTypes(moderator)).toContain('moderation_alert');
  });

  test('ignore a repeat of a dismissed report until the item is edited', async () => {
    const post = await createPost(author);
    await reportThrice('post', post);
    const params = await decideItem(moderator, post, { action: 'dismiss' });
    await reportThrice('post', post);
    expect([await isPostShown(post), await listNotificationTypes(reporters[0])]).toEqual([
      true,
      ['report_dismissed'],
    ]);
    await author.call(postRoutes.editPost, { params: post, body: { text: 'Daha kötü' } });
    await reportThrice('post', post);
    expect((await findCase(moderator, post)).reports[0].reporterDismissedCount).toBe(1);

    await moderator.call(moderationRoutes.undoDecision, { params });
    expect(await findCase(moderator, post)).toMatchObject({
      id: params.id,
      reportCount: 3,
      laterSnapshots: [{ text: 'Daha kötü' }],
    });
  });

  test('remove a hidden message from unread counts, quotes and notifications', async () => {
    const { channelId } = await createClub(author, [viewer, ...reporters]);
    await storeMessage(server, viewer, channelId, { text: 'Öncesi' });
    const message = await storeMessage(server, author, channelId, {
      text: `@${viewer.handle} Gizli`,
    });
    await storeMessage(server, viewer, channelId, { replyToId: message.id });
    await reportThrice('message', message);
    expect(
      (await viewer.send(messageRoutes.listMessages, { params: { id: channelId } })).body,
    ).not.toContain('Gizli');
    expect([
      (await viewer.call(conversationRoutes.getUnreadMessageCounts)).clubs,
      await listNotificationTypes(viewer),
    ]).toEqual([0, []]);
    expect((await findCase(moderator, message)).context).toMatchObject([{ text: 'Öncesi' }]);
  });

  test('keep the context as it was when a comment was reported', async () => {
    const params = await createPost(viewer, { text: 'Kışkırtma' });
    const comment = await createComment(author, params.id);
    await reportItem(viewer, 'comment', comment);
    await viewer.call(postRoutes.editPost, { params, body: { text: 'Masum' } });
    expect((await findCase(moderator, comment)).context).toMatchObject([
      { text: 'Kışkırtma', author: { id: viewer.id } },
    ]);
  });

  test('omit a moderator’s own case from their queue, counts, alerts and audit log', async () => {
    const reported = await createModerator(server);
    const getCounts = async () => (await reported.call(moderationRoutes.listCases)).counts;
    const initialCounts = await getCounts();
    const post = await createPost(reported);
    await reportThrice('post', post);
    expect([
      await findCase(reported, post),
      await getCounts(),
      await listNotificationTypes(reported),
    ]).toEqual([undefined, initialCounts, ['content_hidden']]);
    const { id } = await decideItem(moderator, post, { action: 'hide' });
    expect(await findCase(reported, post, 'decided')).toBeUndefined();
    expect((await reported.send(moderationRoutes.listAuditLog)).body).not.toContain(id);
  });

  test('keep the comment count right through hiding, dismissal and deletion', async () => {
    const params = await createPost(viewer);
    const getCount = async () => (await viewer.call(postRoutes.getPost, { params })).commentCount;
    const comments = [
      await createComment(author, params.id),
      await createComment(author, params.id),
    ];
    for (const comment of comments) await reportThrice('comment', comment);
    expect([await getCount(), await listNotificationTypes(viewer)]).toEqual([0, []]);
    await author.call(commentRoutes.deleteComment, { params: comments[0] });
    for (const comment of comments) await decideItem(moderator, comment, { action: 'dismiss' });
    expect(await getCount()).toBe(1);
  });

  test('mask a hidden reader and club, except for that reader and its members', async () => {
    const reader = await server.createReader({ displayName: 'Gizli Ad', bio: 'Gizli' });
    const club = await createClub(reader, [], { name: 'Gizli Kulüp', description: 'Gizli' });
    const post = await createPost(reader);
    await Promise.all([reportThrice('user', reader), reportThrice('club', club)]);
    for (const [route, params] of [
      [userRoutes.getUser, reader],
      [clubRoutes.getClub, club],
      [postRoutes.getPost, post],
    ]) {
      expect(JSON.stringify(await viewer.call(route, { params }))).not.toContain('Gizli');
      expect(JSON.stringify(await reader.call(route, { params }))).toContain('Gizli');
    }
    for (const route of [userRoutes.searchUsers, clubRoutes.listClubs])
      expect((await viewer.call(route, { query: { q: 'gizli' } })).items).toEqual([]);
  });

  test('accept a blocked reader’s message and comment to the reporter', async () => {
    const { id } = await author.call(conversationRoutes.openConversation, {
      body: { userId: viewer.id },
    });
    const items = {
      message: await storeMessage(server, author, id),
      comment: await createComment(author, (await createPost(viewer)).id),
    };
    await blockUser(author, viewer);
    for (const [type, item] of Object.entries(items))
      expect(await reportItem(viewer, type, item)).toEqual({ status: 204 });
    expect(await reportItem(reporters[0], 'message', items.message)).toMatchObject({ status: 404 });
  });

  test('keep a deleted post’s snapshot and photo until 90 days after the decision', async () => {
    const params = await uploadPhoto(author);
    const post = await createPost(author, { text: 'Kanıt', mediaIds: [params.id] });
    await reportItem(viewer, 'post', post);
    await author.call(postRoutes.deletePost, { params: post });
    await author.call(userRoutes.deleteAccount);
    await runScheduledJobs();
    expect((await findCase(moderator, post)).snapshot).toMatchObject({
      text: 'Kanıt',
      photos: [{ id: params.id }],
    });
    expect([
      await moderator.getOutcome(mediaRoutes.getPhoto, { params }),
      await viewer.getOutcome(mediaRoutes.getPhoto, { params }),
    ]).toMatchObject([{ status: 200 }, { status: 404 }]);

    const { id } = await decideItem(moderator, post, { action: 'hide' });
    await server.runSql(
      `UPDATE moderation_cases SET decided_at = now() - interval '91 days' WHERE id = $1`,
      [id],
    );
    await runScheduledJobs();
    expect((await findCase(moderator, post, 'decided')).snapshot.text).toBe('');
    expect(await server.runSql('SELECT FROM media WHERE id = $1', [params.id])).toEqual([]);
  });
});

describe('decisions', () => {
  let post;

  beforeEach(async () => {
    post = await createPost(author);
    await reportItem(viewer, 'post', post);
  });

  test('let only one of two moderators decide, and record it', async () => {
    const params = await findCase(moderator, post);
    const outcomes = await Promise.all(
      [moderator, await createModerator(server)].map(actor =>
        actor.getOutcome(moderationRoutes.decideCase, { params, body: { action: 'hide' } }),
      ),
    );
    expect(outcomes.map(outcome => outcome.status).sort()).toEqual([204, 422]);
    expect(
      (await moderator.call(moderationRoutes.listAuditLog)).items.filter(
        entry => entry.caseId === params.id,
      ),
    ).toMatchObject([{ action: 'hide' }]);
  });

  test('suspend for a time, which also hides the item', async () => {
    const { id } = await decideItem(moderator, post, {
      action: 'suspend',
      suspensionDays: 7,
      reason: 'Taciz',
    });
    await expect(createPost(author)).rejects.toThrow('account_suspended');
    expect((await author.call(moderationRoutes.listSanctions)).items).toMatchObject([
      { decision: { reason: 'Taciz', suspendedUntil: expect.any(String) } },
    ]);
    await server.runSql('UPDATE moderation_cases SET suspended_until = decided_at WHERE id = $1', [
      id,
    ]);
    await runScheduledJobs();
    expect([await isPostShown(await createPost(author)), await isPostShown(post)]).toEqual([
      true,
      false,
    ]);
  });

  test.each([
    ['user', userRoutes.getUser],
    ['club', clubRoutes.getClub],
  ])('hide a %s only while a timed suspension lasts', async (type, route) => {
    const reader = await server.createReader({ bio: 'Geçici' });
    const params =
      type === 'user' ? reader : await createClub(reader, [], { description: 'Geçici' });
    await reportItem(viewer, type, params);
    const { id } = await decideItem(moderator, params, { action: 'suspend', suspensionDays: 1 });
    await runScheduledJobs();
    expect((await viewer.send(route, { params })).body).not.toContain('Geçici');
    await server.runSql(
      `UPDATE moderation_cases SET suspended_until = now() - interval '1 second' WHERE id = $1`,
      [id],
    );
    await runScheduledJobs();
    expect((await viewer.send(route, { params })).body).toContain('Geçici');
    expect((await reader.call(moderationRoutes.listSanctions)).items).toMatchObject([
      { id, isHidden: false },
    ]);
  });

  test('notify a reporter once for each case, with its latest outcome and target type', async () => {
    await reportItem(viewer, 'user', author);
    await decideItem(moderator, author, { action: 'dismiss' });
    const params = await decideItem(moderator, post, { action: 'hide' });
    await moderator.call(moderationRoutes.undoDecision, { params });
    await decideItem(moderator, post, { action: 'dismiss' });
    expect((await viewer.call(notificationRoutes.listNotifications)).items).toMatchObject([
      { type: 'report_dismissed', targetType: 'post' },
      { type: 'report_dismissed', targetType: 'user' },
    ]);
  });

  test('keep the affected reader, reason and duration in the audit log after an undo', async () => {
    const decision = { action: 'suspend', reason: 'Taciz', suspensionDays: 7 };
    await moderator.call(moderationRoutes.undoDecision, {
      params: await decideItem(moderator, post, decision),
    });
    const affectedUser = { id: author.id };
    expect((await moderator.call(moderationRoutes.listAuditLog)).items.slice(0, 2)).toMatchObject([
      { action: 'undo', affectedUser },
      { ...decision, affectedUser },
    ]);
  });

  test.each(['undo', 'appeal'])('lift a suspension by %s', async method => {
    const params = await decideItem(moderator, post, { action: 'suspend' });
    const sendAppeal = () =>
      author.getOutcome(moderationRoutes.appealSanction, { params, body: { text: 'Alıntıydı' } });
    expect([await sendAppeal(), await sendAppeal()]).toMatchObject([
      { status: 204 },
      { code: 'appeal_unavailable' },
    ]);
    await moderator.call(
      method === 'undo' ? moderationRoutes.undoDecision : moderationRoutes.decideAppeal,
      { params, body: { isAccepted: true } },
    );
    expect([
      (await author.call(userRoutes.getCurrentUser)).status,
      await isPostShown(post),
    ]).toEqual(['active', true]);
    expect(await listNotificationTypes(author)).toEqual(['sanction_lifted', 'account_suspended']);
  });
});

test('limits a post’s comments to followed readers, or closes them', async () => {
  const params = await createPost(author);
  await followUser(author, viewer);
  await author.call(postRoutes.setCommentPolicy, { params, body: { commentPolicy: 'followed' } });
  await createComment(viewer, params.id);
  await expect(createComment(reporters[0], params.id)).rejects.toThrow('comments_limited');
  await author.call(postRoutes.setCommentPolicy, { params, body: { commentPolicy: 'closed' } });
  await expect(createComment(viewer, params.id)).rejects.toThrow('comments_limited');
});
