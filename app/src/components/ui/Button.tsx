import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/ui/createStyles';
import { foregroundTones } from '../../theme/tones';
import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

const VARIANT_TONES = {
  primary: 'onPrimary',
  secondary: 'default',
  tonal: 'default',
  danger: 'error',
  link: 'primary',
  plain: 'secondary',
} as const;

const SIZE_METRICS = {
  small: { textVariant: 'captionStrong', iconSize: 15 },
  medium: { textVariant: 'label', iconSize: 17 },
  large: { textVariant: 'bodyStrong', iconSize: 19 },
} as const;

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANT_TONES;
  /** Visible heights are 36 (a pill), 44 and 52; the touch target is at least 44. */
  size?: keyof typeof SIZE_METRICS;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  loading?: boolean;
}

/** A labelled button; while `loading` it shows a spinner, keeps its size and ignores presses. */
export function Button({
  label,
  variant = 'primary',
  size = 'medium',
  icon,
  trailingIcon,
  loading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const tone = VARIANT_TONES[variant];
  const { textVariant, iconSize } = SIZE_METRICS[size];
  return (
    <Pressable
      aria-label={label}
      aria-busy={loading}
      disabled={loading || disabled}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.surface, styles[size], styles[variant]]}>
        <View style={[styles.content, loading && styles.hidden]}>
          {icon && <Icon icon={icon} size={iconSize} tone={tone} />}
          <Text
            variant={textVariant}
            tone={tone}
            align="center"
            style={[styles.label, variant === 'link' && styles.underline]}
          >
            {label}
          </Text>
          {trailingIcon && <Icon icon={trailingIcon} size={iconSize} tone={tone} />}
        </View>
        {loading && (
          <ActivityIndicator
            aria-hidden
            color={colors[foregroundTones[tone]]}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  surface: { justifyContent: 'center', paddingVertical: 6 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
  underline: { textDecorationLine: 'underline' },
  hidden: { opacity: 0 },
  small: { minHeight: 36, paddingHorizontal: spacing.md, borderRadius: radii.lg },
  medium: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radii.md },
  large: { minHeight: sizes.field, paddingHorizontal: spacing.lg, borderRadius: radii.md },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tonal: { backgroundColor: colors.inset },
  danger: { borderWidth: 1, borderColor: colors.error },
  link: { paddingHorizontal: 0 },
  plain: { paddingHorizontal: 0 },
}));
