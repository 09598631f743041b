import LogOut from 'lucide-react-native/icons/log-out';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context/AccountContext';
import { useConfirmSignOut } from '../../hooks/auth/useConfirmSignOut';
import { ListRow } from '../ui/ListRow';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const unsentCount = useSyncExternalStore(
    outbox.subscribe,
    () => outbox.getEntries().filter(entry => entry.status === 'queued').length,
  );
  const confirmSignOut = useConfirmSignOut(unsentCount);
  return (
    <ListRow
      icon={LogOut}
      label={t('settings.signOut.action')}
      destructive
      onPress={confirmSignOut}
    />
  );
}
