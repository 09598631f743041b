import { syncReminders } from './events/reminderSync';
import { syncAlerts } from './notifications/alertSync';
import type { PlatformServices } from './platform/types';

/** The work of one background sync. It never rejects. */
export async function runBackgroundTask(apiUrl: string, platform: PlatformServices): Promise<void> {
  await Promise.all([syncAlerts(apiUrl, platform), syncReminders(apiUrl, platform)]);
}
