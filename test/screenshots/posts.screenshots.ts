import { commentRoutes, postRoutes } from '@derkenar/contract';
import type { Page } from '@playwright/test';
import {
  attachBook,
  attachPhotos,
  createComment,
  createPost,
  followReader,
  getArticle,
  getButton,
  startPost,
} from '../browser/postSteps';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

const SPINE_COLORS = ['#A4482B', '#3F5F5B', '#96651F', '#7B2F35', '#5D6B45', '#5F3A55'];

/** Draws one 800×600 picture of a bookshelf for each wall colour. */
async function drawPhotos(page: Page, wallColors: string[]) {
  await page.setViewportSize({ width: 800, height: 600 });
  const photos = [];
  for (const [photoIndex, wallColor] of wallColors.entries()) {
    const spines = Array.from({ length: 9 }, (_, index) => {
      const height = 230 + ((index * 53 + photoIndex * 71) % 130);
      return `<g transform="translate(${94 + index * 68} ${500 - height})">
        <rect width="64" height="${height}" rx="6" fill="${SPINE_COLORS[(index + photoIndex * 2) % 6]}"/>
        <path d="M14 36h36M14 54h36" stroke="#FCF3E2" stroke-width="6"/></g>`;
    });
    await page.setContent(`<body style="margin:0;background:${wallColor}">
      <svg width="800" height="600" style="display:block">
        <circle cx="${520 - photoIndex * 140}" cy="220" r="170" fill="#FBDFA9"/>${spines.join('')}
        <rect y="500" width="800" height="100" fill="#8B5E3C"/></svg></body>`);
    photos.push({ name: 'shelf.png', mimeType: 'image/png', buffer: await page.screenshot() });
  }
  return photos;
}

test('feed', async ({ openApp, signInSampleReader, createReader }) => {
  const page = await openApp(await signInSampleReader());
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreen(page, 'feed');
  await getButton(page, 'Gönderi seçenekleri').first().click();
  await captureScreen(page, 'post-options');

  const newReaderPage = await openApp(await createReader());
  await expect(newReaderPage.getByText('Önerilen okurlar')).toBeVisible();
  await captureScreen(newReaderPage, 'feed-empty');
  await newReaderPage.getByRole('tab', { name: 'Keşfet' }).click();
  await expect(newReaderPage.getByRole('article').first()).toBeVisible();
  await captureScreen(newReaderPage, 'feed-explore');
});

test('composer', async ({ openApp, createReader, server, page: drawingPage }) => {
  const reader = await createReader({ handle: 'vapurda_okur', displayName: 'Nehir Aksoy' });
  const page = await openApp(reader);
  await startPost(page, '');
  await captureScreen(page, 'composer-empty');
  await getButton(page, 'Kitap ekle').click();
  await page.getByRole('searchbox').fill('sabahattin');
  await expect(getButton(page, /Kürk Mantolu/)).toBeVisible();
  await captureScreen(page, 'composer-book-picker');
  await getButton(page, 'Kapat').click();
  await attachBook(page, '9789750719387', 'Hayvan Çiftliği');
  await page.getByRole('slider').press('End');
  await page.getByRole('slider').press('ArrowLeft');
  await attachPhotos(page, await drawPhotos(drawingPage, ['#E9AF73', '#E6CFAC']));
  await page
    .getByLabel('Gönderi metni')
    .fill(
      'İnce bir kitap ama etkisi günlerce sürüyor. En çok Boxer’a üzüldüm; son sayfayı kapatınca çayım çoktan soğumuştu. Sizin aklınızda hangi sahne kaldı?',
    );
  await captureScreen(page, 'composer');

  await page.context().setOffline(true);
  await getButton(page, 'Paylaş').click();
  await expect(page.getByText('Bekliyor', { exact: true })).toBeVisible();
  await expect(page.getByText('Gönderin sıraya alındı.')).not.toBeInViewport();
  await captureScreen(page, 'feed-offline');

  await server.runSql(`UPDATE users SET status = 'suspended' WHERE id = $1`, [reader.id]);
  await page.context().setOffline(false);
  await expect(page.getByText('Paylaşılamadı', { exact: true })).toBeVisible();
  await captureScreen(page, 'feed-refused');
  await getButton(page, 'Fotoğraf 1 / 2').click();
  await captureScreen(page, 'photo-viewer');
});

test('post detail', async ({ openApp, createReader, signInSampleReader }) => {
  const viewer = await createReader({ handle: 'ayrac', displayName: 'Ozan Tekin' });
  const commenter = await signInSampleReader();
  const author = await createReader({
    handle: 'sahaflar_carsisi_okr',
    displayName: 'Şehrazat Gülümser Karamustafaoğlu Küçükçekmeceli',
  });
  await followReader(viewer, author);
  const post = await createPost(
    author,
    `@${commenter.handle} önerdi, iki günde bitti. Notlarım: https://example.com/notlar`,
    { bookId: (await author.findBook('Saatleri Ayarlama')).id, rating: 5 },
  );
  const params = { id: post.id };
  for (const reader of [viewer, commenter, author]) {
    await reader.call(postRoutes.likePost, { params });
  }
  const comment = await createComment(commenter, post.id, 'Seveceğini biliyordum!');
  await createComment(viewer, post.id, 'Ben de sıraya aldım.', comment.id);
  const deletedComment = await createComment(viewer, post.id, 'Hangi baskı?');
  await createComment(author, post.id, 'Bendeki sahaftan.', deletedComment.id);
  await viewer.call(commentRoutes.deleteComment, { params: { id: deletedComment.id } });

  const page = await openApp(viewer, { path: `/open/posts/${post.id}` });
  await expect(getArticle(page, 'Seveceğini')).toBeVisible();
  await captureScreen(page, 'post-detail');
  await getButton(page, '3 beğeni').click();
  await expect(getButton(page, /^Takipte:/)).toBeVisible();
  await captureScreen(page, 'post-likes');
  await getButton(page, 'Geri').click();
  await getButton(getArticle(page, 'Bendeki'), 'Yanıtla').click();
  await page.keyboard.type('Sen ne dersin @me');
  await expect(getButton(page, /@mert_kaya/)).toBeVisible();
  await captureScreen(page, 'post-reply');

  await author.call(postRoutes.deletePost, { params });
  await page.goto(`/open/posts/${post.id}`);
  await expect(getButton(page, 'Geri dön')).toBeVisible();
  await captureScreen(page, 'post-gone');
});
