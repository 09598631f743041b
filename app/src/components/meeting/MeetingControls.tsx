import type { MeetingCommand } from '@derkenar/contract';
import type { LucideIcon } from 'lucide-react-native';
import Hand from 'lucide-react-native/icons/hand';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DevicePermissions } from '../../hooks/meeting/useDevicePermissions';
import type { RoomState } from '../../hooks/meeting/useMeetingBridge';
import { createStyles } from '../../hooks/ui/createStyles';
import { MEDIA_DEVICES, type MediaDevice } from '../../services/platform/mediaPermissions';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { Pressable, type PressableProps } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { getDeviceIcon } from './deviceIcons';

const VERTICAL_PADDING = 14;
const ICON_TONES = {
  filled: 'default',
  outlined: 'secondary',
  active: 'onPrimary',
  danger: 'onError',
} as const;
const DEVICE_COMMANDS = { microphone: 'setMicrophone', camera: 'setCamera' } as const;

interface ControlButtonProps extends Omit<PressableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  variant: keyof typeof ICON_TONES;
  badgeCount?: number;
}

interface MeetingControlsProps extends Pick<DevicePermissions, 'requestDevice'> {
  state: RoomState | null;
  unreadCount: number;
  sendCommand: (command: MeetingCommand) => void;
  onOpenChat: () => void;
  onLeave: () => void;
}

function ControlButton({
  icon,
  label,
  variant,
  badgeCount = 0,
  ...props
}: ControlButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable
      aria-label={badgeCount > 0 ? t('common.labelWithBadge', { label, count: badgeCount }) : label}
      style={styles.control}
      {...props}
    >
      <View style={[styles.circle, styles[variant]]}>
        <Icon icon={icon} size={22} tone={ICON_TONES[variant]} />
      </View>
      <Text variant="small" tone="secondary" align="center">
        {label}
      </Text>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Pressable>
  );
}

/** Each toggle shows the state that the page reports, never one that was only requested. */
export function MeetingControls({
  state,
  unreadCount,
  requestDevice,
  sendCommand,
  onOpenChat,
  onLeave,
}: MeetingControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + VERTICAL_PADDING;
  const { isHandRaised = false, isMutedByAdmin } =
    state?.participants.find(participant => participant.isSelf) ?? {};

  async function setDevice(device: MediaDevice, isOn: boolean): Promise<void> {
    if (!isOn || (await requestDevice(device)))
      sendCommand({ type: DEVICE_COMMANDS[device], isOn });
  }

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      {MEDIA_DEVICES.map(device => {
        const isOn = state?.[device] === 'on';
        return (
          <ControlButton
            key={device}
            role="switch"
            aria-checked={isOn}
            icon={getDeviceIcon(device, isOn)}
            label={t(`meeting.devices.${device}`)}
            variant={isOn ? 'filled' : 'outlined'}
            disabled={!state || (device === 'microphone' && isMutedByAdmin)}
            onPress={() => void setDevice(device, !isOn)}
          />
        );
      })}
      <ControlButton
        role="switch"
        aria-checked={isHandRaised}
        icon={Hand}
        label={t('meeting.controls.hand')}
        variant={isHandRaised ? 'active' : 'filled'}
        disabled={!state?.participants.length}
        onPress={() => sendCommand({ type: 'setHand', isRaised: !isHandRaised })}
      />
      <ControlButton
        icon={MessageCircle}
        label={t('meeting.controls.chat')}
        variant="filled"
        badgeCount={unreadCount}
        onPress={onOpenChat}
      />
      <ControlButton
        icon={PhoneOff}
        label={t('meeting.controls.leave')}
        variant="danger"
        onPress={onLeave}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: VERTICAL_PADDING,
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  control: { flex: 1, alignItems: 'center', gap: 6 },
  circle: {
    width: 50,
    height: 50,
    borderRadius: 25,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.muted },
  outlined: { borderWidth: 1, borderColor: colors.controlBorder },
  active: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.error },
  badge: { position: 'absolute', top: -4, left: '50%', marginLeft: 9 },
}));
