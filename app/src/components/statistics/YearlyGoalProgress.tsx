import type { Statistics } from '@derkenar/contract';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { GoalSheet } from './GoalSheet';

interface YearlyGoalProgressProps {
  statistics: Statistics;
  /** Replaces the header's button, which edits the goal. */
  action?: { label: string; onPress: () => void };
}

/** The books read in a year against its goal, or the offer to set one. */
export function YearlyGoalProgress({ statistics, action }: YearlyGoalProgressProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { year, bookCount, goalBookCount } = statistics;
  const title = t('statistics.goal.title', { year });
  const openSheet = (): void => setIsSheetVisible(true);
  const editAction =
    goalBookCount === null ? undefined : { label: t('common.edit'), onPress: openSheet };
  return (
    <Card>
      <SectionHeader title={title} action={action ?? editAction} style={styles.header} />
      {goalBookCount === null ? (
        <Button
          variant="tonal"
          icon={Target}
          label={t('statistics.goal.set')}
          onPress={openSheet}
        />
      ) : (
        <>
          <View accessible style={styles.counts}>
            <Text variant="title">{formatNumber(bookCount)}</Text>
            <Text variant="caption" tone="secondary" style={styles.target}>
              {joinDetails(
                t('statistics.goal.target', { count: goalBookCount }),
                bookCount < goalBookCount
                  ? t('statistics.goal.remaining', { count: goalBookCount - bookCount })
                  : t('statistics.goal.reached'),
              )}
            </Text>
            <Text variant="bodyStrong">{formatPercent(bookCount / goalBookCount)}</Text>
          </View>
          <ProgressBar label={title} fraction={bookCount / goalBookCount} />
        </>
      )}
      <GoalSheet
        key={year}
        {...{ year, goalBookCount }}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -10 },
  counts: { flexDirection: 'row', alignItems: 'baseline', gap: 6, marginTop: -6, marginBottom: 6 },
  target: { flex: 1 },
});
