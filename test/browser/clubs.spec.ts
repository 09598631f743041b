import {
  clubRoutes,
  conversationRoutes,
  postRoutes,
  relationshipRoutes,
  type ClubInput,
} from '@derkenar/contract';
import type { Page } from '@playwright/test';
import { expect, test } from '../harness/fixtures';
import type { Reader } from '../harness/readers';
import {
  createComment,
  createPost,
  getArticle,
  getButton,
  PHOTO_PATHS,
  pressDialogButton,
  startPost,
} from './postSteps';

const CLUB_NAME = 'Kuzguncuk Okurları';
const POST_TEXT = 'Yalnızca üyelere: anahtar saksının altında.';
const MESSAGE_TEXT = 'Merhaba, ilk bölümü bitirdim.';
const CLIPBOARD_PERMISSIONS = ['clipboard-read', 'clipboard-write'];

async function createClub(admin: Reader, fields: Partial<ClubInput>, members: Reader[] = []) {
  const { id } = await admin.call(clubRoutes.createClub, {
    body: {
      name: CLUB_NAME,
      description: '',
      city: 'Sinop',
      joinMode: 'open',
      isListed: false,
      ...fields,
    },
  });
  for (const member of members)
    await member.call(clubRoutes.joinClub, { params: { id }, body: {} });
  return { id, path: `/open/clubs/${id}` };
}

function pressTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

async function pressClubOption(page: Page, name: string) {
  await getButton(page, 'Kulüp seçenekleri').click();
  await getButton(page.getByRole('dialog'), name).click();
}

async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Mesaj' }).fill(text);
  await getButton(page, 'Gönder').click();
}

function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('an approved requester sees the channels and sends a message @acceptance', async ({
  openApp,
  createReader,
}) => {
  const [admin, requester] = [await createReader(), await createReader()];
  const name = `Fener ${admin.handle}`;
  await createClub(admin, {
    name,
    joinMode: 'approval',
    joinQuestion: 'Ne okuyorsun?',
    district: 'Gerze',
    isListed: true,
  });
  const adminPage = await openApp(admin);
  await pressTab(adminPage, 'Kulüpler');

  const page = await openApp(requester);
  await expect(page.getByRole('heading', { name: 'Önerilen kulüpler' })).toBeVisible();
  await pressTab(page, 'Kulüpler');
  await getButton(page, 'Filtrele').click();
  await page.getByRole('textbox', { name: 'İlçe' }).fill('gerze');
  await getButton(page, 'Kulüpleri göster').click();
  await expect(getButton(page, /^(Katıl|İstek gönder):/)).toHaveCount(1);
  await getButton(page, 'Kulüp ara').click();
  await page.getByRole('searchbox').fill('olmayan');
  await expect(page.getByText('Böyle bir kulüp bulamadık')).toBeVisible();
  await page.getByRole('searchbox').fill('fener');
  await getButton(page, /^Fener/).click();
  await getButton(page, 'İstek gönder').click();
  await page.getByLabel('Yanıtın').fill('Aylak Adam');
  await pressDialogButton(page, 'Katılım sorusu', 'İstek gönder');
  await expect(getButton(page, 'İsteği geri çek')).toBeVisible();
  await expect(getButton(page, /^genel/)).toHaveCount(0);

  await getButton(adminPage, /1 istek bekliyor/).click();
  await getButton(adminPage, 'İncele').click();
  await expect(adminPage.getByText('Aylak Adam')).toBeVisible();
  await getButton(adminPage, `Onayla: ${requester.displayName}`).click();
  await getButton(adminPage, 'Geri').click();
  await getButton(adminPage, 'Geri').click();

  await getButton(page, /^genel/).click();
  await sendMessage(page, MESSAGE_TEXT);
  await getButton(adminPage, /^Fener.*1 okunmamış mesaj/).click();
  await expect(getButton(adminPage, /^genel/)).toContainText(MESSAGE_TEXT);
});

test('a removed member loses the channel and posts, also after being offline @acceptance', async ({
  openApp,
  createReader,
}) => {
  const [admin, member] = [await createReader(), await createReader()];
  const { id, path } = await createClub(admin, {}, [member]);
  await createPost(admin, POST_TEXT, { clubId: id });

  const page = await openApp(member);
  await getButton(getArticle(page, POST_TEXT), CLUB_NAME).click();
  await getButton(page, /^genel/).click();
  await sendMessage(page, MESSAGE_TEXT);
  const offlinePage = await openApp(member, { path });
  await expect(getButton(offlinePage, /^genel/)).toContainText(MESSAGE_TEXT);
  await getButton(offlinePage, 'Geri').click();
  await expect.poll(() => readStorage(offlinePage)).toContain(POST_TEXT);
  // Without a page there is no socket, so this device misses the event.
  await offlinePage.goto('about:blank');

  const adminPage = await openApp(admin, { path });
  await pressTab(adminPage, 'Üyeler');
  await getButton(adminPage, `Üye seçenekleri: ${member.displayName}`).click();
  await pressDialogButton(adminPage, member.displayName, 'Kulüpten çıkar');
  await pressDialogButton(
    adminPage,
    `${member.displayName} kulüpten çıkarılsın mı?`,
    'Kulüpten çıkar',
  );

  await expect(page.getByText('Bu sohbete erişemiyorsun')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Mesaj' })).toHaveCount(0);
  await getButton(page, 'Geri').click();
  await expect(page.getByText('Bu kulüpten çıkarıldın')).toBeVisible();
  await expect(getButton(page, 'Katıl')).toHaveCount(0);
  await offlinePage.goto('/');
  for (const memberPage of [page, offlinePage]) {
    for (const text of [POST_TEXT, MESSAGE_TEXT]) {
      await expect.poll(() => readStorage(memberPage)).not.toContain(text);
      await expect(memberPage.getByText(text)).toHaveCount(0);
    }
  }

  await getButton(adminPage, 'Üyeleri yönet').click();
  await pressTab(adminPage, 'Çıkarılanlar');
  await getButton(adminPage, `Yeniden kabul et: ${member.displayName}`).click();
  await expect(getButton(page, /^genel/)).toBeVisible();
  await pressTab(page, 'Gönderiler');
  await expect(getArticle(page, POST_TEXT)).toBeVisible();
});

test('an invite link skips approval until it is revoked', async ({ openApp, createReader }) => {
  const [admin, guest] = [await createReader(), await createReader()];
  const { path } = await createClub(admin, { joinMode: 'approval' });
  const adminPage = await openApp(admin, { path, permissions: CLIPBOARD_PERMISSIONS });
  await pressClubOption(adminPage, 'Kulübü yönet');
  for (const name of ['Davet bağlantıları', 'Bağlantı oluştur', 'Kopyala'])
    await getButton(adminPage, name).click();
  await expect(adminPage.getByText('Bağlantı kopyalandı.')).toBeVisible();
  const inviteUrl = await adminPage.evaluate<string>('navigator.clipboard.readText()');

  const page = await openApp(guest, { path });
  await getButton(page, 'İstek gönder').click();
  await getButton(page, 'İsteği geri çek').click();
  await pressDialogButton(page, 'İsteğin geri çekilsin mi?', 'İsteği geri çek');
  await expect(getButton(page, 'İstek gönder')).toBeVisible();
  await page.goto(inviteUrl);
  await getButton(page, 'Katıl').click();
  await expect(getButton(page, /^genel/)).toBeVisible();

  await getButton(adminPage, 'Bağlantıyı iptal et').click();
  const revocation = adminPage.waitForResponse(
    response => response.request().method() === 'DELETE',
  );
  await pressDialogButton(adminPage, 'Bağlantı iptal edilsin mi?', 'Bağlantıyı iptal et');
  await revocation;
  await page.goto(inviteUrl);
  await expect(page.getByText('Bu davet artık geçerli değil')).toBeVisible();
});

test('a reader creates a club, manages it and hands it over', async ({ openApp, createReader }) => {
  const [admin, member] = [await createReader(), await createReader()];
  const page = await openApp(admin);
  await pressTab(page, 'Kulüpler');
  await getButton(page, 'Kulüp kur').click();
  await page.getByLabel('Kulübün adı').fill('Ku');
  await getButton(page, 'Kulübü kur').click();
  await expect(page.getByLabel('Kulübün adı')).toHaveAttribute('aria-invalid', 'true');
  await getButton(page, 'Vazgeç').click();
  await getButton(page, 'Yazmaya dön').click();
  await page.getByLabel('Kulübün adı').fill(CLUB_NAME);
  await getButton(page, 'Kapak ekle').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Galeriden seç').click();
  await (await fileChooser).setFiles(PHOTO_PATHS.slice(0, 1));
  await expect(getButton(page, 'Kapağı değiştir')).toBeVisible();
  await getButton(page, /^Okuduğunuz kitap/).click();
  await page.getByRole('searchbox').fill('9789750719387');
  await pressDialogButton(page, 'Kitap seç', /Hayvan Çiftliği/);
  await page.getByRole('switch', { name: 'Listelerde gizle' }).click();
  await getButton(page, 'Kulübü kur').click();
  await expect(getButton(page, /^Şu an okuyoruz.*Hayvan Çiftliği/)).toBeVisible();
  const { items } = await admin.call(clubRoutes.listJoinedClubs, { query: {} });
  expect(items).toMatchObject([
    { name: CLUB_NAME, joinMode: 'approval', isListed: false, coverUrl: expect.any(String) },
  ]);
  const params = { id: items[0]!.id };

  await pressClubOption(page, 'Kulübü yönet');
  await getButton(page, /Bilgileri ve kitabı düzenle/).click();
  await page.getByRole('radio', { name: 'Herkese açık' }).click();
  await getButton(page, 'Kaydet').click();
  await getButton(page, 'Yeni kanal').click();
  await page.getByLabel('Kanal adı').fill('duyurular');
  await page.getByRole('switch', { name: 'Duyuru kanalı' }).click();
  await getButton(page, 'Kanalı aç').click();
  await getButton(page, 'genel').click();
  await page.getByLabel('Kanal adı').fill('eski');
  await page.getByRole('switch', { name: 'Arşivle' }).click();
  await getButton(page, 'Kaydet').click();
  await expect(getButton(page, 'eski Arşivde')).toBeVisible();
  expect((await admin.call(conversationRoutes.listChannels, { params })).items[0]).toMatchObject({
    name: 'duyurular',
    isAnnouncement: true,
  });
  expect(await admin.call(clubRoutes.getClub, { params })).toMatchObject({
    joinMode: 'open',
    coverUrl: items[0]!.coverUrl,
  });
  await member.call(clubRoutes.joinClub, { params, body: {} });
  await getButton(page, 'Kulübü arşivle').click();
  await pressDialogButton(page, 'Kulüp arşivlensin mi?', 'Kulübü arşivle');
  await getButton(page, 'Arşivden çıkar').click();
  await getButton(page, 'Geri').click();

  async function leaveClub() {
    await pressClubOption(page, 'Kulüpten ayrıl');
    await pressDialogButton(page, 'Kulüpten ayrılıyor musun?', 'Kulüpten ayrıl');
  }
  await leaveClub();
  await pressDialogButton(page, 'Tek yönetici sensin', /^Yeni bir yönetici seç/);
  await getButton(page, `Üye seçenekleri: ${member.displayName}`).click();
  await pressDialogButton(page, member.displayName, 'Yönetici yap');
  await pressDialogButton(page, `${member.displayName} yönetici olsun mu?`, 'Yönetici yap');
  await getButton(page, 'Geri').click();
  await leaveClub();
  await expect(getButton(page, 'Katıl')).toBeVisible();
});

test('an admin posts to the club offline, pins the post and removes blocked content', async ({
  openApp,
  createReader,
}) => {
  const [admin, member] = [await createReader(), await createReader()];
  const { id } = await createClub(admin, {}, [member]);
  const listPosts = async () =>
    (await admin.call(postRoutes.listClubPosts, { params: { id }, query: {} })).items;
  const blockedPost = await createPost(member, 'Kaba bir gönderi', { clubId: id });
  await createComment(member, blockedPost.id, 'Kaba bir yorum');
  await member.call(relationshipRoutes.blockUser, { params: { id: admin.id } });

  const page = await openApp(admin);
  await startPost(page, POST_TEXT);
  await getButton(page, /^Kimler görsün/).click();
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: CLUB_NAME }).click();
  await getButton(page, 'Paylaş').click();
  await expect(getArticle(page, POST_TEXT)).toContainText(CLUB_NAME);
  await page.context().setOffline(false);
  await expect.poll(listPosts).toMatchObject([{ text: POST_TEXT }, { isBlocked: true }]);
  await getButton(getArticle(page, POST_TEXT), 'Gönderi seçenekleri').click();
  await getButton(page, 'Kulüpte sabitle').click();

  await getButton(getArticle(page, POST_TEXT), CLUB_NAME).click();
  await pressTab(page, 'Gönderiler');
  await expect(getButton(page, 'Göster')).toBeVisible();
  await expect(page.getByText('Kaba bir')).toHaveCount(0);
  await getButton(page, 'Göster').click();
  await expect(getArticle(page, 'Kaba bir gönderi')).toBeVisible();
  await getButton(page, 'Göster').click();
  await getButton(getArticle(page, 'Kaba bir yorum'), 'Sil').click();
  await getButton(page.getByRole('dialog'), 'Sil').click();
  await expect(page.getByText('Kaba bir yorum')).toHaveCount(0);
  await getButton(page, 'Gönderi seçenekleri').click();
  await pressDialogButton(page, member.displayName, 'Kulüpten kaldır');
  await pressDialogButton(page, 'Gönderi kulüpten kaldırılsın mı?', 'Kulüpten kaldır');
  await expect.poll(listPosts).toHaveLength(1);

  await pressTab(page, 'Genel');
  await expect(page.getByRole('heading', { name: 'Sabitlenen gönderi' })).toBeVisible();
  await getButton(getArticle(page, POST_TEXT), 'Gönderi seçenekleri').click();
  await getButton(page, 'Sohbette gönder').click();
  await expect(page.getByRole('dialog', { name: 'Sohbette gönder' })).toBeVisible();
});
