import {
  EVENT_REMINDER_MINUTES,
  eventRoutes,
  notificationRoutes,
  type ClubEvent,
} from '@derkenar/contract';
import { createApiClient, type ApiClient } from '../api/client';
import { ApiError } from '../api/errors';
import { reportError } from '../errorReporting';
import type { ScheduledAlert } from '../platform/localNotifications';
import type { PlatformServices } from '../platform/types';
import { loadPreferences, resolveLocale } from '../preferences';
import { loadSession } from '../session/sessionStore';
import { buildReminders, needsReminders } from './reminders';

// iOS keeps at most 64 scheduled notifications.
const MAX_EVENT_COUNT = Math.floor(64 / EVENT_REMINDER_MINUTES.length);

let latestRunId = 0;
let lastWrite: Promise<void> = Promise.resolve();

/** Returns the soonest events that need reminders, or none if the reader has turned reminders off. */
async function fetchAttendedEvents(apiClient: ApiClient): Promise<ClubEvent[]> {
  const events: ClubEvent[] = [];
  let cursor: string | undefined;
  do {
    const page = await apiClient.call(eventRoutes.listJoinedClubEvents, { query: { cursor } });
    events.push(...page.items.filter(needsReminders));
    cursor = page.nextCursor ?? undefined;
  } while (cursor && events.length < MAX_EVENT_COUNT);
  if (events.length === 0) return [];
  const { disabledTypes } = await apiClient.call(notificationRoutes.getNotificationSettings);
  return disabledTypes.includes('event_reminder') ? [] : events.slice(0, MAX_EVENT_COUNT);
}

async function fetchReminders(
  apiUrl: string,
  platform: PlatformServices,
): Promise<ScheduledAlert[]> {
  const { token, user } = (await loadSession(platform.secureStorage)) ?? {};
  if (!user || (await platform.localNotifications.getPermission()) !== 'granted') return [];
  const locale = resolveLocale(await loadPreferences());
  const events = await fetchAttendedEvents(
    createApiClient({ baseUrl: apiUrl, token, getLocale: () => locale }),
  );
  return events.flatMap(event => buildReminders(event, user.id, locale));
}

/** Writes are sequential, and that of a run which a later one has superseded is dropped. */
function writeReminders(
  platform: PlatformServices,
  runId: number,
  reminders: ScheduledAlert[],
): Promise<void> {
  if (runId !== latestRunId) return lastWrite;
  lastWrite = lastWrite
    .then(() => platform.localNotifications.setScheduledAlerts(reminders))
    .catch(reportError);
  return lastWrite;
}

/** Cancels every reminder, including those of a sync that is in flight. It never rejects. */
export function clearReminders(platform: PlatformServices): Promise<void> {
  return writeReminders(platform, ++latestRunId, []);
}

/** Makes the scheduled reminders match the stored session's answers on the server. It never rejects. */
export async function syncReminders(apiUrl: string, platform: PlatformServices): Promise<void> {
  const runId = ++latestRunId;
  try {
    await writeReminders(platform, runId, await fetchReminders(apiUrl, platform));
  } catch (error) {
    // After any other failed request the reminders stay, and the next run catches up.
    if (!(error instanceof ApiError)) reportError(error);
    else if (error.code === 'unauthorized') await writeReminders(platform, runId, []);
  }
}
