import { BLANK_PAGE_PATH } from '../harness/appServer';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

const LIST_URL_PATTERN = /\/(me\/clubs|clubs|conversations)(\?|$)/;

test('loading, failed and offline lists', async ({ openApp, signInSampleReader }) => {
  const page = await openApp(await signInSampleReader(), { path: BLANK_PAGE_PATH });
  let failRequests;
  const failure = new Promise(resolve => (failRequests = resolve));
  await page.route(LIST_URL_PATTERN, async route => {
    await failure;
    await route.fulfill({ status: 500, json: { code: 'internal_error', message: '' } });
  });
  await page.goto('/');
  await page.getByRole('tab', { name: 'Kulüpler' }).click();
  await captureScreen(page, 'clubs-loading');
  failRequests();
  await page.getByText('Kulüplerin yüklenemedi').waitFor();
  await captureScreen(page, 'clubs-error');
  await page.getByRole('tab', { name: 'Mesajlar' }).click();
  await page.context().setOffline(true);
  await captureScreen(page, 'messages-offline');
});

test('links that lead to nothing', async ({ openApp, createReader }) => {
  const page = await openApp(await createReader(), { path: `/open/invites/${'a'.repeat(43)}` });
  await expect(page.getByText('Bu davet artık geçerli değil')).toBeVisible();
  await captureScreen(page, 'club-invite-invalid');
  await page.goto('/open/events/987654');
  await expect(page.getByText('Bu etkinlik görüntülenemiyor')).toBeVisible();
  await captureScreen(page, 'event-not-found');
});
