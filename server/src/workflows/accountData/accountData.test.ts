import {
  bookRoutes,
  clubRoutes,
  commentRoutes,
  conversationRoutes,
  eventRoutes,
  messageRoutes,
  notificationRoutes,
  postRoutes,
  shelfRoutes,
  userRoutes,
} from '@derkenar/contract';
import { readdir } from 'node:fs/promises';
import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { fromBufferPromise } from 'yauzl';
import { createBooks } from '../../../testing/books';
import { changeMember, createClub, createEvent, storeMessage } from '../../../testing/clubs';
import { createComment, createPost, followUser } from '../../../testing/content';
import { createModerator, decideItem, findCase, reportItem } from '../../../testing/moderation';
import { uploadPhoto } from '../../../testing/photos';
import { createTestServer } from '../../../testing/testServer';
import { authJobs } from '../../domains/auth/jobs';
import { mediaJobs } from '../../domains/media/jobs';
import { BATCH_SIZE, FIRST_BATCH_SIZE } from './exportData';
import { purgeAccountsJob } from './purgeAccount';
import { PURGE_STEPS } from './purgeSteps';

const server = await createTestServer();
const MARKER = 'Kişisel';

/** Creates a reader with one of everything, and another reader who interacts with it. */
async function createActiveReader(title) {
  const [bookId] = await createBooks(server, [{ title }]);
  const [reader, other] = [
    await server.createReader({ displayName: MARKER, bio: MARKER }),
    await server.createReader(),
  ];
  const text = `${MARKER} ${title}`;
  await Promise.all([followUser(reader, other), followUser(other, reader)]);
  const photo = await uploadPhoto(reader);
  const post = await createPost(reader, {
    text,
    bookId,
    rating: 1,
    mediaIds: [photo.id],
    altTexts: [text],
  });
  const otherPost = await createPost(other);
  await other.call(shelfRoutes.rateBook, { params: { id: bookId }, body: { rating: 5 } });
  await reader.call(postRoutes.likePost, { params: otherPost });
  await createComment(other, otherPost.id, {
    parentId: (await createComment(reader, otherPost.id, { text })).id,
  });
  await createComment(reader, otherPost.id, { text });
  const club = await createClub(reader, [other]);
  await createEvent(reader, club);
  const conversation = await reader.call(conversationRoutes.openConversation, {
    body: { userId: other.id },
  });
  await storeMessage(server, other, conversation.id, {
    replyToId: (await storeMessage(server, reader, conversation.id, { text })).id,
  });
  await Promise.all([reportItem(other, 'post', post), reportItem(reader, 'post', otherPost)]);
  return { reader, other, bookId, photo, post, otherPost, club, conversation, text };
}

async function advanceDays(reader, dayCount) {
  await server.runSql(
    'UPDATE accounts SET deleted_at = deleted_at - make_interval(days => $2) WHERE id = $1',
    [reader.id, dayCount],
  );
  await server.runSql(
    'UPDATE rate_limits SET expires_at = expires_at - make_interval(days => $1)',
    [dayCount],
  );
  for (const job of [
    ...authJobs,
    purgeAccountsJob,
    ...mediaJobs.filter(({ schedule }) => schedule),
  ])
    await job.run(server.context);
}

async function findTablesWith(values) {
  const tableNames = [];
  for (const { tablename } of await server.runSql(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  )) {
    const rows = await server.runSql(`SELECT FROM ${tablename} AS item WHERE item::text ~* $1`, [
      values.join('|'),
    ]);
    if (rows.length > 0) tableNames.push(tablename);
  }
  return tableNames;
}

test('has a purge step for every column that references an account', async () => {
  const rows = await server.runSql(`
    SELECT conrelid::regclass || '.' || attname AS name FROM pg_constraint
    JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY(conkey)
    WHERE confrelid IN ('users'::regclass, 'accounts'::regclass)`);
  expect(PURGE_STEPS.flatMap(step => step.references).sort()).toEqual(
    rows.map(row => row.name).sort(),
  );
});

test('has an index for every foreign key that the purge’s deletes check', async () => {
  const tableNames = PURGE_STEPS.flatMap(
    ({ statement }) => /^DELETE FROM (\w+)/.exec(statement)?.[1] ?? [],
  );
  const keys = await server.runSql(
    `SELECT conname, EXISTS (
      SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = attnum
        AND (indpred IS NULL OR pg_get_expr(indpred, indrelid) = format('(%I IS NOT NULL)', attname))
    ) AS "isIndexed"
    FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
    WHERE confrelid = ANY($1::regclass[])`,
    [tableNames],
  );
  expect(keys.map(key => key.conname)).toContain('comments_parent_id_fkey');
  expect(keys.filter(key => !key.isIndexed)).toEqual([]);
});

test('ends the account at once, and removes its data on day 29 with counts intact', async () => {
  const { reader, other, bookId, photo, post, otherPost, club, conversation, text } =
    await createActiveReader('Eylül');
  await reader.call(userRoutes.deleteAccount);
  expect(await reader.getOutcome(userRoutes.getCurrentUser)).toMatchObject({ status: 401 });
  await expect(server.signIn(reader.email)).rejects.toThrow('account_deleted');
  expect(await other.getOutcome(userRoutes.getUser, { params: reader })).toMatchObject({
    status: 404,
  });
  expect(await other.call(clubRoutes.getClub, { params: club })).toMatchObject({
    memberCount: 1,
    createdBy: null,
    admins: [{ id: other.id }],
  });
  expect((await other.call(notificationRoutes.listNotifications)).items[0].type).toBe('club_admin');
  await advanceDays(reader, 28);
  expect(await other.call(postRoutes.getPost, { params: post })).toMatchObject({
    text,
    authorId: null,
    author: { id: null, status: 'deleted' },
  });

  await advanceDays(reader, 1);
  expect(await findTablesWith([reader.id, reader.email, reader.handle, text])).toEqual([]);
  expect(
    (await readdir(server.environment.MEDIA_DIRECTORY, { recursive: true })).join(),
  ).not.toContain(photo.id);
  expect(await other.call(bookRoutes.getBook, { params: { id: bookId } })).toMatchObject({
    ratingCount: 1,
    ratingAverage: 5,
  });
  expect(await other.call(postRoutes.getPost, { params: otherPost })).toMatchObject({
    likeCount: 0,
    commentCount: 1,
  });
  expect((await other.call(commentRoutes.listComments, { params: otherPost })).items).toHaveLength(
    1,
  );
  expect(await other.call(userRoutes.getCurrentUser)).toMatchObject({
    followerCount: 0,
    followingCount: 0,
  });
  expect(
    (
      await other.call(messageRoutes.listMessageChanges, {
        params: conversation,
        query: { since: 2 },
      })
    ).items,
  ).toMatchObject([{ status: 'deleted', senderId: null }]);
  expect(
    await (await server.signIn(reader.email)).getOutcome(userRoutes.getCurrentUser),
  ).toMatchObject({ code: 'profile_required' });
});

test('refuses the address of an account suspended after its deletion, after the purge too', async () => {
  const { reader, post } = await createActiveReader('Yaban');
  await reader.call(userRoutes.deleteAccount);
  await decideItem(await createModerator(server), post, { action: 'suspend' });
  await advanceDays(reader, 29);
  await expect(server.signIn(reader.email)).rejects.toThrow('account_deleted');
  expect(await findTablesWith([reader.id, reader.email])).toEqual([]);
});

test('removes only the purged reader’s part of a case’s context', async () => {
  const [reader, other] = [await server.createReader(), await server.createReader()];
  const post = await createPost(other, { text: 'Kalan' });
  const parent = await createComment(reader, post.id, { text: 'Silinecek bağlam' });
  const reply = await createComment(other, post.id, { parentId: parent.id });
  await reportItem(reader, 'comment', reply);
  await reader.call(userRoutes.deleteAccount);
  await advanceDays(reader, 29);
  expect((await findCase(await createModerator(server), reply)).context).toMatchObject([
    { text: 'Kalan' },
  ]);
  expect(await findTablesWith([reader.id, parent.text])).toEqual([]);
});

test('keeps RSVP counts exact through a removal, a deletion and its purge', async () => {
  const [admin, removed, deleted] = await Promise.all([1, 2, 3].map(() => server.createReader()));
  const club = await createClub(admin, [removed, deleted]);
  const events = [await createEvent(admin, club, -1), await createEvent(admin, club)];
  for (const params of events)
    for (const reader of [admin, removed, deleted])
      await reader.call(eventRoutes.setRsvp, { params, body: { answer: 'going' } });
  await server.runSql('UPDATE events SET ends_at = now() WHERE id = $1', [events[0].id]);
  const listGoingCounts = () =>
    Promise.all(
      events.map(
        async params => (await admin.call(eventRoutes.getEvent, { params })).rsvpCounts.going,
      ),
    );

  await changeMember(admin, club, removed, { state: 'removed' });
  expect(await listGoingCounts()).toEqual([3, 2]);
  await deleted.call(userRoutes.deleteAccount);
  expect(await listGoingCounts()).toEqual([3, 1]);
  await advanceDays(deleted, 29);
  expect(await listGoingCounts()).toEqual([2, 1]);
});

test('archives a sole admin’s club when no adult member remains', async () => {
  const [admin, teen] = [
    await server.createReader(),
    await server.createReader({ ageBand: '15_17' }),
  ];
  const params = await createClub(admin, [teen]);
  await admin.call(userRoutes.deleteAccount);
  expect(await teen.call(clubRoutes.getClub, { params })).toMatchObject({
    isArchived: true,
    admins: [],
  });
});

test('exports the reader’s own texts and photos, and none of another reader’s', async () => {
  const { reader, other, photo, otherPost, text } = await createActiveReader('Huzur');
  const { body, headers } = await reader.send(userRoutes.exportData);
  expect(headers['content-type']).toBe('application/zip');
  // One post, one alt text, two comments and one message. The archive is not compressed.
  expect(body.split(text)).toHaveLength(6);
  expect(body).toContain(`photos/${photo.id}.jpg`);
  expect([other.email, otherPost.text].filter(value => body.includes(value))).toEqual([]);
});

test.each([0, FIRST_BATCH_SIZE - 1, FIRST_BATCH_SIZE, FIRST_BATCH_SIZE + BATCH_SIZE + 1])(
  'exports each of %i rows once, as valid JSON',
  async rowCount => {
    const reader = await server.createReader();
    const posts = await server.runSql(
      `INSERT INTO posts (author_id, idempotency_key, kind, text)
       SELECT $1, gen_random_uuid(), 'text', 'Gönderi ' || generate_series(1, $2) RETURNING id, text`,
      [reader.id, rowCount],
    );
    const archive = await fromBufferPromise((await reader.send(userRoutes.exportData)).rawPayload);
    const files = {};
    for await (const entry of archive.eachEntry())
      files[entry.fileName] = await json(await archive.openReadStreamPromise(entry));
    expect(files['posts.json']).toMatchObject(
      posts.toSorted((left, right) => Number(BigInt(left.id) - BigInt(right.id))),
    );
  },
);
