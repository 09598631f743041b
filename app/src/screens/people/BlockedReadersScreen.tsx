import type { ExistingUserSummary } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layouts/Screen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ReaderActionButton } from '../../components/profile/ReaderActionButton';
import { ReaderList } from '../../components/profile/ReaderList';
import { EmptyState } from '../../components/ui/EmptyState';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useBlockMutation } from '../../hooks/users/useRelationshipMutations';
import { useBlockedUsersQuery } from '../../hooks/users/useRelationshipQueries';
import type { RootStackScreenProps } from '../../navigation/types';

export function BlockedReadersScreen({
  navigation,
}: RootStackScreenProps<'BlockedReaders'>): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const query = useBlockedUsersQuery();
  const { mutate: setBlock } = useBlockMutation();

  async function confirmUnblock(user: ExistingUserSummary): Promise<void> {
    const isConfirmed = await confirm({
      title: t('people.blocked.confirmTitle'),
      message: t('people.blocked.confirmMessage', { name: user.displayName }),
      confirmLabel: t('people.blocked.action'),
    });
    if (isConfirmed) setBlock({ userId: user.id, isBlocked: false });
  }

  return (
    <Screen>
      <ScreenHeader title={t('settings.blockedReaders')} onBack={navigation.goBack} />
      <ReaderList
        query={query}
        items={query.items}
        caption={t('people.blocked.description')}
        opensProfile={false}
        renderAction={user => (
          <ReaderActionButton
            user={user}
            label={t('people.blocked.action')}
            onPress={() => void confirmUnblock(user)}
          />
        )}
        empty={
          <EmptyState
            illustration="people"
            title={t('people.blocked.emptyTitle')}
            message={t('people.blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
