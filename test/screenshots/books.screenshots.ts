import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

test('library and book', async ({ openApp, signInSampleReader }) => {
  const page = await openApp(await signInSampleReader());
  await page.getByRole('tab', { name: 'Kütüphane' }).click();
  const searchField = page.getByRole('searchbox');
  await searchField.fill('sabahattin al');
  await searchField.press('Enter');
  await expect(page.getByText(/için \d+ sonuç/)).toBeVisible();
  await captureScreen(page, 'library-search');
  await searchField.fill('9789750719388');
  await expect(page.getByText('Bu bir ISBN değil')).toBeVisible();
  await captureScreen(page, 'library-malformed-isbn');
  await searchField.clear();
  await expect(page.getByText('Çok okunanlar')).toBeVisible();
  await searchField.blur();
  await captureScreen(page, 'library');

  await searchField.fill('9789750719387');
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreen(page, 'book');
  await page.mouse.move(160, 600);
  await page.mouse.wheel(0, 640);
  await captureScreen(page, 'book-reviews');
});

test('my library', async ({ openApp, signInSampleReader }) => {
  const page = await openApp(await signInSampleReader(), { path: '/open/users/elifokur' });
  await page.getByRole('button', { name: /\d Okudum/ }).click();
  const optionsButton = page.getByRole('button', { name: 'Raf seçenekleri' }).first();
  await expect(optionsButton).toBeVisible();
  await captureScreen(page, 'my-library');
  await page.getByRole('tab', { name: 'Okuyorum' }).click();
  await captureScreen(page, 'my-library-reading');
  await page.getByRole('tab', { name: 'Okudum' }).click();
  await optionsButton.click();
  await captureScreen(page, 'my-library-options');
  await page.getByRole('button', { name: 'Okuma tarihi' }).click();
  await captureScreen(page, 'my-library-date-read');
});

test('the longest title and empty shelves', async ({ openApp, createReader, server }) => {
  const [{ id }] = await server.runSql(
    'select id from books order by length(concat(title, subtitle)) desc limit 1',
  );
  const page = await openApp(await createReader(), { path: `/open/books/${id}` });
  await expect(page.getByRole('slider')).toBeVisible();
  await captureScreen(page, 'book-long-title');
  await page.getByRole('button', { name: 'Geri', exact: true }).click();
  await page.getByRole('tab', { name: 'Kütüphane' }).click();
  await page.getByRole('button', { name: 'Kitaplığım', exact: true }).click();
  await expect(page.getByText('Bu raf henüz boş')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'my-library-empty-offline');
});
