import { expect, getButton, test } from './support';
import { openSettings } from './support/settings';
import { submitProfile } from './support/signIn';

test("a first Apple sign-in prefills Profile setup with Apple's name", async ({
  page,
  openApp,
}) => {
  await openApp();

  await getButton(page, 'Continue with Apple').click();

  await expect(page.getByLabel('Display name')).toHaveValue('Robin Park');
});

test('a second Apple sign-in opens the same account', async ({ page, openApp }) => {
  await openApp();
  await getButton(page, 'Continue with Apple').click();
  await submitProfile(page);
  await openSettings(page);
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();

  await getButton(page, 'Continue with Apple').click();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('heading', { name: 'Sam Rivera' })).toBeVisible();
});

test('Welcome fits a 320 by 568 screen with the Apple button', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await openApp();

  await expect(page.getByRole('link', { name: 'Privacy' })).toBeInViewport({ ratio: 1 });
});
