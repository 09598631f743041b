import type { CurrentUser } from '@derkenar/contract';
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import type { ApiClient } from '../services/api/client';
import { createQueryClient } from '../services/cache/queryClient';

interface Account {
  accountId: string;
  apiClient: ApiClient;
  initialUser: CurrentUser;
}

const AccountContext = createContext<Account | null>(null);

interface AccountProviderProps {
  apiClient: ApiClient;
  initialUser: CurrentUser;
  children: ReactNode;
}

/** Provides the signed-in account's API client and query cache. Needs a PlatformProvider above. */
export function AccountProvider({
  apiClient,
  initialUser,
  children,
}: AccountProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const account = useMemo(
    () => ({ accountId: initialUser.id, apiClient, initialUser }),
    [apiClient, initialUser],
  );
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountProvider ancestor');
  return account;
}
