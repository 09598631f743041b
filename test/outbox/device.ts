import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import { createApiClient } from '../../app/src/services/api/client';
import { Outbox } from '../../app/src/services/outbox/outbox';
import { OutboxSender } from '../../app/src/services/outbox/outboxSender';
import type { OutboxEntry } from '../../app/src/services/outbox/registry';
import type { EntryOutcome } from '../../app/src/services/outbox/sendEntry';
import type { RealtimeClient } from '../../app/src/services/realtime/realtimeClient';

const FAST_TIMING = { baseRetryDelayMs: 1, maxRetryDelayMs: 4, staggerMs: 5 };

export function createBook(id: string) {
  return {
    id,
    workId: id,
    isbn13: null,
    title: 'Çalıkuşu',
    subtitle: null,
    authors: [],
    translators: [],
    publisher: null,
    year: null,
    pageCount: null,
    coverUrl: null,
  };
}

export function waitUntil(assertCondition: () => void) {
  return vi.waitFor(assertCondition, { interval: 2, timeout: 20_000 });
}

/** A phone's storage and files, which outlive each process that `startProcess` starts on them. */
export function createDevice(baseUrl: string) {
  const rows = new Map<string, string>();
  /** The content of a file is the URI that it was copied from. */
  const files = new Map<string, string>();

  async function startProcess({
    accountId = '1',
    isOnline = true,
    realtime = null as RealtimeClient | null,
    onSettled = (_entry: OutboxEntry, _outcome: EntryOutcome): void => undefined,
    timing = {} as Partial<typeof FAST_TIMING>,
    /** Runs before each write to storage or files, and can throw to fail it. */
    beforeWrite = (): void => undefined,
  } = {}) {
    let isKilled = false;
    const refusals: string[] = [];

    async function runWrite(write: () => unknown) {
      if (!isKilled) beforeWrite();
      if (isKilled) throw new Error('Process was killed');
      write();
    }

    const outbox = new Outbox({
      accountId,
      createId: randomUUID,
      storage: {
        getAllKeys: async () => [...rows.keys()].reverse(),
        getItem: async key => rows.get(key) ?? null,
        setItem: (key, value) => runWrite(() => rows.set(key, value)),
        removeItem: key => runWrite(() => rows.delete(key)),
      },
      fileStore: {
        copyFile: (sourceUri, path) => runWrite(() => files.set(path, sourceUri)),
        deleteFile: path => runWrite(() => files.delete(path)),
        getFileUri: async path => (files.has(path) ? `file:${path}` : null),
        listFiles: async directory =>
          [...files.keys()].filter(path => path.startsWith(`${directory}/`)),
        getByteCount: async () => 1,
        getUploadFile: async uri => new Blob([files.get(uri.replace('file:', '')) ?? '']),
      },
    });
    const sender = new OutboxSender({
      outbox,
      apiClient: createApiClient({ baseUrl, token: `token-${accountId}`, getLocale: () => 'tr' }),
      realtime,
      timing: { ...FAST_TIMING, ...timing },
      onSettled: (entry, outcome) => {
        onSettled(entry, outcome);
        if (outcome.type === 'refused') refusals.push(outcome.error.code);
      },
    });
    await outbox.loadEntries();
    sender.setOnline(isOnline);
    sender.start();

    async function importPhotos(uris: string[]) {
      const paths = await Promise.all(uris.map(uri => outbox.files.importFile(uri)));
      return paths.map(path => ({ path, width: 4, height: 3, altText: '', mediaId: null }));
    }

    return {
      outbox,
      sender,
      refusals,
      importPhotos,
      isKilled: () => isKilled,
      killProcess: () => {
        isKilled = true;
        sender.stop();
      },
      addPost: async (
        text: string,
        photoUris: string[] = [],
        review?: { bookId: string; rating: number },
      ) =>
        outbox.addEntry('createPost', {
          text,
          photos: await importPhotos(photoUris),
          book: review ? createBook(review.bookId) : null,
          rating: review?.rating ?? null,
          previousEntry: null,
        }),
      addShelfChange: (bookId: string, shelf: 'read' | 'reading' | 'want' | null) =>
        outbox.addEntry('setShelf', {
          book: createBook(bookId),
          previousEntry: null,
          change: shelf && { shelf },
        }),
      waitUntilEmpty: () => waitUntil(() => expect(outbox.getEntries()).toEqual([])),
    };
  }

  return { rows, files, startProcess };
}
