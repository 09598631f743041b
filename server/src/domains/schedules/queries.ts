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
import { isAmongClubMembers, isProgressShared } from '../../policy/clubVisibility';
import { getUserSummaryFields } from '../../policy/userSummary';
import { isShelfItemVisible, isUserVisible, type IdExpression } from '../../policy/visibility';
import { getRatingAverage, selectBookSummary } from '../books/fields';

const MAX_LISTED_READERS = 50;

function getCurrentClubBookId(clubId: IdExpression): RawBuilder<string> {
  return sql`(select id from club_books where club_id = ${clubId} and finished_at is null)`;
}

/** A FROM clause for the members' `shelf_items` of any edition, `books`, of a book's work. */
function joinMemberEntries(
  viewerId: IdExpression,
  clubId: IdExpression,
  bookId: IdExpression,
): RawBuilder<unknown> {
  return sql`books join shelf_items on shelf_items.book_id = books.id
    and books.work_id = (select work_id from books where id = ${bookId})
    and ${isShelfItemVisible(viewerId, 'shelf_items')} and ${isAmongClubMembers(sql`shelf_items.user_id`, clubId)}`;
}

export const selectClubReading = defineRowQuery(
  ({ viewerId, clubId }: Params<{ viewerId: string; clubId: string }>) => sql<ClubReading>`
    with section as (
      select * from schedule_sections where club_book_id = ${getCurrentClubBookId(clubId)}
    ), progress as (
      select distinct on (shelf_items.user_id) shelf_items.user_id, (
        case when shelf_items.shelf = 'read' then 1
          else least(shelf_items.current_page::float8 / books.page_count, 1) end
      ) as fraction
      from ${joinMemberEntries(viewerId, clubId, sql`(select current_book_id from clubs where id = ${clubId})`)}
      where (shelf_items.shelf = 'read' or (shelf_items.current_page > 0 and books.page_count > 0))
        and ${isProgressShared(sql`shelf_items.user_id`, clubId)}
      order by shelf_items.user_id, shelf_items.shelf = 'reading' desc, fraction desc
    )
    select
      to_json(array(
        select json_build_object('firstPage', first_page, 'lastPage', last_page, 'dueOn', due_on)
        from section order by first_page
      )) as sections,
      (select min(channel_id) from section) as "channelId",
      (select avg(fraction) from progress) as "averageFraction",
      (select count(*)::integer from progress) as "readerCount",
      to_json(array(
        select json_build_object('fraction', fraction, 'user', ${jsonBuildObject(getUserSummaryFields('users', viewerId))})
        from progress join users on users.id = progress.user_id
        where ${isUserVisible(viewerId, 'users')}
        order by fraction desc, users.id limit ${MAX_LISTED_READERS}
      )) as readers,
      ${isProgressShared(viewerId, clubId)} as "sharesProgress"`,
);

export const selectPastBookPage = defineQuery(
  ({
    viewerId,
    clubId,
    beforeId,
  }: Params<{ viewerId: string; clubId: string; beforeId: string }>) => {
    const ratingTotal = sql<{ rating_count: number }>`(
    select sum(rating::float8) as rating_sum, count(*)::integer as rating_count from (
      select distinct on (shelf_items.user_id) rating
      from ${joinMemberEntries(viewerId, clubId, sql`club_books.book_id`)}
      where rating is not null order by shelf_items.user_id, rated_at desc
    ) as latest
  )`;
    return db
      .selectFrom('club_books')
      .crossJoinLateral(ratingTotal.as('total'))
      .select([
        'id',
        'id as cursorId',
        'started_at as startedAt',
        sql<string>`finished_at`.as('finishedAt'),
        selectBookSummary(sql`club_books.book_id`)
          .$notNull()
          .as('book'),
        getRatingAverage('total').as('ratingAverage'),
        'total.rating_count as ratingCount',
      ])
      .where('club_id', '=', clubId)
      .where('finished_at', 'is not', null)
      .where('id', '<', beforeId)
      .orderBy('club_books.id', 'desc')
      .limit(PAGE_QUERY_LIMIT);
  },
);

export const deletePastBook = defineQuery(
  ({ clubId, entryId }: Params<{ clubId: string; entryId: string }>) => sql`
    with entry as (
      delete from club_books where id = ${entryId} and club_id = ${clubId} and finished_at is not null returning id
    )
    delete from schedule_sections where club_book_id = (select id from entry)`,
);

export const deleteSections = defineQuery(({ clubId }: Params<{ clubId: string }>) =>
  db.deleteFrom('schedule_sections').where('club_book_id', '=', getCurrentClubBookId(clubId)),
);

/** A section is announced on the morning of its due date in Turkey, unless that has passed. */
export const insertSection = defineQuery(
  (params: Params<ScheduleSection & { clubId: string; channelId?: string | null }>) => {
    const announceAt = sql`((${params.dueOn}::date + time '09:00') at time zone 'Europe/Istanbul')`;
    return db.insertInto('schedule_sections').values({
      club_book_id: getCurrentClubBookId(params.clubId),
      channel_id: sql`(select id from conversations where id = ${params.channelId} and club_id = ${params.clubId})`,
      first_page: params.firstPage,
      last_page: params.lastPage,
      announce_at: sql`case when ${announceAt} > now() then ${announceAt} end`,
      due_on: params.dueOn,
    });
  },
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
