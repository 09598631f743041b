import { clientEvents } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import { RequestError } from '../../core/errors';
import { ConversationNotFoundError, getConversationAccess } from './access';
import { createTypingHandler, markRead } from './conversations/state';
import { sendMessage } from './sendMessage';

function rethrowForSocket(error: unknown): never {
  throw error instanceof ConversationNotFoundError ? new RequestError('forbidden') : error;
}

export function registerChatEvents(context: ServerContext): void {
  const { handle, handleUnverified } = context.realtime;
  const forwardTyping = createTypingHandler(context);
  handle(clientEvents.join, async (viewer, { channelId }) => {
    await getConversationAccess(context.database, viewer, channelId).catch(rethrowForSocket);
  });
  handle(clientEvents.typing, (viewer, { channelId }) =>
    forwardTyping(viewer, channelId).catch(rethrowForSocket),
  );
  handle(clientEvents.read, (viewer, payload) =>
    markRead(context, viewer, payload).catch(rethrowForSocket),
  );
  handleUnverified(clientEvents.sendMessage, (sender, payload) =>
    sendMessage(context, sender, payload).catch(rethrowForSocket),
  );
}
