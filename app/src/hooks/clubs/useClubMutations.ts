import {
  clubRoutes,
  type ClubDetail,
  type ClubInvite,
  type JoinInput,
  type MemberChange,
  type Membership,
} from '@derkenar/contract';
import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../../context/AccountContext';
import { commitUpdates, defineUpdate, refreshQueries } from '../../services/cache/cacheUpdate';
import {
  clubKeys,
  listClubQueryKeys,
  listMembershipQueryKeys,
  updateClub,
  updateClubMember,
} from '../../services/cache/clubCache';
import { evictClubContent } from '../../services/cache/evictClubContent';
import { mapItems, type PagedData } from '../../services/cache/pagedData';
import { useErrorToast } from '../network/useErrorToast';
import { useOptimisticMutation, type Mutation } from '../network/useOptimisticMutation';

/** Not optimistic: the server decides the state, and refuses members' queries until it has. */
export function useJoinClubMutation(clubId: string): Mutation<JoinInput, Membership> {
  const { apiClient, queryClient } = useAccount();
  return useMutation({
    mutationFn: (body: JoinInput) =>
      apiClient.call(clubRoutes.joinClub, { params: { id: clubId }, body }),
    onSuccess: membership =>
      commitUpdates(
        queryClient,
        updateClub(clubId, () => ({ membership })),
      ),
    onSettled: () => refreshQueries(queryClient, listMembershipQueryKeys(clubId)),
  });
}

/** Leaves a club or withdraws the request. The caller shows a failure. */
export function useLeaveClubMutation(clubId: string): Mutation<void> {
  const { apiClient, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => apiClient.call(clubRoutes.leaveClub, { params: { id: clubId } }),
    onSuccess: () => {
      evictClubContent(queryClient, clubId);
      commitUpdates(
        queryClient,
        updateClub(clubId, () => ({ membership: { role: 'member', state: 'left' } })),
      );
      refreshQueries(queryClient, listMembershipQueryKeys(clubId));
    },
  });
}

type ClubStateChange = { clubId: string } & Partial<
  Pick<ClubDetail, 'isArchived' | 'pinnedPostId' | 'currentBookId'>
>;

/** Archives or restores a club, or sets its pinned post or its book. */
export function useClubStateMutation(): Mutation<ClubStateChange, ClubDetail> {
  return useOptimisticMutation({
    scope: 'clubs',
    send: ({ clubId, ...body }: ClubStateChange, apiClient) =>
      apiClient.call(clubRoutes.updateClub, { params: { id: clubId }, body }),
    getOptimisticUpdates: ({ clubId, ...fields }) => updateClub(clubId, () => fields),
    getStaleKeys: ({ clubId }) => [clubKeys.detail(clubId), clubKeys.lists],
  });
}

export function useClubMemberMutation(
  clubId: string,
): Mutation<MemberChange & { userId: string }, Membership> {
  return useOptimisticMutation({
    scope: 'clubs',
    send: ({ userId, ...body }, apiClient) =>
      apiClient.call(clubRoutes.updateClubMember, { params: { id: clubId, userId }, body }),
    getOptimisticUpdates: ({ userId, ...change }) => [updateClubMember(clubId, userId, change)],
    getStaleKeys: () => listClubQueryKeys(clubId),
  });
}

export function useCreateInviteMutation(clubId: string): Mutation<void, ClubInvite> {
  const { apiClient, queryClient } = useAccount();
  const showError = useErrorToast();
  return useMutation({
    mutationFn: () => apiClient.call(clubRoutes.createClubInvite, { params: { id: clubId } }),
    onError: (error: Error) => showError(error),
    onSettled: () => refreshQueries(queryClient, [clubKeys.invites(clubId)]),
  });
}

export function useRevokeInviteMutation(clubId: string): Mutation<{ inviteId: string }> {
  return useOptimisticMutation({
    scope: 'clubs',
    send: ({ inviteId }, apiClient) =>
      apiClient.call(clubRoutes.revokeClubInvite, { params: { id: clubId, inviteId } }),
    getOptimisticUpdates: ({ inviteId }) => [
      defineUpdate<PagedData<ClubInvite>>(clubKeys.invites(clubId), data =>
        mapItems(data, invite => (invite.id === inviteId ? null : invite)),
      ),
    ],
  });
}
