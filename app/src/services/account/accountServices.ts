import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { ApiClient } from '../api/client';
import { Connectivity } from '../api/connectivity';
import { ApiError } from '../api/errors';
import type { CacheContext } from '../cache/cacheUpdate';
import { OptimisticUpdates } from '../cache/optimisticUpdates';
import { startCachePersistence } from '../cache/persistence';
import { createQueryClient } from '../cache/queryClient';
import { startChatSync } from '../chat/chatSync';
import { DraftStore } from '../drafts/draftStore';
import { reportError } from '../errorReporting';
import { commitOutcome, publishOptimisticUpdates } from '../outbox/cacheSync';
import { Outbox } from '../outbox/outbox';
import { OutboxSender } from '../outbox/outboxSender';
import type { OperationKind } from '../outbox/registry';
import type { FileStore } from '../platform/fileStore';
import type { RealtimeClient } from '../realtime/realtimeClient';
import { refreshNetworkState, trackDeviceState } from './deviceState';

interface AccountServicesOptions {
  accountId: string;
  apiClient: ApiClient;
  fileStore: FileStore;
  realtime: RealtimeClient | null;
  /** Called when the server refuses a queued write. */
  onWriteRefused: (error: ApiError, kind: OperationKind) => void;
}

/** Everything that holds or sends one account's data. Nothing here is shared between accounts. */
export interface AccountServices extends CacheContext {
  apiClient: ApiClient;
  connectivity: Connectivity;
  draftStore: DraftStore;
  optimisticUpdates: OptimisticUpdates;
  outbox: Outbox;
  outboxSender: OutboxSender;
  realtime: RealtimeClient | null;
}

/** Has no side effects until `startAccountServices`. */
export function createAccountServices({
  accountId,
  apiClient,
  fileStore,
  realtime,
  onWriteRefused,
}: AccountServicesOptions): AccountServices {
  const context = { accountId, queryClient: createQueryClient() };
  const optimisticUpdates = new OptimisticUpdates();
  const storageOptions = { accountId, fileStore, storage: AsyncStorage, createId: randomUUID };
  const outbox = new Outbox(storageOptions);
  const draftStore = new DraftStore(storageOptions);
  publishOptimisticUpdates(outbox, optimisticUpdates, context);
  const outboxSender = new OutboxSender({
    outbox,
    apiClient,
    realtime,
    onSettled: (entry, outcome) => {
      commitOutcome(entry, outcome, context);
      if (outcome.type === 'refused') onWriteRefused(outcome.error, entry.kind);
    },
  });
  const connectivity = new Connectivity(apiClient);
  return {
    ...context,
    apiClient,
    connectivity,
    draftStore,
    optimisticUpdates,
    outbox,
    outboxSender,
    realtime,
  };
}

/** Restores stored data, calls `onRestored` and starts sending. Returns the stop function. */
export function startAccountServices(
  services: AccountServices,
  onRestored: () => void,
): () => void {
  const { accountId, queryClient, connectivity, outbox, outboxSender, realtime } = services;
  let isStopped = false;

  function resumeRequests(): void {
    if (!onlineManager.isOnline()) outboxSender.setOnline(false);
    if (connectivity.isOffline()) return;
    outboxSender.setOnline(true);
    void queryClient.refetchQueries(
      {
        type: 'active',
        predicate: ({ state }) => state.error instanceof ApiError && !state.error.isFromServer,
      },
      { cancelRefetch: false },
    );
  }

  const persistence = startCachePersistence(queryClient, accountId);
  const stopFunctions = [
    persistence.stop,
    trackDeviceState(),
    connectivity.start(),
    connectivity.subscribe(resumeRequests),
    focusManager.subscribe(resumeRequests),
    realtime?.subscribe('connect', () => outboxSender.setOnline(onlineManager.isOnline())),
    realtime && startChatSync(services, realtime),
  ];
  const startupTasks = [
    persistence.restored,
    outbox.loadEntries(),
    services.draftStore.loadDrafts(),
    refreshNetworkState(),
  ];
  void Promise.all(startupTasks.map(task => task.catch(reportError))).then(() => {
    if (isStopped) return;
    outboxSender.setOnline(onlineManager.isOnline());
    outboxSender.start();
    onRestored();
  });

  return () => {
    isStopped = true;
    stopFunctions.forEach(stop => stop?.());
    outboxSender.stop();
    queryClient.clear();
  };
}
