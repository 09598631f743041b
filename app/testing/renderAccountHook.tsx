import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act, renderHookAsync, waitFor } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { AccountProvider } from '../src/context/AccountContext';
import { PlatformContext } from '../src/context/PlatformContext';
import { createApiClient } from '../src/services/api/client';
import { createCurrentUser } from './currentUser';
import { createMemoryPlatform } from './memoryPlatform';
import { API_URL } from './scriptedApi';

/** Only the data layer's providers. Call `createScriptedApi` first. */
export function createAccountWrapper(
  platform = createMemoryPlatform(),
  user = createCurrentUser(),
) {
  const apiClient = createApiClient({ baseUrl: API_URL, token: 'token', getLocale: () => 'tr' });
  return function AccountWrapper({ children }: { children: ReactNode }): ReactElement {
    return (
      <PlatformContext value={platform}>
        <AccountProvider apiClient={apiClient} initialUser={user}>
          {children}
        </AccountProvider>
      </PlatformContext>
    );
  };
}

/** Renders a hook for a signed-in reader. Unmount it and render again to simulate a restart. */
export async function renderAccountHook<Result>(
  useResult: () => Result,
  wrapper = createAccountWrapper(),
) {
  const view = await renderHookAsync(useResult, { wrapper });
  await waitFor(() => expect(view.result.current).not.toBeNull());
  return view;
}

/** Makes NetInfo report `isConnected`, now and to later renders. */
export async function setConnected(isConnected: boolean): Promise<void> {
  const state = { isConnected } as NetInfoState;
  jest.mocked(NetInfo.refresh).mockResolvedValue(state);
  await act(async () => jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state));
}

/** Returns a reply that stays pending until `resolve` is called. */
export function createDeferredReply<Response>() {
  let resolve: (response: Response) => void;
  const promise = new Promise<Response>(resolvePromise => {
    resolve = resolvePromise;
  });
  return {
    respond: () => promise,
    resolve: (response: Response) => act(async () => resolve(response)),
  };
}
