import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';

/** The panel of a quotation, with a rule on its left. `isRaised` is for use outside a card. */
export function QuotationFrame({
  isRaised,
  children,
}: {
  isRaised?: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isRaised && styles.raised]}>
      <View style={styles.rule} />
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark, radii, spacing }) => ({
  frame: {
    paddingTop: 14,
    paddingLeft: 18,
    paddingRight: spacing.md,
    borderRadius: radii.md,
    borderTopLeftRadius: radii.sm,
    borderBottomLeftRadius: radii.sm,
    overflow: 'hidden',
    backgroundColor: isDark ? colors.inset : colors.background,
  },
  raised: {
    borderWidth: 1,
    borderLeftWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  rule: {
    position: 'absolute',
    left: 0,
    top: 0,
    bottom: 0,
    width: 3,
    backgroundColor: colors.primary,
  },
}));
