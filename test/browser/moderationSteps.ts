import { moderationRoutes, type ReportInput } from '@derkenar/contract';
import type { Page } from '@playwright/test';
import type { Reader } from '../harness/readers';
import { selectSideMenuItem } from './authSteps';
import { getButton } from './postSteps';

export function createReport(
  reporter: Reader,
  targetId: string,
  fields: Partial<ReportInput> = {},
) {
  return reporter.call(moderationRoutes.createReport, {
    body: { targetType: 'post', targetId, reason: 'spam', ...fields },
  });
}

/** Completes the open report form. */
export async function submitReport(page: Page, reason: string, note = '') {
  await page.getByRole('radio', { name: reason }).click();
  await page.getByRole('textbox', { name: 'Not (isteğe bağlı)' }).fill(note);
  await getButton(page, 'Şikâyeti gönder').click();
  await page.getByText('Şikâyetini aldık').waitFor();
}

export async function openSetting(page: Page, name: string) {
  await selectSideMenuItem(page, 'Ayarlar');
  await page.getByRole('button', { name }).click();
}

/** Fills the open sheet's text field and presses its submit button. */
export async function submitSheet(page: Page, text: string, buttonName: string) {
  await page.getByRole('dialog').getByRole('textbox').fill(text);
  await getButton(page.getByRole('dialog'), buttonName).click();
}
