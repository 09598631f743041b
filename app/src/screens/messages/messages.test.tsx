import {
  conversationRoutes,
  messageRoutes,
  moderationRoutes,
  type ConversationDetail,
  type Message,
} from '@derkenar/contract';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createPage } from '../../../testing/contentFixtures';
import { createCurrentUser } from '../../../testing/currentUser';
import { getFakeSocket } from '../../../testing/fakeSocket';
import { pressControl } from '../../../testing/interactions';
import { renderApp } from '../../../testing/renderApp';
import { createScriptedApi } from '../../../testing/scriptedApi';

const sender = createCurrentUser({ id: '2', displayName: 'Ada' });
const message: Message = {
  id: '10',
  conversationId: '4',
  clubId: '3',
  sequence: 1,
  sender,
  senderId: sender.id,
  text: 'Cumartesi buluşuyoruz',
  status: 'visible',
  sentAt: '2025-03-01T10:00:00.000Z',
  attachment: null,
  photo: null,
  photoUrl: null,
  sharedPostId: null,
  sharedBook: null,
  replyToId: null,
  replyTo: null,
  reactions: [],
  isPinned: false,
  isBlocked: false,
  editedAt: null,
  idempotencyKey: null,
};

/** Opens a channel by a tap on its alert. */
async function openChannel(fields: Partial<ConversationDetail>, listedMessage = message) {
  const api = createScriptedApi();
  api.reply(conversationRoutes.getConversation, {
    id: '4',
    name: 'duyurular',
    club: { id: '3', name: 'Moda', memberCount: 2 },
    otherUser: null,
    request: null,
    writeRestriction: null,
    isAdmin: false,
    isAnnouncement: false,
    isMuted: false,
    unreadCount: 0,
    lastReadId: '9',
    otherLastReadId: null,
    sequence: 1,
    ...fields,
  });
  api.reply(messageRoutes.listMessages, createPage([listedMessage]));
  api.reply(messageRoutes.listMessageChanges, { items: [], sequence: 1, hasMore: false });
  api.reply(messageRoutes.getMessage, message);
  const user = createCurrentUser();
  const { platform } = await renderApp({ api, user });
  const subscribeToTaps = jest.mocked(platform.localNotifications.subscribeToTaps);
  await waitFor(() => expect(subscribeToTaps).toHaveBeenCalled());
  const emitWithAck = jest.fn(async () => ({ ok: true }));
  Object.assign(getFakeSocket(), { connected: true, timeout: () => ({ emitWithAck }) });
  const target = { name: 'Conversation', params: { conversationId: '4' } };
  await act(async () => subscribeToTaps.mock.lastCall?.[0]({ accountId: user.id, target }));
  await screen.findByTestId('message');
  return { api, emitWithAck };
}

test('shows a notice in place of the input in an announcement channel, and reports it read', async () => {
  AppState.currentState = 'active';
  const { emitWithAck } = await openChannel({ writeRestriction: 'announcement' });
  expect(screen.getByText('Bu duyuru kanalına yalnızca yöneticiler yazabilir.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Mesaj')).toBeNull();
  await waitFor(() =>
    expect(emitWithAck).toHaveBeenCalledWith('read', { channelId: '4', messageId: '10' }),
  );
});

test.each([true, false])(
  'tells an admin whether a message notifies the members, with isAnnouncement: %s',
  async isAnnouncement => {
    await openChannel({ isAdmin: true, isAnnouncement });
    expect(screen.getByLabelText('Mesaj')).toBeOnTheScreen();
    const notice = screen.queryByText('Buradaki her mesaj üyelere bildirilir.');
    expect(notice !== null).toBe(isAnnouncement);
  },
);

test('reports nothing read until the app is active', async () => {
  AppState.currentState = 'background';
  const addEventListener = jest.mocked(AppState.addEventListener);
  const { emitWithAck } = await openChannel({});
  // Exceeds the list's minimum view time.
  await act(() => new Promise(resolve => setTimeout(resolve, 400)));
  expect(emitWithAck).not.toHaveBeenCalled();

  AppState.currentState = 'active';
  await act(async () => addEventListener.mock.lastCall?.[1]('active'));
  await waitFor(() =>
    expect(emitWithAck).toHaveBeenCalledWith('read', { channelId: '4', messageId: '10' }),
  );
});

test('a read position renders no row, and a receipt only the rows that it covers', async () => {
  const user = createCurrentUser();
  await openChannel({ club: null, name: null, otherUser: sender });
  const receiveEvent = (name: string, payload: object) =>
    act(async () => getFakeSocket().receive(name, payload));
  // A row's element gets new props at each render.
  const getFirstRowProps = () => screen.getAllByTestId('message')[0].props;
  const initialProps = getFirstRowProps();

  await receiveEvent('message:new', {
    ...message,
    id: '11',
    sequence: 2,
    sender: user,
    senderId: user.id,
  });
  await screen.findByRole('button', { name: /Gönderildi/ });
  for (const { id: userId } of [user, sender])
    await receiveEvent('read', { channelId: '4', messageId: '11', userId });
  await screen.findByRole('button', { name: /Okundu/ });
  expect(getFirstRowProps() === initialProps).toBe(true);
});

test('explains a message that is refused with forbidden', async () => {
  const { emitWithAck } = await openChannel({});
  emitWithAck.mockResolvedValue({
    ok: false,
    code: 'forbidden',
    message: 'Bunu yapmaya yetkin yok.',
  });
  await fireEventAsync.changeText(screen.getByLabelText('Mesaj'), 'Ben de geliyorum');
  await pressControl('Gönder');
  expect(
    await screen.findByText('Mesajın gönderilemedi. Artık bu sohbete yazamıyorsun.'),
  ).toBeOnTheScreen();
});

test("lets an admin open a blocked member's message", async () => {
  await openChannel({ isAdmin: true }, { ...message, text: '', isBlocked: true });
  expect(screen.queryByText(message.text)).toBeNull();
  await pressControl('Göster');
  expect(await screen.findByText(message.text)).toBeOnTheScreen();
});

/** Runs the action that a screen reader lists as `label` on the button named `name`. */
async function runAccessibilityAction(name: RegExp, label: string) {
  const button = await screen.findByRole('button', { name });
  const action = button.props.accessibilityActions.find(candidate => candidate.label === label);
  await fireEventAsync(button, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
}

test('gives a screen reader the swipe and the long press of a message', async () => {
  await openChannel({});
  await runAccessibilityAction(/Mesaj seçenekleri/, 'Yanıtla');
  expect(screen.getByRole('button', { name: 'Yanıtlamaktan vazgeç' })).toBeOnTheScreen();
  await pressControl(/Mesaj seçenekleri/);
  expect(screen.getByRole('button', { name: 'Kopyala' })).toBeOnTheScreen();
});

test('gives a screen reader the long press of a conversation, and stays on the list after a deletion', async () => {
  const api = createScriptedApi();
  api.reply(
    conversationRoutes.listConversations,
    createPage([
      { id: '4', unreadCount: 0, isMuted: false, otherUser: sender, lastMessage: message },
    ]),
  );
  api.reply(conversationRoutes.clearConversation);
  await renderApp({ api, user: createCurrentUser() });
  await pressControl('Mesajlar', 'tab');
  await runAccessibilityAction(/Ada/, 'Sohbet seçenekleri');
  api.reply(conversationRoutes.listConversations, createPage([]));
  await pressControl('Sohbeti sil');
  await pressControl('Sil');
  expect(await screen.findByText('Henüz mesajın yok')).toBeOnTheScreen();
  expect(api.getRequests(conversationRoutes.clearConversation)).toMatchObject([
    { path: '/conversations/4' },
  ]);
});

test('reports the last message of a request', async () => {
  const { api } = await openChannel({
    club: null,
    name: null,
    otherUser: sender,
    request: 'received',
  });
  api.reply(moderationRoutes.createReport);
  await pressControl('Şikâyet et');
  await pressControl(/^Spam/, 'radio');
  await pressControl('Şikâyeti gönder');
  await screen.findByText('Şikâyetini aldık');
  expect(api.getRequests(moderationRoutes.createReport)).toMatchObject([
    { body: { targetType: 'message', targetId: message.id } },
  ]);
});
