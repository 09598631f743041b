import {
  authRoutes,
  clubRoutes,
  eventRoutes,
  MAX_MEETING_PARTICIPANTS,
  meetingRoutes,
  relationshipRoutes,
} from '@derkenar/contract';
import { changeMember, createEvent } from '@derkenar/server/testing/clubs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createMeeting, startMeetingServer, waitForAssertion } from './meetingServer';
import { joinBySocket, PRESENCE } from './signalClient';

const server = await startMeetingServer();

async function startMeeting(names = ['Zeynep', 'Mert']) {
  const meeting = await createMeeting(server, names);
  const participants = [];
  for (const reader of meeting.readers) {
    const { token: meetingToken } = await meeting.createToken(reader);
    participants.push({
      ...reader,
      meetingToken,
      client: await joinBySocket(server, meetingToken),
    });
  }
  return { ...meeting, participants, admin: participants[0], member: participants[1] };
}

function setEndTime(event, minutesAgo: number) {
  return server.runSql(
    `UPDATE events SET starts_at = now() - interval '5 hours', ends_at = now() - make_interval(mins => $2)
     WHERE id = $1 RETURNING pg_notify('access_changed', '')`,
    [event.id, minutesAgo],
  );
}

test('issues a token from 15 minutes before an online event until its end', async () => {
  const {
    readers: [admin],
    club,
  } = await createMeeting(server, ['Zeynep']);
  async function requestToken(startsInMinutes: number, input = {}) {
    const params = await createEvent(admin, club, startsInMinutes, input);
    const { status, code } = await admin.getOutcome(meetingRoutes.createMeetingToken, { params });
    return code ?? status;
  }
  expect(await requestToken(16)).toBe('meeting_not_open');
  expect(await requestToken(14)).toBe(200);
  expect(await requestToken(-58)).toBe(200);
  expect(await requestToken(-61)).toBe('meeting_not_open');
  expect(await requestToken(5, { mode: 'in_person', place: 'Moda' })).toBe('meeting_not_open');
});

test('refuses a forged, foreign or expired token, renews a live one, and logs none', async () => {
  const { admin, member } = await startMeeting();
  const forgedToken = admin.meetingToken.replace(/[^.]+$/, member.meetingToken.split('.')[2]);
  expect((await joinBySocket(server, forgedToken)).outcome).toBe('invalid_token');
  expect((await joinBySocket(server, admin.token)).outcome).toBe('invalid_token');

  const renewedToken = await waitForAssertion(() => member.client.signals.token.token);
  expect((await joinBySocket(server, renewedToken)).outcome).toBe('joined');
  onTestFinished(() => void vi.useRealTimers());
  vi.setSystemTime(Date.now() + 6 * 60_000);
  expect((await joinBySocket(server, renewedToken)).outcome).toBe('tokenExpired');
  expect(server.logLines.join()).not.toContain(admin.meetingToken.split('.')[0]);
});

test.each([
  [
    'removal from the meeting',
    'removed',
    ({ member, callAsAdmin }) => callAsAdmin(meetingRoutes.removeParticipant, member),
  ],
  [
    'removal from the club',
    'access_lost',
    ({ admin, club, member }) => changeMember(admin, club, member, { state: 'removed' }),
  ],
  [
    'leaving the club',
    'access_lost',
    ({ club, member }) => member.call(clubRoutes.leaveClub, { params: club }),
  ],
  ['sign-out', 'access_lost', ({ member }) => member.call(authRoutes.signOut)],
  [
    'cancellation',
    'cancelled',
    ({ admin, event }) => admin.call(eventRoutes.cancelEvent, { params: event }),
  ],
  [
    'ending the meeting',
    'closed',
    ({ admin, event }) => admin.call(meetingRoutes.endMeeting, { params: event }),
  ],
  [
    'archiving the club during an overrun',
    'closed',
    async ({ admin, club, event }) => {
      await setEndTime(event, 1);
      await admin.call(clubRoutes.updateClub, { params: club, body: { isArchived: true } });
    },
  ],
  ['two hours of overrun', 'closed', ({ event }) => setEndTime(event, 121)],
  [
    'a suspension that sends no NOTIFY',
    'suspended',
    ({ member }) =>
      server.runSql(`UPDATE users SET status = 'suspended' WHERE id = $1`, [member.id]),
  ],
])('%s disconnects with %s, and the token no longer joins', async (_name, reason, endAccess) => {
  const meeting = await startMeeting();
  await endAccess(meeting);
  expect(await meeting.member.client.endReason).toBe(reason);
  expect((await joinBySocket(server, meeting.member.meetingToken)).outcome).toBe(reason);
  expect((await meeting.getTokenOutcome(meeting.member)).status).toBeGreaterThan(400);
});

test('lists a removed participant until an admin readmits them', async () => {
  const { admin, member, event, callAsAdmin } = await startMeeting();
  const listRemoved = () => admin.call(meetingRoutes.listRemovedParticipants, { params: event });
  await callAsAdmin(meetingRoutes.removeParticipant, member);
  expect((await listRemoved()).items).toMatchObject([{ id: member.id }]);
  await callAsAdmin(meetingRoutes.readmitParticipant, member);
  expect((await listRemoved()).items).toEqual([]);
  await expect(callAsAdmin(meetingRoutes.removeParticipant, admin)).rejects.toThrow('422');
  await expect(
    callAsAdmin(meetingRoutes.removeParticipant, await server.createReader()),
  ).rejects.toThrow('404');
});

test('after the end, renews a token only for those who were in the running meeting', async () => {
  const { member, club, event, getTokenOutcome } = await startMeeting();
  const absentMember = await server.createReader();
  await absentMember.call(clubRoutes.joinClub, { params: club });
  await setEndTime(event, 119);
  expect(
    await Promise.all(
      [member, absentMember].map(reader => reader.call(eventRoutes.getEvent, { params: event })),
    ),
  ).toMatchObject([{ canRejoin: true }, { canRejoin: false }]);
  expect(await getTokenOutcome(member)).toEqual({ status: 200 });
  expect((await joinBySocket(server, member.meetingToken)).outcome).toBe('joined');
  expect(await getTokenOutcome(absentMember)).toMatchObject({ code: 'meeting_not_open' });
});

test('a mute outlasts a rejoin, and lifting it does not turn the microphone on', async () => {
  const { admin, member, callAsAdmin } = await startMeeting();
  await callAsAdmin(meetingRoutes.muteParticipant, member);
  const client = await joinBySocket(server, member.meetingToken);
  client.send({ type: 'presence', presence: { ...PRESENCE, isHandRaised: true } });
  await admin.client.expectParticipants([
    {},
    { isMutedByAdmin: true, isMicrophoneOn: false, isHandRaised: true },
  ]);
  await callAsAdmin(meetingRoutes.allowParticipantMicrophone, member);
  await admin.client.expectParticipants([{}, { isMutedByAdmin: false, isMicrophoneOn: false }]);
  client.send({ type: 'presence', presence: PRESENCE });
  await admin.client.expectParticipants([{}, { isMicrophoneOn: true }]);
});

test('an admin still receives a member who blocks them', async () => {
  const { admin, member } = await startMeeting();
  await member.call(relationshipRoutes.blockUser, { params: admin });
  await member.client.expectParticipants([{ isSelf: true }]);
  member.client.send({ type: 'presence', presence: { ...PRESENCE, isHandRaised: true } });
  await admin.client.expectParticipants([{ role: 'admin' }, { id: member.id, isHandRaised: true }]);
});

test('a second device replaces the first, whose reconnection does not take over', async () => {
  const { admin, member, createToken } = await startMeeting();
  await joinBySocket(server, (await createToken(await server.signIn(member.email))).token);
  expect(await member.client.endReason).toBe('joined_elsewhere');
  const rejoin = await joinBySocket(server, member.meetingToken, { isRejoin: true });
  expect(rejoin.outcome).toBe('joined_elsewhere');
  await admin.client.expectParticipants([{ id: admin.id }, { id: member.id }]);
});

test('admits 40 of 41 concurrent joins, and the last one after a departure', async () => {
  const meeting = await createMeeting(server, Array(MAX_MEETING_PARTICIPANTS + 1).fill('Okur'));
  const tokens = await Promise.all(meeting.readers.map(meeting.createToken));
  const clients = await Promise.all(tokens.map(({ token }) => joinBySocket(server, token)));
  const outcomes = clients.map(client => client.outcome);
  expect(outcomes.filter(outcome => outcome !== 'joined')).toEqual(['full']);

  const refusedIndex = outcomes.indexOf('full');
  const expectTokenOutcome = (expected: object) =>
    waitForAssertion(async () =>
      expect(await meeting.getTokenOutcome(meeting.readers[refusedIndex])).toMatchObject(expected),
    );
  await expectTokenOutcome({ status: 403, code: 'meeting_full' });
  clients[outcomes.indexOf('joined')].leave();
  await expectTokenOutcome({ status: 200 });
  expect((await joinBySocket(server, tokens[refusedIndex].token)).outcome).toBe('joined');
});

test.each([
  ['an unknown signal', { type: 'unknown' }],
  ['a request for seven videos', { type: 'selectVideos', userIds: [...'1234567'] }],
  ['a second audio section', { type: 'publishOffer', sdp: 'm=audio 9\nm=video 9\nm=audio 9\n' }],
  ['a malformed offer', { type: 'publishOffer', sdp: 'm=audio 9\nm=video 9\n' }],
])('%s disconnects its sender alone', async (_name, signal) => {
  const { admin, member } = await startMeeting();
  await admin.client.expectParticipants([{}, {}]);
  member.client.send(signal);
  await admin.client.expectParticipants([{ id: admin.id }]);
});
