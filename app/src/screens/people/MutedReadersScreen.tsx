import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layouts/Screen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ReaderActionButton } from '../../components/profile/ReaderActionButton';
import { ReaderList } from '../../components/profile/ReaderList';
import { EmptyState } from '../../components/ui/EmptyState';
import { useMuteMutation } from '../../hooks/users/useRelationshipMutations';
import { useMutedUsersQuery } from '../../hooks/users/useRelationshipQueries';
import type { RootStackScreenProps } from '../../navigation/types';

export function MutedReadersScreen({
  navigation,
}: RootStackScreenProps<'MutedReaders'>): ReactElement {
  const { t } = useTranslation();
  const query = useMutedUsersQuery();
  const { mutate: setMute } = useMuteMutation();
  return (
    <Screen>
      <ScreenHeader title={t('people.muted.title')} onBack={navigation.goBack} />
      <ReaderList
        query={query}
        items={query.items}
        caption={t('people.muted.description')}
        renderAction={user => (
          <ReaderActionButton
            user={user}
            label={t('people.muted.action')}
            onPress={() => setMute({ userId: user.id, isMuted: false })}
          />
        )}
        empty={
          <EmptyState
            illustration="notifications"
            title={t('people.muted.emptyTitle')}
            message={t('people.muted.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
