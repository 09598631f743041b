import { authRoutes, getErrorMessage } from '@derkenar/contract';
import type { Page } from '@playwright/test';
import { expect, test } from '../harness/fixtures';

async function submitProviderForm(
  page: Page,
  { email = '', isVerified = true, action = 'Sign in' },
) {
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'OpenID ile devam et' }).click();
  const popup = await popupPromise;
  await popup.getByLabel('Email address').fill(email);
  await popup.getByLabel('Mark as unverified').setChecked(!isVerified);
  await Promise.all([
    popup.waitForEvent('close'),
    popup.getByRole('button', { name: action }).click({ noWaitAfter: true }),
  ]);
}

test('takes a new address to profile setup', async ({ openApp }) => {
  const page = await openApp();
  await submitProviderForm(page, { email: `${crypto.randomUUID()}@example.com` });
  await expect(page.getByRole('textbox', { name: 'Kullanıcı adı' })).toBeVisible();
});

test('signs in to an existing account only with a verified address', async ({
  openApp,
  createReader,
}) => {
  const reader = await createReader();
  const listSessions = async () => (await reader.call(authRoutes.listSessions)).items;
  const page = await openApp();

  await submitProviderForm(page, { action: 'Cancel' });
  await submitProviderForm(page, { email: reader.email, isVerified: false });
  await expect(page.getByText(getErrorMessage('email_not_verified', 'tr'))).toBeVisible();
  expect(await listSessions()).toHaveLength(1);

  await submitProviderForm(page, { email: reader.email });
  await expect(page.getByRole('tablist').last()).toBeVisible();
  expect(await listSessions()).toHaveLength(2);
});
