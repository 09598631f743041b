import { use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { FontScaleLimitContext } from '../../context/FontScaleLimitContext';
import { useTheme } from '../../context/ThemeContext';
import { foregroundTones, type ForegroundTone } from '../../theme/tones';
import { MAX_VARIANT_FONT_SCALES, type TextVariant } from '../../theme/typography';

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
  const maxFontScale = use(FontScaleLimitContext);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(
        maxFontScale,
        MAX_VARIANT_FONT_SCALES[variant] ?? maxFontScale,
      )}
      style={[
        typography[variant],
        { color: colors[foregroundTones[tone]], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
