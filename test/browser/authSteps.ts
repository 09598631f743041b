import type { Page } from '@playwright/test';

export async function requestSignInCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-posta adresin' }).fill(email);
  await page.getByRole('button', { name: 'Giriş kodu gönder' }).click();
}

export function typeSignInCode(page: Page, code: string) {
  return page.getByRole('textbox', { name: 'Giriş kodu' }).pressSequentially(code);
}

export async function fillProfileSetup(page: Page, handle: string) {
  await page.getByRole('textbox', { name: 'Görünen ad' }).fill('Deniz Yılmaz');
  await page.getByRole('textbox', { name: 'Kullanıcı adı' }).fill(handle);
  await page.getByRole('button', { name: /^Şehir/ }).click();
  await page.getByLabel('Şehir ara').fill('izmir');
  await page.getByRole('radio', { name: 'İzmir' }).click();
  await page.getByRole('radio', { name: '18 ve üzeri' }).click();
  await page.getByRole('checkbox', { name: /kabul ediyorum/ }).click();
}

export async function completeProfileSetup(page: Page, handle: string) {
  await fillProfileSetup(page, handle);
  await page.getByRole('button', { name: 'Okumaya başla' }).click();
}

export async function openSideMenu(page: Page) {
  await page.getByRole('button', { name: 'Menüyü aç' }).click();
  return page.getByRole('dialog', { name: 'Menü' });
}

export async function selectSideMenuItem(page: Page, name: string) {
  const menu = await openSideMenu(page);
  await menu.getByRole('button', { name }).click();
}
