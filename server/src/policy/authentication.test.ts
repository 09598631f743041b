import { clientEvents, conversationRoutes } from '@derkenar/contract';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createApiClient } from '../../testing/apiClient';
import { createClub, storeMessage } from '../../testing/clubs';
import { connectSocket, listenOnLoopback } from '../../testing/sockets';
import { createTestServer } from '../../testing/testServer';

const server = await createTestServer();
const url = await listenOnLoopback(server);
const { listConversations, getUnreadMessageCounts } = conversationRoutes;

const setIdleTime = (reader, interval) =>
  server.runSql('UPDATE sessions SET last_used_at = now() - $2::interval WHERE account_id = $1', [
    reader.id,
    interval,
  ]);

async function isSessionRecent(reader) {
  const [{ isRecent }] = await server.runSql(
    `SELECT last_used_at > now() - interval '10 minutes' AS "isRecent" FROM sessions WHERE account_id = $1`,
    [reader.id],
  );
  return isRecent;
}

describe('a statement that checks its own session', () => {
  test.each([
    ['a valid query', {}],
    ['an unknown inbox', { inbox: 'archive' }],
    ['a foreign cursor', { cursor: 'abc' }],
  ])('refuses the caller before it looks at %s', async (_name, query) => {
    const [idleReader, deletedReader] = [await server.createReader(), await server.createReader()];
    await setIdleTime(idleReader, '181 days');
    await server.runSql(`UPDATE users SET status = 'deleted' WHERE id = $1`, [deletedReader.id]);
    const callers = [
      server.signedOut,
      createApiClient(server.app, 'unknown-token'),
      idleReader,
      deletedReader,
      await server.signIn(),
    ];
    const outcomes = await Promise.all(
      callers.map(caller => caller.getOutcome(listConversations, { query })),
    );
    expect(outcomes.map(outcome => outcome.code)).toEqual([
      ...Array(4).fill('unauthorized'),
      'profile_required',
    ]);
  });

  test('refuses the invalid input of a signed-in reader', async () => {
    const reader = await server.createReader();
    expect(
      await reader.getOutcome(listConversations, { query: { inbox: 'archive' } }),
    ).toMatchObject({ status: 422, code: 'invalid_input' });
  });

  test('answers after hours without a request, and records the use', async () => {
    const [sender, recipient] = [await server.createReader(), await server.createReader()];
    const { channelId } = await createClub(sender, [recipient]);
    for (const reader of [sender, recipient]) await setIdleTime(reader, '2 hours');

    await storeMessage(server, sender, channelId);
    expect(await recipient.call(getUnreadMessageCounts)).toMatchObject({ clubs: 1 });
    expect(await Promise.all([sender, recipient].map(isSessionRecent))).toEqual([true, true]);
  });

  test('refuses a send and a replay on a socket that outlived its session', async () => {
    const sender = await server.createReader();
    const { channelId } = await createClub(sender);
    const socket = await connectSocket(url, sender.token);
    const sendMessage = idempotencyKey =>
      socket.emitWithAck(clientEvents.sendMessage.name, { channelId, idempotencyKey, text: 'Ben' });
    const storedKey = randomUUID();
    const { data: message } = await sendMessage(storedKey);

    await server.runSql('DELETE FROM sessions WHERE account_id = $1', [sender.id]);
    for (const idempotencyKey of [randomUUID(), storedKey])
      expect(await sendMessage(idempotencyKey)).toMatchObject({ ok: false, code: 'unauthorized' });
    expect(
      await server.runSql('SELECT id FROM messages WHERE conversation_id = $1', [channelId]),
    ).toEqual([{ id: message.id }]);
  });

  test('gives the viewer’s current status to the authorization', async () => {
    const sender = await server.createReader();
    const { channelId } = await createClub(sender);
    await server.runSql(`UPDATE users SET status = 'suspended' WHERE id = $1`, [sender.id]);
    await expect(storeMessage(server, sender, channelId)).rejects.toThrow('suspended');
  });
});
