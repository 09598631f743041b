import type { ReactElement, ReactNode } from 'react';
import { AccountProvider } from '../context/AccountContext';
import { useSession } from '../context/SessionContext';
import type { PendingLink } from '../hooks/navigation/usePendingLink';
import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';

interface RootNavigatorProps extends PendingLink {
  welcomeFooter?: ReactNode;
}

/** Selects the navigator by the session's status, so no screen or data outlives its session. */
export function RootNavigator({
  pendingLink,
  clearPendingLink,
  welcomeFooter,
}: RootNavigatorProps): ReactElement {
  const session = useSession();

  if (session.status !== 'signedIn') {
    return <AuthNavigator key={session.status} welcomeFooter={welcomeFooter} />;
  }
  return (
    <AccountProvider
      key={session.initialUser.id}
      apiClient={session.apiClient}
      initialUser={session.initialUser}
    >
      <MainNavigator pendingLink={pendingLink} onLinkOpened={clearPendingLink} />
    </AccountProvider>
  );
}
