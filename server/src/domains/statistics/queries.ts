import type { Statistics } from '@derkenar/contract';
import { sql, type RawBuilder } from 'kysely';
import { db, defineQuery, defineRowQuery, type Params } from '../../core/query';

interface YearKey {
  userId: string;
  year: number;
}

const RANKING_LENGTH = 5;

/** `name` is a month's number in `months`, and a rating in half stars in `ratings`. */
type YearTotals = Pick<Statistics, 'goalBookCount'> &
  Record<'months' | 'ratings' | 'authors' | 'translators', Statistics['authors']>;

/** Triggers on `readings` maintain `reading_totals`, so this reads at most 33 rows for any reader. */
export const selectYearTotals = defineRowQuery(({ userId, year }: Params<YearKey>) => {
  const selectTotals = (dimension: string, limit: number): RawBuilder<unknown> => sql`to_json(array(
    select json_build_object('name', key, 'bookCount', book_count, 'pageCount', page_count)
    from reading_totals
    where user_id = ${userId} and year = ${year} and dimension = ${dimension} and book_count > 0
    order by book_count desc, page_count desc, key limit ${limit}
  ))`;
  return sql<YearTotals>`select
    (select book_count from reading_goals where user_id = ${userId} and year = ${year}) as "goalBookCount",
    ${selectTotals('month', 12)} as months,
    ${selectTotals('rating', 10)} as ratings,
    ${selectTotals('author', RANKING_LENGTH)} as authors,
    ${selectTotals('translator', RANKING_LENGTH)} as translators`;
});

export const upsertGoal = defineQuery(
  ({ userId, year, bookCount }: Params<YearKey & { bookCount: number }>) =>
    db
      .insertInto('reading_goals')
      .values({ user_id: userId, year, book_count: bookCount })
      .onConflict(conflict =>
        conflict.columns(['user_id', 'year']).doUpdateSet({ book_count: bookCount }),
      ),
);

export const deleteGoal = defineQuery(({ userId, year }: Params<YearKey>) =>
  db.deleteFrom('reading_goals').where('user_id', '=', userId).where('year', '=', year),
);
