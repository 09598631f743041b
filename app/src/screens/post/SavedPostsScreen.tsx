import type { Post } from '@derkenar/contract';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/layouts/PagedList';
import { Screen } from '../../components/layouts/Screen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { OfflineBanner } from '../../components/network/OfflineBanner';
import { PostCard } from '../../components/post/PostCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { useSavedPostsQuery } from '../../hooks/posts/usePostQueries';
import type { RootStackScreenProps } from '../../navigation/types';

function renderPost({ item }: { item: Post }): ReactElement {
  return <PostCard post={item} />;
}

export function SavedPostsScreen({ navigation }: RootStackScreenProps<'SavedPosts'>): ReactElement {
  const { t } = useTranslation();
  const query = useSavedPostsQuery();
  const posts = useMemo(() => query.items.filter(post => post.isSaved), [query.items]);
  return (
    <Screen>
      <ScreenHeader title={t('savedPosts.title')} onBack={navigation.goBack} />
      <OfflineBanner />
      <PagedList
        query={query}
        items={posts}
        renderItem={renderPost}
        keyExtractor={post => post.id}
        skeleton="post"
        empty={
          <EmptyState
            illustration="shelf"
            title={t('savedPosts.empty.title')}
            message={t('savedPosts.empty.message')}
            action={{
              label: t('savedPosts.empty.action'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Feed' }),
            }}
          />
        }
      />
    </Screen>
  );
}
