import { authRoutes, clientEvents, commentRoutes, eventRoutes } from '@derkenar/contract';
import { LOOPBACK_ADDRESS } from '@derkenar/dev-server/environment';
import { startSmtpServer } from '@derkenar/dev-server/mail/startSmtpServer';
import { withClient } from '@derkenar/server/core/connection';
import { changeMember, createClub, createEvent } from '@derkenar/server/testing/clubs';
import { createPost } from '@derkenar/server/testing/content';
import { finishFanouts } from '@derkenar/server/testing/fanouts';
import { connectSocket, waitForEvent } from '@derkenar/server/testing/sockets';
import { createTestServer } from '@derkenar/server/testing/testServer';
import { waitForBlockedQuery } from '@derkenar/server/testing/waitForBlockedQuery';
import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, describe, expect, onTestFinished, test } from 'vitest';
import { startInstance } from '../cluster/instance';
import { startLoadBalancer, startObjectStore, startRedis } from '../cluster/services';
import { fetchRoute, postJson } from '../support/http';
import { startDatabaseProxy, startServiceProxy } from './tcpProxy';
import { startWriteLoad, WAIT_OPTIONS } from './writeLoad';

const UNAVAILABLE = ['service_unavailable', 'disconnected'];

const [redis, objectStore, smtpServer] = await Promise.all([
  startRedis(),
  startObjectStore(),
  startSmtpServer(),
]);
// Sets data up and reads it back, without the proxies.
const server = await createTestServer({ environment: { RATE_LIMIT_MULTIPLIER: '1000' } });
const proxies = {
  database: await startDatabaseProxy(server.context.config.databaseUrl),
  redis: await startServiceProxy(redis.url),
  objectStore: await startServiceProxy(objectStore.environment.S3_ENDPOINT),
  smtp: await startServiceProxy(smtpServer.url),
};
const environment = {
  ...server.environment,
  ...objectStore.environment,
  DATABASE_URL: proxies.database.url,
  DATABASE_POOL_SIZE: '2',
  REDIS_URL: proxies.redis.url,
  S3_ENDPOINT: proxies.objectStore.url,
  SMTP_URL: proxies.smtp.url,
  TRUSTED_PROXIES: LOOPBACK_ADDRESS,
};
const instances = await Promise.all([startInstance(environment), startInstance(environment)]);
const instanceUrls = instances.map(instance => instance.url);
const loadBalancer = await startLoadBalancer(instances.map(instance => instance.port));

afterEach(() => Object.values(proxies).forEach(proxy => proxy.restore()));
afterAll(async () => {
  await Promise.all(instances.map(instance => instance.stop('SIGKILL')));
  await Promise.all(
    [loadBalancer, redis, objectStore, smtpServer, ...Object.values(proxies)].map(service =>
      service.stop(),
    ),
  );
});

function sendMessage(socket, channelId: string) {
  return socket.emitWithAck(clientEvents.sendMessage.name, {
    channelId,
    idempotencyKey: randomUUID(),
    text: 'Merhaba',
  });
}

describe('two instances', () => {
  test('share messages, removals, rate limits and revoked sessions', async () => {
    const [admin, member] = [await server.createReader(), await server.createReader()];
    const club = await createClub(admin, [member]);
    const adminSocket = await connectSocket(instanceUrls[0], admin.token);
    const memberSocket = await connectSocket(instanceUrls[1], member.token);

    const delivery = waitForEvent(memberSocket, 'message:new');
    const { data: message } = await sendMessage(adminSocket, club.channelId);
    expect(await delivery).toMatchObject({ id: message.id });

    await changeMember(admin, club, member, { state: 'removed' });
    expect(await sendMessage(memberSocket, club.channelId)).toMatchObject({ code: 'forbidden' });

    await server.runSql('UPDATE rate_limits SET hit_count = 119999 WHERE key = $1', [
      `messages:${admin.id}`,
    ]);
    expect(
      await sendMessage(await connectSocket(instanceUrls[1], admin.token), club.channelId),
    ).toMatchObject({ ok: true });
    expect(await sendMessage(adminSocket, club.channelId)).toMatchObject({ code: 'rate_limited' });

    const disconnection = waitForEvent(memberSocket, 'disconnect');
    await fetchRoute(instanceUrls[0], member.token, authRoutes.signOut);
    expect(await disconnection).toBe('io server disconnect');
  });

  test('run each job once', async () => {
    const [admin, ...members] = await Promise.all(
      Array.from({ length: 13 }, () => server.createReader()),
    );
    const params = await createEvent(admin, await createClub(admin, members));
    for (const member of members)
      await member.call(eventRoutes.setRsvp, { params, body: { answer: 'going' } });
    await admin.call(eventRoutes.cancelEvent, { params });
    await finishFanouts(server);

    const selectMailJobs = () =>
      server.runSql(`SELECT FROM graphile_worker.jobs WHERE task_identifier = 'send_event_mail'`);
    await expect.poll(selectMailJobs, WAIT_OPTIONS).toEqual([]);
    expect(smtpServer.mails.flatMap(mail => mail.recipients).sort()).toEqual(
      members.map(member => member.email).sort(),
    );
  });

  test('lose no write when one gets SIGKILL', async () => {
    const load = await startWriteLoad(server, [loadBalancer.url]);
    for (const [index, instance] of instances.entries()) {
      await instance.stop('SIGKILL');
      await load.waitForProgress();
      instances[index] = await startInstance(environment, instance.port);
    }
    await load.expectNoLoss([...UNAVAILABLE, '502']);
  });

  test('acknowledge every stored message when one gets SIGTERM', async () => {
    const load = await startWriteLoad(server, [loadBalancer.url]);
    const { channelId } = await createClub(load.owner);
    const socket = await connectSocket(instanceUrls[0], load.owner.token);
    const replies = Array.from({ length: 100 }, () =>
      sendMessage(socket, channelId).catch(() => ({ ok: false })),
    );
    await replies[0];
    const { exitCode, output } = await instances[0].stop();
    instances[0] = await startInstance(environment, instances[0].port);
    expect(exitCode, output.slice(-2000)).toBe(0);

    const acknowledged = (await Promise.all(replies)).filter(reply => reply.ok);
    expect(
      await server.runSql('SELECT id FROM messages WHERE conversation_id = $1 ORDER BY sequence', [
        channelId,
      ]),
    ).toEqual(acknowledged.map(({ data }) => ({ id: data.id })));
    // nginx does not repeat a POST that it sent as the instance closed that idle connection.
    await load.expectNoLoss([...UNAVAILABLE, '502']);
  });

  test('answer a running request when one gets SIGTERM', async () => {
    const reader = await server.createReader();
    const post = await createPost(reader);
    const { url, port, stop } = instances[0];
    onTestFinished(async () => {
      await stop('SIGKILL');
      instances[0] = await startInstance(environment, port);
    });
    const isListening = () =>
      fetch(`${url}/health/live`).then(
        () => true,
        () => false,
      );

    const { response, exit } = await server.context.database.runTransaction(async transaction => {
      await transaction.query({ text: `SELECT FROM posts WHERE id = ${post.id} FOR UPDATE` });
      const pendingResponse = fetchRoute(url, reader.token, commentRoutes.createComment, {
        params: post,
        body: { idempotencyKey: randomUUID(), text: 'Son yorum' },
      });
      await waitForBlockedQuery(server);
      const pendingExit = stop('SIGTERM');
      await expect.poll(isListening, WAIT_OPTIONS).toBe(false);
      return { response: pendingResponse, exit: pendingExit };
    });
    expect((await response).status).toBe(200);
    expect((await exit).exitCode).toBe(0);
  });

  test('have their JSON compressed by the documented proxy', async () => {
    const response = await fetch(`${loadBalancer.url}/openapi.json`);
    expect(response.headers.get('content-encoding')).toBe('gzip');
    expect(await response.json()).toHaveProperty('paths');
  });
});

describe('an outage', () => {
  test('of every open database connection loses no write', async () => {
    const load = await startWriteLoad(server, instanceUrls);
    for (let dropCount = 0; dropCount < 5; dropCount += 1) {
      proxies.database.dropConnections();
      await load.waitForProgress();
    }
    await load.expectNoLoss(UNAVAILABLE);
  });

  test('of database writes answers 503, fails readiness and loses no write', async () => {
    const load = await startWriteLoad(server, instanceUrls);
    const getHealthStatus = async () => (await fetch(`${instanceUrls[0]}/health`)).status;
    await withClient(server.context.config.databaseUrl, async client => {
      const setReadOnly = (isReadOnly: boolean) =>
        client.query(
          `ALTER DATABASE ${client.database} SET default_transaction_read_only = ${isReadOnly}`,
        );
      await setReadOnly(true);
      try {
        // The setting applies to new connections, which keep it after it is reset.
        proxies.database.dropConnections();
        await Promise.all(instances.map(instance => instance.waitForOutput('read-only')));
        expect(await getHealthStatus()).toBe(503);
      } finally {
        await setReadOnly(false);
      }
    });
    await load.expectNoLoss(UNAVAILABLE);
    await expect.poll(getHealthStatus, WAIT_OPTIONS).toBe(200);
  });

  describe.each(['refuseConnections', 'hangConnections'])('by %s', fault => {
    test('of the mail server fails only sign-in codes', async () => {
      const load = await startWriteLoad(server, instanceUrls);
      const email = `${randomUUID()}@example.com`;
      const requestCode = () => postJson(`${instanceUrls[0]}/auth/code`, { email });
      proxies.smtp[fault]();
      expect(await requestCode()).toMatchObject({
        status: 503,
        body: { code: 'mail_unavailable' },
      });
      await load.expectNoLoss(UNAVAILABLE);

      proxies.smtp.restore();
      await requestCode();
      expect(smtpServer.mails.filter(mail => mail.recipients.includes(email))).toHaveLength(1);
    });

    test('of the photo store answers 503 and loses no photo', async () => {
      const load = await startWriteLoad(server, instanceUrls);
      proxies.objectStore[fault]();
      await load.waitForFailure('service_unavailable');
      proxies.objectStore.restore();
      await load.expectNoLoss(UNAVAILABLE);
    });

    test('of Redis stops no write, and ends with sockets that reconnect', async () => {
      const load = await startWriteLoad(server, [instanceUrls[0]]);
      const disconnection = waitForEvent(
        await connectSocket(instanceUrls[1], load.owner.token),
        'disconnect',
      );
      proxies.redis[fault]();
      await load.waitForProgress();
      proxies.redis.restore();
      expect(await disconnection).toBe('transport close');

      // A gap in the sender's queued batches can close the next socket too.
      let socket;
      async function listReceivedEvents() {
        if (!socket?.connected) socket = await connectSocket(instanceUrls[1], load.owner.token);
        return socket.receivedEvents.map(({ event }) => event);
      }
      await expect.poll(listReceivedEvents, WAIT_OPTIONS).toContain('message:new');
      await load.expectNoLoss(UNAVAILABLE);
    });

    test('of the database answers 503, fails readiness alone and loses no write', async () => {
      const load = await startWriteLoad(server, instanceUrls);
      proxies.database[fault]();
      expect((await fetch(`${instanceUrls[0]}/health`)).status).toBe(503);
      expect((await fetch(`${instanceUrls[0]}/health/live`)).status).toBe(200);
      await load.waitForFailure('service_unavailable');
      proxies.database.restore();
      await load.expectNoLoss(UNAVAILABLE);
    });
  });
});
