import { computeRatingAverage, MAX_RATING, RATING_STEP, type Statistics } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Viewer } from '../../core/session';
import { TURKEY_TIME_ZONE } from '../../core/timeZone';
import { deleteGoal, selectYearTotals, upsertGoal } from './queries';

const YEAR_FORMAT = new Intl.DateTimeFormat('en', { year: 'numeric', timeZone: TURKEY_TIME_ZONE });

/** Lists the totals named 1 to `length` in order, with zeros for the missing ones. */
function fillSeries(totals: Statistics['authors'], length: number): Statistics['months'] {
  return Array.from({ length }, (_value, index) => {
    const total = totals.find(({ name }) => Number(name) === index + 1);
    return { bookCount: total?.bookCount ?? 0, pageCount: total?.pageCount ?? 0 };
  });
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export async function getStatistics(
  { database }: ServerContext,
  viewer: Viewer,
  year = Number(YEAR_FORMAT.format()),
): Promise<Statistics> {
  const { months, ratings, ...totals } = await selectYearTotals(database, {
    userId: viewer.id,
    year,
  });
  const ratingHistogram = fillSeries(ratings, MAX_RATING / RATING_STEP).map(
    total => total.bookCount,
  );
  return {
    ...totals,
    year,
    bookCount: sumValues(months.map(month => month.bookCount)),
    pageCount: sumValues(months.map(month => month.pageCount)),
    months: fillSeries(months, 12),
    ratingHistogram,
    ratingAverage: computeRatingAverage(
      sumValues(ratingHistogram.map((count, index) => count * (index + 1) * RATING_STEP)),
      sumValues(ratingHistogram),
    ),
  };
}

export async function setGoal(
  { database }: ServerContext,
  viewer: Viewer,
  year: number,
  bookCount: number,
): Promise<void> {
  await upsertGoal(database, { userId: viewer.id, year, bookCount });
}

export async function removeGoal(
  { database }: ServerContext,
  viewer: Viewer,
  year: number,
): Promise<void> {
  await deleteGoal(database, { userId: viewer.id, year });
}
