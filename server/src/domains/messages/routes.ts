import { conversationRoutes, messageRoutes } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Router } from '../../core/http/router';
import {
  deleteMessage,
  editMessage,
  retractMessage,
  setMessagePinned,
  setReaction,
} from './changeMessage';
import { createChannel, listChannels, updateChannel } from './conversations/channels';
import { acceptConversation, clearConversation, openConversation } from './conversations/direct';
import { listConversations } from './conversations/inbox';
import {
  getConversation,
  getUnreadMessageCounts,
  setConversationMuted,
} from './conversations/state';
import {
  getMessage,
  listMessageChanges,
  listMessages,
  listPinnedMessages,
  searchMessages,
} from './history/service';
import { registerChatEvents } from './socketEvents';

export function registerMessageRoutes(router: Router, context: ServerContext): void {
  registerChatEvents(context);

  router.handle(conversationRoutes.listChannels, ({ viewer, params }) =>
    listChannels(context, viewer, params.id),
  );
  router.handle(conversationRoutes.createChannel, ({ viewer, params, body }) =>
    createChannel(context, viewer, params.id, body),
  );
  router.handle(conversationRoutes.updateChannel, ({ viewer, params, body }) =>
    updateChannel(context, viewer, params.id, body),
  );
  router.handle(conversationRoutes.getConversation, ({ viewer, params }) =>
    getConversation(context, viewer, params.id),
  );
  router.handle(conversationRoutes.setConversationMuted, ({ viewer, params, body }) =>
    setConversationMuted(context, viewer, params.id, body.isMuted),
  );
  router.handle(conversationRoutes.openConversation, ({ viewer, body }) =>
    openConversation(context, viewer, body.userId),
  );
  router.handleUnverified(conversationRoutes.listConversations, ({ token, query }) =>
    listConversations(context, token, query),
  );
  router.handle(conversationRoutes.acceptConversation, ({ viewer, params }) =>
    acceptConversation(context, viewer, params.id),
  );
  router.handle(conversationRoutes.clearConversation, ({ viewer, params }) =>
    clearConversation(context, viewer, params.id),
  );
  router.handleUnverified(conversationRoutes.getUnreadMessageCounts, ({ token }) =>
    getUnreadMessageCounts(context, token),
  );

  router.handle(messageRoutes.listMessages, ({ viewer, params, query }) =>
    listMessages(context, viewer, params.id, query),
  );
  router.handle(messageRoutes.listMessageChanges, ({ viewer, params, query }) =>
    listMessageChanges(context, viewer, params.id, query.since),
  );
  router.handle(messageRoutes.searchMessages, ({ viewer, params, query }) =>
    searchMessages(context, viewer, params.id, query),
  );
  router.handle(messageRoutes.listPinnedMessages, ({ viewer, params, query }) =>
    listPinnedMessages(context, viewer, params.id, query.cursor),
  );
  router.handle(messageRoutes.getMessage, ({ viewer, params }) =>
    getMessage(context, viewer, params.id),
  );
  router.handle(messageRoutes.editMessage, ({ viewer, params, body }) =>
    editMessage(context, viewer, params.id, body),
  );
  router.handle(messageRoutes.deleteMessage, ({ viewer, params }) =>
    deleteMessage(context, viewer, params.id),
  );
  router.handle(messageRoutes.retractMessage, ({ viewer, body }) =>
    retractMessage(context, viewer, body.idempotencyKey),
  );
  router.handle(messageRoutes.setReaction, ({ viewer, params, body }) =>
    setReaction(context, viewer, params.id, body.emoji),
  );
  router.handle(messageRoutes.setMessagePinned, ({ viewer, params, body }) =>
    setMessagePinned(context, viewer, params.id, body.isPinned),
  );
}
