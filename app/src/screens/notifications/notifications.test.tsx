import { notificationRoutes, postRoutes, type Notification } from '@derkenar/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createPage, createPost } from '../../../testing/contentFixtures';
import { createCurrentUser } from '../../../testing/currentUser';
import { getFakeSocket } from '../../../testing/fakeSocket';
import { pressControl } from '../../../testing/interactions';
import { createNotification } from '../../../testing/memoryNotifications';
import { createMemoryPlatform } from '../../../testing/memoryPlatform';
import { renderApp } from '../../../testing/renderApp';
import { createScriptedApi } from '../../../testing/scriptedApi';

const mockOpenPost = jest.fn((_params: unknown) => null);
jest.mock('../post/PostDetailScreen', () => ({
  PostDetailScreen: ({ route }) => mockOpenPost(route.params),
}));

const user = createCurrentUser();

async function startApp(
  items: Notification[],
  platform = createMemoryPlatform(),
  api = createScriptedApi(),
) {
  const countUnread = () => ({ unreadCount: items.filter(item => !item.isRead).length });
  api.reply(notificationRoutes.listNotifications, () =>
    createPage(items.map(item => ({ ...item }))),
  );
  api.reply(notificationRoutes.getUnreadNotificationCount, countUnread);
  api.reply(notificationRoutes.markNotificationsRead, () => {
    items.forEach(item => (item.isRead = true));
    return countUnread();
  });
  api.reply(notificationRoutes.getNotificationSettings, {
    disabledTypes: ['follow'],
    isEmailSummaryEnabled: true,
  });
  return renderApp({ api, platform, user });
}

beforeEach(() => mockOpenPost.mockClear());

test('marks the inbox read, keeps its highlight, and opens an item', async () => {
  const { api } = await startApp([
    createNotification({ id: '11', type: 'like', actorCount: 1202 }, ['Ada', 'Can', 'Ece']),
    createNotification({ commentId: '8', isRead: true }),
  ]);
  await pressControl('Bildirimler, 1 yeni');
  await waitFor(() =>
    expect(api.getRequests(notificationRoutes.markNotificationsRead)).toMatchObject([
      { body: { upToId: '11' } },
    ]),
  );
  await act(async () => getFakeSocket().receive('notifications:changed'));
  expect(
    screen.getByRole('button', { name: 'Ada, Can ve 1.200 kişi daha gönderini beğendi' }),
  ).toContainElement(screen.getByLabelText('Yeni'));

  await pressControl(/^Ada gönderine yorum yaptı/);
  expect(mockOpenPost).toHaveBeenLastCalledWith({ postId: '7', commentId: '8' });
});

test('updates the counts in the feed from an unread notification of the post', async () => {
  const api = createScriptedApi();
  const post = createPost({ id: '7', likeCount: 0 });
  api.reply(postRoutes.getFeed, createPage([post]));
  api.reply(postRoutes.getPost, { ...post, likeCount: 1 });
  await startApp([createNotification({ type: 'like' })], undefined, api);
  await screen.findByText(post.text);
  await pressControl('Bildirimler, 1 yeni');
  await waitFor(() => expect(api.getRequests(postRoutes.getPost)).toHaveLength(1));
  expect(
    await screen.findByLabelText('Beğen, 1 beğeni', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test.each([
  ['own', user.id, [{ postId: '7' }]],
  ['another', '999', undefined],
])(
  'handles the alert of %s account that started the app',
  async (_owner, accountId, expectedCall) => {
    const platform = createMemoryPlatform();
    const subscribeToTaps = jest.mocked(platform.localNotifications.subscribeToTaps);
    subscribeToTaps.mockImplementationOnce(listener => {
      listener({ accountId, target: { name: 'PostDetail', params: { postId: '7' } } });
      return () => undefined;
    });
    await startApp([], platform);
    await waitFor(() => expect(subscribeToTaps).toHaveBeenCalled());
    await waitFor(() => expect(mockOpenPost.mock.lastCall).toEqual(expectedCall));
  },
);

test('rolls back a setting that was not saved, and leads a denied permission to the system', async () => {
  const { api, platform } = await startApp([createNotification()]);
  const localNotifications = jest.mocked(platform.localNotifications);
  localNotifications.getPermission.mockResolvedValue('denied');
  api.replyWithError(notificationRoutes.updateNotificationSettings, 'service_unavailable');
  await pressControl('Bildirimler, 1 yeni');
  await pressControl('Bildirim ayarları');
  await pressControl('Beğeniler', 'switch');

  await screen.findByRole('switch', { name: 'Beğeniler', checked: true });
  expect(api.getRequests(notificationRoutes.updateNotificationSettings)).toMatchObject([
    { body: { disabledTypes: ['follow', 'like'] } },
  ]);
  await pressControl(/Telefon bildirimleri/);
  expect(localNotifications.openSystemSettings).toHaveBeenCalledTimes(1);
  expect(localNotifications.requestPermission).not.toHaveBeenCalled();
});
