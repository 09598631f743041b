import { MIN_READING_YEAR } from '@derkenar/contract';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryScreenLayout } from '../../components/layouts/QueryScreenLayout';
import { StatisticsCharts } from '../../components/statistics/StatisticsCharts';
import { YearlyGoalProgress } from '../../components/statistics/YearlyGoalProgress';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { getCurrentYear, useStatisticsQuery } from '../../hooks/statistics/useStatistics';
import type { RootStackScreenProps } from '../../navigation/types';

export function StatisticsScreen({ navigation }: RootStackScreenProps<'Statistics'>): ReactElement {
  const { t } = useTranslation();
  const [year, setYear] = useState(getCurrentYear);
  const query = useStatisticsQuery(year);
  const statistics = query.data;
  return (
    <QueryScreenLayout
      title={t('statistics.title')}
      query={{ ...query, isError: query.isError && !statistics }}
      skeleton="post"
      empty={
        statistics?.bookCount === 0 ? (
          <EmptyState
            illustration="shelf"
            title={t('statistics.empty.title', { year })}
            message={t('statistics.empty.message')}
            action={{
              label: t('statistics.empty.action'),
              onPress: () => navigation.push('MyLibrary'),
            }}
          />
        ) : null
      }
    >
      <View style={styles.years}>
        <IconButton
          icon={ChevronLeft}
          label={t('statistics.previousYear')}
          disabled={year <= MIN_READING_YEAR}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="heading" aria-live="polite">
          {year}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('statistics.nextYear')}
          disabled={year > getCurrentYear()}
          onPress={() => setYear(year + 1)}
        />
      </View>
      {statistics && <YearlyGoalProgress statistics={statistics} />}
      {statistics && statistics.bookCount > 0 && <StatisticsCharts statistics={statistics} />}
    </QueryScreenLayout>
  );
}

const styles = StyleSheet.create({
  years: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    marginBottom: -4,
  },
});
