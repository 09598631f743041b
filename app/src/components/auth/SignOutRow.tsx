import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmSignOut } from '../../hooks/auth/useConfirmSignOut';
import { ListRow } from '../ui/ListRow';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const confirmSignOut = useConfirmSignOut();
  return (
    <ListRow
      icon={LogOut}
      label={t('settings.signOut.action')}
      destructive
      onPress={confirmSignOut}
    />
  );
}
