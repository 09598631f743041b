import { notificationRoutes, postRoutes } from '@derkenar/contract';
import { MAX_ID } from '@derkenar/server/core/pagination';
import {
  createComment,
  createPost,
  followUser,
  setPrivate,
} from '@derkenar/server/testing/content';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

test('notifications', async ({ createReader, openApp }) => {
  const reader = await createReader({ handle: 'derya_okuyor', displayName: 'Derya Aksoy' });
  const page = await openApp(reader);
  await page.getByLabel('Bildirimler', { exact: true }).click();
  await expect(page.getByText('Şimdilik ses yok')).toBeVisible();
  await captureScreen(page, 'notifications-empty');

  await page.getByRole('button', { name: 'Bildirim ayarları' }).click();
  await expect(page.getByRole('switch', { name: 'Beğeniler' })).toBeVisible();
  await captureScreen(page, 'notification-settings');
  await page.reload();

  const commenter = await createReader({ displayName: 'Zeynep Kaya' });
  const follower = await createReader({ displayName: 'Mert Demir' });
  const requester = await createReader({ displayName: 'Defne Yıldız' });
  const post = await createPost(reader, {
    text: 'Tutunamayanlar’a üçüncü kez başladım. Bu kez acele etmiyorum.',
  });
  await followUser(follower, reader);
  await createPost(follower, { text: '@derya_okuyor önerdi, iki günde bitti.' });
  await reader.call(notificationRoutes.markNotificationsRead, { body: { upToId: MAX_ID } });
  for (const liker of [requester, commenter, follower])
    await liker.call(postRoutes.likePost, { params: post });
  await createComment(commenter, post.id, {
    text: 'Şarkılar bölümünü atlama, asıl kitap orada açılıyor. Bitirince mutlaka konuşalım, soracaklarım var.',
  });
  await setPrivate(reader);
  await followUser(requester, reader);

  await page.getByLabel('Bildirimler, 3 yeni', { exact: true }).click();
  await expect(page.getByText('seni takip etmek istiyor')).toBeVisible();
  await expect(page.getByText('1 okur onayını bekliyor')).toBeVisible();
  await captureScreen(page, 'notifications');
});
