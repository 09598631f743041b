import type { Viewer } from '@derkenar/server/core/session';
import { requireBook } from '@derkenar/server/domains/books/lookup';
import { refreshClubBookTotals } from '@derkenar/server/domains/clubTotals/service';
import { setBookNominated } from '@derkenar/server/domains/polls/nominations';
import { castVote, createPoll } from '@derkenar/server/domains/polls/service';
import { saveSchedule } from '@derkenar/server/domains/schedules/service';
import { saveShelfItem } from '@derkenar/server/domains/shelves/service';
import { upsertGoal } from '@derkenar/server/domains/statistics/queries';
import { listClubMemberIds } from '@derkenar/server/policy/clubRecipients';
import { readSampleReaders, readSampleReading } from './sampleData';
import { getRequired, type SeedState } from './seedState';
import { MINUTES_PER_DAY, type TimelineEvent } from './timeline';

const DAYS_PER_PAST_BOOK = 12;
const POLL_DAY_COUNT = 3;
const FRACTIONS_READ = [0.55, 0.18, 0.72];

function getInstant(daysFromNow: number): string {
  return new Date(Date.now() + daysFromNow * MINUTES_PER_DAY * 60_000).toISOString();
}

/** Goals, a page for each book on Reading, and one club's past books, schedule, nominations and poll. */
export function listReadingEvents(state: SeedState): TimelineEvent[] {
  const { context, transaction } = state;
  const { goals, club } = readSampleReading();
  const getViewer = (handle: string): Viewer => getRequired(state.viewersByHandle, handle);
  const getBookId = (isbn13: string): string => getRequired(state.bookIdsByIsbn, isbn13);

  async function seedOwnReading(): Promise<void> {
    for (const [handle, bookCount] of Object.entries(goals)) {
      await upsertGoal(transaction, {
        userId: getViewer(handle).id,
        year: new Date().getFullYear(),
        bookCount,
      });
    }
    for (const reader of readSampleReaders()) {
      for (const [index, { isbn13, shelf }] of reader.shelf.entries()) {
        if (shelf !== 'reading') continue;
        const { id, pageCount } = await requireBook(transaction, getBookId(isbn13));
        const currentPage = Math.round(
          (pageCount ?? 0) * (FRACTIONS_READ[index % FRACTIONS_READ.length] ?? 0),
        );
        await saveShelfItem(context, getViewer(reader.handle), id, { shelf, currentPage });
      }
    }
    for (const { handle, isbn13, currentPage } of club.progress) {
      const startedOn = getInstant(-DAYS_PER_PAST_BOOK).slice(0, 10);
      await saveShelfItem(context, getViewer(handle), getBookId(isbn13), {
        shelf: 'reading',
        startedOn,
        currentPage,
      });
    }
  }

  async function seedClubMonth(): Promise<void> {
    const admin = getViewer(club.admin);
    const { rows } = await transaction.query({
      text: `SELECT club_id AS "clubId", channel.id AS "channelId"
        FROM conversations AS channel JOIN clubs ON clubs.id = club_id
        WHERE clubs.created_by = $1 AND channel.name = $2`,
      values: [admin.id, club.channel],
    });
    const { clubId, channelId } = rows[0] as { clubId: string; channelId: string };
    const memberIds = await listClubMemberIds(transaction, clubId);
    for (const [index, isbn13] of club.pastIsbns.entries()) {
      const finishDay = (index - club.pastIsbns.length) * DAYS_PER_PAST_BOOK;
      const inserted = await transaction.query({
        text: 'INSERT INTO club_books (club_id, book_id, started_at, finished_at) VALUES ($1, $2, $3, $4) RETURNING id',
        values: [
          clubId,
          getBookId(isbn13),
          getInstant(finishDay - DAYS_PER_PAST_BOOK),
          getInstant(finishDay),
        ],
      });
      const clubBookId = (inserted.rows[0] as { id: string }).id;
      await refreshClubBookTotals(transaction, clubBookId, memberIds);
    }
    await saveSchedule(context, admin, clubId, {
      channelId,
      sections: club.sections.map(section => ({
        ...section,
        dueOn: getInstant(section.daysFromNow).slice(0, 10),
      })),
    });
    for (const { handle, isbn13 } of club.nominations) {
      await setBookNominated(
        context,
        getViewer(handle),
        { id: clubId, bookId: getBookId(isbn13) },
        true,
      );
    }
    const poll = await createPoll(context, admin, clubId, {
      channelId,
      question: club.question,
      options: club.nominations.map(({ isbn13 }) => ({ bookId: getBookId(isbn13) })),
      closesAt: getInstant(POLL_DAY_COUNT),
    });
    for (const [index, option] of poll.options.entries()) {
      for (const handle of club.nominations[index]?.voters ?? [])
        await castVote(context, getViewer(handle), poll.id, option.id);
    }
  }

  return [
    { minutesAgo: 90, run: seedOwnReading },
    { minutesAgo: 20, run: seedClubMonth },
  ];
}
