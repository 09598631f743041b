import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';

/** A Sheet's drag indicator; the library's default is announced in English as a slider. */
export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  handle: { alignItems: 'center', paddingVertical: spacing.sm },
  indicator: {
    width: 40,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.accent,
    opacity: 0.5,
  },
}));
