import { clientEvents, conversationRoutes, mediaRoutes, messageRoutes } from '@derkenar/contract';
import { randomUUID } from 'node:crypto';
import { storeMessage } from '../clubs';
import { uploadPhoto } from '../photos';
import { forAdmins, forMembers, whenBlocked, type AccessRow, type Scenario } from './scenario';

async function createChannelMessage({ server, owner, getClub }: Scenario, mediaId?: string) {
  return storeMessage(server, owner, (await getClub()).channelId, { text: 'Merhaba', mediaId });
}

function prepareChannelRequest(body?: object): AccessRow['prepare'] {
  return async ({ getClub }) => ({ params: { id: (await getClub()).channelId }, body });
}

function prepareMessageRequest(body?: object): AccessRow['prepare'] {
  return async scenario => ({ params: await createChannelMessage(scenario), body });
}

async function markPinnedMessage(scenario: Scenario) {
  const message = await createChannelMessage(scenario);
  await scenario.owner.call(messageRoutes.setMessagePinned, {
    params: message,
    body: { isPinned: true },
  });
  return {
    params: { id: message.conversationId },
    query: { since: 0, q: message.text },
    marker: message.text,
  };
}

async function buildEventPayload(scenario: Scenario) {
  const { id, conversationId } = await createChannelMessage(scenario);
  return {
    body: { channelId: conversationId, messageId: id, idempotencyKey: randomUUID(), text: 'Selam' },
  };
}

/** The owner writes to the viewer, or for the kind `owner` to a third reader. */
async function createRequest({ server, owner, viewer }: Scenario) {
  const recipient = owner === viewer ? await server.createReader() : viewer;
  const { id } = await owner.call(conversationRoutes.openConversation, {
    body: { userId: recipient.id },
  });
  await storeMessage(server, owner, id);
  return { params: { id } };
}

const readsMessages = forMembers(404, { blockedMember: 'filtered' });
const writesOverSocket = forMembers(403, { suspendedAdmin: 403 });

export const rows: AccessRow[] = [
  {
    route: conversationRoutes.listChannels,
    prepare: async scenario => ({
      marker: (await createChannelMessage(scenario)).text,
      params: await scenario.getClub(),
    }),
    ...forMembers(403, { blockedMember: 'filtered' }),
  },
  {
    route: conversationRoutes.createChannel,
    prepare: async ({ getClub }) => ({ params: await getClub(), body: { name: 'şiir' } }),
    ...forAdmins(),
  },
  {
    route: conversationRoutes.updateChannel,
    prepare: prepareChannelRequest({ name: 'şiir' }),
    ...forMembers(404, { member: 403, blockedMember: 403, suspendedAdmin: 403 }),
  },
  {
    route: conversationRoutes.getConversation,
    prepare: prepareChannelRequest(),
    ...forMembers(404),
  },
  {
    route: conversationRoutes.setConversationMuted,
    prepare: prepareChannelRequest({ isMuted: true }),
    ...forMembers(404),
  },
  {
    route: conversationRoutes.openConversation,
    prepare: async ({ owner }) => ({ body: { userId: owner.id } }),
    outcomes: { ...whenBlocked(404), owner: 422, suspended: 403 },
  },
  {
    route: conversationRoutes.listConversations,
    prepare: async scenario => ({
      query: { inbox: 'requests' },
      marker: (await createRequest(scenario)).params.id,
    }),
    outcomes: { ...whenBlocked('filtered'), owner: 'filtered', followerOfPrivateOwner: 'filtered' },
  },
  {
    route: conversationRoutes.acceptConversation,
    prepare: createRequest,
    outcomes: whenBlocked(404),
  },
  {
    route: conversationRoutes.clearConversation,
    prepare: createRequest,
    outcomes: whenBlocked(404),
  },
  { route: conversationRoutes.getUnreadMessageCounts },
  {
    route: messageRoutes.retractMessage,
    prepare: async () => ({ body: { idempotencyKey: randomUUID() } }),
  },

  {
    route: messageRoutes.listMessages,
    prepare: scenario => createRequest({ ...scenario, viewer: scenario.owner }),
    otherwise: 404,
    outcomes: { owner: 'ok' },
  },
  { route: messageRoutes.listMessages, prepare: markPinnedMessage, ...readsMessages },
  { route: messageRoutes.listMessageChanges, prepare: markPinnedMessage, ...readsMessages },
  { route: messageRoutes.searchMessages, prepare: markPinnedMessage, ...readsMessages },
  { route: messageRoutes.listPinnedMessages, prepare: markPinnedMessage, ...readsMessages },
  {
    route: messageRoutes.getMessage,
    prepare: prepareMessageRequest(),
    ...forMembers(404, { blockedMember: 404 }),
  },
  {
    route: messageRoutes.editMessage,
    prepare: prepareMessageRequest({ text: 'Yeni' }),
    ...forMembers(404, { member: 403, admin: 403, suspendedAdmin: 403, blockedMember: 404 }),
  },
  {
    route: messageRoutes.deleteMessage,
    prepare: prepareMessageRequest(),
    ...forMembers(404, { member: 403, blockedMember: 404 }),
  },
  {
    route: messageRoutes.setReaction,
    prepare: prepareMessageRequest({ emoji: '👍' }),
    ...forMembers(404, { suspendedAdmin: 403, blockedMember: 404 }),
  },
  {
    route: messageRoutes.setMessagePinned,
    prepare: prepareMessageRequest({ isPinned: true }),
    ...forMembers(404, { member: 403, suspendedAdmin: 403, blockedMember: 404 }),
  },
  {
    route: mediaRoutes.getPhoto,
    prepare: async scenario => ({
      params: (await createChannelMessage(scenario, (await uploadPhoto(scenario.owner)).id)).photo,
    }),
    ...forMembers(404, { blockedMember: 404 }),
  },

  { route: clientEvents.join, prepare: buildEventPayload, ...forMembers(403) },
  { route: clientEvents.read, prepare: buildEventPayload, ...forMembers(403) },
  { route: clientEvents.typing, prepare: buildEventPayload, ...writesOverSocket },
  { route: clientEvents.sendMessage, prepare: buildEventPayload, ...writesOverSocket },
];
