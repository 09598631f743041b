import { conversationRoutes, shelfRoutes } from '@derkenar/contract';
import { createClub, createEvent, storeMessage } from '@derkenar/server/testing/clubs';
import { createComment, createPost, setPrivate } from '@derkenar/server/testing/content';
import { uploadPhoto } from '@derkenar/server/testing/photos';
import type { TestServer } from '@derkenar/server/testing/testServer';

/** Part of every private value that `createForeignData` stores. */
export const PRIVATE_TEXT = 'mahremkayit';

/** Stores private items of readers who take no part in the requests, and returns their ids. */
export async function createForeignData(server: TestServer, bookId: string) {
  const [reader, friend] = [await server.createReader(), await server.createReader()];
  const text = PRIVATE_TEXT;
  await setPrivate(reader);
  await server.runSql('UPDATE accounts SET email = $2 WHERE id = $1', [
    reader.id,
    `${text}@example.com`,
  ]);
  await reader.call(shelfRoutes.saveShelfItem, {
    params: { bookId },
    body: { shelf: 'read', note: text },
  });
  const photo = await uploadPhoto(reader);
  const post = await createPost(reader, { text, bookId, rating: 4, mediaIds: [photo.id] });
  const club = await createClub(reader, [], { joinMode: 'approval' });
  const conversation = await reader.call(conversationRoutes.openConversation, {
    body: { userId: friend.id },
  });
  return [
    ...[reader, photo, post, club, { id: club.channelId }, conversation],
    await createComment(reader, post.id, { text }),
    await createPost(reader, { text, clubId: club.id }),
    await createEvent(reader, club, 10, { mode: 'in_person', place: text }),
    await storeMessage(server, reader, club.channelId, { text }),
    await storeMessage(server, reader, conversation.id, { text }),
  ].map(item => item.id);
}
