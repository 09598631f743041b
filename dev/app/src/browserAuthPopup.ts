import type { AuthBrowser } from '@derkenar/app/src/services/platform/types';

const CHANNEL_NAME = 'auth-redirect';
const POLL_INTERVAL_MS = 250;
/** How long the app may take to load in the popup after `popup.closed` turns true. */
const REDIRECT_TIMEOUT_MS = 10_000;

// The API's Cross-Origin-Opener-Policy detaches the popup, which then reads as closed while it is
// still redirecting. The redirect's URL therefore arrives over a BroadcastChannel.
function waitForRedirect(popup: Window): Promise<string | null> {
  return new Promise(resolve => {
    const channel = new BroadcastChannel(CHANNEL_NAME);
    let closedDurationMs = 0;
    const timer = setInterval(() => {
      if (popup.closed) closedDurationMs += POLL_INTERVAL_MS;
      if (closedDurationMs >= REDIRECT_TIMEOUT_MS) resolveRedirect(null);
    }, POLL_INTERVAL_MS);

    function resolveRedirect(url: string | null): void {
      clearInterval(timer);
      channel.close();
      resolve(url);
    }

    channel.onmessage = (event: MessageEvent<string>) => resolveRedirect(event.data);
  });
}

/** Runs social sign-in in a popup. When called in that popup, reports its URL and closes it. */
export function createBrowserAuthPopup(): AuthBrowser {
  const redirectUri = `${window.location.origin}/auth`;
  if (window.location.href.startsWith(`${redirectUri}?`)) {
    new BroadcastChannel(CHANNEL_NAME).postMessage(window.location.href);
    window.close();
  }
  return {
    redirectUri,
    async openAuthSession(authorizationUrl) {
      const popup = window.open(authorizationUrl, '_blank', 'popup,width=420,height=640');
      if (!popup) throw new Error('window.open returned null: allow popups for this origin');
      return waitForRedirect(popup);
    },
  };
}
