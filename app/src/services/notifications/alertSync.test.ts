import { conversationRoutes, notificationRoutes, type Notification } from '@derkenar/contract';
import { AppState } from 'react-native';
import { createPage } from '../../../testing/contentFixtures';
import { createCurrentUser } from '../../../testing/currentUser';
import { createNotification } from '../../../testing/memoryNotifications';
import { createMemoryPlatform } from '../../../testing/memoryPlatform';
import { API_URL, createScriptedApi } from '../../../testing/scriptedApi';
import { savePreferences } from '../preferences';
import { createSession, deleteSession } from '../session/sessionStore';
import { setInboxVisible, syncAlerts } from './alertSync';

async function createDevice(initialItems: Notification[] = []) {
  const api = createScriptedApi();
  const platform = createMemoryPlatform();
  const signIn = (id: string) =>
    createSession(platform.secureStorage, {
      token: `token-${id}`,
      user: createCurrentUser({ id }),
    });
  function syncInbox(items: Notification[]) {
    api.reply(notificationRoutes.listNotifications, createPage(items));
    api.reply(notificationRoutes.getUnreadNotificationCount, {
      unreadCount: items.filter(item => !item.isRead).length,
    });
    return syncAlerts(API_URL, platform);
  }
  api.reply(conversationRoutes.getUnreadMessageCounts, {
    clubs: 0,
    direct: 0,
    requests: 0,
    conversations: [],
  });
  const session = await signIn('1');
  await syncInbox(initialItems);
  return { ...jest.mocked(platform.localNotifications), api, platform, session, signIn, syncInbox };
}

test('alerts once for each item that arrives after the first sync', async () => {
  const oldItem = createNotification({ id: '9' });
  const { syncInbox, showAlert, setBadgeCount } = await createDevice([oldItem]);
  const items = [createNotification({ id: '10', commentId: '8', excerpt: 'Katılıyorum' }), oldItem];
  await Promise.all([syncInbox(items), syncInbox(items)]);
  await syncInbox([oldItem]);
  await syncInbox(items);

  expect(showAlert.mock.calls.flat()).toMatchObject([
    {
      title: 'Ada gönderine yorum yaptı',
      body: 'Katılıyorum',
      data: {
        accountId: '1',
        target: { name: 'PostDetail', params: { postId: '7', commentId: '8' } },
      },
    },
  ]);
  expect(setBadgeCount).toHaveBeenLastCalledWith(2);
});

test("replaces a post's like alert, in the stored language", async () => {
  await savePreferences({ theme: 'system', locale: 'en' });
  const { syncInbox, showAlert } = await createDevice();
  await syncInbox([createNotification({ id: '10', type: 'like' }, ['Ada', 'Can'])]);
  await syncInbox([createNotification({ id: '11', type: 'like' }, ['Ece', 'Ada', 'Can'])]);
  expect(showAlert.mock.calls.flat()).toMatchObject([
    { id: 'inbox:like:7', title: 'Ada and Can liked your post' },
    { id: 'inbox:like:7', title: 'Ece, Ada and 1 other liked your post' },
  ]);
});

test('keeps a display name that looks like a placeholder as text', async () => {
  const { syncInbox, showAlert } = await createDevice();
  await syncInbox([createNotification({ type: 'like' }, ['{{second}}', '$& $t(common.back)'])]);
  expect(showAlert.mock.lastCall?.[0].title).toBe(
    '{{second}} ve $& $t(common.back) gönderini beğendi',
  );
});

test('never alerts for an item that was read, or arrived while the inbox was visible', async () => {
  const { syncInbox, showAlert, dismissAlerts } = await createDevice();
  setInboxVisible(true);
  await syncInbox([createNotification()]);
  setInboxVisible(false);
  await syncInbox([createNotification({ id: '11', isRead: true }), createNotification()]);

  expect(showAlert).not.toHaveBeenCalled();
  expect(['inbox:11', 'inbox:10', 'other:1'].filter(dismissAlerts.mock.lastCall![0])).toEqual([
    'inbox:11',
  ]);
});

test('alerts once for a message that arrives in the background, and dismisses it when read', async () => {
  const { api, syncInbox, showAlert, dismissAlerts, setBadgeCount } = await createDevice();
  async function syncMessages(currentState: 'active' | 'background', ...messageIds: string[]) {
    AppState.currentState = currentState;
    const conversations = messageIds.slice(-1).map(newestMessageId => ({
      id: '4',
      title: 'Ada',
      clubName: null,
      unreadCount: messageIds.length,
      newestMessageId,
    }));
    api.reply(conversationRoutes.getUnreadMessageCounts, {
      clubs: 0,
      direct: messageIds.length,
      requests: 1,
      conversations,
    });
    await syncInbox([]);
  }

  await syncMessages('active', '9');
  await syncMessages('background', '9');
  await syncMessages('background', '9', '10');
  await syncMessages('background', '9', '10');
  expect(showAlert.mock.calls.flat()).toMatchObject([
    {
      id: 'message:4',
      title: 'Ada',
      body: '2 yeni mesaj',
      data: { target: { name: 'Conversation', params: { conversationId: '4' } } },
    },
  ]);
  expect(setBadgeCount).toHaveBeenLastCalledWith(2);
  expect(dismissAlerts.mock.lastCall?.[0]('message:4')).toBe(false);

  await syncMessages('active');
  expect(dismissAlerts.mock.lastCall?.[0]('message:4')).toBe(true);
});

test('discards a response that arrives after another account signed in', async () => {
  const { api, platform, signIn, showAlert } = await createDevice();
  api.reply(notificationRoutes.listNotifications, async () => {
    await signIn('2');
    return createPage([createNotification()]);
  });
  await syncAlerts(API_URL, platform);
  expect(showAlert).not.toHaveBeenCalled();
});

test.each(['sign-out', 'revocation'])('clears alerts and the badge after %s', async cause => {
  const { api, platform, session, syncInbox, dismissAlerts, setBadgeCount } = await createDevice();
  await syncInbox([createNotification()]);
  if (cause === 'sign-out') await deleteSession(platform.secureStorage, session.userKey);
  else api.replyWithError(notificationRoutes.listNotifications, 'unauthorized');
  await syncAlerts(API_URL, platform);

  expect(dismissAlerts.mock.lastCall?.[0]('inbox:10')).toBe(true);
  expect(setBadgeCount).toHaveBeenLastCalledWith(0);
});

test('counts an event_reminder in the badge without a second alert', async () => {
  const { syncInbox, showAlert, setBadgeCount } = await createDevice();
  await syncInbox([createNotification({ type: 'event_reminder', postId: null, eventId: '5' }, [])]);
  expect(showAlert).not.toHaveBeenCalled();
  expect(setBadgeCount).toHaveBeenLastCalledWith(1);
});
