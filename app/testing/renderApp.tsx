import type { CurrentUser } from '@derkenar/contract';
import { renderAsync } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../src/App';
import { createSession } from '../src/services/session/sessionStore';
import { createMemoryPlatform } from './memoryPlatform';
import { TEST_TOKEN, type TestEnvironment } from './renderWithProviders';
import { API_URL, createScriptedApi } from './scriptedApi';

interface RenderAppOptions extends Partial<TestEnvironment> {
  /** Stores a session before the app starts; null stores one without a profile. */
  user?: CurrentUser | null;
  /** The deep link that starts the app, such as `derkenar://books/7`. */
  initialUrl?: string;
}

/** Starts the whole app. */
export async function renderApp({
  api = createScriptedApi(),
  platform = createMemoryPlatform(),
  user,
  initialUrl,
}: RenderAppOptions = {}): Promise<TestEnvironment> {
  if (user !== undefined) await createSession(platform.secureStorage, { token: TEST_TOKEN, user });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(initialUrl ?? null);
  await renderAsync(<App apiUrl={API_URL} platform={platform} />);
  return { api, platform };
}
