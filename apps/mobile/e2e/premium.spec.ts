import { expect, getButton, pickPhoto, test } from './support';
import { closeExplanation, openExplanation } from './support/evidence';
import { getNameField, startManualEntry } from './support/meals';
import { createAiMeal, openCompose } from './support/posts';
import { openPaywallFromSettings, purchasePremium, setBillingMode } from './support/premium';

test('acceptance check 10: buying Premium unlocks detailed reports and the quotas show 100', async ({
  page,
  account,
  openApp,
}) => {
  await openApp(account);
  await page.getByRole('tab', { name: 'Reports' }).click();
  await getButton(page, 'Top ingredients, unlock with Premium').click();

  await purchasePremium(page);

  await expect(getButton(page, /unlock with Premium/)).toHaveCount(0);
  await expect(page.getByRole('heading', { name: 'Top ingredients' })).toBeVisible();
  await getButton(page, 'Record').click();
  await expect(page.getByText('100/100 today')).toBeVisible();
});

test('the blocked explanation opens after a purchase', async ({ page, account, openApp }) => {
  await account.api.setUsage({ explanations: 3 });
  await openApp(account);
  await startManualEntry(page);
  await openExplanation(page, 'Kiwi');
  await getButton(page, 'Get more with Premium').click();

  await purchasePremium(page);

  await expect(page.getByText('Strong evidence')).toBeVisible();
  await expect(page.getByText('96/100 today')).toBeVisible();
  await closeExplanation(page);
  await expect(getNameField(page, 1)).toHaveValue('Kiwi');
});

test('the Record sheet reopens after a purchase', async ({ page, account, openApp }) => {
  await account.api.setUsage({ analyses: 5 });
  await openApp(account);
  await getButton(page, 'Record').click();
  await expect(page.getByText('0/5 today')).toBeVisible();
  await getButton(page, 'Camera').click();
  await getButton(page, 'Get more with Premium').click();

  await purchasePremium(page);

  await expect(page.getByText('95/100 today')).toBeVisible();
  await pickPhoto(getButton(page, 'Camera'));
  await expect(page.getByText('AI estimate', { exact: true })).toBeVisible();
});

test('a refused analysis resumes after a purchase', async ({ page, account, openApp }) => {
  await openApp(account);
  await getButton(page, 'Record').click();
  await expect(page.getByText('5/5 today')).toBeVisible();
  await account.api.setUsage({ analyses: 5 });
  await pickPhoto(getButton(page, 'Camera'));
  await getButton(page, 'Get more with Premium').click();

  await purchasePremium(page);

  await expect(page.getByText('AI estimate', { exact: true })).toBeVisible();
});

test('a refused post can be published after a purchase', async ({ page, account, openApp }) => {
  await createAiMeal(account, 'Analyzed stew');
  await account.api.setUsage({ aiPosts: 5 });
  await openApp(account);
  await openCompose(page, 'Analyzed stew');
  await page.getByRole('textbox', { name: 'Caption' }).fill('Sunday lunch');
  await getButton(page, 'Post').click();
  await expect(page.getByText("You've reached today's limit")).toBeVisible();
  await getButton(page, 'Get more with Premium').click();

  await purchasePremium(page);

  await expect(page.getByRole('textbox', { name: 'Caption' })).toHaveValue('Sunday lunch');
  await expect(page.getByText("You've reached today's limit")).toBeHidden();
  await getButton(page, 'Post').click();
  await expect(page.getByRole('textbox', { name: 'Add a comment' })).toBeVisible();
});

test('a canceled purchase leaves the Free plan', async ({ page, account, openApp }) => {
  await openApp(account);
  await openPaywallFromSettings(page);
  await setBillingMode(page, 'cancel');

  await getButton(page, 'Subscribe monthly').click();

  await expect(page.getByText("You haven't been charged")).toBeVisible();
  expect(await account.api.get('/me')).toMatchObject({ plan: 'free' });
});

test('a pending purchase grants Premium once approved', async ({ page, account, openApp }) => {
  await openApp(account, { storage: { 'dev-menu-hidden': 'false' } });
  await openPaywallFromSettings(page);
  await setBillingMode(page, 'pending');
  await getButton(page, 'Subscribe monthly').click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();

  await getButton(page, 'Developer menu').click();
  await page.getByRole('checkbox', { name: 'Approve purchase' }).click();

  await expect(page.getByText('Welcome to Premium')).toBeVisible();
});

test("Restore purchases applies the store's subscription", async ({ page, account, openApp }) => {
  await openApp(account, { storage: { 'dev-store-subscribed': 'true' } });
  await openPaywallFromSettings(page);

  await getButton(page, 'Restore purchases').click();
  await getButton(page, 'Continue').click();

  await expect(getButton(page, /^Premium plan/)).toBeVisible();
});
