import type { ClubEvent } from '@derkenar/contract';
import Headphones from 'lucide-react-native/icons/headphones';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEventFormatters } from '../../hooks/events/useEventFormatters';
import type { DevicePermissions } from '../../hooks/meeting/useDevicePermissions';
import { createStyles } from '../../hooks/ui/createStyles';
import { useIsLargeText } from '../../hooks/ui/useIsLargeText';
import { useCurrentUser } from '../../hooks/users/useCurrentUser';
import type { EntryChoices } from '../../services/meeting/types';
import { MEDIA_DEVICES, type MediaDevice } from '../../services/platform/mediaPermissions';
import { joinDetails } from '../../utils/joinDetails';
import { FormScreenLayout } from '../layouts/FormScreenLayout';
import { ScreenHeader } from '../layouts/ScreenHeader';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { Switch } from '../ui/Switch';
import { Text } from '../ui/Text';
import { UserAvatar } from '../user/UserAvatar';
import { getDeviceIcon } from './deviceIcons';
import { formatDeviceFailure } from './deviceText';

interface MeetingEntryProps {
  event: ClubEvent;
  permissions: DevicePermissions;
  isJoining: boolean;
  onJoin: (choices: EntryChoices) => void;
  onCancel: () => void;
}

/** The step before the room, where the member chooses what to turn on. */
export function MeetingEntry({
  event,
  permissions,
  isJoining,
  onJoin,
  onCancel,
}: MeetingEntryProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { formatTimeRange } = useEventFormatters();
  const styles = useStyles();
  const user = useCurrentUser();
  const [selection, setSelection] = useState<Partial<Record<MediaDevice, boolean>>>({});
  const deniedDevices = permissions.deniedDevices ?? [];
  const denialText = formatDeviceFailure('denied', deniedDevices, t);

  /** The camera has no preview, so it starts off. After any refusal, so does the microphone. */
  function isSelected(device: MediaDevice): boolean {
    const isOnByDefault = device === 'microphone' && deniedDevices.length === 0;
    return !deniedDevices.includes(device) && (selection[device] ?? isOnByDefault);
  }

  async function selectDevice(device: MediaDevice, isOn: boolean): Promise<void> {
    const current = { microphone: isSelected('microphone'), camera: isSelected('camera') };
    if (!isOn || (await permissions.requestDevice(device)))
      setSelection({ ...current, [device]: isOn });
  }

  return (
    <FormScreenLayout
      header={<ScreenHeader title={t('meeting.title')} onCancel={onCancel} />}
      footer={
        <Button
          size="large"
          label={t(
            MEDIA_DEVICES.some(isSelected) ? 'meeting.entry.join' : 'meeting.entry.joinListenOnly',
          )}
          loading={isJoining || !permissions.deniedDevices}
          onPress={() =>
            onJoin({
              isMicrophoneOn: isSelected('microphone'),
              isCameraOn: isSelected('camera'),
              deniedDevices,
            })
          }
        />
      }
    >
      <View style={styles.stage}>
        {!isLargeText && (
          <View style={styles.ring}>
            <UserAvatar user={user} size={88} />
          </View>
        )}
        <Text role="heading" variant="title" align="center">
          {event.title}
        </Text>
        <Text variant="caption" tone="secondary" align="center">
          {joinDetails(event.club.name, formatTimeRange(event))}
        </Text>
      </View>
      {denialText ? (
        <Banner icon={Headphones} title={denialText} action={permissions.settingsAction} />
      ) : null}
      <ListGroup title={t('meeting.entry.question')} footnote={t('meeting.entry.footnote')}>
        {MEDIA_DEVICES.map(device => (
          <Switch
            key={device}
            icon={getDeviceIcon(device, isSelected(device))}
            label={t(`meeting.devices.${device}`)}
            description={t(
              deniedDevices.includes(device)
                ? 'meeting.entry.needsPermission'
                : `meeting.entry.${device}.${isSelected(device) ? 'on' : 'off'}`,
            )}
            checked={isSelected(device)}
            disabled={isJoining}
            onChange={isOn => void selectDevice(device, isOn)}
          />
        ))}
      </ListGroup>
    </FormScreenLayout>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  stage: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.unreadSurface,
  },
  ring: {
    alignSelf: 'center',
    marginBottom: 12,
    padding: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.unreadBorder,
  },
}));
