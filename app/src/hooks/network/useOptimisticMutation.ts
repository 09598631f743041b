import { useMutation, type QueryKey, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context/AccountContext';
import type { ApiClient } from '../../services/api/client';
import { formatErrorMessage } from '../../services/api/errorMessage';
import {
  commitUpdates,
  refreshQueries,
  type CacheContext,
  type CacheUpdate,
} from '../../services/cache/cacheUpdate';
import { useToast } from '../ui/useToast';

interface OptimisticMutationOptions<Variables, Result> {
  /** Mutations that share a scope are sent one at a time, so a quick undo cannot overtake. */
  scope: string;
  send: (variables: Variables, apiClient: ApiClient) => Promise<Result>;
  getOptimisticUpdates: (variables: Variables, context: CacheContext) => CacheUpdate[];
  /** What is written to the cache on success. By default, the optimistic updates. */
  getResultUpdates?: (result: Result, variables: Variables) => CacheUpdate[];
  /** The queries to refetch after success. */
  getStaleKeys?: (variables: Variables, context: CacheContext) => QueryKey[];
}

export type Mutation<Variables, Result = void> = UseMutationResult<Result, Error, Variables>;

/** A write that needs a connection. It shows at once, and on failure rolls back with a toast. */
export function useOptimisticMutation<Variables, Result>({
  scope,
  send,
  getOptimisticUpdates,
  getResultUpdates,
  getStaleKeys,
}: OptimisticMutationOptions<Variables, Result>): Mutation<Variables, Result> {
  const { t } = useTranslation();
  const { showError } = useToast();
  const account = useAccount();
  const { apiClient, optimisticUpdates, queryClient } = account;
  return useMutation({
    scope: { id: scope },
    mutationFn: (variables: Variables) => send(variables, apiClient),
    onMutate: variables => {
      const source = {};
      optimisticUpdates.setUpdates(source, getOptimisticUpdates(variables, account));
      return source;
    },
    onSuccess: (result, variables, source) => {
      commitUpdates(
        queryClient,
        getResultUpdates?.(result, variables) ?? getOptimisticUpdates(variables, account),
      );
      optimisticUpdates.setUpdates(source, []);
      refreshQueries(queryClient, getStaleKeys?.(variables, account) ?? []);
    },
    onError: (error, _variables, source) => {
      if (source) optimisticUpdates.setUpdates(source, []);
      showError(t('post.outbox.changeUndone', { reason: formatErrorMessage(error) }));
    },
  });
}
