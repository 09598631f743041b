import path from 'node:path';
import { expect, test } from '../harness/fixtures';
import { REPOSITORY_DIRECTORY } from '../support/paths';
import { completeProfileSetup } from './authSteps';
import { openMyLibrary } from './catalogueSteps';
import { attachPhotos, getArticle, getButton, startPost } from './postSteps';

test('signs up, views a photo, reloads it on reconnect and goes back in a desktop window', async ({
  openApp,
  createAccount,
}) => {
  const page = await openApp(await createAccount(), { viewport: { width: 1280, height: 850 } });
  await completeProfileSetup(page, 'masa_okuru');
  await startPost(page, 'Masamdan bir kare.');
  await attachPhotos(page, path.join(REPOSITORY_DIRECTORY, 'app/assets/icon.png'));
  const response = page.waitForResponse(candidate => candidate.url().endsWith('/posts'));
  await getButton(page, 'Paylaş').click();
  await response;
  const post = getArticle(page, 'Masamdan bir kare.').filter({ has: getButton(page, /Beğen/) });
  await getButton(post, /otoğraf/).click();
  await expect
    .poll(() => page.getByRole('dialog').locator('img').last().boundingBox())
    .toMatchObject({ x: 445, width: 390 });
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.route('**/media/**', route => route.abort());
  const failedRequest = page.waitForEvent('requestfailed');
  await getButton(post, /otoğraf/).click();
  await failedRequest;
  await page.context().setOffline(true);
  await page.unrouteAll();
  await expect(page.getByText('Çevrim dışısın')).toBeAttached();
  const photo = page.getByRole('dialog').locator('img[src^="blob:"]');
  await expect(photo).toHaveCount(0);
  await page.context().setOffline(false);
  await expect(photo).toBeVisible();
  await getButton(page, 'Kapat').click();

  await openMyLibrary(page);
  await expect(page.getByText('Bu raf henüz boş')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('searchbox', { name: 'Kitap ara' })).toBeVisible();
});
