import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/ui/createStyles';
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
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { height: 7, borderRadius: radii.pill, backgroundColor: colors.muted, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
}));
