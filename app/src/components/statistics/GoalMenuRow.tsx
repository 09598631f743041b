import { useNavigation } from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStatisticsQuery } from '../../hooks/statistics/useStatistics';
import { ListRow } from '../ui/ListRow';

/** The side menu's row for this year's goal and statistics. */
export function GoalMenuRow(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { bookCount = 0, goalBookCount } = useStatisticsQuery().data ?? {};
  return (
    <ListRow
      icon={Target}
      label={t('statistics.goal.name')}
      value={goalBookCount ? t('statistics.goal.ratio', { bookCount, goalBookCount }) : undefined}
      trailing={null}
      onPress={() => navigate('Statistics')}
    />
  );
}
