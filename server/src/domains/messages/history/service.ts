import {
  MESSAGE_PAGE_SIZE,
  type HistoryQuery,
  type Message,
  type MessageChanges,
  type Page,
} from '@derkenar/contract';
import type { ServerContext } from '../../../core/context';
import type { Executor } from '../../../core/database';
import { requireFound } from '../../../core/errors';
import { MAX_ID } from '../../../core/pagination';
import type { Viewer } from '../../../core/session';
import { createMaskCheck } from '../../books/spoilers';
import { getConversationAccess, type ConversationAccess } from '../access';
import { toMessage, type MessageRow } from '../fields';
import { buildMessageQuery } from '../searchVector';
import {
  findMessageConversation,
  selectChangedMessages,
  selectIndexedMatches,
  selectMessage,
  selectNewerMessages,
  selectOlderMessages,
  selectPinnedMessages,
  selectRecentMatches,
  type HistoryScope,
  type SearchValues,
} from './queries';

async function getHistoryScope(
  executor: Executor,
  viewer: Viewer,
  conversationId: string,
): Promise<HistoryScope & ConversationAccess> {
  return {
    ...(await getConversationAccess(executor, viewer, conversationId)),
    viewerId: viewer.id,
  };
}

/** The cursor is a message id, so that it also serves as `before` or `after`. */
function createMessagePage(rows: MessageRow[]): Page<Message> {
  const items = rows.slice(0, MESSAGE_PAGE_SIZE).map(row => toMessage(row));
  return { items, nextCursor: rows.length > MESSAGE_PAGE_SIZE ? (items.at(-1)?.id ?? null) : null };
}

/** Returns one message of the conversation, or throws `not_found`. */
export async function readMessage(
  executor: Executor,
  viewer: Viewer,
  access: ConversationAccess,
  messageId: string,
): Promise<Message> {
  const [row] = await selectMessage(executor, { ...access, viewerId: viewer.id, messageId });
  return toMessage(requireFound(row), { isOpened: true });
}

export async function getMessage(
  { database }: ServerContext,
  viewer: Viewer,
  messageId: string,
): Promise<Message> {
  const { conversationId } = requireFound(await findMessageConversation(database, { messageId }));
  return readMessage(
    database,
    viewer,
    await getConversationAccess(database, viewer, conversationId),
    messageId,
  );
}

export async function listMessages(
  { database }: ServerContext,
  viewer: Viewer,
  conversationId: string,
  { before, cursor, after }: HistoryQuery,
): Promise<Page<Message>> {
  const scope = await getHistoryScope(database, viewer, conversationId);
  return createMessagePage(
    after
      ? await selectNewerMessages(database, { ...scope, afterId: after })
      : await selectOlderMessages(database, { ...scope, beforeId: cursor || before || MAX_ID }),
  );
}

export async function listMessageChanges(
  { database }: ServerContext,
  viewer: Viewer,
  conversationId: string,
  since: number,
): Promise<MessageChanges> {
  // The conversation's sequence is read first, so the rows hold every change up to it.
  const scope = await getHistoryScope(database, viewer, conversationId);
  const { items, nextCursor } = createMessagePage(
    await selectChangedMessages(database, { ...scope, since }),
  );
  const hasMore = nextCursor !== null;
  const lastSequence = items.at(-1)?.sequence ?? 0;
  return {
    items,
    hasMore,
    sequence: hasMore ? lastSequence : Math.max(lastSequence, scope.sequence),
  };
}

export async function listPinnedMessages(
  { database }: ServerContext,
  viewer: Viewer,
  conversationId: string,
  cursor: string | undefined,
): Promise<Page<Message>> {
  const scope = await getHistoryScope(database, viewer, conversationId);
  return createMessagePage(
    await selectPinnedMessages(database, { ...scope, beforeId: cursor || MAX_ID }),
  );
}

/** A common word fills the page from recent messages, and a rare one is quick through the index. */
async function findMatches(
  executor: Executor,
  values: HistoryScope & SearchValues,
): Promise<MessageRow[]> {
  const recentRows = await selectRecentMatches(executor, values);
  return recentRows.length > MESSAGE_PAGE_SIZE
    ? recentRows
    : selectIndexedMatches(executor, values);
}

/** Skips the messages that are masked for `viewer`, so that neither the items nor the cursor reveal a match. */
export async function searchMessages(
  { database }: ServerContext,
  viewer: Viewer,
  conversationId: string,
  { q, cursor }: { q: string; cursor?: string },
): Promise<Page<Message>> {
  const scope = await getHistoryScope(database, viewer, conversationId);
  const prefixQuery = buildMessageQuery(conversationId, q);
  if (!prefixQuery) return createMessagePage([]);
  const isMasked = createMaskCheck(database, viewer);
  const matches: MessageRow[] = [];
  let beforeId: string | undefined = cursor || MAX_ID;
  while (beforeId && matches.length <= MESSAGE_PAGE_SIZE) {
    const rows = await findMatches(database, { ...scope, prefixQuery, beforeId });
    for (const row of rows) {
      if (!row.spoiler || row.senderId === viewer.id || !(await isMasked(row.spoiler)))
        matches.push(row);
    }
    beforeId = rows[MESSAGE_PAGE_SIZE]?.id;
  }
  return createMessagePage(matches);
}
