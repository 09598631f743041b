import type { ExistingUserSummary } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layouts/Screen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ReaderActionButton } from '../../components/profile/ReaderActionButton';
import { ReaderList } from '../../components/profile/ReaderList';
import { EmptyState } from '../../components/ui/EmptyState';
import { PillTabs } from '../../components/ui/PillTabs';
import { useAccount } from '../../context/AccountContext';
import { createStyles } from '../../hooks/ui/createStyles';
import { useFollowListQuery } from '../../hooks/users/useRelationshipQueries';
import { useRemoveFollower } from '../../hooks/users/useRemoveFollower';
import { useUserQuery } from '../../hooks/users/useUserQueries';
import type { RootStackScreenProps } from '../../navigation/types';

const LISTS = ['followers', 'following'] as const;

export function FollowListScreen({
  navigation,
  route,
}: RootStackScreenProps<'FollowList'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { userId, list } = route.params;
  const isOwn = useAccount().accountId === userId;
  const { data: user } = useUserQuery({ id: userId });
  const query = useFollowListQuery(userId, list);
  const removeFollower = useRemoveFollower();
  const findAction = {
    label: t('navigation.menu.findReaders'),
    onPress: () => navigation.push('ReaderSearch'),
  };

  function renderRemoveButton(follower: ExistingUserSummary): ReactElement {
    return (
      <ReaderActionButton
        user={follower}
        label={t('people.removeFollower.action')}
        onPress={() => void removeFollower(follower)}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={user?.displayName ?? t(`people.${list}.title`)}
        onBack={navigation.goBack}
      />
      <PillTabs
        tabs={LISTS.map(value => ({ value, label: t(`people.${value}.title`) }))}
        value={list}
        onChange={value => navigation.setParams({ list: value })}
        style={styles.tabs}
      />
      <ReaderList
        key={list}
        query={query}
        items={query.items}
        renderAction={isOwn && list === 'followers' ? renderRemoveButton : undefined}
        empty={
          <EmptyState
            illustration="people"
            title={t(`people.${list}.emptyTitle`)}
            message={t(`people.${list}.emptyMessage`)}
            action={isOwn ? findAction : undefined}
          />
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tabs: { marginHorizontal: spacing.md, marginBottom: 12 },
}));
