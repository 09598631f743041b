import { authRoutes, getErrorMessage, userRoutes } from '@derkenar/contract';
import * as Sentry from '@sentry/react-native';
import { screen, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { createCurrentUser } from '../testing/currentUser';
import { fillField, pressControl } from '../testing/interactions';
import { renderApp } from '../testing/renderApp';
import { createScriptedApi } from '../testing/scriptedApi';
import { Button } from './components/ui/Button';
import { useSideMenu } from './context/SideMenuContext';
import { blackColors } from './theme/colors';

const mockFeedScreen = jest.fn();
jest.mock('./screens/feed/FeedScreen', () => ({ FeedScreen: () => mockFeedScreen() }));
jest.mock('./screens/book/BookDetailScreen', () => ({
  BookDetailScreen() {
    throw new Error('Render failure');
  },
}));

const user = createCurrentUser({ shelfCounts: { read: 1200, reading: 3, want: 31 } });

function MenuButtonScreen() {
  return <Button label="Menüyü aç" onPress={useSideMenu().openSideMenu} />;
}

async function openSettings() {
  const environment = await renderApp({ user });
  await pressControl('Menüyü aç');
  await pressControl('Ayarlar');
  return environment;
}

beforeEach(() => {
  mockFeedScreen.mockImplementation(MenuButtonScreen);
  jest.mocked(getLocales).mockReturnValue([{ languageCode: 'tr' }]);
});

test.each([
  [['en', 'tr'], 'Send sign-in code'],
  [['de', 'en'], 'Giriş kodu gönder'],
])('selects the language for device languages %j', async (languageCodes, expectedLabel) => {
  jest.mocked(getLocales).mockReturnValue(languageCodes.map(languageCode => ({ languageCode })));
  await renderApp();
  expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('ends the session with a toast after a 401', async () => {
  const api = createScriptedApi();
  api.replyWithError(userRoutes.getCurrentUser, 'unauthorized');
  await renderApp({ api, user });
  await screen.findByLabelText('E-posta adresin');
  expect(screen.getByText(getErrorMessage('unauthorized', 'tr'))).toBeOnTheScreen();
  expect(jest.mocked(Sentry.setUser).mock.calls.slice(-2)).toEqual([[{ id: user.id }], [null]]);
});

test('mounts the side menu only while it is open, and signs out offline', async () => {
  await renderApp({ user });
  await pressControl('Menüyü aç');
  expect(await screen.findByRole('button', { name: /Kitaplığım/ })).toHaveTextContent(/1\.234/);
  await pressControl('Menüyü kapat');
  await waitFor(() =>
    expect(screen.queryByText('Ayarlar', { includeHiddenElements: true })).toBeNull(),
  );

  await pressControl('Menüyü aç');
  await pressControl('Çıkış yap');
  await screen.findByText('Çıkış yapılsın mı?');
  await pressControl('Çıkış yap');
  expect(await screen.findByLabelText('E-posta adresin')).toBeOnTheScreen();
});

test('sends a language change to the server, and restores the preferences after a restart', async () => {
  const { api, platform } = await openSettings();
  api.reply(userRoutes.updateSettings, { ...user, locale: 'en' });
  await pressControl(/Tema/);
  await pressControl('Koyu', 'radio');
  await pressControl(/Tam siyah/, 'switch');
  await pressControl(/Dil/);
  await pressControl('English', 'radio');
  await waitFor(() =>
    expect(api.getRequests(userRoutes.updateSettings)).toMatchObject([
      { body: { locale: 'en' }, headers: { 'Accept-Language': 'en' } },
    ]),
  );

  await screen.unmountAsync();
  await renderApp({ platform });
  await pressControl('Menüyü aç');
  expect(await screen.findByRole('switch', { name: 'Dark theme' })).toBeChecked();
  await pressControl('Dark theme', 'switch');
  await pressControl('Dark theme', 'switch');
  expect(screen.getByText(`@${user.handle}`)).toHaveStyle({ color: blackColors.textSecondary });
});

test('asks before discarding profile changes, and not after saving them', async () => {
  const { api } = await openSettings();
  api.reply(userRoutes.saveProfile, { ...user, bio: 'Vapurda okurum.' });
  await pressControl(/Profili düzenle/);
  await fillField('Hakkında', 'Vapurda okurum.');
  await pressControl('Geri');
  await pressControl('Düzenlemeye dön');
  await pressControl('Kaydet');

  await screen.findByRole('button', { name: 'Cihazlar' });
  const [{ body }] = api.getRequests(userRoutes.saveProfile);
  expect(body).toMatchObject({ handle: user.handle, bio: 'Vapurda okurum.' });
  expect(body).not.toHaveProperty('avatarMediaId');
});

test('revokes another device and removes it from the list', async () => {
  const { api } = await openSettings();
  const currentDevice = {
    id: '1',
    deviceName: 'iPhone 17',
    createdAt: user.createdAt,
    lastUsedAt: user.createdAt,
    isCurrent: true,
  };
  const otherDevice = { ...currentDevice, id: '2', deviceName: 'Pixel 9', isCurrent: false };
  api.reply(authRoutes.listSessions, { items: [currentDevice, otherDevice], nextCursor: null });
  api.reply(authRoutes.revokeSession);
  await pressControl('Cihazlar');
  await pressControl('Oturumu kapat: Pixel 9');
  api.reply(authRoutes.listSessions, { items: [currentDevice], nextCursor: null });
  await pressControl('Oturumu kapat');

  await screen.findByText('Oturum kapatıldı.');
  await waitFor(() => expect(screen.queryByText('Pixel 9')).toBeNull());
  expect(api.getRequests(authRoutes.revokeSession)).toMatchObject([{ path: '/me/sessions/2' }]);
});

test('shows the crash screen after a render error, and restarts without the launch link', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderApp({ user, initialUrl: 'derkenar://books/7' });
  await screen.findByText('Beklenmedik bir sorun oldu');
  consoleError.mockRestore();

  await pressControl('Yeniden başlat');
  expect(await screen.findByRole('tab', { name: 'Akış' })).toBeSelected();
});
