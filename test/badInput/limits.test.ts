import {
  clubRoutes,
  commentRoutes,
  conversationRoutes,
  eventRoutes,
  moderationRoutes,
  shelfRoutes,
  userRoutes,
} from '@derkenar/contract';
import { createBooks } from '@derkenar/server/testing/books';
import { buildEventInput, createClub } from '@derkenar/server/testing/clubs';
import { createPost } from '@derkenar/server/testing/content';
import { createTestServer } from '@derkenar/server/testing/testServer';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

const HOUR_SECONDS = 3600;
const DAY_SECONDS = 24 * HOUR_SECONDS;

const server = await createTestServer();
const reader = await server.createReader();
const [bookId] = await createBooks(server, [{ title: 'Çalıkuşu' }]);
const club = await createClub(reader);
const post = await createPost(reader);
const profile = { handle: reader.handle, city: 'Van', ageBand: 'adult', acceptsRules: true };

async function createReportInput() {
  return {
    body: { targetType: 'user', targetId: (await server.createReader()).id, reason: 'spam' },
  };
}

test.each([
  ['displayName', 50, userRoutes.saveProfile, { body: profile }],
  ['name', 60, conversationRoutes.createChannel, { params: club }],
  ['title', 120, eventRoutes.createEvent, { params: club, body: buildEventInput(60) }],
  ['description', 2000, eventRoutes.createEvent, { params: club, body: buildEventInput(60) }],
  ['description', 2000, clubRoutes.updateClub, { params: club }],
  ['note', 2000, moderationRoutes.createReport, await createReportInput()],
  ['note', 20_000, shelfRoutes.saveShelfItem, { params: { bookId }, body: { shelf: 'want' } }],
])('limits %s to %i characters', async (field, maxLength, route, { params, body }) => {
  const sendText = (length: number) =>
    reader.getOutcome(route, { params, body: { ...body, [field]: 'ğ'.repeat(length) } });
  expect(await sendText(maxLength + 1)).toMatchObject({
    status: 422,
    fields: { [field]: expect.any(String) },
  });
  expect((await sendText(maxLength)).status).toBeLessThan(300);
});

// The tests of posts, chat and uploads cover the other write limits.
test.each([
  [
    'comments',
    300,
    HOUR_SECONDS,
    commentRoutes.createComment,
    async () => ({ params: post, body: { idempotencyKey: randomUUID(), text: 'Bir yorum' } }),
  ],
  [
    'conversations',
    50,
    DAY_SECONDS,
    conversationRoutes.openConversation,
    async () => ({ body: { userId: (await server.createReader()).id } }),
  ],
  ['reports', 50, DAY_SECONDS, moderationRoutes.createReport, createReportInput],
])('limits %s to %i in %i seconds', async (name, maxCount, windowSeconds, route, createInput) => {
  const writer = await server.createReader();
  await writer.call(route, await createInput());
  await server.runSql('UPDATE rate_limits SET hit_count = $2 WHERE key = $1', [
    `${name}:${writer.id}`,
    maxCount - 1,
  ]);
  await writer.call(route, await createInput());

  const { statusCode, headers } = await writer.send(route, await createInput());
  expect(statusCode).toBe(429);
  expect(headers['retry-after'] / windowSeconds).toBeCloseTo(1, 1);
});
