import { relationshipRoutes, userRoutes } from '@derkenar/contract';
import type { Page } from '@playwright/test';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

/** Opens the screen behind a button, captures it once it has loaded, and goes back. */
async function captureSubscreen(page: Page, buttonName: string | RegExp, name: string) {
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await expect(page.getByRole('progressbar', { name: 'Yükleniyor' })).toHaveCount(0);
  await captureScreen(page, name);
  await page.getByRole('button', { name: 'Geri', exact: true }).click();
}

test('profiles', async ({ openApp, signInSampleReader }) => {
  const page = await openApp(await signInSampleReader(), { path: '/open/users/elifokur' });
  await expect(page.getByRole('tab', { name: 'İncelemeler' })).toBeVisible();
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreen(page, 'profile-own');
  await captureSubscreen(page, /^\d+ takipçi/, 'followers');

  await page.goto('/open/users/kemalhoca');
  await expect(page.getByRole('tab', { name: 'İncelemeler' })).toBeVisible();
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreen(page, 'profile');
  await captureSubscreen(page, /^\d+ Okudu/, 'user-shelves');
  await page.getByRole('button', { name: 'Profil seçenekleri' }).click();
  await captureScreen(page, 'profile-options');

  await page.goto('/open/users/kimse_yok');
  await expect(page.getByText('Bu profil görüntülenemiyor')).toBeVisible();
  await captureScreen(page, 'profile-not-found');
  await captureSubscreen(page, 'Okur bul', 'reader-search');
});

test('private accounts and restricted readers', async ({ openApp, createReader }) => {
  const reader = await createReader({ displayName: 'Nazlı Erdem' });
  const requester = await createReader({
    handle: 'mukaddes_muhendisogl',
    displayName: 'Mukaddes Gülümser Abdurrahmanoğlu Mühendisoğulları',
    city: 'Kahramanmaraş',
    bio: 'Eski baskıları, kenar notlarını ve uzun tren yolculuklarını severim.',
  });
  for (const account of [reader, requester]) {
    await account.call(userRoutes.updateSettings, { body: { isPrivate: true } });
  }
  await requester.call(relationshipRoutes.followUser, { params: { id: reader.id } });
  for (const route of [relationshipRoutes.blockUser, relationshipRoutes.muteUser]) {
    const { id } = await createReader({ displayName: 'Orhan Tekin' });
    await reader.call(route, { params: { id } });
  }

  const page = await openApp(reader, { path: `/open/users/${requester.handle}` });
  await expect(page.getByText('Bu hesap gizli')).toBeVisible();
  await captureScreen(page, 'profile-private');
  await page.goto(`/open/users/${reader.handle}`);
  await captureSubscreen(page, /^Takip istekleri/, 'follow-requests');
  await captureScreen(page, 'profile-empty');
  await page.getByRole('button', { name: 'Ayarlar' }).click();
  await captureSubscreen(page, 'Gizlilik', 'privacy-settings');
  await captureSubscreen(page, 'Engellenen okurlar', 'blocked-readers');
  await captureSubscreen(page, 'Sessize alınan okurlar', 'muted-readers');
});
