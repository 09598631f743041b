import { useNavigation } from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { ListRow } from '../ui/ListRow';

/** Leads to the reader's waiting follow requests. */
export function FollowRequestsRow({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={UserRoundPlus}
      label={t('people.requests.title')}
      value={count > 0 ? formatNumber(count) : undefined}
      onPress={() => navigation.navigate('FollowRequests')}
    />
  );
}
