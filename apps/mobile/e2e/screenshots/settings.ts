import { captureScreen, captureSection, getButton, goOffline, test } from '../support';
import { getSwitch, openSettings, saveManualMeal, submitHandle } from '../support/settings';

const SETTINGS_REQUESTS = /\/me\/(usage|notification-prefs)$/;

test('settings', async ({ page, createAccount, openApp }) => {
  const account = await createAccount({ displayName: 'Sam Rivera' });
  await account.api.setUsage({ analyses: 2, explanations: 3 });
  await openApp(account);
  await openSettings(page);
  await page.getByText('3/5 left').waitFor();
  await captureScreen(page, 'settings');
  await getSwitch(page, 'Daily reminder').click();
  await captureSection(page, 'Notifications', 'settings-notifications');
  await getButton(page, 'Reminder time').click();
  await captureScreen(page, 'reminder-time');
  await getButton(page, 'Done').click();
  await getButton(page, 'Done').waitFor({ state: 'detached' });
  await captureSection(page, 'About', 'settings-about');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'sign-out');
});

test('Premium with notifications denied', async ({ page, createAccount, openApp }) => {
  const account = await createAccount({
    plan: 'premium',
    displayName: 'Maximiliana Featherstonehaugh-Montgomery',
  });
  const prefs = await account.api.get<object>('/me/notification-prefs');
  await account.api.put('/me/notification-prefs', { ...prefs, reminder: true });
  await openApp(account, { storage: { 'dev-notifications-denied': 'true' } });
  await openSettings(page);
  await captureScreen(page, 'settings-premium');
  await captureSection(page, 'Notifications', 'reminder-blocked');
  await getButton(page, 'Allow notifications').click();
  await captureScreen(page, 'reminder-denied');
});

test('settings loading', async ({ page, account, openApp }) => {
  await page.route(SETTINGS_REQUESTS, () => undefined);
  await openApp(account);
  await openSettings(page);
  await captureScreen(page, 'settings-loading');
});

test('settings error and offline', async ({ page, account, openApp }) => {
  await page.route(SETTINGS_REQUESTS, (route) => route.abort());
  await openApp(account);
  await openSettings(page);
  await getButton(page, "Try again to load today's usage").waitFor();
  await captureScreen(page, 'settings-error');
  await goOffline(page);
  await captureScreen(page, 'settings-offline');
});

test('unsynced entries', async ({ page, account, apiUrl, openApp }) => {
  await page.route(/\/meals\/[\da-f-]{36}$/, (route) => route.abort());
  await page.route(`${apiUrl}/me/export`, () => undefined);
  await openApp(account);
  await saveManualMeal(page, 'Lentil soup');
  await openSettings(page);
  await getButton(page, 'Export my data').click();
  await captureScreen(page, 'export-unsynced');
  await getButton(page, 'Export anyway').click();
  await captureSection(page, 'Privacy and data', 'export-pending');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'sign-out-unsynced');
});

test('account deletion', async ({ page, account, openApp }) => {
  await openApp(account);
  await openSettings(page);
  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'delete-account');
  await submitHandle(page, account);
  await captureScreen(page, 'delete-account-prompt');
  await getButton(page, 'Delete forever').click();
  await page.getByLabel('Email address').waitFor();
  await captureScreen(page, 'delete-account-done');
});

test('legal documents', async ({ page, account, openApp }) => {
  await openApp(account);
  await openSettings(page);
  const titlesByName = {
    disclaimer: 'Medical disclaimer',
    terms: 'Terms of use',
    privacy: 'Privacy policy',
  };
  for (const [name, title] of Object.entries(titlesByName)) {
    await getButton(page, title).click();
    await captureScreen(page, `legal-${name}`);
    await getButton(page, 'Back').click();
  }
});
