import type { ClubReading, Locale, ScheduleSection } from '@derkenar/contract';
import { sql, type RawBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { PAGE_QUERY_LIMIT } from '../../core/pagination';
import {
  db,
  defineOptionalRowQuery,
  defineQuery,
  defineRowQuery,
  type Params,
} from '../../core/query';
import type { Viewer } from '../../core/session';
import { TURKEY_TIME_ZONE } from '../../core/timeZone';
import { isProgressShared } from '../../policy/clubVisibility';
import { getUserSummaryFields } from '../../policy/userSummary';
import { isUserVisible, type IdExpression } from '../../policy/visibility';
import { selectBookSummary } from '../books/fields';
import { defineRatedQuery } from '../books/ratedQuery';

const MAX_LISTED_READERS = 50;

const sectionObject = sql<ScheduleSection>`json_build_object('firstPage', first_page, 'lastPage', last_page, 'dueOn', due_on)`;

function getCurrentClubBookId(clubId: IdExpression): RawBuilder<string> {
  return sql`(select id from club_books where club_id = ${clubId} and finished_at is null)`;
}

export const selectClubReading = defineRowQuery(
  ({ viewerId, clubId }: Params<{ viewerId: string; clubId: string }>) => sql<ClubReading>`
    with current_book as materialized (select ${getCurrentClubBookId(clubId)} as id)
    select
      to_json(array(
        select ${sectionObject} from schedule_sections where club_book_id = current_book.id order by first_page
      )) as sections,
      (select min(channel_id) from schedule_sections where club_book_id = current_book.id) as "channelId",
      (fraction_sum / nullif(fraction_count, 0))::float8 as "averageFraction",
      coalesce(fraction_count, 0) as "readerCount",
      to_json(array(
        select json_build_object('fraction', fraction, 'user', ${jsonBuildObject(getUserSummaryFields('users', viewerId))})
        from club_book_readers as reader
        cross join lateral (select * from users where users.id = reader.user_id limit 1) as users
        where reader.club_book_id = current_book.id and fraction is not null and ${isUserVisible(viewerId, 'users')}
        order by fraction desc, reader.user_id limit ${MAX_LISTED_READERS}
      )) as readers,
      ${isProgressShared(viewerId, clubId)} as "sharesProgress"
    from current_book left join club_book_totals on club_book_id = current_book.id`,
);

export const selectPastBookPage = defineRatedQuery(
  ({ clubId, beforeId }: Params<{ clubId: string; beforeId: string }>) =>
    db
      .selectFrom('club_books')
      .leftJoin('club_book_totals as total', 'total.club_book_id', 'club_books.id')
      .select([
        'id',
        'id as cursorId',
        'started_at as startedAt',
        sql<string>`finished_at`.as('finishedAt'),
        selectBookSummary(sql`club_books.book_id`)
          .$notNull()
          .as('book'),
        sql<number>`coalesce(total.rating_sum, 0)`.as('ratingSum'),
        sql<number>`coalesce(total.rating_count, 0)`.as('ratingCount'),
      ])
      .where('club_id', '=', clubId)
      .where('finished_at', 'is not', null)
      .where('id', '<', beforeId)
      .orderBy('club_books.id', 'desc')
      .limit(PAGE_QUERY_LIMIT),
);

export const deletePastBook = defineQuery(
  ({ clubId, entryId }: Params<{ clubId: string; entryId: string }>) => sql`
    with entry as (
      delete from club_books where id = ${entryId} and club_id = ${clubId} and finished_at is not null returning id
    )
    delete from schedule_sections where club_book_id = (select id from entry)`,
);

/** `isHandled` is true for a section that waits for no announcement. */
export const deleteSections = defineQuery(({ clubId }: Params<{ clubId: string }>) =>
  db
    .deleteFrom('schedule_sections')
    .where('club_book_id', '=', getCurrentClubBookId(clubId))
    .returning([sectionObject.as('section'), sql<boolean>`announce_at is null`.as('isHandled')]),
);

/** A section is announced on its due date in Turkey, from 09:00 on, unless that date has passed or it `isHandled`. */
export const insertSection = defineRowQuery(
  (
    params: Params<
      ScheduleSection & { clubId: string; channelId?: string | null; isHandled: boolean }
    >,
  ) =>
    db
      .insertInto('schedule_sections')
      .values({
        club_book_id: getCurrentClubBookId(params.clubId),
        channel_id: sql`(select id from conversations where id = ${params.channelId} and club_id = ${params.clubId})`,
        first_page: params.firstPage,
        last_page: params.lastPage,
        announce_at: sql`case when not ${params.isHandled} and ${params.dueOn}::date >= (now() at time zone ${TURKEY_TIME_ZONE})::date
          then (${params.dueOn}::date + time '09:00') at time zone ${TURKEY_TIME_ZONE} end`,
        due_on: params.dueOn,
      })
      .returning(sql<boolean>`(announce_at <= now()) is true`.as('isDue')),
);

interface DueSection extends Omit<ScheduleSection, 'dueOn'> {
  clubId: string;
  channelId: string | null;
  bookId: string;
  isCurrentBook: boolean;
}

/** Takes one section that is due, and marks it announced. */
export const claimDueSection = defineOptionalRowQuery(
  () => sql<DueSection>`
    update schedule_sections set announce_at = null
    from club_books
    where club_books.id = club_book_id and (club_book_id, first_page) = (
      select club_book_id, first_page from schedule_sections where announce_at <= now()
      order by announce_at, first_page limit 1 for no key update skip locked
    )
    returning club_id as "clubId", channel_id as "channelId", book_id as "bookId",
      first_page as "firstPage", last_page as "lastPage", finished_at is null as "isCurrentBook"`,
);

/** The longest-standing admin who can write. */
export const findAnnouncer = defineOptionalRowQuery(({ clubId }: Params<{ clubId: string }>) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.user_id')
    .innerJoin('accounts', 'accounts.id', 'users.id')
    .select([
      'users.id',
      'users.role',
      'users.status',
      'users.following_count as followingCount',
      'accounts.locale',
    ])
    .where('memberships.club_id', '=', clubId)
    .where('memberships.role', '=', 'admin')
    .where('users.status', '=', 'active')
    .orderBy('memberships.id')
    .limit(1)
    .$narrowType<Viewer & { locale: Locale }>(),
);
