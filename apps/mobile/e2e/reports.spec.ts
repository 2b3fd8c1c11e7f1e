import { expect, getButton, goOffline, goOnline, test } from './support';
import { createMeal, openLog } from './support/journal';
import { openPreviousMonthReport, openReports } from './support/reports';

test('touching a chart shows the value of that day', async ({ page, account, openApp }) => {
  const now = new Date();
  const eatenAt = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() - 1, 1, 12));
  await createMeal(account, { eatenAt: eatenAt.toISOString() });
  await openApp(account);
  await openPreviousMonthReport(page);

  await page.getByRole('slider', { name: /^Fiber/ }).tap({ position: { x: 4, y: 60 } });

  await expect(page.getByText(/ 1: \d+–\d+ g, 1 meal$/)).toBeVisible();
});

test('the pattern of the sample diary leads to a meal', async ({
  page,
  getSeedAccount,
  openApp,
}) => {
  await openApp(await getSeedAccount('premium'));
  await openReports(page);

  await page.getByRole('button', { name: /meals with Onion$/ }).click();
  await page
    .getByText(/Comfort \d of 5/)
    .first()
    .click();

  await expect(page.getByRole('button', { name: 'Delete meal' })).toBeVisible();
});

test('an open report includes an entry once it has synced', async ({
  page,
  createAccount,
  openApp,
}) => {
  await openApp(await createAccount({ plan: 'premium' }));
  await openReports(page);
  await page.getByText('No comfort scores in this week.').waitFor();
  await openLog(page);
  await page.getByRole('button', { name: 'How does your gut feel?' }).click();
  await goOffline(page);
  await page.getByRole('radio', { name: /Good/ }).click();
  await getButton(page, 'Save').click();
  await openReports(page);
  await page.getByText('1 change will count here once synced.').waitFor();

  await goOnline(page);

  await expect(page.getByText(/^Comfort averaged 4 over 1 recorded day/)).toBeVisible();
});

test('the cards lock when Premium lapses', async ({ page, createAccount, openApp }) => {
  const account = await createAccount({ plan: 'premium' });
  await openApp(account);
  await openReports(page);
  await page.getByRole('heading', { name: 'Patterns' }).waitFor();
  await openLog(page);

  await account.api.put('/dev/premium', { premiumUntil: new Date().toISOString() });
  await openReports(page);

  await expect(page.getByRole('button', { name: 'Patterns, unlock with Premium' })).toBeVisible();
});
