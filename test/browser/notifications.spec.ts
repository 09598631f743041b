import { authRoutes, notificationRoutes, postRoutes } from '@derkenar/contract';
import { buildUnsubscribeUrl } from '@derkenar/server/domains/notifications/emailSummary/unsubscribeToken';
import {
  createComment,
  createPost,
  followUser,
  setPrivate,
} from '@derkenar/server/testing/content';
import type { Page, WebSocketRoute } from '@playwright/test';
import { expect, test } from '../harness/fixtures';

function getBell(page: Page, unreadCount = 0) {
  const name = unreadCount > 0 ? `Bildirimler, ${unreadCount} yeni` : 'Bildirimler';
  return page.getByLabel(name, { exact: true });
}

test('updates the badge and the inbox live, groups likes and opens a comment', async ({
  createReader,
  openApp,
}) => {
  const author = await createReader();
  const first = await createReader({ displayName: 'Ada Işık' });
  const second = await createReader({ displayName: 'Can Öz' });
  const post = await createPost(author, { text: 'Kenara düşülen not.' });
  const page = await openApp(author);
  await expect(getBell(page)).toBeVisible();

  await first.call(postRoutes.likePost, { params: post });
  await second.call(postRoutes.likePost, { params: post });
  await getBell(page, 1).click();
  await expect(
    page.getByRole('button', { name: /^Can Öz ve Ada Işık gönderini beğendi.* Yeni$/ }),
  ).toBeVisible();
  await createComment(first, post.id, { text: 'Ben de öyle düşündüm.' });
  await page.getByRole('button', { name: /Ada Işık gönderine yorum yaptı/ }).click();
  await expect(page.getByText('gönderine yorum yaptı')).toBeHidden();
  await expect(page.getByText('Ben de öyle düşündüm.').filter({ visible: true })).toBeVisible();

  await page.getByRole('button', { name: 'Geri', exact: true }).click();
  await page.getByRole('button', { name: 'Geri', exact: true }).click();
  await expect(getBell(page)).toBeVisible();
});

test('alerts after permission is granted, and a tap opens the item', async ({
  createReader,
  openApp,
}) => {
  const [reader, other] = [await createReader(), await createReader()];
  await setPrivate(reader);
  await followUser(other, reader);
  const page = await openApp(reader);
  await getBell(page, 1).click();
  await expect(page.getByRole('button', { name: /1 okur onayını bekliyor/ })).toBeVisible();
  page.once('dialog', dialog => void dialog.accept());
  await page.getByRole('button', { name: 'İzin ver' }).click();
  await expect(page.getByText('Yanıtları kaçırma')).toBeHidden();
  await page.getByRole('button', { name: 'Bildirim ayarları' }).click();

  await createPost(other, { text: `@${reader.handle} bunu okumalısın` });
  const systemAlert = page.getByTestId('system-alert');
  await expect(systemAlert).toContainText(`${other.displayName} senden bahsetti`);
  await expect(page).toHaveTitle(/^\(1\)/);
  await systemAlert.click();
  await expect(systemAlert).toBeHidden();
  await expect(page.getByText('bunu okumalısın').filter({ visible: true })).toBeVisible();
});

test('catches up after a reconnect, and signs out when the session is revoked', async ({
  createReader,
  openApp,
}) => {
  const [reader, follower] = [await createReader(), await createReader()];
  const page = await openApp(reader);
  const connections: WebSocketRoute[] = [];
  await page.routeWebSocket(/socket\.io/, route => {
    connections.push(route);
    route.connectToServer().onMessage(message => {
      if (!message.includes('notifications:changed')) route.send(message);
    });
  });
  await page.reload();
  await getBell(page).click();
  await expect(page.getByText('Şimdilik ses yok')).toBeVisible();

  await followUser(follower, reader);
  await connections[0]?.close();
  await expect(page.getByText('seni takip etmeye başladı')).toBeVisible();

  await reader.call(authRoutes.signOut);
  await expect(page.getByLabel('E-posta adresin')).toBeVisible();
});

test("saves a setting, and shows what a mail's unsubscribe page changed", async ({
  createReader,
  openApp,
  page: mailPage,
  server,
}) => {
  const reader = await createReader();
  await mailPage.goto(buildUnsubscribeUrl(server.context.config, reader.id));
  await mailPage.getByRole('button', { name: 'Özeti kapat' }).click();
  await expect(mailPage.getByRole('heading', { name: 'E-posta özeti kapatıldı' })).toBeVisible();

  const page = await openApp(reader);
  await getBell(page).click();
  await page.getByRole('button', { name: 'Bildirim ayarları' }).click();
  await expect(page.getByRole('switch', { name: 'E-posta özeti' })).not.toBeChecked();
  await page.getByRole('switch', { name: 'Beğeniler' }).click();
  await expect
    .poll(() => reader.call(notificationRoutes.getNotificationSettings))
    .toEqual({ disabledTypes: ['like'], isEmailSummaryEnabled: false });
});
