import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface BarRowProps {
  label: string;
  value: string;
  fraction: number;
  isHighlighted?: boolean;
  leading?: ReactNode;
}

/** A name and a value above a horizontal bar. */
export function BarRow({
  label,
  value,
  fraction,
  isHighlighted,
  leading,
}: BarRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.content}>
        <View style={styles.row}>
          <Text variant="label" numberOfLines={2} style={styles.label}>
            {label}
          </Text>
          <Text variant="caption" tone="secondary">
            {value}
          </Text>
        </View>
        <ProgressBar
          label={label}
          fraction={fraction}
          color={isHighlighted ? 'primary' : 'accent'}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  content: { flex: 1, gap: 5 },
  label: { flex: 1 },
});
