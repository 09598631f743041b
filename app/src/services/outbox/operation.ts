import type { QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import type { ApiClient } from '../api/client';
import type { CacheContext, CacheUpdate } from '../cache/cacheUpdate';
import type { RealtimeClient } from '../realtime/realtimeClient';

/** The stored fields of an entry, apart from its kind and payload. */
export const entryStateSchema = z.object({
  /** The storage format. An entry of another version is kept and not sent. */
  version: z.literal(1),
  id: z.string(),
  /** Entries with one ordering key are sent in ascending sequence. */
  sequence: z.number(),
  createdAt: z.string(),
  idempotencyKey: z.string(),
  /** Counts the reader's edits. The outcome of an attempt at an older revision is discarded. */
  revision: z.number(),
  /** `failed` is a refused draft. `cancelled` remains until its `retiredKeys` are retracted. */
  status: z.enum(['queued', 'failed', 'cancelled']),
  /** The server's message for a `failed` entry. */
  errorMessage: z.string().nullable(),
  /** The server's error code at the latest refusal. */
  errorCode: z.string().optional(),
  /** True once a request with `idempotencyKey` may have reached the server. */
  mayBeStored: z.boolean(),
  /** True when the payload changed after `mayBeStored`, so a replay can return the old text. */
  isAmended: z.boolean(),
  /** Earlier idempotency keys whose items, if the server has them, must be deleted. */
  retiredKeys: z.array(z.string()),
});
type EntryState = z.infer<typeof entryStateSchema>;
export type Entry<Payload> = EntryState & { payload: Payload };

export interface SendContext<Payload> {
  apiClient: ApiClient;
  emitEvent: RealtimeClient['emitEvent'];
  /** Uploads the queued file at `path` and returns its media id. */
  uploadFile: (path: string, onProgress: (fraction: number) => void) => Promise<string>;
  reportProgress: (fraction: number) => void;
  /** Stores intermediate results, so that the next attempt resumes from them. */
  savePayload: (payload: Payload) => Promise<void>;
  /** Must be awaited before the request that carries the idempotency key. */
  markMayBeStored: () => Promise<void>;
}

/** One kind of queued write. Add its file to `operations/` and a line to `registry.ts`. */
export interface Operation<Payload, Result> {
  payloadSchema: z.ZodType<Payload>;
  /** Entries that share a key are sent one at a time, in order. Null orders with no other. */
  getOrderingKey: (payload: Payload) => string | null;
  /** Must be safe to repeat: the process can die after the server has applied it. */
  send: (entry: Entry<Payload>, context: SendContext<Payload>) => Promise<Result>;
  /** What screens show over cached data while the entry is queued. */
  getOptimisticUpdates: (entry: Entry<Payload>, context: CacheContext) => CacheUpdate[];
  /** What is written to the cache on success. By default, the optimistic updates. */
  getResultUpdates?: (
    result: Result,
    entry: Entry<Payload>,
    context: CacheContext,
  ) => CacheUpdate[];
  /** The queries to refetch when the entry ends. */
  getStaleKeys?: (payload: Payload, context: CacheContext, isRefused: boolean) => QueryKey[];
  /** The queued files of the payload. They are deleted when no entry lists them. */
  listFilePaths?: (payload: Payload) => string[];
  /** Present for a write with the reader's text: a refusal keeps it, and it can be edited. */
  draft?: {
    /** True when `send` can turn the stored item of `oldPayload` into that of `newPayload`. */
    canAmend: (oldPayload: Payload, newPayload: Payload) => boolean;
    /** Removes the server's copy from cached lists, which show the entry in its place. */
    removeStoredCopy: (idempotencyKey: string) => CacheUpdate;
    /** Ensures that no item exists, now or later, for `idempotencyKey`. */
    retract: (idempotencyKey: string, payload: Payload, apiClient: ApiClient) => Promise<void>;
  };
}

/** Infers `Payload` from the schema and `Result` from `send`. */
export function defineOperation<Payload, Result>(
  operation: Operation<Payload, Result>,
): Operation<Payload, Result> {
  return operation;
}
