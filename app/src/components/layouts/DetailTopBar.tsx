import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/ui/createStyles';
import { useIsWide } from '../../hooks/ui/useIsWide';
import { TRANSITION } from '../../theme/motion';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { IconButton, type IconButtonProps } from '../ui/IconButton';
import { Text } from '../ui/Text';

export interface DetailTopBarProps {
  /** Shown once the hero has scrolled away. */
  title: string;
  onBack: () => void;
  actions?: readonly Pick<IconButtonProps, 'icon' | 'label' | 'onPress'>[];
  solid: boolean;
}

/** DetailScreenLayout's buttons: floating over the hero, or on a titled bar when `solid`. */
export function DetailTopBar({ title, onBack, actions, solid }: DetailTopBarProps): ReactElement {
  const { t } = useTranslation();
  const { sizes } = useTheme();
  const styles = useStyles();
  const { top: topInset } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isWide = useIsWide();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(solid ? 1 : 0, TRANSITION),
  }));
  const variant = solid ? 'outlined' : 'onHero';
  return (
    <View
      style={[
        styles.bar,
        !solid && styles.floatingBar,
        { paddingTop: topInset, height: topInset + sizes.header },
      ]}
    >
      {isFocused && !solid && !isWide && <StatusBar style="light" />}
      <Animated.View style={[styles.background, fadeStyle]} />
      <IconButton
        icon={ArrowLeft}
        variant={variant}
        label={t('common.back')}
        onPress={() => onBack()}
      />
      <Text
        variant="subheading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {solid && title}
      </Text>
      {actions?.map(action => (
        <IconButton key={action.label} variant={variant} {...action} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
  },
  floatingBar: { pointerEvents: 'box-none' },
  background: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  title: { flex: 1, marginHorizontal: spacing.sm },
}));
