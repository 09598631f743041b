import { randomUUID } from 'node:crypto';
import {
  clubRoutes,
  conversationRoutes,
  expandMessage,
  messageRoutes,
  notificationRoutes,
  userRoutes,
} from '@derkenar/contract';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { changeMember, createClub, storeMessage } from '../../../testing/clubs';
import { blockUser, followUser, listAllItems } from '../../../testing/content';
import { uploadPhoto } from '../../../testing/photos';
import { connectSocket, listenOnLoopback, waitForEvent } from '../../../testing/sockets';
import { finishFanouts } from '../../../testing/fanouts';
import { createTestServer } from '../../../testing/testServer';

const server = await createTestServer();
const otherInstance = await createTestServer({ environment: server.environment });
const [url, otherUrl] = await Promise.all([server, otherInstance].map(listenOnLoopback));
let admin, member, third, club, channelId, params;

beforeEach(async () => {
  [admin, member, third] = await Promise.all([1, 2, 3].map(() => server.createReader()));
  club = await createClub(admin, [member, third]);
  channelId = club.channelId;
  params = { id: channelId };
});

const emitMessage = (socket, input) =>
  socket.emitWithAck('message:send', {
    channelId,
    idempotencyKey: randomUUID(),
    text: 'Merhaba',
    ...input,
  });
const getPayloads = (socket, name) =>
  socket.receivedEvents.filter(({ event }) => event === name).map(({ payload }) => payload);
const waitForPayloads = (socket, name, count) =>
  vi.waitUntil(
    () => getPayloads(socket, name).length >= count && getPayloads(socket, name),
    20_000,
  );
const getUnreadCounts = reader => reader.call(conversationRoutes.getUnreadMessageCounts);
const getTexts = messages => messages.map(message => message.text);

/** Waits for an event that this instance emits now, and so for every event that it emitted before. */
async function flushEvents(socket, reader) {
  const clubId = randomUUID();
  server.context.realtime.deliverInOrder(channelId, async () =>
    server.context.realtime.emitToUsers([reader.id], 'club:changed', { clubId }),
  );
  await vi.waitUntil(
    () => getPayloads(socket, 'club:changed').some(payload => payload.clubId === clubId),
    20_000,
  );
}

describe('delivery', () => {
  test('stores and delivers a burst in the order sent, across instances', async () => {
    const [sender, receiver] = [
      await connectSocket(url, admin.token),
      await connectSocket(otherUrl, member.token),
    ];
    const texts = Array.from({ length: 40 }, (_value, index) =>
      index % 10 ? `${index}` : '👨‍👩‍👧‍👦'.repeat(2000 - index),
    );
    await Promise.all(texts.map(text => emitMessage(sender, { text })));
    const messages = await waitForPayloads(receiver, 'message:new', texts.length);
    expect(getTexts(messages)).toEqual(texts);
    expect(messages[0]).toEqual({
      id: expect.any(String),
      conversationId: channelId,
      clubId: club.id,
      senderId: admin.id,
      sender: expect.objectContaining({ id: admin.id }),
      text: texts[0],
      photoUrl: null,
      sentAt: expect.any(String),
      sequence: 1,
    });
    expect((await listAllItems(member, messageRoutes.listMessages, { params })).reverse()).toEqual(
      messages.map(expandMessage),
    );
  });

  test('stores and delivers concurrent repeats of a key once', async () => {
    const sockets = [
      await connectSocket(url, member.token),
      await connectSocket(otherUrl, member.token),
    ];
    const idempotencyKey = randomUUID();
    const [first, second] = await Promise.all(
      sockets.map(socket => emitMessage(socket, { idempotencyKey })),
    );
    expect(second).toEqual(first);
    await changeMember(admin, club, member, { state: 'removed' });
    expect(await emitMessage(sockets[0], { idempotencyKey })).toEqual(first);
    expect((await admin.call(messageRoutes.listMessages, { params })).items).toHaveLength(1);
  });

  test('refuses a send that arrives after its key was retracted', async () => {
    const idempotencyKey = randomUUID();
    await admin.call(messageRoutes.retractMessage, { body: { idempotencyKey } });
    const reply = await emitMessage(await connectSocket(url, admin.token), { idempotencyKey });
    expect(reply).toMatchObject({ ok: false, code: 'not_found' });
    expect((await member.call(messageRoutes.listMessages, { params })).items).toEqual([]);
    expect((await getUnreadCounts(member)).clubs).toBe(0);
  });

  test('leaves no content when a send and its retraction run concurrently', async () => {
    const socket = await connectSocket(otherUrl, admin.token);
    for (let index = 0; index < 10; index += 1) {
      const body = { idempotencyKey: randomUUID() };
      await Promise.all([
        emitMessage(socket, body),
        admin.call(messageRoutes.retractMessage, { body }),
      ]);
    }
    const { items } = await member.call(messageRoutes.listMessages, { params });
    expect(items.filter(message => message.status !== 'deleted')).toEqual([]);
  });

  test('refuses a send and a replay on an open socket whose session is gone', async () => {
    const socket = await connectSocket(url, member.token);
    const idempotencyKey = randomUUID();
    await emitMessage(socket, { idempotencyKey });
    await server.runSql('DELETE FROM sessions WHERE account_id = $1', [member.id]);
    for (const input of [{}, { idempotencyKey }])
      expect(await emitMessage(socket, input)).toMatchObject({ ok: false, code: 'unauthorized' });
    expect((await admin.call(messageRoutes.listMessages, { params })).items).toHaveLength(1);
  });

  test('cuts off a member who is removed while connected to another instance', async () => {
    const [sender, removed] = [
      await connectSocket(url, admin.token),
      await connectSocket(otherUrl, member.token),
    ];
    await changeMember(admin, club, member, { state: 'removed' });
    expect(await emitMessage(removed)).toMatchObject({ ok: false, code: 'forbidden' });
    await sender.emitWithAck('typing', { channelId });
    await emitMessage(sender);
    await flushEvents(removed, member);
    expect(getPayloads(removed, 'membership:changed').at(-1)).toEqual({
      clubId: club.id,
      isMember: false,
    });
    expect([...getPayloads(removed, 'message:new'), ...getPayloads(removed, 'typing')]).toEqual([]);
  });

  test('sends nothing of a blocked member, a quote of them included', async () => {
    await Promise.all([blockUser(member, third), blockUser(third, admin)]);
    const [sender, blocker] = [
      await connectSocket(url, third.token),
      await connectSocket(url, member.token),
    ];
    const fourth = await server.createReader();
    await fourth.call(clubRoutes.joinClub, { params: club });
    await sender.emitWithAck('typing', { channelId });
    const { data: message } = await emitMessage(sender, { text: 'Gizli' });
    expect(
      (await storeMessage(server, fourth, channelId, { replyToId: message.id })).replyTo.text,
    ).toBe('Gizli');
    await flushEvents(blocker, member);

    expect(getPayloads(blocker, 'message:new').map(expandMessage)).toMatchObject([
      { replyToId: message.id, replyTo: null },
    ]);
    expect(getPayloads(blocker, 'typing')).toEqual([]);
    expect((await member.call(messageRoutes.listMessages, { params })).items).toMatchObject([
      { replyTo: null },
    ]);
    expect((await admin.call(messageRoutes.listMessages, { params })).items[1]).toMatchObject({
      isBlocked: true,
      text: '',
    });
    expect((await admin.call(messageRoutes.getMessage, { params: message })).text).toBe('Gizli');
  });

  test('answers malformed events, closes on an oversized one, and carries on', async () => {
    const socket = await connectSocket(url, member.token);
    for (const payload of [
      null,
      'a',
      [],
      { channelId: {} },
      { channelId, idempotencyKey: randomUUID(), text: ' ' },
    ]) {
      expect(await socket.emitWithAck('message:send', payload)).toMatchObject({
        ok: false,
        code: 'invalid_input',
      });
    }
    expect(await socket.emitWithAck('unknown')).toMatchObject({ ok: false });
    socket.emit('error', 'a').emit('typing');
    const disconnection = waitForEvent(socket, 'disconnect');
    socket.emit('message:send', { text: 'a'.repeat(300_000) });
    await disconnection;
    expect(await emitMessage(await connectSocket(url, member.token))).toMatchObject({ ok: true });
  });
});

describe('channels', () => {
  test('lists 120 missed messages and later changes once each, and refuses a 121st', async () => {
    const older = await storeMessage(server, third, channelId);
    const messages = [];
    for (let index = 0; index < 120; index += 1)
      messages.push(await storeMessage(server, member, channelId, { text: `${index}` }));
    await expect(storeMessage(server, member, channelId)).rejects.toThrow('rate_limited');
    await member.call(messageRoutes.editMessage, {
      params: messages[0],
      body: { text: 'Düzeltildi' },
    });
    await admin.call(messageRoutes.deleteMessage, { params: older });

    const changes = [];
    for (
      let page = { sequence: older.sequence, hasMore: true };
      page.hasMore;
      changes.push(...page.items)
    ) {
      page = await third.call(messageRoutes.listMessageChanges, {
        params,
        query: { since: page.sequence },
      });
    }
    expect(getTexts(changes)).toEqual([...getTexts(messages.slice(1)), 'Düzeltildi', '']);
    const newerPage = await third.call(messageRoutes.listMessages, {
      params,
      query: { after: messages[117].id },
    });
    expect(getTexts(newerPage.items)).toEqual(['118', '119']);
  });

  test.each([
    ['is unsent', message => third.call(messageRoutes.deleteMessage, { params: message })],
    ['has its sender blocked', () => blockUser(member, third)],
    [
      'has its channel muted',
      () =>
        member.call(conversationRoutes.setConversationMuted, { params, body: { isMuted: true } }),
    ],
    [
      'is read',
      async ({ id }) =>
        (await connectSocket(otherUrl, member.token)).emitWithAck('read', {
          channelId,
          messageId: id,
        }),
    ],
  ])('clears the badge when the only unread message %s', async (_name, act) => {
    const getBadges = async () => [
      (await getUnreadCounts(member)).clubs,
      (await member.call(clubRoutes.listJoinedClubs)).items[0].unreadCount,
    ];
    const message = await storeMessage(server, third, channelId);
    expect(await getBadges()).toEqual([1, 1]);
    await act(message);
    expect(await getBadges()).toEqual([0, 0]);
  });

  test('keeps one reaction for each reader, and lists pins', async () => {
    const message = await storeMessage(server, member, channelId);
    for (const [reader, emoji] of [
      [admin, '👍'],
      [admin, '❤️'],
      [third, '❤️'],
    ])
      await reader.call(messageRoutes.setReaction, { params: message, body: { emoji } });
    await admin.call(messageRoutes.setMessagePinned, { params: message, body: { isPinned: true } });
    expect((await third.call(messageRoutes.listPinnedMessages, { params })).items).toMatchObject([
      { id: message.id, reactions: [{ emoji: '❤️', count: 2, isOwn: true }] },
    ]);
  });

  test('searches only this conversation’s current text, without Turkish letters', async () => {
    await storeMessage(server, admin, (await createClub(admin)).channelId, { text: 'Işık' });
    const edited = await storeMessage(server, admin, channelId, { text: 'Işık' });
    for (let index = 0; index < 35; index += 1)
      await storeMessage(server, admin, channelId, { text: 'Işıklar söndü' });
    await admin.call(messageRoutes.editMessage, { params: edited, body: { text: 'Gölge' } });
    const searchMessages = q =>
      listAllItems(admin, messageRoutes.searchMessages, { params, query: { q } });
    expect([
      (await searchMessages('isik')).length,
      getTexts(await searchMessages('GOLGE')),
    ]).toEqual([35, ['Gölge']]);
  });

  test('lets only admins write announcements, which notify each member once', async () => {
    const channel = await admin.call(conversationRoutes.createChannel, {
      params: club,
      body: { name: 'duyurular', isAnnouncement: true },
    });
    expect(await admin.call(conversationRoutes.getConversation, { params: channel })).toMatchObject(
      { isAnnouncement: true, writeRestriction: null },
    );
    await expect(storeMessage(server, member, channel.id)).rejects.toThrow('forbidden');
    await storeMessage(server, admin, channel.id, { text: `@${third.handle} sunacak` });
    await finishFanouts(server);
    expect((await member.call(notificationRoutes.listNotifications)).items).toMatchObject([
      { type: 'club_announcement', channelId: channel.id },
    ]);
    expect((await third.call(notificationRoutes.listNotifications)).items).toMatchObject([
      { type: 'mention' },
    ]);
    expect(
      await admin.getOutcome(conversationRoutes.updateChannel, {
        params: channel,
        body: { name: 'genel' },
      }),
    ).toMatchObject({ status: 422 });
  });
});

describe('direct conversations', () => {
  const listInbox = async (reader, inbox) =>
    (await reader.call(conversationRoutes.listConversations, { query: { inbox } })).items;

  beforeEach(async () => {
    const conversations = await Promise.all([
      member.call(conversationRoutes.openConversation, { body: { userId: third.id } }),
      third.call(conversationRoutes.openConversation, { body: { userId: member.id } }),
    ]);
    expect(conversations[0].id).toBe(conversations[1].id);
    channelId = conversations[0].id;
    params = { id: channelId };
  });

  test('holds a request to three messages and no photo until it is accepted', async () => {
    const { id: mediaId } = await uploadPhoto(member);
    await expect(storeMessage(server, member, channelId, { mediaId })).rejects.toThrow(
      'request_photo_refused',
    );
    const results = await Promise.allSettled(
      [1, 2, 3, 4].map(() => storeMessage(server, member, channelId)),
    );
    expect(results.filter(result => result.status === 'rejected')).toHaveLength(1);
    expect(await listInbox(member, 'primary')).toMatchObject([{ id: channelId, unreadCount: 0 }]);
    expect(await listInbox(third, 'requests')).toMatchObject([
      { otherUser: { id: member.id }, lastMessage: { senderId: member.id }, unreadCount: 3 },
    ]);
    expect(await getUnreadCounts(third)).toEqual({
      clubs: 0,
      direct: 0,
      requests: 1,
      conversations: [],
    });

    await third.call(conversationRoutes.acceptConversation, { params });
    expect((await storeMessage(server, member, channelId, { mediaId, text: '' })).photo.id).toBe(
      mediaId,
    );
    expect([await listInbox(third, 'requests'), (await getUnreadCounts(third)).direct]).toEqual([
      [],
      4,
    ]);
  });

  test('sends a read receipt only outside the request inbox, and if the reader allows it', async () => {
    const socket = await connectSocket(url, third.token);
    async function readNewMessage() {
      const { id } = await storeMessage(server, member, channelId);
      await socket.emitWithAck('read', { channelId, messageId: id });
      return (
        (await member.call(conversationRoutes.getConversation, { params })).otherLastReadId === id
      );
    }
    expect(await readNewMessage()).toBe(false);
    await followUser(third, member);
    expect(await readNewMessage()).toBe(true);
    await third.call(userRoutes.updateSettings, { body: { sendsReadReceipts: false } });
    expect(await readNewMessage()).toBe(false);
  });

  test.each([true, false])(
    'accepting a read request follows sendsReadReceipts: %s',
    async sendsReadReceipts => {
      await third.call(userRoutes.updateSettings, { body: { sendsReadReceipts } });
      const { id } = await storeMessage(server, member, channelId);
      const socket = await connectSocket(url, third.token);
      await socket.emitWithAck('read', { channelId, messageId: id });
      await third.call(conversationRoutes.acceptConversation, { params });
      const { otherLastReadId } = await member.call(conversationRoutes.getConversation, { params });
      expect(otherLastReadId).toBe(sendsReadReceipts ? id : null);
    },
  );

  test('deletes a conversation for one reader only', async () => {
    const older = await storeMessage(server, member, channelId, { text: 'Eski' });
    await third.call(conversationRoutes.clearConversation, { params });
    expect(await listInbox(third, 'requests')).toEqual([]);
    await storeMessage(server, member, channelId, { text: 'Yeni', replyToId: older.id });
    expect((await third.call(messageRoutes.listMessages, { params })).items).toMatchObject([
      { text: 'Yeni', replyTo: null },
    ]);
    expect((await member.call(messageRoutes.listMessages, { params })).items).toHaveLength(2);
  });

  test('lists a conversation with a deleted account without naming it', async () => {
    await storeMessage(server, member, channelId);
    await server.runSql(`UPDATE users SET status = 'deleted' WHERE id = $1`, [member.id]);
    const [{ otherUser, lastMessage }] = await listInbox(third, 'requests');
    expect([otherUser, lastMessage.senderId]).toEqual([
      { id: null, handle: null, displayName: null, avatarUrl: null, status: 'deleted' },
      null,
    ]);
  });

  test('stops messages both ways after a block', async () => {
    await storeMessage(server, member, channelId);
    await blockUser(third, member);
    for (const reader of [member, third]) {
      expect(await emitMessage(await connectSocket(url, reader.token))).toMatchObject({
        ok: false,
        code: 'forbidden',
      });
      expect([
        ...(await listInbox(reader, 'primary')),
        ...(await listInbox(reader, 'requests')),
      ]).toEqual([]);
    }
    expect((await getUnreadCounts(third)).requests).toBe(0);
  });
});
