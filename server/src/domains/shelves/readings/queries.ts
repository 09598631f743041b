import type { Reading, ReadingDates } from '@derkenar/contract';
import { sql } from 'kysely';
import { PAGE_QUERY_LIMIT } from '../../../core/pagination';
import { db, defineOptionalRowQuery, defineQuery, type Params } from '../../../core/query';
import type { Condition } from '../../../policy/visibility';
import type { ShelfItemKey } from '../queries';

export type ReadingKey = ShelfItemKey & { id: string };

function matchesEntry({ userId, bookId }: Params<ShelfItemKey>): Condition {
  return sql`user_id = ${userId} and book_id = ${bookId}`;
}

export const findEntryState = defineOptionalRowQuery((params: Params<ShelfItemKey>) =>
  db
    .selectFrom('shelf_items')
    .select(['shelf', 'date_read as dateRead'])
    .where(matchesEntry(params)),
);

/** Does nothing if the entry has a reading with that `outcome`. */
export const insertMissingReading = defineQuery(
  (params: Params<ShelfItemKey & Pick<Reading, 'outcome'> & { startedOn?: string }>) => sql`
    insert into readings (user_id, book_id, started_on, outcome)
    select ${params.userId}, ${params.bookId}, ${params.startedOn}, ${params.outcome}
    where not exists (select from readings where ${matchesEntry(params)} and outcome = ${params.outcome})`,
);

/** Ends the reading in progress, if any. It gets a new id, since the newest reading gives `dateRead`. */
export const closeReading = defineQuery(
  (params: Params<ShelfItemKey & Pick<Reading, 'outcome'>>) => sql`
    with closed as (
      delete from readings where ${matchesEntry(params)} and outcome = 'in_progress' returning *
    )
    insert into readings (user_id, book_id, started_on, outcome)
    select user_id, book_id, min(started_on), ${params.outcome} from closed group by 1, 2`,
);

/** Dates the newest finished reading, or records a first one. A later start date is dropped. */
export const upsertDateRead = defineQuery(
  (params: Params<ShelfItemKey & { dateRead: string | null }>) => {
    const { userId, bookId, dateRead } = params;
    return sql`
    with updated as (
      update readings set finished_on = ${dateRead}::date,
        started_on = case when started_on > ${dateRead} then null else started_on end
      where id = (select max(id) from readings where ${matchesEntry(params)} and outcome = 'finished')
      returning id
    )
    insert into readings (user_id, book_id, finished_on, outcome)
    select ${userId}, ${bookId}, ${dateRead}, 'finished'
    where ${dateRead} is not null and not exists (select from updated)`;
  },
);

export const selectReadingPage = defineQuery(
  (params: Params<ShelfItemKey & { beforeId: string }>) =>
    db
      .selectFrom('readings')
      .select([
        'id',
        'id as cursorId',
        'outcome',
        'started_on as startedOn',
        'finished_on as finishedOn',
      ])
      .where(matchesEntry(params))
      .where('id', '<', params.beforeId)
      .orderBy('readings.id', 'desc')
      .limit(PAGE_QUERY_LIMIT)
      .$narrowType<Pick<Reading, 'outcome'>>(),
);

export const updateReadingDates = defineOptionalRowQuery(
  (params: Params<ReadingKey & ReadingDates>) =>
    db
      .updateTable('readings')
      .set({ started_on: params.startedOn, finished_on: params.finishedOn })
      .where(matchesEntry(params))
      .where('id', '=', params.id)
      .returning('outcome'),
);

export const deleteEndedReading = defineQuery((params: Params<ReadingKey>) =>
  db
    .deleteFrom('readings')
    .where(matchesEntry(params))
    .where('id', '=', params.id)
    .where('outcome', '<>', 'in_progress'),
);
