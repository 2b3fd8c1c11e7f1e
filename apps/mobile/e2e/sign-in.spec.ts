import { expect, pickPhoto, restartApp, test } from './support';
import {
  getInvalidCode,
  requestCode,
  signIn,
  submitCode,
  submitEmail,
  submitProfile,
} from './support/signIn';

test.beforeEach(({ openApp }) => openApp());

test('a new user signs in with a code and sets up a profile', async ({ page, anonymousApi }) => {
  await signIn(page, anonymousApi);

  await submitProfile(page);

  await expect(page.getByRole('tab', { name: 'Log' })).toBeVisible();
});

test('an avatar picked during setup is saved', async ({ page, anonymousApi }) => {
  await signIn(page, anonymousApi);
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await pickPhoto(page.getByRole('button', { name: 'Choose from library' }));
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();

  const [profileResponse] = await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'PUT'),
    submitProfile(page),
  ]);

  expect(await profileResponse.json()).toHaveProperty('avatarKey', expect.any(String));
});

test('a returning user skips setup, whatever the case of the address', async ({
  page,
  account,
  anonymousApi,
}) => {
  await signIn(page, anonymousApi, ` ${account.user.email?.toUpperCase()} `);

  await expect(page.getByRole('tab', { name: 'Log' })).toBeVisible();
});

test('the valid code is accepted after an invalid one', async ({ page, anonymousApi }) => {
  const code = await requestCode(page, anonymousApi);
  await submitCode(page, getInvalidCode(code));
  await expect(page.getByRole('alert')).toContainText("That code isn't right");

  await page.keyboard.type(code);

  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
});

test('a network failure shows an error and keeps the address', async ({ page, apiUrl }) => {
  await page.route(`${apiUrl}/auth/email/request`, (route) => route.abort());

  await submitEmail(page, 'sam@example.com');

  await expect(page.getByRole('alert')).toContainText('Check your connection');
  await expect(page.getByLabel('Email address')).toHaveValue('sam@example.com');
});

test('a handle that differs from an existing one only in case is refused', async ({
  page,
  account,
  anonymousApi,
}) => {
  await signIn(page, anonymousApi);

  await submitProfile(page, account.user.handle?.toUpperCase());

  await expect(page.getByRole('alert')).toContainText('That handle is taken');
});

test('an unfinished setup resumes after a restart', async ({ page, anonymousApi }) => {
  const heading = page.getByRole('heading', { name: 'Set up your profile' });
  await signIn(page, anonymousApi);
  await expect(heading).toBeVisible();

  await restartApp(page);

  await expect(heading).toBeVisible();
});

test('signing out during setup returns to Welcome', async ({ page, anonymousApi }) => {
  await signIn(page, anonymousApi);

  await page.getByRole('button', { name: 'Use another account' }).click();

  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
});

test('a missing disclaimer acceptance scrolls into view on a small phone', async ({
  page,
  anonymousApi,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await signIn(page, anonymousApi);
  await page.getByLabel('Display name').fill('Sam Rivera');
  await page.getByLabel('Handle').fill('sam_eats');

  await page.getByRole('button', { name: 'Start my journal' }).click();

  await expect(page.getByText('Please accept this to continue.')).toBeInViewport();
});
