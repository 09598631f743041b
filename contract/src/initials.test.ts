import { expect, test } from 'vitest';
import { getInitials } from './initials';

test.each([
  ['Ahmet Hamdi Tanpınar', 'AT'],
  ['ipek ışık', 'İI'],
  ['kitap_kurdu', 'KK'],
  ['📚 Özge', 'Ö'],
  ['📚', ''],
])('returns the initials of %j as %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
