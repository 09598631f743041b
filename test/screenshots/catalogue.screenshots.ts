import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { bookSuggestionRoutes } from '@derkenar/contract';
import { selectSideMenuItem } from '../browser/authSteps';
import {
  CAMERA_FILE_PATH,
  CAMERA_LAUNCH_OPTIONS,
  getField,
  GOODREADS_CSV,
  openLibrary,
  openMyLibrary,
  pickShelfFile,
  selectMenuOption,
  writeCameraVideo,
} from '../browser/catalogueSteps';
import { getButton } from '../browser/postSteps';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

test.use({ launchOptions: CAMERA_LAUNCH_OPTIONS });
test.afterAll(() => rm(CAMERA_FILE_PATH, { force: true }));

test('import, note, edition and scanner', async ({ openApp, createReader }) => {
  await writeCameraVideo('9789754589023');
  const page = await openApp(await createReader(), { permissions: ['camera'] });
  await openMyLibrary(page);
  await getButton(page, 'Kitaplarını içe aktar').click();
  await captureScreen(page, 'shelf-import');
  await pickShelfFile(page, GOODREADS_CSV);
  await expect(getButton(page, 'Kitaplığıma aktar')).toBeVisible();
  await page.getByRole('radiogroup').scrollIntoViewIfNeeded();
  await captureScreen(page, 'shelf-import-preview');
  await getButton(page, 'Kitaplığıma aktar').click();
  await expect(getButton(page, 'Kitaplığıma git')).toBeVisible();
  await captureScreen(page, 'shelf-import-result');
  await getButton(page, 'Kitaplığıma git').click();
  await getButton(page, /^Raf seçenekleri: Taş/).click();
  await getButton(page, 'Yarım bıraktım').click();
  await getButton(page, /^Raf seçenekleri: Hayvan/).click();
  await getButton(page, 'Özel not ekle').click();
  await getField(page, 'Özel not').fill('Kulüpte yedinci bölümü konuşalım.');
  await captureScreen(page, 'shelf-note');
  await getButton(page, 'Kaydet').click();
  await captureScreen(page, 'my-library-note');
  await getButton(page, /^Raf seçenekleri: Hayvan/).click();
  await getButton(page, 'Baskıyı değiştir').click();
  await captureScreen(page, 'change-edition');
  await getButton(page, 'Geri').click();
  await selectMenuOption(page, 'Ekle ve aktar', /^Barkod tara/);
  await expect(page.getByText('Rafına eklendi')).toBeVisible();
  await captureScreen(page, 'scanner');
});

test('suggestions, credits and catalogue tools', async ({ openApp, signInSampleReader }) => {
  const moderator = await signInSampleReader('moderator');
  const { id } = await moderator.findBook('9786050979664');
  await moderator.call(bookSuggestionRoutes.saveBook, {
    params: { id },
    body: { fields: { translators: ['Nermin Aksu'] } },
  });
  await moderator.call(bookSuggestionRoutes.createSuggestion, {
    body: {
      idempotencyKey: randomUUID(),
      bookId: id,
      fields: { subtitle: 'Bir Peri Masalı', pageCount: 128 },
    },
  });
  const page = await openApp(moderator);
  await (await openLibrary(page)).fill('Poyraz Mektupları');
  await expect(page.getByText('Kitap bulunamadı')).toBeVisible();
  await captureScreen(page, 'library-no-match');
  await getButton(page, /^Eksik kitap öner/).click();
  await captureScreen(page, 'suggest-book');
  await getButton(page, 'Öneriyi gönder').click();
  await expect(page.getByText('Katalog dışı kitap')).toBeVisible();
  await captureScreen(page, 'book-unlisted');

  await page.reload();
  await selectSideMenuItem(page, 'Moderasyon');
  await page.getByRole('tab', { name: 'Kitaplar' }).click();
  await captureScreen(page, 'moderation-suggestions');
  await getButton(page, 'Reddet').last().click();
  await captureScreen(page, 'moderation-reject-suggestion');

  await page.goto(`/open/books/${id}`);
  await page.getByRole('link', { name: 'George Orwell' }).click();
  await expect(page.getByText('Yazdıkları')).toBeVisible();
  await captureScreen(page, 'contributor');
  await getButton(page, 'Geri').click();
  await page.getByText('Künye').scrollIntoViewIfNeeded();
  await captureScreen(page, 'book-translations');
  await getButton(page, /Yayınevi$/).click();
  await expect(page.getByText('Yayımladıkları')).toBeVisible();
  await captureScreen(page, 'publisher');
  await getButton(page, 'Geri').click();
  await selectMenuOption(page, 'Kitap seçenekleri', 'Düzeltme öner');
  await captureScreen(page, 'suggest-edit');
  await getButton(page, 'Geri').click();
  await selectMenuOption(page, 'Kitap seçenekleri', 'Kitabı düzelt');
  await captureScreen(page, 'correct-book');
  await getButton(page, 'Geri').click();
  await selectMenuOption(page, 'Kitap seçenekleri', 'Baskıları ayır');
  await captureScreen(page, 'split-work');
  await getButton(page, 'Geri').click();
  await selectMenuOption(page, 'Kitap seçenekleri', 'Yinelenen baskıyı birleştir');
  await captureScreen(page, 'merge-edition');
  await getButton(page, /^Hayvan Çiftliği/)
    .first()
    .click();
  await captureScreen(page, 'merge-confirmation');
});
