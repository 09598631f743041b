import type { ReactElement } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';

export interface PressableProps extends Omit<NativePressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a 44-point target, and pressed and disabled feedback. */
export function Pressable({
  role = 'button',
  disabled,
  style,
  ...props
}: PressableProps): ReactElement {
  const styles = useStyles();
  const isDimmed = disabled && !props['aria-busy'];
  return (
    <NativePressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDimmed && styles.disabled,
      ]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ sizes }) => ({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
}));
