import { SIGN_IN_CODE_LENGTH } from '@derkenar/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldFrame, useFieldStyles } from '../ui/FieldFrame';
import { Text } from '../ui/Text';
import { TextInput } from '../ui/TextInput';

const CODE_PATTERN = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}`);

interface CodeFieldProps {
  value: string;
  error: string | undefined;
  onChangeText: (code: string) => void;
}

/** Keeps the digits of `text`. Input that overflows the field replaces `previousCode`. */
function extractCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  if (digits.length <= SIGN_IN_CODE_LENGTH) return digits;
  if (previousCode && text.startsWith(previousCode))
    return extractCode(text.slice(previousCode.length), '');
  return CODE_PATTERN.exec(text)?.[0] ?? digits.slice(0, SIGN_IN_CODE_LENGTH);
}

/** A box for each digit, under one invisible input that takes typing, paste and autofill. */
export function CodeField({ value, error, onChangeText }: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const label = t('auth.code.label');
  return (
    <FieldFrame label={label} labelHidden error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.box,
                isFocused && index === value.length && fieldStyles.focusedBox,
                !!error && fieldStyles.invalidBox,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.5}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error}
          value={value}
          onChangeText={text => onChangeText(extractCode(text, value))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={styles.input}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 8 },
  box: { flex: 1, justifyContent: 'center', minHeight: 60, paddingHorizontal: 0 },
  // iOS sends no touch, and so no paste menu, to a view with an opacity under 0.01.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
    // Keeps the text narrow, so that a tap on any box puts the caret at its end.
    fontSize: 1,
  },
});
