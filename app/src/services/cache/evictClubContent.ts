import type { Club, Post } from '@derkenar/contract';
import type { QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { commitUpdates, evictQueries, refreshQueries } from './cacheUpdate';
import { removeClubChat } from './chatCache';
import { clubKeys, isClubMember, updateClub } from './clubCache';
import { commentKeys } from './commentCache';
import { eventKeys, removeClubEvents } from './eventCache';
import { listCachedData, listCachedItems } from './pagedData';
import { removeClubPolls } from './pollCache';
import { postKeys, updatePosts } from './postCache';
import { readingKeys } from './readingCache';
import { userKeys } from './userCache';

function listCachedPosts(queryClient: QueryClient): Post[] {
  return [
    ...listCachedItems<Post>(queryClient, postKeys.lists),
    ...listCachedData<Post>(queryClient, postKeys.details),
  ];
}

/** Lists the clubs for which the cache holds an active membership or a post. */
function listCachedClubIds(queryClient: QueryClient): Set<string> {
  const clubs = [
    ...listCachedData<Club>(queryClient, clubKeys.details),
    ...(queryClient.getQueryData<Club[]>(clubKeys.joined) ?? []),
  ];
  return new Set([
    ...clubs.filter(isClubMember).map(club => club.id),
    ...listCachedPosts(queryClient).flatMap(post => post.clubId ?? []),
  ]);
}

/** Removes what only members of `clubId` may see from the cache, and so from open screens. */
export function evictClubContent(queryClient: QueryClient, clubId: string): void {
  if (listCachedClubIds(queryClient).has(clubId)) {
    // expo-image cannot remove single entries.
    void Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
  }
  commitUpdates(queryClient, [
    ...updateClub(clubId, club =>
      isClubMember(club)
        ? { membership: { role: 'member', state: 'left' }, pinnedPostId: null, requestCount: 0 }
        : {},
    ),
    ...listCachedPosts(queryClient)
      .filter(post => post.clubId === clubId)
      .flatMap(({ id }) => [
        evictQueries(commentKeys.byPost(id)),
        evictQueries(userKeys.postLikes(id)),
      ]),
    ...updatePosts(post => (post.clubId === clubId ? null : post)),
    evictQueries(clubKeys.restricted(clubId)),
    evictQueries(readingKeys.club(clubId)),
    removeClubPolls(clubId),
    ...removeClubChat(clubId),
    ...removeClubEvents(clubId),
  ]);
}

/** Evicts each club that `joinedClubs`, the server's complete list, does not show as active. */
export function evictFormerClubs(queryClient: QueryClient, joinedClubs: Club[]): void {
  const activeIds = new Set(joinedClubs.filter(isClubMember).map(club => club.id));
  for (const clubId of listCachedClubIds(queryClient)) {
    if (activeIds.has(clubId)) continue;
    evictClubContent(queryClient, clubId);
    refreshQueries(queryClient, [clubKeys.detail(clubId), clubKeys.lists, eventKeys.lists]);
  }
}
