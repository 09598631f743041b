import {
  MAX_REQUEST_MESSAGES,
  type ConversationDetail,
  type CurrentUser,
} from '@derkenar/contract';
import { hasContent } from './history';
import type { ChatMessage } from './messageRows';

export type WriteRestriction =
  ConversationDetail['writeRestriction'] | 'suspended' | 'requestLimit';

export type ConversationSettings = Omit<
  ConversationDetail,
  'lastReadId' | 'otherLastReadId' | 'sequence' | 'unreadCount'
>;

export interface MessagePermissions {
  canReply: boolean;
  canReact: boolean;
  canEdit: boolean;
  canPin: boolean;
  removal: 'discard' | 'unsend' | 'remove' | null;
}

/** Returns why `user` cannot send a new message, or null. */
export function getWriteRestriction(
  conversation: ConversationDetail,
  user: CurrentUser,
  messages: ChatMessage[],
): WriteRestriction {
  if (user.status === 'suspended') return 'suspended';
  if (conversation.writeRestriction || conversation.request !== 'sent')
    return conversation.writeRestriction;
  const sent = messages.filter(
    ({ senderId, pending }) => senderId === user.id && !pending?.errorMessage,
  );
  return sent.length >= MAX_REQUEST_MESSAGES ? 'requestLimit' : null;
}

/** Decides which controls to offer. The server enforces the same rules. */
export function getMessagePermissions(
  message: ChatMessage,
  { isAdmin, club, request }: ConversationSettings,
  accountId: string,
  restriction: WriteRestriction,
): MessagePermissions {
  const isOwn = message.senderId === accountId;
  const canWrite = request !== 'received' && (!restriction || restriction === 'requestLimit');
  const isPublished = !message.pending && hasContent(message);
  const ownRemoval = message.pending ? 'discard' : 'unsend';
  const othersRemoval = isAdmin ? 'remove' : null;
  const removal = isOwn ? ownRemoval : othersRemoval;
  return {
    canReply: isPublished && canWrite && !restriction,
    canReact: isPublished && (canWrite || restriction === 'announcement'),
    canEdit: isOwn && canWrite && hasContent(message) && !message.pollId,
    canPin: isPublished && canWrite && (isAdmin || !club),
    removal: message.status === 'deleted' ? null : removal,
  };
}
