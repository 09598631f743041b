import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ProgressRow } from '../../hooks/reading/useProgressComparison';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

const LABEL_WIDTH = 36;
const VALUE_WIDTH = 40;

export function ProgressComparison({ rows }: { rows: ProgressRow[] }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();

  function renderBar({ name, fraction, text }: ProgressRow): ReactElement {
    const label = t(`reading.club.${name}`);
    return (
      <View key={name} style={styles.row}>
        <Text
          aria-hidden
          variant="caption"
          tone="secondary"
          style={{ minWidth: LABEL_WIDTH * fontScale }}
        >
          {label}
        </Text>
        <ProgressBar
          label={label}
          fraction={fraction}
          color={name === 'own' ? 'primary' : 'accent'}
          style={styles.bar}
        />
        <Text variant="captionStrong" align="right" style={{ minWidth: VALUE_WIDTH * fontScale }}>
          {text}
        </Text>
      </View>
    );
  }

  return <View style={styles.bars}>{rows.map(renderBar)}</View>;
}

const styles = StyleSheet.create({
  bars: { gap: 2, marginTop: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  bar: { flex: 1 },
});
