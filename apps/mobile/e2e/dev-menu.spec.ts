import type { Page } from '@playwright/test';

import { expect, test } from './support';

async function selectOption(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Developer menu' }).click();
  await page.getByRole('checkbox', { name, exact: true }).click();
}

test.beforeEach(({ openApp }) => openApp(undefined, { storage: { 'dev-menu-hidden': 'false' } }));

test('a test login replaces the current session', async ({ page }) => {
  await selectOption(page, 'Premium');
  await expect(page.getByRole('tab', { name: 'Log' })).toBeVisible();

  await selectOption(page, 'New account');

  await expect(page.getByLabel('Handle')).toBeVisible();
});

test('the model switch changes the mode of the fake model server', async ({
  page,
  anonymousApi,
  setModelMode,
}) => {
  await setModelMode('slow');

  await selectOption(page, 'No food');

  await expect.poll(() => anonymousApi.get('/dev/model-mode')).toEqual({ mode: 'noFood' });
});
