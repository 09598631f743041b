import { getErrorMessage } from '@derkenar/contract';
import { createErrorReply } from '@derkenar/dev-server/fakeApi/startFakeApi';
import { describe, expect, test } from 'vitest';
import { waitUntil } from './device';
import { LONG_BACKOFF, setUpScenario } from './scenario';

test.each(['forbidden', 'not_found', 'payload_too_large', 'invalid_input'] as const)(
  'keeps a post refused with %s as a draft that can be edited after a restart',
  async code => {
    const { api, server, startProcess } = await setUpScenario();
    api.queueReplies('POST /posts', createErrorReply(code));
    const firstApp = await startProcess();
    const entryId = await firstApp.addPost('İlk');
    await waitUntil(() => expect(firstApp.refusals).toEqual([code]));
    firstApp.killProcess();

    const app = await startProcess();
    expect(app.outbox.getEntries()).toMatchObject([
      { status: 'failed', errorMessage: getErrorMessage(code, 'tr'), payload: { text: 'İlk' } },
    ]);
    await app.outbox.editEntry('createPost', entryId, payload => ({ ...payload, text: 'Son' }));
    await app.waitUntilEmpty();
    expect(server.listVisibleItems()).toMatchObject([{ text: 'Son' }]);
    expect(api.requests).toHaveLength(2);
  },
);

test('keeps the text as a draft when a queued photo file is missing', async () => {
  const { files, startProcess } = await setUpScenario();
  await (await startProcess({ isOnline: false })).addPost('Merhaba', ['photo-a']);
  files.clear();
  const app = await startProcess();
  await waitUntil(() => expect(app.refusals).toEqual(['photo_unavailable']));
  expect(app.outbox.getEntries()).toMatchObject([
    { status: 'failed', payload: { text: 'Merhaba' } },
  ]);
});

test('cancels an unsent or refused post without a request', async () => {
  const { api, rows, files, startProcess } = await setUpScenario();
  api.queueReplies('POST /posts', createErrorReply('forbidden'));
  const app = await startProcess({ isOnline: false });
  await app.outbox.cancelEntry(await app.addPost('bir', ['photo-a']));
  const refusedEntryId = await app.addPost('iki');
  app.sender.setOnline(true);
  await waitUntil(() => expect(app.refusals).toHaveLength(1));
  await app.outbox.cancelEntry(refusedEntryId);
  expect([api.requests.length, rows.size, files.size]).toEqual([1, 0, 0]);
});

test('retracts a post that is cancelled while its request is in flight', async () => {
  const { api, server, startProcess, listRequestLines } = await setUpScenario();
  const app = await startProcess({ isOnline: false });
  const entryId = await app.addPost('Merhaba');
  api.queueReplies('POST /posts', async request => {
    await app.outbox.cancelEntry(entryId);
    return server.applyRequest(request);
  });
  app.sender.setOnline(true);
  await app.waitUntilEmpty();
  expect(listRequestLines().at(-1)).toBe('POST /posts/retract');
  expect(server.listVisibleItems()).toEqual([]);
});

test('does not send a paused draft, and rejects an edit after it is published', async () => {
  const { server, startProcess } = await setUpScenario();
  const app = await startProcess({ isOnline: false });
  const entryId = await app.addPost('bir');
  const resumeEntry = app.outbox.pauseEntry(entryId);
  await app.addPost('iki');
  app.sender.setOnline(true);
  await waitUntil(() => expect(server.listVisibleItems()).toMatchObject([{ text: 'iki' }]));
  resumeEntry();
  await app.waitUntilEmpty();
  await expect(
    app.outbox.editEntry('createPost', entryId, payload => payload),
  ).rejects.toMatchObject({ code: 'entry_not_found' });
});

describe.each([true, false])('after an unanswered attempt (stored by the server: %s)', isStored => {
  async function setUpUnansweredPost() {
    const { api, server, startProcess } = await setUpScenario();
    api.queueReplies('POST /posts', isStored ? server.applyAndDrop : 'drop');
    const app = await startProcess({ timing: LONG_BACKOFF });
    const entryId = await app.addPost('İlk', ['photo-a']);
    await waitUntil(() => expect(app.sender.getProgress(entryId)).toBeNull());
    expect(api.requests.splice(0)).toHaveLength(2);
    return { api, server, app, entryId };
  }

  test('a cancellation leaves no post and does not send the text again', async () => {
    const { api, server, app, entryId } = await setUpUnansweredPost();
    await app.outbox.cancelEntry(entryId);
    await app.waitUntilEmpty();
    expect(server.listVisibleItems()).toEqual([]);
    expect(api.requests.map(({ line, body }) => [line, body])).toEqual([
      ['POST /posts/retract', { idempotencyKey: entryId }],
    ]);
  });

  test('a text edit leaves one post with the new text', async () => {
    const { api, server, app, entryId } = await setUpUnansweredPost();
    await app.outbox.editEntry('createPost', entryId, payload => ({ ...payload, text: 'Son' }));
    await app.waitUntilEmpty();
    expect(server.listVisibleItems()).toMatchObject([{ text: 'Son', photos: ['photo-a'] }]);
    expect(api.requests.at(-1)?.line).toBe(isStored ? 'PATCH /posts/102' : 'POST /posts');
  });

  test('adding a photo leaves one post with both photos', async () => {
    const { server, app, entryId } = await setUpUnansweredPost();
    const photos = await app.importPhotos(['photo-b']);
    await app.outbox.editEntry('createPost', entryId, payload => ({
      ...payload,
      photos: [...payload.photos, ...photos],
    }));
    await app.waitUntilEmpty();
    expect(server.listVisibleItems()).toMatchObject([
      { text: 'İlk', photos: ['photo-a', 'photo-b'] },
    ]);
  });
});
