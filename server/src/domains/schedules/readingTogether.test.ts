import {
  clubReadingRoutes,
  clubRoutes,
  eventRoutes,
  messageRoutes,
  moderationRoutes,
  notificationRoutes,
  pollRoutes,
  postRoutes,
  shelfRoutes,
  userRoutes,
} from '@derkenar/contract';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createBooks } from '../../../testing/books';
import { buildEventInput, createClub, createEvent } from '../../../testing/clubs';
import { createPost, setPrivate } from '../../../testing/content';
import { finishFanouts } from '../../../testing/fanouts';
import { createTestServer } from '../../../testing/testServer';
import { EXPORT_FILES } from '../../workflows/accountData/exportFiles';
import { purgeAccountsJob } from '../../workflows/accountData/purgeAccount';
import { announceSectionsJob } from './jobs';
import * as service from './service';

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
  await finishFanouts(server);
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

describe('a poll', () => {
  const createPoll = (option = { bookId: nextBookId }) =>
    admin.call(pollRoutes.createPoll, {
      params,
      body: { question: 'Sıradaki?', options: [{ text: 'Ara verelim' }, option] },
    });
  const listPolls = async () => (await member.call(pollRoutes.listPolls, { params })).items;

  test('is reported, hidden and deleted with its message, which cannot be edited', async () => {
    const poll = await createPoll();
    const [message] = await listMessages();
    expect(
      await admin.getOutcome(messageRoutes.editMessage, {
        params: message,
        body: { text: 'Yeni' },
      }),
    ).toMatchObject({ status: 403 });
    await member.call(moderationRoutes.createReport, {
      body: { targetType: 'message', targetId: message.id, reason: 'spam' },
    });
    await server.runSql("UPDATE users SET role = 'moderator' WHERE id = $1", [third.id]);
    const [report] = (await third.call(moderationRoutes.listCases)).items;
    expect(report.snapshot.text).toBe('Sıradaki?\nAra verelim');
    await third.call(moderationRoutes.decideCase, { params: report, body: { action: 'hide' } });
    expect(await listPolls()).toEqual([]);
    await third.call(moderationRoutes.undoDecision, { params: report });
    expect(await listPolls()).toMatchObject([{ id: poll.id }]);
    await admin.call(messageRoutes.deleteMessage, { params: message });
    expect(await member.getOutcome(pollRoutes.getPoll, { params: poll })).toMatchObject({
      status: 404,
    });
  });

  test('refuses a date option in the past', async () => {
    await expect(createPoll({ startsAt: '2020-01-01T17:00:00Z' })).rejects.toThrow(
      'İleri bir zaman',
    );
  });

  describe('with a date option', () => {
    const startsAt = '2099-01-01T17:00:00.000Z';

    async function createOptionEvent(poll) {
      const { options } = await admin.call(pollRoutes.createPollEvent, {
        params: poll,
        body: { optionId: poll.options[1].id },
      });
      return member.call(eventRoutes.getEvent, { params: { id: options[1].eventId } });
    }

    test('creates one event for concurrent requests, and another after its cancellation', async () => {
      const poll = await createPoll({ startsAt });
      const [event] = await Promise.all([createOptionEvent(poll), createOptionEvent(poll)]);
      expect((await member.call(eventRoutes.listClubEvents, { params })).items).toMatchObject([
        {
          title: 'Dava buluşması',
          startsAt,
          endsAt: '2099-01-01T18:30:00.000Z',
          mode: 'in_person',
          book: { id: bookId },
        },
      ]);
      await admin.call(eventRoutes.cancelEvent, { params: event });
      expect((await createOptionEvent(poll)).status).toBe('scheduled');
    });

    test('creates an online first event in a club that meets online', async () => {
      await admin.call(clubRoutes.updateClub, { params, body: { meetsOnline: true } });
      expect((await createOptionEvent(await createPoll({ startsAt }))).mode).toBe('online');
    });

    async function listNotifiedTitles() {
      await finishFanouts(server);
      const { items } = await member.call(notificationRoutes.listNotifications);
      return items.filter(item => item.event).map(item => item.event.title);
    }

    const expireDelay = event =>
      server.runSql(
        `UPDATE fanouts SET due_at = due_at - interval '5 minutes' WHERE subject_id = $1`,
        [event.id],
      );

    test.each([
      ['five minutes', expireDelay, ['Dava buluşması']],
      [
        'an edit',
        event =>
          admin.call(eventRoutes.updateEvent, {
            params: event,
            body: { ...event, title: 'Kafka' },
          }),
        ['Kafka'],
      ],
      [
        'a new place',
        event =>
          admin.call(eventRoutes.updateEvent, { params: event, body: { ...event, place: 'Moda' } }),
        ['Dava buluşması'],
      ],
      [
        'a cancellation',
        event => admin.call(eventRoutes.cancelEvent, { params: event }).then(expireDelay),
        [],
      ],
    ])('delays the event’s notice until %s', async (_name, endDelay, expectedTitles) => {
      const event = await createOptionEvent(await createPoll({ startsAt }));
      expect(await listNotifiedTitles()).toEqual([]);
      await endDelay(event);
      await expect.poll(listNotifiedTitles, { timeout: 20_000 }).toEqual(expectedTitles);
    });

    test('notifies at once of an event that starts within an hour', async () => {
      await createOptionEvent(await createPoll({ startsAt: buildEventInput(30).startsAt }));
      expect(await listNotifiedTitles()).toEqual(['Dava buluşması']);
    });

    test('copies the mode, place and length of the last planned event', async () => {
      const venue = { mode: 'in_person', place: 'Moda Sahnesi' };
      const input = buildEventInput(10, venue);
      await createEvent(admin, params, 10, {
        ...input,
        endsAt: new Date(Date.parse(input.startsAt) + 45 * 60_000).toISOString(),
      });
      await admin.call(eventRoutes.startMeetingNow, {
        params,
        body: { idempotencyKey: randomUUID(), title: 'Şimdi' },
      });
      expect(await createOptionEvent(await createPoll({ startsAt }))).toMatchObject({
        ...venue,
        endsAt: '2099-01-01T17:45:00.000Z',
      });
    });

    test('creates no event for a past date or an option without one', async () => {
      const poll = await createPoll({ startsAt });
      await server.runSql("UPDATE poll_options SET starts_at = '2020-01-01' WHERE id = $1", [
        poll.options[1].id,
      ]);
      for (const { id: optionId } of poll.options) {
        expect(
          await admin.getOutcome(pollRoutes.createPollEvent, { params: poll, body: { optionId } }),
        ).toMatchObject({ status: 422 });
      }
    });
  });

  test('is exported with its books, and purged with its author', async () => {
    const poll = await createPoll();
    await member.call(pollRoutes.castVote, {
      params: poll,
      body: { optionId: poll.options[1].id },
    });
    const option = { book: { title: 'Şato' } };
    expect(await server.runSql(EXPORT_FILES.votes, [member.id])).toMatchObject([{ option }]);
    expect(await server.runSql(EXPORT_FILES.polls, [admin.id])).toMatchObject([
      { options: [{ text: 'Ara verelim' }, option] },
    ]);
    await admin.call(userRoutes.deleteAccount);
    await server.runSql("UPDATE accounts SET deleted_at = '2020-01-01' WHERE id = $1", [admin.id]);
    await purgeAccountsJob.run(server.context);
    expect(await listPolls()).toEqual([]);
    expect(
      await server.runSql('SELECT text FROM poll_options WHERE poll_id = $1', [poll.id]),
    ).toEqual([]);
  });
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

  test('are removed with their past book, and never with the current one', async () => {
    await saveSchedule();
    const [{ id: entryId }] = await server.runSql('SELECT id FROM club_books WHERE club_id = $1', [
      params.id,
    ]);
    const removeEntry = () =>
      admin.call(clubReadingRoutes.removePastClubBook, { params: { id: params.id, entryId } });
    await removeEntry();
    expect((await admin.call(clubReadingRoutes.getClubReading, { params })).sections).toHaveLength(
      2,
    );
    await admin.call(clubRoutes.updateClub, { params, body: { currentBookId: nextBookId } });
    await removeEntry();
    expect((await member.call(clubReadingRoutes.listPastClubBooks, { params })).items).toEqual([]);
  });

  test('announce a section that is saved late on its due date, once, and none that was due earlier', async () => {
    const sections = [
      { ...first, dueOn: '2020-01-01' },
      { firstPage: 101, lastPage: 200, dueOn: '2020-01-02' },
    ];
    // With pg_catalog last in search_path, this function replaces now() in the saving transaction.
    await server.runSql(`CREATE SCHEMA fixed_clock;
      CREATE FUNCTION fixed_clock.now() RETURNS timestamptz RETURN timestamptz '2020-01-02 23:30+03'`);
    const runTransaction = callback =>
      server.context.database.runTransaction(async transaction => {
        await transaction.query({
          text: 'SET LOCAL search_path = fixed_clock, public, pg_catalog',
        });
        return callback(transaction);
      });
    const context = { ...server.context, database: { runTransaction } };

    for (let count = 0; count < 2; count += 1) {
      await service.saveSchedule(context, { id: admin.id, status: 'active' }, params.id, {
        sections,
      });
      await announceSectionsJob.run(server.context);
    }
    expect(await listMessages()).toMatchObject([{ text: expect.stringContaining('101–200') }]);
    expect(
      await server.runSql('SELECT FROM graphile_worker.jobs WHERE task_identifier = $1', [
        announceSectionsJob.name,
      ]),
    ).toHaveLength(1);
  });

  test('announce a due section once', async () => {
    await saveSchedule();
    await server.runSql('UPDATE schedule_sections SET announce_at = now() WHERE first_page = 1');
    await Promise.all([1, 2].map(() => announceSectionsJob.run(server.context)));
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

test('withdraws the nomination of a book that was restricted since', async () => {
  const [restrictedId] = await createBooks(server, [{ title: 'Amerika' }]);
  const nomination = { params: { id: params.id, bookId: restrictedId } };
  await member.call(pollRoutes.nominateBook, nomination);
  await server.runSql(`UPDATE books SET restriction = 'rejection' WHERE id = $1`, [restrictedId]);
  await member.call(pollRoutes.withdrawNomination, nomination);
  expect(await server.runSql('SELECT FROM nominations WHERE book_id = $1', [restrictedId])).toEqual(
    [],
  );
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
  await finishFanouts(server);
  expect((await third.call(clubReadingRoutes.listPastClubBooks, { params })).items).toMatchObject([
    { book: { id: bookId }, ratingAverage: 4.5, ratingCount: 2 },
  ]);
  expect((await admin.call(pollRoutes.listNominations, { params })).items).toEqual([]);
});

test('refuses a quotation from a page past the end of the book', async () => {
  await expect(
    createPost(member, { bookId, quotation: { text: 'Bir satır', page: 201 } }),
  ).rejects.toThrow('200 sayfa');
});
