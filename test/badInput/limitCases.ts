import {
  clubRoutes,
  commentRoutes,
  conversationRoutes,
  eventRoutes,
  mediaRoutes,
  moderationRoutes,
  postRoutes,
  shelfRoutes,
  userRoutes,
} from '@derkenar/contract';
import { createBooks } from '@derkenar/server/testing/books';
import { buildEventInput, createClub } from '@derkenar/server/testing/clubs';
import { createPost } from '@derkenar/server/testing/content';
import { buildPhotoForm, createImage } from '@derkenar/server/testing/photos';
import type { TestReader, TestServer } from '@derkenar/server/testing/testServer';
import { randomUUID } from 'node:crypto';

const HOUR_SECONDS = 3600;
const DAY_SECONDS = 24 * HOUR_SECONDS;

/** Returns each text limit with a request of `reader`, and each rate limit with one of any reader. */
export async function createLimitCases(server: TestServer, reader: TestReader) {
  const [bookId] = await createBooks(server, [{ title: 'Çalıkuşu' }]);
  const club = await createClub(reader);
  const post = await createPost(reader);
  const photoBytes = await createImage().jpeg().toBuffer();
  const profile = { handle: reader.handle, city: 'Van', ageBand: 'adult', acceptsRules: true };
  const createTextBody = () => ({ idempotencyKey: randomUUID(), text: 'Bir not' });

  async function createReportInput() {
    return {
      body: { targetType: 'user', targetId: (await server.createReader()).id, reason: 'spam' },
    };
  }

  return {
    textLimits: [
      ['displayName', 50, userRoutes.saveProfile, { body: profile }],
      ['name', 60, conversationRoutes.createChannel, { params: club }],
      ['title', 120, eventRoutes.createEvent, { params: club, body: buildEventInput(60) }],
      ['description', 2000, eventRoutes.createEvent, { params: club, body: buildEventInput(60) }],
      ['description', 2000, clubRoutes.updateClub, { params: club }],
      ['note', 2000, moderationRoutes.createReport, await createReportInput()],
      ['note', 20_000, shelfRoutes.saveShelfItem, { params: { bookId }, body: { shelf: 'want' } }],
    ],
    rateLimits: [
      ['posts', 60, HOUR_SECONDS, postRoutes.createPost, () => ({ body: createTextBody() })],
      [
        'comments',
        300,
        HOUR_SECONDS,
        commentRoutes.createComment,
        () => ({ params: post, body: createTextBody() }),
      ],
      [
        'conversations',
        50,
        DAY_SECONDS,
        conversationRoutes.openConversation,
        async () => ({ body: { userId: (await server.createReader()).id } }),
      ],
      ['reports', 50, DAY_SECONDS, moderationRoutes.createReport, createReportInput],
      [
        'photos',
        200,
        DAY_SECONDS,
        mediaRoutes.uploadPhoto,
        () => ({ body: buildPhotoForm(photoBytes) }),
      ],
    ],
  };
}

/** Call it after the reader's first write, which opens the window. */
export async function setHitCount(
  server: TestServer,
  name: string,
  reader: TestReader,
  hitCount: number,
) {
  await server.runSql('UPDATE rate_limits SET hit_count = $2 WHERE key = $1', [
    `${name}:${reader.id}`,
    hitCount,
  ]);
}
