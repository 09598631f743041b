import { postRoutes } from '@derkenar/contract';
import { expect, test } from '../harness/fixtures';
import {
  createComment,
  createPost,
  getArticle,
  getButton,
  listOwnPosts,
  pressDialogButton,
  startPost,
} from './postSteps';

test('validates, publishes, edits and deletes a post with a mention and a link', async ({
  openApp,
  createReader,
}) => {
  const [author, mentioned] = [await createReader(), await createReader()];
  const page = await openApp(author);
  const input = page.getByLabel('Gönderi metni');
  await startPost(page, 'a'.repeat(2001));
  await expect(page.getByRole('alert')).toContainText(/2\.?000/);
  await expect(getButton(page, 'Paylaş')).toBeDisabled();

  await input.fill('');
  await input.pressSequentially(`Bak @${mentioned.handle.slice(0, -2)}`);
  await getButton(page, new RegExp(mentioned.displayName)).click();
  await page.keyboard.type('https://example.com/liste');
  await expect(input).toHaveValue(`Bak @${mentioned.handle} https://example.com/liste`);
  await getButton(page, 'Paylaş').click();
  const card = page.getByRole('article');
  await expect(card.getByRole('link')).toHaveText([
    `@${mentioned.handle}`,
    'https://example.com/liste',
  ]);

  await getButton(card, 'Gönderi seçenekleri').click();
  await pressDialogButton(page, 'Gönderin', 'Düzenle');
  await expect(page.getByRole('dialog')).toBeHidden();
  await input.fill('<b>Fikrimi</b> değiştirdim.');
  await getButton(page, 'Kaydet').click();
  await expect(getArticle(page, '<b>Fikrimi</b> değiştirdim.')).toContainText('Düzenlendi');

  await getButton(card, 'Gönderi seçenekleri').click();
  await pressDialogButton(page, 'Gönderin', 'Sil');
  await pressDialogButton(page, 'Gönderi silinsin mi?', 'Sil');
  await expect(card).toBeHidden();
  await expect.poll(() => listOwnPosts(author)).toEqual([]);
});

test('likes, comments, replies, edits and deletes in a thread @core', async ({
  openApp,
  createReader,
}) => {
  const [author, commenter] = [await createReader(), await createReader()];
  const post = await createPost(author, 'Hangi çeviriyi önerirsiniz?');
  const path = `/open/posts/${post.id}`;
  const page = await openApp(commenter, { path });
  const input = page.getByRole('textbox', { name: 'Yorumun' });
  await getButton(page, 'Beğen, 0 beğeni').click();
  await expect(getButton(page, 'Beğeniyi geri al, 1 beğeni')).toBeVisible();
  await input.fill('Celal Üster.');
  await getButton(page, 'Yorumu gönder').click();
  await expect(getButton(page, 'Yanıtla')).toBeVisible();

  await input.fill('Yarım kalan yorum');
  await getButton(page, 'Düzenle').click();
  await expect(input).toHaveValue('Celal Üster.');
  await input.fill('Kesinlikle Celal Üster.');
  await getButton(page, 'Kaydet').click();
  await expect(getArticle(page, 'Kesinlikle')).toContainText('Düzenlendi');
  await expect(input).toHaveValue('Yarım kalan yorum');
  await getButton(page, 'Geri').click();
  await getButton(page, 'Yazmaya dön').click();
  await expect(input).toHaveValue('Yarım kalan yorum');

  const authorPage = await openApp(author, { path });
  await getButton(authorPage, '1 beğeni').click();
  await expect(getButton(authorPage, `Takip et: ${commenter.displayName}`)).toBeVisible();
  await getButton(authorPage, 'Geri').click();
  await getButton(authorPage, 'Yanıtla').click();
  await authorPage.getByRole('textbox', { name: 'Yorumun' }).fill('Teşekkürler!');
  await getButton(authorPage, 'Yorumu gönder').click();
  await expect(getButton(authorPage, 'Yanıtla')).toHaveCount(2);
  await expect(getButton(authorPage, 'Devamı')).toHaveCount(0);
  await getButton(getArticle(authorPage, 'Kesinlikle'), 'Sil').click();
  await pressDialogButton(authorPage, 'Yorum silinsin mi?', 'Sil');
  await expect(authorPage.getByText('Bu yorum artık görünmüyor.')).toBeVisible();
  await expect(authorPage.getByRole('article', { name: 'Yanıt' })).toContainText('Teşekkürler!');
  await expect(getButton(authorPage, 'Yorum yap, 1 yorum')).toBeVisible();

  await author.call(postRoutes.deletePost, { params: { id: post.id } });
  await getButton(page, 'Yorumu gönder').click();
  await expect(page.getByRole('heading', { name: 'Bu gönderi artık burada değil' })).toBeVisible();
  await expect(getArticle(page, 'Yarım kalan yorum').getByRole('alert')).toBeVisible();
});

test('scrolls to a comment on a later page when its notification is opened', async ({
  openApp,
  createReader,
}) => {
  const [author, commenter] = [await createReader(), await createReader()];
  const post = await createPost(author, 'Bölüm bölüm notlarım.');
  for (let index = 1; index <= 24; index += 1) {
    await createComment(author, post.id, `${index}. bölüm`);
  }
  await createComment(commenter, post.id, 'Sonuncusuna katılıyorum.');
  const page = await openApp(author);
  await getButton(page, /^Bildirimler/).click();
  await getButton(page, new RegExp(`${commenter.displayName}.*yorum`)).click();
  await expect(getArticle(page, 'Sonuncusuna katılıyorum.')).toBeInViewport({ ratio: 1 });
});
