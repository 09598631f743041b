import { shelfRoutes, statisticsRoutes } from '@derkenar/contract';
import type { Page } from '@playwright/test';
import { expect, test } from '../harness/fixtures';
import { chooseOption, getMessageInput, openChannel } from './chatSteps';
import {
  createClub,
  enterMeeting,
  getTile,
  getVisibleText,
  MEDIA_PERMISSIONS,
  pickValue,
} from './eventSteps';
import { getButton } from './postSteps';
import { goBack, openMenuItem, savePage } from './readingSteps';

const TITLE = 'Kürk Mantolu Madonna';
const ISBN_160_PAGES = '9789753638029';
const ISBN_180_PAGES = '9786050957501';
const OTHER_TITLE = 'Aylak Adam';
const OTHER_ISBN = '9789750735646';
const MINUTE_MS = 60_000;

/** Returns `[YYYY-MM-DD, HH:mm]` in the browser's time zone. */
function getLocalDateTime(minutesFromNow = 0) {
  return new Date(Date.now() + minutesFromNow * MINUTE_MS)
    .toLocaleString('sv', { timeZone: 'Europe/Istanbul' })
    .slice(0, 16)
    .split(' ');
}

function getPollOption(page: Page, name: string) {
  return page.getByRole('radio', { name });
}

function getProgressBar(page: Page, name: string) {
  return page.getByRole('progressbar', { name, exact: true });
}

async function nominateBook(page: Page, isbn: string, title: string) {
  await getButton(page, /^Kitap adayları/).click();
  await getButton(page, 'Kitap aday göster').click();
  const picker = page.getByRole('dialog');
  await picker.locator('input').fill(isbn);
  await getButton(picker, new RegExp(title)).click();
  await expect(getButton(page, new RegExp(`${title}.*Aday gösteren`))).toBeVisible();
}

async function closePoll(page: Page) {
  await getButton(page, 'Anketi kapat').click();
  await chooseOption(page, 'Anket kapatılsın mı?', 'Anketi kapat');
}

async function finishBook(page: Page, pageCount: number, rating: number) {
  await savePage(page, pageCount);
  const slider = page.getByRole('slider', { name: 'Puanım' });
  await slider.press('End');
  for (let value = 5; value > rating; value -= 0.5) await slider.press('ArrowLeft');
  await chooseOption(page, 'Son sayfaya geldin!', 'Bitir');
}

test('a club’s month, with three members on two editions @core', async ({
  openApp,
  createReader,
}) => {
  test.slow();
  const readers = await Promise.all(
    ['Ada', 'Bora', 'Cem'].map(displayName => createReader({ displayName })),
  );
  const [admin, fastReader, slowReader] = readers;
  const club = await createClub(admin, [fastReader, slowReader]);
  const path = `/open/clubs/${club.id}`;
  const pages = await Promise.all(
    readers.map(reader => openApp(reader, { path, permissions: MEDIA_PERMISSIONS })),
  );
  const [adminPage, fastPage, slowPage] = pages;

  await test.step('nominate', async () => {
    await Promise.all([
      nominateBook(fastPage, ISBN_160_PAGES, TITLE),
      nominateBook(adminPage, OTHER_ISBN, OTHER_TITLE),
    ]);
    await goBack(fastPage);
    await getButton(adminPage, 'Adayları oylamaya sun').click();
    await getButton(adminPage, 'Anketi başlat').click();
  });

  await test.step('vote on Club home and in the channel', async () => {
    await getPollOption(fastPage, TITLE).press('Enter');
    await expect(getPollOption(fastPage, TITLE)).toBeChecked();
    await openChannel(slowPage);
    await getPollOption(slowPage, OTHER_TITLE).click();
    await expect(getPollOption(adminPage, TITLE)).toContainText('%50');
    await getPollOption(slowPage, TITLE).click();
    await expect(getPollOption(adminPage, TITLE)).toHaveAccessibleName(/2 oy/);
    await closePoll(adminPage);
    await expect(slowPage.getByRole('listitem', { name: /Kazanan/ })).toContainText(TITLE);
    await getButton(adminPage, 'Kulübün kitabı yap').click();
    await expect(getVisibleText(adminPage, 'Kulüp bu kitabı okuyor')).toBeVisible();
    await goBack(slowPage);
    await goBack(adminPage);
    await goBack(adminPage);
  });

  await test.step('schedule', async () => {
    await getButton(adminPage, 'Okuma planı').click();
    await getButton(adminPage, 'Takvim oluştur').click();
    await pickValue(adminPage, 'Bitiş tarihi', getLocalDateTime(14 * 24 * 60)[0]);
    const firstPageField = adminPage
      .getByRole('group', { name: '2. bölüm' })
      .getByRole('textbox', { name: 'İlk sayfa' });
    await expect(firstPageField).toHaveValue('81');
    await firstPageField.fill('70');
    await expect(getVisibleText(adminPage, 'Bu bölüm öncekiyle çakışıyor.').first()).toBeVisible();
    await adminPage.getByRole('textbox', { name: 'Son sayfa' }).first().fill('69');
    await getButton(adminPage, 'Kaydet').click();
    await expect(getVisibleText(fastPage, 's. 70–160')).toBeVisible();
  });

  await test.step('progress', async () => {
    const { id: bookId } = await slowReader.findBook(ISBN_180_PAGES);
    await slowReader.call(shelfRoutes.saveShelfItem, {
      params: { bookId },
      body: { shelf: 'want' },
    });
    await slowPage.goto(path);
    await getButton(fastPage, 'İlerlemeni güncelle').press('Enter');
    await expect(fastPage.getByRole('textbox', { name: 'Kaldığın sayfa' })).toBeFocused();
    await fastPage.keyboard.insertText('80');
    await fastPage.keyboard.press('Enter');
    await expect(getProgressBar(fastPage, 'Grup')).toHaveAttribute('aria-valuenow', '50');
    await expect(
      getButton(fastPage, `Şu an okuyoruz · 160 sayfa · ${TITLE} · Grup: sayfa 80 · Sen: sayfa 80`),
    ).toBeVisible();
    await savePage(slowPage, 81);
    await expect(getProgressBar(slowPage, 'Sen')).toHaveAttribute('aria-valuenow', '45');
    await expect(getVisibleText(slowPage, 's. 79–180')).toBeVisible();
    await getButton(slowPage, 'Okuma planı').click();
    await expect(getProgressBar(slowPage, 'Cem')).toBeVisible();
    await slowPage.getByRole('switch', { name: 'İlerlememi kulüple paylaş' }).click();
    await expect(getProgressBar(slowPage, '1 okurun ortalaması')).toHaveAttribute(
      'aria-valuenow',
      '50',
    );
    await goBack(slowPage);
  });

  await test.step('a message stays masked until the slower reader catches up', async () => {
    const text = 'Tablodaki kadın Maria çıktı!';
    await openChannel(fastPage);
    await getMessageInput(fastPage).fill(text);
    await fastPage.getByRole('switch', { name: 'Sürprizbozan içeriyor' }).click();
    await getButton(fastPage, 'Gönder').click();
    await openChannel(slowPage);
    // Page 80 of 160 is page 90 of 180, so page 81 has not reached it.
    await expect(slowPage.getByText('90. sayfadan sonrası')).toBeVisible();
    expect(await slowPage.content()).not.toContain(text);
    await goBack(slowPage);
    await savePage(slowPage, 90);
    await openChannel(slowPage);
    await expect(slowPage.getByTestId('message').filter({ hasText: text })).toBeVisible();
    await Promise.all([goBack(fastPage), goBack(slowPage)]);
  });

  await test.step('the winning date becomes the meeting', async () => {
    const [date, time] = getLocalDateTime(10);
    await goBack(adminPage);
    await getButton(adminPage, 'Anketler').click();
    await getButton(adminPage, 'Yeni anket').click();
    await adminPage.getByRole('tab', { name: 'Tarih' }).click();
    await getButton(adminPage, 'Tarih ekle').click();
    await getButton(adminPage, 'Anketi başlat').click();
    await expect(getVisibleText(adminPage, /2 ile 10 arasında seçenek/)).toBeVisible();
    await pickValue(adminPage, '1. seçeneğin tarihi', date);
    await pickValue(adminPage, '1. seçeneğin saati', time);
    await getButton(adminPage, 'Tarih ekle').click();
    await getButton(adminPage, 'Anketi başlat').click();
    await getPollOption(fastPage, time.replace(':', '.')).first().click();
    await expect(getPollOption(adminPage, '1 oy')).toBeVisible();
    await closePoll(adminPage);
    await getButton(adminPage, 'Etkinliğe dönüştür').click();
    await getButton(adminPage, 'Düzenle').click();
    await expect(adminPage.getByRole('textbox').first()).toHaveValue(`${TITLE} buluşması`);
    await getButton(adminPage, 'Vazgeç').click();
    await goBack(adminPage);
    await getButton(adminPage, 'Etkinliği aç').click();
    for (const page of [fastPage, slowPage])
      await getButton(page, new RegExp(`${TITLE} buluşması`))
        .first()
        .click();
    await Promise.all(pages.map(enterMeeting));
    for (const name of ['Bora', 'Cem']) await expect(getTile(adminPage, name)).toBeVisible();
  });

  await test.step('ratings, and the book in the club’s history', async () => {
    await Promise.all(pages.map(page => page.goto(path)));
    await expect(getProgressBar(slowPage, 'Sen')).toHaveAttribute('aria-valuenow', '50');
    await Promise.all([
      finishBook(adminPage, 160, 5),
      finishBook(fastPage, 160, 4.5),
      finishBook(slowPage, 180, 3.5),
    ]);
    for (const reader of readers) {
      await expect
        .poll(async () => (await reader.call(statisticsRoutes.getStatistics)).ratingAverage)
        .not.toBeNull();
    }
    await getButton(adminPage, 'Okuma planı').click();
    await getButton(adminPage, 'Kitabı kulüpçe bitir').click();
    await chooseOption(adminPage, 'Kulüp bu kitabı bitirdi mi?', 'Bitir');
    await getButton(slowPage, 'Okuduklarımız').click();
    await expect(getButton(slowPage, new RegExp(TITLE))).toContainText(/4,3.*3 üyenin puanı/);
  });
});

test('a reader rereads a book offline, and both readings count', async ({
  openApp,
  createReader,
}) => {
  const reader = await createReader();
  const { id: bookId } = await reader.findBook(ISBN_160_PAGES);
  const lastYear = Number(getLocalDateTime()[0].slice(0, 4)) - 1;
  await reader.call(shelfRoutes.saveShelfItem, {
    params: { bookId },
    body: { shelf: 'read', dateRead: `${lastYear}-03-09` },
  });
  const page = await openApp(reader);
  await openMenuItem(page, /^Kitaplığım/);
  await getButton(page, /^Raf seçenekleri/).click();

  await page.context().setOffline(true);
  await chooseOption(page, TITLE, /^Yeniden oku/);
  await page.getByRole('tab', { name: 'Okuyorum' }).click();
  await savePage(page, 161);
  await expect(page.getByText('Bu kitap 160 sayfa.')).toBeVisible();
  await page.getByRole('tab', { name: 'Yüzde' }).click();
  await page.getByRole('textbox', { name: 'Okuduğun yüzde' }).fill('25');
  await chooseOption(page, 'Nerede kaldın?', 'Kaydet');
  await expect(getVisibleText(page, '40 / 160 sayfa')).toBeVisible();
  await page.context().setOffline(false);

  await getButton(page, new RegExp(`^${TITLE}`)).click();
  await savePage(page, 160);
  await page.getByRole('dialog').getByRole('slider').press('End');
  await getButton(page, 'Bitir ve inceleme yaz').click();
  await expect(page.getByRole('slider', { name: 'Puanın' })).toHaveAttribute(
    'aria-valuetext',
    '5 üzerinden 5,0 puan',
  );
  await getButton(page, 'Vazgeç').click();

  await page.getByRole('radio', { name: 'Okudum' }).click();
  await getButton(page, 'Okuma geçmişi').click();
  await expect(getVisibleText(page, 'Bitirdin')).toHaveCount(2);
  await getButton(page, `Bitiş: 9 Mart ${lastYear}`).click();
  await page.getByRole('dialog').locator('input').fill(`${lastYear}-04-02`);
  await chooseOption(page, 'Bitiş', 'Bitti');
  for (let count = 0; count < 3; count += 1) await goBack(page);

  await openMenuItem(page, /^Okuma hedefi/);
  await getButton(page, 'Hedef belirle').click();
  await page.getByRole('textbox').fill('4');
  await getButton(page, 'Kaydet').click();
  await expect(getVisibleText(page, '/ 4 kitap · 3 kitap kaldı')).toBeVisible();
  await getButton(page, 'Önceki yıl').click();
  await expect(page.getByRole('img', { name: 'Nisan · 160 sayfa' })).toBeVisible();
});
