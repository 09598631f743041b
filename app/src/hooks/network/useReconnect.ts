import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context/AccountContext';
import { refreshNetworkState } from '../../services/account/deviceState';
import { useToast } from '../ui/useToast';

/** Returns a function that checks the connection now, and tells the reader if it is still down. */
export function useReconnect(): () => Promise<void> {
  const { t } = useTranslation();
  const { connectivity } = useAccount();
  const { showInfo } = useToast();
  return async () => {
    await Promise.allSettled([refreshNetworkState(), connectivity.probeServer()]);
    if (connectivity.isOffline()) showInfo(t('post.outbox.networkError'));
  };
}
