import { expect, goOffline, restartApp, test } from './support';

test.beforeEach(async ({ page, account, openApp }) => {
  await openApp(account);
  await expect(page.getByRole('tab', { name: 'Log' })).toBeVisible();
});

test('a cold start without a network opens signed in', async ({ page }) => {
  await goOffline(page);

  await restartApp(page);

  await expect(page.getByRole('tab', { name: 'Log' })).toBeVisible();
});

test('a session that the server has revoked returns to Welcome', async ({ page, account }) => {
  await account.api.post('/auth/sign-out');

  await restartApp(page);

  await expect(page.getByLabel('Email address')).toBeVisible();
});
