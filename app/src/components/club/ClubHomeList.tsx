import type { Club, ClubMember, Post } from '@derkenar/contract';
import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context/AccountContext';
import { useClubMembersQuery, useClubPostsQuery } from '../../hooks/clubs/useClubQueries';
import { usePendingPosts } from '../../hooks/posts/usePendingPosts';
import { refreshQueries } from '../../services/cache/cacheUpdate';
import { chatKeys } from '../../services/cache/chatCache';
import { eventKeys } from '../../services/cache/eventCache';
import { pollKeys } from '../../services/cache/pollCache';
import { readingKeys } from '../../services/cache/readingCache';
import type { DetailListProps } from '../book/DetailPostList';
import { PagedList } from '../layouts/PagedList';
import { PendingPostList } from '../post/PendingPostList';
import { PostCard } from '../post/PostCard';
import { EmptyState } from '../ui/EmptyState';
import { MemberRow } from './MemberRow';

export const CLUB_TABS = ['overview', 'posts', 'events', 'members'] as const;
export type ClubTab = (typeof CLUB_TABS)[number];

interface ClubHomeListProps extends DetailListProps {
  club: Club;
  tab: ClubTab;
}

/** The posts or members under Club home's header. One list serves every tab, so the header stays. */
export function ClubHomeList({
  club,
  tab,
  header,
  headerQuery,
  onScroll,
}: ClubHomeListProps): ReactElement {
  const { t } = useTranslation();
  const { queryClient } = useAccount();
  const posts = useClubPostsQuery(club.id, tab === 'posts');
  const members = useClubMembersQuery(club.id, 'active', '', tab === 'members');
  const pendingPosts = usePendingPosts().filter(
    post => tab === 'posts' && post.club?.id === club.id,
  );
  const query = { overview: null, posts, events: null, members }[tab];

  const renderItem = useCallback<ListRenderItem<Post | ClubMember>>(
    ({ item }) =>
      'author' in item ? (
        <PostCard post={item} hidesClub />
      ) : (
        <MemberRow key={item.id} club={club} member={item} />
      ),
    [club],
  );

  function refetch(): Promise<{ isError: boolean }> {
    refreshQueries(queryClient, [
      chatKeys.channels(club.id),
      eventKeys.lists,
      pollKeys.byClub(club.id),
      readingKeys.club(club.id),
    ]);
    const headerResult = headerQuery.refetch();
    return query?.refetch() ?? headerResult;
  }

  return (
    <PagedList<Post | ClubMember>
      query={{ ...(query ?? { ...headerQuery, isError: false }), refetch }}
      items={query?.items ?? []}
      renderItem={renderItem}
      keyExtractor={item => `${tab}:${item.id}`}
      getItemType={() => tab}
      rowLayout={tab === 'members' ? 'grouped' : 'cards'}
      skeleton={tab === 'members' ? 'person' : 'post'}
      onScroll={onScroll}
      header={
        <>
          {header}
          <PendingPostList posts={pendingPosts} />
        </>
      }
      empty={
        tab === 'posts' && pendingPosts.length === 0 ? (
          <EmptyState
            illustration="feed"
            title={t('clubs.posts.emptyTitle')}
            message={t('clubs.posts.emptyMessage')}
          />
        ) : null
      }
    />
  );
}
