import { captureScreen, expect, goOffline, pickPhoto, test } from '../support';
import {
  getInvalidCode,
  requestCode,
  signIn,
  submitCode,
  submitEmail,
  submitProfile,
} from '../support/signIn';

test('welcome', async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByLabel('Email address')).toBeVisible();
  await captureScreen(page, 'welcome');

  await goOffline(page);
  await submitEmail(page, 'sam@example.com');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'welcome-offline');
});

test('code entry', async ({ page, openApp, anonymousApi }) => {
  await openApp();
  const code = await requestCode(page, anonymousApi);
  await page.getByLabel('Sign-in code').fill('482');
  await captureScreen(page, 'code-entry');

  await submitCode(page, getInvalidCode(code));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'code-entry-invalid');
});

test('profile setup', async ({ page, openApp, anonymousApi }) => {
  await openApp();
  await signIn(page, anonymousApi);
  await expect(page.getByLabel('Handle')).toBeVisible();
  await captureScreen(page, 'profile-setup');

  await page.getByRole('button', { name: 'Start my journal' }).click();
  await captureScreen(page, 'profile-setup-invalid');

  await page.getByRole('button', { name: 'Add a photo' }).click();
  await captureScreen(page, 'profile-setup-photo-menu');

  await pickPhoto(page.getByRole('button', { name: 'Choose from library' }));
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await goOffline(page);
  await submitProfile(page);
  await expect(page.getByText('Check your connection')).toBeVisible();
  await captureScreen(page, 'profile-setup-offline');
});

test('profile setup without camera permission', async ({ page, openApp, anonymousApi }) => {
  await openApp(undefined, { storage: { 'dev-permission-denied': 'true' } });
  await signIn(page, anonymousApi);
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await captureScreen(page, 'profile-setup-permission-denied');
});
