import type { BackgroundSync } from '@derkenar/app/src/services/platform/backgroundSync';

const SYNC_INTERVAL_MS = 15 * 60 * 1000;

/** Runs the task on a timer while the tab is open. */
export function createBrowserBackgroundSync(): BackgroundSync {
  let definedTask: (() => Promise<void>) | undefined;
  let timer: number | undefined;
  return {
    defineTask(task) {
      definedTask = task;
    },
    async setEnabled(isEnabled) {
      window.clearInterval(timer);
      if (isEnabled) timer = window.setInterval(() => void definedTask?.(), SYNC_INTERVAL_MS);
    },
  };
}
