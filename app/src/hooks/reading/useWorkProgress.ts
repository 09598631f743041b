import { spoilerRoutes, type ShelfItem, type WorkProgress } from '@derkenar/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '../../context/AccountContext';
import type { CacheContext } from '../../services/cache/cacheUpdate';
import { listCachedItems, removeDuplicates } from '../../services/cache/pagedData';
import {
  patchWorkProgress,
  readingKeys,
  type WorkProgressData,
} from '../../services/cache/readingCache';
import { shelfKeys } from '../../services/cache/shelfCache';
import { useOptimisticSelect } from '../network/useOptimisticQuery';

function deriveProgress(
  { queryClient, accountId }: CacheContext,
  workId: string,
): WorkProgressData {
  const items = listCachedItems<ShelfItem>(queryClient, shelfKeys.byUser(accountId)).filter(
    item => item.book.workId === workId,
  );
  return {
    progress: removeDuplicates(items, item => item.book.id).reduce<WorkProgress | null>(
      (progress, item) => patchWorkProgress(progress, item.book, item),
      null,
    ),
  };
}

/**
 * Returns the own progress in a work, queued changes included, or null if no edition is shelved.
 * Until the server answers, it comes from the cached shelves.
 */
export function useWorkProgress(workId: string | null | undefined): WorkProgress | null {
  const account = useAccount();
  const queryKey = readingKeys.progress(workId ?? '');
  const applyPendingWrites = useOptimisticSelect<WorkProgressData>(queryKey);
  const { data } = useQuery({
    queryKey,
    queryFn: workId
      ? ({ signal }) =>
          account.apiClient.call(
            spoilerRoutes.getWorkProgress,
            { params: { id: workId } },
            { signal },
          )
      : skipToken,
  });
  return useMemo(
    () => (workId ? applyPendingWrites(data ?? deriveProgress(account, workId)).progress : null),
    [account, applyPendingWrites, data, workId],
  );
}
