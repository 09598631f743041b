import { pollRoutes, type Nomination, type Poll } from '@derkenar/contract';
import { defineUpdate } from '../../services/cache/cacheUpdate';
import { eventKeys } from '../../services/cache/eventCache';
import { listItems, mapItems, updatePage, type PagedData } from '../../services/cache/pagedData';
import { moveVote, pollKeys, updatePoll } from '../../services/cache/pollCache';
import { useOptimisticMutation, type Mutation } from '../network/useOptimisticMutation';

export function useVoteMutation(): Mutation<{ poll: Poll; optionId: string }, Poll> {
  return useOptimisticMutation({
    scope: 'polls',
    send: ({ poll, optionId }, apiClient) =>
      apiClient.call(pollRoutes.castVote, { params: { id: poll.id }, body: { optionId } }),
    getOptimisticUpdates: ({ poll, optionId }) =>
      updatePoll(poll, cachedPoll => moveVote(cachedPoll, optionId)),
  });
}

export function useClosePollMutation(): Mutation<Poll, Poll> {
  return useOptimisticMutation({
    scope: 'polls',
    send: ({ id }, apiClient) => apiClient.call(pollRoutes.closePoll, { params: { id } }),
    // Only the server knows the final counts, which decide the winner.
    getOptimisticUpdates: () => [],
    getResultUpdates: poll => updatePoll(poll, () => poll),
  });
}

export function usePollEventMutation(): Mutation<{ pollId: string; optionId: string }, Poll> {
  return useOptimisticMutation({
    scope: 'polls',
    send: ({ pollId, optionId }, apiClient) =>
      apiClient.call(pollRoutes.createPollEvent, { params: { id: pollId }, body: { optionId } }),
    getOptimisticUpdates: () => [],
    getResultUpdates: poll => updatePoll(poll, () => poll),
    getStaleKeys: () => [eventKeys.lists],
  });
}

export function useNominationMutation(
  clubId: string,
): Mutation<{ nomination: Nomination; isNominated: boolean }> {
  return useOptimisticMutation({
    scope: 'polls',
    send: ({ nomination, isNominated }, apiClient) =>
      apiClient.call(isNominated ? pollRoutes.nominateBook : pollRoutes.withdrawNomination, {
        params: { id: clubId, bookId: nomination.book.id },
      }),
    getOptimisticUpdates: ({ nomination, isNominated }) => [
      defineUpdate<PagedData<Nomination>>(pollKeys.nominations(clubId), data => {
        const isSameBook = ({ book }: Nomination): boolean => book.id === nomination.book.id;
        if (!isNominated) return mapItems(data, item => (isSameBook(item) ? null : item));
        if (listItems(data).some(isSameBook)) return data;
        return updatePage(data, 0, items => [nomination, ...items]);
      }),
    ],
    getStaleKeys: () => [pollKeys.nominations(clubId)],
  });
}
