import { conversationRoutes } from '@derkenar/contract';
import { expect, onTestFinished } from 'vitest';
import { createApiClient } from '../../app/src/services/api/client';
import { chatKeys } from '../../app/src/services/cache/chatCache';
import { createQueryClient } from '../../app/src/services/cache/queryClient';
import { restoreCache, serializeCache } from '../../app/src/services/cache/serializeCache';
import { startChatSync } from '../../app/src/services/chat/chatSync';
import { ConversationStore } from '../../app/src/services/chat/conversationStore';
import { commitOutcome } from '../../app/src/services/outbox/cacheSync';
import { createRealtimeClient } from '../../app/src/services/realtime/realtimeClient';
import { createDevice, waitUntil } from '../outbox/device';
import { LONG_BACKOFF } from '../outbox/scenario';
import { ACCOUNT_ID, CHANNEL_ID, startFakeSocketServer } from './fakeSocketServer';

/** Starts the fake server and a device. `startApp` runs the app's chat services on that device. */
export async function setUpScenario() {
  const server = await startFakeSocketServer();
  onTestFinished(server.close);
  const device = createDevice(server.api.url);

  async function startApp({
    storedCache,
    messageId,
    timeoutMs,
  }: { storedCache?: string; messageId?: string; timeoutMs?: number } = {}) {
    const credentials = { token: `token-${ACCOUNT_ID}`, getLocale: () => 'tr' as const };
    const apiClient = createApiClient({ ...credentials, baseUrl: server.api.url });
    const realtime = createRealtimeClient({
      ...credentials,
      apiUrl: server.socketUrl,
      timeoutMs,
      onUnauthorized: () => undefined,
    });
    const queryClient = createQueryClient();
    const context = { accountId: ACCOUNT_ID, queryClient };
    if (storedCache) restoreCache(queryClient, storedCache);
    queryClient.setQueryData(
      chatKeys.detail(CHANNEL_ID),
      await apiClient.call(conversationRoutes.getConversation, { params: { id: CHANNEL_ID } }),
    );
    const process = await device.startProcess({
      realtime,
      timing: LONG_BACKOFF,
      onSettled: (entry, outcome) => commitOutcome(entry, outcome, context),
    });
    const store = new ConversationStore({
      conversationId: CHANNEL_ID,
      messageId,
      apiClient,
      queryClient,
      realtime,
    });
    const connection = new Promise<void>(resolve => realtime.subscribe('connect', resolve));
    const stopFunctions = [
      process.killProcess,
      realtime.subscribe('connect', () => process.sender.setOnline(true)),
      startChatSync(context, realtime),
      store.start(),
      realtime.start(),
    ];
    const stopApp = () => stopFunctions.splice(0).forEach(stop => stop());
    onTestFinished(stopApp);
    if (server.state.isAccepting) await connection.then(store.syncHistory);

    const listTexts = () => store.getHistory()?.messages.map(message => message.text);
    return {
      ...process,
      realtime,
      store,
      stopApp,
      listTexts,
      serializeCache: () => serializeCache(queryClient),
      sendText: async (text: string, photoUris: string[] = []) =>
        process.outbox.addEntry('sendMessage', {
          conversationId: CHANNEL_ID,
          text,
          photos: await process.importPhotos(photoUris),
          sharedPostId: null,
          sharedBook: null,
          replyTo: null,
        }),
      /** Waits until nothing is queued and the app shows exactly the server's messages. */
      waitUntilSynced: async () => {
        await process.waitUntilEmpty();
        await waitUntil(() => expect(listTexts()).toEqual(server.listTexts()));
      },
    };
  }

  return { server, device, startApp };
}
