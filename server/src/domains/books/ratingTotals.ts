import { MAX_RATING, RATING_STEP } from '@derkenar/contract';
import { sql } from 'kysely';
import type { Transaction } from '../../core/database';
import { db, defineOptionalRowQuery, defineQuery, type Params } from '../../core/query';

export interface RatingChange {
  previous: number | null;
  next: number | null;
}

interface TotalsDelta {
  id: string;
  sumDelta: number;
  countDelta: number;
}

/** Every change to a rating takes this lock first, so that totals always equal their rows. */
export const lockWorkOfBook = defineOptionalRowQuery(({ bookId }: Params<{ bookId: string }>) =>
  db
    .selectFrom('works')
    .select('id as workId')
    .where('id', '=', db.selectFrom('books').select('work_id').where('id', '=', bookId))
    .forNoKeyUpdate(),
);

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

/** Applies one reader's change to an edition's and its work's totals, under `lockWorkOfBook`. */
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
