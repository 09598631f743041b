import {
  fillProfileSetup,
  openSideMenu,
  requestSignInCode,
  typeSignInCode,
} from '../browser/authSteps';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

test('sign-in and profile setup', async ({ openApp, readSignInCode }) => {
  const page = await openApp();
  await expect(page.getByRole('button', { name: /ile devam et/ })).toBeVisible();
  await captureScreen(page, 'welcome');

  await requestSignInCode(page, 'deniz.yilmaz@example.com');
  const code = await readSignInCode('deniz.yilmaz@example.com');
  await typeSignInCode(page, code.slice(0, 4));
  await captureScreen(page, 'sign-in-code');

  await typeSignInCode(page, code.slice(4));
  await fillProfileSetup(page, 'kitap_kurdu');
  await page.mouse.wheel(0, -1000);
  await captureScreen(page, 'profile-setup');

  await page.getByRole('button', { name: /^Şehir/ }).click();
  await captureScreen(page, 'city-picker');
});

test('tabs, side menu and settings', async ({ openApp, signInSampleReader }) => {
  const page = await openApp(await signInSampleReader());
  await page.getByRole('tab', { name: 'Kulüpler' }).click();
  await captureScreen(page, 'clubs');
  await page.getByRole('tab', { name: 'Mesajlar' }).click();
  await captureScreen(page, 'messages');

  await page.getByRole('tab', { name: 'Akış' }).click();
  const menu = await openSideMenu(page);
  await captureScreen(page, 'side-menu');
  await menu.getByRole('button', { name: 'Ayarlar' }).click();
  await captureScreen(page, 'settings');

  for (const [name, screenName] of [
    ['Profili düzenle', 'edit-profile'],
    ['Cihazlar', 'devices'],
    ['Topluluk Kuralları', 'community-rules'],
    ['Kullanım Koşulları', 'terms'],
  ] as const) {
    await page.getByRole('button', { name }).click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await captureScreen(page, screenName);
    await page.getByRole('button', { name: 'Geri', exact: true }).click();
  }
});
