import { TEXT_LIMITS } from '@derkenar/contract';
import { openSideMenu } from '../browser/authSteps';
import { createComment, createPost, getButton, pressDialogButton } from '../browser/postSteps';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

function createText(length: number) {
  return ''.padEnd(length, 'Çekoslovakyalılaştıramadıklarımızdanmışsınızcasına uzun bir cümle. ');
}

test('loading, error and offline', async ({ openApp, createReader }) => {
  const page = await openApp(await createReader());
  await expect(page.getByText('Önerilen okurlar')).toBeVisible();
  // A handler that does not answer leaves the request pending.
  await page.route(/explore/, () => undefined);
  await page.getByRole('tab', { name: 'Keşfet' }).click();
  await expect(page.getByRole('progressbar', { name: 'Yükleniyor' })).toBeVisible();
  await captureScreen(page, 'state-loading');

  await page.route('**/books?*', route => route.fulfill({ status: 500 }));
  await page.getByRole('tab', { name: 'Kütüphane' }).click();
  await page.getByRole('searchbox').fill('orwell');
  await expect(page.getByText('Birazdan yeniden dene.').last()).toBeVisible();
  await captureScreen(page, 'state-error');

  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('atay');
  await expect(page.getByRole('heading', { name: 'Çevrim dışısın' })).toBeVisible();
  await captureScreen(page, 'state-offline');
  await getButton(page, 'Barkod tara').click();
  await page.getByLabel('ISBN’yi yaz').fill('9789750719387');
  await getButton(page, 'Kitabı bul').click();
  await captureScreen(page, 'scanner-offline');
});

test('a screen that fails to render', async ({ openApp, createReader }) => {
  const page = await openApp(await createReader());
  const json = { items: [{ id: '1' }], nextCursor: null };
  await page.route(/explore/, route => route.fulfill({ json }));
  await page.getByRole('tab', { name: 'Keşfet' }).click();
  await expect(getButton(page, 'Yeniden başlat')).toBeVisible();
  await captureScreen(page, 'crash');
});

test('the longest name, bio, post and comment', async ({ openApp, createReader }) => {
  const reader = await createReader({
    handle: 'mmmmmmmmmmwwwwwwwwww',
    displayName: 'Mukaddes Gülümser Abdurrahmanoğlu Mühendisoğulları',
    city: 'Afyonkarahisar',
    bio: createText(TEXT_LIMITS.bio),
  });
  const post = await createPost(reader, createText(TEXT_LIMITS.post));
  await createComment(reader, post.id, createText(TEXT_LIMITS.comment));
  const page = await openApp(reader);
  await expect(getButton(page, 'Devamı')).toBeVisible();
  await captureScreen(page, 'longest-feed');
  await getButton(page, 'Gönderi seçenekleri').click();
  await pressDialogButton(page, 'Gönderin', 'Sil');
  await captureScreen(page, 'confirm-dialog');
  await getButton(page, 'Vazgeç').click();

  await getButton(page, /^Yorum yap/).click();
  await page.getByLabel('Yorumun', { exact: true }).fill(createText(TEXT_LIMITS.comment + 1));
  await captureScreen(page, 'longest-comment');
  await page.getByLabel('Yorumun', { exact: true }).clear();
  await getButton(page, 'Geri').click();

  const menu = await openSideMenu(page);
  await captureScreen(page, 'longest-side-menu');
  await getButton(menu, 'Profilim').click();
  await captureScreen(page, 'longest-profile');
});
