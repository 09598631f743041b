import { getField } from '../browser/catalogueSteps';
import { getButton } from '../browser/postSteps';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

test.use({ emptyDatabaseKey: 'firstReader' });

test('the first reader of a deployment, aged 16, in English', async ({
  openApp,
  readSignInCode,
}) => {
  const page = await openApp();
  await getButton(page, 'English').click();
  await getField(page, 'Your email address').fill('ada@example.com');
  await captureScreen(page, 'first-welcome');
  await getButton(page, 'Send sign-in code').click();
  await getField(page, 'Sign-in code').fill(await readSignInCode('ada@example.com'));

  await getField(page, 'Display name').fill('Ada Çelik');
  await getField(page, 'Handle').fill('ada_okuyor');
  await getButton(page, /^City/).click();
  await page.getByRole('radio', { name: 'Ankara' }).click();
  await page.getByRole('radio', { name: '15–17' }).click();
  await getButton(page, 'Start reading').click();
  await expect(page.getByRole('checkbox')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'first-profile-error');
  await page.getByRole('checkbox').click();
  await getButton(page, 'Start reading').click();

  await expect(page.getByText('Start here')).toBeVisible();
  await captureScreen(page, 'first-feed');
  await getButton(page, 'Search readers').click();
  await expect(getButton(page, 'Invite your friends')).toBeVisible();
  await captureScreen(page, 'first-reader-search');
  await getButton(page, 'Back').click();

  await page.getByRole('tab', { name: 'Library' }).click();
  await expect(getButton(page, 'Suggest a book')).toBeVisible();
  await captureScreen(page, 'first-library');
  await getButton(page, 'Suggest a book').click();
  await getField(page, 'Title').fill('Çalıkuşu');
  await getField(page, 'Author').fill('Reşat Nuri Güntekin');
  await getButton(page, 'Send suggestion').click();
  await page.getByRole('slider').press('End');
  await captureScreen(page, 'first-book');

  await getButton(page, 'Write a review').click();
  await page.getByLabel('Post text').fill('Feride deserves a whole shelf to herself.');
  await captureScreen(page, 'first-review');
  await getButton(page, 'Share').click();
  await expect(getButton(page, 'Post options')).toBeVisible();
  await page.goto('/open/users/ada_okuyor');
  await expect(page.getByText('Private account')).toBeVisible();
  await captureScreen(page, 'first-profile');
});
