import {
  catalogRoutes,
  clubReadingRoutes,
  clubRoutes,
  computeRatingAverage,
  pollRoutes,
  shelfRoutes,
  userRoutes,
} from '@derkenar/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createBooks } from '../../../testing/books';
import { getBook, importShelfFile, rateBook, runCatalogJobs } from '../../../testing/catalog';
import { changeMember, createClub } from '../../../testing/clubs';
import { blockUser, listAllItems, setPrivate } from '../../../testing/content';
import { createModerator } from '../../../testing/moderation';
import { finishFanouts } from '../../../testing/fanouts';
import { createTestServer } from '../../../testing/testServer';
import { waitForBlockedQuery } from '../../../testing/waitForBlockedQuery';
import { purgeAccountsJob } from '../../workflows/accountData/purgeAccount';
import { runCuration } from '../../workflows/catalog/mergeBooks';
import { saveModeratedBook } from '../books/curation/editions';
import { setBookHidden } from '../books/unlistedBooks';
import { lockClub } from '../clubs/access';

const server = await createTestServer();

const sumValues = values => values.reduce((sum, value) => sum + value, 0);

const setProgress = (reader, bookId, currentPage, change = {}) =>
  reader.call(shelfRoutes.saveShelfItem, {
    params: { bookId },
    body: { shelf: 'reading', currentPage, ...change },
  });

function getFraction({ shelf, current_page: page, page_count: pageCount }) {
  if (shelf === 'read') return 1;
  return page && pageCount ? Math.min(page / pageCount, 1) : null;
}

/** Computes a club book's progress and ratings from the shelves, without the stored rows. */
async function computeExpected(clubId, bookId) {
  const entries = await server.runSql(
    `SELECT user_id, shelf, rating, current_page, page_count, coalesce(shares_progress, NOT users.is_private) AS is_shared
    FROM memberships JOIN users ON users.id = user_id JOIN shelf_items USING (user_id) JOIN books ON books.id = book_id
    WHERE club_id = $1 AND state = 'active' AND NOT shelf_items.is_private AND work_id = (SELECT work_id FROM books WHERE id = $2)
    ORDER BY rated_at, book_id`,
    [clubId, bookId],
  );
  const getPriority = entry => Number(entry.shelf === 'reading') + getFraction(entry);
  const started = entries
    .filter(entry => entry.is_shared && getFraction(entry))
    .sort((left, right) => getPriority(left) - getPriority(right));
  const rated = entries.filter(entry => entry.rating);
  return {
    fractions: new Map(started.map(entry => [entry.user_id, getFraction(entry)])),
    ratings: [...new Map(rated.map(entry => [entry.user_id, entry.rating])).values()],
  };
}

async function expectExactClubTotals(admin, params) {
  const { currentBookId } = await admin.call(clubRoutes.getClub, { params });
  const { fractions } = await computeExpected(params.id, currentBookId);
  const reading = await admin.call(clubReadingRoutes.getClubReading, { params });
  expect([reading.readerCount, reading.readers.length]).toEqual([fractions.size, fractions.size]);
  expect(reading.averageFraction * fractions.size).toBeCloseTo(
    sumValues([...fractions.values()]),
    4,
  );
  for (const { user, fraction } of reading.readers)
    expect(fraction).toBeCloseTo(fractions.get(user.id), 5);

  for (const item of await listAllItems(admin, clubReadingRoutes.listPastClubBooks, { params })) {
    const { ratings } = await computeExpected(params.id, item.book.id);
    expect(item).toMatchObject({
      ratingCount: ratings.length,
      ratingAverage: computeRatingAverage(sumValues(ratings), ratings.length),
    });
  }
  expect(
    await server.runSql(
      'SELECT id FROM poll_options WHERE vote_count <> (SELECT count(*) FROM poll_votes WHERE option_id = id)',
    ),
  ).toEqual([]);
}

/** Each operation and its relative frequency. One that uses `getOutcome` can be refused. */
const OPERATIONS = {
  setProgress: [
    12,
    ({ reader, bookId, number }) =>
      setProgress(reader, bookId, number, {
        shelf: ['reading', 'reading', 'read', 'want', 'not_finished'][number % 5],
        isPrivate: number % 7 === 0,
      }),
  ],
  rateBook: [8, ({ reader, bookId, number }) => rateBook(reader, bookId, (1 + (number % 10)) / 2)],
  removeRating: [
    2,
    ({ reader, bookId }) => reader.call(shelfRoutes.removeRating, { params: { id: bookId } }),
  ],
  removeEntry: [
    3,
    ({ reader, bookId }) => reader.call(shelfRoutes.removeShelfItem, { params: { bookId } }),
  ],
  changeEdition: [
    4,
    ({ reader, bookId, otherBookId }) =>
      reader.getOutcome(shelfRoutes.changeEdition, {
        params: { bookId },
        body: { editionId: otherBookId },
      }),
  ],
  setPrivate: [3, ({ reader, number }) => setPrivate(reader, number % 2 === 0)],
  setSharing: [
    2,
    ({ reader, club, number }) =>
      reader.getOutcome(clubReadingRoutes.setProgressSharing, {
        params: club,
        body: { sharesProgress: number % 2 === 0 },
      }),
  ],
  joinClub: [5, ({ reader, club }) => reader.getOutcome(clubRoutes.joinClub, { params: club })],
  leaveClub: [2, ({ reader, club }) => reader.getOutcome(clubRoutes.leaveClub, { params: club })],
  changeMember: [
    3,
    ({ admin, reader, club, number }) =>
      changeMember(admin, club, reader, { state: number % 4 ? 'active' : 'removed' }),
  ],
  changeClubBook: [
    2,
    ({ admin, club, bookId }) =>
      admin.call(clubRoutes.updateClub, { params: club, body: { currentBookId: bookId } }),
  ],
  castVote: [
    4,
    ({ reader, club: { poll }, number }) =>
      reader.getOutcome(pollRoutes.castVote, {
        params: poll,
        body: { optionId: poll.options[number % 2].id },
      }),
  ],
  changePageCount: [
    2,
    ({ bookId, number }) =>
      runCuration(server.context, transaction =>
        saveModeratedBook(transaction, bookId, { pageCount: 100 + number }),
      ),
  ],
};

const operationArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(OPERATIONS).map(([name, [weight]]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  readerIndex: fc.nat(2),
  clubIndex: fc.nat(1),
  bookIndex: fc.nat(3),
  number: fc.nat(100),
});

test.each([1, 2])(
  'stored totals equal their rows after concurrent random operations, seed %i',
  async seed => {
    const admin = await createModerator(server);
    const readers = await Promise.all([1, 2, 3].map(() => server.createReader()));
    const author = ['Ali Kaya', 'Veli Demir'][seed - 1];
    const bookIds = await createBooks(
      server,
      ['Dava', 'Dava', 'Şato', 'Şato'].map((title, index) => ({
        title,
        authors: [author],
        year: 2010 + index,
        pageCount: [150, 300, 210, null][index],
      })),
    );
    const clubs = [];
    for (const currentBookId of [bookIds[0], bookIds[2]]) {
      const params = await createClub(admin, readers, { currentBookId });
      const body = { question: 'Hangisi?', options: [{ text: 'Bu' }, { text: 'Şu' }] };
      clubs.push({
        id: params.id,
        poll: await admin.call(pollRoutes.createPoll, { params, body }),
      });
    }

    async function applyOperation({ name, readerIndex, clubIndex, bookIndex, number }) {
      const outcome = await OPERATIONS[name][1]({
        admin,
        number,
        reader: readers[readerIndex],
        club: clubs[clubIndex],
        bookId: bookIds[bookIndex],
        otherBookId: bookIds[bookIndex ^ 1],
      });
      expect(outcome?.status).not.toBe(500);
    }
    async function expectExactTotals() {
      await runCatalogJobs(server);
      await finishFanouts(server);
      await Promise.all(clubs.map(club => expectExactClubTotals(admin, club)));
    }
    const getWorkId = async index => (await getBook(admin, bookIds[index])).workId;
    const mergeRecords = (kind, sourceId, targetId) =>
      admin.call(catalogRoutes.mergeDuplicates, { body: { kind, sourceId, targetId } });
    const batches = fc.sample(fc.array(operationArbitrary, { minLength: 4, maxLength: 6 }), {
      seed,
      numRuns: 25,
      unbiased: true,
    });

    for (const applyRareOperation of [
      async () => mergeRecords('work', await getWorkId(2), await getWorkId(0)),
      async () =>
        admin.call(catalogRoutes.splitWork, {
          params: { id: await getWorkId(0) },
          body: { bookIds: bookIds.slice(2) },
        }),
      () => mergeRecords('edition', bookIds[0], bookIds[1]),
      () => mergeRecords('edition', bookIds[2], bookIds[1]),
      () => readers[0].call(userRoutes.deleteAccount),
    ]) {
      for (const batch of batches.splice(0, 5)) {
        await Promise.all(batch.map(applyOperation));
        await expectExactTotals();
      }
      await applyRareOperation();
      await expectExactTotals();
    }
  },
);

async function createReadingClub(title) {
  const [admin, member] = await Promise.all([server.createReader(), server.createReader()]);
  const [bookId] = await createBooks(server, [{ title, authors: ['Ayşe Kaya'], pageCount: 100 }]);
  const params = await createClub(admin, [member], { currentBookId: bookId });
  await finishFanouts(server);
  const getReading = reader => reader.call(clubReadingRoutes.getClubReading, { params });
  return { admin, member, bookId, params, getReading };
}

test('a privacy change locks the club before the reader, as a membership change does', async () => {
  const { member, params } = await createReadingClub('Kilit');
  const { privacyChange } = await server.context.database.runTransaction(async transaction => {
    await lockClub(transaction, member, params.id);
    const pendingChange = member.call(userRoutes.updateSettings, { body: { isPrivate: true } });
    await waitForBlockedQuery(server);
    await expect(
      server.runSql('select from users where id = $1 for share nowait', [member.id]),
    ).resolves.toHaveLength(1);
    return { privacyChange: pendingChange };
  });
  expect(await privacyChange).toMatchObject({ isPrivate: true });
});

test('counts an imported entry, until its book is hidden', async () => {
  const { admin, member, bookId, getReading } = await createReadingClub('Huzur');
  await importShelfFile(server, member, 'Title,Author,Exclusive Shelf\nHuzur,Ayşe Kaya,read\n');
  expect(await getReading(admin)).toMatchObject({ readerCount: 1, averageFraction: 1 });
  await server.runSql('UPDATE books SET is_listed = false WHERE id = $1', [bookId]);
  await server.context.database.runTransaction(transaction =>
    setBookHidden(transaction, { id: bookId, isHidden: true }),
  );
  expect(await getReading(admin)).toMatchObject({ readerCount: 0, averageFraction: null });
});

test('omits a blocked member from the list, and a private entry from every figure', async () => {
  const { admin, member, bookId, getReading } = await createReadingClub('Aylak Adam');
  await setProgress(member, bookId, 40);
  await setProgress(admin, bookId, 80, { isPrivate: true });
  await blockUser(member, admin);
  expect(await getReading(admin)).toMatchObject({ averageFraction: 0.4, readers: [] });
  expect(await getReading(member)).toMatchObject({
    averageFraction: 0.4,
    readers: [{ user: { id: member.id } }],
  });
});

test('a closed poll keeps a deleted member’s vote until the purge', async () => {
  const { admin, member, params } = await createReadingClub('Tutunamayanlar');
  const poll = await admin.call(pollRoutes.createPoll, {
    params,
    body: { question: 'Hangisi?', options: [{ text: 'Bu' }, { text: 'Şu' }] },
  });
  const getVoteCount = async () =>
    (await admin.call(pollRoutes.getPoll, { params: poll })).options[0].voteCount;
  await member.call(pollRoutes.castVote, { params: poll, body: { optionId: poll.options[0].id } });
  await admin.call(pollRoutes.closePoll, { params: poll });
  await member.call(userRoutes.deleteAccount);
  expect(await getVoteCount()).toBe(1);
  await server.runSql("UPDATE accounts SET deleted_at = '2020-01-01' WHERE id = $1", [member.id]);
  await purgeAccountsJob.run(server.context);
  expect(await getVoteCount()).toBe(0);
});

test('computes the totals of a new book from its members’ shelf entries', async () => {
  const { admin, member, params, getReading } = await createReadingClub('Yaban');
  const [currentBookId] = await createBooks(server, [{ title: 'Sinekli Bakkal', pageCount: 200 }]);
  await setProgress(member, currentBookId, 50);
  await setProgress(await server.createReader(), currentBookId, 200);
  await admin.call(clubRoutes.updateClub, { params, body: { currentBookId } });
  await finishFanouts(server);
  expect(await getReading(admin)).toMatchObject({ readerCount: 1, averageFraction: 0.25 });
});
