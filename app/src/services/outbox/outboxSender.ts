import { computeBackoffMs } from '../api/backoff';
import type { ApiClient } from '../api/client';
import { ApiError } from '../api/errors';
import type { RealtimeClient } from '../realtime/realtimeClient';
import { Subscribable } from '../subscribable';
import type { Outbox } from './outbox';
import { getOperation, type OutboxEntry } from './registry';
import { sendEntry, type EntryOutcome } from './sendEntry';

const DEFAULT_TIMING = {
  baseRetryDelayMs: 1000,
  maxRetryDelayMs: 120_000,
  /**
   * How long an attempt runs alone before an unrelated entry starts. A backlog thus arrives in the
   * order it was written, and a stalled entry delays the next one by at most this time.
   */
  staggerMs: 1000,
};

interface OutboxSenderOptions {
  outbox: Outbox;
  apiClient: ApiClient;
  realtime: RealtimeClient | null;
  onSettled: (entry: OutboxEntry, outcome: EntryOutcome) => void;
  timing?: typeof DEFAULT_TIMING;
}

interface ActiveAttempt {
  entry: OutboxEntry;
  controller: AbortController;
  /** Set during the first `staggerMs`. */
  staggerTimer?: ReturnType<typeof setTimeout>;
  progress: number;
}

interface RetryState {
  revision: number;
  failureCount: number;
  isRateLimited: boolean;
  /** Set until the entry may be attempted again. */
  timer?: ReturnType<typeof setTimeout>;
}

function getOrderingKey(entry: OutboxEntry): string {
  return getOperation(entry.kind).getOrderingKey(entry.payload) ?? entry.id;
}

/** Decides when each entry of an outbox is attempted. Listeners are told of progress. */
export class OutboxSender extends Subscribable {
  private readonly attempts = new Map<string, ActiveAttempt>();
  private readonly retries = new Map<string, RetryState>();
  private readonly timing: typeof DEFAULT_TIMING;
  private isOnline = true;
  private isUnauthorized = false;
  private unsubscribe?: () => void;

  constructor(private readonly options: OutboxSenderOptions) {
    super();
    this.timing = options.timing ?? DEFAULT_TIMING;
  }

  start(): void {
    this.unsubscribe ??= this.options.outbox.subscribe(() => this.scheduleAttempts());
    this.scheduleAttempts();
  }

  /** Discards attempts in flight. Their entries stay queued. */
  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = undefined;
    this.discardSupersededState([]);
  }

  /** No attempt starts while offline. Passing true also ends each backoff but a `Retry-After`. */
  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    for (const retry of this.retries.values()) {
      if (retry.isRateLimited) continue;
      clearTimeout(retry.timer);
      retry.timer = undefined;
    }
    this.scheduleAttempts();
  }

  /** Returns the fraction sent while the entry is being attempted, and otherwise null. */
  getProgress(entryId: string): number | null {
    return this.attempts.get(entryId)?.progress ?? null;
  }

  /** True between a failed attempt of the entry and its next one. */
  isInBackoff(entryId: string): boolean {
    return this.retries.get(entryId)?.timer !== undefined;
  }

  private discardSupersededState(entries: readonly OutboxEntry[]): void {
    const revisions = new Map(entries.map(entry => [entry.id, entry.revision]));
    for (const [entryId, attempt] of this.attempts) {
      if (revisions.get(entryId) === attempt.entry.revision) continue;
      attempt.controller.abort();
      clearTimeout(attempt.staggerTimer);
      attempt.staggerTimer = undefined;
    }
    for (const [entryId, retry] of this.retries) {
      if (revisions.get(entryId) === retry.revision) continue;
      clearTimeout(retry.timer);
      this.retries.delete(entryId);
    }
  }

  private scheduleAttempts(): void {
    if (!this.unsubscribe) return;
    const { outbox } = this.options;
    this.discardSupersededState(outbox.getEntries());
    const attempts = [...this.attempts.values()];
    if (!this.isOnline || this.isUnauthorized || attempts.some(attempt => attempt.staggerTimer))
      return;

    const blockedKeys = new Set(attempts.map(attempt => getOrderingKey(attempt.entry)));
    for (const entry of outbox.getEntries().filter(({ status }) => status !== 'failed')) {
      const orderingKey = getOrderingKey(entry);
      const isWaiting =
        this.attempts.has(entry.id) ||
        outbox.isPaused(entry.id) ||
        this.retries.get(entry.id)?.timer;
      if (!isWaiting && !blockedKeys.has(orderingKey)) {
        void this.runAttempt(entry);
        return;
      }
      blockedKeys.add(orderingKey);
    }
  }

  private async runAttempt(entry: OutboxEntry): Promise<void> {
    const attempt: ActiveAttempt = { entry, controller: new AbortController(), progress: 0 };
    attempt.staggerTimer = setTimeout(() => {
      attempt.staggerTimer = undefined;
      this.scheduleAttempts();
    }, this.timing.staggerMs);
    this.attempts.set(entry.id, attempt);
    this.notifyListeners();
    try {
      await sendEntry({
        ...this.options,
        entry,
        signal: attempt.controller.signal,
        onProgress: fraction => {
          attempt.progress = fraction;
          this.notifyListeners();
        },
        onUnauthorized: () => {
          this.isUnauthorized = true;
        },
      });
    } catch (error) {
      if (!attempt.controller.signal.aborted) this.scheduleRetry(entry, error);
    }
    clearTimeout(attempt.staggerTimer);
    this.attempts.delete(entry.id);
    this.notifyListeners();
    this.scheduleAttempts();
  }

  private scheduleRetry({ id, revision }: OutboxEntry, error: unknown): void {
    const failureCount = this.retries.get(id)?.failureCount ?? 0;
    const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : 0;
    const { baseRetryDelayMs, maxRetryDelayMs } = this.timing;
    const delayMs = Math.max(
      retryAfterMs,
      computeBackoffMs(failureCount, baseRetryDelayMs, maxRetryDelayMs),
    );
    const retry: RetryState = {
      revision,
      failureCount: failureCount + 1,
      isRateLimited: retryAfterMs > 0,
    };
    retry.timer = setTimeout(() => {
      retry.timer = undefined;
      this.scheduleAttempts();
    }, delayMs);
    this.retries.set(id, retry);
  }
}
