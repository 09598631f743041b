import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import { Divider } from '../ui/Divider';

/** 'cards' spaces the rows, 'grouped' joins them in one card, and 'plain' adds nothing. */
export type RowLayout = 'cards' | 'grouped' | 'plain';

interface PagedListRowProps {
  layout: RowLayout;
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** The margins, and the part of a shared card, around one row of a PagedList. */
export function PagedListRow({
  layout,
  isFirst,
  isLast,
  children,
}: PagedListRowProps): ReactElement {
  const styles = useStyles();
  if (layout !== 'grouped')
    return <View style={layout === 'cards' && styles.card}>{children}</View>;
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { paddingHorizontal: spacing.md, paddingBottom: 12 },
  segment: {
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstSegment: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  lastSegment: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
}));
