import { randomUUID } from 'node:crypto';
import { setMessagePinned, setReaction } from '@derkenar/server/domains/messages/changeMessage';
import { openConversation } from '@derkenar/server/domains/messages/conversations/direct';
import { markRead } from '@derkenar/server/domains/messages/conversations/state';
import { sendMessage } from '@derkenar/server/domains/messages/sendMessage';
import type { SampleConversation, SampleMessage } from './sampleData';
import { getRequired, type SeedState } from './seedState';
import type { TimelineEvent } from './timeline';

/** A sender has read everything up to their own message, and nothing after it. */
export function listMessageEvents(
  { context, viewersByHandle }: SeedState,
  messages: SampleMessage[],
  getChannelId: () => string | Promise<string>,
): TimelineEvent[] {
  const messageIds: string[] = [];
  return messages.map(({ handle, minutesAgo, text, replyToIndex, isPinned, reactions }, index) => ({
    minutesAgo,
    async run() {
      const sender = getRequired(viewersByHandle, handle);
      const channelId = await getChannelId();
      const { id } = await sendMessage(context, sender, {
        channelId,
        idempotencyKey: randomUUID(),
        text,
        replyToId: replyToIndex === undefined ? null : messageIds[replyToIndex],
      });
      messageIds[index] = id;
      await markRead(context, sender, { channelId, messageId: id });
      if (isPinned) await setMessagePinned(context, sender, id, true);
      for (const [reactorHandle, emoji] of Object.entries(reactions)) {
        await setReaction(context, getRequired(viewersByHandle, reactorHandle), id, emoji);
      }
    },
  }));
}

export function listConversationEvents(
  state: SeedState,
  { handles, messages }: SampleConversation,
): TimelineEvent[] {
  return listMessageEvents(state, messages, async () => {
    const viewer = getRequired(state.viewersByHandle, handles[0]);
    const otherUser = getRequired(state.viewersByHandle, handles[1]);
    return (await openConversation(state.context, viewer, otherUser.id)).id;
  });
}
