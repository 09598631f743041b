import path from 'node:path';
import { userRoutes } from '@derkenar/contract';
import { expect, test } from '../harness/fixtures';
import { REPOSITORY_DIRECTORY } from '../support/paths';
import {
  completeProfileSetup,
  openSideMenu,
  requestSignInCode,
  selectSideMenuItem,
  typeSignInCode,
} from './authSteps';

test('signs up with a mailed code, then refuses the same handle @acceptance', async ({
  openApp,
  createAccount,
  readSignInCode,
  server,
}) => {
  // Another test of this worker may have registered the handle.
  await server.runSql(`UPDATE users SET handle = 'eski_' || id WHERE handle = 'kitap_kurdu'`);
  const page = await openApp();
  await requestSignInCode(page, 'DENIZ.YILMAZ@EXAMPLE.COM ');
  await typeSignInCode(page, await readSignInCode('deniz.yilmaz@example.com'));
  await completeProfileSetup(page, 'kitap_kurdu');
  await expect(page.getByRole('tab', { name: 'Akış', selected: true })).toBeVisible();

  const secondPage = await openApp(await createAccount());
  await completeProfileSetup(secondPage, 'kitap_kurdu');
  await expect(secondPage.getByText('Bu kullanıcı adı alınmış.')).toBeInViewport();
  await expect(secondPage.getByRole('textbox', { name: 'Görünen ad' })).toHaveValue('Deniz Yılmaz');
  await expect(secondPage.getByRole('tab')).toHaveCount(0);
});

test('refuses a wrong code, and accepts the right one typed over it', async ({
  openApp,
  createReader,
  readSignInCode,
}) => {
  const { email } = await createReader();
  const page = await openApp();
  await requestSignInCode(page, email);
  const code = await readSignInCode(email);
  await typeSignInCode(page, code === '000000' ? '111111' : '000000');
  await expect(page.getByText('Kod yanlış ya da süresi dolmuş.')).toBeVisible();

  await typeSignInCode(page, code);
  await expect(page.getByRole('tab', { name: 'Akış' })).toBeVisible();
});

test('signs in through an OpenID provider, and only with a verified address', async ({
  openApp,
  createReader,
}) => {
  const reader = await createReader();
  const page = await openApp();
  async function signInWithProvider(isVerified: boolean) {
    const popupPromise = page.waitForEvent('popup');
    await page.getByRole('button', { name: 'OpenID ile devam et' }).click();
    const popup = await popupPromise;
    await popup.getByLabel('Email address').fill(reader.email);
    await popup.getByLabel('Mark as unverified').setChecked(!isVerified);
    await popup.getByRole('button', { name: 'Sign in' }).click({ noWaitAfter: true });
  }

  await signInWithProvider(false);
  await expect(page.getByText(/e-posta adresi doğrulanmamış/)).toBeVisible();
  await signInWithProvider(true);
  await expect(await openSideMenu(page)).toContainText(`@${reader.handle}`);
});

test('keeps a deep link through sign-in and profile setup, above the tabs', async ({
  openApp,
  createReader,
  readSignInCode,
}) => {
  const book = await (await createReader()).findBook('9789750719387');
  const page = await openApp(null, { path: `/open/books/${book.id}` });
  await requestSignInCode(page, 'deep.link@example.com');
  await typeSignInCode(page, await readSignInCode('deep.link@example.com'));
  await completeProfileSetup(page, 'deep_link');
  await expect(page.getByText('9789750719387')).toBeVisible();

  await page.getByRole('button', { name: 'Geri', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'Akış' })).toBeVisible();
});

test('keeps two readers signed in to two tabs of one browser', async ({
  openApp,
  createReader,
  readSignInCode,
}) => {
  const [firstReader, secondReader] = [await createReader(), await createReader()];
  const firstTab = await openApp(firstReader);
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/');
  await requestSignInCode(secondTab, secondReader.email);
  await typeSignInCode(secondTab, await readSignInCode(secondReader.email));
  await expect(await openSideMenu(secondTab)).toContainText(`@${secondReader.handle}`);

  await firstTab.reload();
  await expect(await openSideMenu(firstTab)).toContainText(`@${firstReader.handle}`);
});

test('signs out offline, removes the cached account and revokes the token on reconnect', async ({
  openApp,
  createReader,
  request,
}) => {
  const reader = await createReader();
  const headers = { authorization: `Bearer ${reader.token}` };
  const page = await openApp(reader);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await selectSideMenuItem(page, 'Çıkış yap');
  await expect.poll(readStorage).toContain('query-cache');

  await page.context().setOffline(true);
  await page
    .getByRole('dialog', { name: 'Çıkış yapılsın mı?' })
    .getByRole('button', { name: 'Çıkış yap' })
    .click();
  await expect(page.getByRole('button', { name: 'Giriş kodu gönder' })).toBeVisible();
  await expect.poll(readStorage).not.toContain(reader.handle);

  await page.context().setOffline(false);
  await expect.poll(async () => (await request.get('/me', { headers })).status()).toBe(401);
});

test('keeps the theme and language after a reload, and sets the language of email', async ({
  openApp,
  createReader,
}) => {
  const reader = await createReader();
  const page = await openApp(reader);
  await selectSideMenuItem(page, 'Ayarlar');
  await page.getByRole('button', { name: /^Tema/ }).click();
  await page.getByRole('radio', { name: 'Koyu' }).click();
  await page.getByRole('button', { name: /^Dil/ }).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await expect.poll(() => reader.call(userRoutes.getCurrentUser)).toMatchObject({ locale: 'en' });

  await page.reload();
  await expect(page.getByRole('button', { name: 'New post', exact: true })).toHaveCSS(
    'background-color',
    'rgb(234, 154, 101)',
  );
});

test('ends the session of a device that another device revoked', async ({
  openApp,
  createReader,
  readSignInCode,
}) => {
  const reader = await createReader();
  const revokedPage = await openApp(reader);
  const page = await openApp();
  await requestSignInCode(page, reader.email);
  await typeSignInCode(page, await readSignInCode(reader.email));
  await selectSideMenuItem(page, 'Ayarlar');
  await page.getByRole('button', { name: 'Cihazlar' }).click();
  await page.getByRole('button', { name: /^Oturumu kapat:/ }).click();
  await page.getByRole('button', { name: 'Oturumu kapat', exact: true }).click();
  await expect(page.getByText('Oturum kapatıldı.')).toBeVisible();

  await revokedPage.reload();
  await expect(revokedPage.getByText('Oturumun sona ermiş. Yeniden giriş yap.')).toBeVisible();
  await expect(revokedPage.getByRole('button', { name: 'Giriş kodu gönder' })).toBeVisible();
});

test('uploads an avatar in profile setup, and removes it in profile editing', async ({
  openApp,
  createAccount,
  request,
}) => {
  const account = await createAccount();
  const headers = { authorization: `Bearer ${account.token}` };
  const getProfile = async () => (await request.get('/me', { headers })).json();
  const page = await openApp(account);
  await page.getByRole('button', { name: 'Fotoğraf ekle' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Galeriden seç' }).click();
  await (await fileChooser).setFiles(path.join(REPOSITORY_DIRECTORY, 'app/assets/icon.png'));
  await expect(page.getByRole('button', { name: 'Fotoğrafı değiştir' })).toBeVisible();
  await completeProfileSetup(page, 'with_avatar');
  await selectSideMenuItem(page, 'Ayarlar');
  expect((await getProfile()).avatarUrl).toContain('/media/');

  await page.getByRole('button', { name: 'Profili düzenle' }).click();
  await page.getByRole('textbox', { name: 'Hakkında' }).fill('Vapurda okurum.');
  await page.getByRole('button', { name: 'Fotoğrafı değiştir' }).click();
  await page.getByRole('button', { name: 'Fotoğrafı kaldır' }).click();
  await page.getByRole('button', { name: 'Kaydet' }).click();
  await expect(page.getByRole('heading', { name: 'Ayarlar' })).toBeVisible();
  expect(await getProfile()).toMatchObject({ avatarUrl: null, bio: 'Vapurda okurum.' });
});
