import { createErrorReply } from '@derkenar/dev-server/fakeApi/startFakeApi';
import { focusManager } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { waitUntil } from '../outbox/device';
import { CHANNEL_ID, CLUB_ID } from './fakeSocketServer';
import { setUpScenario } from './scenario';

test('shows 120 messages that arrived while the socket was down, in order and once', async () => {
  const { server, startApp } = await setUpScenario();
  const [edited, removed] = [server.addMessage('bir'), server.addMessage('iki')];
  for (const { id } of [edited, removed]) server.addMessage('yanıt', { replyToId: id });
  const app = await startApp();
  Object.assign(server.state, { isAccepting: false, isDelivering: false });
  server.dropConnections();
  server.addMessages(120);
  server.changeMessage(edited, { text: 'son' });
  server.changeMessage(removed, { status: 'deleted', text: '' });
  Object.assign(server.state, { isAccepting: true, isDelivering: true });

  await app.waitUntilSynced();
  expect(app.listTexts()).toHaveLength(124);
  expect(app.store.getHistory()?.messages.slice(2, 4)).toMatchObject([
    { replyTo: { text: 'son' } },
    { replyTo: null },
  ]);
});

test('fetches changes after a sequence gap, also if the first request fails, and not otherwise', async () => {
  const { server, startApp } = await setUpScenario();
  const app = await startApp();
  server.api.requests.length = 0;
  server.addMessages(3);
  await app.waitUntilSynced();
  expect(server.api.requests).toEqual([]);

  server.api.queueReplies(`GET /channels/${CHANNEL_ID}/changes`, createErrorReply('rate_limited'));
  server.state.isDelivering = false;
  server.addMessage('kayıp');
  server.state.isDelivering = true;
  server.addMessage('son');
  await app.waitUntilSynced();
});

test('applies an edit that is made while the page with its message is in flight', async () => {
  const { server, startApp } = await setUpScenario();
  const [oldest] = server.addMessages(40);
  const app = await startApp();
  server.api.queueReplies(`GET /channels/${CHANNEL_ID}/messages`, async request => {
    const staleReply = server.applyRequest(request);
    server.changeMessage(oldest!, { text: 'son' });
    await new Promise(resolve => app.realtime.subscribe('conversation:changed', resolve));
    return staleReply;
  });
  await app.store.loadPage('older');
  await app.waitUntilSynced();
  expect(app.listTexts()?.[0]).toBe('son');
});

test.each(['unread', 'message'])(
  'opens at the %s and pages to both ends without a gap',
  async target => {
    const { server, startApp } = await setUpScenario();
    const { id } = server.addMessages(100)[49]!;
    if (target === 'unread') Object.assign(server.state, { lastReadId: id, unreadCount: 50 });
    const app = await startApp(target === 'message' ? { messageId: id } : {});
    server.addMessage('yeni');
    await waitUntil(() => expect(app.store.getHistory()?.sequence).toBe(101));
    expect(app.listTexts()).toEqual(server.listTexts().slice(20, 80));

    await Promise.all([app.store.loadPage('newer'), app.store.loadPage('older')]);
    await app.waitUntilSynced();
  },
);

test('moves to a new unread marker when the app returns to missed messages', async () => {
  const { server, startApp } = await setUpScenario();
  const { id } = server.addMessage('bir');
  const app = await startApp();
  focusManager.setFocused(false);
  Object.assign(server.state, { isDelivering: false, lastReadId: id, unreadCount: 5 });
  server.addMessages(5);
  focusManager.setFocused(undefined);
  await app.waitUntilSynced();
  expect(app.store.getState()).toMatchObject({
    position: { target: 'unread' },
    unread: { lastReadId: id, unreadCount: 5 },
  });
});

test('shows the stored recent messages before any response, then replaces them', async () => {
  const { server, startApp } = await setUpScenario();
  const firstApp = await startApp();
  server.addMessages(70);
  await firstApp.waitUntilSynced();
  const storedCache = firstApp.serializeCache();
  firstApp.stopApp();
  const storedTexts = server.listTexts().slice(-50);
  // A block hides messages without a sequence number.
  server.messages.splice(5);
  server.state.isAccepting = false;

  const app = await startApp({ storedCache });
  expect(app.listTexts()).toEqual(storedTexts);
  await app.waitUntilSynced();
});

test.each(['connected', 'disconnected'])(
  'drops the messages of a member removed while %s',
  async connection => {
    const { server, startApp } = await setUpScenario();
    server.addMessage('kulübe özel');
    const app = await startApp();
    expect(app.serializeCache()).toContain('kulübe özel');
    server.state.isMember = false;
    if (connection === 'disconnected') server.dropConnections();
    else server.emitEvent('membership:changed', { clubId: CLUB_ID, isMember: false });

    await waitUntil(() => expect(app.store.getHistory()).toBeUndefined());
    expect(app.serializeCache()).not.toContain('kulübe özel');
    await app.sendText('bir');
    await waitUntil(() => expect(app.refusals).toEqual(['forbidden']));
  },
);
