import { createConversation, createMessage } from '../browser/chatSteps';
import { getButton } from '../browser/postSteps';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

test.use({ emptyDatabaseKey: 'firstClub' });

const locale = 'en-GB';

test('the first club of an empty database, in English', async ({
  openApp,
  createReader,
  server,
}) => {
  const admin = await createReader({ displayName: 'Nazlı Erdem' });
  const page = await openApp(admin, { locale });
  await page.getByRole('tab', { name: 'Messages' }).click();
  await getButton(page, 'Start a chat').click();
  await captureScreen(page, 'first-recipient-picker');
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Clubs' }).click();
  await expect(page.getByText('Start the first club')).toBeVisible();
  await captureScreen(page, 'first-clubs');
  await getButton(page, 'New club').first().click();
  await getButton(page, 'Create club').click();
  await captureScreen(page, 'first-club-form');
  await page.getByRole('textbox', { name: 'Club name' }).fill('Ferry Readers');
  await getButton(page, 'Create club').click();
  await expect(getButton(page, /^Invite your first members/)).toBeVisible();
  await captureScreen(page, 'first-club-home');

  await getButton(page, /^Choose the club’s book/).click();
  await page.getByRole('searchbox').fill('Poyraz Mektupları');
  await getButton(page, /^Suggest a missing book/).click();
  await getButton(page, 'Send suggestion').click();
  await expect(getButton(page, /Now reading.*Poyraz Mektupları/)).toBeVisible();
  await getButton(page, /^Invite your first members/).click();
  await getButton(page, 'Create a link').click();
  const inviteUrl = await page.getByText(/open\/invites/).innerText();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Events' }).click();
  await getButton(page, 'Create event').click();
  await page.getByRole('tab', { name: 'In person' }).click();
  await captureScreen(page, 'first-event-form');

  const teenager = await createReader({ displayName: 'Ada Güneş', ageBand: '15_17' });
  await createMessage(
    server,
    admin,
    await createConversation(admin, teenager),
    `Join us: ${inviteUrl}`,
  );
  const teenPage = await openApp(teenager, { locale });
  await teenPage.getByRole('tab', { name: 'Messages' }).click();
  await teenPage.getByRole('tab', { name: 'Requests' }).click();
  await getButton(teenPage, /Nazlı Erdem/).click({ delay: 800 });
  await captureScreen(teenPage, 'first-conversation-options');
  await getButton(teenPage, 'Close').click();
  await getButton(teenPage, /Nazlı Erdem/).click();
  await teenPage.getByRole('link', { name: inviteUrl }).click();
  await getButton(teenPage, 'Join').click();
  await expect(getButton(teenPage, /^general/)).toBeVisible();

  await server.runSql(`update users set role = 'moderator' where id = $1`, [admin.id]);
  await page.goto('/');
  await getButton(page, 'Open menu').click();
  await getButton(page, /^Moderation/).click();
  await expect(page.getByText('No open reports')).toBeVisible();
  await captureScreen(page, 'first-moderation');
  await page.getByRole('tab', { name: 'Books' }).click();
  await getButton(page, 'Correct').waitFor();
  await captureScreen(page, 'first-suggestion');
  await getButton(page, 'Correct').click();
  await captureScreen(page, 'first-book-correction');
  await page.goto(inviteUrl.replace(server.url, server.apiUrl));
  await captureScreen(page, 'public-invite');
});
