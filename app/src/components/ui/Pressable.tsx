import type { ReactElement } from 'react';
import {
  Pressable as NativePressable,
  type GestureResponderEvent,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import { playHaptic } from '../../services/haptics';

const SELECTION_ROLES = new Set(['checkbox', 'radio', 'switch', 'tab']);

export interface PressableProps extends Omit<NativePressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a 44-point target, and visual and haptic feedback. */
export function Pressable({
  role = 'button',
  disabled,
  style,
  onPress,
  ...props
}: PressableProps): ReactElement {
  const styles = useStyles();
  const isDimmed = disabled && !props['aria-busy'];

  function handlePress(event: GestureResponderEvent): void {
    if (SELECTION_ROLES.has(role)) playHaptic('selection');
    onPress?.(event);
  }

  return (
    <NativePressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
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
