import {
  clubRoutes,
  conversationRoutes,
  eventRoutes,
  getErrorMessage,
  meetingRoutes,
  notificationRoutes,
  userRoutes,
} from '@derkenar/contract';
import { beforeEach, expect, test } from 'vitest';
import { changeMember, createClub, createEvent, storeMessage } from '../../../testing/clubs';
import { blockUser } from '../../../testing/content';
import { connectSocket, listenOnLoopback, waitForEvent } from '../../../testing/sockets';
import { finishFanouts } from '../../../testing/fanouts';
import { createTestServer } from '../../../testing/testServer';

const server = await createTestServer();
const url = await listenOnLoopback(server);
let admin, member, outsider, club;

beforeEach(async () => {
  [admin, member, outsider] = await Promise.all([1, 2, 3].map(() => server.createReader()));
  club = await createClub(admin, [member]);
});

const getEvent = event => member.call(eventRoutes.getEvent, { params: event });

test('archiving cancels open events with their reminders, and notifies attendees', async () => {
  const [upcoming, past] = [await createEvent(admin, club), await createEvent(admin, club, -500)];
  await member.call(eventRoutes.setRsvp, { params: upcoming, body: { answer: 'going' } });
  await admin.call(clubRoutes.updateClub, { params: club, body: { isArchived: true } });
  expect([await getEvent(upcoming), await getEvent(past)]).toMatchObject([
    { status: 'cancelled' },
    { status: 'ended' },
  ]);
  expect(
    await server.runSql('SELECT next_reminder_at FROM events WHERE id = $1', [upcoming.id]),
  ).toEqual([{ next_reminder_at: null }]);
  await finishFanouts(server);
  const { items } = await member.call(notificationRoutes.listNotifications);
  expect(items.filter(item => item.type === 'event_cancelled')).toHaveLength(1);
});

test.each([
  ['adult', 'scheduled'],
  ['15_17', 'cancelled'],
])(
  'deleting the sole admin of a club whose member is %s leaves its event %s',
  async (ageBand, status) => {
    const event = await createEvent(admin, club);
    await server.runSql('UPDATE users SET age_band = $2 WHERE id = $1', [member.id, ageBand]);
    await admin.call(userRoutes.deleteAccount);
    expect(await getEvent(event)).toMatchObject({ status });
  },
);

test('refuses a token for a cancelled or ended event with the event_closed message', async () => {
  const cancelled = await createEvent(admin, club, 5);
  await admin.call(eventRoutes.cancelEvent, { params: cancelled });
  for (const event of [cancelled, await createEvent(admin, club, -70)]) {
    const response = await server.app.inject({
      method: 'POST',
      url: `/events/${event.id}/meeting-token`,
      headers: { authorization: `Bearer ${member.token}` },
    });
    expect(response.json()).toEqual({
      code: 'meeting_not_open',
      message: getErrorMessage('event_closed', 'tr'),
    });
  }
});

test('returns 429 after 300 meeting tokens in an hour', async () => {
  const params = await createEvent(admin, club, 5);
  const requestToken = reader => reader.getOutcome(meetingRoutes.createMeetingToken, { params });
  await requestToken(member);
  await server.runSql('UPDATE rate_limits SET hit_count = 299 WHERE key = $1', [
    `meetingTokens:${member.id}`,
  ]);
  expect([
    await requestToken(member),
    await requestToken(member),
    await requestToken(admin),
  ]).toMatchObject([{ status: 200 }, { status: 429 }, { status: 200 }]);
});

test('ends an open meeting idempotently, and refuses one that has not opened', async () => {
  const [open, upcoming] = [await createEvent(admin, club, 5), await createEvent(admin, club)];
  const { status, endsAt } = await admin.call(meetingRoutes.endMeeting, { params: open });
  expect(status).toBe('ended');
  expect(await admin.call(meetingRoutes.endMeeting, { params: open })).toMatchObject({ endsAt });
  expect(await admin.getOutcome(meetingRoutes.endMeeting, { params: upcoming })).toMatchObject({
    code: 'meeting_not_open',
  });
});

test.each([
  ['is removed', () => changeMember(admin, club, member, { state: 'removed' })],
  ['is demoted', () => changeMember(admin, club, member, { role: 'member' })],
  ['leaves', () => member.call(clubRoutes.leaveClub, { params: club })],
  ['deletes their account', () => member.call(userRoutes.deleteAccount)],
])('revokes only the invites of an admin who %s', async (_name, endRole) => {
  await changeMember(admin, club, member, { role: 'admin' });
  const [revoked, retained] = await Promise.all(
    [member, admin].map(creator => creator.call(clubRoutes.createClubInvite, { params: club })),
  );
  await endRole();
  const joinClub = ({ token }) =>
    outsider.getOutcome(clubRoutes.joinClub, { params: club, body: { inviteToken: token } });
  expect(await joinClub(revoked)).toMatchObject({ code: 'invalid_invite' });
  expect(await joinClub(retained)).toEqual({ status: 200 });
});

test('bars a reader who left, and readmission only lets them join again', async () => {
  const params = club;
  const getState = async () => (await member.call(clubRoutes.getClub, { params })).membership.state;
  await member.call(clubRoutes.leaveClub, { params });
  await changeMember(admin, club, member, { state: 'removed' });
  await changeMember(admin, club, member, { state: 'removed' });
  expect(await member.getOutcome(clubRoutes.joinClub, { params })).toMatchObject({
    code: 'removed_from_club',
  });
  await changeMember(admin, club, member, { state: 'active' });
  expect(
    (await admin.call(clubRoutes.listClubMembers, { params, query: { state: 'left' } })).items,
  ).toMatchObject([{ id: member.id }]);

  await member.call(clubRoutes.joinClub, { params });
  expect(
    await member.getOutcome(clubRoutes.listClubMembers, { params, query: { state: 'left' } }),
  ).toMatchObject({ status: 403 });
  await changeMember(admin, club, member, { state: 'removed' });
  await changeMember(admin, club, member, { state: 'active' });
  expect(await getState()).toBe('active');
});

test('omits joined clubs from browsing only with excludesJoined', async () => {
  const { id } = await createClub(admin, [member], { city: 'Rize' });
  const listIds = async (reader, query) =>
    (await reader.call(clubRoutes.listClubs, { query: { city: 'Rize', ...query } })).items.map(
      item => item.id,
    );
  expect(await listIds(member, {})).toEqual([id]);
  expect(await listIds(member, { excludesJoined: 'true' })).toEqual([]);
  expect(await listIds(outsider, { excludesJoined: 'true' })).toEqual([id]);
});

test('a block emits conversation:changed to both readers', async () => {
  const { id } = await admin.call(conversationRoutes.openConversation, {
    body: { userId: member.id },
  });
  const sockets = await Promise.all(
    [admin, member].map(reader => connectSocket(url, reader.token)),
  );
  const events = Promise.all(sockets.map(socket => waitForEvent(socket, 'conversation:changed')));
  await blockUser(admin, member);
  await events;
  for (const socket of sockets)
    expect(socket.receivedEvents).toContainEqual({
      event: 'conversation:changed',
      payload: { channelId: id },
    });
});

test('searches the inbox by name, except the name of a deleted reader', async () => {
  const reader = await server.createReader({ displayName: 'Işık Demir' });
  for (const { id: userId } of [reader, member]) {
    const { id } = await admin.call(conversationRoutes.openConversation, { body: { userId } });
    await storeMessage(server, admin, id);
  }
  const searchInbox = () =>
    admin.call(conversationRoutes.listConversations, { query: { q: 'isik' } });
  expect((await searchInbox()).items).toMatchObject([{ otherUser: { id: reader.id } }]);
  await reader.call(userRoutes.deleteAccount);
  expect((await searchInbox()).items).toEqual([]);
});
