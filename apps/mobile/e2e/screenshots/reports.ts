import type { Page } from '@playwright/test';

import { captureScreen, captureSection, goOffline, test } from '../support';
import { createGutRecord, createMeal } from '../support/journal';
import { openPreviousMonthReport, openReports } from '../support/reports';

async function captureSheet(page: Page, buttonName: RegExp, name: string) {
  const backdrop = page.getByRole('button', { name: 'Dismiss' });
  await page.getByRole('button', { name: buttonName }).first().click();
  await captureScreen(page, name);
  await backdrop.dispatchEvent('click');
  await backdrop.waitFor({ state: 'detached' });
}

test('Free report', async ({ page, getSeedAccount, openApp }) => {
  await openApp(await getSeedAccount('free'));
  await openReports(page);
  await page.getByRole('slider', { name: /^Fiber/ }).tap();
  await captureScreen(page, 'week');
  await captureSection(page, 'More with Premium', 'locked');
  await captureSheet(page, /^Plant variety/, 'plants');
});

test('Premium report', async ({ page, getSeedAccount, openApp }) => {
  await openApp(await getSeedAccount('premium'));
  await openReports(page);
  await captureSection(page, 'Gut scores', 'gut-scores');
  await openPreviousMonthReport(page);
  await page.getByRole('slider', { name: /^Comfort/ }).tap();
  await captureSection(page, 'Fiber', 'month');
  await captureSection(page, 'Patterns', 'patterns');
  await captureSection(page, 'Meal types', 'meal-types');
  await captureSheet(page, /Comfort was/, 'low-comfort-meals');
  await captureSheet(page, /meals with Onion$/, 'pattern-meals');
});

test('Premium report with little data', async ({ page, createAccount, openApp }) => {
  const account = await createAccount({ plan: 'premium' });
  await createMeal(account, { ingredients: [] });
  await createGutRecord(account, { comfort: 3 });
  await createGutRecord(account, { comfort: 5 });
  await openApp(account);
  await openReports(page);
  await page.getByRole('heading', { name: 'Patterns' }).waitFor();
  await captureScreen(page, 'no-estimate');
  await captureSection(page, 'Gut scores', 'little-data');
  await page.getByRole('radio', { name: 'Bloating' }).click();
  await captureSection(page, 'Gut scores', 'gut-scores-empty');
});

test('Empty and offline report', async ({ page, account, openApp }) => {
  await openApp(account);
  await openReports(page);
  await page.getByText('No meals yet this week').waitFor();
  await captureScreen(page, 'empty');
  await goOffline(page);
  await page.getByRole('button', { name: 'Previous week' }).click();
  await captureScreen(page, 'offline');
});

test('Loading and failed report', async ({ page, account, openApp }) => {
  await openApp(account);
  await page.route('**/reports/summary*', () => {});
  await openReports(page);
  await captureScreen(page, 'loading');
  await page.route('**/reports/summary*', (route) => route.abort());
  await page.getByRole('radio', { name: 'Month' }).click();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'error');
});
