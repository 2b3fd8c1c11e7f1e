import type { Page } from '@playwright/test';

import {
  dropNextResponse,
  expect,
  getButton,
  goOffline,
  goOnline,
  pickPhoto,
  restartApp,
  test,
} from './support';
import { createMeal, listGutRecords, listMeals, openLog } from './support/journal';

async function saveGutRecord(page: Page, linkedMealName?: string) {
  await page.getByRole('button', { name: 'How does your gut feel?' }).click();
  await page.getByRole('radio', { name: 'Good' }).click();
  if (linkedMealName) {
    await page.getByRole('checkbox', { name: linkedMealName }).click();
  }
  await getButton(page, 'Save').click();
  await page.getByRole('button', { name: 'Feeling good, Private' }).waitFor();
}

function getUnsyncedEntries(page: Page) {
  return page.getByRole('button', { name: 'Waiting to sync' });
}

test('a photo meal and a linked gut record saved offline reach the server once after a restart', async ({
  page,
  account,
  openApp,
}) => {
  await openApp(account);
  await openLog(page);
  await goOffline(page);
  await getButton(page, 'Record').click();
  await page.getByRole('button', { name: 'Manual entry' }).click();
  await page.getByRole('button', { name: 'Add photo' }).click();
  await pickPhoto(getButton(page, 'Take a photo'));
  await page.getByRole('button', { name: 'Change photo' }).waitFor();
  await page.getByLabel('Dish name').fill('Lentil soup');
  await getButton(page, 'Save').click();
  await saveGutRecord(page, 'Lentil soup');

  await restartApp(page);
  await openLog(page);
  await expect(getUnsyncedEntries(page)).toHaveCount(2);
  await goOnline(page);

  await expect(getUnsyncedEntries(page)).toHaveCount(0);
  const meals = await listMeals(account);
  expect(meals).toMatchObject([{ dishName: 'Lentil soup', photoKey: expect.any(String) }]);
  expect(await listGutRecords(account)).toMatchObject([{ mealIds: [meals[0]?.id] }]);
});

test('a cold start without a network shows the cached Log and the banner', async ({
  page,
  account,
  openApp,
}) => {
  await createMeal(account, { dishName: 'Cached curry' });
  await openApp(account);
  await openLog(page);
  await page.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.includes('Cached curry')),
  );

  await goOffline(page);
  await restartApp(page);
  await openLog(page);

  await expect(page.getByRole('button', { name: 'Cached curry' })).toBeVisible();
  await expect(page.getByRole('status').filter({ hasText: "You're offline" })).toBeVisible();
});

test('a lost response makes one record', async ({ page, account, openApp, apiUrl }) => {
  await dropNextResponse(page, `${apiUrl}/gut-records/*`);
  await openApp(account);
  await openLog(page);

  await saveGutRecord(page);

  await expect(getUnsyncedEntries(page)).toHaveCount(0);
  expect(await listGutRecords(account)).toHaveLength(1);
});

test('a record saved while the server is unreachable is sent when it returns', async ({
  page,
  account,
  openApp,
  apiUrl,
}) => {
  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await openApp(account);
  await openLog(page);
  await saveGutRecord(page);

  await page.unroute(`${apiUrl}/**`);

  await expect.poll(() => listGutRecords(account)).toHaveLength(1);
});
