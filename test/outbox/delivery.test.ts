import { createErrorReply } from '@derkenar/dev-server/fakeApi/startFakeApi';
import { expect, test } from 'vitest';
import { waitUntil } from './device';
import { LONG_BACKOFF, setUpScenario } from './scenario';

test('publishes one post when its reply is lost and the process is killed', async () => {
  const { api, server, rows, files, startProcess, listRequestLines } = await setUpScenario();
  const app = await startProcess();
  api.queueReplies('POST /posts', request => {
    app.killProcess();
    return server.applyAndDrop(request);
  });
  await app.addPost('Merhaba', ['photo-a', 'photo-b']);
  await waitUntil(() => expect(app.isKilled()).toBe(true));

  await (await startProcess()).waitUntilEmpty();
  expect(server.listVisibleItems()).toMatchObject([
    { text: 'Merhaba', photos: ['photo-a', 'photo-b'] },
  ]);
  expect(listRequestLines()).toEqual(['POST /media', 'POST /media', 'POST /posts', 'POST /posts']);
  expect([rows.size, files.size]).toEqual([0, 0]);
});

test('applies an offline shelve, move, review and removal in that order after a restart', async () => {
  const { api, server, startProcess } = await setUpScenario();
  const app = await startProcess({ isOnline: false });
  await app.addShelfChange('5', 'want');
  await app.addShelfChange('5', 'reading');
  await app.addPost('Güzel', [], { bookId: '5', rating: 4.5 });
  await app.addShelfChange('5', null);
  app.killProcess();
  expect(api.requests).toEqual([]);

  api.queueReplies('PUT', 'drop', createErrorReply('service_unavailable'));
  api.queueReplies('POST', createErrorReply('internal_error'), createErrorReply('rate_limited'));
  await (await startProcess()).waitUntilEmpty();
  expect(server.writes).toEqual({ 'book:5': ['want', 'reading', '4.5', 'removed'] });
});

test('publishes a backlog of unrelated posts in the order they were written', async () => {
  const { server, startProcess } = await setUpScenario();
  const app = await startProcess({ isOnline: false, timing: { staggerMs: 30_000 } });
  await app.addPost('bir', ['photo-a']);
  await app.addPost('iki');
  app.sender.setOnline(true);
  await app.waitUntilEmpty();
  expect(server.listVisibleItems()).toMatchObject([{ text: 'bir' }, { text: 'iki' }]);
});

test('a stalled entry blocks only the later entries of its own book', async () => {
  const { api, server, startProcess } = await setUpScenario();
  api.queueReplies('PUT /shelf/5', 'timeout');
  const app = await startProcess();
  await app.addShelfChange('5', 'want');
  await app.addShelfChange('5', 'read');
  await app.addShelfChange('6', 'reading');
  await waitUntil(() => expect(app.outbox.getEntries()).toHaveLength(2));
  expect(server.writes).toEqual({ 'book:6': ['reading'] });
});

test('a reconnect ends a backoff but not a Retry-After', async () => {
  const { api, server, startProcess } = await setUpScenario();
  api.queueReplies('PUT /shelf/5', createErrorReply('rate_limited', { 'Retry-After': '3600' }));
  api.queueReplies('PUT /shelf/6', 'drop');
  const app = await startProcess({ timing: LONG_BACKOFF });
  const entryIds = [await app.addShelfChange('5', 'want'), await app.addShelfChange('6', 'want')];
  await waitUntil(() =>
    expect(entryIds.map(id => app.sender.getProgress(id))).toEqual([null, null]),
  );

  app.sender.setOnline(true);
  await waitUntil(() => expect(app.outbox.getEntries()).toHaveLength(1));
  expect(server.writes).toEqual({ 'book:6': ['want'] });
});

test('after a 401, entries wait for the same account and are hidden from another', async () => {
  const { api, server, startProcess } = await setUpScenario();
  api.queueReplies('POST /posts', createErrorReply('unauthorized'));
  const app = await startProcess({ isOnline: false, timing: { staggerMs: 30_000 } });
  await app.addPost('bir');
  await app.addPost('iki', ['photo-a']);
  app.sender.setOnline(true);
  await waitUntil(() => expect(app.refusals).toEqual(['unauthorized']));

  const otherApp = await startProcess({ accountId: '11' });
  expect(otherApp.outbox.getEntries()).toEqual([]);
  await otherApp.addShelfChange('5', 'want');
  await otherApp.waitUntilEmpty();
  expect(api.requests.map(({ line, headers }) => [line, headers.authorization])).toEqual([
    ['POST /posts', 'Bearer token-1'],
    ['PUT /shelf/5', 'Bearer token-11'],
  ]);

  const { outbox } = await startProcess();
  await waitUntil(() =>
    expect(outbox.getEntries()).toMatchObject([{ status: 'failed', payload: { text: 'bir' } }]),
  );
  expect(server.listVisibleItems()).toMatchObject([{ text: 'iki', photos: ['photo-a'] }]);
});

test('drops a refused shelf change, reports it and sends the next one', async () => {
  const { api, server, startProcess } = await setUpScenario();
  api.queueReplies('PUT', createErrorReply('invalid_input'));
  const app = await startProcess();
  await app.addShelfChange('5', 'want');
  await app.addShelfChange('5', 'read');
  await app.waitUntilEmpty();
  expect(app.refusals).toEqual(['invalid_input']);
  expect(server.writes).toEqual({ 'book:5': ['read'] });
});

test('uploads a photo again after the server has purged it', async () => {
  const { api, server, startProcess } = await setUpScenario();
  api.queueReplies('POST /posts', () => {
    server.uploads.clear();
    return 'drop';
  });
  const app = await startProcess();
  await app.addPost('Merhaba', ['photo-a']);
  await app.waitUntilEmpty();
  expect(server.listVisibleItems()).toMatchObject([{ photos: ['photo-a'] }]);
});

test('keeps unreadable rows and their files, and sends the others', async () => {
  const { server, rows, files, startProcess } = await setUpScenario();
  const app = await startProcess({ isOnline: false });
  const key = `outbox:1:${await app.addPost('Yeni sürüm', ['photo-a'])}`;
  rows.set(key, String(rows.get(key)).replace('"version":1', '"version":2'));
  rows.set('outbox:1:truncated', '{"version":1,');
  const expectedRows = new Map(rows);
  await app.addPost('Okunur');

  await (await startProcess()).waitUntilEmpty();
  expect(server.listVisibleItems()).toMatchObject([{ text: 'Okunur' }]);
  expect(rows).toEqual(expectedRows);
  expect([...files.values()]).toEqual(['photo-a']);
});

test('rejects an entry that cannot be stored, and neither sends it nor keeps its files', async () => {
  const { api, files, startProcess } = await setUpScenario();
  let writeCount = 0;
  const app = await startProcess({
    beforeWrite: () => {
      writeCount += 1;
      if (writeCount === 2) throw new Error('SQLITE_FULL');
    },
  });
  await expect(app.addPost('Merhaba', ['photo-a'])).rejects.toMatchObject({
    code: 'storage_failed',
  });
  await app.addShelfChange('5', 'want');
  await app.waitUntilEmpty();
  expect(api.requests).toMatchObject([{ line: 'PUT /shelf/5' }]);
  expect(files.size).toBe(0);
});
