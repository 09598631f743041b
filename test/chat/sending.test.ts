import { getErrorMessage } from '@derkenar/contract';
import { expect, test } from 'vitest';
import { waitUntil } from '../outbox/device';
import { setUpScenario } from './scenario';

test.each(['drop', 'storeAndDrop', 'storeAndHold'] as const)(
  'stores messages once and in order after %s',
  async outcome => {
    const { server, startApp } = await setUpScenario();
    const app = await startApp({ timeoutMs: 1000 });
    server.queueOutcomes(outcome);
    await app.sendText('bir');
    await app.sendText('iki');
    await app.waitUntilSynced();
    expect(server.listTexts()).toEqual(['bir', 'iki']);
    expect(server.sendAttempts[1]).toEqual(server.sendAttempts[0]);
  },
);

test('a late acknowledgement neither reorders a message nor undoes its edit', async () => {
  const { server, startApp } = await setUpScenario();
  const app = await startApp();
  server.queueOutcomes('storeAndHold');
  await app.sendText('bir');
  await waitUntil(() => expect(server.messages).toHaveLength(1));
  server.addMessage('iki');
  server.changeMessage(server.messages[0]!, { text: 'son' });
  await waitUntil(() => expect(app.listTexts()).toEqual(['son', 'iki']));
  server.releaseAcknowledgements();
  await app.waitUntilEmpty();
  expect(app.listTexts()).toEqual(['son', 'iki']);
});

test('keeps a refused message with its reason across a restart, and sends it when edited', async () => {
  const { server, startApp } = await setUpScenario();
  const firstApp = await startApp();
  server.queueOutcomes({ refusal: 'invalid_input' });
  const entryId = await firstApp.sendText('bir');
  await firstApp.sendText('iki');
  await waitUntil(() => expect(firstApp.outbox.getEntries()).toMatchObject([{ id: entryId }]));
  firstApp.stopApp();

  const app = await startApp();
  expect(app.outbox.getEntries()).toMatchObject([
    {
      status: 'failed',
      errorMessage: getErrorMessage('invalid_input', 'tr'),
      payload: { text: 'bir' },
    },
  ]);
  await app.outbox.editEntry('sendMessage', entryId, payload => ({ ...payload, text: 'üç' }));
  await app.waitUntilSynced();
  expect(server.listTexts()).toEqual(['iki', 'üç']);
});

test('keeps a message queued after a server error, and sends it on retry', async () => {
  const { server, startApp } = await setUpScenario();
  const app = await startApp();
  server.queueOutcomes({ refusal: 'service_unavailable' });
  const entryId = await app.sendText('bir');
  await waitUntil(() => expect(app.sender.isInBackoff(entryId)).toBe(true));
  app.sender.setOnline(true);
  await app.waitUntilSynced();
  expect([server.listTexts(), app.refusals]).toEqual([['bir'], []]);
});

test('sends an unacknowledged photo once after a restart, without a second upload', async () => {
  const { server, device, startApp } = await setUpScenario();
  const firstApp = await startApp();
  server.queueOutcomes('storeAndHold');
  await firstApp.sendText('', ['photo-a']);
  await firstApp.sendText('iki');
  await waitUntil(() => expect(server.messages).toHaveLength(1));
  firstApp.stopApp();

  await (await startApp()).waitUntilSynced();
  expect(server.listTexts()).toEqual(['', 'iki']);
  expect(server.sendAttempts.map(input => input.mediaId)).toEqual(['900', '900', undefined]);
  expect(server.api.requests.filter(({ line }) => line === 'POST /media')).toHaveLength(1);
  await waitUntil(() => expect(device.files.size).toBe(0));
});

test.each([
  ['edit', { status: 'visible', text: 'son' }],
  ['cancellation', { status: 'deleted', text: '' }],
])('applies the %s of a message whose acknowledgement was lost', async (action, expectedFields) => {
  const { server, startApp } = await setUpScenario();
  const app = await startApp();
  server.state.isAccepting = false;
  server.queueOutcomes('storeAndDrop');
  const entryId = await app.sendText('bir');
  await waitUntil(() => expect(app.sender.isInBackoff(entryId)).toBe(true));
  if (action === 'cancellation') await app.outbox.cancelEntry(entryId);
  else await app.outbox.editEntry('sendMessage', entryId, payload => ({ ...payload, text: 'son' }));
  server.state.isAccepting = true;
  app.realtime.reconnect();
  await app.waitUntilSynced();
  expect(server.messages).toMatchObject([expectedFields]);
});
