import type { Page } from '@playwright/test';
import { getButton } from './postSteps';

/** Opens the progress sheet and saves a page: the two taps. */
export async function savePage(page: Page, pageNumber: number) {
  await getButton(page, /^İlerlemeni güncelle/)
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Kaldığın sayfa' }).fill(String(pageNumber));
  await getButton(page, 'Kaydet').click();
}

export async function openMenuItem(page: Page, name: RegExp) {
  await getButton(page, /^Menüyü aç/).click();
  await getButton(page, name).click();
}

export function goBack(page: Page) {
  return getButton(page, 'Geri').click();
}
