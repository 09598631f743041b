import { getInitials } from './initials';

it.each([
  ['Ahmet Hamdi Tanpınar', 'AT'],
  ['ipek ışık', 'İI'],
  ['kitap_kurdu', 'KK'],
  ['📚 Özge', 'Ö'],
  ['📚', ''],
])('returns the initials of %p as %p', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
