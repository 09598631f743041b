import { expect, test } from 'vitest';
import { TileOrder } from './tileOrder';

function sortIds(order, ids, speakerId?) {
  const participants = [...ids].map(id => ({ id, isSelf: id === '*' }));
  return order
    .sortParticipants(participants, speakerId)
    .map(({ id }) => id)
    .join('');
}

test('puts a speaker from a later page in place of the longest quiet, and moves no other tile', () => {
  const order = new TileOrder();
  expect(sortIds(order, '*ab')).toBe('ab*');
  expect(sortIds(order, '*abcdefg', 'e')).toBe('abcde*fg');
  expect(sortIds(order, '*abcdefg', 'g')).toBe('abcge*fd');
  expect(sortIds(order, '*bcdefg')).toBe('bcgef*d');
  expect(order.selectLatestSpeakers([...'bceg'], 1)).toEqual(['g']);
});
