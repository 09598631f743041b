import { createClub } from '@derkenar/server/testing/clubs';
import {
  chooseOption,
  createMessage,
  getMessageInput,
  openChannel,
  openMessageMenu,
} from '../browser/chatSteps';
import {
  attachBook,
  attachPhotos,
  createPost,
  getArticle,
  getButton,
  PHOTO_PATHS,
  startPost,
} from '../browser/postSteps';
import {
  EDITION_ISBNS,
  getSpoilerCover,
  getSpoilerSwitch,
  openMenuRow,
  setCurrentPage,
} from '../browser/quotationSteps';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

test('quotations, saved posts and share images', async ({ openApp, signInSampleReader }) => {
  const page = await openApp(await signInSampleReader());
  await openMenuRow(page, 'Kaydedilenler');
  await expect(page.getByText('Henüz bir şey kaydetmedin')).toBeVisible();
  await captureScreen(page, 'saved-empty');
  await getButton(page, 'Akışa göz at').click();
  await openMenuRow(page, 'Profilim');
  await page.getByRole('tab', { name: 'Alıntılar' }).click();
  const card = getArticle(page, 'bir insanı sevmekle');
  await getButton(card, 'Kaydedilenlere ekle').click();
  await captureScreen(page, 'profile-quotations');
  await getButton(page, 'Geri').click();
  await openMenuRow(page, 'Kaydedilenler');
  await expect(card).toBeVisible();
  await captureScreen(page, 'saved-posts');
  await getButton(card, /Alemdağ/).click();
  await page.getByRole('tab', { name: 'Alıntılar' }).click();
  await getButton(card, 'Paylaşım seçenekleri').scrollIntoViewIfNeeded();
  await captureScreen(page, 'book-quotations');
  await getButton(card, 'Paylaşım seçenekleri').click();
  await chooseOption(page, 'Paylaşım seçenekleri', 'Görsel olarak paylaş');
  await captureScreen(page, 'share-image-story');
});

test('drafts', async ({ openApp, createReader }) => {
  const reader = await createReader({ displayName: 'Nehir Aksoy' });
  const book = await setCurrentPage(reader, '9786053607199', 73);
  const page = await openApp(reader, { path: `/open/books/${book.id}` });
  await getButton(page, 'İnceleme yaz').click();
  await page.getByLabel('Gönderi metni').fill('Her öyküden sonra kitabı kapatıp denize baktım.');
  await captureScreen(page, 'composer-review-unrated');
  await attachPhotos(page, PHOTO_PATHS[0]);
  await getButton(page, 'Vazgeç').click();
  await getButton(page, 'Geri').click();
  await startPost(page, '');
  await captureScreen(page, 'composer-blank');
  await getButton(page, 'Alıntı ekle').click();
  await page
    .getByLabel('Alıntı metni')
    .fill('Yonttuktan sonra tuttum öptüm. Yazmasam deli olacaktım.');
  await page.getByLabel('Alıntının sayfası').fill('73');
  await attachBook(page, '9786053607199', 'Son Kuşlar');
  await getSpoilerSwitch(page).click();
  await captureScreen(page, 'composer-quotation');
  await getButton(page, 'Vazgeç').click();
  await openMenuRow(page, /^Taslaklar/);
  await expect(page.getByRole('article')).toHaveCount(2);
  await captureScreen(page, 'drafts');
});

test('spoilers', async ({ openApp, createReader, server }) => {
  const writer = await createReader({ displayName: 'Selin Arslanoğlu' });
  const reader = await createReader({ displayName: 'Mert Demir' });
  const book = await setCurrentPage(reader, EDITION_ISBNS[160], 84);
  const club = await createClub(writer, [reader], { currentBookId: book.id });
  await createMessage(server, writer, club.channelId, 'Sergideki tablo sahnesine geldiniz mi?');
  await createMessage(server, reader, club.channelId, 'Dönüp iki kez okudum!', { spoilerPage: 56 });
  const marked = await createMessage(server, writer, club.channelId, 'Telgraf!', {
    spoilerPage: 120,
  });
  await createMessage(server, writer, club.channelId, 'Son sayfa…', { isSpoiler: true });
  await createMessage(server, reader, club.channelId, 'Bakmıyorum.', { replyToId: marked.id });
  const page = await openApp(reader, { path: `/open/clubs/${club.id}` });
  await openChannel(page);
  await expect(getSpoilerCover(page)).toHaveCount(2);
  await captureScreen(page, 'chat-spoiler');
  await getMessageInput(page).fill('Maria’nın sözleri');
  await getSpoilerSwitch(page).click();
  await captureScreen(page, 'chat-spoiler-input');
  await openMessageMenu(page, 'iki kez okudum');
  await chooseOption(page, 'Mesaj seçenekleri', 'Düzenle');
  await captureScreen(page, 'chat-spoiler-edit');

  const review = 'Raif Efendi’nin defterini açtığım an kitap başka bir kitaba dönüştü. '.repeat(12);
  const post = await createPost(writer, review, { bookId: book.id, rating: 4.5, spoilerPage: 120 });
  const postPage = await openApp(reader, { path: `/open/posts/${post.id}` });
  await postPage.getByRole('textbox', { name: 'Yorumun' }).fill('Sergi bölümü de öyleydi.');
  await expect(getSpoilerCover(postPage)).toContainText('84');
  await getSpoilerSwitch(postPage).click();
  await captureScreen(postPage, 'post-spoiler');
  await getButton(postPage, 'Yorumu gönder').click();
  await getButton(postPage, 'Paylaşım seçenekleri').click();
  await chooseOption(postPage, 'Paylaşım seçenekleri', 'Görsel olarak paylaş');
  await getSpoilerCover(postPage).click();
  await postPage.getByRole('tab', { name: 'Kare' }).click();
  await captureScreen(postPage, 'share-image-square');
});
