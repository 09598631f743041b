import { setTimeout as waitForMs } from 'node:timers/promises';
import { createErrorReply, startFakeApi } from '@derkenar/dev-server/fakeApi/startFakeApi';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { OutboxError } from '../../app/src/services/outbox/errors';
import { createBook, createDevice, waitUntil } from './device';
import { createModelServer } from './modelServer';

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'post',
    'review',
    'comment',
    'like',
    'shelve',
    'rate',
    'edit',
    'addPhoto',
    'cancel',
    'setOnline',
    'kill',
  ),
  targetId: fc.constantFrom('1', '2'),
  variant: fc.nat(9),
  delayMs: fc.constantFrom(0, 0, 2, 6),
});
const faultArbitrary = fc.constantFrom(
  'none',
  'requestLost',
  'replyLost',
  'killBeforeReply',
  'internal_error',
  'rate_limited',
);

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Fault = typeof faultArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
interface Item {
  path: string;
  text: string;
  photos: string[];
}

/** A PUT or DELETE may be repeated, which changes nothing unless another write came between. */
function collapseRepeats(writes: Record<string, string[]>) {
  return Object.fromEntries(
    Object.entries(writes).map(([target, values]) => [
      target,
      values.filter((value, index) => value !== values[index - 1]),
    ]),
  );
}

/** Keeps the order of each post's comments. Unrelated posts have no required order. */
function normalizeItems(items: Item[]) {
  const getSortKey = ({ path, text }: Item) => (path === '/posts' ? text : path);
  return items
    .map(({ path, text, photos }) => ({ path, text, photos }))
    .sort((left, right) => getSortKey(left).localeCompare(getSortKey(right)));
}

/** `killIntervals` are the numbers of storage and file writes that succeed before each kill. */
async function checkScenario(steps: Step[], faults: Fault[], killIntervals: number[]) {
  const server = createModelServer();
  const api = await startFakeApi(request => {
    const fault = faults.shift();
    if (fault === 'internal_error' || fault === 'rate_limited') return createErrorReply(fault);
    if (fault === 'requestLost') return 'drop';
    if (fault === 'killBeforeReply') app.killProcess();
    return fault === 'replyLost' ? server.applyAndDrop(request) : server.applyRequest(request);
  });
  const device = createDevice(api.url);
  const expectedItems = new Map<string, Item & { isReview?: boolean }>();
  const expectedWrites: Record<string, string[]> = {};
  const entryIds: string[] = [];
  let remainingWriteCount = killIntervals.shift() ?? Infinity;
  let isOnline = true;
  let app = await device.startProcess({ beforeWrite });

  function beforeWrite() {
    remainingWriteCount -= 1;
    if (remainingWriteCount >= 0) return;
    remainingWriteCount = killIntervals.shift() ?? Infinity;
    app.killProcess();
  }

  async function restartIfKilled() {
    if (!app.isKilled()) return;
    // A killed process has no requests in flight, so the simulated one must finish its own first.
    await waitUntil(() =>
      expect(entryIds.every(id => app.sender.getProgress(id) === null)).toBe(true),
    );
    app = await device.startProcess({ beforeWrite, isOnline });
  }

  function expectWrite(entryId: string, target: string, value: string | number | boolean) {
    entryIds.push(entryId);
    (expectedWrites[target] ??= []).push(String(value));
  }

  function expectItem(entryId: string, item: Item & { isReview?: boolean }) {
    entryIds.push(entryId);
    expectedItems.set(entryId, item);
  }

  async function changeLatestDraft(action: Step['action'], text: string) {
    const [entryId, item] = [...expectedItems].findLast(([, { isReview }]) => !isReview) ?? [];
    if (!entryId || !item) return;
    const kind = item.path === '/posts' ? 'createPost' : 'createComment';
    if (action === 'cancel') {
      await app.outbox.cancelEntry(entryId);
      expectedItems.delete(entryId);
    } else if (action === 'addPhoto' && kind === 'createPost') {
      const photos = await app.importPhotos([`photo-${text}`]);
      await app.outbox.editEntry(kind, entryId, old => ({
        ...old,
        photos: [...old.photos, ...photos],
      }));
      item.photos.push(`photo-${text}`);
    } else {
      await app.outbox.editEntry(kind, entryId, old => ({ ...old, text }));
      item.text = text;
    }
  }

  async function runStep({ action, targetId, variant }: Step, text: string) {
    const rating = (variant + 1) / 2;
    if (action === 'post' || action === 'review') {
      const isReview = action === 'review';
      const photos = [`photo-${text}a`, `photo-${text}b`].slice(0, variant % 3);
      const entryId = await app.addPost(
        text,
        photos,
        isReview ? { bookId: targetId, rating } : undefined,
      );
      expectItem(entryId, { path: '/posts', text, photos, isReview });
      if (isReview) expectWrite(entryId, `book:${targetId}`, rating);
    } else if (action === 'comment') {
      const entryId = await app.outbox.addEntry('createComment', {
        postId: targetId,
        parentId: null,
        text,
      });
      expectItem(entryId, { path: `/posts/${targetId}/comments`, text, photos: [] });
    } else if (action === 'like') {
      const isLiked = variant % 2 === 0;
      expectWrite(
        await app.outbox.addEntry('setLike', { postId: targetId, isLiked }),
        `post:${targetId}`,
        isLiked,
      );
    } else if (action === 'shelve') {
      const shelf = (['read', 'reading', 'want'] as const)[variant % 4] ?? null;
      expectWrite(
        await app.addShelfChange(targetId, shelf),
        `book:${targetId}`,
        shelf ?? 'removed',
      );
    } else if (action === 'rate') {
      const payload = { book: createBook(targetId), previousEntry: null, rating };
      expectWrite(await app.outbox.addEntry('setRating', payload), `book:${targetId}`, rating);
    } else if (action === 'setOnline') {
      isOnline = !isOnline;
      app.sender.setOnline(isOnline);
    } else if (action === 'kill') {
      app.killProcess();
    } else {
      await changeLatestDraft(action, text);
    }
  }

  try {
    for (const [index, step] of steps.entries()) {
      await restartIfKilled();
      // A change that was rejected to its caller must have no effect, so nothing is expected of it.
      await runStep(step, `text${index}`).catch(error => expect(error).toBeInstanceOf(OutboxError));
      if (step.delayMs > 0) await waitForMs(step.delayMs);
    }
    isOnline = true;
    app.sender.setOnline(true);
    do {
      await restartIfKilled();
      await waitUntil(() => expect(app.isKilled() || device.rows.size === 0).toBe(true));
    } while (app.isKilled());

    expect(normalizeItems(server.listVisibleItems())).toEqual(
      normalizeItems([...expectedItems.values()]),
    );
    expect(collapseRepeats(server.writes)).toEqual(collapseRepeats(expectedWrites));
    await device.startProcess();
    expect(device.files.size).toBe(0);
  } finally {
    app.killProcess();
    await api.close();
  }
}

test('loses, repeats and reorders nothing across failures, edits and kills', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 4, maxLength: 16 }),
      fc.array(faultArbitrary, { maxLength: 20, size: 'max' }),
      fc.array(fc.nat(12), { maxLength: 4 }),
      (steps, faults, killIntervals) => checkScenario(steps, [...faults], [...killIntervals]),
    ),
    { seed: 20270108, numRuns: 80 },
  );
});
