import type { Page } from '@playwright/test';

import type { Analysis } from '../../src/api/generated';
import { type Account, captureScreen, captureText, getButton, goOffline, test } from '../support';
import { createGutRecord, createMeal, openLog } from '../support/journal';

const LONG_DISH_NAME = 'Slow-roasted root vegetables with whipped feta, toasted seeds and herb oil';
const LONG_NOTE = 'Felt heavy for most of the afternoon, then better after a long walk and tea.';

async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).first().click();
}

async function createDay(account: Account) {
  const getTime = (minutesAgo: number) => new Date(Date.now() - minutesAgo * 60_000).toISOString();
  const meal = await createMeal(account, { eatenAt: getTime(50) });
  await createGutRecord(account, {
    recordedAt: getTime(35),
    stoolForm: 4,
    bloating: 0,
    mealIds: [meal.id],
  });
  await createMeal(account, {
    dishName: LONG_DISH_NAME,
    eatenAt: getTime(20),
    mealType: 'dinner',
    ingredients: [],
    photoKey: await account.api.uploadPhoto(),
  });
  await createGutRecord(account, { comfort: null, stoolForm: 6, note: LONG_NOTE });
}

test('Log of a sample diary', async ({ page, getSeedAccount, openApp }) => {
  await openApp(await getSeedAccount('premium'));
  await openLog(page);
  await pressButton(page, /calendar$/);
  await pressButton(page, 'Previous month');
  await page.getByRole('button', { name: 'has meals' }).first().waitFor();
  await captureScreen(page, 'log-month');
  await pressButton(page, /has meals, has gut records$/);
  await captureScreen(page, 'log-filled');
  await pressButton(page, /kcal/);
  await captureScreen(page, 'meal');
  await captureText(page, 'Why good for gut?', 'meal-ingredients');
  await pressButton(page, 'Delete meal');
  await captureScreen(page, 'meal-delete');
});

test('Log without entries', async ({ page, account, openApp }) => {
  await openApp(account);
  await openLog(page);
  await captureText(page, 'Nothing here yet', 'log-empty');
  await pressButton(page, 'How does your gut feel?');
  await pressButton(page, 'Save');
  await captureScreen(page, 'gut-record-empty');
  await pressButton(page, /^Date and time/);
  await captureText(page, 'Done', 'date-time');
  await pressButton(page, 'Done');
  await page.getByRole('textbox', { name: 'Note' }).fill(LONG_NOTE.repeat(4));
  await captureText(page, '300 characters', 'gut-record-note-too-long');
  await pressButton(page, 'Back');
  await captureText(page, 'Keep editing', 'gut-record-discard');
});

test('empty day in the past', async ({ page, account, openApp }) => {
  await createMeal(account);
  await openApp(account);
  await openLog(page);
  await pressButton(page, /calendar$/);
  await pressButton(page, 'Previous month');
  await pressButton(page, / 15$/);
  await captureText(page, 'Nothing on this day', 'log-empty-past-day');
  await pressButton(page, 'Add a meal');
  await captureText(page, 'Adding to', 'record-past-day');
});

test('Log that does not load', async ({ page, account, openApp, apiUrl }) => {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(`${apiUrl}/meals*`, (route) => failure.then(() => route.abort()));
  await openApp(account);
  await openLog(page);
  await captureScreen(page, 'log-loading');
  failRequests();
  await captureText(page, "That didn't load", 'log-error');
});

test('gut records', async ({ page, account, openApp }) => {
  await createDay(account);
  await openApp(account);
  await openLog(page);
  await pressButton(page, 'How does your gut feel?');
  for (const name of ['Good', 'Type 4', 'Mild']) {
    await page.getByRole('radio', { name }).click();
  }
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'gut-record');
  await captureText(page, 'Feeling good', 'gut-record-past-entries');
  await pressButton(page, /^Feeling good/);
  await captureText(page, 'Delete record', 'gut-record-edit');
  await pressButton(page, 'Delete record');
  await captureScreen(page, 'gut-record-delete');
});

test('unsynced entries', async ({ page, account, openApp, apiUrl }) => {
  await createDay(account);
  await openApp(account);
  await openLog(page);
  await pressButton(page, /^Feeling good/);
  await page.getByRole('radio', { name: 'Great' }).click();
  await page.route(`${apiUrl}/gut-records/*`, (route) =>
    route.fulfill({ status: 400, json: { code: 'validation_error' } }),
  );
  await pressButton(page, 'Save');
  await page.getByText('Not synced').waitFor();
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreen(page, 'log-rejected');
  await pressButton(page, 'Discard');
  await captureScreen(page, 'log-discard');
  await pressButton(page, 'Cancel');
  await page.unroute(`${apiUrl}/gut-records/*`);
  await goOffline(page);
  await pressButton(page, 'Edit');
  await pressButton(page, 'Save');
  await pressButton(page, /^Slow-roasted/);
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureText(page, 'Analyze photo', 'meal-offline');
  await pressButton(page, 'Back');
  await captureScreen(page, 'log-offline');
});

test('meal with an outdated estimate, at the limit', async ({ page, account, openApp }) => {
  const photoKey = await account.api.uploadPhoto();
  const { analysisId } = await account.api.post<Analysis>('/meals/analyze', { photoKey });
  await createMeal(account, { photoKey, analysisId });
  await account.api.setUsage({ analyses: 5 });
  await openApp(account);
  await openLog(page);
  await pressButton(page, /^Chickpea curry/);
  await captureText(page, 'reset at midnight', 'meal-outdated-limit');
});

test('meal that another device deleted', async ({ page, account, openApp }) => {
  const meal = await createMeal(account);
  await openApp(account);
  await openLog(page);
  await page.getByRole('button', { name: 'kcal' }).waitFor();
  await account.api.delete(`/meals/${meal.id}`);
  await pressButton(page, /kcal/);
  await captureText(page, 'This entry is gone', 'meal-missing');
});
