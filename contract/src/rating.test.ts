import { expect, test } from 'vitest';
import { computeRatingAverage } from './rating';

test.each([
  [43.5, 10, 4.4],
  [12, 3, 4],
  [13, 3, 4.3],
  [0, 0, null],
])('averages sum %d over count %d as %s', (sum, count, expected) => {
  expect(computeRatingAverage(sum, count)).toBe(expected);
});
