import {
  bookRoutes,
  clientEvents,
  MAX_JSON_BODY_BYTES,
  MAX_SHELF_FILE_BYTES,
  mediaRoutes,
  shelfImportRoutes,
} from '@derkenar/contract';
import { writeTemporaryFile } from '@derkenar/server/testing/books';
import { createClub } from '@derkenar/server/testing/clubs';
import { buildPhotoForm, createImage } from '@derkenar/server/testing/photos';
import { connectSocket, waitForEvent } from '@derkenar/server/testing/sockets';
import { createTestServer } from '@derkenar/server/testing/testServer';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { afterAll, afterEach, expect, test } from 'vitest';
import { startEntryPoint, startInstance } from '../cluster/instance';
import { fetchRoute } from '../support/http';
import { createLimitCases, setHitCount } from './limitCases';

const MEGABYTE = 1024 * 1024;
const MAX_RESIDENT_MEGABYTES = 600;
const CONCURRENT_REQUEST_COUNT = 8;
// With the other fields, this text almost fills a JSON body.
const LONGEST_TEXT = 'a'.repeat(MAX_JSON_BODY_BYTES - 1024);

const server = await createTestServer();
const environment = { ...server.environment, NODE_OPTIONS: '--max-old-space-size=192' };
const instance = await startInstance(environment);
afterAll(() => instance.stop('SIGKILL'));
const reader = await server.createReader();
const { textLimits, rateLimits } = await createLimitCases(server, reader);

afterEach(async () => {
  const status = await readFile(`/proc/${instance.pid}/status`, 'utf8');
  expect(Number(/VmHWM:\s*(\d+) kB/.exec(status)[1]) / 1024).toBeLessThan(MAX_RESIDENT_MEGABYTES);
});

async function sendRequest(route, input, { token } = reader) {
  return (await fetchRoute(instance.url, token, route, input)).json();
}

async function expectConcurrentReplies(send: () => Promise<unknown>, expectedReply: object) {
  const replies = await Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, send));
  expect(replies).toMatchObject(replies.map(() => expectedReply));
}

const createUpload = (bytes: Buffer) => ({ body: buildPhotoForm(bytes) });

test.each([
  ['invalid_input', bookRoutes.searchBooks, () => ({ query: { q: 'a'.repeat(201) } })],
  ['photo_too_large', mediaRoutes.uploadPhoto, () => createUpload(Buffer.alloc(60 * MEGABYTE))],
  [
    'photo_too_many_pixels',
    mediaRoutes.uploadPhoto,
    async () => createUpload(await createImage(8000, 7000).png().toBuffer()),
  ],
  [
    'shelf_file_too_large',
    shelfImportRoutes.createImport,
    () => createUpload(Buffer.alloc(3 * MAX_SHELF_FILE_BYTES)),
  ],
])('refuses concurrent requests with %s', async (code, route, createInput) => {
  const input = await createInput();
  await expectConcurrentReplies(() => sendRequest(route, input), { code });
});

test.each(textLimits)(
  'refuses concurrent requests whose %s is far above %i characters',
  async (field, _maxLength, route, { params, body }) => {
    await expectConcurrentReplies(
      () => sendRequest(route, { params, body: { ...body, [field]: LONGEST_TEXT } }),
      { fields: { [field]: expect.any(String) } },
    );
  },
);

test.each(rateLimits)(
  'refuses concurrent %s past %i',
  async (name, maxCount, _windowSeconds, route, createInput) => {
    const writer = await server.createReader();
    const sendWrite = async () => sendRequest(route, await createInput(), writer);
    await writer.call(route, await createInput());
    await setHitCount(server, name, writer, maxCount);
    await expectConcurrentReplies(sendWrite, { code: 'rate_limited' });
  },
);

test('refuses the messages of a burst past 120', async () => {
  const { channelId } = await createClub(reader);
  const socket = await connectSocket(instance.url, reader.token);
  const replies = await Promise.all(
    Array.from({ length: 200 }, () =>
      socket.emitWithAck(clientEvents.sendMessage.name, {
        channelId,
        idempotencyKey: randomUUID(),
        text: 'Merhaba',
      }),
    ),
  );
  expect(replies.map(reply => reply.code)).toEqual(
    replies.map((_reply, index) => (index < 120 ? undefined : 'rate_limited')),
  );
});

test('refuses an oversized JSON body before it is sent', async () => {
  const headers = { 'content-type': 'application/json', 'content-length': 1000 * MEGABYTE };
  const upload = request(`${instance.url}/auth/code`, { method: 'POST', headers });
  upload.on('error', () => {}).flushHeaders();
  const [{ statusCode }] = await once(upload, 'response');
  upload.destroy();
  expect(statusCode).toBe(413);
});

test('fails a shelf import of a million rows', async () => {
  const file = Buffer.from(`Title,Author\n${'Kitap,Yazar\n'.repeat(1_000_000)}`);
  const params = await sendRequest(shelfImportRoutes.createImport, createUpload(file));
  await expect
    .poll(() => sendRequest(shelfImportRoutes.getImport, { params }), { timeout: 60_000 })
    .toMatchObject({ status: 'failed', error: { code: 'shelf_file_too_many_rows' } });
});

test('closes a socket that sends an oversized packet', async () => {
  const socket = await connectSocket(instance.url, reader.token);
  socket.emit('message:send', 'a'.repeat(30 * MEGABYTE));
  expect(await waitForEvent(socket, 'disconnect')).toMatch(/^transport/);
});

test('rejects oversized catalogue records that together exceed the heap', async () => {
  const oversizedLines = `Uzun,Yazar,${'a'.repeat(2 * MEGABYTE)}\n`.repeat(100);
  const filePath = await writeTemporaryFile(`title,authors,blurb\n${oversizedLines}Kısa,Yazar,\n`);
  const { exitCode, output } = await startEntryPoint('commands/importCatalog', environment, [
    filePath,
  ]).result;
  expect(output).toContain('101 records: 1 inserted, 0 updated, 0 unchanged, 100 rejected.');
  expect(exitCode).toBe(0);
});
