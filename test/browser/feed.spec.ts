import { expect, test } from '../harness/fixtures';
import {
  attachBook,
  createPost,
  followReader,
  getArticle,
  getButton,
  pressDialogButton,
  startPost,
} from './postSteps';

test('a new account sees an empty feed with suggestions @acceptance', async ({
  openApp,
  readSignInCode,
  server,
}) => {
  // Another test of this worker may have registered the handle.
  await server.runSql(`UPDATE users SET handle = 'eski_' || id WHERE handle = 'kitap_kurdu'`);
  const email = 'yeni.okur@example.com';
  const page = await openApp();
  await page.getByLabel('E-posta adresin').fill(email);
  await getButton(page, 'Giriş kodu gönder').click();
  await page.getByRole('textbox', { name: 'Giriş kodu' }).fill(await readSignInCode(email));
  await page.getByLabel('Görünen ad').fill('Elif Aydın');
  await page.getByLabel('Kullanıcı adı').fill('kitap_kurdu');
  await getButton(page, /^Şehir/).click();
  await page.getByRole('dialog').getByText('Ankara').click();
  await page.getByText('18 ve üzeri').click();
  await page.getByRole('checkbox', { name: /Topluluk Kuralları/ }).click();
  await getButton(page, 'Okumaya başla').click();

  await expect(page.getByRole('heading', { name: 'Akışın seni bekliyor' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Önerilen okurlar' })).toBeVisible();

  const followButtons = getButton(page, /^Takip et:/);
  const suggestionCount = await followButtons.count();
  const expectedBox = await followButtons.last().boundingBox();
  await followButtons.first().click();
  await expect(getButton(page, 'Yeni gönderiler')).toBeVisible();
  await expect(followButtons).toHaveCount(suggestionCount - 1);
  expect(await followButtons.last().boundingBox()).toEqual(expectedBox);

  await getButton(page, 'Yeni gönderiler').click();
  await expect(page.getByRole('article').first()).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Önerilen okurlar' })).toBeHidden();
});

test('shows a review to a follower, who can then mute and block its author', async ({
  openApp,
  createReader,
}) => {
  const author = await createReader();
  const text = 'İnce bir kitap ama etkisi günlerce sürdü.';
  const authorPage = await openApp(author);
  await startPost(authorPage, text);
  await attachBook(authorPage, 'hayvan ciftligi', 'Hayvan Çiftliği');
  const slider = authorPage.getByRole('slider', { name: 'Puanın' });
  await slider.press('End');
  await slider.press('ArrowLeft');
  await getButton(authorPage, 'Paylaş').click();
  await expect(getArticle(authorPage, text).getByText('İnceleme')).toBeVisible();

  const page = await openApp(await createReader());
  const card = getArticle(page, text);
  await page.getByRole('tab', { name: 'Keşfet' }).click();
  await getButton(card, /^Takip et:/).click();
  await expect(getButton(card, /^Takipte:/)).toBeVisible();
  await page.getByRole('tab', { name: 'Takip' }).click();
  await expect(card.getByLabel('5 üzerinden 4,5 puan')).toBeVisible();
  await expect(getButton(card, /Hayvan Çiftliği/)).toBeVisible();

  await getButton(card, 'Gönderi seçenekleri').click();
  await pressDialogButton(page, author.displayName, /^Sessize al/);
  await expect(card).toBeHidden();
  await getButton(page, 'Geri al').click();
  await getButton(card, 'Gönderi seçenekleri').click();
  await pressDialogButton(page, author.displayName, 'Engelle');
  await pressDialogButton(page, `${author.displayName} engellensin mi?`, 'Engelle');
  await expect(page.getByRole('heading', { name: 'Akışın seni bekliyor' })).toBeVisible();
});

test('pages, keeps the scroll position across tabs and new posts, and returns to the top', async ({
  openApp,
  createReader,
}) => {
  const [author, follower] = [await createReader(), await createReader()];
  await followReader(follower, author);
  for (let index = 1; index <= 25; index += 1) await createPost(author, `Kenar notu ${index}.`);
  const page = await openApp(follower);
  await getArticle(page, 'Kenar notu 25.').hover();
  const oldestCard = getArticle(page, 'Kenar notu 1.');
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(oldestCard).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass();

  await page.getByRole('tab', { name: 'Keşfet' }).click();
  await expect(getArticle(page, 'Kenar notu 25.')).toBeInViewport();
  await page.getByRole('tab', { name: 'Takip' }).click();
  await expect(oldestCard).toBeInViewport();
  const expectedBox = await oldestCard.boundingBox();

  await createPost(author, 'En yeni not.');
  await page.context().setOffline(true);
  await expect(page.getByText('Çevrim dışısın')).toBeVisible();
  await page.context().setOffline(false);
  await expect(getButton(page, 'Yeni gönderiler')).toBeVisible();
  await expect.poll(() => oldestCard.boundingBox()).toEqual(expectedBox);
  await getButton(page, 'Yeni gönderiler').click();
  await expect(getArticle(page, 'En yeni not.')).toBeInViewport();

  await createPost(author, 'Bir not daha.');
  await page.getByRole('tab', { name: 'Akış' }).click();
  await expect(getArticle(page, 'Bir not daha.')).toBeInViewport();
});
