import { authRoutes, userRoutes } from '@derkenar/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { createCurrentUser } from '../../../testing/currentUser';
import { createMemoryPlatform } from '../../../testing/memoryPlatform';
import { API_URL, createScriptedApi } from '../../../testing/scriptedApi';
import { createSessionManager } from './sessionManager';
import { loadSession } from './sessionStore';

async function createSignedInManager() {
  const api = createScriptedApi();
  const { secureStorage } = createMemoryPlatform();
  const onSessionExpired = jest.fn();
  const startManager = async () =>
    createSessionManager({
      apiUrl: API_URL,
      secureStorage,
      initialSession: await loadSession(secureStorage),
      getLocale: () => 'tr',
      onSessionExpired,
    });
  const manager = await startManager();
  await manager.signIn({ token: 'first-token', user: createCurrentUser() });
  return { api, secureStorage, onSessionExpired, manager, startManager };
}

test('restores the latest profile without a request, and keeps the token out of AsyncStorage', async () => {
  const { manager, startManager } = await createSignedInManager();
  await manager.saveUser(createCurrentUser({ displayName: 'Elif A.' }));

  expect((await startManager()).getState()).toMatchObject({
    status: 'signedIn',
    initialUser: { displayName: 'Elif A.' },
  });
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(rows)).not.toContain('first-token');
});

test.each([
  ['an offline sign-out', manager => manager.signOut()],
  ['a reinstall that kept secure storage', () => AsyncStorage.clear()],
])('starts signed out and revokes the token after %s', async (_name, endSession) => {
  const { api, secureStorage, manager, startManager } = await createSignedInManager();
  await endSession(manager);
  const restartedManager = await startManager();
  expect(restartedManager.getState().status).toBe('signedOut');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);

  api.reply(authRoutes.signOut);
  restartedManager.revokeEndedSessions();
  await waitFor(async () =>
    expect(await secureStorage.getItem('credentials')).not.toContain('first-token'),
  );
  expect(api.getRequests(authRoutes.signOut).at(-1).headers.Authorization).toBe(
    'Bearer first-token',
  );
});

test('ends the session once for concurrent 401s, and ignores a 401 for an earlier token', async () => {
  const { api, manager, onSessionExpired } = await createSignedInManager();
  api.replyWithError(userRoutes.getCurrentUser, 'unauthorized');
  const { apiClient } = manager.getState();
  const sendRequest = () =>
    expect(apiClient.call(userRoutes.getCurrentUser)).rejects.toMatchObject({ status: 401 });

  await Promise.all([sendRequest(), sendRequest()]);
  await waitFor(() => expect(manager.getState().status).toBe('signedOut'));

  await manager.signIn({ token: 'second-token', user: createCurrentUser({ id: '2' }) });
  await sendRequest();
  expect(onSessionExpired).toHaveBeenCalledTimes(1);
  expect(manager.getState().status).toBe('signedIn');
});
