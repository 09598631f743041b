import { shelfRoutes } from '@derkenar/contract';
import type { Locator, Page } from '@playwright/test';
import type { Reader } from '../harness/readers';
import { getButton } from './postSteps';

/** Two editions of one work, by page count. */
export const EDITION_ISBNS = { 160: '9789753638029', 180: '9786050957501' };

/** Puts the edition `isbn` on the reader's Reading shelf at `currentPage`, and returns it. */
export async function setCurrentPage(reader: Reader, isbn: string, currentPage: number) {
  const book = await reader.findBook(isbn);
  await reader.call(shelfRoutes.saveShelfItem, {
    params: { bookId: book.id },
    body: { shelf: 'reading', currentPage },
  });
  return book;
}

export function getSpoilerSwitch(page: Page) {
  return page.getByRole('switch', { name: 'Sürprizbozan içeriyor' });
}

export function getSpoilerCover(scope: Page | Locator) {
  return getButton(scope, /^Sürprizbozan, .*Göster$/);
}

export async function openMenuRow(page: Page, name: string | RegExp) {
  await getButton(page, 'Menüyü aç').click();
  await getButton(page.getByRole('dialog', { name: 'Menü' }), name).click();
}

/** Shares the open image in `format`, and returns the browser's download. */
export async function downloadShareImage(page: Page, format: 'Hikâye' | 'Kare') {
  await page.getByRole('tab', { name: format }).click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Görseli paylaş').click();
  return download;
}
