import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import {
  bookSuggestionRoutes,
  clientEvents,
  clubRoutes,
  commentRoutes,
  eventRoutes,
  mediaRoutes,
  pollRoutes,
  postRoutes,
  relationshipRoutes,
  shelfRoutes,
} from '@derkenar/contract';
import { createBooks } from '@derkenar/server/testing/books';
import { createClub, createEvent } from '@derkenar/server/testing/clubs';
import { createPost } from '@derkenar/server/testing/content';
import { finishFanouts } from '@derkenar/server/testing/fanouts';
import { buildPhotoForm, createImage } from '@derkenar/server/testing/photos';
import { connectSocket } from '@derkenar/server/testing/sockets';
import type { TestReader, TestServer } from '@derkenar/server/testing/testServer';
import { expect, onTestFinished, vi } from 'vitest';
import { fetchRoute } from '../support/http';
import { expectExactCounters } from './counters';

export const WAIT_OPTIONS = { timeout: 120_000 };
const WRITER_COUNT = 4;
const RETRY_DELAY_MS = 100;
// Leaves CPU time for an instance that starts.
const ROUND_DELAY_MS = 50;
const JPEG_END_MARKER = 'ffd9';
const CLIENT_TIMEOUT_MS = 15_000;

/** For each kind of write, the stored rows of the readers `$1`, in the form that is recorded. */
const STORED_WRITES = {
  // An upload whose reply was lost stays unattached, and a job removes it.
  photo: `SELECT id::text AS value FROM media WHERE uploader_id = ANY ($1) AND state <> 'uploaded'`,
  post: `SELECT id || ' ' || text AS value FROM posts WHERE author_id = ANY ($1)`,
  comment: `SELECT id || ' ' || text AS value FROM comments WHERE author_id = ANY ($1)`,
  message: `SELECT id || ' ' || text AS value FROM messages WHERE sender_id = ANY ($1)`,
  suggestion: `SELECT id || ' ' || (fields ->> 'title') AS value FROM book_suggestions WHERE user_id = ANY ($1)`,
  like: `SELECT user_id || ' ' || post_id AS value FROM likes WHERE user_id = ANY ($1)`,
  rating: `SELECT user_id || ' ' || rating::float8 AS value FROM shelf_items WHERE user_id = ANY ($1)`,
  reading: `SELECT user_id || ' ' || finished_on AS value FROM readings WHERE user_id = ANY ($1)`,
  vote: `SELECT user_id || ' ' || option_id AS value FROM poll_votes WHERE user_id = ANY ($1)`,
  rsvp: `SELECT user_id || ' ' || answer AS value FROM rsvps WHERE user_id = ANY ($1)`,
  follow: 'SELECT follower_id::text AS value FROM follows WHERE follower_id = ANY ($1)',
};

/**
 * Has several readers write continuously, and retry each failed write as the outbox does.
 * `urls` are distributed over the readers.
 */
export async function startWriteLoad(server: TestServer, urls: string[]) {
  const owner = await server.createReader();
  const readers = await Promise.all(
    Array.from({ length: WRITER_COUNT }, () => server.createReader()),
  );
  const [bookId] = await createBooks(server, [{ title: `Kitap ${owner.id}`, pageCount: 200 }]);
  const club = await createClub(owner, readers, { currentBookId: bookId });
  const otherClub = await createClub(owner, [], { currentBookId: bookId });
  const poll = await owner.call(pollRoutes.createPoll, {
    params: club,
    body: { question: 'Hangisi?', options: [{ text: 'Bu' }, { text: 'Şu' }] },
  });
  const event = await createEvent(owner, club);
  await finishFanouts(server);
  const sharedPost = await createPost(owner);
  const photoBytes = await createImage().jpeg().toBuffer();

  const acknowledgements = Object.fromEntries(
    Object.keys(STORED_WRITES).map(kind => [kind, new Map()]),
  );
  /** Each failure's error code, HTTP status from the load balancer, or `disconnected`. */
  const failures = new Set<string>();
  const roundCounts = readers.map(() => 0);
  let isStopping = false;
  let isAborted = false;

  async function retryUntilAcknowledged(attempt) {
    while (!isAborted) {
      const { code, data } = await attempt().catch(() => ({ code: 'disconnected' }));
      if (!code) return data;
      failures.add(code);
      await setTimeout(RETRY_DELAY_MS);
    }
    throw new Error('The test ended before a write was acknowledged');
  }

  async function runWriter(reader: TestReader, index: number) {
    const url = urls[index % urls.length];
    let socket;

    const sendRequest = (route, input) =>
      retryUntilAcknowledged(async () => {
        const response = await fetchRoute(url, reader.token, route, input);
        const isJson = response.headers.get('content-type')?.includes('json');
        const data = await (isJson ? response.json() : response.text());
        return response.ok ? { data } : { code: data.code ?? String(response.status) };
      });

    const sendMessage = payload =>
      retryUntilAcknowledged(async () => {
        if (!socket?.connected) {
          // A socket that closes during the handshake reports neither success nor an error.
          socket = await Promise.race([
            connectSocket(url, reader.token),
            setTimeout(CLIENT_TIMEOUT_MS, undefined, { ref: false }),
          ]);
        }
        return socket
          ? socket.timeout(CLIENT_TIMEOUT_MS).emitWithAck(clientEvents.sendMessage.name, payload)
          : { code: 'disconnected' };
      });

    for (; !isStopping; roundCounts[index] += 1) {
      const round = roundCounts[index];
      const text = `Not ${round}`;
      const createBody = (fields = {}) => ({ idempotencyKey: randomUUID(), text, ...fields });
      const photo = await sendRequest(mediaRoutes.uploadPhoto, {
        body: buildPhotoForm(photoBytes),
      });
      acknowledgements.photo.set(photo.id, photo.id);
      const items = {
        post: await sendRequest(postRoutes.createPost, {
          body: createBody({ mediaIds: [photo.id] }),
        }),
        comment: await sendRequest(commentRoutes.createComment, {
          params: sharedPost,
          body: createBody(),
        }),
        message: await sendMessage(createBody({ channelId: club.channelId })),
        // Every reader requests the same missing book in a round.
        suggestion: await sendRequest(bookSuggestionRoutes.createSuggestion, {
          body: { idempotencyKey: randomUUID(), fields: { title: text, authors: ['Yazar'] } },
        }),
      };
      for (const [kind, { id }] of Object.entries(items))
        acknowledgements[kind].set(id, `${id} ${text}`);

      await sendRequest(postRoutes.likePost, { params: items.post });
      acknowledgements.like.set(items.post.id, `${reader.id} ${items.post.id}`);
      const rating = ((round % 10) + 1) / 2;
      await sendRequest(shelfRoutes.rateBook, { params: { id: bookId }, body: { rating } });
      acknowledgements.rating.set(reader.id, `${reader.id} ${rating}`);
      const dateRead = `${2020 + (round % 2)}-0${1 + (round % 3)}-15`;
      await sendRequest(shelfRoutes.saveShelfItem, {
        params: { bookId },
        body: { shelf: 'read', dateRead },
      });
      acknowledgements.reading.set(reader.id, `${reader.id} ${dateRead}`);
      const optionId = poll.options[round % 2].id;
      await sendRequest(pollRoutes.castVote, { params: poll, body: { optionId } });
      acknowledgements.vote.set(reader.id, `${reader.id} ${optionId}`);
      const answer = ['going', 'maybe', 'no'][round % 3];
      await sendRequest(eventRoutes.setRsvp, { params: event, body: { answer } });
      acknowledgements.rsvp.set(reader.id, `${reader.id} ${answer}`);

      const isJoining = round % 2 === 0;
      await sendRequest(isJoining ? clubRoutes.joinClub : clubRoutes.leaveClub, {
        params: otherClub,
      });
      await sendRequest(relationshipRoutes[isJoining ? 'followUser' : 'unfollowUser'], {
        params: { id: owner.id },
      });
      if (isJoining) acknowledgements.follow.set(reader.id, reader.id);
      else acknowledgements.follow.delete(reader.id);
      await setTimeout(ROUND_DELAY_MS);
    }
  }

  const writers = Promise.allSettled(readers.map(runWriter));
  onTestFinished(() => void (isAborted = true));

  /** Resolves once every reader has had each kind of write acknowledged after this call. */
  async function waitForProgress() {
    const expectedCounts = roundCounts.map(count => count + 2);
    await vi.waitFor(() => {
      if (roundCounts.some((count, index) => count < expectedCounts[index]))
        throw new Error(`The writers made no progress; failures: ${[...failures]}`);
    }, WAIT_OPTIONS);
  }

  await waitForProgress();
  failures.clear();
  return {
    owner,
    bookId,
    club,
    poll,
    sharedPost,
    waitForProgress,
    waitForFailure: (code: string) =>
      expect.poll(() => [...failures], WAIT_OPTIONS).toContain(code),
    /** Waits until writes succeed again, then compares the record with what is stored. */
    async expectNoLoss(allowedFailures: string[]) {
      await waitForProgress();
      isStopping = true;
      expect(await writers).toMatchObject(readers.map(() => ({ status: 'fulfilled' })));
      expect([...failures].filter(code => !allowedFailures.includes(code))).toEqual([]);
      for (const [kind, statement] of Object.entries(STORED_WRITES)) {
        const rows = await server.runSql(statement, [readers.map(reader => reader.id)]);
        expect(rows.map(row => row.value).sort(), kind).toEqual(
          [...acknowledgements[kind].values()].sort(),
        );
      }
      for (const id of acknowledgements.photo.keys()) {
        const readLastBytes = async () => {
          const response = await fetchRoute(urls[0], owner.token, mediaRoutes.getPhoto, {
            params: { id },
          });
          return Buffer.from(await response.arrayBuffer())
            .subarray(-2)
            .toString('hex');
        };
        await expect.poll(readLastBytes, WAIT_OPTIONS).toBe(JPEG_END_MARKER);
      }
      await expectExactCounters(server);
    },
  };
}
