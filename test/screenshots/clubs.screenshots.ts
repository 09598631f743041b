import { clubRoutes } from '@derkenar/contract';
import type { Locator, Page } from '@playwright/test';
import { getButton } from '../browser/postSteps';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

/** Presses `control`, and captures the page once it has loaded. */
async function captureAfterPress(control: Locator, name: string) {
  const page = control.page();
  await control.click();
  // getByRole skips the aria-hidden feed tab, whose list ends in a next-page spinner.
  await expect(
    page.getByRole('progressbar').and(page.locator(':not([aria-valuenow]):visible')),
  ).toHaveCount(0);
  await captureScreen(page, name);
}

async function captureSection(page: Page, heading: string, name: string) {
  await page.getByRole('heading', { name: heading }).evaluate(node => node.scrollIntoView());
  await captureScreen(page, name);
}

test('an admin’s clubs', async ({ openApp, signInSampleReader }) => {
  const page = await openApp(await signInSampleReader());
  const getTab = (name: string) => page.getByRole('tab', { name });
  await captureAfterPress(getTab('Kulüpler'), 'clubs');
  await captureSection(page, 'Kulüpleri keşfet', 'clubs-browse');
  await captureAfterPress(getButton(page, 'Filtrele'), 'clubs-filters');
  await getButton(page, 'Kulüpleri göster').click();
  await captureAfterPress(getButton(page, /^Kadıköy Okuma Kulübü/).first(), 'club-home');
  await captureSection(page, 'Hakkında', 'club-channels');
  await captureAfterPress(getTab('Gönderiler'), 'club-posts');
  await captureAfterPress(getButton(page, 'Kulübe yaz'), 'club-composer');
  await getButton(page, 'Vazgeç').click();
  await captureAfterPress(getTab('Üyeler'), 'club-members');
  await getButton(page, 'Kulüp seçenekleri').click();
  await captureAfterPress(getButton(page, 'Kulübü yönet'), 'club-settings');
  await captureAfterPress(getButton(page, /^Katılım istekleri/), 'club-requests');
  await getButton(page, 'Geri').click();
  await getButton(page, 'Davet bağlantıları').click();
  await captureAfterPress(getButton(page, 'Bağlantı oluştur'), 'club-invite-links');
  await getButton(page, 'Geri').click();
  await captureAfterPress(getButton(page, /^Kadıköy Okuma Kulübü/), 'club-form');
  await captureSection(page, 'Katılım', 'club-form-joining');
  await getButton(page, 'Vazgeç').click();
  await captureAfterPress(getButton(page, 'duyurular'), 'club-channel-form');
});

test('a club seen from outside', async ({ openApp, createReader }) => {
  const [admin, visitor] = [
    await createReader({ displayName: 'Nazlı Erdem' }),
    await createReader(),
  ];
  const page = await openApp(visitor);
  await captureAfterPress(page.getByRole('tab', { name: 'Kulüpler' }), 'clubs-none-joined');
  await captureAfterPress(getButton(page, /^Galata Şiir/), 'club-visitor');
  await getButton(page, 'Geri').click();
  await captureAfterPress(getButton(page, /^İstek gönder: Kadıköy/), 'club-join-question');

  const { id } = await admin.call(clubRoutes.createClub, {
    body: {
      name: 'Kahramanmaraş Karşılaştırmalı Edebiyat ve Çeviri Meraklıları',
      description: '',
      city: 'Kahramanmaraş',
      joinMode: 'approval',
      isListed: false,
    },
  });
  const { url } = await admin.call(clubRoutes.createClubInvite, { params: { id } });
  await page.goto(url);
  await expect(getButton(page, 'Katıl')).toBeVisible();
  await captureScreen(page, 'club-invitation');
  await getButton(page, 'Katıl').click();
  await page.getByRole('tab', { name: 'Gönderiler' }).click();
  await admin.call(clubRoutes.updateClub, { params: { id }, body: { isArchived: true } });
  await expect(page.getByText('Bu kulüp arşivde')).toBeVisible();
  await captureScreen(page, 'club-archived');
});
