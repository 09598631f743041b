import { eventRoutes, notificationRoutes, type ClubEvent } from '@derkenar/contract';
import { createPage } from '../../../testing/contentFixtures';
import { createCurrentUser } from '../../../testing/currentUser';
import { createEvent } from '../../../testing/eventFixtures';
import { createMemoryPlatform } from '../../../testing/memoryPlatform';
import { API_URL, createScriptedApi } from '../../../testing/scriptedApi';
import { createSession } from '../session/sessionStore';
import { clearReminders, syncReminders } from './reminderSync';

const HOUR_MS = 3_600_000;

function createAttendedEvent(overrides: Partial<ClubEvent> = {}) {
  return createEvent({ viewerAnswer: 'going', serverTime: '2040-10-09T17:00:00Z', ...overrides });
}

async function createDevice(disabledTypes: 'event_reminder'[] = []) {
  const api = createScriptedApi();
  const platform = createMemoryPlatform();
  await createSession(platform.secureStorage, {
    token: 'token',
    user: createCurrentUser({ id: '1' }),
  });
  api.reply(notificationRoutes.getNotificationSettings, {
    disabledTypes,
    isEmailSummaryEnabled: true,
  });
  api.reply(eventRoutes.listJoinedClubEvents, createPage([createAttendedEvent()]));
  async function runSync() {
    await syncReminders(API_URL, platform);
    return jest.mocked(platform.localNotifications.setScheduledAlerts).mock.lastCall![0];
  }
  return { api, platform, runSync };
}

test('schedules a day and an hour before going and maybe events, counted from serverTime', async () => {
  const { api, runSync } = await createDevice();
  api.reply(
    eventRoutes.listJoinedClubEvents,
    createPage([
      createAttendedEvent({ id: '1', viewerAnswer: 'maybe' }),
      createAttendedEvent({ id: '2', viewerAnswer: 'no' }),
      createAttendedEvent({ id: '3', viewerAnswer: null }),
      createAttendedEvent({ id: '4', status: 'cancelled' }),
    ]),
  );
  const data = { accountId: '1', target: { name: 'Event', params: { eventId: '1' } } };
  expect(await runSync()).toMatchObject([
    { delayMs: 24 * HOUR_MS, body: expect.stringMatching(/^Yarın .* Moda Okurları$/), data },
    { delayMs: 47 * HOUR_MS, title: 'Ekim buluşması', data },
  ]);
});

test('replaces the reminders of a moved event, and keeps them while offline', async () => {
  const { api, runSync } = await createDevice();
  const oldIds = (await runSync()).map(alert => alert.id);
  api.reply(
    eventRoutes.listJoinedClubEvents,
    createPage([createAttendedEvent({ startsAt: '2040-10-11T15:00:00.000Z' })]),
  );
  const alerts = await runSync();
  expect(alerts.map(alert => alert.delayMs)).toEqual([22 * HOUR_MS, 45 * HOUR_MS]);
  expect(alerts.filter(alert => oldIds.includes(alert.id))).toEqual([]);
  createScriptedApi();
  expect(await runSync()).toBe(alerts);
});

test('reads further pages, and stops at 64 reminders', async () => {
  const { api, runSync } = await createDevice();
  let eventCount = 0;
  api.reply(eventRoutes.listJoinedClubEvents, () =>
    createPage(
      Array.from({ length: 20 }, () => createAttendedEvent({ id: String(++eventCount) })),
      'next',
    ),
  );
  expect(await runSync()).toHaveLength(64);
  expect(eventCount).toBe(40);
});

test('schedules nothing when event_reminder is turned off', async () => {
  expect(await (await createDevice(['event_reminder'])).runSync()).toEqual([]);
});

test('clears the reminders of a revoked session', async () => {
  const { api, runSync } = await createDevice();
  await runSync();
  api.replyWithError(eventRoutes.listJoinedClubEvents, 'unauthorized');
  expect(await runSync()).toEqual([]);
});

test('drops the result of a sync that was in flight at sign-out', async () => {
  const { api, platform, runSync } = await createDevice();
  api.reply(eventRoutes.listJoinedClubEvents, async () => {
    await clearReminders(platform);
    return createPage([createAttendedEvent()]);
  });
  expect(await runSync()).toEqual([]);
});
