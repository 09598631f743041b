import { bookRoutes, relationshipRoutes, shelfRoutes } from '@derkenar/contract';
import { expect, test } from '../harness/fixtures';
import type { Reader } from '../harness/readers';
import { getVisibleText, openLibrary, openMyLibrary, selectMenuOption } from './catalogueSteps';
import { createPost, followReader, getArticle, getButton } from './postSteps';

const ISBN = '9789750719387';

async function listShelfItems(reader: Reader) {
  return (await reader.call(shelfRoutes.listShelf)).items;
}

test('opens exactly the book of an ISBN, once, and explains an ISBN without a book @acceptance', async ({
  openApp,
  createReader,
}) => {
  const reader = await createReader();
  const { blurb } = await reader.findBook(ISBN);
  const page = await openApp(reader);
  const searchField = await openLibrary(page);

  for (const spelling of [ISBN, '975-07-1938-7']) {
    await searchField.fill(spelling);
    await expect(page.getByRole('heading', { name: 'Hayvan Çiftliği' })).toBeVisible();
    for (const text of [
      `ISBN ${ISBN}`,
      'Çeviren: Celal Üster',
      'Can Yayınları · 2019 · 152 sayfa',
      blurb!,
    ]) {
      await expect(getVisibleText(page, text)).toBeVisible();
    }
    await expect(getVisibleText(page, 'George Orwell').last()).toBeVisible();
    await getButton(page, 'Geri').click();
    await expect(page.getByText(`“${spelling}” için 1 sonuç`)).toBeVisible();
    await getButton(page, 'Aramayı temizle').click();
  }

  for (const malformedIsbn of ['975071938X', '9789750719388', '8690000000005']) {
    await searchField.fill(malformedIsbn);
    await expect(page.getByRole('heading', { name: 'Bu bir ISBN değil' })).toBeVisible();
    await searchField.fill('9791038704022');
    await expect(page.getByRole('heading', { name: 'Bu ISBN kütüphanede yok' })).toBeVisible();
  }
});

test('finds a book without Turkish letters, and keeps the search until it is cleared', async ({
  openApp,
  createReader,
}) => {
  const page = await openApp(await createReader());
  await (await openLibrary(page)).pressSequentially('kurk mantolu');
  const result = getButton(page, /^Kürk Mantolu Madonna Sabahattin Ali.* baskı/);
  await expect(result.getByText('Kürk Mantolu', { exact: true })).toBeVisible();
  await result.click();
  await page.getByRole('radio', { name: 'Okuyorum' }).click();
  await getButton(page, 'Geri').click();
  await expect(result).toContainText('Okuyorum');

  await page.waitForFunction(() => JSON.stringify(localStorage).includes('kurk mantolu'));
  await page.reload();
  await openLibrary(page);
  await getButton(page, 'kurk mantolu').click();
  await expect(result).toBeVisible();
  await getButton(page, 'Aramayı temizle').click();
  await getButton(page, 'Son aramaları temizle').click();
  await expect(getButton(page, 'kurk mantolu')).toBeHidden();
});

test('averages ratings 4, 5 and 3 to 4.0, and shelves the book as read without a date @acceptance', async ({
  openApp,
  createReader,
  server,
}) => {
  const [{ id, title }] = await server.runSql(
    'select id::text, title from books where rating_count = 0 order by books.id desc limit 1',
  );
  for (const rating of [4, 5]) {
    await (await createReader()).call(shelfRoutes.rateBook, { params: { id }, body: { rating } });
  }
  const reader = await createReader();
  const getBook = () => reader.call(bookRoutes.getBook, { params: { id } });
  const page = await openApp(reader, { path: `/open/books/${id}` });
  await expect(page.getByRole('img', { name: 'Ortalama 4,5, 2 puan' })).toBeVisible();

  const slider = page.getByRole('slider', { name: 'Puanım' });
  await slider.click({ position: { x: (await slider.boundingBox())!.width * 0.55, y: 22 } });
  await expect(page.getByRole('img', { name: 'Ortalama 4,0, 3 puan' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Okudum' })).toBeChecked();
  await expect.poll(getBook).toMatchObject({
    ratingAverage: 4,
    ratingCount: 3,
    shelfEntry: { shelf: 'read', rating: 3, dateRead: null },
  });

  await getButton(page, 'Geri').click();
  await openMyLibrary(page);
  await expect(page.getByRole('tab', { name: 'Okudum 1', selected: true })).toBeVisible();
  await expect(getButton(page, /5 üzerinden 3,0 puan/)).toContainText(title);

  await getButton(page, `Raf seçenekleri: ${title}`).click();
  await getButton(page, 'Raflarımdan kaldır').click();
  await expect(page.getByText('Puanın, okuma tarihin ve özel notun da silinir')).toBeVisible();
  await getButton(page, 'Kaldır').click();
  await expect.poll(getBook).toMatchObject({ ratingCount: 2, shelfEntry: null });
  await getButton(page, 'Kütüphaneye git').click();
  await expect(page.getByRole('searchbox', { name: 'Kitap ara' })).toBeVisible();
});

test('stores and shows dateRead 2026-01-01 alike at UTC+3 and UTC−8', async ({
  openApp,
  createReader,
}) => {
  for (const timezoneId of ['Europe/Istanbul', 'America/Los_Angeles']) {
    const reader = await createReader();
    const book = await reader.findBook(ISBN);
    const page = await openApp(reader, { timezoneId, path: `/open/books/${book.id}` });
    await page.getByRole('radio', { name: 'Okudum' }).click();
    await getButton(page, /^Bugün/).click();
    const today = new Date().toLocaleDateString('sv', { timeZone: timezoneId });
    await expect.poll(() => listShelfItems(reader)).toMatchObject([{ dateRead: today }]);

    await getButton(page, /^Okuma tarihi/).click();
    await getButton(page, 'Başka bir gün').click();
    await page.getByRole('textbox', { name: 'Okuma tarihi' }).fill('2026-01-01');
    await getButton(page, 'Bitti').click();
    await expect.poll(() => listShelfItems(reader)).toMatchObject([{ dateRead: '2026-01-01' }]);
    await expect(getButton(page, 'Okuma tarihi: 1 Ocak 2026')).toBeVisible();
    await getButton(page, 'Geri').click();
    await openMyLibrary(page);
    await expect(getButton(page, /^Hayvan Çiftliği.* 1 Ocak 2026/)).toBeVisible();
  }
});

test('applies an offline shelve, move and removal in that order', async ({
  openApp,
  createReader,
}) => {
  const reader = await createReader();
  const book = await reader.findBook(ISBN);
  const page = await openApp(reader, { path: `/open/books/${book.id}` });
  const appliedWrites: string[] = [];
  page.on('response', response => {
    if (!response.ok() || !response.url().endsWith(`/shelf/${book.id}`)) return;
    appliedWrites.push(response.request().postDataJSON()?.shelf ?? response.request().method());
  });
  await expect(page.getByRole('heading', { name: book.title })).toBeVisible();

  await page.context().setOffline(true);
  for (const name of ['Okuyacağım', 'Okuyorum']) {
    await page.getByRole('radio', { name }).click();
    await expect(page.getByRole('radio', { name })).toBeChecked();
  }
  await expect(
    getVisibleText(page, 'Değişikliklerin bağlantı gelince kaydedilecek.'),
  ).toBeVisible();
  await selectMenuOption(page, 'Kitap seçenekleri', 'Raf seçenekleri');
  await getButton(page, 'Raflarımdan kaldır').click();
  await getButton(page, 'Kaldır').click();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);

  await page.context().setOffline(false);
  await expect.poll(() => appliedWrites).toEqual(['want', 'reading', 'DELETE']);
  expect(await listShelfItems(reader)).toEqual([]);
});

test('sorts, searches and moves shelved books, and hides a private one from others', async ({
  openApp,
  createReader,
}) => {
  const reader = await createReader();
  for (const query of [ISBN, 'kurk mantolu', 'suc ve ceza']) {
    const { id: bookId } = await reader.findBook(query);
    await reader.call(shelfRoutes.saveShelfItem, { params: { bookId }, body: { shelf: 'want' } });
  }
  const page = await openApp(reader);
  await openMyLibrary(page);
  const titlePattern = /^(Hayvan|Kürk|Suç)/;
  await expect(getButton(page, titlePattern)).toContainText(['Suç', 'Kürk', 'Hayvan']);
  await getButton(page, /^Sırala/).click();
  await page.getByRole('radio', { name: 'Kitap adı' }).click();
  await expect(getButton(page, titlePattern)).toContainText(['Hayvan', 'Kürk', 'Suç']);

  await getButton(page, /^Raf seçenekleri: Suç/).click();
  await getButton(page, 'Okuyorum rafına taşı').click();
  await expect(page.getByRole('tab', { name: 'Okuyorum 1' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('searchbox', { name: 'Bu rafta ara' }).fill('ciftligi');
  await expect(getButton(page, titlePattern)).toHaveCount(1);
  await getButton(page, /^Raf seçenekleri: Hayvan/).click();
  await getButton(page, /^Rafımda gizle/).click();
  await expect(getButton(page, titlePattern)).toContainText('Gizli');
  await expect
    .poll(() => listShelfItems(reader))
    .toContainEqual(expect.objectContaining({ isPrivate: true }));

  const visitorPage = await openApp(await createReader(), { path: `/open/users/${reader.handle}` });
  await getButton(visitorPage, '1 Okuyacak').click();
  await expect(getButton(visitorPage, titlePattern)).toContainText('Kürk');
  await expect(getButton(visitorPage, /^Raf seçenekleri/)).toHaveCount(0);
});

test('shows an offline review as pending on the book, then published once', async ({
  openApp,
  createReader,
}) => {
  const reader = await createReader();
  const book = await reader.findBook('ince memed');
  const page = await openApp(reader, { path: `/open/books/${book.id}` });
  await getButton(page, 'İnceleme yaz').click();
  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Gönderi metni' }).fill('Çukurova hiç bitmesin istedim.');
  await page.getByRole('slider', { name: 'Puanın' }).press('End');
  await getButton(page, 'Paylaş').click();

  const review = getArticle(page, 'Çukurova hiç bitmesin istedim.');
  await expect(review).toContainText('Bekliyor');
  await page.context().setOffline(false);
  await expect(review.getByRole('button', { name: /^Beğen/ })).toBeVisible();
  await expect(review).toHaveCount(1);
});

test('names an outage once, and tells a stopped server from a lost network', async ({
  openApp,
  createReader,
}) => {
  const page = await openApp(await createReader());
  await expect(page.getByRole('tab', { name: 'Kütüphane' })).toBeVisible();
  await page.route('**', route => route.abort());
  await openLibrary(page);
  await expect(page.getByRole('heading', { name: 'Derkenar’a ulaşılamıyor' })).toBeVisible();
  await expect(page.getByRole('status')).toHaveCount(0);
  await page.context().setOffline(true);
  await expect(page.getByRole('heading', { name: 'Çevrim dışısın' })).toBeVisible();
  await expect(page.getByRole('status')).toHaveCount(0);
});

test('drops the cached posts of a reader whose profile answers 404', async ({
  openApp,
  createReader,
}) => {
  const [reader, author] = await Promise.all([createReader(), createReader()]);
  await followReader(reader, author);
  await createPost(author, 'Yakında görünmeyecek.');
  const page = await openApp(reader);
  const post = getArticle(page, 'Yakında görünmeyecek.');
  await expect(post).toBeVisible();
  await author.call(relationshipRoutes.blockUser, { params: { id: reader.id } });
  await post.getByText(author.displayName).click();
  await expect(page.getByRole('heading', { name: 'Bu profil görüntülenemiyor' })).toBeVisible();
  await getButton(page, 'Geri').click();
  await expect(page.getByRole('tab', { name: 'Takip' })).toBeVisible();
  await expect(post).toBeHidden();
});
