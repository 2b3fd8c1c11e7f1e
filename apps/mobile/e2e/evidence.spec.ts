import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Food, Usage } from '../src/api/generated';
import { type Account, expect, getButton, goOffline, restartApp, test } from './support';
import { closeExplanation, openExplanation } from './support/evidence';
import { getAmountField, getNameField, startManualEntry } from './support/meals';

async function getUsedExplanationCount(account: Account): Promise<number> {
  return (await account.api.get<Usage>('/me/usage')).explanations.usedCount;
}

test('acceptance check 6: at the limit, the prompt leads to the Paywall and the counter stays at 3', async ({
  page,
  account,
  openApp,
}) => {
  await account.api.setUsage({ explanations: 3 });
  await openApp(account);
  await startManualEntry(page);

  await openExplanation(page, 'Chickpeas');
  await expect(page.getByText('0/3 today')).toBeVisible();
  await getButton(page, 'Get more with Premium').click();

  await expect(getButton(page, 'Subscribe monthly')).toBeVisible();
  expect(await getUsedExplanationCount(account)).toBe(3);
});

test('acceptance check 7: an ingredient without evidence says so and uses no quota', async ({
  page,
  account,
  openApp,
}) => {
  await openApp(account);
  await startManualEntry(page);

  await openExplanation(page, 'White rice');

  await expect(page.getByText('No registered evidence yet')).toBeVisible();
  await expect(page.getByText('3/3 today')).toBeVisible();
  expect(await getUsedExplanationCount(account)).toBe(0);
});

test('a free-text name is explained with its sources for one use', async ({
  page,
  account,
  openApp,
}) => {
  await openApp(account);
  await startManualEntry(page);

  await openExplanation(page, 'sliced fresh kiwis');

  await expect(page.getByText('Strong evidence')).toBeVisible();
  await expect(page.getByRole('link', { name: /2 Green Kiwifruits Daily/ })).toBeVisible();
  await expect(page.getByText('2/3 today')).toBeVisible();
});

test('an unreachable model gives the registry summary and uses no quota', async ({
  page,
  account,
  openApp,
  setModelMode,
}) => {
  await setModelMode('unreachable');
  await openApp(account);
  await startManualEntry(page);

  await openExplanation(page, 'Oats');

  await expect(page.getByText(/this is our research summary/)).toBeVisible();
  expect(await getUsedExplanationCount(account)).toBe(0);
});

test('closing an explanation keeps unsaved edits', async ({ page, account, openApp }) => {
  await openApp(account);
  await startManualEntry(page);
  await getAmountField(page, 1).fill('45');
  await openExplanation(page, 'Oats');
  await expect(page.getByText('Limited evidence')).toBeVisible();

  await closeExplanation(page);

  await expect(getNameField(page, 1)).toHaveValue('Oats');
  await expect(getAmountField(page, 1)).toHaveValue('45');
});

test('names are suggested offline after a restart', async ({ page, account, openApp }) => {
  await openApp(account);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('aubergine'));
  await goOffline(page);
  await restartApp(page);
  await startManualEntry(page);

  await getNameField(page, 1).fill('auber');

  await expect(getButton(page, 'Eggplant')).toBeVisible();
});

test('the nutrition card opens the sources, also at the limit', async ({
  page,
  account,
  openApp,
}) => {
  await account.api.setUsage({ explanations: 3 });
  await openApp(account);
  await startManualEntry(page);

  await getButton(page, 'Sources and method').click();

  await expect(page.getByRole('heading', { name: 'How ranges are made' })).toBeVisible();
  await expect(page.getByText(/^\d+ papers$/)).toBeVisible();
});

test('the app has an image for every icon in the catalog', async ({ account }) => {
  const fileNames = readdirSync(path.join(__dirname, '../assets/food-icons'));

  const foods = await account.api.get<Food[]>('/ingredients');

  expect(foods.filter((food) => !fileNames.includes(`${food.icon}.webp`))).toEqual([]);
});
