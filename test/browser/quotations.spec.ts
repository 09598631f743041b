import { messageRoutes, relationshipRoutes, userRoutes } from '@derkenar/contract';
import { createClub } from '@derkenar/server/testing/clubs';
import { readFile } from 'node:fs/promises';
import { expect, test } from '../harness/fixtures';
import {
  chooseOption,
  createMessage,
  getMessage,
  getMessageInput,
  openChannel,
  openMessageMenu,
  sendText,
} from './chatSteps';
import {
  attachBook,
  attachPhotos,
  createComment,
  createPost,
  followReader,
  getArticle,
  getButton,
  listOwnPosts,
  PHOTO_PATHS,
  startPost,
} from './postSteps';
import {
  downloadShareImage,
  EDITION_ISBNS,
  getSpoilerCover,
  getSpoilerSwitch,
  openMenuRow,
  setCurrentPage,
} from './quotationSteps';

const QUOTATION = 'Söz vermiştim kendi kendime: Yazı bile yazmayacaktım.';

test('writes a quotation, saves it, and shares it as an image', async ({
  createReader,
  openApp,
}) => {
  const reader = await createReader();
  const page = await openApp(reader);
  await startPost(page, QUOTATION);
  await getButton(page, 'Alıntı ekle').click();
  await expect(page.getByLabel('Alıntı metni')).toHaveValue(QUOTATION);
  await expect(page.getByText('Paylaşmak için kitabı seç.')).toBeVisible();
  await attachBook(page, '9786053607199', 'Son Kuşlar');
  await page.getByLabel('Alıntının sayfası').fill('135');
  await expect(page.getByRole('alert')).toHaveText('Sayfa en çok 134 olabilir.');
  await expect(getButton(page, 'Paylaş')).toBeDisabled();
  await page.getByLabel('Alıntının sayfası').fill('37');
  await getButton(page, 'Paylaş').click();

  const card = getArticle(page, QUOTATION);
  await getButton(card, 'Gönderi seçenekleri').click();
  await chooseOption(page, 'Gönderin', 'Düzenle');
  await page.getByLabel('Alıntının sayfası').fill('73');
  await getButton(page, 'Kaydet').click();
  await getButton(card, /Son Kuşlar · s\.\s73/).click();
  await page.getByRole('tab', { name: 'Alıntılar' }).click();
  await getButton(card, 'Kaydedilenlere ekle').click();
  await getButton(page, 'Geri').click();

  await openMenuRow(page, 'Kaydedilenler');
  await getButton(card, 'Paylaşım seçenekleri').click();
  await chooseOption(page, 'Paylaşım seçenekleri', 'Görsel olarak paylaş');
  for (const [format, expectedHeight] of [
    ['Hikâye', 1920],
    ['Kare', 1080],
  ] as const) {
    const png = await readFile(await (await downloadShareImage(page, format)).path());
    expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, expectedHeight]);
  }
  await getButton(page, 'Geri').click();
  await page.context().setOffline(true);
  await getButton(card, 'Kaydedilenlerden çıkar').click();
  await expect(card).toBeHidden();
  await getButton(page, 'Geri al').click();
  await expect(card).toBeVisible();
});

test('masks a marked post and comment by the fraction read', async ({ createReader, openApp }) => {
  const [writer, reader] = [await createReader(), await createReader()];
  const book = await setCurrentPage(writer, EDITION_ISBNS[160], 80);
  await setCurrentPage(reader, EDITION_ISBNS[180], 85);
  await followReader(reader, writer);
  const writerPage = await openApp(writer);
  await startPost(writerPage, 'Tablodaki kadın ressammış.');
  await attachBook(writerPage, EDITION_ISBNS[160], book.title);
  await attachPhotos(writerPage, PHOTO_PATHS[0]);
  await expect(getSpoilerSwitch(writerPage)).not.toBeChecked();
  await getSpoilerSwitch(writerPage).click();
  await expect(writerPage.getByLabel('Sürprizbozanın sayfası')).toHaveValue('80');
  await getButton(writerPage, 'Paylaş').click();
  await getButton(getArticle(writerPage, 'ressammış'), /^Yorum yap/).click();
  await writerPage.getByRole('textbox', { name: 'Yorumun' }).fill('Telgraf her şeyi bitiriyor.');
  await getSpoilerSwitch(writerPage).click();
  await writerPage.getByRole('checkbox', { name: 'Tüm kitap' }).click();
  await getButton(writerPage, 'Yorumu gönder').click();
  await expect(getButton(getArticle(writerPage, 'Telgraf'), 'Yanıtla')).toBeVisible();
  await expect(getSpoilerSwitch(writerPage)).not.toBeChecked();

  const page = await openApp(reader);
  const photo = getButton(page, /^Fotoğraf 1/);
  await expect(getSpoilerCover(page)).toContainText(/90\. sayfadan.*Sen 85\. sayfadasın/);
  expect(await page.content()).not.toContain('ressammış');
  await expect(photo).toHaveCount(0);
  await getSpoilerCover(page).click();
  await expect(photo).toBeVisible();

  await setCurrentPage(reader, EDITION_ISBNS[180], 90);
  await page.reload();
  await getButton(getArticle(page, 'ressammış'), /^Yorum yap/).click();
  await expect(getSpoilerCover(page)).toContainText('Kitabı bitirince açılır');
  expect(await page.content()).not.toContain('Telgraf');

  await getButton(writerPage, 'Düzenle').click();
  await writerPage.getByLabel('Sürprizbozanın sayfası').fill('60');
  await getButton(writerPage, 'Kaydet').click();
  await expect(getArticle(writerPage, 'Telgraf')).toContainText('s. 60');

  const [post] = await listOwnPosts(writer);
  await createComment(reader, post.id, 'Az önce okudum.');
  await expect(getArticle(writerPage, 'Az önce okudum.')).toBeAttached();
  await expect(getButton(writerPage, 'Yorum yap, 2 yorum')).toBeAttached();
});

test('keeps a masked message out of pins, search, the menu, replies and shared posts', async ({
  createReader,
  openApp,
  server,
}) => {
  const [admin, member] = [await createReader(), await createReader()];
  const book = await setCurrentPage(admin, EDITION_ISBNS[160], 120);
  await setCurrentPage(member, EDITION_ISBNS[160], 100);
  const club = await createClub(admin, [member], { currentBookId: book.id });
  const post = await createPost(admin, '', {
    bookId: book.id,
    clubId: club.id,
    quotation: { text: 'Telgraf geldi.' },
    isSpoiler: true,
  });
  await createMessage(server, admin, club.channelId, '', { sharedPostId: post.id });
  const path = `/open/clubs/${club.id}`;
  const adminPage = await openApp(admin, { path });
  await openChannel(adminPage);
  await getSpoilerSwitch(adminPage).click();
  await getMessageInput(adminPage).fill('Telgraf sahnesi beni yıktı');
  await adminPage.getByLabel('Sürprizbozanın sayfası').fill('161');
  await expect(getButton(adminPage, 'Gönder')).toBeDisabled();
  await adminPage.getByLabel('Sürprizbozanın sayfası').fill('110');
  await getButton(adminPage, 'Geri').click();
  await openChannel(adminPage);
  await expect(getSpoilerSwitch(adminPage)).toBeChecked();
  await getButton(adminPage, 'Gönder').click();
  await expect(getMessage(adminPage, 'beni yıktı')).toContainText('s. 110');

  const page = await openApp(member, { path });
  await openChannel(page);
  await expect(getSpoilerCover(page)).toContainText('110. sayfadan sonrası');
  const { items } = await admin.call(messageRoutes.listMessages, {
    params: { id: club.channelId },
    query: {},
  });
  await admin.call(messageRoutes.setMessagePinned, { params: items[0], body: { isPinned: true } });
  await expect(getButton(page, 'Sabitlenen mesaj: Sürprizbozan')).toBeVisible();
  await expect(getMessage(page, book.title)).toContainText('Sürprizbozan içeriyor');

  async function expectNoLeak() {
    expect(await page.content()).not.toContain('Telgraf');
  }

  for (const [title, expectedText] of [
    ['Sabitlenen mesajlar', 'Sürprizbozan'],
    ['Sohbette ara', 'Mesaj bulunamadı'],
  ]) {
    await getButton(page, title).click();
    if (title === 'Sohbette ara') await page.getByRole('searchbox').fill('sahnesi');
    await expect(page.getByRole('dialog', { name: title })).toContainText(expectedText);
    await expectNoLeak();
    await chooseOption(page, title, 'Kapat');
  }
  await openMessageMenu(page, '110. sayfadan');
  await expect(getButton(page, 'Yanıtla')).toBeVisible();
  await expect(getButton(page, 'Kopyala')).toHaveCount(0);
  await expectNoLeak();
  await chooseOption(page, 'Mesaj seçenekleri', 'Yanıtla');
  await expectNoLeak();
  await sendText(page, 'Daha gelmedim');
  await expect(getMessage(adminPage, 'Daha gelmedim')).toContainText('Telgraf sahnesi');
  await expect(getMessage(page, 'Daha gelmedim')).toContainText('Sürprizbozan');
  await expectNoLeak();

  // The writer moves the mark back to the page that the member has reached.
  await openMessageMenu(adminPage, 's. 110');
  await chooseOption(adminPage, 'Mesaj seçenekleri', 'Düzenle');
  await expect(getMessageInput(adminPage)).toBeFocused();
  await adminPage.getByLabel('Sürprizbozanın sayfası').fill('100');
  await getButton(adminPage, 'Kaydet').click();
  await expect(getMessage(page, 'Daha gelmedim')).toContainText('Telgraf sahnesi');
  await expect(getButton(page, /^Sabitlenen mesaj: Telgraf sahnesi/)).toBeVisible();

  await getButton(getMessage(page, book.title), new RegExp(book.title)).click();
  await expect(getButton(page, 'Bağlantıyı gönder')).toBeVisible();
  await expect(getButton(page, 'Paylaşım seçenekleri')).toHaveCount(0);
});

test('keeps a review draft and its photo across a restart', async ({ createReader, openApp }) => {
  const reader = await createReader();
  const book = await reader.findBook(EDITION_ISBNS[160]);
  const page = await openApp(reader, { path: `/open/books/${book.id}` });
  await getButton(page, 'İnceleme yaz').click();
  await attachPhotos(page, PHOTO_PATHS[0]);
  await expect(page.getByText('Paylaşmak için birkaç kelime yaz.')).toBeVisible();
  await page.getByLabel('Gönderi metni').fill('Yarım kalan inceleme');
  await page.waitForFunction(() =>
    JSON.stringify([localStorage, sessionStorage]).includes('Yarım kalan'),
  );
  await page.goto(new URL('/', page.url()).href);

  await getButton(page, 'Menüyü aç').click();
  await expect(getButton(page, /^Taslaklar\s*1/)).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog', { name: 'Menü' })).toBeHidden();
  await startPost(page, 'Silinecek taslak');
  await getButton(page, 'Vazgeç').click();
  await expect(page.getByText('Taslaklara kaydedildi.')).toBeVisible();
  await openMenuRow(page, /^Taslaklar/);
  await getButton(getArticle(page, 'Silinecek'), 'Taslağı sil').click();
  await chooseOption(page, 'Taslak silinsin mi?', 'Sil');

  await getButton(page, /Yarım kalan inceleme/).click();
  await expect(page.getByRole('heading', { name: 'İnceleme yaz' })).toBeVisible();
  await expect(page.getByText('İncelemeni paylaşmak için kitaba puan ver.')).toBeVisible();
  await expect(getButton(page, 'Paylaş')).toBeDisabled();
  await page.getByRole('slider', { name: 'Puanın' }).press('End');
  await getButton(page, 'Paylaş').click();
  await expect(page.getByRole('heading', { name: 'Taslağın yok' })).toBeVisible();
  await expect
    .poll(() => listOwnPosts(reader))
    .toMatchObject([{ kind: 'review', text: 'Yarım kalan inceleme', photos: [{}] }]);
});

test('approves a request in the inbox, and asks before unfollowing a private author', async ({
  createReader,
  openApp,
}) => {
  const [owner, follower] = [await createReader(), await createReader()];
  await owner.call(userRoutes.updateSettings, { body: { isPrivate: true } });
  await createPost(owner, 'Yalnızca takipçilerime.');
  await followReader(follower, owner);
  const ownerPage = await openApp(owner);
  await getButton(ownerPage, /^Bildirimler/).click();
  await getButton(ownerPage, `Onayla: ${follower.displayName}`).click();
  const listFollowers = async () =>
    (await owner.call(relationshipRoutes.listFollowers, { params: owner, query: {} })).items;
  await expect.poll(listFollowers).toHaveLength(1);

  const page = await openApp(follower);
  await getButton(page, 'Gönderi seçenekleri').click();
  await chooseOption(page, owner.displayName, 'Takibi bırak');
  expect(await listFollowers()).toHaveLength(1);
  await chooseOption(page, 'Takip bırakılsın mı?', 'Takibi bırak');
  await expect.poll(listFollowers).toHaveLength(0);
});
