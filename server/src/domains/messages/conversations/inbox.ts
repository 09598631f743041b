import type { DirectConversation, Inbox, Page } from '@derkenar/contract';
import type { ServerContext } from '../../../core/context';
import { createPage, decodeIdCursor } from '../../../core/pagination';
import { buildPrefixQuery } from '../../../core/prefixSearch';
import { toAuthor } from '../../../policy/userSummary';
import { selectInboxPage } from './inboxQueries';

export async function listConversations(
  { database }: ServerContext,
  token: unknown,
  { inbox, q, cursor }: { inbox: Inbox; q?: string; cursor?: string },
): Promise<Page<DirectConversation>> {
  const rows = await selectInboxPage(database, {
    token,
    isPrimary: inbox === 'primary',
    prefixQuery: q ? buildPrefixQuery(q) : null,
    beforeId: decodeIdCursor(cursor),
  });
  const conversations = rows.map(row => ({
    id: row.conversationId,
    otherUser: toAuthor(row),
    isMuted: row.isMuted,
    unreadCount: row.unreadCount,
    lastMessage: {
      id: row.messageId,
      senderId: row.senderId,
      text: row.text,
      attachment: row.attachment,
      status: row.messageStatus,
      isSpoiler: row.isSpoiler,
      sentAt: row.sentAt,
    },
  }));
  return createPage(conversations, conversation => conversation.lastMessage.id);
}
