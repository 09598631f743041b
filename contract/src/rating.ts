export const RATING_STEP = 0.5;
export const MAX_RATING = 5;

/** Returns the average to one decimal, halves rounded up, or null without ratings. */
export function computeRatingAverage(ratingSum: number, ratingCount: number): number | null {
  // ratingSum * 10 is an integer, so an exact half survives the division: 43.5 / 10 gives 4.4.
  return ratingCount === 0 ? null : Math.round((ratingSum * 10) / ratingCount) / 10;
}
