import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useOutage } from '../../hooks/network/useOutage';
import { useReconnect } from '../../hooks/network/useReconnect';
import { createStyles } from '../../hooks/ui/createStyles';
import { useIsLargeText } from '../../hooks/ui/useIsLargeText';
import { Banner } from '../ui/Banner';
import { ErrorStateCountContext } from './ErrorStateCountContext';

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
  const isLargeText = useIsLargeText();
  const outage = useOutage();
  const [errorStateCount] = use(ErrorStateCountContext);
  if (!outage || errorStateCount > 0) return null;
  return (
    <Banner
      icon={outage === 'offline' ? WifiOff : CloudOff}
      title={t(outage === 'offline' ? 'common.offline.title' : 'network.unreachable.title')}
      // The banner does not scroll, so a large message would take a fifth of the screen.
      message={isLargeText ? undefined : (message ?? t('common.offline.cachedMessage'))}
      action={{ label: t('common.retry'), icon: RotateCw, onPress: () => void reconnect() }}
      style={[styles.banner, style]}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  banner: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
}));
