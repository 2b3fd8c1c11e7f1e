import type { Page } from '@playwright/test';

import { captureScreen, expect, getButton, goOffline, test } from '../support';
import { closeExplanation, openExplanation } from '../support/evidence';
import { startManualEntry } from '../support/meals';

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test.beforeEach(async ({ page, account, openApp }) => {
  await openApp(account);
  await startManualEntry(page);
});

test('explanations up to the limit', async ({ page }) => {
  const steps = [
    { name: 'Chickpeas', expectedText: '2/3 today', fileName: 'explanation' },
    { name: 'Kiwi', expectedText: '1/3 today', fileName: 'explanation-strong' },
    { name: 'Dates', expectedText: '0/3 today', fileName: 'explanation-last' },
    { name: 'Oats', expectedText: 'No explanations left today', fileName: 'explanation-limit' },
  ];
  for (const { name, expectedText, fileName } of steps) {
    await openExplanation(page, name);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, fileName);
    await closeExplanation(page);
  }
});

test('explanation without evidence', async ({ page }) => {
  await openExplanation(page, "Grandma's extra spicy secret barbecue marinade");
  await expect(page.getByText('No registered evidence yet')).toBeVisible();
  await captureScreen(page, 'explanation-no-evidence');
});

test('explanation from the registry', async ({ page, setModelMode }) => {
  await setModelMode('unreachable');
  await openExplanation(page, 'Avocado');
  await expect(page.getByText(/our research summary/)).toBeVisible();
  await captureScreen(page, 'explanation-summary');
});

test('explanation loading', async ({ page, apiUrl }) => {
  await page.route(`${apiUrl}/explanations`, () => undefined);
  await openExplanation(page, 'Chickpeas');
  await captureScreen(page, 'explanation-loading');
});

test('explanation error and offline', async ({ page, apiUrl }) => {
  await page.route(`${apiUrl}/explanations`, (route) => route.abort());
  await openExplanation(page, 'Chickpeas');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'explanation-error');
  await goOffline(page);
  await captureScreen(page, 'explanation-offline');
});

test('sources', async ({ page }) => {
  await getButton(page, 'Sources and method').click();
  await captureScreen(page, 'sources');
  await scrollToHeading(page, 'What the levels mean');
  await captureScreen(page, 'sources-levels');
  await scrollToHeading(page, 'The research');
  await captureScreen(page, 'sources-citations');
});

test('sources loading', async ({ page, apiUrl }) => {
  await page.route(`${apiUrl}/evidence/citations`, () => undefined);
  await getButton(page, 'Sources and method').click();
  await scrollToHeading(page, 'The research');
  await captureScreen(page, 'sources-loading');
});

test('sources error and offline', async ({ page, apiUrl }) => {
  await page.route(`${apiUrl}/evidence/citations`, (route) => route.abort());
  await getButton(page, 'Sources and method').click();
  await getButton(page, 'Try again').scrollIntoViewIfNeeded();
  await captureScreen(page, 'sources-error');
  await goOffline(page);
  await captureScreen(page, 'sources-offline');
});
