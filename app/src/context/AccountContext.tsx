import type { CurrentUser } from '@derkenar/contract';
import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useToast } from '../hooks/ui/useToast';
import { i18n } from '../i18n';
import {
  createAccountServices,
  startAccountServices,
  type AccountServices,
} from '../services/account/accountServices';
import type { ApiClient } from '../services/api/client';
import type { ApiError } from '../services/api/errors';
import { getOperation, type OperationKind } from '../services/outbox/registry';
import { usePlatform } from './PlatformContext';
import { useRealtime } from './RealtimeContext';

interface Account extends AccountServices {
  /** The profile at sign-in. Read `useCurrentUser` instead. */
  initialUser: CurrentUser;
}

const AccountContext = createContext<Account | null>(null);

interface AccountProviderProps {
  /** Must keep its identity: a new client restarts the cache and the outbox. */
  apiClient: ApiClient;
  initialUser: CurrentUser;
  children: ReactNode;
}

function formatRefusal(error: ApiError, kind: OperationKind): string {
  // The server gives one answer for a removal, a block and a closed channel.
  if (kind === 'sendMessage' && error.code === 'forbidden')
    return i18n.t('chat.delivery.refused', { reason: i18n.t('chat.delivery.forbidden') });
  const isDraft = getOperation(kind).draft !== undefined;
  // The draft itself names the refused word and explains the rule.
  const reason = isDraft && error.code === 'prohibited_term' ? '' : error.detailMessage;
  if (kind === 'sendMessage') return i18n.t('chat.delivery.refused', { reason });
  return i18n.t(isDraft ? 'post.outbox.keptAsDraft' : 'post.outbox.changeUndone', { reason });
}

/** Provides one account's API client, cache and outbox. Renders once stored data is restored. */
export function AccountProvider({
  apiClient,
  initialUser,
  children,
}: AccountProviderProps): ReactElement | null {
  const { fileStore } = usePlatform();
  const { showError } = useToast();
  const realtime = useRealtime();
  const accountId = initialUser.id;
  const services = useMemo(
    () =>
      createAccountServices({
        accountId,
        apiClient,
        fileStore,
        realtime,
        onWriteRefused: (error, kind) => showError(formatRefusal(error, kind).trim()),
      }),
    [accountId, apiClient, fileStore, realtime, showError],
  );
  const account = useMemo(() => ({ ...services, initialUser }), [services, initialUser]);
  const [restoredServices, setRestoredServices] = useState<AccountServices>();

  useEffect(() => startAccountServices(services, () => setRestoredServices(services)), [services]);

  if (restoredServices !== services) return null;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountProvider ancestor');
  return account;
}
