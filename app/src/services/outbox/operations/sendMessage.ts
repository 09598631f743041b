import { clientEvents, messageInputSchema, messageRoutes, messageSchema } from '@derkenar/contract';
import { z } from 'zod';
import { chatKeys, receiveMessage, removeSentMessage } from '../../cache/chatCache';
import { isSameMark, spoilerMarkSchema, toSpoilerInput } from '../../spoilerMark';
import { defineOperation } from '../operation';
import { queuedPhotosSchema, sendWithPhotos } from './queuedPhotos';

// An entry that an earlier app version stored can lack `isSpoiler` and `spoiler`.
const quoteSchema = messageSchema.shape.replyTo.unwrap().extend({
  isSpoiler: z.boolean().default(false),
  spoiler: messageSchema.shape.spoiler.default(null),
});

export const sendMessage = defineOperation({
  payloadSchema: messageSchema
    .pick({ conversationId: true, sharedPostId: true, sharedBook: true })
    .extend({
      text: messageInputSchema.shape.text,
      photos: queuedPhotosSchema.max(1),
      replyTo: quoteSchema.nullable(),
      spoilerMark: spoilerMarkSchema.nullish(),
    }),
  getOrderingKey: ({ conversationId }) => `conversation:${conversationId}`,
  listFilePaths: ({ photos }) => photos.map(photo => photo.path),
  send: async ({ payload, idempotencyKey, isAmended }, context) => {
    const { conversationId, text, sharedPostId, sharedBook, replyTo } = payload;
    const message = await sendWithPhotos(payload, context, ([mediaId]) =>
      context.emitEvent(clientEvents.sendMessage, {
        channelId: conversationId,
        idempotencyKey,
        text,
        mediaId,
        sharedPostId,
        sharedBookId: sharedBook?.id,
        replyToId: replyTo?.id,
        ...toSpoilerInput(payload.spoilerMark),
      }),
    );
    if (!isAmended || message.text === text) return message;
    return context.apiClient.call(messageRoutes.editMessage, {
      params: { id: message.id },
      body: { text },
    });
  },
  draft: {
    canAmend: (oldPayload, { text, spoilerMark }) =>
      text !== '' && isSameMark(oldPayload.spoilerMark, spoilerMark),
    removeStoredCopy: removeSentMessage,
    retract: (idempotencyKey, _payload, apiClient) =>
      apiClient.call(messageRoutes.retractMessage, { body: { idempotencyKey } }),
  },
  getOptimisticUpdates: () => [],
  getResultUpdates: message => [receiveMessage(message)],
  // A refusal can mean that the viewer lost access, which the conversation's 404 confirms.
  getStaleKeys: ({ conversationId }, _context, isRefused) =>
    isRefused ? [chatKeys.detail(conversationId)] : [],
});
