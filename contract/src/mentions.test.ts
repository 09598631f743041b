import { expect, test } from 'vitest';
import { findMentions } from './mentions';

test('finds handles with their indexes, before a Turkish suffix too', () => {
  expect(findMentions('@Elif_1’e ve (@mert)')).toEqual([
    { handle: 'elif_1', startIndex: 0, endIndex: 7 },
    { handle: 'mert', startIndex: 14, endIndex: 19 },
  ]);
});

test.each([
  'elif@example.com',
  'https://example.com/@elif',
  '@ab',
  '@elifçe',
  `@${'a'.repeat(21)}`,
])('finds no mention in %s', text => {
  expect(findMentions(text)).toEqual([]);
});
