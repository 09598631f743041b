import { ERROR_STATUSES, getErrorMessage } from '@derkenar/contract';
import type { ApiClient } from '../api/client';
import { ApiError } from '../api/errors';
import type { RealtimeClient } from '../realtime/realtimeClient';
import type { SendContext } from './operation';
import type { Outbox } from './outbox';
import { getOperation, type OutboxEntry } from './registry';

export type EntryOutcome =
  | { type: 'succeeded'; result: unknown }
  | { type: 'refused'; error: ApiError }
  | { type: 'retracted'; idempotencyKey: string };

interface Attempt {
  /** The entry as it was when the attempt began. */
  entry: OutboxEntry;
  outbox: Outbox;
  apiClient: ApiClient;
  realtime: RealtimeClient | null;
  /** Aborted when the entry is edited or cancelled, or the sender stops. */
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
  onUnauthorized: () => void;
  /** Called once the outcome is stored, just before the outbox's listeners see it. */
  onSettled: (entry: OutboxEntry, outcome: EntryOutcome) => void;
}

/** Applies `update`, or throws if the attempt has been superseded. */
function updateAttemptedEntry(
  attempt: Attempt,
  update: (entry: OutboxEntry) => OutboxEntry | null,
  outcome?: EntryOutcome,
): Promise<void> {
  const { entry, outbox, signal } = attempt;
  return outbox.updateEntry(
    entry.id,
    current => {
      if (signal.aborted) throw new Error(`Attempt of entry ${entry.id} was superseded`);
      return update(current);
    },
    outcome && (() => attempt.onSettled(entry, outcome)),
  );
}

function createSendContext(attempt: Attempt): SendContext<unknown> {
  const { apiClient, outbox, realtime, signal } = attempt;
  return {
    apiClient,
    emitEvent: async (event, payload) => {
      if (!realtime) throw new Error(`Event ${event.name} requires a realtime client`);
      return realtime.emitEvent(event, payload);
    },
    reportProgress: attempt.onProgress,
    savePayload: payload => updateAttemptedEntry(attempt, entry => ({ ...entry, payload })),
    markMayBeStored: () =>
      updateAttemptedEntry(attempt, entry =>
        entry.mayBeStored ? entry : { ...entry, mayBeStored: true },
      ),
    uploadFile: async (path, onProgress) => {
      const file = await outbox.files.getUploadFile(path);
      if (file) return (await apiClient.uploadPhoto(file, { signal, onProgress })).id;
      const code = 'photo_unavailable';
      const message = getErrorMessage(code, apiClient.getLocale());
      throw new ApiError({ code, message, status: ERROR_STATUSES[code] });
    },
  };
}

async function retractRetiredKeys(attempt: Attempt): Promise<void> {
  const { entry, apiClient } = attempt;
  for (const retiredKey of entry.retiredKeys) {
    try {
      await getOperation(entry.kind).draft?.retract(retiredKey, entry.payload, apiClient);
    } catch (error) {
      // A refused retraction cannot succeed later. A 401 tells nothing about the item.
      if (!(error instanceof ApiError && error.isRefusal && error.status !== 401)) throw error;
    }
    await updateAttemptedEntry(
      attempt,
      current => {
        const retiredKeys = current.retiredKeys.filter(key => key !== retiredKey);
        const isDone = current.status === 'cancelled' && retiredKeys.length === 0;
        return isDone ? null : { ...current, retiredKeys };
      },
      { type: 'retracted', idempotencyKey: retiredKey },
    );
  }
}

/** Makes one attempt and stores its outcome. Rejects when the entry needs another attempt. */
export async function sendEntry(attempt: Attempt): Promise<void> {
  const { entry } = attempt;
  const operation = getOperation(entry.kind);
  try {
    await retractRetiredKeys(attempt);
    if (entry.status === 'cancelled') return;
    const result = await operation.send(entry, createSendContext(attempt));
    await updateAttemptedEntry(attempt, () => null, { type: 'succeeded', result });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.code === 'unauthorized') attempt.onUnauthorized();
    // A refused or rate-limited request stored nothing, so only earlier attempts remain in doubt.
    const { mayBeStored } = entry;
    if (error.code === 'rate_limited') {
      await updateAttemptedEntry(attempt, current => ({ ...current, mayBeStored }));
    }
    if (!error.isRefusal || entry.status === 'cancelled') throw error;
    await updateAttemptedEntry(
      attempt,
      current =>
        operation.draft
          ? {
              ...current,
              mayBeStored,
              status: 'failed',
              errorMessage: error.detailMessage,
              errorCode: error.code,
            }
          : null,
      { type: 'refused', error },
    );
  }
}
