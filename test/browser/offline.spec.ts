import type { Page } from '@playwright/test';
import { expect, test } from '../harness/fixtures';
import {
  attachPhotos,
  createPost,
  getArticle,
  getButton,
  listOwnPosts,
  PHOTO_PATHS,
  pressDialogButton,
  startPost,
} from './postSteps';

/** Fails every API request. The app's own files still load, as they do on a phone. */
function disconnectApi(page: Page) {
  return page.route(/^http:/, route =>
    ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.fallback(),
  );
}

test('an offline post is pending, and is published on reconnect @acceptance', async ({
  openApp,
  createReader,
}) => {
  const reader = await createReader();
  const page = await openApp(reader);
  await expect(page.getByRole('heading', { name: 'Akışın seni bekliyor' })).toBeVisible();
  await page.context().setOffline(true);
  for (const text of ['Tünelde yazıldı.', 'Bundan vazgeçeceğim.']) {
    await startPost(page, text);
    await getButton(page, 'Paylaş').click();
    await expect(getArticle(page, text)).toContainText('Bekliyor');
  }

  await getButton(getArticle(page, 'vazgeçeceğim'), 'Sil').click();
  await pressDialogButton(page, 'Taslak silinsin mi?', 'Sil');
  await getButton(getArticle(page, 'Tünelde'), 'Düzenle').click();
  await page.getByLabel('Gönderi metni').fill('Marmaray’da yazıldı.');
  await getButton(page, 'Paylaş').click();
  const card = getArticle(page, 'Marmaray’da yazıldı.');
  await expect(card).toContainText('Bağlantı gelince paylaşılacak.');
  expect(await listOwnPosts(reader)).toEqual([]);

  await page.context().setOffline(false);
  await expect(getButton(card, /^Beğen/)).toBeVisible();
  expect(await listOwnPosts(reader)).toMatchObject([{ text: 'Marmaray’da yazıldı.' }]);
});

test('publishes an offline post with two photos once, after a reload @core', async ({
  openApp,
  createReader,
}) => {
  const reader = await createReader();
  await createPost(reader, 'Dünkü notum.');
  const page = await openApp(reader);
  await expect(getArticle(page, 'Dünkü notum.')).toBeVisible();
  await disconnectApi(page);

  await startPost(page, 'Sahaftan iki kare.');
  await attachPhotos(page, PHOTO_PATHS);
  await getButton(page, '1. fotoğrafa açıklama yaz').click();
  await page.getByLabel('Fotoğrafta ne var?').fill('Eski bir kapak');
  await getButton(page, 'Bitti').click();
  await getButton(page, 'Paylaş').click();
  const card = getArticle(page, 'Sahaftan iki kare.');
  await expect(card).toContainText('Bağlantı gelince paylaşılacak.');

  await page.reload();
  await expect(card).toContainText('Bağlantı gelince paylaşılacak.');
  await expect(getButton(card, 'Fotoğraf 2 / 2')).toBeVisible();
  await expect(getArticle(page, 'Dünkü notum.')).toBeVisible();

  await page.context().setOffline(true);
  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect(getButton(card, /^Beğen/)).toBeVisible();
  await expect(card).toHaveCount(1);
  expect(await listOwnPosts(reader)).toMatchObject([
    { text: 'Sahaftan iki kare.', photos: [{ altText: 'Eski bir kapak' }, { altText: null }] },
    { text: 'Dünkü notum.' },
  ]);

  await getButton(card, 'Eski bir kapak').click();
  const viewer = page.getByRole('dialog', { name: 'Fotoğraflar' });
  await expect(viewer.getByText('Eski bir kapak')).toBeVisible();
  await getButton(viewer, 'Sonraki fotoğraf').click();
  await expect(viewer.getByText('2 / 2')).toBeVisible();
  await expect(viewer.locator('img').last()).toHaveJSProperty('naturalWidth', 1024);
  await getButton(viewer, 'Kapat').click();
  await expect(viewer).toBeHidden();
});

test('keeps a refused post with the server’s message, and publishes it on retry', async ({
  openApp,
  createReader,
  server,
}) => {
  const reader = await createReader();
  const setStatus = (status: string) =>
    server.runSql('UPDATE users SET status = $1 WHERE id = $2', [status, reader.id]);
  const page = await openApp(reader);
  await startPost(page, 'Kaybolmaması gereken satırlar.');
  await setStatus('suspended');
  await getButton(page, 'Paylaş').click();
  const card = getArticle(page, 'Kaybolmaması gereken satırlar.');
  await expect(card.getByRole('alert')).toContainText('askı');

  await setStatus('active');
  await getButton(card, 'Yeniden dene').click();
  await expect(getButton(card, /^Beğen/)).toBeVisible();
  expect(await listOwnPosts(reader)).toHaveLength(1);
});
