import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/ui/createStyles';
import { TRANSITION } from '../../theme/motion';
import { clampValue } from '../../utils/clamp';

interface ProgressBarProps {
  /** From 0 to 1; NaN, as from 0 / 0, counts as 0. */
  fraction: number;
  /** The accessible name. */
  label: string;
  color?: 'primary' | 'star' | 'accent';
  style?: StyleProp<ViewStyle>;
}

/** A horizontal bar for reading progress, uploads and rating histograms. */
export function ProgressBar({
  fraction,
  label,
  color = 'primary',
  style,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = Math.round(clampValue(fraction || 0, 0, 1) * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, TRANSITION),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { height: 7, borderRadius: radii.pill, backgroundColor: colors.muted, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
}));
