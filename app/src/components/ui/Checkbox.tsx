import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  error?: string;
}

/** A labelled checkbox with its error below it. */
export function Checkbox({ label, checked, onChange, error }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <Pressable
        role="checkbox"
        aria-checked={checked}
        onPress={() => onChange(!checked)}
        style={styles.row}
      >
        <View style={[styles.box, !!error && styles.invalidBox, checked && styles.checkedBox]}>
          {checked && <Icon icon={Check} size={16} tone="onPrimary" />}
        </View>
        <Text style={styles.label}>{label}</Text>
      </Pressable>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: spacing.xs },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  invalidBox: { borderColor: colors.error },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flex: 1 },
}));
