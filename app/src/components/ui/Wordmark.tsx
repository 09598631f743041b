import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Text } from './Text';

/** "Derkenar" with its amber full stop; `size` is the font size. */
export function Wordmark({ size = 26 }: { size?: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Text
      variant="title"
      allowFontScaling={false}
      style={{ fontSize: size, lineHeight: size * 1.3, letterSpacing: size * -0.015 }}
    >
      {t('common.appName')}
      <NativeText style={{ color: colors.star }}>.</NativeText>
    </Text>
  );
}
