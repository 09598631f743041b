import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { foregroundTones, type ForegroundTone } from '../../theme/tones';
import { MAX_FONT_SCALE, type TextVariant } from '../../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ForegroundTone;
  align?: 'left' | 'center' | 'right';
}

/** Text in one of the theme's type styles and colour tones. */
export function Text({
  variant = 'body',
  tone = 'default',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[foregroundTones[tone]], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
