import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import { Text } from './Text';

interface DividerProps {
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** A horizontal rule, with an optional label in its middle. */
export function Divider({ label, style }: DividerProps): ReactElement {
  const styles = useStyles();
  if (!label) return <View style={[styles.line, style]} />;
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.line, styles.segment]} />
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <View style={[styles.line, styles.segment]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  line: { height: 1, backgroundColor: colors.border },
  segment: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
