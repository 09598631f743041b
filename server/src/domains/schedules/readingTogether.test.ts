import {
  clubReadingRoutes,
  clubRoutes,
  conversationRoutes,
  messageRoutes,
  notificationRoutes,
  pollRoutes,
  postRoutes,
  shelfRoutes,
  spoilerRoutes,
} from '@derkenar/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { createBooks } from '../../../testing/books';
import { createClub, storeMessage } from '../../../testing/clubs';
import { createComment, createPost, setPrivate } from '../../../testing/content';
import { createTestServer } from '../../../testing/testServer';
import { scheduleJobs } from './jobs';

const server = await createTestServer();
const [bookId, longEditionId, nextBookId] = await createBooks(server, [
  { title: 'Dava', authors: ['Franz Kafka'], year: 2010, pageCount: 200 },
  { title: 'Dava', authors: ['Franz Kafka'], year: 2020, pageCount: 400 },
  { title: 'Şato' },
]);
let admin, member, third, params;

beforeEach(async () => {
  [admin, member, third] = await Promise.all([1, 2, 3].map(() => server.createReader()));
  params = await createClub(admin, [member, third], { currentBookId: bookId });
});

const setProgress = (reader, id, currentPage) =>
  reader.call(shelfRoutes.saveShelfItem, {
    params: { bookId: id },
    body: { shelf: 'reading', currentPage },
  });
const listMessages = async () =>
  (await member.call(messageRoutes.listMessages, { params: { id: params.channelId } })).items;

describe('spoilers', () => {
  test('store the writer’s own edition, and refuse a page past its end', async () => {
    await setProgress(member, longEditionId, 300);
    const { spoiler } = await storeMessage(server, member, params.channelId, { spoilerPage: 300 });
    expect(spoiler).toMatchObject({ bookId: longEditionId, page: 300, fraction: 0.75 });
    expect(
      (await member.call(spoilerRoutes.getWorkProgress, { params: { id: spoiler.workId } }))
        .progress,
    ).toMatchObject({ currentPage: 300, hasFinished: false });
    await expect(createPost(admin, { bookId, spoilerPage: 300 })).rejects.toThrow('200 sayfa');
  });

  test('keep their text out of notifications, previews and quotes', async () => {
    const input = { text: `@${admin.handle} Katil uşak`, spoilerPage: 150 };
    await createPost(member, input);
    await createComment(member, (await createPost(admin, { bookId })).id, input);
    const message = await storeMessage(server, member, params.channelId, input);
    const { items } = await admin.call(notificationRoutes.listNotifications);
    expect([message.text, items.map(item => item.excerpt)]).toEqual([
      input.text,
      [null, null, null],
    ]);
    expect(
      (await admin.call(conversationRoutes.listChannels, { params })).items[0].lastMessage,
    ).toMatchObject({ text: '', isSpoiler: true });
    expect(
      (await storeMessage(server, admin, params.channelId, { replyToId: message.id })).replyTo,
    ).toMatchObject({ text: '', isSpoiler: true });
  });
});

test('publishes and edits a quotation without a text of its own', async () => {
  const post = await createPost(member, {
    text: '',
    bookId,
    quotation: { text: 'Biri iftira atmış olmalıydı', page: 1 },
  });
  const body = {
    text: '',
    quotation: { text: 'Biri iftira etmiş olmalıydı', page: 7 },
    isSpoiler: true,
  };
  await member.call(postRoutes.editPost, { params: post, body });
  expect(
    (await admin.call(postRoutes.listBookQuotations, { params: { id: longEditionId } })).items,
  ).toMatchObject([{ kind: 'quotation', quotation: body.quotation, spoiler: { page: null } }]);
  expect(
    await member.getOutcome(postRoutes.editPost, { params: await createPost(member), body }),
  ).toMatchObject({ status: 422 });
});

test('counts one changeable vote for each member until the poll closes', async () => {
  const poll = await admin.call(pollRoutes.createPoll, {
    params,
    body: { question: 'Sıradaki?', options: [{ bookId: nextBookId }, { text: 'Ara verelim' }] },
  });
  const castVote = (reader, index) =>
    reader.getOutcome(pollRoutes.castVote, {
      params: poll,
      body: { optionId: poll.options[index].id },
    });
  await Promise.all([
    castVote(member, 1),
    castVote(member, 1),
    castVote(admin, 0),
    castVote(third, 1),
  ]);
  await castVote(member, 0);
  await third.call(clubRoutes.leaveClub, { params });
  expect((await admin.call(pollRoutes.closePoll, { params: poll })).options).toMatchObject([
    { voteCount: 2 },
    { voteCount: 0 },
  ]);
  expect(await castVote(member, 1)).toMatchObject({ status: 422, code: 'poll_closed' });
  expect(await listMessages()).toMatchObject([{ pollId: poll.id }]);
  expect((await member.call(notificationRoutes.listNotifications)).items).toMatchObject([
    { type: 'club_poll' },
  ]);
});

describe('schedules', () => {
  const first = { firstPage: 1, lastPage: 100, dueOn: '2099-01-01' };
  const saveSchedule = second =>
    admin.getOutcome(clubReadingRoutes.saveSchedule, {
      params,
      body: {
        sections: [first, { firstPage: 101, lastPage: 200, dueOn: '2099-01-08', ...second }],
      },
    });

  test.each([{ firstPage: 100 }, { lastPage: 201 }, { dueOn: '2098-01-01' }])(
    'refuse a second section with %j',
    async change => {
      expect(Object.keys((await saveSchedule(change)).fields)).toEqual([
        `sections.1.${Object.keys(change)[0]}`,
      ]);
    },
  );

  test('announce a due section once', async () => {
    await saveSchedule();
    await server.runSql('UPDATE schedule_sections SET announce_at = now() WHERE first_page = 1');
    await Promise.all([1, 2].map(() => scheduleJobs[0].run(server.context)));
    expect(await listMessages()).toMatchObject([
      { text: expect.stringContaining('1–100'), sharedBook: { id: bookId } },
    ]);
  });
});

test('averages shared progress across editions, and hides a private account’s by default', async () => {
  await Promise.all([
    setProgress(admin, bookId, 50),
    setProgress(member, longEditionId, 300),
    setProgress(third, bookId, 200),
    setPrivate(third),
  ]);
  expect(await admin.call(clubReadingRoutes.getClubReading, { params })).toMatchObject({
    averageFraction: 0.5,
    readerCount: 2,
  });
  expect(
    await member.call(clubReadingRoutes.setProgressSharing, {
      params,
      body: { sharesProgress: false },
    }),
  ).toMatchObject({ readers: [{ user: { id: admin.id }, fraction: 0.25 }] });
});

test('moves a replaced book to the history with its members’ average, and ends the new one’s nomination', async () => {
  for (const reader of [member, third])
    await reader.call(pollRoutes.nominateBook, { params: { id: params.id, bookId: nextBookId } });
  expect((await admin.call(pollRoutes.listNominations, { params })).items).toMatchObject([
    { nominatedBy: { id: member.id } },
  ]);
  for (const [reader, id, rating] of [
    [admin, bookId, 5],
    [member, longEditionId, 4],
    [await server.createReader(), bookId, 1],
  ]) {
    await reader.call(shelfRoutes.rateBook, { params: { id }, body: { rating } });
  }
  await admin.call(clubRoutes.updateClub, { params, body: { currentBookId: nextBookId } });
  expect((await third.call(clubReadingRoutes.listPastClubBooks, { params })).items).toMatchObject([
    { book: { id: bookId }, ratingAverage: 4.5, ratingCount: 2 },
  ]);
  expect((await admin.call(pollRoutes.listNominations, { params })).items).toEqual([]);
});
