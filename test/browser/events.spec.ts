import { readFile } from 'node:fs/promises';
import { clubRoutes, eventRoutes } from '@derkenar/contract';
import { expect, test } from '../harness/fixtures';
import { openMessageMenu } from './chatSteps';
import {
  createClub,
  createEvent,
  enterMeeting,
  expectPlayingVideo,
  getTile,
  getVisibleText,
  MEDIA_PERMISSIONS,
  pickValue,
} from './eventSteps';
import { submitReport } from './moderationSteps';
import { attachBook, getButton, pressDialogButton } from './postSteps';

test('an admin creates, moves, cancels and duplicates an event that a member follows', async ({
  createReader,
  openApp,
}) => {
  const [admin, member] = [await createReader(), await createReader()];
  const club = await createClub(admin, [member]);
  const page = await openApp(admin, { path: `/open/clubs/${club.id}` });
  const memberPage = await openApp(member, { path: `/open/clubs/${club.id}` });

  await page.getByRole('tab', { name: 'Etkinlikler' }).click();
  await getButton(page, 'Etkinlik oluştur').click();
  await pickValue(page, 'Başlangıç tarihi', '2040-10-11');
  await pickValue(page, 'Bitiş saati', '20:00');
  await expect(page.getByText('Bitiş, başlangıçtan sonra olmalı.')).toBeVisible();
  await pickValue(page, 'Bitiş saati', '22:00');
  await expect(page.getByText('Bitiş, başlangıçtan sonra olmalı.')).toBeHidden();
  await page.getByRole('textbox', { name: 'Başlık' }).fill('Sahaf gezisi');
  await page.getByRole('tab', { name: 'Yüz yüze' }).click();
  await page.getByRole('textbox', { name: 'Adres' }).fill('Akmar Pasajı, Kadıköy');
  await attachBook(page, 'Kürk Mantolu', 'Kürk Mantolu Madonna');
  await getButton(page, 'Etkinliği oluştur').click();
  await expect(getButton(page, 'Takvime ekle')).toBeVisible();
  await expect(getVisibleText(page, '11 Ekim 2040 Perşembe')).toBeVisible();
  await expect(getButton(page, /Kürk Mantolu Madonna/)).toBeVisible();

  await memberPage.getByRole('radio', { name: 'Katılıyorum' }).click();
  await getButton(memberPage, /Sahaf gezisi.*1 katılımcı/).click();
  const mapAddresses: string[] = [];
  memberPage.once('dialog', dialog => {
    mapAddresses.push(dialog.defaultValue());
    return dialog.dismiss();
  });
  await getButton(memberPage, /Haritada aç/).click();
  expect(mapAddresses).toEqual(['Akmar Pasajı, Kadıköy']);
  await expect(getButton(memberPage, 'Etkinlik seçenekleri')).toBeHidden();

  await getButton(page, 'Kimlerin katıldığını gör').click();
  await expect(page.getByRole('dialog').getByText(member.displayName)).toBeVisible();
  await page.keyboard.press('Escape');
  await getButton(page, 'Etkinlik seçenekleri').click();
  await getButton(page, 'Düzenle').click();
  await pickValue(page, 'Başlangıç saati', '14:00');
  await getButton(page, 'Kaydet').click();
  await expect(getVisibleText(memberPage, '14.00–16.00')).toBeVisible();

  await getButton(page, 'Etkinlik seçenekleri').click();
  await getButton(page, 'Etkinliği iptal et').click();
  await getButton(page, 'İptal et').click();
  await expect(getVisibleText(memberPage, 'İptal edildi')).toBeVisible();
  await expect(memberPage.getByRole('radio')).toHaveCount(0);

  await getButton(page, 'Etkinlik seçenekleri').click();
  await getButton(page, 'Kopyasını oluştur').click();
  await getButton(page, 'Etkinliği oluştur').click();
  await expect(getButton(page, 'Takvime ekle')).toBeVisible();
  await expect(getVisibleText(page, '18 Ekim 2040 Perşembe')).toBeVisible();

  await member.call(clubRoutes.leaveClub, { params: { id: club.id } });
  await expect(memberPage.getByText('Bu etkinlik görüntülenemiyor')).toBeVisible();
  await getButton(memberPage, 'Geri').click();
  const card = memberPage.getByRole('article', { name: 'Sahaf gezisi' });
  await expect(card).toContainText('Perşembe 14.00');
  await expect(card.getByRole('button').or(card.getByRole('radio'))).toHaveCount(0);
});

test('shows and exports 20:00 in İstanbul as 19:00 and 18:00 in Berlin', async ({
  createReader,
  openApp,
}) => {
  const admin = await createReader();
  const club = await createClub(admin, []);
  const page = await openApp(admin, { timezoneId: 'Europe/Berlin' });
  for (const [date, expectedRange] of [
    ['2040-07-12', '19.00–20.30'],
    ['2040-01-12', '18.00–19.30'],
  ] as const) {
    const event = await createEvent(admin, club.id, 0, {
      startsAt: `${date}T20:00:00+03:00`,
      endsAt: `${date}T21:30:00+03:00`,
    });
    await page.goto(`/open/events/${event.id}`);
    await expect(page.getByText(expectedRange)).toBeVisible();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      getButton(page, 'Takvime ekle').click(),
    ]);
    const day = date.replaceAll('-', '');
    expect((await readFile(await download.path(), 'utf8')).split('\r\n')).toEqual(
      expect.arrayContaining([
        `DTSTART:${day}T170000Z`,
        `DTEND:${day}T183000Z`,
        `SUMMARY:${event.title}`,
      ]),
    );
  }
});

test('offers reminders after an answer, and alerts an hour before the start', async ({
  createReader,
  openApp,
}) => {
  const admin = await createReader();
  const event = await createEvent(admin, (await createClub(admin, [])).id, 65);
  const page = await openApp(admin);
  await page.clock.install();
  await page.goto(`/open/events/${event.id}`);
  await expect(getButton(page, 'Toplantıya katıl')).toBeDisabled();
  await page.getByRole('radio', { name: 'Belki' }).click();
  page.once('dialog', dialog => dialog.accept());
  await getButton(page, 'Hatırlat').click();
  await expect(async () => {
    await page.clock.fastForward('05:00');
    expect(await page.getByTestId('system-alert').allTextContents()).toEqual([
      expect.stringContaining(event.title),
    ]);
  }).toPass();
});

test('a member joins with video ten minutes early, and an admin moderates @acceptance', async ({
  createReader,
  openApp,
}) => {
  test.slow();
  const [admin, member] = [await createReader(), await createReader()];
  const event = await createEvent(admin, (await createClub(admin, [member])).id, 10);
  const options = { path: `/open/events/${event.id}`, permissions: MEDIA_PERMISSIONS };
  const [adminPage, page] = [await openApp(admin, options), await openApp(member, options)];
  await enterMeeting(adminPage);
  await enterMeeting(page);
  await expectPlayingVideo(page, admin.displayName);
  await expectPlayingVideo(adminPage, member.displayName);

  await getButton(page, 'Sohbet').click();
  await page.getByRole('dialog').getByRole('textbox').fill(`@${admin.handle} sesim geliyor mu?`);
  await getButton(page, 'Gönder').click();
  await expect(getButton(adminPage, 'Sohbet, 1 yeni')).toBeVisible();
  await expect(page.getByRole('dialog').getByRole('link')).toHaveCount(0);
  await pressDialogButton(page, '# genel', 'Geri');
  await expect(getButton(page, 'genel')).toBeVisible();
  await pressDialogButton(page, 'Kulüp sohbeti', 'Kapat');
  await getButton(adminPage, 'Sohbet, 1 yeni').click();
  await openMessageMenu(adminPage, 'sesim geliyor mu?');
  await getButton(adminPage, 'Şikâyet et').click();
  await submitReport(adminPage, 'Spam');
  await pressDialogButton(adminPage, 'Şikâyet et', 'Bitti');

  await page.getByRole('switch', { name: 'Söz iste' }).click();
  await getButton(adminPage, 'Katılımcılar: 2').click();
  const row = adminPage.getByRole('group', { name: member.displayName });
  const microphone = page.getByRole('switch', { name: 'Mikrofon' });
  await expect(row).toContainText('Söz istiyor');
  await getButton(row, 'Sesini kapat').click();
  await expect(page.getByText('Bir yönetici sesini kapattı')).toBeVisible();
  await expect(microphone).toBeDisabled();
  await getButton(row, 'Söz ver').click();
  await expect(microphone).toBeEnabled();
  await expect(microphone).not.toBeChecked();

  await getButton(row, 'Çıkar').click();
  await pressDialogButton(adminPage, `${member.displayName} toplantıdan çıkarılsın mı?`, 'Çıkar');
  await expect(page.getByText('Toplantıdan çıkarıldın')).toBeVisible();
  await getButton(page, 'Kapat').click();
  await enterMeeting(page);
  await expect(page.getByRole('alert')).toContainText(/Toplantıya katılamadın.*çıkardı/);
  await getButton(adminPage, 'Yeniden kabul et').click();
  await expect(adminPage.getByText('Çıkarılanlar')).toBeHidden();
  await getButton(page, 'Yeniden katıl').click();
  await getButton(page, 'Şimdi katıl').click();
  await expect(row).toBeVisible();

  await getButton(page, 'Ayrıl').click();
  await expect(getButton(page, 'Toplantıya katıl')).toBeVisible();
  await expect(row).toBeHidden();
});

test('a member who denies the camera joins listen-only with a notice @acceptance', async ({
  createReader,
  openApp,
}) => {
  const [admin, member] = [await createReader(), await createReader()];
  const event = await createEvent(admin, (await createClub(admin, [member])).id, 10);
  const path = `/open/events/${event.id}`;
  const adminPage = await openApp(admin, { path, permissions: MEDIA_PERMISSIONS });
  const page = await openApp(member, { path, permissions: ['microphone'] });
  await enterMeeting(adminPage);
  await enterMeeting(page);

  const notice = page.getByRole('status').filter({ hasText: 'Yalnızca dinliyorsun' });
  await expect(notice).toContainText('Kamera izni verilmedi.');
  await expect(getButton(notice, 'Ayarları aç')).toBeVisible();
  await expectPlayingVideo(page, admin.displayName);
  await expect(getTile(adminPage, member.displayName)).toContainText('Dinleyici');

  await page.context().grantPermissions(MEDIA_PERMISSIONS);
  await page.getByRole('switch', { name: 'Kamera' }).click();
  await expect(notice).toBeHidden();
  await expectPlayingVideo(adminPage, member.displayName);

  await admin.call(eventRoutes.cancelEvent, { params: { id: event.id } });
  await expect(page.getByRole('heading', { name: 'Etkinlik iptal edildi' })).toBeVisible();
});

test('an admin starts a meeting now, returns to it and ends it', async ({
  createReader,
  openApp,
}) => {
  const admin = await createReader();
  const club = await createClub(admin, []);
  const page = await openApp(admin, {
    path: `/open/clubs/${club.id}`,
    permissions: MEDIA_PERMISSIONS,
  });
  await page.getByRole('tab', { name: 'Etkinlikler' }).click();
  await getButton(page, 'Şimdi toplantı başlat').click();
  await getButton(page, 'Toplantıyı başlat').click();
  await getButton(page, 'Şimdi katıl').click();
  await expect(getVisibleText(page, 'Canlı')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Mikrofon' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Kamera' })).not.toBeChecked();
  await getButton(page, 'Ayrıl').click();
  await expect(page.getByRole('article', { name: 'Kulüp sohbeti' })).toContainText('Şu an sürüyor');

  await enterMeeting(page);
  await getButton(page, 'Katılımcılar: 1').click();
  await getButton(page, 'Toplantıyı bitir').click();
  await pressDialogButton(page, 'Toplantı herkes için bitirilsin mi?', 'Bitir');
  await expect(page.getByRole('heading', { name: 'Toplantı sona erdi' })).toBeVisible();
  await getButton(page, 'Kapat').click();
  await expect(getButton(page, 'Toplantıya katıl')).toBeHidden();
});
