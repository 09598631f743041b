import {
  clubReadingRoutes,
  clubRoutes,
  conversationRoutes,
  eventRoutes,
  meetingRoutes,
  messageRoutes,
  notificationRoutes,
  pollRoutes,
  relationshipRoutes,
} from '@derkenar/contract';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createBooks } from '../../../testing/books';
import { rateBook } from '../../../testing/catalog';
import { buildEventInput, createClub, createEvent, storeMessage } from '../../../testing/clubs';
import {
  finishFanouts,
  insertMembers,
  insertRsvps,
  runWithoutFanouts,
} from '../../../testing/fanouts';
import { connectSocket, listenOnLoopback, waitForEvent } from '../../../testing/sockets';
import { createTestServer } from '../../../testing/testServer';
import { FANOUT_BATCH_SIZE } from '../../core/fanouts';
import { setBookHidden } from '../../domains/books/unlistedBooks';

const server = await createTestServer();
const secondServer = await createTestServer({ environment: server.environment });
const url = await listenOnLoopback(server);
const [bookId, nextBookId] = await createBooks(server, [{ title: 'Dava' }, { title: 'Şato' }]);
let admin, member, club, channel;

beforeEach(async () => {
  [admin, member] = await Promise.all([server.createReader(), server.createReader()]);
  club = await createClub(admin, [member]);
  channel = await admin.call(conversationRoutes.createChannel, {
    params: club,
    body: { name: 'duyurular', isAnnouncement: true },
  });
});

const startBook = currentBookId =>
  admin.call(clubRoutes.updateClub, { params: club, body: { currentBookId } });
const createPoll = (question = 'Hangisi?') =>
  admin.call(pollRoutes.createPoll, {
    params: club,
    body: { question, options: [{ text: 'Bu' }, { text: 'Şu' }], channelId: club.channelId },
  });
const sendAnnouncement = () => storeMessage(server, admin, channel.id);
const moveEvent = params =>
  admin.call(eventRoutes.updateEvent, { params, body: buildEventInput(4000) });
const listInbox = async reader => (await reader.call(notificationRoutes.listNotifications)).items;
const listTypes = async reader => (await listInbox(reader)).map(item => item.type);

async function deletePollMessage() {
  const { items } = await admin.call(messageRoutes.listMessages, {
    params: { id: club.channelId },
  });
  await admin.call(messageRoutes.deleteMessage, { params: items[0] });
}

async function listNotifiedRows(type) {
  return server.runSql(
    'SELECT recipient_id AS "userId", id FROM notifications WHERE club_id = $1 AND type = $2 ORDER BY 1',
    [club.id, type],
  );
}

async function listMailedIds(event) {
  const rows = await server.runSql(
    `SELECT payload ->> 'userId' AS id FROM graphile_worker._private_jobs WHERE payload ->> 'eventId' = $1 ORDER BY 1`,
    [event.id],
  );
  return rows.map(row => row.id);
}

describe.each([
  ['event_created', () => createEvent(admin, club)],
  ['club_book', () => startBook(bookId)],
  ['club_poll', () => createPoll()],
  ['club_announcement', sendAnnouncement],
])('%s', (type, write) => {
  test('reaches a member after commit, without a job runner', async () => {
    const change = waitForEvent(await connectSocket(url, member.token), 'notifications:changed');
    await write();
    await change;
    expect([await listTypes(member), await listTypes(admin)]).toEqual([[type], []]);
  });

  test('omits a reader who joined after the cause or left before the fan-out', async () => {
    const [newcomer, leaver, rejoiner] = await Promise.all(
      [1, 2, 3].map(() => server.createReader()),
    );
    for (const reader of [leaver, rejoiner])
      await reader.call(clubRoutes.joinClub, { params: club });
    await runWithoutFanouts(server, write);
    expect(await listNotifiedRows(type)).toEqual([]);
    for (const reader of [leaver, rejoiner])
      await reader.call(clubRoutes.leaveClub, { params: club });
    for (const reader of [newcomer, rejoiner])
      await reader.call(clubRoutes.joinClub, { params: club });
    await finishFanouts(secondServer);
    expect(await listNotifiedRows(type)).toMatchObject([{ userId: member.id }]);
  });
});

test.each([
  [
    'an event that was cancelled',
    async () => admin.call(eventRoutes.cancelEvent, { params: await createEvent(admin, club) }),
  ],
  [
    'a meeting that was ended',
    async () =>
      admin.call(meetingRoutes.endMeeting, { params: await createEvent(admin, club, -1) }),
  ],
  ['a book that was finished', () => startBook(bookId).then(() => startBook(null))],
  [
    'a poll that was closed',
    async () => admin.call(pollRoutes.closePoll, { params: await createPoll() }),
  ],
  ['a poll that was deleted', () => createPoll().then(deletePollMessage)],
  [
    'an announcement that was deleted',
    async () => admin.call(messageRoutes.deleteMessage, { params: await sendAnnouncement() }),
  ],
  [
    'an announcement whose channel was muted',
    async () => {
      await sendAnnouncement();
      await member.call(conversationRoutes.setConversationMuted, {
        params: channel,
        body: { isMuted: true },
      });
    },
  ],
])('stores no notification of %s before the fan-out', async (_name, write) => {
  await runWithoutFanouts(server, write);
  await finishFanouts(server);
  expect(
    await server.runSql('SELECT type FROM notifications WHERE club_id = $1', [club.id]),
  ).toEqual([]);
  expect(await server.runSql('SELECT name FROM fanouts')).toEqual([]);
});

test('an announcement omits a member who blocked its sender before the fan-out', async () => {
  await runWithoutFanouts(server, sendAnnouncement);
  await member.call(relationshipRoutes.blockUser, { params: admin });
  await finishFanouts(server);
  expect(await listNotifiedRows('club_announcement')).toEqual([]);
});

test('names each poll’s question, until the poll is deleted', async () => {
  for (const question of ['Hangi kitap?', 'Hangi gün?']) {
    await createPoll(question);
    await finishFanouts(server);
  }
  expect(await listInbox(member)).toMatchObject([
    { excerpt: 'Hangi gün?' },
    { excerpt: 'Hangi kitap?' },
  ]);
  await deletePollMessage();
  expect(await listInbox(member)).toMatchObject([{ excerpt: 'Hangi kitap?' }]);
  expect(await member.call(notificationRoutes.getUnreadNotificationCount)).toEqual({
    unreadCount: 1,
  });
});

test('names the club’s newest book, unless it is hidden', async () => {
  const [newestId] = await createBooks(server, [{ title: 'Amerika' }]);
  for (const id of [bookId, newestId]) {
    await startBook(id);
    await finishFanouts(server);
  }
  expect(await listInbox(member)).toMatchObject([{ book: { id: newestId, title: 'Amerika' } }]);
  await server.runSql('UPDATE books SET is_listed = false WHERE id = $1', [newestId]);
  await server.context.database.runTransaction(transaction =>
    setBookHidden(transaction, { id: newestId, isHidden: true }),
  );
  expect(await listInbox(member)).toMatchObject([{ type: 'club_book', book: null }]);
});

test('computes the totals of a book that was replaced before its fan-out, and skips a removed one', async () => {
  await rateBook(member, bookId, 4);
  await rateBook(admin, bookId, 5);
  const listPastBooks = async () =>
    (await admin.call(clubReadingRoutes.listPastClubBooks, { params: club })).items;
  await runWithoutFanouts(server, async () => {
    for (const id of [bookId, nextBookId, null]) await startBook(id);
    const [{ id: entryId }] = await listPastBooks();
    await admin.call(clubReadingRoutes.removePastClubBook, { params: { id: club.id, entryId } });
  });
  await finishFanouts(server);
  expect(await listPastBooks()).toMatchObject([{ book: { id: bookId }, ratingAverage: 4.5 }]);
});

describe('in a club of several batches', () => {
  let memberIds;

  beforeEach(async () => {
    // With the admin, the members fill the last batch exactly.
    memberIds = [member.id, ...(await insertMembers(server, club, 3 * FANOUT_BATCH_SIZE - 2))];
  });

  async function createMovedEvent() {
    const event = await createEvent(admin, club);
    await insertRsvps(server, event);
    return moveEvent(event);
  }

  test('resumes after a failed batch, without repeating a notification or a mail', async () => {
    const event = await runWithoutFanouts(server, createMovedEvent);
    await runWithoutFanouts(server, createPoll);
    await server.runSql(`ALTER TABLE notifications ADD CONSTRAINT injected_failure
      CHECK (type <> 'event_moved' OR recipient_id <> ${memberIds.at(-1)})`);
    const removeFailure = () =>
      server.runSql('ALTER TABLE notifications DROP CONSTRAINT IF EXISTS injected_failure');
    onTestFinished(removeFailure);
    await expect(finishFanouts(server)).rejects.toThrow('injected_failure');
    const committedRows = await listNotifiedRows('event_moved');
    expect(committedRows).toHaveLength(2 * FANOUT_BATCH_SIZE - 1);
    expect(await listNotifiedRows('club_poll')).toHaveLength(memberIds.length);

    await removeFailure();
    await finishFanouts(secondServer);
    const rows = await listNotifiedRows('event_moved');
    expect(rows.map(row => row.userId)).toEqual(memberIds);
    expect(rows.slice(0, committedRows.length)).toEqual(committedRows);
    expect(await listMailedIds(event)).toEqual(memberIds);
  });

  test('two instances share the work, and keep the order of one event’s notices', async () => {
    const event = await runWithoutFanouts(server, createMovedEvent);
    await Promise.all([server, secondServer, server, secondServer].map(finishFanouts));
    expect(
      await server.runSql(
        `SELECT types, count(*)::int FROM (
           SELECT array_agg(type ORDER BY id) AS types FROM notifications WHERE event_id = $1 GROUP BY recipient_id
         ) AS inbox GROUP BY types`,
        [event.id],
      ),
    ).toEqual([{ types: ['event_created', 'event_moved'], count: memberIds.length }]);
    expect(await listMailedIds(event)).toEqual(memberIds);
  });

  test('a cancellation replaces the pending notices of its event', async () => {
    const event = await runWithoutFanouts(server, createMovedEvent);
    await admin.call(eventRoutes.cancelEvent, { params: event });
    await finishFanouts(server);
    expect(await listTypes(member)).toEqual(['event_cancelled']);
    expect(await listMailedIds(event)).toEqual(memberIds);
  });

  test('counts each member once in a new book’s totals, also one who changed their shelf meanwhile', async () => {
    await server.runSql(
      `INSERT INTO shelf_items (user_id, book_id, shelf) SELECT unnest($1::bigint[]), $2, 'read'`,
      [memberIds.slice(1), nextBookId],
    );
    await runWithoutFanouts(server, () => startBook(nextBookId));
    await rateBook(member, nextBookId, 4);
    await Promise.all([server, secondServer].map(finishFanouts));
    expect(await admin.call(clubReadingRoutes.getClubReading, { params: club })).toMatchObject({
      readerCount: memberIds.length,
      averageFraction: 1,
    });
  });
});
