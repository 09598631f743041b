import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ShelfTarget } from '../../hooks/shelves/useShelfEditor';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

const LABEL_WIDTH = 36;
const VALUE_WIDTH = 40;

/** The group's average above the reader's own progress, both in pages of the reader's edition. */
export function ProgressComparison({
  book: { pageCount },
  entry,
  groupFraction,
}: ShelfTarget & { groupFraction: number | null }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const page = entry?.currentPage ?? 0;

  function renderBar(name: 'group' | 'own', fraction: number, value: string): ReactElement {
    const label = t(`reading.club.${name}`);
    return (
      <View style={styles.row}>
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
          {value}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.bars}>
      {groupFraction !== null &&
        renderBar(
          'group',
          groupFraction,
          pageCount
            ? t('reading.page', { page: Math.round(groupFraction * pageCount) })
            : formatPercent(groupFraction),
        )}
      {entry?.shelf === 'read'
        ? renderBar('own', 1, t('common.done'))
        : renderBar('own', pageCount ? page / pageCount : 0, t('reading.page', { page }))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: 2, marginTop: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  bar: { flex: 1 },
});
