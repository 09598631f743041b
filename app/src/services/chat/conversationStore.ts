import {
  conversationRoutes,
  messageRoutes,
  type ConversationDetail,
  type HistoryQuery,
  type Message,
  type Page,
} from '@derkenar/contract';
import {
  focusManager,
  QueryObserver,
  skipToken,
  type QueryClient,
  type QueryObserverOptions,
} from '@tanstack/react-query';
import { computeBackoffMs } from '../api/backoff';
import type { ApiClient } from '../api/client';
import { isNotFoundError } from '../api/errors';
import { refreshQueries } from '../cache/cacheUpdate';
import { chatKeys } from '../cache/chatCache';
import type { RealtimeClient } from '../realtime/realtimeClient';
import { Subscribable } from '../subscribable';
import {
  addPage,
  applyChanges,
  applyMessage,
  createHistory,
  type History,
  takeRecent,
} from './history';

const BASE_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const EMPTY_PAGE: Page<Message> = { items: [], nextCursor: null };

export type ScrollTarget = 'latest' | 'unread' | { messageId: string };

export interface ConversationState {
  /** Replaced whenever the list must move. `rangeId` changes when the messages are replaced. */
  position: { rangeId: number; target: ScrollTarget };
  /** What was unread when the screen opened or the app returned to it, until the viewer sends. */
  unread: Pick<ConversationDetail, 'lastReadId' | 'unreadCount'> | null;
  /** False while the history is absent or is only the stored copy. */
  isLoaded: boolean;
  hasError: boolean;
}

interface ConversationStoreOptions {
  conversationId: string;
  /** The message to open at. By default, the first unread one or else the latest. */
  messageId?: string;
  apiClient: ApiClient;
  queryClient: QueryClient;
  realtime: RealtimeClient | null;
}

let lastStoreId = 0;

/**
 * Loads one open conversation and keeps it complete. Its `History` is a cache entry, so that
 * events, writes and evictions reach it as they reach all other data. Requests run one at a time:
 * a page therefore never predates a change that was applied before it.
 */
export class ConversationStore extends Subscribable {
  readonly queryOptions: QueryObserverOptions<History>;
  private state: ConversationState;
  private controller = new AbortController();
  private lastTask: Promise<void> = Promise.resolve();
  private isSyncQueued = false;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private readonly requestedPages = new Set<'older' | 'newer'>();
  /** Where the next sync loads a new range, if it must. */
  private requestedTarget: ScrollTarget | null;

  constructor(private readonly options: ConversationStoreOptions) {
    super();
    const { conversationId, messageId } = options;
    this.requestedTarget = messageId ? { messageId } : 'unread';
    this.state = {
      position: { rangeId: 0, target: this.requestedTarget },
      unread: null,
      isLoaded: false,
      hasError: false,
    };
    lastStoreId += 1;
    this.queryOptions = {
      queryKey: chatKeys.openHistory(conversationId, lastStoreId),
      queryFn: skipToken,
      // Sharing compares by index, so it would copy every message when a page is prepended.
      structuralSharing: false,
      meta: { persistence: 'none' },
    };
  }

  readonly getState = (): ConversationState => this.state;

  getHistory(): History | undefined {
    return this.options.queryClient.getQueryData(this.queryOptions.queryKey);
  }

  hasMessage(messageId: string): boolean {
    return this.getHistory()?.messages.some(({ id }) => id === messageId) ?? false;
  }

  /** Shows the stored copy and follows the server. The conversation's detail must be cached. */
  start(): () => void {
    const { conversationId, queryClient, realtime } = this.options;
    const { queryKey } = this.queryOptions;
    this.controller = new AbortController();
    const observer = new QueryObserver(queryClient, this.queryOptions);
    queryClient.setQueryData(
      queryKey,
      queryClient.getQueryData(chatKeys.recentHistory(conversationId)),
    );
    const unsubscribeFunctions = [
      observer.subscribe(({ data }) => {
        if (!data) this.requestedTarget ??= 'latest';
        if (!data || data.latestSequence > data.sequence) void this.syncHistory();
      }),
      realtime?.subscribe('connect', () => void this.syncHistory()),
      realtime?.subscribe('conversation:changed', ({ channelId }) => {
        if (channelId === conversationId) void this.syncHistory();
      }),
      focusManager.subscribe(isFocused => {
        if (!isFocused) return;
        // Messages that were missed in the background get a new marker.
        this.requestedTarget ??= 'unread';
        void this.syncHistory();
      }),
    ];
    void this.syncHistory();
    return () => {
      this.controller.abort();
      clearTimeout(this.retryTimer);
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe?.());
      queryClient.removeQueries({ queryKey });
    };
  }

  /** Makes every outstanding request and fetches missed changes. It retries and never rejects. */
  readonly syncHistory = (): Promise<void> => {
    if (this.isSyncQueued) return this.lastTask;
    this.isSyncQueued = true;
    this.lastTask = this.lastTask.then(async () => {
      this.isSyncQueued = false;
      clearTimeout(this.retryTimer);
      const { signal } = this.controller;
      try {
        if (signal.aborted) return;
        await this.loadRequestedRange();
        await this.loadRequestedPages();
        await this.loadChanges();
        this.failureCount = 0;
        if (this.state.hasError) this.setState({ hasError: false });
      } catch (error) {
        if (!signal.aborted) this.handleFailure(error);
      }
    });
    return this.lastTask;
  };

  readonly loadPage = async (direction: 'older' | 'newer'): Promise<void> => {
    if (!this.getHistory()?.[direction === 'older' ? 'hasOlder' : 'hasNewer']) return;
    this.requestedPages.add(direction);
    await this.syncHistory();
  };

  /** Moves the list to `target`, after loading the messages around it if necessary. */
  readonly showTarget = async (target: Exclude<ScrollTarget, 'unread'>): Promise<void> => {
    const isInRange =
      target === 'latest'
        ? this.getHistory()?.hasNewer === false
        : this.hasMessage(target.messageId);
    if (isInRange) this.setState({ position: { ...this.state.position, target } });
    this.requestedTarget = isInRange && this.state.isLoaded ? null : target;
    if (this.requestedTarget) await this.syncHistory();
  };

  clearUnreadMarker(): void {
    if (this.state.unread) this.setState({ unread: null });
  }

  private async loadRequestedRange(): Promise<void> {
    const { requestedTarget } = this;
    if (!requestedTarget) return;
    const conversation = await this.fetchConversation();
    const { sequence, lastReadId, unreadCount } = conversation;
    const hasMissedMessages = unreadCount > 0 && sequence > (this.getHistory()?.sequence ?? 0);
    const isResuming = this.state.isLoaded && this.getHistory() !== undefined;
    if (this.requestedTarget === 'unread' && isResuming && !hasMissedMessages) {
      this.requestedTarget = null;
      return;
    }
    const target = requestedTarget === 'unread' && unreadCount === 0 ? 'latest' : requestedTarget;
    const [older, newer] = await (target === 'latest'
      ? Promise.all([this.fetchPage({}), Promise.resolve(EMPTY_PAGE)])
      : this.fetchPagesAround(target === 'unread' ? lastReadId : target.messageId));
    if (this.requestedTarget !== requestedTarget) return;
    this.requestedTarget = null;

    // The stored copy is replaced, not merged: blocks and deleted accounts are not among the changes.
    const oldMessages = this.getHistory()?.messages ?? [];
    const receivedMeanwhile = oldMessages.filter(message => message.sequence > sequence);
    const range = createHistory(conversation, [...older.items, ...newer.items], {
      hasOlder: older.nextCursor !== null,
      hasNewer: newer.nextCursor !== null,
    });
    this.setHistory(receivedMeanwhile.reduce(applyMessage, range));

    const { position, isLoaded } = this.state;
    const keepsPosition =
      target === 'latest' && !isLoaded && oldMessages.at(-1)?.id === older.items[0]?.id;
    const hasMarker = unreadCount > 0 && (!isLoaded || target === 'unread');
    this.setState({
      isLoaded: true,
      position: keepsPosition ? position : { rangeId: position.rangeId + 1, target },
      ...(hasMarker && { unread: { lastReadId, unreadCount } }),
    });
  }

  /** Bypasses the query, whose cancelled fetch would resolve with an old unread position. */
  private async fetchConversation(): Promise<ConversationDetail> {
    const { apiClient, conversationId: id, queryClient } = this.options;
    const { signal } = this.controller;
    const detail = await apiClient.call(
      conversationRoutes.getConversation,
      { params: { id } },
      { signal },
    );
    queryClient.setQueryData<ConversationDetail>(chatKeys.detail(id), cached => cached && detail);
    return detail;
  }

  /** Returns the page that ends with `messageId` and the page after it. */
  private fetchPagesAround(messageId: string): Promise<[Page<Message>, Page<Message>]> {
    // A `lastReadId` of 0 is not a valid cursor.
    const after = messageId === '0' ? '1' : messageId;
    const before = String(BigInt(after) + BigInt(1));
    return Promise.all([this.fetchPage({ before }), this.fetchPage({ after })]);
  }

  private async loadRequestedPages(): Promise<void> {
    for (const direction of [...this.requestedPages]) {
      const { messages = [], hasOlder, hasNewer } = this.getHistory() ?? {};
      const isOlder = direction === 'older';
      if (isOlder ? hasOlder : hasNewer) {
        const { items, nextCursor } = await this.fetchPage(
          isOlder ? { before: messages[0]?.id } : { after: messages.at(-1)?.id },
        );
        const hasMore = nextCursor !== null;
        this.updateHistory(history =>
          addPage(history, items, isOlder ? { hasOlder: hasMore } : { hasNewer: hasMore }),
        );
      }
      this.requestedPages.delete(direction);
    }
  }

  private async loadChanges(): Promise<void> {
    const since = this.getHistory()?.sequence;
    if (since === undefined || this.requestedTarget) return;
    const changes = await this.options.apiClient.call(
      messageRoutes.listMessageChanges,
      { params: { id: this.options.conversationId }, query: { since } },
      { signal: this.controller.signal },
    );
    this.updateHistory(history => applyChanges(history, changes));
    if (changes.hasMore) await this.loadChanges();
  }

  private fetchPage(query: HistoryQuery): Promise<Page<Message>> {
    return this.options.apiClient.call(
      messageRoutes.listMessages,
      { params: { id: this.options.conversationId }, query },
      { signal: this.controller.signal },
    );
  }

  private handleFailure(error: unknown): void {
    const { conversationId, queryClient } = this.options;
    if (isNotFoundError(error)) refreshQueries(queryClient, [chatKeys.detail(conversationId)]);
    const delayMs = computeBackoffMs(this.failureCount, BASE_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => void this.syncHistory(), delayMs);
    this.setState({ hasError: true });
  }

  private updateHistory(update: (history: History) => History): void {
    const history = this.getHistory();
    if (history) this.setHistory(update(history));
  }

  private setHistory(history: History): void {
    const { conversationId, queryClient } = this.options;
    // A response that arrives after the viewer lost access must not restore the content.
    if (!queryClient.getQueryData(chatKeys.detail(conversationId))) return;
    queryClient.setQueryData(this.queryOptions.queryKey, history);
    if (!history.hasNewer) {
      queryClient.setQueryData(chatKeys.recentHistory(conversationId), takeRecent(history));
    }
  }

  private setState(fields: Partial<ConversationState>): void {
    this.state = { ...this.state, ...fields };
    this.notifyListeners();
  }
}
