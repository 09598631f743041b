import { postRoutes, userRoutes } from '@derkenar/contract';
import type { Page } from '@playwright/test';
import { expect, test } from '../harness/fixtures';
import type { Reader } from '../harness/readers';
import { createPost, followReader, getButton } from './postSteps';

const POST_TEXT = 'Sahafta ilk baskısını buldum.';

async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getButton(page, name).click();
}

function getProfileLink({ handle }: Reader) {
  return { path: `/open/users/${handle}` };
}

function pollOwnProfile(reader: Reader) {
  return expect.poll(() => reader.call(userRoutes.getCurrentUser));
}

test('hides the profile and posts from a blocked reader until the block ends @acceptance', async ({
  openApp,
  createReader,
}) => {
  const [blocker, blocked] = [await createReader(), await createReader()];
  await createPost(blocker, POST_TEXT);
  const getPostsOutcome = () =>
    blocked.getOutcome(postRoutes.listUserPosts, { params: { id: blocker.id } });
  const blockedPage = await openApp(blocked, getProfileLink(blocker));
  await pressButtons(blockedPage, `Takip et: ${blocker.displayName}`);
  await blockedPage.getByRole('tab', { name: 'Gönderiler' }).click();
  await expect(blockedPage.getByRole('article')).toContainText(POST_TEXT);
  await pollOwnProfile(blocker).toMatchObject({ followerCount: 1 });

  const blockerPage = await openApp(blocker, getProfileLink(blocked));
  await expect(blockerPage.getByText('Seni takip ediyor')).toBeVisible();
  await pressButtons(blockerPage, 'Profil seçenekleri', 'Engelle');
  await blockerPage
    .getByRole('dialog', { name: /engellensin mi/ })
    .getByRole('button', { name: 'Engelle' })
    .click();
  await expect.poll(getPostsOutcome).toMatchObject({ status: 404 });

  await blockedPage.reload();
  await expect(
    blockedPage.getByRole('heading', { name: 'Bu profil görüntülenemiyor' }),
  ).toBeVisible();
  await expect(blockedPage.getByRole('article')).toHaveCount(0);

  await blockerPage.goto(getProfileLink(blocker).path);
  await pressButtons(
    blockerPage,
    'Ayarlar',
    'Engellenen okurlar',
    `Engeli kaldır: ${blocked.displayName}`,
    'Engeli kaldır',
  );
  await expect(blockerPage.getByRole('heading', { name: 'Kimseyi engellemedin' })).toBeVisible();
  await expect.poll(getPostsOutcome).toMatchObject({ status: 200 });
  await blockedPage.reload();
  await expect(
    blockedPage.getByRole('button', { name: `Takip et: ${blocker.displayName}` }),
  ).toBeVisible();
});

test('locks a private account until its owner approves the request or goes public', async ({
  openApp,
  createReader,
}) => {
  const owner = await createReader({ displayName: 'Işıl Gökçeoğlu' });
  const requester = await createReader();
  await createPost(owner, POST_TEXT);
  const ownerPage = await openApp(owner, getProfileLink(owner));
  await pressButtons(ownerPage, 'Ayarlar', 'Gizlilik');
  await ownerPage.getByRole('switch', { name: 'Gizli hesap' }).click();
  await pollOwnProfile(owner).toMatchObject({ isPrivate: true });

  const page = await openApp(requester);
  await pressButtons(page, 'Menüyü aç', 'Profilim', '0 takip edilen', 'Okur bul');
  await page.getByRole('searchbox', { name: 'Okur ara' }).fill('isil gokce');
  await expect(page.getByRole('button', { name: /^Takip et/ })).toHaveCount(1);
  await pressButtons(page, /^Işıl Gökçeoğlu/);
  await expect(page.getByRole('heading', { name: 'Bu hesap gizli' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Gönderiler' })).toBeHidden();
  for (const followRequestCount of [1, 0, 1]) {
    await pressButtons(page, followRequestCount ? /^Takip et/ : /^İstek gönderildi/);
    await pollOwnProfile(owner).toMatchObject({ followRequestCount });
  }

  await pressButtons(ownerPage, /^Takip istekleri/, `Onayla: ${requester.displayName}`);
  await expect(ownerPage.getByRole('heading', { name: 'Bekleyen istek yok' })).toBeVisible();
  await pollOwnProfile(owner).toMatchObject({ followerCount: 1 });
  await page.goto(getProfileLink(owner).path);
  await page.getByRole('tab', { name: 'Gönderiler' }).click();
  await expect(page.getByRole('article')).toContainText(POST_TEXT);

  await followReader(await createReader(), owner);
  await pressButtons(ownerPage, 'Geri');
  await ownerPage.getByRole('switch', { name: 'Gizli hesap' }).click();
  await expect(ownerPage.getByRole('dialog')).toContainText('isteklerinin hepsi onaylanır');
  await pressButtons(ownerPage, 'Herkese aç');
  await pollOwnProfile(owner).toMatchObject({ isPrivate: false, followerCount: 2 });
});

test('mutes a follower, removes them and unmutes them', async ({ openApp, createReader }) => {
  const [reader, follower] = [await createReader(), await createReader()];
  await followReader(follower, reader);
  const getFollower = () => reader.call(userRoutes.getUser, { params: { id: follower.id } });
  const page = await openApp(reader, getProfileLink(reader));

  await pressButtons(
    page,
    '1 takipçi',
    new RegExp(`^${follower.displayName}`),
    'Profil seçenekleri',
    /^Sessize al/,
  );
  await expect(page.getByText('Sessize alındı', { exact: true })).toBeVisible();
  await expect.poll(getFollower).toMatchObject({ isMuted: true });

  await pressButtons(page, 'Geri', `Çıkar: ${follower.displayName}`, 'Çıkar');
  await expect(page.getByRole('heading', { name: 'Henüz takipçi yok' })).toBeVisible();
  await pressButtons(page, 'Geri');
  await expect(page.getByRole('button', { name: '0 takipçi' })).toBeVisible();

  await pressButtons(
    page,
    'Ayarlar',
    'Sessize alınan okurlar',
    `Sessizden çıkar: ${follower.displayName}`,
  );
  await expect(page.getByRole('heading', { name: 'Kimseyi sessize almadın' })).toBeVisible();
  await expect.poll(getFollower).toMatchObject({ isMuted: false, followerState: 'none' });
});
