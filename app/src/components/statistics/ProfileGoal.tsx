import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { useStatisticsQuery } from '../../hooks/statistics/useStatistics';
import { YearlyGoalProgress } from './YearlyGoalProgress';

/** This year's goal on the own profile. */
export function ProfileGoal(): ReactElement | null {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const { data: statistics } = useStatisticsQuery();
  if (!statistics) return null;
  return (
    <YearlyGoalProgress
      statistics={statistics}
      action={{
        label: t('statistics.goal.open'),
        onPress: () => pushScreen('Statistics', undefined),
      }}
    />
  );
}
