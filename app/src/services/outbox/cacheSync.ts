import {
  commitUpdates,
  refreshQueries,
  type CacheContext,
  type CacheUpdate,
} from '../cache/cacheUpdate';
import type { OptimisticUpdates } from '../cache/optimisticUpdates';
import type { Outbox } from './outbox';
import { getOperation, type OutboxEntry } from './registry';
import type { EntryOutcome } from './sendEntry';

function listOptimisticUpdates(entry: OutboxEntry, context: CacheContext): CacheUpdate[] {
  const { draft, getOptimisticUpdates } = getOperation(entry.kind);
  return [
    ...(draft ? [entry.idempotencyKey, ...entry.retiredKeys].map(draft.removeStoredCopy) : []),
    ...(entry.status === 'queued' ? getOptimisticUpdates(entry, context) : []),
  ];
}

/** Keeps the optimistic updates of the outbox's entries in `optimisticUpdates`. */
export function publishOptimisticUpdates(
  outbox: Outbox,
  optimisticUpdates: OptimisticUpdates,
  context: CacheContext,
): void {
  // Storing and sending an entry replace it. Reusing its updates keeps hooks from rendering again.
  const updatesByPayload = new WeakMap<object, { stateKey: string; updates: CacheUpdate[] }>();

  function getUpdates(entry: OutboxEntry): CacheUpdate[] {
    const payload = entry.payload as object;
    const stateKey = [entry.status, entry.idempotencyKey, ...entry.retiredKeys].join();
    const cached = updatesByPayload.get(payload);
    if (cached?.stateKey === stateKey) return cached.updates;
    const updates = listOptimisticUpdates(entry, context);
    updatesByPayload.set(payload, { stateKey, updates });
    return updates;
  }

  outbox.subscribe(() =>
    optimisticUpdates.setUpdates(outbox, outbox.getEntries().flatMap(getUpdates)),
  );
}

export function commitOutcome(
  entry: OutboxEntry,
  outcome: EntryOutcome,
  context: CacheContext,
): void {
  const operation = getOperation(entry.kind);
  if (outcome.type === 'succeeded') {
    commitUpdates(
      context.queryClient,
      operation.getResultUpdates?.(outcome.result, entry, context) ??
        operation.getOptimisticUpdates(entry, context),
    );
  } else if (outcome.type === 'retracted' && operation.draft) {
    commitUpdates(context.queryClient, [operation.draft.removeStoredCopy(outcome.idempotencyKey)]);
  }
  const staleKeys = operation.getStaleKeys?.(entry.payload, context, outcome.type === 'refused');
  refreshQueries(context.queryClient, staleKeys ?? []);
}
