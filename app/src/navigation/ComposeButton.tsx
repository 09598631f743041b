import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Icon } from '../components/ui/Icon';
import { Pressable } from '../components/ui/Pressable';
import { createStyles } from '../hooks/ui/createStyles';
import { playHaptic } from '../services/haptics';

export const COMPOSE_BUTTON_SIZE = 60;

/** The raised "+" in the centre of the tab bar, which rotates as the Composer opens. */
export function ComposeButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const rotationDegrees = useSharedValue(0);
  const iconStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotationDegrees.get()}deg` }],
  }));

  function handlePress(): void {
    playHaptic('impact');
    rotationDegrees.set(0);
    rotationDegrees.set(withTiming(90));
    onPress();
  }

  return (
    <Pressable aria-label={t('navigation.newPost')} onPress={handlePress} style={styles.button}>
      <Animated.View style={iconStyle}>
        <Icon icon={Plus} size={28} tone="onPrimary" />
      </Animated.View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  button: {
    position: 'absolute',
    top: -16,
    alignSelf: 'center',
    width: COMPOSE_BUTTON_SIZE,
    height: COMPOSE_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: colors.primary,
    boxShadow: shadows.cover,
  },
}));
