import {
  clubRoutes,
  commentRoutes,
  conversationRoutes,
  MESSAGE_PAGE_SIZE,
  messageRoutes,
  notificationRoutes,
  shelfRoutes,
  spoilerRoutes,
} from '@derkenar/contract';
import { beforeEach, expect, test } from 'vitest';
import { createBooks } from '../../../testing/books';
import { createClub, storeMessage } from '../../../testing/clubs';
import { createComment, createPost } from '../../../testing/content';
import { createTestServer } from '../../../testing/testServer';

const server = await createTestServer();
const [bookId, longEditionId, nextBookId] = await createBooks(server, [
  { title: 'Dava', authors: ['Franz Kafka'], year: 2010, pageCount: 200 },
  { title: 'Dava', authors: ['Franz Kafka'], year: 2020, pageCount: 400 },
  { title: 'Şato' },
]);
let admin, member, params;

beforeEach(async () => {
  [admin, member] = await Promise.all([server.createReader(), server.createReader()]);
  params = await createClub(admin, [member], { currentBookId: bookId });
});

const setProgress = (reader, id, currentPage) =>
  reader.call(shelfRoutes.saveShelfItem, {
    params: { bookId: id },
    body: { shelf: 'reading', currentPage },
  });

test('a mark stores the writer’s own edition, and refuses a page past its end', async () => {
  await setProgress(member, longEditionId, 300);
  const { spoiler } = await storeMessage(server, member, params.channelId, { spoilerPage: 300 });
  expect(spoiler).toMatchObject({ bookId: longEditionId, page: 300, fraction: 0.75 });
  expect(
    (await member.call(spoilerRoutes.getWorkProgress, { params: { id: spoiler.workId } })).progress,
  ).toMatchObject({ currentPage: 300, hasFinished: false });
  await expect(createPost(admin, { bookId, spoilerPage: 300 })).rejects.toThrow('200 sayfa');
});

test('notifications and previews omit marked text, and a quote carries its mark', async () => {
  const input = { text: `@${admin.handle} Katil uşak`, spoilerPage: 150 };
  await createPost(member, input);
  await createComment(member, (await createPost(admin, { bookId })).id, input);
  const message = await storeMessage(server, member, params.channelId, input);
  const { items } = await admin.call(notificationRoutes.listNotifications);
  expect([message.text, items.map(item => item.excerpt)]).toEqual([input.text, [null, null, null]]);
  expect(
    (await admin.call(conversationRoutes.listChannels, { params })).items[0].lastMessage,
  ).toMatchObject({ text: '', isSpoiler: true });
  expect(
    (await storeMessage(server, admin, params.channelId, { replyToId: message.id })).replyTo,
  ).toMatchObject({ text: input.text, isSpoiler: true, spoiler: message.spoiler });
});

test('chat search skips a message while it is masked, in the items and in the cursor', async () => {
  const sendText = (input = {}) =>
    storeMessage(server, member, params.channelId, { text: 'Katil uşak', ...input });
  const searchText = reader =>
    reader.call(messageRoutes.searchMessages, {
      params: { id: params.channelId },
      query: { q: 'katil' },
    });
  const unmarked = await sendText();
  const marked = await sendText({ spoilerPage: 150 });
  for (let count = 0; count <= MESSAGE_PAGE_SIZE; count += 1) await sendText({ isSpoiler: true });

  await setProgress(admin, longEditionId, 299);
  expect(await searchText(admin)).toMatchObject({ items: [{ id: unmarked.id }], nextCursor: null });
  await setProgress(admin, longEditionId, 300);
  expect((await searchText(admin)).items).toMatchObject([{ id: marked.id }, { id: unmarked.id }]);
  expect((await searchText(member)).items).toHaveLength(MESSAGE_PAGE_SIZE);
});

test('an edit adds, keeps and removes the mark of a message, in the club’s book at the time of sending', async () => {
  const message = await storeMessage(server, member, params.channelId);
  await admin.call(clubRoutes.updateClub, { params, body: { currentBookId: nextBookId } });
  const editMessage = body => member.call(messageRoutes.editMessage, { params: message, body });
  const spoiler = { bookId, page: 50, fraction: 0.25 };
  expect(await editMessage({ spoilerPage: 50 })).toMatchObject({ text: message.text, spoiler });
  expect(await editMessage({ text: 'Yeni' })).toMatchObject({ text: 'Yeni', spoiler });
  await expect(editMessage({ spoilerPage: 201 })).rejects.toThrow('200 sayfa');
  expect(await editMessage({ isSpoiler: false })).toMatchObject({
    spoiler: null,
    spoilerPage: null,
  });
});

test('an edit adds, keeps and removes the mark of a comment', async () => {
  const comment = await createComment(member, (await createPost(admin, { bookId })).id);
  const editComment = async mark =>
    (
      await member.call(commentRoutes.editComment, {
        params: comment,
        body: { text: comment.text, ...mark },
      })
    ).spoiler;
  expect(await editComment({ spoilerPage: 50 })).toMatchObject({ bookId, fraction: 0.25 });
  expect((await admin.call(notificationRoutes.listNotifications)).items).toMatchObject([
    { excerpt: null },
  ]);
  expect(await editComment({})).toMatchObject({ page: 50 });
  expect(await editComment({ isSpoiler: false })).toBeNull();
});
