import { MAX_RATING, RATING_STEP } from '@derkenar/contract';
import { sql } from 'kysely';
import type { Transaction } from '../../core/database';
import { db, defineQuery, type Params } from '../../core/query';

export interface RatingChange {
  previous: number | null;
  next: number | null;
}

interface TotalsDelta {
  id: string;
  sumDelta: number;
  countDelta: number;
}

const updateBookTotals = defineQuery(
  (params: Params<TotalsDelta & { histogramDeltas: number[] }>) =>
    db
      .updateTable('books')
      .set({
        rating_sum: sql`rating_sum + ${params.sumDelta}`,
        rating_count: sql`rating_count + ${params.countDelta}`,
        rating_histogram: sql`array(
        select coalesce(bucket.total, 0) + bucket.delta
        from unnest(rating_histogram, ${params.histogramDeltas}::integer[]) as bucket (total, delta)
      )`,
      })
      .where('id', '=', params.id),
);

const updateWorkTotals = defineQuery((params: Params<TotalsDelta>) =>
  db
    .updateTable('works')
    .set({
      rating_sum: sql`rating_sum + ${params.sumDelta}`,
      rating_count: sql`rating_count + ${params.countDelta}`,
    })
    .where('id', '=', params.id),
);

function computeTotalsDelta({ id, previous, next }: RatingChange & { id: string }): TotalsDelta {
  return {
    id,
    sumDelta: (next ?? 0) - (previous ?? 0),
    countDelta: Number(next !== null) - Number(previous !== null),
  };
}

/** Applies one reader's change to an edition's and its work's totals, under `lockEditions`. */
export async function applyRatingChange(
  transaction: Transaction,
  book: RatingChange & { id: string },
  work: RatingChange & { id: string },
): Promise<void> {
  const histogramDeltas = Array.from({ length: MAX_RATING / RATING_STEP }, (_value, index) => {
    const rating = (index + 1) * RATING_STEP;
    return Number(book.next === rating) - Number(book.previous === rating);
  });
  await Promise.all([
    updateBookTotals(transaction, { ...computeTotalsDelta(book), histogramDeltas }),
    updateWorkTotals(transaction, computeTotalsDelta(work)),
  ]);
}

const addToTotals = defineQuery(
  ({
    workIds,
    userIds,
    sign,
  }: Params<{ workIds: string[]; userIds: string[]; sign: number }>) => sql`
    with rated as materialized (
      select work_id, book_id, user_id, rating::float8, rated_at
      from books join shelf_items on book_id = books.id
      where work_id = any(${workIds}) and user_id = any(${userIds}) and rating is not null
    ), updated_books as (
      update books set
        rating_count = rating_count + ${sign}::integer * cardinality(total.buckets),
        rating_sum = rating_sum + ${sign} * total.sum,
        rating_histogram = array(
          select coalesce(rating_histogram[bucket], 0) + ${sign} * cardinality(array_positions(total.buckets, bucket))
          from generate_series(1, ${MAX_RATING / RATING_STEP}) as bucket
        )
      from (
        select book_id, sum(rating), array_agg((rating / ${RATING_STEP})::integer) as buckets from rated group by book_id
      ) as total
      where books.id = total.book_id
    )
    update works set rating_sum = rating_sum + ${sign} * total.sum, rating_count = rating_count + ${sign} * total.count
    from (
      select work_id, sum(rating), count(*) from (
        select distinct on (work_id, user_id) work_id, rating from rated order by work_id, user_id, rated_at desc, book_id desc
      ) as latest group by work_id
    ) as total
    where works.id = total.work_id`,
);

const selectRaters = defineQuery(({ bookIds }: Params<{ bookIds: string[] }>) =>
  db
    .selectFrom('shelf_items')
    .select('user_id as id')
    .distinct()
    .where('book_id', '=', sql<string>`any(${bookIds})`)
    .where('rating', 'is not', null),
);

/** Locked works, and whose ratings of them change: one reader's, or those of everyone who rated `bookIds`. */
type RatingScope = { workIds: string[] } & ({ userId: string } | { bookIds: string[] });

/** Takes the ratings in `scope` out of the totals, runs `change`, and counts them in again. */
export async function withAdjustedTotals<Result>(
  transaction: Transaction,
  scope: RatingScope,
  change: () => Promise<Result>,
): Promise<Result> {
  const userIds =
    'userId' in scope
      ? [scope.userId]
      : (await selectRaters(transaction, scope)).map(rater => rater.id);
  if (userIds.length === 0) return change();
  await addToTotals(transaction, { workIds: scope.workIds, userIds, sign: -1 });
  const result = await change();
  await addToTotals(transaction, { workIds: scope.workIds, userIds, sign: 1 });
  return result;
}
