import {
  conversationRoutes,
  MESSAGE_PAGE_SIZE,
  messageRoutes,
  pollRoutes,
  relationshipRoutes,
  type Message,
} from '@derkenar/contract';
import { changeMember, createClub } from '@derkenar/server/testing/clubs';
import type { Page, Route } from '@playwright/test';
import type { AppServer } from '../harness/appServer';
import { expect, test } from '../harness/fixtures';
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
} from './chatSteps';
import { followReader, getButton, PHOTO_PATHS } from './postSteps';

const MENU = 'Mesaj seçenekleri';

/** Adds `Satır 1.` to `Satır <messageCount>.` after `firstMessage`, from its sender. */
async function insertNumberedMessages(
  server: AppServer,
  firstMessage: Message,
  messageCount: number,
) {
  const { id, conversationId, senderId } = firstMessage;
  await server.runSql(
    `insert into messages (id, conversation_id, sender_id, sequence, text, idempotency_key, search_vector)
     select $3::bigint + number, $1, $2, number + 1, 'Satır ' || number || '.', gen_random_uuid(), ''
     from generate_series(1, $4::integer) as number`,
    [conversationId, senderId, id, messageCount],
  );
  await server.runSql(
    `update conversations set sequence = $2, last_message_id = (select max(id) from messages where conversation_id = $1) where id = $1`,
    [conversationId, messageCount + 1],
  );
}

function getEndDistance(page: Page) {
  return page
    .getByTestId('message-list')
    .evaluate(list => list.scrollHeight - list.scrollTop - list.clientHeight);
}

test('two members chat live in a channel until one is removed @core', async ({
  createReader,
  openApp,
}) => {
  const admin = await createReader({ displayName: 'Zeynep' });
  const member = await createReader({ displayName: 'Mert' });
  const club = await createClub(admin, [member]);
  const path = `/open/clubs/${club.id}`;
  const [adminPage, page] = await Promise.all([
    openApp(admin, { path }),
    openApp(member, { path }),
  ]);
  await Promise.all([openChannel(adminPage), openChannel(page)]);

  await expect(adminPage.getByText('İlk sözü sen söyle')).toBeVisible();
  await getMessageInput(page).fill('Tablo sahnesi');
  await expect(adminPage.getByText('Mert yazıyor…')).toBeVisible();
  await getButton(page, 'Gönder').click();

  await getMessage(adminPage, 'Tablo sahnesi').click({ delay: 700 });
  await adminPage.getByRole('checkbox', { name: '👍 tepkisi ver' }).click();
  await expect(page.getByRole('checkbox', { name: '👍, 1 tepki' })).toBeVisible();
  await openMessageMenu(adminPage, 'Tablo sahnesi');
  await chooseOption(adminPage, MENU, 'Sabitle');
  await expect(getButton(page, 'Sabitlenen mesaj: Tablo sahnesi')).toBeVisible();

  // The pinned bar shifts the message partly out of the list until the list's next layout.
  await expect(getButton(adminPage, 'Sabitlenen mesaj: Tablo sahnesi')).toBeVisible();
  await expect(getMessage(adminPage, 'Tablo sahnesi')).toBeInViewport({ ratio: 1 });
  const { x, y } = (await getMessage(adminPage, 'Tablo sahnesi').boundingBox())!;
  await adminPage.mouse.move(x + 260, y + 20);
  await adminPage.mouse.down();
  await adminPage.mouse.move(x + 380, y + 20, { steps: 5 });
  await adminPage.mouse.up();
  await expect(getButton(adminPage, 'Yanıtlamaktan vazgeç')).toBeVisible();
  await sendText(adminPage, 'İki kez okudum');
  await expect(getMessage(page, 'İki kez okudum')).toContainText('Tablo sahnesi');

  await getButton(page, /^Sen, .*Mesaj seçenekleri/).click();
  await chooseOption(page, MENU, 'Düzenle');
  await getMessageInput(page).fill('Sergi sahnesi');
  await getButton(page, 'Kaydet').click();
  await expect(getMessage(adminPage, 'İki kez okudum')).toContainText('Sergi sahnesi');
  await getButton(page, /^Sen, .*Mesaj seçenekleri/).click();
  await chooseOption(page, MENU, 'Geri çek');
  await chooseOption(page, 'Mesaj geri çekilsin mi?', 'Geri çek');
  await expect(getMessage(adminPage, 'Bu mesaj silindi')).toBeVisible();
  await expect(adminPage.getByText('Sergi sahnesi')).toHaveCount(0);

  await getButton(page, 'Fotoğraf ekle').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Galeriden seç').click();
  await (await fileChooser).setFiles(PHOTO_PATHS[0]!);
  await getButton(page, 'Gönder').click();
  await expect(adminPage.getByTestId('message').locator('img').first()).toBeVisible();

  await changeMember(admin, club, member, { state: 'removed' });
  await expect(page.getByText('Bu sohbete erişemiyorsun')).toBeVisible();
  await expect(getMessageInput(page)).toHaveCount(0);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('İki kez okudum');
});

test('a request holds three messages, and gets receipts once accepted', async ({
  createReader,
  openApp,
}) => {
  const sender = await createReader({ displayName: 'Defne' });
  const recipient = await createReader();
  const [page, inboxPage] = await Promise.all([
    openApp(sender, { path: `/open/users/${recipient.handle}` }),
    openApp(recipient),
  ]);
  await inboxPage.getByRole('tab', { name: 'Mesajlar' }).click();
  await getButton(page, 'Mesaj').click();
  for (const text of ['Merhaba', 'Bir sorum var', 'Hangi çeviri?']) await sendText(page, text);
  await expect(page.getByText('İsteğin gönderildi.')).toBeVisible();
  await expect(getMessageInput(page)).toHaveCount(0);

  await inboxPage.getByRole('tab', { name: 'İstekler 1' }).click();
  await getButton(inboxPage, /Defne.*3 okunmamış mesaj/).click();
  await expect
    .poll(() => recipient.call(conversationRoutes.getUnreadMessageCounts))
    .toMatchObject({ direct: 0, requests: 0 });
  await expect(getButton(page, /Gönderildi/)).toHaveCount(3);
  await getButton(inboxPage, 'Kabul et').click();
  // A keyboard shrinks the list in the same way.
  await inboxPage.setViewportSize({ width: 390, height: 500 });
  await sendText(page, 'Teşekkürler');
  await expect(getButton(getMessage(page, 'Teşekkürler'), /Okundu/)).toBeVisible();
  await expect(getButton(inboxPage, /^En yeni mesaja git/)).toHaveCount(0);

  await getMessageInput(inboxPage).fill('Yarım kalan');
  await getButton(inboxPage, 'Geri').click();
  await page.context().setOffline(true);
  await sendText(page, 'Tüneldeyim');
  await expect(getButton(page, RETRY_LABEL)).toBeInViewport();
  await page.context().setOffline(false);
  await expect(inboxPage.getByRole('tab', { name: 'Mesajlar, 1 yeni' })).toBeVisible();
  await inboxPage.getByRole('tab', { name: 'Sohbetler' }).click();
  await getButton(inboxPage, /Defne.*Tüneldeyim/).click();
  await expect(getMessage(inboxPage, 'Tüneldeyim')).toHaveCount(1);
  await expect(getMessageInput(inboxPage)).toHaveValue('Yarım kalan');
});

test('a block stops messages both ways @acceptance', async ({ createReader, openApp, server }) => {
  const blocker = await createReader({ displayName: 'Ayşe' });
  const blocked = await createReader({ displayName: 'Burak' });
  await followReader(blocker, blocked);
  await createMessage(server, blocked, await createConversation(blocked, blocker), 'Eski mesaj');
  const [blockerPage, page] = await Promise.all([openApp(blocker), openApp(blocked)]);
  for (const readerPage of [blockerPage, page]) {
    await readerPage.getByRole('tab', { name: 'Mesajlar' }).click();
    await getButton(readerPage, /Eski mesaj/).click();
    await expect(getMessage(readerPage, 'Eski mesaj')).toBeVisible();
  }

  await getButton(blockerPage, 'Sohbet seçenekleri').click();
  await chooseOption(blockerPage, 'Sohbet seçenekleri', 'Engelle');
  await chooseOption(blockerPage, /Burak/, 'Engelle');
  await expect(blockerPage.getByText('Henüz mesajın yok')).toBeVisible();
  await expect
    .poll(
      async () => (await blocker.call(relationshipRoutes.listBlockedUsers, { query: {} })).items,
    )
    .toHaveLength(1);

  await expect(page.getByText('Bu sohbete erişemiyorsun')).toBeVisible();
  await expect(page.getByText('Eski mesaj')).toHaveCount(0);
  expect(
    await server.runSql('select text from messages where sender_id = $1', [blocked.id]),
  ).toEqual([{ text: 'Eski mesaj' }]);
});

test('opens 5,000 messages at the unread marker, pages and jumps with a bounded row count', async ({
  createReader,
  openApp,
  server,
}) => {
  const [admin, member] = [await createReader(), await createReader()];
  const club = await createClub(admin, [member]);
  const firstMessage = await createMessage(server, admin, club.channelId, 'Sahaf adresi');
  await insertNumberedMessages(server, firstMessage, 5000);
  const page = await openApp(member, { path: `/open/clubs/${club.id}` });
  await openChannel(page);
  await expect(page.getByRole('heading', { name: '99+ okunmamış mesaj' })).toBeInViewport();

  async function scrollToMessage(text: string, deltaY: number) {
    await page.mouse.move(350, 400);
    await expect(async () => {
      await page.mouse.wheel(0, deltaY);
      await expect(getMessage(page, text)).toBeAttached({ timeout: 150 });
    }).toPass({ intervals: [0] });
    expect(await page.getByTestId('message').count()).toBeLessThan(70);
  }

  await scrollToMessage('Satır 130.', 500);
  await getButton(page, 'En yeni mesaja git').click();
  await expect(getMessage(page, 'Satır 5000.')).toBeInViewport();
  await createMessage(server, admin, club.channelId, 'Yeni gelen');
  await expect(getMessage(page, 'Yeni gelen')).toBeInViewport();
  await expect
    .poll(() => member.call(conversationRoutes.getUnreadMessageCounts))
    .toMatchObject({ clubs: 0 });
  await scrollToMessage('Satır 4870.', -500);

  await getButton(page, 'Sohbette ara').click();
  await page.getByRole('searchbox').fill('sahaf');
  await chooseOption(page, 'Sohbette ara', /Sahaf adresi/);
  await expect(getMessage(page, 'Sahaf adresi')).toBeInViewport();
  await admin.call(messageRoutes.editMessage, {
    params: firstMessage,
    body: { text: 'Yeni adres' },
  });
  await expect(getMessage(page, 'Yeni adres')).toBeInViewport();
  await sendText(page, 'Buldum');
  await expect(getMessage(page, 'Yeni gelen')).toBeInViewport();
  await expect(getMessage(page, 'Buldum')).toBeInViewport();
});

test('keeps the scroll position and the order of rows when an older page loads', async ({
  createReader,
  openApp,
  server,
}) => {
  const admin = await createReader();
  const club = await createClub(admin, []);
  await insertNumberedMessages(
    server,
    await createMessage(server, admin, club.channelId, 'Merhaba'),
    100,
  );
  const page = await openApp(admin, { path: `/open/clubs/${club.id}` });
  const olderPageRoute = new Promise<Route>(
    resolve => void page.route(/before=/, resolve, { times: 1 }),
  );
  await openChannel(page);
  await expect(getMessage(page, 'Satır 100.')).toBeInViewport();

  const anchorNumber = 101 - MESSAGE_PAGE_SIZE;
  const getRow = (offset: number) => getMessage(page, `Satır ${anchorNumber + offset}.`);
  const getRowTop = async (offset: number) => (await getRow(offset).boundingBox())!.y;
  await expect(async () => {
    await page.getByTestId('message-list').evaluate(list => void (list.scrollTop = 0));
    await expect(getRow(0)).toBeInViewport({ timeout: 500 });
  }).toPass();
  const anchorTop = await getRowTop(1);
  await (await olderPageRoute).continue();

  await expect(getRow(-1)).toBeInViewport();
  expect(await getRowTop(1)).toBeCloseTo(anchorTop, -1);
  const rowTops = await Promise.all([-2, -1, 0, 1, 2, 3].map(getRowTop));
  expect(rowTops).toEqual(rowTops.toSorted((left, right) => left - right));
});

test('follows a burst and a row that grows, until the reader scrolls up', async ({
  createReader,
  openApp,
  server,
}) => {
  const [admin, member] = [await createReader(), await createReader()];
  const club = await createClub(admin, [member]);
  await insertNumberedMessages(
    server,
    await createMessage(server, member, club.channelId, 'Merhaba'),
    20,
  );
  const page = await openApp(member, { path: `/open/clubs/${club.id}` });
  await openChannel(page);
  await expect(getMessage(page, 'Satır 20.')).toBeInViewport();

  const options = ['Aylak Adam', 'Huzur', 'Yaban', 'Eylül', 'Çalıkuşu'].map(text => ({ text }));
  await admin.call(pollRoutes.createPoll, {
    params: club,
    body: { question: 'Hangisi?', options },
  });
  await expect(getMessage(page, 'Çalıkuşu')).toBeVisible();
  await expect.poll(() => getEndDistance(page)).toBeLessThan(2);

  for (let number = 1; number <= 40; number += 1)
    await createMessage(server, admin, club.channelId, `Yeni\nmesaj\n${number}.`);
  await expect(getMessage(page, 'mesaj 40.')).toBeInViewport();
  await expect.poll(() => getEndDistance(page)).toBeLessThan(2);
  await expect
    .poll(() => member.call(conversationRoutes.getConversation, { params: { id: club.channelId } }))
    .toMatchObject({ unreadCount: 0 });

  await page.mouse.move(350, 400);
  await page.mouse.wheel(0, -600);
  await expect(getButton(page, 'En yeni mesaja git')).toBeVisible();
  await createMessage(server, admin, club.channelId, 'Sonuncu');
  await expect(getButton(page, /^En yeni mesaja git.*1/)).toBeVisible();
  expect(await getEndDistance(page)).toBeGreaterThan(500);
});

test('drops the unread marker after a send, and relabels a date at midnight', async ({
  createReader,
  openApp,
  server,
}) => {
  const [admin, member] = [await createReader(), await createReader()];
  const club = await createClub(admin, [member]);
  await createMessage(server, admin, club.channelId, 'İyi geceler');
  const page = await openApp(member);
  await page.clock.install();
  await page.goto(`/open/clubs/${club.id}`);
  await openChannel(page);
  const marker = page.getByRole('heading', { name: '1 okunmamış mesaj' });
  await expect(marker).toBeVisible();
  await sendText(page, 'Sana da');
  await expect(getButton(page, /Gönderildi/)).toBeVisible();
  await expect(marker).toHaveCount(0);

  await expect(page.getByRole('heading', { name: 'Bugün' })).toBeVisible();
  await page.clock.fastForward('24:00:00');
  await expect(page.getByRole('heading', { name: 'Dün' })).toBeVisible();
});
