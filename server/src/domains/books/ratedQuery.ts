import { computeRatingAverage, type Book } from '@derkenar/contract';
import { defineQuery, type BuildQuery, type Query } from '../../core/query';

/** What a rated query selects of `Item`. */
export type RatedRow<Item> = Omit<Item, 'ratingAverage'>;

/** Like `defineQuery`, and adds to each row the average of its `ratingSum` and `ratingCount`. */
export function defineRatedQuery<Values, Row extends Pick<Book, 'ratingSum' | 'ratingCount'>>(
  build: BuildQuery<Values, Row>,
): Query<Values, (Row & Pick<Book, 'ratingAverage'>)[]> {
  const query = defineQuery(build);
  return async (executor, values) =>
    (await query(executor, values)).map(row =>
      Object.assign(row, { ratingAverage: computeRatingAverage(row.ratingSum, row.ratingCount) }),
    );
}
