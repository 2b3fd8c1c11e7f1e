import { captureScreen, expect, getButton, goOffline, pickPhoto, test } from '../support';
import {
  getAmountField,
  getNameField,
  reviewMealPhoto,
  startManualEntry,
  takeMealPhoto,
} from '../support/meals';

const FAILURE_MODES = ['unreachable', 'refusing', 'malformed', 'noFood'] as const;
const LONG_NAME =
  'Slow-roasted heirloom tomatoes with whipped ricotta, toasted hazelnuts and wild garlic oil';

test('record sheet', async ({ page, openApp, getSeedAccount }) => {
  await openApp(await getSeedAccount('free'));
  await getButton(page, 'Record').click();
  await expect(page.getByText('Analyses left')).toBeVisible();
  await captureScreen(page, 'record');

  await goOffline(page);
  await captureScreen(page, 'record-offline');

  await pickPhoto(getButton(page, 'Camera'));
  await getNameField(page, 1).fill('Lentils');
  await getAmountField(page, 1).fill('150');
  await captureScreen(page, 'review-offline');
});

test('record sheet at the limit', async ({ page, account, openApp }) => {
  await account.api.setUsage({ analyses: 5 });
  await openApp(account);
  await getButton(page, 'Record').click();
  await expect(page.getByText('0/5 today')).toBeVisible();
  await getButton(page, 'Camera').click();
  await expect(page.getByText('No analyses left today')).toBeVisible();
  await captureScreen(page, 'record-limit');
});

test('record sheet without permission', async ({ page, account, openApp }) => {
  await openApp(account, { storage: { 'dev-permission-denied': 'true' } });
  await getButton(page, 'Record').click();
  await getButton(page, 'Camera').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'record-permission-denied');
});

test('analysis in progress', async ({ page, account, openApp, apiUrl }) => {
  await page.route(`${apiUrl}/meals/analyze`, () => undefined);
  await openApp(account);
  await takeMealPhoto(page);
  await expect(page.getByText('Finding ingredients')).toBeVisible();
  await captureScreen(page, 'analyzing');

  await getButton(page, 'Close').click();
  await getButton(page, 'Record').click();
  await captureScreen(page, 'record-with-draft');

  await getButton(page, /^Discard draft/).click();
  await expect(page.getByText('Discard this draft?')).toBeVisible();
  await captureScreen(page, 'record-discard-draft');
});

test('analysis failures', async ({ page, account, openApp, apiUrl, setModelMode }) => {
  const timeoutResponse = { status: 504, json: { code: 'model_timeout' } };
  await page.route(`${apiUrl}/meals/analyze`, (route) => route.fulfill(timeoutResponse), {
    times: 1,
  });
  await openApp(account);
  await takeMealPhoto(page);
  await expect(page.getByText('Analysis failed')).toBeVisible();
  await captureScreen(page, 'analysis-timeout');

  for (const mode of FAILURE_MODES) {
    await setModelMode(mode);
    await getButton(page, 'Try again').click();
    await expect(page.getByText('Analysis failed')).toBeVisible();
    await captureScreen(page, `analysis-${mode}`);
  }

  await account.api.setUsage({ analyses: 5 });
  await getButton(page, 'Try again').click();
  await expect(page.getByText('No analyses left today')).toBeVisible();
  await captureScreen(page, 'analysis-limit');
});

test('review of an estimate', async ({ page, account, openApp }) => {
  await openApp(account);
  await reviewMealPhoto(page);
  await captureScreen(page, 'review');

  await getButton(page, 'Change photo').click();
  await captureScreen(page, 'review-photo-menu');
  await getButton(page, 'Cancel').click();

  await getAmountField(page, 1).fill('333');
  await getButton(page, 'Add ingredient').scrollIntoViewIfNeeded();
  await captureScreen(page, 'review-outdated');

  await getButton(page, /^Unit of/)
    .first()
    .click();
  await captureScreen(page, 'review-unit');
  await getButton(page, 'Grams').click();

  await getButton(page, 'Back').click();
  await captureScreen(page, 'review-exit');
});

test('manual entry', async ({ page, account, openApp }) => {
  await openApp(account);
  await startManualEntry(page);
  await expect(getButton(page, 'Save')).toBeVisible();
  await captureScreen(page, 'manual-empty');

  await page.getByLabel('Dish name').fill('Lunch bowl');
  await getNameField(page, 1).fill('chick');
  await captureScreen(page, 'manual-suggestions');

  await getNameField(page, 1).fill('Chickpeas');
  await getAmountField(page, 1).fill('150');
  await getButton(page, 'Add ingredient').click();
  await getNameField(page, 2).fill('Fresh tomatoes');
  await getAmountField(page, 2).fill('1,500');
  await expect(page.getByText('Based on 1 of 2 ingredients')).toBeVisible();
  await captureScreen(page, 'manual-ambiguous-amount');

  await page.getByLabel('Dish name').fill(LONG_NAME);
  await getNameField(page, 1).fill(LONG_NAME);
  await getNameField(page, 2).fill('');
  await getAmountField(page, 2).fill('20');
  await getAmountField(page, 1).fill('0');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'manual-long-text-and-errors');
});
