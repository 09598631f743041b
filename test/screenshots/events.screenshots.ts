import { eventRoutes, meetingRoutes } from '@derkenar/contract';
import {
  createClub,
  createEvent,
  enterMeeting,
  expectPlayingVideo,
  getVisibleText,
  MEDIA_PERMISSIONS,
  pickValue,
} from '../browser/eventSteps';
import { getButton } from '../browser/postSteps';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

const DAY_MINUTES = 24 * 60;
const LONGEST_NAME = 'Mukaddes Gülümser Abdurrahmanoğlu Mühendisoğulları';

test('events', async ({ openApp, createReader }) => {
  const admin = await createReader({ displayName: 'Zeynep Kaya' });
  const members = await Promise.all(
    ['Mert Demir', 'Selin Arslan', LONGEST_NAME].map(displayName => createReader({ displayName })),
  );
  const club = await createClub(admin, members, 'Moda Akşam Okumaları');
  const onlineEvent = await createEvent(admin, club.id, 10, {
    description:
      'Kürk Mantolu Madonna’nın ikinci yarısını konuşuyoruz. Notlarını ve çayını al, gel.',
    bookId: (await admin.findBook('Kürk Mantolu Madonna')).id,
  });
  const inPersonEvent = await createEvent(admin, club.id, 9 * DAY_MINUTES, {
    title:
      'Sahaflar Çarşısı’nda eski baskıların ve kenar notlarının izinde uzun bir sonbahar yürüyüşü, ardından çay ve sohbet',
    mode: 'in_person',
    place: 'Sahaflar Çarşısı, Beyazıt Mahallesi, Çadırcılar Caddesi, Fatih, İstanbul',
  });
  await createEvent(admin, club.id, -7 * DAY_MINUTES, { title: 'Tanışma akşamı' });
  for (const reader of [admin, ...members]) {
    for (const { id } of [onlineEvent, inPersonEvent])
      await reader.call(eventRoutes.setRsvp, { params: { id }, body: { answer: 'going' } });
  }

  const page = await openApp(admin, { path: `/open/clubs/${club.id}` });
  await getButton(page, 'Tümü').first().click();
  await captureScreen(page, 'events');
  await getButton(page, /Raif Efendi/).click();
  await expect(getButton(page, 'Takvime ekle')).toBeVisible();
  await captureScreen(page, 'event-online');
  await getButton(page, 'Kimlerin katıldığını gör').click();
  await captureScreen(page, 'event-attendees');
  await page.keyboard.press('Escape');
  await getButton(page, 'Geri').click();
  await getButton(page, /Sahaflar Çarşısı/).click();
  await expect(getButton(page, 'Takvime ekle')).toBeVisible();
  await captureScreen(page, 'event-in-person');
  await admin.call(eventRoutes.cancelEvent, { params: { id: inPersonEvent.id } });
  await expect(getVisibleText(page, 'İptal edildi')).toBeVisible();
  await captureScreen(page, 'event-cancelled');

  await page.goto(`/open/clubs/${club.id}`);
  await page.getByRole('tab', { name: 'Etkinlikler' }).click();
  await page.getByText('Tanışma akşamı').scrollIntoViewIfNeeded();
  await captureScreen(page, 'events-of-club');
  await getButton(page, 'Şimdi toplantı başlat').click();
  await captureScreen(page, 'event-start-now');
  await page.keyboard.press('Escape');
  await getButton(page, 'Etkinlik oluştur').click();
  await pickValue(page, 'Bitiş saati', '19:00');
  await captureScreen(page, 'event-form');
});

test('meeting', async ({ openApp, createReader }) => {
  const admin = await createReader({ displayName: 'Zeynep Kaya' });
  const member = await createReader({ displayName: LONGEST_NAME });
  const club = await createClub(admin, [member], 'Moda Roman Kulübü');
  const event = await createEvent(admin, club.id, -4);
  const path = `/open/events/${event.id}`;
  const adminPage = await openApp(admin, { path, permissions: MEDIA_PERMISSIONS });
  await getButton(adminPage, 'Toplantıya katıl').click();
  await expect(getButton(adminPage, 'Şimdi katıl')).toBeEnabled();
  await captureScreen(adminPage, 'meeting-entry');

  const page = await openApp(member, { path, permissions: [] });
  await getButton(page, 'Toplantıya katıl').click();
  await expect(getButton(page, 'Dinleyici olarak katıl')).toBeEnabled();
  await captureScreen(page, 'meeting-entry-denied');
  await adminPage.getByRole('switch', { name: 'Kamera' }).click();
  await getButton(adminPage, 'Şimdi katıl').click();
  await getButton(page, 'Dinleyici olarak katıl').click();
  await expectPlayingVideo(page, admin.displayName);
  await page.getByRole('switch', { name: 'Söz iste' }).click();
  await captureScreen(page, 'meeting-listen-only');
  await captureScreen(adminPage, 'meeting');

  await adminPage.getByRole('switch', { name: 'Kamera' }).click();
  await adminPage.getByRole('switch', { name: 'Mikrofon' }).click();
  await getButton(page, 'Sohbet').click();
  await page.getByRole('dialog').getByRole('textbox').fill('Vapurdayım, şimdilik dinliyorum.');
  await getButton(page, 'Gönder').click();
  await captureScreen(page, 'meeting-chat');
  await getButton(adminPage, 'Katılımcılar: 2').click();
  await captureScreen(adminPage, 'meeting-participants');
  await getButton(adminPage, /^Şikâyet et/).click();
  await captureScreen(adminPage, 'meeting-report');

  await admin.call(meetingRoutes.removeParticipant, {
    params: { id: event.id, userId: member.id },
  });
  await expect(page.getByText('Toplantıdan çıkarıldın')).toBeVisible();
  await captureScreen(page, 'meeting-removed');
  await getButton(page, 'Kapat').click();
  await enterMeeting(page);
  await expect(page.getByText('Toplantıya katılamadın')).toBeVisible();
  await captureScreen(page, 'meeting-refused');
});

// axe-core does not enter the app's frame, so the page is also opened by itself.
test('meeting page', async ({ openApp, createReader }) => {
  const [admin, ...members] = await Promise.all(
    ['Zeynep Kaya', 'Mert Demir', LONGEST_NAME].map(displayName => createReader({ displayName })),
  );
  const params = await createEvent(admin, (await createClub(admin, members)).id, -4);
  const pages = [];
  for (const reader of [admin, ...members]) {
    const { url } = await reader.call(meetingRoutes.createMeetingToken, { params });
    pages.push(await openApp(null, { path: url, permissions: [] }));
  }
  await getButton(pages[2], 'Söz iste').click();
  await expect(pages[1].getByRole('listitem')).toHaveCount(3);
  await captureScreen(pages[1], 'meeting-page');
  await admin.call(meetingRoutes.endMeeting, { params });
  await expect(pages[1].getByText('Toplantı artık açık değil.')).toBeVisible();
  await captureScreen(pages[1], 'meeting-page-ended');
});
