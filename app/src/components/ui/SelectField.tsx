import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface SelectFieldProps extends FieldProps {
  /** The display text of the current choice. */
  value?: string | null;
  placeholder: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** A form field that shows a choice and opens its picker when pressed. */
export function SelectField({
  value,
  placeholder,
  icon,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const { label, error } = fieldProps;
  return (
    <FieldFrame {...fieldProps}>
      <Pressable
        aria-label={t('common.labelWithValue', { label, value: value ?? placeholder })}
        onPress={onPress}
        style={[fieldStyles.box, !!error && fieldStyles.invalidBox]}
      >
        {icon && <Icon icon={icon} tone="secondary" />}
        <Text tone={value ? 'default' : 'secondary'} style={styles.value}>
          {value ?? placeholder}
        </Text>
        <Icon icon={ChevronDown} tone="secondary" />
      </Pressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: 12, fontSize: 16 } });
