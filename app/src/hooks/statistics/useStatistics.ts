import { statisticsRoutes, type Statistics } from '@derkenar/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../context/AccountContext';
import { defineUpdate } from '../../services/cache/cacheUpdate';
import { readingKeys } from '../../services/cache/readingCache';
import { useOptimisticMutation, type Mutation } from '../network/useOptimisticMutation';
import { useOptimisticQuery } from '../network/useOptimisticQuery';

export function getCurrentYear(): number {
  return new Date().getFullYear();
}

export function useStatisticsQuery(year = getCurrentYear()): UseQueryResult<Statistics> {
  const { apiClient } = useAccount();
  return useOptimisticQuery<Statistics>({
    queryKey: readingKeys.statistics(year),
    queryFn: ({ signal }) =>
      apiClient.call(statisticsRoutes.getStatistics, { query: { year } }, { signal }),
  });
}

/** Null removes the goal. */
export function useGoalMutation(): Mutation<{ year: number; bookCount: number | null }> {
  return useOptimisticMutation({
    scope: 'goals',
    send: ({ year, bookCount }, apiClient) =>
      bookCount === null
        ? apiClient.call(statisticsRoutes.removeGoal, { params: { year } })
        : apiClient.call(statisticsRoutes.setGoal, { params: { year }, body: { bookCount } }),
    getOptimisticUpdates: ({ year, bookCount }) => [
      defineUpdate<Statistics>(readingKeys.statistics(year), statistics => ({
        ...statistics,
        goalBookCount: bookCount,
      })),
    ],
  });
}
