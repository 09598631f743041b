import type { ComponentPropsWithRef, ReactElement } from 'react';
import { TextInput as NativeTextInput } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/ui/createStyles';
import { MAX_FONT_SCALE } from '../../theme/typography';

export type TextInputProps = ComponentPropsWithRef<typeof NativeTextInput>;

/** A themed input without a box, as in the Composer; forms use TextField. */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.star}
      selectionColor={colors.star}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors, fonts }) => ({
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { lineHeight: 23, textAlignVertical: 'top' },
}));
