import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { AuthBrowser } from './types';

export function createAuthBrowser(): AuthBrowser {
  // `derkenar://auth` in a built app.
  const redirectUri = createURL('auth');
  return {
    redirectUri,
    async openAuthSession(authorizationUrl) {
      const result = await openAuthSessionAsync(authorizationUrl, redirectUri);
      return result.type === 'success' ? result.url : null;
    },
  };
}
