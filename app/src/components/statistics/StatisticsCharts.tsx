import { RATING_STEP, type Statistics } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCalendarFormatters } from '../../hooks/reading/useCalendarFormatters';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { BarRow } from './BarRow';
import { ColumnChart } from './ColumnChart';

const MEASURES = ['bookCount', 'pageCount'] as const;
const TOTALS = [...MEASURES, 'ratingAverage'] as const;
const RANKINGS = ['authors', 'translators'] as const;

/** A year's totals and charts. One without data is left out. */
export function StatisticsCharts({ statistics }: { statistics: Statistics }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatRating } = useFormatters();
  const { formatMonthName } = useCalendarFormatters();
  return (
    <>
      <View style={styles.totals}>
        {TOTALS.filter(name => statistics[name]).map(name => (
          <Card key={name} accessible style={styles.total}>
            <Text variant="heading">
              {(name === 'ratingAverage' ? formatRating : formatNumber)(statistics[name] ?? 0)}
            </Text>
            <Text variant="small" tone="secondary">
              {t(`statistics.totals.${name}`)}
            </Text>
          </Card>
        ))}
      </View>
      {MEASURES.filter(name => statistics[name] > 0).map(name => (
        <ColumnChart
          key={name}
          title={t(`statistics.byMonth.${name}`)}
          columns={statistics.months.map((month, index) => ({
            tick: formatMonthName(index).charAt(0),
            label: joinDetails(
              formatMonthName(index),
              t(`statistics.${name}`, { count: month[name] }),
            ),
            value: month[name],
          }))}
        />
      ))}
      {statistics.ratingAverage !== null && (
        <ColumnChart
          title={t('statistics.ratings')}
          peakColor="star"
          columns={statistics.ratingHistogram.map((count, index) => {
            const rating = (index + 1) * RATING_STEP;
            return {
              tick: Number.isInteger(rating) ? formatNumber(rating) : '',
              label: joinDetails(
                t('statistics.rating', { rating: formatNumber(rating) }),
                t('statistics.bookCount', { count }),
              ),
              value: count,
            };
          })}
        />
      )}
      {RANKINGS.filter(role => statistics[role].length > 0).map(role => {
        const peakCount = statistics[role][0]?.bookCount ?? 1;
        return (
          <Card key={role} style={styles.ranking}>
            <Text role="heading" variant="subheading">
              {t(`statistics.${role}`)}
            </Text>
            {statistics[role].map(({ name, bookCount }, index) => (
              <BarRow
                key={name}
                label={name}
                value={t('statistics.bookCount', { count: bookCount })}
                fraction={bookCount / peakCount}
                isHighlighted={index === 0}
              />
            ))}
          </Card>
        );
      })}
      <Text variant="caption" tone="secondary" align="center">
        {t('statistics.footnote')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  total: {
    flexGrow: 1,
    minWidth: '26%',
    paddingVertical: 10,
    paddingHorizontal: 12,
    borderRadius: 16,
  },
  ranking: { gap: 14 },
});
