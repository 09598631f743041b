import { randomUUID } from 'node:crypto';
import { meetingRoutes } from '@derkenar/contract';
import { expect, test } from 'vitest';
import { createMeeting, startMeetingServer } from './meetingServer';
import { joinBySocket, PRESENCE } from './signalClient';

const first = await startMeetingServer();
const second = await startMeetingServer(first.environment);

async function createTokens() {
  const meeting = await createMeeting(first, ['Zeynep', 'Mert', 'Selin']);
  const tokens = await Promise.all(meeting.readers.map(meeting.createToken));
  return { ...meeting, tokens: tokens.map(({ token }) => token) };
}

test('a crashed host’s meeting moves once its lease expires', async () => {
  const { event, tokens } = await createTokens();
  await first.runSql(
    `INSERT INTO meetings (event_id, host_id, host_url, lease_expires_at)
     VALUES ($1, $2, $3, now() + interval '1 hour')`,
    [event.id, randomUUID(), second.url],
  );
  expect((await joinBySocket(first, tokens[0])).outcome).toBe('closed');
  await first.runSql(`UPDATE meetings SET lease_expires_at = now() - interval '1 second'`);
  expect((await joinBySocket(first, tokens[0])).outcome).toBe('joined');
});

test('participants on two instances share a room, which moves when its host stops', async () => {
  const { readers, tokens, callAsAdmin } = await createTokens();
  const hostedClient = await joinBySocket(second, tokens[0]);
  const relayedClient = await joinBySocket(first, tokens[1]);
  const removedClient = await joinBySocket(first, tokens[2]);
  relayedClient.send({ type: 'presence', presence: { ...PRESENCE, isHandRaised: true } });
  await hostedClient.expectParticipants([{ isSelf: true }, { isHandRaised: true }, {}]);
  await callAsAdmin(meetingRoutes.removeParticipant, readers[2]);
  expect(await removedClient.endReason).toBe('removed');

  await second.app.close();
  expect(await relayedClient.endReason).toBeUndefined();
  const rejoinedClient = await joinBySocket(first, tokens[1], { isRejoin: true });
  await rejoinedClient.expectParticipants([{ isSelf: true }]);
});
