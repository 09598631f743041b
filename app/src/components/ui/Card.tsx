import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import { Pressable } from './Pressable';

interface CardProps extends ViewProps {
  variant?: 'raised' | 'inset' | 'unread' | 'pending';
  /** Makes the whole card one button, which must not contain other controls. */
  onPress?: () => void;
  /** Requires `onPress`. */
  onLongPress?: () => void;
}

/** A rounded container: raised, inset in another card, tinted as unread, or dashed as pending. */
export function Card({ variant = 'raised', onPress, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [variant !== 'inset' && styles.raised, styles[variant], style];
  return onPress ? (
    <Pressable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  raised: {
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  inset: { padding: 12, borderRadius: radii.md, backgroundColor: colors.inset },
  unread: { backgroundColor: colors.unreadSurface, borderColor: colors.unreadBorder },
  pending: { borderStyle: 'dashed', borderColor: colors.accent },
}));
