import type { LucideIcon } from 'lucide-react-native';
import { use, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { FontScaleLimitContext } from '../../context/FontScaleLimitContext';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/ui/createStyles';
import { surfaceTones, type SurfaceTone } from '../../theme/tones';
import { LARGE_FONT_SCALE } from '../../theme/typography';
import { Icon } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: SurfaceTone;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

/** A small tinted status label that cannot be pressed. */
export function Tag({ label, tone = 'neutral', icon, style }: TagProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const maxFontScale = use(FontScaleLimitContext);
  const { background, foreground } = surfaceTones[tone];
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} size={13} tone={foreground} />}
        <Text
          variant="smallStrong"
          tone={foreground}
          numberOfLines={1}
          maxFontSizeMultiplier={Math.min(maxFontScale, LARGE_FONT_SCALE)}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
}));
