import { bookRoutes } from '@derkenar/contract';
import { createClub } from '@derkenar/server/testing/clubs';
import { expect, test } from '../harness/fixtures';
import {
  createConversation,
  createMessage,
  getMessage,
  getMessageInput,
  openChannel,
  sendText,
} from './chatSteps';
import { followReader, getButton } from './postSteps';

test('a channel offers the jump button and members to mention, and opens own links and its club', async ({
  server,
  createReader,
  openApp,
}) => {
  const admin = await createReader({ displayName: 'Nergis Üye' });
  const member = await createReader();
  await createReader({ displayName: 'Nergis Konuk' });
  const club = await createClub(admin, [member]);
  const longText = 'Satır\n'.repeat(9);
  for (const number of [1, 2, 3])
    await createMessage(server, admin, club.channelId, `${longText}${number}`);
  const page = await openApp(member, { path: `/open/clubs/${club.id}` });
  await page.setViewportSize({ width: 320, height: 640 });
  await openChannel(page);
  await expect(getMessage(page, 'Satır').first()).toBeVisible();
  await getMessageInput(page).pressSequentially('Selam @');
  await expect(getButton(page, new RegExp(`@${admin.handle}`))).toBeVisible();
  await expect(getButton(page, new RegExp(`@${member.handle}`))).toHaveCount(0);
  await getButton(page, new RegExp(`@${admin.handle}`)).click();
  await expect(getMessageInput(page)).toHaveValue(`Selam @${admin.handle} `);
  await getMessageInput(page).clear();
  await getMessageInput(page).pressSequentially('@Nergis');
  await expect(getButton(page, new RegExp(`@${admin.handle}`))).toBeVisible();
  await expect(page.getByText('Nergis Konuk')).toBeHidden();
  await getMessageInput(page).clear();

  const url = `${server.context.config.publicUrl}/open/users/${admin.handle}`;
  for (const text of [longText, url]) await createMessage(server, admin, club.channelId, text);
  await getButton(page, /En yeni mesaja git/).click();
  await expect(getButton(page, /En yeni mesaja git/)).toBeHidden();
  await page.getByRole('link', { name: /open\/users/ }).click();
  await expect(getButton(page, /Takip et/)).toBeVisible();
  await getButton(page, 'Geri').click();

  await getButton(page, 'Sohbet seçenekleri').click();
  await getButton(page, 'Kulübe git').click();
  await expect(page.getByTestId('message-list')).toHaveCount(0);
});

test('finds a conversation by name, and opens it offline for the first time', async ({
  server,
  createReader,
  openApp,
}) => {
  const [reader, sender] = [await createReader(), await createReader({ displayName: 'Işık' })];
  await followReader(reader, sender);
  const page = await openApp(reader);
  await page.getByRole('tab', { name: /Mesajlar/ }).click();
  await expect(page.getByText('Henüz mesajın yok')).toBeVisible();
  const prefetch = page.waitForResponse(
    response =>
      response.request().method() === 'GET' && /\/channels\/\d+\/messages/.test(response.url()),
  );
  await createMessage(server, sender, await createConversation(sender, reader), 'Kitap sende mi?');
  await (await prefetch).finished();

  await getButton(page, 'Sohbetlerde ara').click();
  const searchField = page.getByPlaceholder('Sohbetlerde ara');
  await searchField.fill('mert');
  await expect(page.getByText('Sohbet bulunamadı')).toBeVisible();
  await searchField.fill('isik');
  await expect(getButton(page, /Işık/)).toBeVisible();
  await page.context().setOffline(true);
  await getButton(page, /Işık/).click();
  await expect(getMessage(page, 'Kitap sende mi?')).toBeVisible();
  await expect(getMessageInput(page)).toBeEditable();
});

test('a double tap sends a book once', async ({ createReader, openApp }) => {
  const reader = await createReader();
  await createClub(reader);
  const [book] = (await reader.call(bookRoutes.searchBooks, { query: { q: 'Kürk Mantolu' } }))
    .items;
  const page = await openApp(reader, { path: `/open/books/${book.id}` });
  await getButton(page, 'Sohbette gönder').click();
  await page.getByRole('dialog').getByRole('tab', { name: 'Kulüpler' }).click();
  await getButton(page, 'genel').dblclick();
  await getButton(page, 'Sohbeti aç').click();
  // The outbox sends a conversation's messages in order, so a second book would precede this one.
  await sendText(page, 'Bunu okuyalım');
  await expect(getMessage(page, 'Bunu okuyalım')).toBeVisible();
  await expect(getMessage(page, book.title)).toHaveCount(1);
});
