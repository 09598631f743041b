import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from './useToast';

/** The part of a useInfiniteQuery or useQuery result that a list needs. */
export interface ListQuery {
  isPending: boolean;
  isError: boolean;
  isFetching: boolean;
  isPaused: boolean;
  refetch: () => Promise<{ isError: boolean }>;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface ListPaging {
  isRefreshing: boolean;
  handleRefresh: () => Promise<void>;
  handleEndReached: () => void;
}

/** Connects pull to refresh and infinite scroll to `query`. */
export function useListPaging(query: ListQuery): ListPaging {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { isFetching, isPaused, hasNextPage, isFetchNextPageError, fetchNextPage } = query;
  const [isRefreshRequested, setIsRefreshRequested] = useState(false);
  const isNextPageDeferredRef = useRef(false);
  const canFetchNextPage = hasNextPage && !isFetchNextPageError;
  const isBusy = isFetching || isPaused;

  // FlashList reports the end once. Fetching then would cancel a running refetch, so wait for it.
  useEffect(() => {
    if (isBusy || !isNextPageDeferredRef.current) return;
    isNextPageDeferredRef.current = false;
    if (canFetchNextPage) void fetchNextPage?.();
  }, [isBusy, canFetchNextPage, fetchNextPage]);

  function handleEndReached(): void {
    if (!canFetchNextPage || query.isFetchingNextPage) return;
    if (isBusy) isNextPageDeferredRef.current = true;
    else void fetchNextPage?.();
  }

  async function handleRefresh(): Promise<void> {
    setIsRefreshRequested(true);
    const { isError } = await query.refetch();
    setIsRefreshRequested(false);
    if (isError) showError(t('common.error.refresh'));
  }

  // A paused refetch resolves only after a reconnect, so it must not hold the spinner.
  return { isRefreshing: isRefreshRequested && !isPaused, handleRefresh, handleEndReached };
}
