import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import type { ForegroundTone } from '../../theme/tones';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';

const VARIANT_TONES = {
  plain: 'default',
  outlined: 'default',
  tonal: 'default',
  filled: 'onPrimary',
  onHero: 'onHero',
} as const;

export interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof VARIANT_TONES;
  tone?: ForegroundTone;
  badgeCount?: number;
  /** A square as high as the text field beside it. */
  matchesField?: boolean;
}

/** A 44-point button that shows only an icon and an optional count badge. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  tone = VARIANT_TONES[variant],
  badgeCount = 0,
  matchesField,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable
      aria-label={badgeCount > 0 ? t('common.labelWithBadge', { label, count: badgeCount }) : label}
      style={[styles.target, matchesField && styles.field, style]}
      {...props}
    >
      <View
        style={[
          styles.surface,
          variant !== 'plain' && styles[variant],
          matchesField && styles.field,
        ]}
      >
        <Icon icon={icon} size={variant === 'plain' && tone === 'default' ? 24 : 20} tone={tone} />
      </View>
      <View aria-hidden style={[styles.badge, variant !== 'plain' && styles.edgeBadge]}>
        <CountBadge count={badgeCount} />
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  target: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  surface: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
  field: { width: sizes.field, height: sizes.field, borderRadius: radii.md },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tonal: { backgroundColor: colors.inset, borderRadius: 12 },
  filled: { backgroundColor: colors.primary },
  onHero: { backgroundColor: colors.heroControl, borderRadius: 14 },
  badge: { position: 'absolute', top: 0, right: 0 },
  edgeBadge: { top: -7, right: -4 },
}));
