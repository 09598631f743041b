import { execFileSync } from 'node:child_process';
import {
  bookRoutes,
  buildRouteUrl,
  clubRoutes,
  commentRoutes,
  messageRoutes,
  postRoutes,
  shelfRoutes,
  userRoutes,
} from '@derkenar/contract';
import { listFileKeys } from '@derkenar/server/domains/media/files';
import { createBooks } from '@derkenar/server/testing/books';
import { createClub, storeMessage } from '@derkenar/server/testing/clubs';
import { createComment, createPost, followUser } from '@derkenar/server/testing/content';
import { uploadPhoto } from '@derkenar/server/testing/photos';
import { createTestServer } from '@derkenar/server/testing/testServer';
import { expect, test } from 'vitest';
import { createBook, createDevice } from '../../outbox/device';
import { writeRelease } from './releases';

const server = await createTestServer();

async function queueOfflineWrites(accountId: string, { postId, bookId, channelId }) {
  const device = createDevice(server.context.config.publicUrl);
  const { outbox, ...app } = await device.startProcess({ accountId, isOnline: false });
  const text = 'Çevrimdışı';
  await app.addPost(text, ['photo']);
  await app.addShelfChange(bookId, 'reading');
  await outbox.addEntry('setRating', { book: createBook(bookId), previousEntry: null, rating: 2 });
  await outbox.addEntry('createComment', { postId, parentId: null, text });
  await outbox.addEntry('setLike', { postId, isLiked: true });
  await outbox.addEntry('sendMessage', {
    conversationId: channelId,
    text,
    photos: [],
    sharedPostId: null,
    sharedBook: null,
    replyTo: null,
  });
  app.killProcess();
  return { outboxRows: [...device.rows], outboxFilePaths: [...device.files.keys()] };
}

test('stores the data of the release that RELEASE_NAME names', async () => {
  expect(process.env.RELEASE_NAME ?? '', 'RELEASE_NAME').toMatch(/^[\w.-]+$/);
  const [reader, friend] = [await server.createReader(), await server.createReader()];
  const [bookId] = await createBooks(server, [
    { title: 'Çalıkuşu', authors: ['Reşat Nuri Güntekin'] },
  ]);
  const photo = await uploadPhoto(reader);
  const post = await createPost(reader, { bookId, rating: 4.5, mediaIds: [photo.id] });
  const club = await createClub(reader, [friend]);
  await followUser(friend, reader);
  await createComment(friend, post.id);
  await storeMessage(server, friend, club.channelId);
  await reader.call(shelfRoutes.saveShelfItem, {
    params: { bookId },
    body: { shelf: 'read', dateRead: '2025-01-01', note: 'Özel not' },
  });

  const responses = {};
  for (const [route, id] of [
    [userRoutes.getCurrentUser],
    [postRoutes.getPost, post.id],
    [commentRoutes.listComments, post.id],
    [bookRoutes.getBook, bookId],
    [shelfRoutes.listShelf],
    [clubRoutes.getClub, club.id],
    [messageRoutes.listMessages, club.channelId],
  ]) {
    const input = { params: { id } };
    responses[buildRouteUrl(route, input)] = await reader.call(route, input);
  }
  const { config, photoStorage } = server.context;
  const photoFiles = {};
  for (const key of listFileKeys(photo.id))
    photoFiles[key] = Buffer.from(await photoStorage.readFile(key)).toString('base64');
  const ids = { photoId: photo.id, postId: post.id, bookId, channelId: club.channelId };

  writeRelease(process.env.RELEASE_NAME, {
    databaseDump: execFileSync('pg_dump', [
      '--inserts',
      '--no-owner',
      '--no-acl',
      config.databaseUrl,
    ])
      .toString()
      // psql's commands, and a setting that PostgreSQL 15 lacks.
      .replace(/^(\\(un)?restrict |SET transaction_timeout ).*$/gm, ''),
    photoFiles,
    reader: { id: reader.id, email: reader.email },
    ids,
    responses,
    ...(await queueOfflineWrites(reader.id, ids)),
  });
});
