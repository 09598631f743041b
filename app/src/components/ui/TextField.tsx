import { countCharacters } from '@derkenar/contract';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CharacterCounter } from './CharacterCounter';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: LucideIcon;
  /** Shows a counter. Longer text is kept, for validation to refuse. */
  characterLimit?: number;
  trailing?: ReactNode;
}

/** A labelled text input with its hint, error and counter. */
export function TextField({
  label,
  labelHidden,
  hint,
  error,
  style,
  icon,
  characterLimit,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const counter = characterLimit !== undefined && (
    <CharacterCounter
      count={countCharacters(inputProps.value ?? '')}
      limit={characterLimit}
      ringHidden
    />
  );
  return (
    <FieldFrame {...{ label, labelHidden, hint, error, style, counter }}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          !!error && fieldStyles.invalidBox,
        ]}
      >
        {icon && <Icon icon={icon} tone="secondary" />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, alignSelf: 'stretch', paddingVertical: 12 },
  multiline: { minHeight: 116 },
});
