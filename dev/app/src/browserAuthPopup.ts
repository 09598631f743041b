import type { AuthBrowser } from '@derkenar/app/src/services/platform/types';

const POLL_INTERVAL_MS = 100;

function getSameOriginUrl(popup: Window): string | null {
  try {
    return popup.location.href;
  } catch {
    // The popup is still on the provider's origin.
    return null;
  }
}

/** Runs social sign-in in a popup, and closes it when it returns to this page's origin. */
export function createBrowserAuthPopup(): AuthBrowser {
  const redirectUri = `${window.location.origin}/auth`;
  return {
    redirectUri,
    async openAuthSession(authorizationUrl) {
      const popup = window.open(authorizationUrl, '_blank', 'popup,width=420,height=640');
      if (!popup) throw new Error('window.open returned null: allow popups for this origin');
      while (!popup.closed) {
        const url = getSameOriginUrl(popup);
        if (url?.startsWith(`${redirectUri}?`)) {
          popup.close();
          return url;
        }
        await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
      }
      return null;
    },
  };
}
