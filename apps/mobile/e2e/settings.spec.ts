import type { Page } from '@playwright/test';

import { expect, getButton, test } from './support';
import { createGutRecord, createMeal, openLog } from './support/journal';
import {
  deleteAccount,
  downloadExport,
  getSwitch,
  openSettings,
  saveManualMeal,
} from './support/settings';
import { signIn, submitProfile } from './support/signIn';

const WITH_DEV_MENU = { storage: { 'dev-menu-hidden': 'false' } };

function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('acceptance check 11: Export offers a JSON file with the meals and gut records', async ({
  page,
  account,
  openApp,
}) => {
  const meal = await createMeal(account);
  const record = await createGutRecord(account, { note: 'Calm morning', mealIds: [meal.id] });
  await openApp(account);
  await openSettings(page);

  const { fileName, content } = await downloadExport(page);

  expect(fileName).toMatch(/^bellyleaf-export-.+\.json$/);
  expect(content).toMatchObject({ formatVersion: 1, meals: [meal], gutRecords: [record] });
});

test('acceptance check 12: signing in after deletion starts a new empty account', async ({
  page,
  account,
  anonymousApi,
  openApp,
}) => {
  await createMeal(account);
  await createGutRecord(account);
  await openApp(account);

  await deleteAccount(page, account);
  await signIn(page, anonymousApi, account.user.email!);
  await submitProfile(page, account.user.handle!);

  await openLog(page);
  await expect(getButton(page, 'Record your first meal')).toBeVisible();
  await openSettings(page);
  const { content } = await downloadExport(page);
  expect(content).toMatchObject({ meals: [], gutRecords: [] });
  expect(content.profile.id).not.toBe(account.user.id);
});

test("deletion erases the phone's copy", async ({ page, account, openApp }) => {
  await openApp(account);
  await saveManualMeal(page, 'Lentil soup');
  await expect.poll(() => readStorage(page)).toContain('Lentil soup');

  await deleteAccount(page, account);

  expect(await readStorage(page)).not.toContain(account.user.id);
});

test('deletion signs out a second phone', async ({ page, account, openApp, openSecondDevice }) => {
  const secondPage = await openSecondDevice(account);
  await openLog(secondPage);
  await openApp(account);

  await deleteAccount(page, account);

  await expect(secondPage.getByLabel('Email address')).toBeVisible();
});

test('the reminder ends at sign-out and returns with the next sign-in', async ({
  page,
  account,
  anonymousApi,
  openApp,
}) => {
  await openApp(account, WITH_DEV_MENU);
  await openSettings(page);
  await getSwitch(page, 'Daily reminder').click();
  await getButton(page, 'Reminder time').click();
  await page.getByLabel('Time', { exact: true }).fill('08:30');
  await getButton(page, 'Done').click();
  await page.getByText(/Every day at 8:30/).waitFor();

  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();
  await page.getByLabel('Email address').waitFor();
  await getButton(page, 'Developer menu').click();
  await expect(page.getByText('Not scheduled')).toBeVisible();

  await page.keyboard.press('Escape');
  await page.getByText('Not scheduled').waitFor({ state: 'detached' });
  await signIn(page, anonymousApi, account.user.email!);
  await openLog(page);
  await getButton(page, 'Developer menu').click();
  await expect(page.getByText('Scheduled for 08:30')).toBeVisible();
});

test('a tap on the reminder opens Record from any screen', async ({ page, account, openApp }) => {
  await openApp(account, WITH_DEV_MENU);
  await openSettings(page);

  await getButton(page, 'Developer menu').click();
  await getButton(page, 'Send and tap a reminder').click();

  await expect(getButton(page, 'Manual entry')).toBeInViewport();
});

test('the privacy policy is readable before signing in', async ({ page, openApp }) => {
  await openApp();

  await page.getByRole('link', { name: 'Privacy' }).click();

  await expect(page.getByRole('heading', { name: 'What stays private' })).toBeVisible();
});
