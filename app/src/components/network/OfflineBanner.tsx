import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOffline } from '../../hooks/network/useIsOffline';
import { useReconnect } from '../../hooks/network/useReconnect';
import { createStyles } from '../../hooks/ui/createStyles';
import { Banner } from '../ui/Banner';

interface OfflineBannerProps {
  /** Names what the screen still shows. */
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** Shows while the server cannot be reached, with the screen's side margins. */
export function OfflineBanner({ message, style }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const reconnect = useReconnect();
  if (!useIsOffline()) return null;
  return (
    <Banner
      icon={WifiOff}
      title={t('common.offline.title')}
      message={message ?? t('common.offline.cachedMessage')}
      action={{ label: t('common.retry'), icon: RotateCw, onPress: () => void reconnect() }}
      style={[styles.banner, style]}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  banner: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
}));
