import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertPermission } from '../../hooks/notifications/useAlertPermission';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

/** Shows whether the system allows alerts, and leads to where that is changed. */
export function AlertPermissionGroup(): ReactElement | null {
  const { t } = useTranslation();
  const { permission, changePermission } = useAlertPermission();
  if (!permission) return null;
  return (
    <ListGroup footnote={t('notifications.permission.footnote')}>
      <ListRow
        icon={permission === 'granted' ? BellRing : BellOff}
        label={t('notifications.permission.label')}
        description={t(`notifications.permission.${permission}`)}
        onPress={changePermission}
      />
    </ListGroup>
  );
}
