import type { UserListItem } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/layouts/PagedList';
import { Screen } from '../../components/layouts/Screen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { OfflineBanner } from '../../components/network/OfflineBanner';
import { EmptyState } from '../../components/ui/EmptyState';
import { UserRow } from '../../components/user/UserRow';
import { usePostLikesQuery } from '../../hooks/posts/usePostQueries';
import type { RootStackScreenProps } from '../../navigation/types';

function renderUser({ item }: { item: UserListItem }): ReactElement {
  return <UserRow user={item} />;
}

export function PostLikesScreen({
  navigation,
  route,
}: RootStackScreenProps<'PostLikes'>): ReactElement {
  const { t } = useTranslation();
  const likes = usePostLikesQuery(route.params.postId);
  return (
    <Screen>
      <ScreenHeader title={t('post.likes.title')} onBack={navigation.goBack} />
      <OfflineBanner />
      <PagedList
        query={likes}
        items={likes.items}
        renderItem={renderUser}
        keyExtractor={user => user.id}
        rowLayout="grouped"
        skeleton="person"
        empty={
          <EmptyState
            illustration="people"
            title={t('post.likes.emptyTitle')}
            message={t('post.likes.emptyMessage')}
            action={{ label: t('post.gone.action'), onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}
