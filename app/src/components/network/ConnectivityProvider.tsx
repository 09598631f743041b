import type { ReactElement, ReactNode } from 'react';
import { useAccount } from '../../context/AccountContext';
import { ConnectivityContext } from '../../hooks/network/useOutage';

export function ConnectivityProvider({ children }: { children: ReactNode }): ReactElement {
  return <ConnectivityContext value={useAccount().connectivity}>{children}</ConnectivityContext>;
}
