import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { bookRoutes, bookSuggestionRoutes, shelfRoutes } from '@derkenar/contract';
import { expect, test } from '../harness/fixtures';
import { REPOSITORY_DIRECTORY } from '../support/paths';
import { selectSideMenuItem } from './authSteps';
import {
  CAMERA_FILE_PATH,
  CAMERA_LAUNCH_OPTIONS,
  getField,
  getVisibleText,
  GOODREADS_CSV,
  openLibrary,
  openMyLibrary,
  pickShelfFile,
  selectMenuOption,
  writeCameraVideo,
} from './catalogueSteps';
import { getArticle, getButton, pressDialogButton, startPost } from './postSteps';

const ISBN = '9789750719387';
const OTHER_EDITION_ISBN = '9786050979664';
const ABSENT_ISBN = '9791038704022';
const BOOK_MENU = 'Kitap seçenekleri';
const LIBRARY_MENU = 'Ekle ve aktar';

test.use({ launchOptions: CAMERA_LAUNCH_OPTIONS });
test.beforeEach(() => writeCameraVideo(ISBN));
test.afterAll(() => rm(CAMERA_FILE_PATH, { force: true }));

test('opens the book of a scanned barcode, then shelves one book after another @core', async ({
  openApp,
  createReader,
}) => {
  const reader = await createReader();
  const page = await openApp(reader, { permissions: ['camera'] });
  await openLibrary(page);
  await getButton(page, 'Barkod tara').click();
  await expect(getVisibleText(page, `ISBN ${ISBN}`)).toBeVisible();

  await getButton(page, 'Geri').click();
  await getButton(page, 'Kitaplığım').click();
  await writeCameraVideo(ISBN, '8690000000005', '9789754589023');
  await selectMenuOption(page, LIBRARY_MENU, /^Barkod tara/);
  await expect(page.getByText('Bu bir ISBN değil')).toBeVisible();
  await expect(page.getByText('Rafına eklendi')).toHaveCount(2);
  await expect
    .poll(async () =>
      (await reader.call(shelfRoutes.listShelf)).items
        .map(item => `${item.shelf} ${item.book.isbn13}`)
        .sort(),
    )
    .toEqual([`want ${ISBN}`, 'want 9789754589023']);
});

test('suggests the book of a typed ISBN, which a moderator corrects and approves', async ({
  openApp,
  createReader,
  signInSampleReader,
}) => {
  const reader = await createReader();
  const page = await openApp(reader);
  await openLibrary(page);
  await getButton(page, 'Barkod tara').click();
  await expect(page.getByText('Kamera izni yok')).toBeVisible();
  await getField(page, 'ISBN’yi yaz').fill(ABSENT_ISBN);
  await getButton(page, 'Kitabı bul').click();
  await getButton(page, 'Öner').click();
  await expect(getField(page, 'ISBN')).toHaveValue(ABSENT_ISBN);
  await getField(page, 'Kitap adı').fill('Hayvan Çiftliği');
  await expect(page.getByText('Bu kitap kütüphanede olabilir')).toBeVisible();
  await getField(page, 'Kitap adı').fill('Poyraz Mektupları');
  // The hint's removal moves the controls below it.
  await expect(page.getByText('Bu kitap kütüphanede olabilir')).toBeHidden();
  await getField(page, 'Yazar').fill('Nermin Aksu, Cemil Uraz');
  await getField(page, 'Basım yılı').fill('19x');
  await getButton(page, 'Kapak ekle').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Galeriden seç').click();
  await (await fileChooser).setFiles(path.join(REPOSITORY_DIRECTORY, 'app/assets/icon.png'));
  await expect(getButton(page, 'Kapağı değiştir')).toBeVisible();
  await expect(page.getByText('Dört haneli bir yıl yaz.')).toBeVisible();
  await getField(page, 'Basım yılı').fill('1998');
  await getButton(page, 'Öneriyi gönder').click();
  await expect(page.getByText('Katalog dışı kitap')).toBeVisible();
  await page.getByRole('radio', { name: 'Okuyorum' }).click();

  const moderatorPage = await openApp(await signInSampleReader('moderator'));
  await selectSideMenuItem(moderatorPage, 'Moderasyon');
  await moderatorPage.getByRole('tab', { name: 'Kitaplar' }).click();
  await moderatorPage.getByRole('radio', { name: 'En çok istenenler' }).click();
  await expect(getArticle(moderatorPage, 'Poyraz')).toContainText('1 okur istiyor');
  await moderatorPage.getByRole('radio', { name: 'Öneriler' }).click();
  await getButton(getArticle(moderatorPage, 'Poyraz'), 'Düzelt').click();
  await getField(moderatorPage, 'Yayınevi').fill('Can Yayınları');
  await getButton(moderatorPage, 'Kaydet ve onayla').click();
  await expect(moderatorPage.getByText('Bekleyen öneri yok')).toBeVisible();
  expect(await reader.findBook(ABSENT_ISBN)).toMatchObject({
    authors: ['Nermin Aksu', 'Cemil Uraz'],
    year: 1998,
    publisher: 'Can Yayınları',
    coverUrl: expect.any(String),
    viewerShelf: 'reading',
  });

  await page.reload();
  await selectSideMenuItem(page, 'Bildirimler');
  await getButton(page, /kitap önerini onayladı.*Poyraz Mektupları/).click();
  await expect(getVisibleText(page, `ISBN ${ABSENT_ISBN}`)).toBeVisible();
  await getButton(page, 'Arka kapak yazısı öner').click();
  await getField(page, 'Arka kapak yazısı').fill('İki kıyı arasında mektuplar.');
  await getField(page, 'Basım yılı').fill('1999');
  await getButton(page, 'Öneriyi gönder').click();
  await expect(page.getByText('önerin moderatörlere iletildi')).toBeVisible();

  await moderatorPage.getByRole('tab', { name: 'Kelimeler' }).click();
  await moderatorPage.getByRole('tab', { name: 'Kitaplar' }).click();
  await expect(getArticle(moderatorPage, 'Poyraz')).toContainText('Şimdiki1998Önerilen1999');
  await getButton(moderatorPage, 'Onayla').click();
  await expect
    .poll(() => reader.findBook(ABSENT_ISBN))
    .toMatchObject({ year: 1999, blurb: 'İki kıyı arasında mektuplar.' });
});

test('attaches a book that is suggested from the picker, and keeps the draft', async ({
  openApp,
  createReader,
}) => {
  const page = await openApp(await createReader());
  await startPost(page, 'Sahafta buldum.');
  await getButton(page, 'Kitap ekle').click();
  await page.getByRole('searchbox').fill('Zeytinlikte Ağustos');
  await getButton(page, /^Eksik kitap öner/).click();
  await getButton(page, 'Öneriyi gönder').click();
  await expect(getField(page, 'Kitap adı')).toBeHidden();
  await expect(page.getByRole('textbox')).toHaveValue('Sahafta buldum.');
  await expect(getVisibleText(page, 'Zeytinlikte Ağustos').last()).toBeVisible();
});

test('keeps a note and "not finished" offline, then moves them to another edition', async ({
  openApp,
  createReader,
}) => {
  const reader = await createReader();
  const book = await reader.findBook(ISBN);
  await reader.call(shelfRoutes.saveShelfItem, {
    params: { bookId: book.id },
    body: { shelf: 'reading' },
  });
  const page = await openApp(reader);
  await page.waitForFunction(() =>
    Object.values(localStorage).some(value => value.includes('"shelf":"reading","rating"')),
  );
  await page.context().setOffline(true);
  await openMyLibrary(page);
  await getButton(page, /^Raf seçenekleri/).click();
  await getButton(page, 'Özel not ekle').click();
  await getField(page, 'Özel not').fill('Yedinci bölümde kaldım.');
  await getButton(page, 'Kaydet').click();
  await getButton(page, /^Raf seçenekleri/).click();
  await getButton(page, 'Yarım bıraktım').click();
  await expect(page.getByRole('tab', { name: 'Okuyorum 0' })).toBeVisible();
  await page.getByRole('checkbox', { name: 'Yarım bıraktım · 1' }).click();
  await expect(page.getByText('Yedinci bölümde kaldım.')).toBeVisible();

  await page.context().setOffline(false);
  const listItems = async () =>
    (await reader.call(shelfRoutes.listShelf, { query: { shelf: 'not_finished' } })).items;
  await expect.poll(listItems).toHaveLength(1);
  await getButton(page, /^Raf seçenekleri/).click();
  await getButton(page, 'Baskıyı değiştir').click();
  await getButton(page, new RegExp(OTHER_EDITION_ISBN)).click();
  await getButton(page, 'Taşı').click();
  await expect(getButton(page, /Doğan Kitap.*Yedinci bölümde/)).toBeVisible();
  expect(await listItems()).toMatchObject([
    { note: 'Yedinci bölümde kaldım.', book: { isbn13: OTHER_EDITION_ISBN } },
  ]);
});

test('imports a Goodreads file with a shelf mapping, and exports the shelves', async ({
  openApp,
  createReader,
}) => {
  const reader = await createReader();
  const page = await openApp(reader);
  await openMyLibrary(page);
  await getButton(page, 'Kitaplarını içe aktar').click();
  await pickShelfFile(
    page,
    Buffer.from('Kitap Ad\xfd;Yazar\nK\xfd\xfe Bah\xe7esi;Ay\xfee Uraz\n', 'latin1'),
  );
  await getButton(page, 'Türkçe Excel dosyası olarak dene').click();
  await expect(page.getByText('Kendi tablon · 1 satır')).toBeVisible();

  await pickShelfFile(page, GOODREADS_CSV);
  await expect(page.getByText('Goodreads · 4 satır')).toBeVisible();
  await expect(page.getByText('Puanı olduğu için Okudum rafına gider.')).toBeVisible();
  await page
    .getByRole('radiogroup', { name: 'yazlık' })
    .getByRole('radio', { name: 'Okuyorum' })
    .click();
  expect((await reader.call(shelfRoutes.listShelf)).items).toEqual([]);
  await getButton(page, 'Kitaplığıma aktar').click();
  await getButton(page, 'Kitaplığıma git').click();
  await expect(page.getByRole('tab')).toHaveText(['Okudum2', 'Okuyorum1', 'Okuyacağım1']);
  await expect(page.getByText('14 Mart 2021')).toBeVisible();

  const download = page.waitForEvent('download');
  await selectMenuOption(page, LIBRARY_MENU, /^CSV olarak/);
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Lodos Defteri');
});

test('compares translations, opens their pages, and merges and splits records', async ({
  openApp,
  signInSampleReader,
}) => {
  const moderator = await signInSampleReader('moderator');
  const params = { id: (await moderator.findBook('9786257300100')).id };
  const getBook = () => moderator.call(bookRoutes.getBook, { params });
  await moderator.call(bookSuggestionRoutes.saveBook, {
    params,
    body: { fields: { translators: ['C. Üster'] } },
  });
  const page = await openApp(moderator, { path: `/open/books/${params.id}` });
  const confirmMerge = () => pressDialogButton(page, 'Birleştirilsin mi?', 'Birleştir');
  await expect(getButton(page, /^Celal Üster 1 baskı/)).toBeVisible();
  await getButton(page, 'Kapra Yayıncılık Yayınevi').click();
  await expect(page.getByRole('heading', { name: 'Yayımladıkları' })).toBeVisible();
  await getButton(page, 'Geri').click();

  await page.getByRole('link', { name: 'C. Üster' }).click();
  await getButton(page, 'Başka bir kişiyle birleştir').click();
  await expect(page.getByRole('searchbox')).toHaveValue('Üster');
  await getButton(page, /^Celal Üster/).click();
  for (const keptRecord of [/Kalacak\d+ baskıC\. Üster/, /Kalacak\d+ baskıCelal Üster/]) {
    await getButton(page, 'Yer değiştir').click();
    await expect(page.getByRole('dialog', { name: 'Birleştirilsin mi?' })).toContainText(
      keptRecord,
    );
  }
  await confirmMerge();
  await expect(page.getByRole('heading', { name: 'Celal Üster' })).toBeVisible();
  await getButton(page, 'Geri').click();

  await selectMenuOption(page, BOOK_MENU, 'Baskıları ayır');
  await getButton(page, 'Ayrı bir eser yap').click();
  await expect.poll(getBook).toMatchObject({ editionCount: 1 });
  await selectMenuOption(page, BOOK_MENU, 'Başka bir eserle birleştir');
  await getButton(page, /^Hayvan Çiftliği.*2 baskı/).click();
  await confirmMerge();
  await expect.poll(getBook).toMatchObject({ editionCount: 3 });
  await selectMenuOption(page, BOOK_MENU, 'Yinelenen baskıyı birleştir');
  await getButton(page, new RegExp(ISBN)).click();
  await confirmMerge();
  await expect(getVisibleText(page, `ISBN ${ISBN}`)).toBeVisible();
});
