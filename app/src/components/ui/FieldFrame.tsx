import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import { FieldError } from './FieldError';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  labelHidden?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends FieldProps {
  counter?: ReactNode;
  children: ReactNode;
}

/** The label above a form control, and the hint or error and the counter below it. */
export function FieldFrame({
  label,
  labelHidden,
  hint,
  error,
  counter,
  style,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useFieldStyles();
  return (
    <View style={[styles.frame, style]}>
      {!labelHidden && <Text variant="label">{label}</Text>}
      {children}
      {error || hint || counter ? (
        <View style={styles.footer}>
          <View style={styles.message}>
            <FieldError message={error} />
            {hint && !error ? (
              <Text variant="caption" tone="secondary">
                {hint}
              </Text>
            ) : null}
          </View>
          {counter}
        </View>
      ) : null}
    </View>
  );
}

/** Styles that TextField and SelectField share. */
export const useFieldStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  frame: { gap: 6 },
  footer: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
  message: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  focusedBox: { borderColor: colors.primary, backgroundColor: colors.surface },
  invalidBox: { borderColor: colors.error },
}));
