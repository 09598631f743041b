import { RATING_STEP } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

const STAR_COUNTS = [5, 4, 3, 2, 1];
const PERCENT_WIDTH = 32;

interface RatingHistogramProps {
  /** One count for each half star. */
  counts: readonly number[];
  totalCount: number;
}

/** One bar for each star, which includes the half star below it. */
export function RatingHistogram({ counts, totalCount }: RatingHistogramProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const minWidth = PERCENT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.histogram}>
      {STAR_COUNTS.map(starCount => {
        const index = starCount / RATING_STEP - 1;
        const fraction = ((counts[index] ?? 0) + (counts[index - 1] ?? 0)) / totalCount;
        const range = { minimum: formatNumber(starCount - RATING_STEP), maximum: starCount };
        return (
          <View key={starCount} style={styles.row}>
            <Text aria-hidden variant="small" tone="secondary">
              {starCount}
            </Text>
            <ProgressBar
              color="star"
              fraction={fraction}
              label={t('book.rating.range', range)}
              style={styles.bar}
            />
            <Text aria-hidden variant="small" tone="secondary" align="right" style={{ minWidth }}>
              {formatPercent(fraction)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  histogram: { flex: 1, minWidth: 140 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  bar: { flex: 1 },
});
