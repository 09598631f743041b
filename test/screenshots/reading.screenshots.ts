import type { Locator, Page } from '@playwright/test';
import { createClub } from '../browser/eventSteps';
import { getButton } from '../browser/postSteps';
import { goBack, openMenuItem } from '../browser/readingSteps';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

async function captureButtonTarget(page: Page, buttonName: string | RegExp, name: string) {
  await getButton(page, buttonName).first().click();
  await expect(page.getByRole('progressbar', { name: 'Yükleniyor' })).toHaveCount(0);
  await captureScreen(page, name);
}

async function captureFrom(element: Locator, name: string) {
  await element.evaluate(node => node.scrollIntoView({ block: 'center' }));
  await captureScreen(element.page(), name);
}

test('a club’s month', async ({ openApp, signInSampleReader }) => {
  const page = await openApp(await signInSampleReader());
  await page.getByRole('tab', { name: 'Kulüpler' }).click();
  await getButton(page, /^Kadıköy Okuma Kulübü/)
    .first()
    .click();
  await page.getByRole('list', { name: 'Okuma takvimi' }).waitFor();
  await captureScreen(page, 'reading-club-home');
  await captureFrom(page.getByRole('heading', { name: 'Birlikte okuma' }), 'reading-club-poll');
  await captureButtonTarget(page, 'Okuma planı', 'reading-plan');
  await captureButtonTarget(page, 'Düzenle', 'reading-schedule-form');
  await getButton(page, 'Vazgeç').click();
  await goBack(page);
  await captureButtonTarget(page, 'Okuduklarımız', 'reading-past-books');
  await goBack(page);
  await captureButtonTarget(page, /^Kitap adayları/, 'reading-nominations');
  await captureButtonTarget(page, 'Adayları oylamaya sun', 'reading-poll-form');
});

test('a new club’s poll', async ({ openApp, createReader }) => {
  const admin = await createReader();
  const club = await createClub(admin, [], 'Moda Okurları');
  const page = await openApp(admin, { path: `/open/clubs/${club.id}` });
  await captureButtonTarget(page, 'Anketler', 'reading-polls-empty');
  await getButton(page, 'Yeni anket').click();
  await page.getByRole('tab', { name: 'Tarih' }).click();
  await getButton(page, 'Tarih ekle').click();
  await page.getByRole('switch').click();
  await captureButtonTarget(page, 'Tarih ekle', 'reading-poll-form-dates');
  await getButton(page, 'Anketi başlat').click();
  await page.getByRole('radio').first().click();
  await getButton(page, 'Anketi kapat').click();
  await getButton(page.getByRole('dialog'), 'Anketi kapat').click();
  await captureFrom(getButton(page, 'Etkinliğe dönüştür'), 'reading-poll-closed');
  await getButton(page, 'Etkinliğe dönüştür').click();
  await getButton(page, 'Düzenle').waitFor();
  await captureScreen(page, 'reading-poll-event');
  await goBack(page);
  await captureFrom(getButton(page, 'Etkinliği aç'), 'reading-poll-applied');
});

test('progress, history and statistics', async ({ openApp, signInSampleReader }) => {
  const page = await openApp(await signInSampleReader());
  await openMenuItem(page, /^Okuma hedefi/);
  await captureButtonTarget(page, 'Düzenle', 'reading-goal');
  await getButton(page, 'Kapat').click();
  await captureScreen(page, 'reading-statistics');
  await getButton(page, 'Önceki yıl').click();
  await captureFrom(page.getByRole('heading', { name: /yazarlar/ }), 'reading-statistics-rankings');
  await goBack(page);
  await openMenuItem(page, /^Kitaplığım/);
  await page.getByRole('tab', { name: 'Okuyorum' }).click();
  await captureButtonTarget(page, /^İlerlemeni güncelle/, 'reading-progress');
  await captureButtonTarget(page, 'Kitabı bitirdim', 'reading-finish');
  await captureButtonTarget(page, 'Kapat', 'reading-shelf');
  await captureButtonTarget(page, /^Kürk Mantolu Madonna/, 'reading-book');
  await page.getByRole('radio', { name: 'Okuyorum' }).click();
  await captureButtonTarget(page, 'Okuma geçmişi', 'reading-history');
});
