import { moderationRoutes } from '@derkenar/contract';
import type { Locator, Page } from '@playwright/test';
import { selectSideMenuItem } from '../browser/authSteps';
import { createReport, openSetting, submitReport, submitSheet } from '../browser/moderationSteps';
import { createComment, createPost, getButton, startPost } from '../browser/postSteps';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

/** Presses `control`, captures the result once it has loaded, and presses `exitButtonName`. */
async function captureAfterPress(
  page: Page,
  control: Locator,
  name: string,
  exitButtonName?: string,
) {
  await control.first().click();
  await expect(page.getByRole('progressbar', { name: 'Yükleniyor' })).toHaveCount(0);
  await captureScreen(page, name);
  if (exitButtonName) await getButton(page, exitButtonName).click();
}

test('moderation', async ({ openApp, signInSampleReader }) => {
  const page = await openApp(await signInSampleReader('moderator'));
  await selectSideMenuItem(page, 'Moderasyon');
  await page.getByText('Otomatik gizlendi').waitFor();
  await captureScreen(page, 'moderation-queue');
  await captureAfterPress(page, getButton(page, 'Filtrele'), 'moderation-filters', 'Kapat');
  await captureAfterPress(page, getButton(page, 'Ayrıntılar'), 'moderation-details');
  await captureAfterPress(page, getButton(page, 'Askıya al'), 'moderation-suspend');
  await submitSheet(page, 'Tekrarlanan reklam.', 'Askıya al');
  await captureAfterPress(page, page.getByRole('radio', { name: 'Otomatik' }), 'moderation-flags');
  await captureAfterPress(
    page,
    page.getByRole('radio', { name: 'Kararlar' }),
    'moderation-decided',
  );
  await captureAfterPress(page, page.getByRole('tab', { name: 'Kayıtlar' }), 'moderation-log');
  await page.getByRole('tab', { name: 'Kelimeler' }).click();
  await page.getByRole('searchbox').fill('sal');
  await captureAfterPress(page, page.getByRole('radio', { name: 'Tümü' }), 'moderation-terms');
  await captureAfterPress(page, getButton(page, 'Kelime ekle'), 'moderation-term-form');
});

test('report and suspension', async ({ openApp, createReader, signInSampleReader }) => {
  const reader = await createReader({ displayName: 'Kerem Tan' });
  const other = await createReader({
    displayName: 'Mukaddes Gülümser Abdurrahmanoğlu Mühendisoğulları',
  });
  const post = await createPost(
    reader,
    'Takip edeni hemen geri takip ediyorum, sayfama da beklerim!',
  );
  await createComment(other, post.id, 'Burası bunun yeri değil.');
  const page = await openApp(reader);
  await startPost(page, 'Bunu yazan puşt');
  await captureAfterPress(page, getButton(page, 'Paylaş'), 'composer-refusal');
  const path = `/open/posts/${post.id}`;
  await page.goto(path);
  await captureAfterPress(page, getButton(page, 'Şikâyet et'), 'report');
  await submitReport(page, 'Taciz');
  await captureScreen(page, 'report-thanks');

  await createReport(other, post.id);
  const moderator = await signInSampleReader('moderator');
  const { items } = await moderator.call(moderationRoutes.listCases, { query: {} });
  await moderator.call(moderationRoutes.decideCase, {
    params: { id: items.find(item => item.targetType === 'post' && item.targetId === post.id)!.id },
    body: { action: 'suspend', reason: 'Takipçi toplamak için spam.', suspensionDays: 7 },
  });
  await page.goto(path);
  await expect(getButton(page, 'Neden?')).toHaveCount(2);
  await captureScreen(page, 'post-hidden');
  await captureAfterPress(page, getButton(page, 'Neden?'), 'account-status');
  await captureAfterPress(page, getButton(page, 'İtiraz et'), 'account-appeal');
  await submitSheet(page, 'Kuralı bilmiyordum, tekrarlamayacağım.', 'İtirazı gönder');
  await expect(page.getByText('İtiraz inceleniyor')).toBeVisible();
  const moderatorPage = await openApp(moderator);
  await selectSideMenuItem(moderatorPage, 'Moderasyon');
  await captureAfterPress(
    moderatorPage,
    moderatorPage.getByRole('radio', { name: 'İtirazlar' }),
    'moderation-appeals',
  );
  await page.goto('/');
  await expect(page.getByText('Hesabın askıya alındı')).toBeVisible();
  await captureScreen(page, 'feed-suspended');
  await captureAfterPress(page, getButton(page, 'Yeni gönderi'), 'composer-suspended');
});

test('data and legal documents', async ({ openApp, createReader, server }) => {
  const page = await openApp(await createReader());
  await openSetting(page, 'Hesabı sil');
  await captureScreen(page, 'account-deletion');
  await captureAfterPress(page, getButton(page, 'Geri'), 'settings-data');
  await captureAfterPress(page, getButton(page, 'Gizlilik Bildirimi'), 'legal-privacy');
  await page.goto(`${server.apiUrl}/legal/child-safety`);
  await captureScreen(page, 'public-child-safety');
  await page.goto(`${server.apiUrl}/delete-account`);
  await page.getByRole('navigation').scrollIntoViewIfNeeded();
  await captureScreen(page, 'public-deletion');
});
