import { captureScreen, expect, getButton, goOffline, test } from '../support';
import { openPaywallFromSettings, setBillingMode } from '../support/premium';

test('offer and purchase results', async ({ page, account, openApp }) => {
  await openApp(account);
  await openPaywallFromSettings(page);
  await expect(page.getByText('$4.99')).toBeVisible();
  await captureScreen(page, 'paywall');

  await getButton(page, 'Restore purchases').click();
  await expect(page.getByText('Nothing to restore')).toBeVisible();
  await captureScreen(page, 'paywall-nothing-to-restore');

  const steps = [
    { mode: 'cancel', expectedText: "You haven't been charged" },
    { mode: 'failure', expectedText: "The purchase didn't go through" },
    { mode: 'pending', expectedText: 'Waiting for approval' },
    { mode: 'success', expectedText: 'Welcome to Premium' },
  ] as const;
  for (const { mode, expectedText } of steps) {
    await setBillingMode(page, mode);
    await getButton(page, 'Subscribe monthly').click();
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, `paywall-${mode}`);
  }
});

test('store unavailable', async ({ page, account, openApp }) => {
  await openApp(account);
  await setBillingMode(page, 'unavailable');
  await openPaywallFromSettings(page);
  await expect(page.getByText('The store is unavailable')).toBeVisible();
  await captureScreen(page, 'paywall-unavailable');
});

test('already Premium', async ({ page, createAccount, openApp }) => {
  await openApp(await createAccount({ plan: 'premium' }));
  await openPaywallFromSettings(page);
  await captureScreen(page, 'paywall-already-premium');
});

test('limits loading', async ({ page, account, openApp, apiUrl }) => {
  await page.route(`${apiUrl}/plans`, () => undefined);
  await openApp(account);
  await openPaywallFromSettings(page);
  await captureScreen(page, 'paywall-loading');
});

test('limits error and offline', async ({ page, account, openApp, apiUrl }) => {
  await page.route(`${apiUrl}/plans`, (route) => route.abort());
  await openApp(account);
  await openPaywallFromSettings(page);
  await expect(getButton(page, 'Reload limits')).toBeVisible();
  await captureScreen(page, 'paywall-error');

  await page.unroute(`${apiUrl}/plans`);
  await getButton(page, 'Reload limits').click();
  await expect(page.getByLabel('Photo analyses. Free: 5 a day.')).toBeVisible();
  await goOffline(page);
  await captureScreen(page, 'paywall-offline');
});
