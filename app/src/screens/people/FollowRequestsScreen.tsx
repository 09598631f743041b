import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layouts/Screen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { FollowRequestButtons } from '../../components/profile/FollowRequestButtons';
import { ReaderList } from '../../components/profile/ReaderList';
import { EmptyState } from '../../components/ui/EmptyState';
import { useFollowRequestsQuery } from '../../hooks/users/useRelationshipQueries';
import type { RootStackScreenProps } from '../../navigation/types';

export function FollowRequestsScreen({
  navigation,
}: RootStackScreenProps<'FollowRequests'>): ReactElement {
  const { t } = useTranslation();
  const query = useFollowRequestsQuery();
  return (
    <Screen>
      <ScreenHeader title={t('people.requests.title')} onBack={navigation.goBack} />
      <ReaderList
        query={query}
        items={query.items}
        renderAction={user => <FollowRequestButtons user={user} />}
        empty={
          <EmptyState
            illustration="people"
            title={t('people.requests.emptyTitle')}
            message={t('people.requests.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
