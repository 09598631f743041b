import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import { useCameraPermission } from '../../hooks/library/useCameraPermission';
import { useErrorToast } from '../../hooks/network/useErrorToast';
import { createStyles } from '../../hooks/ui/createStyles';
import { blackColors } from '../../theme/colors';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** The camera with its torch, or the reason why there is none. */
export function ScannerViewfinder({ onScan }: { onScan: (code: string) => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const platform = usePlatform();
  const showError = useErrorToast();
  const isFocused = useIsFocused();
  const isGranted = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (isGranted === false || hasFailed) {
    const reason = hasFailed ? 'failed' : 'denied';
    const action = hasFailed
      ? { label: t('common.retry'), icon: RotateCw, onPress: () => setHasFailed(false) }
      : {
          label: t('scanner.openSettings'),
          onPress: () => void platform.mediaPermissions.openSystemSettings().catch(showError),
        };
    return (
      <Banner
        icon={CameraOff}
        title={t(`scanner.${reason}.title`)}
        message={t(`scanner.${reason}.message`)}
        action={action}
      />
    );
  }

  return (
    <View style={styles.viewfinder}>
      {isGranted && isFocused && (
        <platform.BarcodeScanner
          isTorchOn={isTorchOn}
          onScan={onScan}
          onFailure={() => setHasFailed(true)}
        />
      )}
      <View style={styles.target} />
      <Text variant="small" tone="onHero" align="center" style={styles.hint}>
        {t('scanner.hint')}
      </Text>
      <IconButton
        icon={isTorchOn ? FlashlightOff : Flashlight}
        variant={isTorchOn ? 'filled' : 'outlined'}
        label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={styles.torch}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  viewfinder: {
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: blackColors.background,
  },
  target: {
    alignSelf: 'center',
    width: '68%',
    height: 124,
    marginTop: 52,
    marginBottom: 40,
    borderWidth: 3,
    borderRadius: radii.md,
    borderColor: colors.star,
  },
  hint: { padding: spacing.sm, backgroundColor: colors.hero },
  torch: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
