import type { DeviceSession } from '@derkenar/contract';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useRevokeSessionMutation } from '../../hooks/auth/useDeviceSessions';
import { createStyles } from '../../hooks/ui/createStyles';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';

export function DeviceCard({ session }: { session: DeviceSession }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTimeAgo } = useFormatters();
  const confirm = useConfirm();
  const revokeMutation = useRevokeSessionMutation();
  const device = session.deviceName || t('settings.devices.unknown');
  const activityLines = [
    t('settings.devices.signedIn', { date: formatTimeAgo(session.createdAt) }),
    t('settings.devices.lastUsed', { date: formatTimeAgo(session.lastUsedAt) }),
  ];

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.devices.revokeTitle'),
      message: t('settings.devices.revokeMessage', { device }),
      confirmLabel: t('settings.devices.revoke'),
      destructive: true,
    });
    if (isConfirmed) revokeMutation.mutate(session.id);
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon={Smartphone}
        label={device}
        description={activityLines.join('\n')}

        style={styles.summary}
      />
      {session.isCurrent ? (
        <Tag label={t('settings.devices.current')} tone="success" />
      ) : (
        <Button
          label={t('settings.devices.revoke')}
          aria-label={t('settings.devices.revokeLabel', { device })}
          variant="danger"
          loading={revokeMutation.isPending && revokeMutation.variables === session.id}
          onPress={() => void confirmRevocation()}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(() => ({ card: { gap: 12 }, summary: { paddingVertical: 0 } }));
