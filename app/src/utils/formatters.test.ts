import { i18n } from '../i18n/index';
import { createFormatters } from './formatters';

const turkish = createFormatters('tr', i18n.getFixedT('tr'));
const english = createFormatters('en', i18n.getFixedT('en'));

it.each([
  ['formatNumber', 2418, '2.418', '2,418'],
  ['formatRating', 4, '4,0', '4.0'],
  ['formatRating', 4.25, '4,3', '4.3'],
  ['formatPercent', 0.8, '%80', '80%'],
  ['formatCalendarDate', '2027-01-01', '1 Ocak 2027', '1 January 2027'],
  ['formatClockTime', new Date(2027, 9, 14, 20, 0), '20.00', '20:00'],
  ['formatClockTime', new Date(2027, 9, 14, 0, 5), '00.05', '00:05'],
])('%s formats %p as %p and %p', (formatterName, value, expectedTurkish, expectedEnglish) => {
  expect(turkish[formatterName](value)).toBe(expectedTurkish);
  expect(english[formatterName](value)).toBe(expectedEnglish);
});

it.each([
  ['2027-10-14T12:05:00', 'şimdi', 'now'],
  ['2027-10-14T11:59:01', 'şimdi', 'now'],
  ['2027-10-14T11:48:00', '12 dk', '12m'],
  ['2027-10-14T11:00:00', '1 sa', '1h'],
  ['2027-10-13T12:00:01', '23 sa', '23h'],
  ['2027-10-13T00:00:00', 'Dün', 'Yesterday'],
  ['2027-10-12T23:59:00', '12 Eki', '12 Oct'],
  ['2025-10-06T09:00:00', '6 Eki 2025', '6 Oct 2025'],
])('formatRelativeTime formats %s as %p and %p', (localTime, expectedTurkish, expectedEnglish) => {
  const now = new Date('2027-10-14T12:00:00');
  expect(turkish.formatRelativeTime(localTime, now)).toBe(expectedTurkish);
  expect(english.formatRelativeTime(localTime, now)).toBe(expectedEnglish);
});

it.each([
  ['2027-10-14T11:55:00', '5 dakika önce', '5 minutes ago'],
  ['2027-10-14T11:00:00', '1 saat önce', '1 hour ago'],
])('formatTimeAgo formats %s as %p and %p', (localTime, ...expectedTexts) => {
  const now = new Date('2027-10-14T12:00:00');
  expect([turkish, english].map(({ formatTimeAgo }) => formatTimeAgo(localTime, now))).toEqual(
    expectedTexts,
  );
});
