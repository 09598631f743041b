import {
  clubRoutes,
  postRoutes,
  type Club,
  type ClubDetail,
  type ClubInvite,
  type ClubMember,
  type JoinedClub,
  type Page,
  type Post,
} from '@derkenar/contract';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../context/AccountContext';
import { clubKeys, type ClubFilters, type MemberListState } from '../../services/cache/clubCache';
import { evictFormerClubs } from '../../services/cache/evictClubContent';
import { postKeys } from '../../services/cache/postCache';
import { useOptimisticQuery } from '../network/useOptimisticQuery';
import { usePagedQuery, type PagedQuery } from '../network/usePagedQuery';
import {
  TRANSIENT_QUERY_OPTIONS,
  useSearchQuery,
  useSearchText,
  type SearchQuery,
} from '../network/useSearchQuery';

/** Fetches nothing without `clubId`. */
export function useClubQuery(clubId = ''): UseQueryResult<ClubDetail> {
  const { apiClient } = useAccount();
  return useOptimisticQuery<ClubDetail>({
    queryKey: clubKeys.detail(clubId),
    queryFn: clubId
      ? ({ signal }) => apiClient.call(clubRoutes.getClub, { params: { id: clubId } }, { signal })
      : skipToken,
    refetchOnMount: 'always',
  });
}

export function useInvitedClubQuery(token: string): UseQueryResult<ClubDetail> {
  const { apiClient } = useAccount();
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: clubKeys.invited(token),
    queryFn: ({ signal }) =>
      apiClient.call(clubRoutes.getInvitedClub, { params: { token } }, { signal }),
    gcTime: 0,
  });
}

/** Returns every club that the reader is in or asked to join. A fetch evicts all other clubs' content. */
export function useJoinedClubsQuery(): UseQueryResult<JoinedClub[]> {
  const { apiClient, queryClient } = useAccount();
  return useOptimisticQuery<JoinedClub[]>({
    queryKey: clubKeys.joined,
    queryFn: async ({ signal }) => {
      const clubs: JoinedClub[] = [];
      let cursor: string | undefined;
      do {
        const page = await apiClient.call(
          clubRoutes.listJoinedClubs,
          { query: { cursor } },
          { signal },
        );
        clubs.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      evictFormerClubs(queryClient, clubs);
      return clubs;
    },
    meta: { persistence: 'priority' },
  });
}

/** Takes the name and the district as they are typed. Only a name finds the reader's own clubs. */
export function useClubBrowseQuery(text: string, filters: ClubFilters): PagedQuery<Club> {
  const { apiClient } = useAccount();
  const query = {
    q: useSearchText(text) || undefined,
    district: useSearchText(filters.district) || undefined,
    city: filters.city,
    joinMode: filters.joinMode,
    meetsOnline: filters.isOnlineOnly ? 'true' : undefined,
  };
  return usePagedQuery<Page<Club>>({
    ...(Object.values(query).some(Boolean) && TRANSIENT_QUERY_OPTIONS),
    queryKey: clubKeys.list(query),
    fetchPage: (page, options) =>
      apiClient.call(
        clubRoutes.listClubs,
        { query: { ...query, ...page, excludesJoined: String(!query.q) } },
        options,
      ),
  });
}

export function useClubMembersQuery(
  clubId: string,
  state: MemberListState,
  text: string,
  enabled = true,
): PagedQuery<ClubMember> {
  const { apiClient } = useAccount();
  const searchText = useSearchText(text);
  return usePagedQuery<Page<ClubMember>>({
    ...(searchText !== '' && TRANSIENT_QUERY_OPTIONS),
    queryKey: [...clubKeys.members(clubId), state, searchText],
    fetchPage: (page, options) =>
      apiClient.call(
        clubRoutes.listClubMembers,
        { params: { id: clubId }, query: { ...page, state, q: searchText || undefined } },
        options,
      ),
    staleTime: 0,
    enabled,
  });
}

/** Searches active members. Fetches nothing without `text` or `clubId`. */
export function useClubMemberSearchQuery(text: string, clubId = ''): SearchQuery<ClubMember> {
  const { apiClient } = useAccount();
  return useSearchQuery(
    clubId ? text : '',
    searchText => [...clubKeys.members(clubId), 'search', searchText],
    (query, options) =>
      apiClient.call(clubRoutes.listClubMembers, { params: { id: clubId }, query }, options),
  );
}

export function useClubPostsQuery(clubId: string, enabled: boolean): PagedQuery<Post> {
  const { apiClient } = useAccount();
  return usePagedQuery({
    queryKey: postKeys.byClub(clubId),
    fetchPage: (query, options) =>
      apiClient.call(postRoutes.listClubPosts, { params: { id: clubId }, query }, options),
    staleTime: 0,
    enabled,
  });
}

export function useClubInvitesQuery(clubId: string): PagedQuery<ClubInvite> {
  const { apiClient } = useAccount();
  return usePagedQuery({
    // An invite token admits its holder, so it is not stored on the device.
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: clubKeys.invites(clubId),
    fetchPage: (query, options) =>
      apiClient.call(clubRoutes.listClubInvites, { params: { id: clubId }, query }, options),
    staleTime: 0,
  });
}
