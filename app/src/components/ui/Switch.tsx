import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyles } from '../../hooks/ui/createStyles';
import { TRANSITION } from '../../theme/motion';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchProps extends Omit<ListRowProps, 'value' | 'trailing' | 'onPress'> {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** A labelled on/off row; the whole row toggles it. */
export function Switch({ checked, onChange, ...rowProps }: SwitchProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(checked ? THUMB_TRAVEL : 0, TRANSITION) }],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={
        <View style={[styles.track, checked && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  track: {
    width: 48,
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.muted,
  },
  checkedTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.switchThumb,
    boxShadow: shadows.cover,
  },
}));
