import { clientEvents, expandMessage, type ConversationDetail } from '@derkenar/contract';
import { hashKey, partialMatchKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { ApiError, isNotFoundError } from '../api/errors';
import { commitUpdates, evictQueries, type CacheContext } from '../cache/cacheUpdate';
import {
  chatKeys,
  receiveMessage,
  removeClubChat,
  removeConversationContent,
  updateConversation,
} from '../cache/chatCache';
import { listCachedData, removeDuplicates } from '../cache/pagedData';
import type { RealtimeClient } from '../realtime/realtimeClient';
import type { History } from './history';

// A busy channel causes many events a second.
const REFRESH_INTERVAL_MS = 700;

/** Refetches queries at once, then in batches, each of which waits for the one before. */
class QueryRefresher {
  private readonly pendingKeys = new Map<string, QueryKey>();
  private isBusy = false;
  private isStopped = false;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly queryClient: QueryClient) {}

  refreshKeys(...queryKeys: QueryKey[]): void {
    for (const queryKey of queryKeys) this.pendingKeys.set(hashKey(queryKey), queryKey);
    if (!this.isBusy) void this.runBatch();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private async runBatch(): Promise<void> {
    const queryKeys = [...this.pendingKeys.values()];
    this.pendingKeys.clear();
    this.isBusy = queryKeys.length > 0;
    if (!this.isBusy) return;
    await Promise.all(
      queryKeys.flatMap(queryKey => [
        this.queryClient.cancelQueries({ queryKey }),
        this.queryClient.invalidateQueries({ queryKey }),
      ]),
    );
    if (!this.isStopped) this.timer = setTimeout(() => void this.runBatch(), REFRESH_INTERVAL_MS);
  }
}

/** Drops the stored conversations to which the viewer lost access while disconnected. */
async function verifyStoredAccess(
  queryClient: QueryClient,
  realtime: RealtimeClient,
): Promise<void> {
  const samples = removeDuplicates(
    listCachedData<History>(queryClient, chatKeys.allHistories).flatMap(
      ({ messages }) => messages[0] ?? [],
    ),
    ({ clubId, conversationId }) => (clubId ? `club:${clubId}` : conversationId),
  );
  // One at a time: the server answers a socket's events in order, and sends must not wait.
  for (const { clubId, conversationId } of samples) {
    try {
      await realtime.emitEvent(clientEvents.join, { channelId: conversationId });
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'forbidden')) return;
      commitUpdates(queryClient, [
        evictQueries(chatKeys.detail(conversationId)),
        ...(clubId ? removeClubChat(clubId) : removeConversationContent(conversationId)),
      ]);
    }
  }
}

/** Applies chat's socket events to the account's cache. Returns the stop function. */
export function startChatSync(
  { accountId, queryClient }: CacheContext,
  realtime: RealtimeClient,
): () => void {
  const refresher = new QueryRefresher(queryClient);
  const { summaries, details, lookups } = chatKeys;
  const stopFunctions = [
    () => refresher.stop(),
    realtime.subscribe('connect', () => {
      refresher.refreshKeys(summaries, details, lookups);
      void verifyStoredAccess(queryClient, realtime);
    }),
    realtime.subscribe('message:new', message => {
      commitUpdates(queryClient, [receiveMessage(expandMessage(message))]);
      const detailKey = chatKeys.detail(message.conversationId);
      // An answer accepts a request.
      const isRequest = Boolean(queryClient.getQueryData<ConversationDetail>(detailKey)?.request);
      refresher.refreshKeys(summaries, ...(isRequest ? [detailKey] : []));
    }),
    realtime.subscribe('conversation:changed', ({ channelId }) =>
      refresher.refreshKeys(
        summaries,
        chatKeys.detail(channelId),
        chatKeys.conversationLookups(channelId),
      ),
    ),
    realtime.subscribe('read', ({ channelId, messageId, userId }) => {
      const isOwn = userId === accountId;
      const fields = isOwn ? { lastReadId: messageId } : { otherLastReadId: messageId };
      commitUpdates(queryClient, [updateConversation(channelId, fields)]);
      if (isOwn) refresher.refreshKeys(summaries);
    }),
    realtime.subscribe('club:changed', () => refresher.refreshKeys(summaries, details)),
    realtime.subscribe('membership:changed', ({ clubId, isMember }) => {
      if (!isMember) commitUpdates(queryClient, removeClubChat(clubId));
      refresher.refreshKeys(summaries, details);
    }),
    queryClient.getQueryCache().subscribe(event => {
      if (event.type !== 'updated' || event.action.type !== 'error') return;
      const queryKey = event.query.queryKey as QueryKey;
      if (partialMatchKey(queryKey, details) && isNotFoundError(event.action.error)) {
        commitUpdates(queryClient, removeConversationContent(String(queryKey.at(-1))));
      }
    }),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
