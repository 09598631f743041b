import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { calendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

function addEntry(systemVersion: string, startsAt: string) {
  jest.clearAllMocks();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(systemVersion);
  const date = new Date(startsAt);
  return calendar.addEntry({
    title: 'Buluşma',
    startDate: date,
    endDate: date,
    location: undefined,
    notes: '',
  });
}

test.each([
  ['2027-07-15T20:00:00+03:00', '19:00:00'],
  ['2027-01-15T20:00:00+03:00', '18:00:00'],
])(
  'passes %s as the instant that is %s in Berlin, without asking for access',
  async (startsAt, expectedTime) => {
    await addEntry('17.0', startsAt);
    const [{ startDate }] = jest.mocked(createEventInCalendarAsync).mock.lastCall;
    expect(startDate.toLocaleTimeString('de-DE', { timeZone: 'Europe/Berlin' })).toBe(expectedTime);
    expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  },
);

test('needs the permission only before iOS 17', async () => {
  expect(await addEntry('16.4', '2027-07-15T17:00:00Z')).toBe(Platform.OS === 'android');
});
