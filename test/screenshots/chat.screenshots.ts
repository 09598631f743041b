import { messageRoutes, relationshipRoutes } from '@derkenar/contract';
import { changeMember, createClub } from '@derkenar/server/testing/clubs';
import { uploadPhoto } from '@derkenar/server/testing/photos';
import { readFile } from 'node:fs/promises';
import {
  chooseOption,
  createConversation,
  createMessage,
  getMessage,
  getMessageInput,
  openChannel,
  openMessageMenu,
  RETRY_LABEL,
  sendText,
} from '../browser/chatSteps';
import { createPost, followReader, getButton, PHOTO_PATHS } from '../browser/postSteps';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

const LONGEST_NAME = 'Abdurrahman Şerafettin Karamustafaoğlu Yıldırımhan';

test('channel chat', async ({ createReader, openApp, server }) => {
  const reader = await createReader({ displayName: 'Elif Aydın' });
  const admin = await createReader({ displayName: 'Zeynep Kaya' });
  const member = await createReader({ displayName: 'Mert Demir' });
  const blocked = await createReader({ displayName: LONGEST_NAME });
  const club = await createClub(admin, [reader, member, blocked], { name: 'Moda Okuma Kulübü' });
  const { channelId } = club;
  await changeMember(admin, club, reader, { role: 'admin' });
  await reader.call(relationshipRoutes.blockUser, { params: { id: blocked.id } });
  const path = `/open/clubs/${club.id}`;
  const [page, memberPage] = await Promise.all([
    openApp(reader, { path }),
    openApp(member, { path }),
  ]);
  await Promise.all([openChannel(page), openChannel(memberPage)]);
  await expect(page.getByText('İlk sözü sen söyle')).toBeVisible();
  await captureScreen(page, 'chat-empty');
  await getButton(page, 'Geri').click();

  const question = await createMessage(
    server,
    member,
    channelId,
    'Sergideki tablo sahnesine geldiniz mi?',
  );
  await reader.call(messageRoutes.setReaction, { params: question, body: { emoji: '❤️' } });
  await admin.call(messageRoutes.setReaction, { params: question, body: { emoji: '👍' } });
  await createMessage(server, reader, channelId, 'Evet, dönüp iki kez okudum!', {
    replyToId: question.id,
  });
  await createMessage(server, blocked, channelId, 'Ben hiç sevmedim.');
  const notice = await createMessage(
    server,
    admin,
    channelId,
    'Cumartesi 14.00’te sahafın önünde buluşuyoruz.',
  );
  await admin.call(messageRoutes.setMessagePinned, { params: notice, body: { isPinned: true } });
  await createMessage(server, admin, channelId, `@${reader.handle} geliyor musun?`);
  await openChannel(page);
  await expect(page.getByRole('heading', { name: /okunmamış mesaj/ })).toBeVisible();
  await getMessageInput(memberPage).fill('Ben');
  await expect(page.getByText('Mert Demir yazıyor…')).toBeVisible();
  await captureScreen(page, 'chat-channel');

  await openMessageMenu(page, 'geliyor musun?');
  await captureScreen(page, 'chat-menu');
  await chooseOption(page, 'Mesaj seçenekleri', 'Yanıtla');
  await getButton(page, 'Sohbette ara').click();
  await page.getByRole('searchbox').fill('sah');
  await expect(page.getByRole('dialog').getByText('Mert Demir')).toBeVisible();
  await captureScreen(page, 'chat-search');
  await chooseOption(page, 'Sohbette ara', 'Kapat');
  await getMessageInput(page).fill('Akşama kadar yetişirim.');
  await captureScreen(page, 'chat-reply');

  await page.context().setOffline(true);
  await getButton(page, 'Gönder').click();
  await expect(getButton(page, RETRY_LABEL)).toBeVisible();
  await captureScreen(page, 'chat-offline');
  await changeMember(admin, club, reader, { state: 'removed' });
  await page.context().setOffline(false);
  await expect(page.getByText('Bu sohbete erişemiyorsun')).toBeVisible();
  await captureScreen(page, 'chat-unavailable');
});

test('direct messages', async ({ createReader, openApp, server }) => {
  const reader = await createReader({ displayName: 'Elif Aydın' });
  const book = await reader.findBook('Kürk Mantolu Madonna');
  async function startConversation(displayName: string, text: string, isFollowed = true) {
    const sender = await createReader({ displayName });
    if (isFollowed) await followReader(reader, sender);
    const id = await createConversation(sender, reader);
    await createMessage(server, sender, id, text);
    return { id, sender };
  }
  const page = await openApp(reader);
  await page.getByRole('tab', { name: 'Mesajlar' }).click();
  await expect(page.getByText('Henüz mesajın yok')).toBeVisible();
  await captureScreen(page, 'messages-empty');

  const answered = await startConversation('Can Öztürk', 'Kitap sende mi?');
  await createMessage(server, reader, answered.id, 'Bitirince sana ödünç veririm.');
  await startConversation(LONGEST_NAME, 'Sahafta ilk baskısını buldum, üstelik imzalı çıktı!');
  await startConversation('Defne Yıldız', 'Merhaba! Hangi çeviriyi önerirsin?', false);
  const { id, sender } = await startConversation('Selin Arslan', 'Ne okusam?');
  const post = await createPost(sender, 'İnce bir kitap ama etkisi günlerce sürüyor.');
  const photo = await uploadPhoto(sender, await readFile(PHOTO_PATHS[0]!));
  await createMessage(server, reader, id, 'Bununla başla.', { sharedBookId: book.id });
  await createMessage(server, sender, id, '', { sharedPostId: post.id });
  await createMessage(server, sender, id, '', { mediaId: photo.id });
  await expect(getButton(page, /Selin Arslan.*Fotoğraf/)).toBeVisible();
  await captureScreen(page, 'messages');

  await getButton(page, /Selin Arslan/).click();
  await expect(getMessage(page, post.text)).toBeVisible();
  await captureScreen(page, 'chat-attachments');
  await getButton(page, 'Geri').click();
  await page.getByRole('tab', { name: 'İstekler' }).click();
  await getButton(page, /Defne Yıldız/).click();
  await expect(getMessage(page, 'Hangi çeviriyi')).toBeVisible();
  await captureScreen(page, 'chat-request');
  await getButton(page, 'Kabul et').click();
  await sendText(page, `https://example.com/${'uzun'.repeat(20)} adresinde karşılaştırması var.`);
  await captureScreen(page, 'chat-direct');
  await getMessageInput(page).fill('Uzun bir cümle. '.repeat(126));
  await captureScreen(page, 'chat-too-long');
  await getButton(page, 'Geri').click();
  await getButton(page, 'Yeni mesaj').click();
  await captureScreen(page, 'messages-new');

  await page.goto(`/open/books/${book.id}`);
  await getButton(page, 'Sohbette gönder').click();
  await expect(getButton(page, /Can Öztürk/)).toBeVisible();
  await captureScreen(page, 'chat-send-book');
  await chooseOption(page, 'Sohbette gönder', /Can Öztürk/);
  await getButton(page, 'Sohbeti aç').click();
  await expect(getMessage(page, book.title)).toBeVisible();
});
