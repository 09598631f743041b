import type { Poll } from '@derkenar/contract';
import { defineUpdate, type CacheUpdate } from './cacheUpdate';
import { clubKeys } from './clubCache';
import { mapItems, type PagedData } from './pagedData';

export const pollKeys = {
  details: ['polls'] as const,
  detail: (pollId: string) => ['polls', pollId] as const,
  byClub: (clubId: string) => [...clubKeys.restricted(clubId), 'polls'] as const,
  nominations: (clubId: string) => [...clubKeys.restricted(clubId), 'nominations'] as const,
};

/** Maps every cached copy of a poll. */
export function updatePoll({ id, clubId }: Poll, mapPoll: (poll: Poll) => Poll): CacheUpdate[] {
  return [
    defineUpdate<Poll>(pollKeys.detail(id), mapPoll),
    defineUpdate<PagedData<Poll>>(pollKeys.byClub(clubId), data =>
      mapItems(data, poll => (poll.id === id ? mapPoll(poll) : poll)),
    ),
  ];
}

/** Returns `poll` with the viewer's vote on `optionId`. */
export function moveVote(poll: Poll, optionId: string): Poll {
  return {
    ...poll,
    viewerOptionId: optionId,
    options: poll.options.map(option => ({
      ...option,
      voteCount:
        option.voteCount +
        Number(option.id === optionId) -
        Number(option.id === poll.viewerOptionId),
    })),
  };
}

export function removeClubPolls(clubId: string): CacheUpdate {
  return defineUpdate<Poll>(pollKeys.details, poll => (poll.clubId === clubId ? undefined : poll));
}
