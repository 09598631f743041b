import type { ExistingUserSummary } from '@derkenar/contract';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/layouts/Screen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ReaderActionButton } from '../../components/profile/ReaderActionButton';
import { ReaderList } from '../../components/profile/ReaderList';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useReport } from '../../hooks/moderation/useReport';
import { useBlockMutation } from '../../hooks/users/useRelationshipMutations';
import { useBlockedUsersQuery } from '../../hooks/users/useRelationshipQueries';
import type { RootStackScreenProps } from '../../navigation/types';

export function BlockedReadersScreen({
  navigation,
}: RootStackScreenProps<'BlockedReaders'>): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { openReport } = useReport();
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
          <View style={styles.actions}>
            <IconButton
              icon={Flag}
              tone="secondary"
              label={t('common.labelWithValue', {
                label: t('report.action'),
                value: user.displayName,
              })}
              onPress={() => openReport({ targetType: 'user', targetId: user.id })}
            />
            <ReaderActionButton
              user={user}
              label={t('people.blocked.action')}
              onPress={() => void confirmUnblock(user)}
            />
          </View>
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

const styles = StyleSheet.create({ actions: { flexDirection: 'row', flexShrink: 1 } });
