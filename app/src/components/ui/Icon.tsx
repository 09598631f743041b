import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { foregroundTones, type ForegroundTone } from '../../theme/tones';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: ForegroundTone;
  filled?: boolean;
}

/** A decorative lucide icon in a theme tone. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  tone = 'default',
  filled,
}: IconProps): ReactElement {
  const color = useTheme().colors[foregroundTones[tone]];
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} fill={filled ? color : 'none'} />
    </View>
  );
});
