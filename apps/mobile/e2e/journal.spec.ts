import type { Page } from '@playwright/test';

import { expect, getButton, test } from './support';
import { createGutRecord, createMeal, listGutRecords, listMeals, openLog } from './support/journal';

const NOW = '2026-11-18T15:00:00Z';

async function selectCalendarDay(page: Page, dayName: RegExp) {
  await getButton(page, /calendar$/).click();
  await getButton(page, dayName).click();
}

test('a gut record takes three taps from the Log', async ({ page, account, openApp }) => {
  await openApp(account);
  await openLog(page);

  await getButton(page, 'How does your gut feel?').click();
  await page.getByRole('radio', { name: 'Good' }).click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Feeling good, Private/)).toBeVisible();
  await expect.poll(() => listGutRecords(account)).toMatchObject([{ comfort: 4 }]);
});

test('deleting a meal keeps the gut record that links it', async ({ page, account, openApp }) => {
  const meal = await createMeal(account);
  await createGutRecord(account, { mealIds: [meal.id] });
  await openApp(account);
  await openLog(page);

  await getButton(page, /^Chickpea curry/).click();
  await getButton(page, 'Delete meal').click();
  await getButton(page, 'Delete').click();

  await expect.poll(() => listMeals(account)).toEqual([]);
  expect(await listGutRecords(account)).toMatchObject([{ mealIds: [] }]);
});

test('scrolling the week strip shows the previous week', async ({ page, account, openApp }) => {
  await createMeal(account, { eatenAt: '2026-11-11T12:00:00Z' });
  await page.clock.setSystemTime(NOW);
  await openApp(account);
  await openLog(page);

  await page.getByLabel('Weeks').evaluate((strip) => (strip.scrollLeft = strip.clientWidth));

  await expect(getButton(page, /November 11, has meals/)).toBeInViewport();
  await expect(getButton(page, /^Chickpea curry/)).toBeVisible();
});

test('the Record button saves to the selected past day', async ({ page, account, openApp }) => {
  await page.clock.setSystemTime(NOW);
  await openApp(account);
  await openLog(page);
  await selectCalendarDay(page, /November 3$/);

  await getButton(page, 'Record').click();
  await getButton(page, /^Manual entry/).click();
  await page.getByLabel('Dish name').fill('Lentil soup');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /November 3, has meals/)).toBeInViewport();
  await expect.poll(() => listMeals(account)).toMatchObject([{ localDate: '2026-11-03' }]);
});

test('the Log moves to the new day at midnight', async ({ page, account, openApp }) => {
  await createMeal(account, { eatenAt: NOW });
  await page.clock.install({ time: '2026-11-18T23:50:00Z' });
  await openApp(account);
  await openLog(page);
  await getButton(page, /^Chickpea curry/).waitFor();

  await page.clock.fastForward('15:00');

  await expect(page.getByText('A fresh day')).toBeVisible();
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });
  test.beforeEach(({ page }) => page.clock.setSystemTime('2026-11-18T23:30:00-08:00'));

  test('a record made at 23:30 stays on its day', async ({ page, account, openApp }) => {
    await openApp(account);
    await openLog(page);

    await getButton(page, 'How does your gut feel?').click();
    await page.getByRole('radio', { name: 'Mild' }).click();
    await getButton(page, 'Save').click();

    await expect.poll(() => listGutRecords(account)).toMatchObject([{ localDate: '2026-11-18' }]);
  });

  test('an edit keeps a record from 00:30 in Berlin on its day', async ({
    page,
    account,
    openApp,
  }) => {
    await createGutRecord(account, { recordedAt: '2026-11-17T00:30:00+01:00', timezoneOffset: 60 });
    await openApp(account);
    await openLog(page);
    await selectCalendarDay(page, /November 17/);

    await getButton(page, /12:30 AM/).click();
    await page.getByRole('radio', { name: 'Great' }).click();
    await getButton(page, 'Save').click();

    await expect
      .poll(() => listGutRecords(account))
      .toMatchObject([{ comfort: 5, localDate: '2026-11-17', timezoneOffset: 60 }]);
  });

  test('an edit keeps a meal from 00:30 in Berlin on its day', async ({
    page,
    account,
    openApp,
  }) => {
    await createMeal(account, { eatenAt: '2026-11-17T00:30:00+01:00', timezoneOffset: 60 });
    await openApp(account);
    await openLog(page);
    await selectCalendarDay(page, /November 17/);

    await getButton(page, /12:30 AM/).click();
    await getButton(page, 'Edit').click();
    await page.getByLabel('Dish name').fill('Late curry');
    await getButton(page, 'Save').click();

    await expect
      .poll(() => listMeals(account))
      .toMatchObject([{ dishName: 'Late curry', localDate: '2026-11-17', timezoneOffset: 60 }]);
  });

  test('a record added to a day before the clock change has its offset', async ({
    page,
    account,
    openApp,
  }) => {
    await openApp(account);
    await openLog(page);
    await getButton(page, 'November calendar').click();
    await getButton(page, 'Previous month').click();
    await getButton(page, /October 30/).click();

    await getButton(page, 'How did your gut feel?').click();
    await page.getByRole('radio', { name: 'Okay' }).click();
    await getButton(page, 'Save').click();

    await expect
      .poll(() => listGutRecords(account))
      .toMatchObject([{ localDate: '2026-10-30', timezoneOffset: -420 }]);
  });
});
