import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getSpoilerView } from './spoilers';

const halfway = { page: 100, fraction: 0.5 };
const buildProgress = (currentPage, pageCount, hasFinished = false) => ({
  currentPage,
  hasFinished,
  book: { pageCount },
});

test.each([
  ['no shelf entry', halfway, null, { isMasked: true, page: 100 }],
  [
    'a later page of a longer edition',
    halfway,
    buildProgress(149, 300),
    { isMasked: true, page: 150 },
  ],
  [
    'an earlier page of a shorter edition',
    halfway,
    buildProgress(80, 160),
    { isMasked: false, page: 80 },
  ],
  [
    'an edition without a page count',
    halfway,
    buildProgress(500, null),
    { isMasked: true, page: 100 },
  ],
  [
    'a whole-book mark before the end',
    { page: null, fraction: null },
    buildProgress(159, 160),
    { isMasked: true, page: null },
  ],
  [
    'a finished book',
    { page: 10, fraction: null },
    buildProgress(null, null, true),
    { isMasked: false, page: 10 },
  ],
])('handles %s', (_name, spoiler, progress, expected) => {
  expect(getSpoilerView(spoiler, progress)).toEqual(expected);
});

test('gives the marked page back in the writer’s own edition', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2000 }), fc.nat(2000), (page, remainingPageCount) => {
      const pageCount = page + remainingPageCount;
      expect(
        getSpoilerView({ page, fraction: page / pageCount }, buildProgress(page, pageCount)),
      ).toEqual({ isMasked: false, page });
    }),
    { seed: 1, numRuns: 2000 },
  );
});
