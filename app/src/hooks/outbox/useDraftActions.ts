import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useAccount } from '../../context/AccountContext';
import { useErrorToast } from '../network/useErrorToast';

/** Both show their own failure in a toast. */
interface DraftActions {
  /** Withdraws a pending or refused post or comment, also if it may have reached the server. */
  cancelDraft: (entryId: string) => void;
  /** Queues a refused post or comment again, unchanged. */
  retryDraft: (entryId: string) => void;
}

export function useDraftActions(): DraftActions {
  const { outbox } = useAccount();
  const showError = useErrorToast();
  return useMemo(
    () => ({
      cancelDraft: entryId => void outbox.cancelEntry(entryId).catch(showError),
      retryDraft: entryId => void outbox.retryEntry(entryId).catch(showError),
    }),
    [outbox, showError],
  );
}

/** Keeps a draft from being sent while the reader edits it. */
export function useDraftPause(entryId: string | undefined): void {
  const { outbox } = useAccount();
  useEffect(() => (entryId ? outbox.pauseEntry(entryId) : undefined), [outbox, entryId]);
}

/** Returns the fraction of a draft's photos uploaded while it is being sent, or null as it waits. */
export function useDraftProgress(entryId: string): number | null {
  const { outboxSender } = useAccount();
  return useSyncExternalStore(outboxSender.subscribe, () => outboxSender.getProgress(entryId));
}

/** True for a draft that the slur check refused, which only an edit can send. */
export function useHasProhibitedTerm(entryId: string): boolean {
  const { outbox } = useAccount();
  return useSyncExternalStore(outbox.subscribe, () => {
    const entry = outbox.getEntries().find(({ id }) => id === entryId);
    return entry?.status === 'failed' && entry.errorCode === 'prohibited_term';
  });
}
