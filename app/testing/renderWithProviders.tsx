import type { CurrentUser } from '@derkenar/contract';
import { NavigationContainer } from '@react-navigation/native';
import { renderAsync } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { AccountProvider } from '../src/context/AccountContext';
import { AppProviders } from '../src/context/AppProviders';
import { useSession } from '../src/context/SessionContext';
import { i18n } from '../src/i18n/index';
import type { PlatformServices } from '../src/services/platform/types';
import { DEFAULT_PREFERENCES } from '../src/services/preferences';
import { createSession } from '../src/services/session/sessionStore';
import { createCurrentUser } from './currentUser';
import { createMemoryPlatform } from './memoryPlatform';
import { API_URL, createScriptedApi, type ScriptedApi } from './scriptedApi';

export const TEST_TOKEN = 'stored-token';

export interface TestEnvironment {
  api: ScriptedApi;
  platform: PlatformServices;
}

function SignedInProviders({ children }: { children: ReactNode }): ReactElement | null {
  const session = useSession();
  if (session.status !== 'signedIn') return null;
  return (
    <AccountProvider apiClient={session.apiClient} initialUser={session.initialUser}>
      <NavigationContainer>{children}</NavigationContainer>
    </AccountProvider>
  );
}

/** Renders one component for a signed-in reader. Use `renderApp` for a screen or a flow. */
export async function renderWithProviders(
  element: ReactElement,
  {
    api = createScriptedApi(),
    platform = createMemoryPlatform(),
    user = createCurrentUser(),
  }: Partial<TestEnvironment> & { user?: CurrentUser } = {},
): Promise<TestEnvironment> {
  const session = await createSession(platform.secureStorage, { token: TEST_TOKEN, user });
  await i18n.changeLanguage('tr');
  await renderAsync(element, {
    wrapper: ({ children }) => (
      <AppProviders
        apiUrl={API_URL}
        platform={platform}
        initialPreferences={DEFAULT_PREFERENCES}
        initialSession={session}
      >
        <SignedInProviders>{children}</SignedInProviders>
      </AppProviders>
    ),
  });
  return { api, platform };
}
