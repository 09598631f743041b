import type { Post } from '@derkenar/contract';
import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import type { PendingPost } from '../../hooks/posts/usePendingPosts';
import type { ListQuery } from '../../hooks/ui/useListPaging';
import { PagedList } from '../layouts/PagedList';
import { PendingPostList } from '../post/PendingPostList';
import { PostCard } from '../post/PostCard';

export interface DetailListProps extends Pick<ScrollViewProps, 'onScroll'> {
  header: ReactElement;
  /** The query behind `header`, which a pull refreshes with the posts. */
  headerQuery: ListQuery;
}

interface DetailPostListProps extends DetailListProps {
  /** Null when the viewer may not see the posts; `empty` shows instead. */
  query: (ListQuery & { items: Post[] }) | null;
  pendingPosts: readonly PendingPost[];
  hidesBook?: boolean;
  hidesFollow?: boolean;
  empty: ReactElement;
}

/** The posts under a DetailScreenLayout's header, starting with the reader's pending ones. */
export function DetailPostList({
  query,
  headerQuery,
  header,
  pendingPosts,
  hidesBook,
  hidesFollow,
  empty,
  onScroll,
}: DetailPostListProps): ReactElement {
  const renderPost = useCallback<ListRenderItem<Post>>(
    ({ item }) => <PostCard post={item} hidesBook={hidesBook} hidesFollow={hidesFollow} />,
    [hidesBook, hidesFollow],
  );

  async function refetch(): Promise<{ isError: boolean }> {
    const results = await Promise.all([headerQuery.refetch(), query?.refetch()]);
    return { isError: results.some(result => result?.isError) };
  }

  return (
    <PagedList
      query={{ ...(query ?? headerQuery), refetch }}
      items={query?.items ?? []}
      renderItem={renderPost}
      keyExtractor={post => post.id}
      skeleton="post"
      onScroll={onScroll}
      header={
        <>
          {header}
          <PendingPostList posts={pendingPosts} hidesBook={hidesBook} />
        </>
      }
      empty={pendingPosts.length > 0 ? null : empty}
    />
  );
}
