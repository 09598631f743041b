import type {
  AlertPermission,
  LocalAlert,
  LocalNotifications,
} from '@derkenar/app/src/services/platform/localNotifications';

const PERMISSION_KEY = 'alert-permission';
const BANNER_DURATION_MS = 8000;
// A longer delay overflows, and the timer fires at once.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;
const BANNER_STYLE = `position: fixed; top: 8px; left: 50%; z-index: 10000; translate: -50%;
  width: min(374px, 96vw); padding: 12px 16px; border: 0; border-radius: 20px;
  background: #3a3633; color: #fff; box-shadow: 0 8px 24px #0005; cursor: pointer;
  font: 14px/20px system-ui, sans-serif; text-align: left; white-space: pre-line`;

async function getPermission(): Promise<AlertPermission> {
  return (localStorage.getItem(PERMISSION_KEY) ?? 'requestable') as AlertPermission;
}

function requestPermission(): Promise<AlertPermission> {
  const isGranted = window.confirm('Allow Derkenar to send notifications?');
  localStorage.setItem(PERMISSION_KEY, isGranted ? 'granted' : 'denied');
  return getPermission();
}

/** Draws the newest alert as a banner over the page, and the badge in the tab's title. */
export function createBrowserNotifications(): LocalNotifications {
  const tapListeners = new Set<(data: unknown) => void>();
  const baseTitle = document.title;
  const banner = document.createElement('button');
  let shownAlert: LocalAlert | undefined;
  let removalTimer: number | undefined;
  let scheduleTimers: number[] = [];
  banner.dataset.testid = 'system-alert';
  banner.style.cssText = BANNER_STYLE;
  banner.addEventListener('click', () => {
    banner.remove();
    tapListeners.forEach(listener => listener(shownAlert?.data));
  });

  function showBanner(alert: LocalAlert): void {
    shownAlert = alert;
    banner.textContent = `${alert.title}\n${alert.body ?? ''}`;
    document.body.append(banner);
    window.clearTimeout(removalTimer);
    removalTimer = window.setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  }

  return {
    getPermission,
    requestPermission,
    async openSystemSettings() {
      await requestPermission();
    },
    showAlert: async alert => showBanner(alert),
    async setScheduledAlerts(alerts) {
      scheduleTimers.forEach(timer => window.clearTimeout(timer));
      scheduleTimers = alerts
        .filter(({ delayMs }) => delayMs > 0 && delayMs <= MAX_TIMER_DELAY_MS)
        .map(alert => window.setTimeout(() => showBanner(alert), alert.delayMs));
    },
    async dismissAlerts(shouldDismiss) {
      if (shownAlert && shouldDismiss(shownAlert.id)) banner.remove();
    },
    async setBadgeCount(count) {
      document.title = count > 0 ? `(${count}) ${baseTitle}` : baseTitle;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
