import { formatProgress, parseProgress } from './progressInput';

test.each([
  ['84', 'page', 160, { page: 84 }],
  ['0', 'page', 160, { page: 0 }],
  ['900', 'page', null, { page: 900 }],
  ['161', 'page', 160, { error: 'pastEnd' }],
  ['1e2', 'page', 160, { error: 'invalidPage' }],
  ['', 'page', 160, { error: 'invalidPage' }],
  ['50001', 'page', null, { error: 'invalidPage' }],
  ['50', 'percent', 382, { page: 191 }],
  ['99', 'percent', 40, { page: 39 }],
  ['100', 'percent', 40, { page: 40 }],
  ['101', 'percent', 40, { error: 'invalidPercent' }],
])('parses "%s" as a %s of %s pages', (text, unit, pageCount, expected) => {
  expect(parseProgress(text, unit, pageCount)).toEqual(expected);
});

test('shows 100 percent only on the last page', () => {
  expect([999, 1000].map(page => formatProgress(page, 'percent', 1000))).toEqual(['99', '100']);
});
