import Headphones from 'lucide-react-native/icons/headphones';
import MicOff from 'lucide-react-native/icons/mic-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { DevicePermissions } from '../../hooks/meeting/useDevicePermissions';
import type { RoomState } from '../../hooks/meeting/useMeetingBridge';
import { MEDIA_DEVICES } from '../../services/platform/mediaPermissions';
import { Banner } from '../ui/Banner';
import { formatDeviceFailure } from './deviceText';

interface MeetingNoticeProps extends Pick<DevicePermissions, 'settingsAction'> {
  state: RoomState;
}

/** Shows the most urgent of: a lost connection, an admin's mute, listen-only and a failed device. */
export function MeetingNotice({ state, settingsAction }: MeetingNoticeProps): ReactElement | null {
  const { t } = useTranslation();

  function selectNotice(): ComponentProps<typeof Banner> | null {
    if (state.status === 'reconnecting') {
      return {
        icon: WifiOff,
        title: t('meeting.notices.reconnecting.title'),
        message: t('meeting.notices.reconnecting.message'),
      };
    }
    if (state.participants.some(({ isSelf, isMutedByAdmin }) => isSelf && isMutedByAdmin)) {
      return {
        icon: MicOff,
        title: t('meeting.notices.mutedByAdmin.title'),
        message: t('meeting.notices.mutedByAdmin.message'),
      };
    }
    const failure = state.listenOnlyReason ?? 'unavailable';
    const message = formatDeviceFailure(
      failure,
      MEDIA_DEVICES.filter(device => state[device] === failure),
      t,
    );
    if (!message) return null;
    if (!state.listenOnlyReason) return { icon: TriangleAlert, title: message };
    const action = failure === 'denied' ? settingsAction : undefined;
    return { icon: Headphones, title: t('meeting.notices.listenOnly'), message, action };
  }

  const notice = selectNotice();
  return (
    notice && (
      <Animated.View key={notice.title} entering={FadeIn}>
        <Banner {...notice} style={styles.banner} />
      </Animated.View>
    )
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: 16, marginBottom: 6 } });
