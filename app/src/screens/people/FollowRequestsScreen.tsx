import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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
        renderAction={user => (
          <View style={styles.actions}>
            <FollowRequestButtons user={user} />
          </View>
        )}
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

// The buttons take a line of their own under the name, which two of them would truncate.
const styles = StyleSheet.create({ actions: { width: '100%', paddingLeft: 56 } });
