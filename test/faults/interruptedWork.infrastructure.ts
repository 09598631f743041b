import {
  bookRoutes,
  clubRoutes,
  eventRoutes,
  pollRoutes,
  postRoutes,
  shelfImportRoutes,
  shelfRoutes,
} from '@derkenar/contract';
import { withClient } from '@derkenar/server/core/connection';
import { enqueueJob } from '@derkenar/server/core/jobs';
import { createBooks, writeTemporaryFile } from '@derkenar/server/testing/books';
import { previewShelfFile, rateBook, suggestBook } from '@derkenar/server/testing/catalog';
import { createClub, createEvent } from '@derkenar/server/testing/clubs';
import { createComment, createPost, followUser } from '@derkenar/server/testing/content';
import { insertMembers, insertRsvps, runWithoutFanouts } from '@derkenar/server/testing/fanouts';
import { listenOnLoopback } from '@derkenar/server/testing/sockets';
import { createTestServer } from '@derkenar/server/testing/testServer';
import { deleteAccount } from '@derkenar/server/workflows/accountData/deleteAccount';
import { purgeAccountsJob } from '@derkenar/server/workflows/accountData/purgeAccount';
import { pendingFanoutsJob } from '@derkenar/server/workflows/clubs/jobs';
import { expect, onTestFinished, test } from 'vitest';
import { startEntryPoint, startInstance } from '../cluster/instance';
import { expectExactCounters } from './counters';
import { startWriteLoad, WAIT_OPTIONS } from './writeLoad';

// A write can time out on a lock that the process holds until it is killed.
const ALLOWED_FAILURES = ['service_unavailable'];

// Serves the write load and runs no jobs, so the killed process runs them.
const server = await createTestServer({ environment: { RATE_LIMIT_MULTIPLIER: '1000' } });
const url = await listenOnLoopback(server);
const { context, environment, runSql } = server;
const BARRIER_LOCK_ID = 1;
await runSql(`CREATE FUNCTION wait_at_barrier() RETURNS trigger LANGUAGE plpgsql AS
  'BEGIN PERFORM pg_advisory_xact_lock_shared(${BARRIER_LOCK_ID}); RETURN NULL; END'`);

async function countRows(rows: string) {
  return (await runSql(`SELECT count(*)::int FROM ${rows}`))[0].count;
}

/** Starts a process, and sends it SIGKILL while it is inside the write that `event` and `condition` name. */
async function killAtWrite(event: string, condition: string, startChild) {
  await withClient(context.config.databaseUrl, async client => {
    await client.query(`SELECT pg_advisory_lock(${BARRIER_LOCK_ID});
      CREATE TRIGGER barrier AFTER ${event} FOR EACH ROW WHEN (${condition}) EXECUTE FUNCTION wait_at_barrier()`);
    const child = await startChild();
    onTestFinished(() => child.stop('SIGKILL'));
    const waiters = `pg_stat_activity WHERE ${client.processID} = ANY (pg_blocking_pids(pid))`;
    await expect.poll(() => countRows(waiters), WAIT_OPTIONS).toBeGreaterThan(0);
    await child.stop('SIGKILL');
  });
}

/** Starts another instance, as if the lease of the killed one had run out. */
async function startReplacement() {
  await expectExactCounters(server);
  await runSql(
    `UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '1 minute'`,
  );
  await runSql(`UPDATE job_leases SET expires_at = expires_at - interval '1 minute'`);
  const instance = await startInstance(environment);
  onTestFinished(() => instance.stop('SIGKILL'));
}

test('a catalogue import that was killed completes when it runs again', async () => {
  const lines = Array.from(
    { length: 4100 },
    (_, index) => `Kesinti ${index},${index % 7 ? 'Yazar' : ''},2020`,
  );
  const filePath = await writeTemporaryFile(['title,authors,year', ...lines].join('\n'));
  const startImport = () => startEntryPoint('commands/importCatalog', environment, [filePath]);
  const load = await startWriteLoad(server, [url]);
  await killAtWrite('INSERT ON books', `NEW.title = 'Kesinti 3000'`, startImport);
  expect(await countRows(`books WHERE title LIKE 'Kesinti %'`)).toBe(2000);

  expect(await startImport().result).toEqual({
    exitCode: 0,
    output: '4100 records: 2100 inserted, 0 updated, 2000 unchanged, 0 rejected.',
  });
  const reader = await server.createReader();
  for (const title of ['Kesinti 1234', 'Kesinti 4099']) {
    expect(
      (await reader.call(bookRoutes.searchBooks, { query: { q: title } })).items,
    ).toMatchObject([{ title }]);
  }
  await load.expectNoLoss(ALLOWED_FAILURES);
});

test('a shelf import that was killed resumes, and stores each row once', async () => {
  const books = Array.from({ length: 300 }, (_, index) => ({
    title: `Raf ${index}`,
    authors: ['Yazar'],
  }));
  const bookIds = await createBooks(server, books);
  const reader = await server.createReader();
  const lines = books.map(({ title }) => `${title},Yazar,4,read,Güzel`);
  const params = await previewShelfFile(
    server,
    reader,
    ['Title,Author,My Rating,Exclusive Shelf,My Review', ...lines].join('\n'),
  );
  const load = await startWriteLoad(server, [url]);
  await reader.call(shelfImportRoutes.confirmImport, { params });
  await killAtWrite('INSERT ON posts', `NEW.book_id = ${bookIds.at(-1)}`, () =>
    startInstance(environment),
  );
  const entries = `shelf_items WHERE user_id = ${reader.id}`;
  expect(await countRows(entries)).toSatisfy(count => count > 0 && count < books.length);

  await startReplacement();
  await expect
    .poll(() => countRows(`shelf_imports WHERE status = 'completed'`), WAIT_OPTIONS)
    .toBe(1);
  expect(await countRows(entries)).toBe(books.length);
  expect(await countRows(`posts WHERE author_id = ${reader.id}`)).toBe(books.length);
  await load.expectNoLoss(ALLOWED_FAILURES);
});

test('an account purge that was killed resumes', async () => {
  const load = await startWriteLoad(server, [url]);
  const { owner: friend, bookId, club, poll, sharedPost } = load;
  const reader = await server.createReader();
  const post = await createPost(friend);
  await rateBook(reader, bookId, 5);
  await reader.call(shelfRoutes.saveShelfItem, {
    params: { bookId },
    body: { shelf: 'read', dateRead: '2020-01-15' },
  });
  for (const params of [post, sharedPost]) {
    await createComment(reader, params.id);
    await reader.call(postRoutes.likePost, { params });
  }
  await reader.call(clubRoutes.joinClub, { params: club });
  await reader.call(pollRoutes.castVote, { params: poll, body: { optionId: poll.options[0].id } });
  await followUser(reader, friend);
  // The write load has requested this missing book too.
  await suggestBook(reader, { title: 'Not 0', authors: ['Yazar'] });
  await deleteAccount(context, reader.id);
  await runSql(`UPDATE accounts SET deleted_at = deleted_at - interval '29 days'`);
  await enqueueJob(context.database, purgeAccountsJob, undefined);
  await killAtWrite('DELETE ON likes', 'true', () => startInstance(environment));
  const account = `accounts WHERE id = ${reader.id}`;
  expect(await countRows(account)).toBe(1);

  await startReplacement();
  await expect.poll(() => countRows(account), WAIT_OPTIONS).toBe(0);
  expect(await friend.call(postRoutes.getPost, { params: post })).toMatchObject({
    likeCount: 0,
    commentCount: 0,
  });
  await load.expectNoLoss(ALLOWED_FAILURES);
});

test('a fan-out that was killed resumes, and notifies each attendee once', async () => {
  const admin = await server.createReader();
  const club = await createClub(admin);
  const event = await createEvent(admin, club);
  const memberIds = await insertMembers(server, club, 600);
  await insertRsvps(server, event);
  await runWithoutFanouts(server, () => admin.call(eventRoutes.cancelEvent, { params: event }));
  await enqueueJob(context.database, pendingFanoutsJob, undefined);
  await killAtWrite('INSERT ON notifications', `NEW.recipient_id = ${memberIds.at(-1)}`, () =>
    startInstance(environment),
  );
  const listNotifications = () =>
    runSql(`SELECT id, recipient_id FROM notifications WHERE event_id = ${event.id} ORDER BY id`);
  const committedRows = await listNotifications();
  expect(committedRows.length).toSatisfy(count => count > 0 && count < memberIds.length);

  await startReplacement();
  await expect.poll(() => countRows('fanouts'), WAIT_OPTIONS).toBe(0);
  const rows = await listNotifications();
  expect(rows.map(row => row.recipient_id)).toEqual(memberIds);
  expect(rows.slice(0, committedRows.length)).toEqual(committedRows);
  // No SMTP server is running, so each mail job stays for its retry.
  expect(await countRows(`graphile_worker.jobs WHERE task_identifier = 'send_event_mail'`)).toBe(
    memberIds.length,
  );
});
