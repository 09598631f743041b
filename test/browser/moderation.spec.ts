import { createClub } from '@derkenar/server/testing/clubs';
import { readFile } from 'node:fs/promises';
import { expect, test } from '../harness/fixtures';
import { openSideMenu, requestSignInCode, selectSideMenuItem, typeSignInCode } from './authSteps';
import {
  createMessage,
  getMessage,
  getMessageInput,
  openChannel,
  openMessageMenu,
  RETRY_LABEL,
  sendText,
} from './chatSteps';
import { createReport, openSetting, submitReport, submitSheet } from './moderationSteps';
import {
  createComment,
  createPost,
  followReader,
  getArticle,
  getButton,
  listOwnPosts,
  startPost,
} from './postSteps';

test('a third report hides a post and queues it @acceptance', async ({
  openApp,
  createReader,
  signInSampleReader,
}) => {
  const [author, reporter] = [await createReader(), await createReader()];
  const text = `İndirim kuponu: ${author.handle}`;
  const post = await createPost(author, text);
  await followReader(reporter, author);
  await createReport(await createReader(), post.id);
  await createReport(await createReader(), post.id);

  const page = await openApp(reporter);
  await getButton(getArticle(page, text), 'Gönderi seçenekleri').click();
  await getButton(page, 'Şikâyet et').click();
  await submitReport(page, 'Spam', 'Her gün aynı ilan.');
  await getButton(page, 'Bitti').click();
  await expect(getButton(page, 'Menüyü aç')).toBeVisible();
  await expect(getArticle(page, text)).toBeHidden();
  const menu = await openSideMenu(page);
  await expect(getButton(menu, 'Ayarlar')).toBeVisible();
  await expect(getButton(menu, 'Moderasyon')).toBeHidden();

  const authorPage = await openApp(author, { path: `/open/posts/${post.id}` });
  await getButton(getArticle(authorPage, 'Bu gönderi gizlendi'), 'Neden?').click();
  await expect(getArticle(authorPage, text)).toContainText('İnceleniyor');

  const moderatorPage = await openApp(await signInSampleReader('moderator'));
  await selectSideMenuItem(moderatorPage, 'Bildirimler');
  await moderatorPage.getByRole('button', { name: 'incelemeni bekliyor' }).first().click();
  await getButton(moderatorPage, 'Filtrele').click();
  await moderatorPage.getByRole('radio', { name: 'Gönderi' }).click();
  await getButton(moderatorPage, 'Bitti').click();
  const card = getArticle(moderatorPage, text);
  await expect(card).toContainText(
    /Otomatik gizlendi.*Spam · 3.*Her gün aynı ilan.*3 şikâyet yeni hesaplardan/,
  );
  await getButton(card, 'Yok say').click();
  await expect(card).toBeHidden();
  await getButton(moderatorPage, 'Geri al').click();
  await getButton(card, 'Yok say').click();
  await expect(authorPage.getByText('Her şey yolunda')).toBeVisible();
  await menu.getByRole('button', { name: 'Bildirimler' }).click();
  await expect(page.getByText('kural ihlali bulmadı').first()).toBeVisible();
});

test('refuses a listed slur, and a term that a moderator adds @acceptance', async ({
  openApp,
  createReader,
  signInSampleReader,
}) => {
  const reader = await createReader();
  const page = await openApp(reader);
  await startPost(page, 'Bunu yazan İBNELER');
  await getButton(page, 'Paylaş').click();
  await expect(page.getByText('“İBNELER” ifadesini kullanamazsın')).toBeVisible();
  await expect(page.getByLabel('Gönderi metni')).toHaveValue('Bunu yazan İBNELER');

  const moderatorPage = await openApp(await signInSampleReader('moderator'));
  await selectSideMenuItem(moderatorPage, 'Moderasyon');
  await moderatorPage.getByRole('tab', { name: 'Kelimeler' }).click();
  await moderatorPage.getByRole('searchbox').fill('zırzavat');
  await getButton(moderatorPage, 'Kelime ekle').first().click();
  await moderatorPage.getByRole('dialog').getByRole('radio', { name: 'Yasak' }).click();
  await getButton(moderatorPage, 'Kaydet').click();
  await getButton(moderatorPage, 'Cümle dene').click();
  await submitSheet(moderatorPage, 'Hepsi zırzavatlar', 'Dene');
  await expect(moderatorPage.getByText('zırzavatlar (zırzavat)')).toBeVisible();
  await getButton(moderatorPage.getByRole('dialog'), 'Kapat').click();

  await page.getByLabel('Gönderi metni').fill('Hepsi zırzavat');
  await getButton(page, 'Paylaş').click();
  await expect(page.getByText('“zırzavat” ifadesini kullanamazsın')).toBeVisible();
  expect(await listOwnPosts(reader)).toEqual([]);

  await getButton(moderatorPage, 'Kaldır: zırzavat').click();
  await getButton(moderatorPage, 'Kaldır').click();
  await expect(moderatorPage.getByText('Listede yok')).toBeVisible();
  await getButton(page, 'Paylaş').click();
  await expect.poll(() => listOwnPosts(reader)).toHaveLength(1);
});

test('a reported comment leads to a live suspension, which an appeal lifts', async ({
  openApp,
  createReader,
  signInSampleReader,
}) => {
  const [author, commenter] = [await createReader(), await createReader()];
  const post = await createPost(author, 'Bu romanı çok sevdim.');
  const text = `Okuduğunu anlamamışsın ${author.handle}`;
  await createComment(commenter, post.id, text);
  const path = `/open/posts/${post.id}`;
  const authorPage = await openApp(author, { path });
  await getButton(getArticle(authorPage, text), 'Şikâyet et').click();
  await submitReport(authorPage, 'Nefret söylemi');

  const page = await openApp(commenter, { path });
  await expect(page.getByRole('textbox')).toBeVisible();
  const moderatorPage = await openApp(await signInSampleReader('moderator'));
  await selectSideMenuItem(moderatorPage, 'Moderasyon');
  await getButton(moderatorPage, 'Filtrele').click();
  await moderatorPage.getByRole('radio', { name: 'Nefret söylemi' }).click();
  await getButton(moderatorPage, 'Bitti').click();
  const card = getArticle(moderatorPage, text);
  await expect(card).toContainText(post.text);
  await getButton(card, 'Askıya al').click();
  await submitSheet(moderatorPage, 'Okuru hedef aldın.', 'Askıya al');

  await expect(page.getByText('Hesabın askıya alındı').filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('textbox')).toBeHidden();
  await getButton(page, 'Neden?').last().click();
  await expect(getArticle(page, text)).toContainText(/Gerekçe: Okuru hedef aldın\.Bitiş: \d/);
  await getButton(page, 'İtiraz et').click();
  await submitSheet(page, 'Kitabı kastetmiştim.', 'İtirazı gönder');
  await expect(page.getByText('İtiraz inceleniyor')).toBeVisible();
  await expect(getButton(page, 'İtiraz et')).toBeHidden();

  await moderatorPage.getByRole('radio', { name: 'İtirazlar' }).click();
  await expect(card).toContainText('Kitabı kastetmiştim.');
  await getButton(card, 'Kabul et').click();
  await expect(page.getByText('İtiraz kabul edildi')).toBeVisible();
  await getButton(page, 'Geri').click();
  await expect(page.getByRole('textbox')).toBeVisible();
  await moderatorPage.getByRole('tab', { name: 'Kayıtlar' }).click();
  await expect(moderatorPage.getByText('İtiraz kabul edildi · Yorum').first()).toBeVisible();
  await expect(
    moderatorPage.getByText(`@${commenter.handle} Süre: 7 gün Gerekçe: Okuru hedef aldın.`),
  ).toBeVisible();

  await getButton(authorPage, 'Engelle').click();
  await expect(getButton(authorPage, 'Engelle')).toBeHidden();
  await getButton(authorPage, 'Bitti').click();
  await getButton(authorPage, 'Gönderi seçenekleri').click();
  await expect(getArticle(authorPage, text)).toBeHidden();
  await getButton(authorPage, 'Kimler yorum yapabilir?').click();
  await authorPage.getByRole('radio', { name: 'Hiç kimse' }).click();
  await expect(authorPage.getByText('Yorum ayarı kaydedildi.')).toBeVisible();
  await moderatorPage.goto(path);
  await expect(moderatorPage.getByText('Bu gönderi yorumlara kapalı')).toBeVisible();
});

test('downloads the data, then deletes the account @acceptance', async ({
  openApp,
  createReader,
  readSignInCode,
}) => {
  const reader = await createReader();
  const post = await createPost(reader, 'Veda notu');
  const page = await openApp(reader);
  await page.route('**/posts', route => route.abort());
  await startPost(page, 'Gönderilmemiş taslak');
  await getButton(page, 'Paylaş').click();
  const readStorage = () => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  await expect.poll(readStorage).toContain('Gönderilmemiş taslak');

  const download = page.waitForEvent('download');
  await openSetting(page, 'Verilerimi indir');
  expect(await readFile(await (await download).path(), 'latin1')).toMatch(/^PK.*posts\.json/s);

  await getButton(page, 'Hesabı sil').click();
  await getButton(page, 'Hesabımı sil').click();
  await getButton(page, 'Kalıcı olarak sil').click();
  await expect(page.getByText('Hesabın silindi.')).toBeVisible();
  await expect
    .poll(readStorage)
    .not.toMatch(new RegExp(`taslak|Veda notu|${reader.handle}|${reader.token}`));

  await requestSignInCode(page, reader.email);
  await typeSignInCode(page, await readSignInCode(reader.email));
  await expect(page.getByText('Bu hesap silinmiş.')).toBeVisible();
  const otherPage = await openApp(await createReader(), { path: `/open/posts/${post.id}` });
  await expect(getArticle(otherPage, 'Veda notu')).toContainText('Silinmiş okur');
});

test('deletes an account before profile setup, and another on the public page', async ({
  openApp,
  createAccount,
  createReader,
  readSignInCode,
  server,
}) => {
  const page = await openApp(await createAccount());
  await getButton(page, 'Hesabı sil').click();
  await getButton(page, 'Hesabımı sil').click();
  await getButton(page, 'Kalıcı olarak sil').click();
  await expect(page.getByText('Hesabın silindi.')).toBeVisible();
  await getButton(page, 'Gizlilik Bildirimi').click();
  await expect(page.getByText(`${server.url}/delete-account`)).toBeVisible();

  const { id, email } = await createReader();
  await page.goto(`${server.apiUrl}/delete-account?lang=en`);
  await page.getByLabel('email address').fill(email);
  await getButton(page, 'Send a deletion code').click();
  await page.getByLabel('Deletion code').fill(await readSignInCode(email));
  await getButton(page, 'Delete my account for good').click();
  await expect(page.getByRole('status')).toContainText('it is deleted');
  expect(await server.runSql('SELECT status FROM users WHERE id = $1', [id])).toEqual([
    { status: 'deleted' },
  ]);
});

test('reports a message, a club and a blocked reader', async ({
  openApp,
  createReader,
  server,
}) => {
  const [admin, member] = [await createReader(), await createReader()];
  const club = await createClub(admin, [member]);
  await createMessage(server, admin, club.channelId, 'Seni burada istemiyoruz.');
  const page = await openApp(member, { path: `/open/clubs/${club.id}` });
  for (const reporter of [await createReader(), await createReader()])
    await createReport(reporter, club.id, { targetType: 'club' });
  await getButton(page, 'Kulüp seçenekleri').click();
  await getButton(page, 'Şikâyet et').click();
  await submitReport(page, 'Diğer');
  await getButton(page, 'Bitti').click();
  await expect(page.getByText('Bu kulüp gizlendi')).toBeVisible();

  await openChannel(page);
  await openMessageMenu(page, 'Seni burada istemiyoruz.');
  await getButton(page, 'Şikâyet et').click();
  await submitReport(page, 'Taciz');
  await getButton(page, 'Engelle').click();
  await expect(getButton(page, 'Engelle')).toBeHidden();

  await page.goto('/');
  await openSetting(page, 'Engellenen okurlar');
  await getButton(page, `Şikâyet et: ${admin.displayName}`).click();
  await submitReport(page, 'Taciz');
  await expect(getButton(page, 'Engelle')).toBeHidden();
  const rows = await server.runSql(
    'SELECT target_type FROM moderation_cases WHERE author_id = $1 ORDER BY id',
    [admin.id],
  );
  expect(rows.map(row => row.target_type)).toEqual(['club', 'message', 'user']);
});

test('a refused chat message offers edit and delete instead of a retry', async ({
  openApp,
  createReader,
}) => {
  const reader = await createReader();
  const club = await createClub(reader);
  const page = await openApp(reader, { path: `/open/clubs/${club.id}` });
  await openChannel(page);
  await sendText(page, 'Seni ibne');
  await expect(getButton(page, 'Sil')).toBeVisible();
  await expect(page.getByText('ifadesini kullanamazsın')).toHaveCount(1);
  await expect(page.getByText(RETRY_LABEL)).toBeHidden();
  await getButton(getMessage(page, 'Seni ibne'), 'Düzenle').click();
  await expect(getMessageInput(page)).toHaveValue('Seni ibne');
});
