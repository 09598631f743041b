import {
  authRoutes,
  MAX_JSON_BODY_BYTES,
  MEETING_PAGE_PATH,
  notificationRoutes,
} from '@derkenar/contract';
import Fastify from 'fastify';
import { once } from 'node:events';
import { connect } from 'node:net';
import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { followUser } from '../../testing/content';
import { connectSocket, listenOnLoopback, openSocket, waitForEvent } from '../../testing/sockets';
import { createTestServer } from '../../testing/testServer';
import { buildServer } from '../buildServer';
import { withClient } from './connection';
import { enqueueJob, startJobRunner } from './jobs';
import { createLogger } from './logger';
import { MAX_ID } from './pagination';
import { createRealtime, SESSION_CHECK_INTERVAL_MS } from './realtime';
import { HEARTBEAT_INTERVAL_MS } from './realtimeAdapter';
import type { Session } from './session';

const CHANGE_EVENT = 'notifications:changed';
const SESSION: Session = {
  id: '1',
  accountId: '2',
  viewer: { id: '2', role: 'reader', status: 'active', followingCount: 0 },
};

const logger = createLogger('silent');
const server = await createTestServer({ logger });
const otherServer = await createTestServer({ logger, environment: server.environment });
const url = await listenOnLoopback(server);
const otherUrl = await listenOnLoopback(otherServer);

function connectToBothInstances(token: unknown) {
  return Promise.all([connectSocket(url, token), connectSocket(otherUrl, token)]);
}

/** Starts an instance whose `filterLiveSessions` the test scripts. */
async function startInstance(filterLiveSessions = async (ids: string[]) => ids) {
  const app = Fastify();
  const realtime = await createRealtime({
    httpServer: app.server,
    config: server.context.config,
    logger,
    authenticate: async () => SESSION,
    filterLiveSessions,
    assertCapacity: () => {},
  });
  app.addHook('preClose', () => realtime.drain());
  app.addHook('onClose', () => realtime.close());
  onTestFinished(() => app.close());
  return { app, realtime, url: await listenOnLoopback({ app }) };
}

describe('connection', () => {
  it.each([undefined, '', 'unknown', 7, { token: 'a' }])('fails for token %j', async token => {
    await expect(connectSocket(url, token)).rejects.toThrow('unauthorized');
  });

  it('fails for an account without a profile', async () => {
    const { token } = await server.signIn();
    await expect(connectSocket(url, token)).rejects.toThrow('profile_required');
  });

  it('closes after a packet above MAX_JSON_BODY_BYTES', async () => {
    const socket = await connectSocket(url, (await server.createReader()).token);
    socket.emit('unknown', 'a'.repeat(MAX_JSON_BODY_BYTES));
    expect(await waitForEvent(socket, 'disconnect')).toBe('transport close');
  });

  it.each(['/unknown', '/socket.io', `${MEETING_PAGE_PATH}socket?a`])(
    'answers 404 to an upgrade of a reused connection to %s, and closes it',
    async path => {
      const { hostname: host, port } = new URL(url);
      const client = connect({ host, port: Number(port), allowHalfOpen: true });
      onTestFinished(() => void client.destroy());
      const [connection] = await once(server.app.server, 'connection');
      onTestFinished(() => void connection.destroy());
      client.write('HEAD /health/live HTTP/1.1\r\nHost: a\r\n\r\n');
      await once(client, 'data');

      const response = once(client, 'data');
      client.write(
        `GET ${path} HTTP/1.1\r\nHost: a\r\nConnection: upgrade\r\nUpgrade: websocket\r\n\r\n`,
      );
      await expect.poll(() => connection.destroyed, { timeout: 10_000 }).toBe(true);
      expect(String(await response)).toMatch(/^HTTP\/1.1 404 /);
    },
  );

  it('closes at shutdown with a reason that lets the client reconnect', async () => {
    const instance = await startInstance();
    const disconnection = waitForEvent(await connectSocket(instance.url, 'token'), 'disconnect');
    await instance.app.close();
    expect(await disconnection).toBe('transport close');
  });
});

describe('emitToUsers', () => {
  it("reaches the recipient's sockets on both instances, and no other socket", async () => {
    const [reader, follower] = await Promise.all([server.createReader(), server.createReader()]);
    const sockets = await connectToBothInstances(reader.token);
    const followerSocket = await connectSocket(otherUrl, follower.token);
    server.context.realtime.emitToUsers([], CHANGE_EVENT);

    await followUser(follower, reader);
    await reader.call(notificationRoutes.markNotificationsRead, { body: { upToId: MAX_ID } });
    await expect
      .poll(() => sockets.map(socket => socket.receivedEvents.length), { timeout: 20_000 })
      .toEqual([2, 2]);
    expect(followerSocket.receivedEvents).toEqual([]);
  });
});

describe('session revocation', () => {
  it("closes the session's sockets on both instances and keeps the account's others", async () => {
    const reader = await server.createReader();
    const otherSessionSocket = await connectSocket(
      otherUrl,
      (await server.signIn(reader.email)).token,
    );
    const disconnections = (await connectToBothInstances(reader.token)).map(socket =>
      waitForEvent(socket, 'disconnect'),
    );
    await reader.call(authRoutes.signOut);
    expect(await Promise.all(disconnections)).toEqual([
      'io server disconnect',
      'io server disconnect',
    ]);

    server.context.realtime.emitToUsers([reader.id], CHANGE_EVENT);
    await waitForEvent(otherSessionSocket, CHANGE_EVENT);
    expect(otherSessionSocket.connected).toBe(true);
  });

  it('closes a socket whose session is revoked during the handshake', async () => {
    const instance = await startInstance(async () => []);
    expect(await waitForEvent(openSocket(instance.url, 'token'), 'disconnect')).toBe(
      'io server disconnect',
    );
  });

  it('checks all sessions in one query, and closes a revoked one whose message was lost', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const { app, context } = await buildServer(server.context.config, server.context, logger);
    onTestFinished(() => app.close());
    const instanceUrl = await listenOnLoopback({ app });
    const readers = [await server.createReader(), await server.createReader()];
    const [revokedSocket, liveSocket] = await Promise.all(
      readers.map(reader => connectSocket(instanceUrl, reader.token)),
    );
    await liveSocket.emitWithAck('join', { channelId: '1' });
    await server.runSql('DELETE FROM sessions WHERE account_id = $1', [readers[0].id]);

    const query = vi.spyOn(context.database, 'query');
    vi.advanceTimersByTime(SESSION_CHECK_INTERVAL_MS);
    expect(await waitForEvent(revokedSocket, 'disconnect')).toBe('io server disconnect');
    expect(query.mock.calls.filter(([{ text }]) => text.includes('sessions'))).toHaveLength(1);
    expect(context.realtime.getSocketCount()).toBe(1);
  });
});

describe('a failed publish', () => {
  /** Makes the adapter's NOTIFY fail for the batch that `publish` causes. */
  async function failPublish(publish: () => void) {
    const { query } = pg.Pool.prototype;
    await new Promise<void>(resolve => {
      const spy = vi.spyOn(pg.Pool.prototype, 'query').mockImplementation(function (text, values) {
        if (!String(values).includes('"content"')) return query.call(this, text, values);
        spy.mockRestore();
        resolve();
        return Promise.reject(new Error('Connection terminated unexpectedly'));
      });
      publish();
    });
  }

  it.each([
    ['an event', realtime => realtime.emitToUsers([SESSION.accountId], CHANGE_EVENT)],
    ['a revocation', realtime => realtime.disconnectSession(SESSION.id)],
  ])("of %s closes another instance's sockets at the next heartbeat", async (_name, publish) => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const [sender, receiver] = [await startInstance(), await startInstance()];
    const disconnection = waitForEvent(await connectSocket(receiver.url, 'token'), 'disconnect');
    await failPublish(() => publish(sender.realtime));
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    expect(await disconnection).toBe('transport close');
  });

  it('closes only the sockets that were open before it, at the next batch', async () => {
    vi.useFakeTimers({ toFake: ['Date', 'performance'] });
    onTestFinished(() => void vi.useRealTimers());
    const [sender, receiver] = [await startInstance(), await startInstance()];
    const emitChange = () => sender.realtime.emitToUsers([SESSION.accountId], CHANGE_EVENT);
    const earlierSocket = await connectSocket(receiver.url, 'token');
    const disconnection = waitForEvent(earlierSocket, 'disconnect');
    emitChange();
    await waitForEvent(earlierSocket, CHANGE_EVENT);
    await failPublish(emitChange);

    vi.advanceTimersByTime(1000);
    const laterSocket = await connectSocket(receiver.url, 'token');
    emitChange();
    await waitForEvent(laterSocket, CHANGE_EVENT);
    expect(await disconnection).toBe('transport close');
    expect(laterSocket.connected).toBe(true);
  });
});

describe('lost database connections', () => {
  it('makes clients reconnect, then delivers events and runs jobs again', async () => {
    const job = { name: 'record_run', run: vi.fn(async () => undefined) };
    onTestFinished(await startJobRunner(server.context, [job]));
    const reader = await server.createReader();
    const disconnections = (await connectToBothInstances(reader.token)).map(socket =>
      waitForEvent(socket, 'disconnect'),
    );
    await withClient(server.context.config.databaseUrl, client =>
      client.query(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
      ),
    );
    expect(await Promise.all(disconnections)).toEqual(['transport close', 'transport close']);

    const socket = await connectSocket(otherUrl, reader.token);
    server.context.realtime.emitToUsers([reader.id], CHANGE_EVENT);
    await waitForEvent(socket, CHANGE_EVENT);
    await enqueueJob(server.context.database, job, undefined);
    await expect.poll(() => job.run.mock.calls.length, { timeout: 20_000 }).toBe(1);
  });
});
