import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import {
  compactMessage,
  getErrorMessage,
  MESSAGE_PAGE_SIZE,
  messageInputSchema,
  type ErrorCode,
  type Message,
  type MessageInput,
} from '@derkenar/contract';
import {
  createErrorReply,
  startFakeApi,
  type FakeReply,
  type RecordedRequest,
} from '@derkenar/dev-server/fakeApi/startFakeApi';
import { Server } from 'socket.io';

export const ACCOUNT_ID = '1';
export const CHANNEL_ID = '7';
export const CLUB_ID = '3';

/** `drop` closes the connection without storing. `storeAndHold` waits for `releaseAcknowledgements`. */
type SendOutcome = 'drop' | 'storeAndDrop' | 'storeAndHold' | { refusal: ErrorCode };

function createRefusal(code: ErrorCode) {
  return { ok: false, code, message: getErrorMessage(code, 'tr') };
}

/** One channel over Socket.IO and HTTP on loopback ports, with scripted failures. */
export async function startFakeSocketServer() {
  const messages: Message[] = [];
  const sendAttempts: MessageInput[] = [];
  const outcomes: SendOutcome[] = [];
  const heldAcknowledgements: (() => void)[] = [];
  const state = {
    sequence: 0,
    lastReadId: '0',
    unreadCount: 0,
    isMember: true,
    isDelivering: true,
    isAccepting: true,
  };
  const httpServer = createServer().listen(0, '127.0.0.1');
  const io = new Server(httpServer, {
    transports: ['websocket'],
    allowRequest: (_request, callback) => callback(null, state.isAccepting),
  });
  await once(httpServer, 'listening');

  function emitEvent(name: string, payload: unknown) {
    if (state.isDelivering) io.emit(name, payload);
  }

  function addMessage(text: string, fields: Partial<Message> = {}) {
    const senderId = fields.senderId ?? '2';
    const quoted = messages.find(({ id }) => id === fields.replyToId);
    const message: Message = {
      id: String(messages.length + 2),
      sequence: (state.sequence += 1),
      conversationId: CHANNEL_ID,
      clubId: CLUB_ID,
      senderId,
      sender: {
        id: senderId,
        handle: 'okur',
        displayName: 'Okur',
        avatarUrl: null,
        status: 'active',
      },
      text,
      status: 'visible',
      sentAt: new Date().toISOString(),
      attachment: null,
      photo: null,
      photoUrl: null,
      sharedPostId: null,
      sharedBook: null,
      replyToId: null,
      replyTo: quoted ? { ...quoted } : null,
      reactions: [],
      isPinned: false,
      isBlocked: false,
      editedAt: null,
      idempotencyKey: null,
      ...fields,
    };
    messages.push(message);
    emitEvent('message:new', compactMessage(message));
    return message;
  }

  function changeMessage(message: Message, fields: Partial<Message>) {
    Object.assign(message, fields, { sequence: (state.sequence += 1) });
    emitEvent('conversation:changed', { channelId: CHANNEL_ID });
    return message;
  }

  function listMessages({ before = 'Infinity', after }: Record<string, string>) {
    const rows = after
      ? messages.filter(({ id }) => Number(id) > Number(after))
      : messages.filter(({ id }) => Number(id) < Number(before)).reverse();
    const items = rows.slice(0, MESSAGE_PAGE_SIZE);
    return { items, nextCursor: rows.length > items.length ? items.at(-1)!.id : null };
  }

  function listChanges(since: number) {
    const rows = messages
      .filter(({ sequence }) => sequence > since)
      .sort((left, right) => left.sequence - right.sequence);
    const items = rows.slice(0, MESSAGE_PAGE_SIZE);
    const hasMore = rows.length > items.length;
    return { items, hasMore, sequence: hasMore ? items.at(-1)!.sequence : state.sequence };
  }

  function applyRequest(request: RecordedRequest): FakeReply {
    const [method, path = '', search] = request.line.split(/[ ?]/);
    const query = Object.fromEntries(new URLSearchParams(search));
    const body = request.body as Partial<Message>;
    const createReply = (data: unknown) => ({ status: 200, body: structuredClone(data) });
    if (!state.isMember) return createErrorReply('not_found');
    if (path === '/media') return createReply({ id: '900' });
    if (path === '/messages/retract') {
      const message = messages.find(item => item.idempotencyKey === body.idempotencyKey);
      if (message) changeMessage(message, { status: 'deleted', text: '' });
      return { status: 204 };
    }
    if (method === 'PATCH')
      return createReply(
        changeMessage(
          messages.find(({ id }) => path === `/messages/${id}`)!,
          body,
        ),
      );
    if (path.endsWith('/messages')) return createReply(listMessages(query));
    if (path.endsWith('/changes')) return createReply(listChanges(Number(query.since)));
    return createReply({ ...state, id: CHANNEL_ID, club: { id: CLUB_ID }, otherUser: null });
  }

  io.use(({ handshake }, next) =>
    next(handshake.auth.token === `token-${ACCOUNT_ID}` ? undefined : new Error('unauthorized')),
  );
  io.on('connection', socket => {
    socket.on('join', (_payload, acknowledge) =>
      acknowledge(state.isMember ? { ok: true } : createRefusal('forbidden')),
    );
    socket.on('message:send', (payload, acknowledge) => {
      const input = messageInputSchema.parse(payload);
      const { text, idempotencyKey } = input;
      sendAttempts.push(input);
      const outcome = state.isMember ? outcomes.shift() : ({ refusal: 'forbidden' } as const);
      if (typeof outcome === 'object') return acknowledge(createRefusal(outcome.refusal));
      if (outcome === 'drop') return socket.conn.close();
      const data = structuredClone(
        messages.find(message => message.idempotencyKey === idempotencyKey) ??
          addMessage(text, { senderId: ACCOUNT_ID, idempotencyKey }),
      );
      if (outcome === 'storeAndDrop') socket.conn.close();
      else if (outcome === 'storeAndHold')
        heldAcknowledgements.push(() => acknowledge({ ok: true, data }));
      else acknowledge({ ok: true, data });
    });
  });
  const api = await startFakeApi(applyRequest);

  return {
    api,
    socketUrl: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    state,
    messages,
    sendAttempts,
    addMessage,
    changeMessage,
    applyRequest,
    emitEvent,
    listTexts: () => messages.map(message => message.text),
    addMessages: (count: number) =>
      Array.from({ length: count }, () => addMessage(`mesaj ${messages.length}`)),
    /** Scripts the next `message:send` events, in order. */
    queueOutcomes: (...nextOutcomes: SendOutcome[]) => outcomes.push(...nextOutcomes),
    releaseAcknowledgements: () =>
      heldAcknowledgements.splice(0).forEach(acknowledge => acknowledge()),
    dropConnections: () => io.sockets.sockets.forEach(socket => socket.conn.close()),
    close: async () => void (await Promise.all([io.close(), api.close()])),
  };
}
