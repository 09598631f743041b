import { createSerialQueue } from '../../utils/serialQueue';
import type { FileStore } from '../platform/fileStore';
import { Subscribable } from '../subscribable';
import { readEntries, writeEntry } from './entryStorage';
import { OutboxError } from './errors';
import { OutboxFiles } from './outboxFiles';
import {
  getOperation,
  isEntryOf,
  type OperationKind,
  type OutboxEntry,
  type PayloadOf,
} from './registry';
import type { KeyValueStorage } from './rowStorage';

export interface OutboxOptions {
  accountId: string;
  storage: KeyValueStorage;
  fileStore: FileStore;
  /** Returns a new UUID. */
  createId: () => string;
}

function listFilePaths(entry: OutboxEntry | null): string[] {
  return (entry && getOperation(entry.kind).listFilePaths?.(entry.payload)) ?? [];
}

/** Returns `payload` as it will be read after a restart. Throws a ZodError if it is invalid. */
function normalizePayload(kind: OperationKind, payload: unknown): unknown {
  return getOperation(kind).payloadSchema.parse(JSON.parse(JSON.stringify(payload)));
}

/**
 * One account's durable queue of writes. Each change is a single storage write, so the process can
 * die between any two. `OutboxSender` delivers the entries.
 */
export class Outbox extends Subscribable {
  readonly files: OutboxFiles;
  private entries: readonly OutboxEntry[] = [];
  private readonly pauses = new Set<{ entryId: string }>();
  private readonly enqueueWrite = createSerialQueue();
  private loadPromise?: Promise<void>;

  constructor(private readonly options: OutboxOptions) {
    super();
    this.files = new OutboxFiles(options);
  }

  /** Returns the entries in sequence. The array is replaced on each change. */
  readonly getEntries = (): readonly OutboxEntry[] => this.entries;

  /** Reads the stored entries, once. Must settle before any other change. */
  loadEntries(): Promise<void> {
    this.loadPromise ??= readEntries(this.options.storage, this.options.accountId).then(
      async ({ rows: entries, hasUnreadableRows }) => {
        const paths = entries.flatMap(listFilePaths);
        await this.files
          .loadFiles(path => hasUnreadableRows || paths.includes(path))
          .finally(() => this.setEntries(entries));
      },
    );
    return this.loadPromise;
  }

  /** Shows the entry at once and resolves when it is stored. If it rejects, nothing is sent. */
  async addEntry<Kind extends OperationKind>(
    kind: Kind,
    payload: PayloadOf<Kind>,
  ): Promise<string> {
    const id = this.options.createId();
    const entry: OutboxEntry = {
      version: 1,
      id,
      kind,
      payload: normalizePayload(kind, payload),
      sequence: this.getNextSequence(),
      createdAt: new Date().toISOString(),
      idempotencyKey: id,
      revision: 0,
      status: 'queued',
      errorMessage: null,
      mayBeStored: false,
      isAmended: false,
      retiredKeys: [],
    };
    const resumeEntry = this.pauseEntry(id);
    this.replaceEntry(id, entry);
    try {
      await this.updateEntry(id, current => ({ ...current }));
      return id;
    } catch (error) {
      this.replaceEntry(id, null);
      await this.deleteUnusedFiles([entry]);
      throw error;
    } finally {
      resumeEntry();
    }
  }

  /** Replaces the payload of a queued or failed draft, and queues it. */
  editEntry<Kind extends OperationKind>(
    kind: Kind,
    entryId: string,
    editPayload: (payload: PayloadOf<Kind>) => PayloadOf<Kind>,
  ): Promise<void> {
    return this.updateEntry(entryId, entry => {
      if (!isEntryOf(entry, kind) || entry.status === 'cancelled') {
        throw new OutboxError('entry_not_found', `Entry ${entryId} is not a ${kind} draft`);
      }
      const payload = normalizePayload(kind, editPayload(entry.payload));
      const canAmend = getOperation(kind).draft?.canAmend(entry.payload, payload) ?? false;
      if (!canAmend) return this.requeueEntry(this.retireKey({ ...entry, payload }));
      const amended = this.requeueEntry({ ...entry, payload, isAmended: entry.mayBeStored });
      return entry.status === 'queued' ? { ...amended, sequence: entry.sequence } : amended;
    });
  }

  /** Queues a failed draft again, after the entries added since. */
  retryEntry(entryId: string): Promise<void> {
    return this.updateEntry(entryId, entry =>
      entry.status === 'failed' ? this.requeueEntry(entry) : entry,
    );
  }

  /** Withdraws a draft. If the server may hold it, the entry stays until that copy is deleted. */
  cancelEntry(entryId: string): Promise<void> {
    return this.updateEntry(entryId, current => {
      const entry = this.retireKey(current);
      if (entry.retiredKeys.length === 0) return null;
      return { ...entry, revision: entry.revision + 1, status: 'cancelled' };
    });
  }

  /** Keeps new attempts of the entry from starting until the returned function is called. */
  pauseEntry(entryId: string): () => void {
    const pause = { entryId };
    this.pauses.add(pause);
    return () => {
      this.pauses.delete(pause);
      this.notifyListeners();
    };
  }

  isPaused(entryId: string): boolean {
    return [...this.pauses].some(pause => pause.entryId === entryId);
  }

  /**
   * Stores `update(entry)`, where null removes the entry. Updates run one at a time. `onStored`
   * runs in the same tick as the change to `getEntries`, just before it.
   */
  updateEntry(
    entryId: string,
    update: (entry: OutboxEntry) => OutboxEntry | null,
    onStored?: () => void,
  ): Promise<void> {
    return this.enqueueWrite(async () => {
      const oldEntry = this.entries.find(entry => entry.id === entryId);
      if (!oldEntry) throw new OutboxError('entry_not_found', `Entry ${entryId} has ended`);
      const newEntry = update(oldEntry);
      if (newEntry === oldEntry) return;
      try {
        await writeEntry(this.options.storage, this.options.accountId, entryId, newEntry);
        try {
          onStored?.();
        } finally {
          this.replaceEntry(entryId, newEntry);
        }
      } finally {
        await this.deleteUnusedFiles([oldEntry, newEntry]);
      }
    });
  }

  private requeueEntry(entry: OutboxEntry): OutboxEntry {
    return {
      ...entry,
      revision: entry.revision + 1,
      sequence: this.getNextSequence(),
      status: 'queued',
      errorMessage: null,
    };
  }

  private retireKey(entry: OutboxEntry): OutboxEntry {
    if (!entry.mayBeStored) return entry;
    return {
      ...entry,
      retiredKeys: [...entry.retiredKeys, entry.idempotencyKey],
      idempotencyKey: this.options.createId(),
      mayBeStored: false,
      isAmended: false,
    };
  }

  // The clock orders new entries after unreadable rows; the counter covers a clock that went back.
  private getNextSequence(): number {
    return Math.max(Date.now(), (this.entries.at(-1)?.sequence ?? 0) + 1);
  }

  private deleteUnusedFiles(candidates: (OutboxEntry | null)[]): Promise<void> {
    const usedPaths = new Set(this.entries.flatMap(listFilePaths));
    return this.files.deleteFiles(
      candidates.flatMap(listFilePaths).filter(path => !usedPaths.has(path)),
    );
  }

  private replaceEntry(entryId: string, entry: OutboxEntry | null): void {
    const otherEntries = this.entries.filter(({ id }) => id !== entryId);
    this.setEntries(entry ? [...otherEntries, entry] : otherEntries);
  }

  private setEntries(entries: OutboxEntry[]): void {
    this.entries = entries.sort((left, right) => left.sequence - right.sequence);
    this.notifyListeners();
  }
}
