import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import type { AccountExport } from '../../src/api/generated';
import type { Account } from './accounts';
import { getButton } from './locators';
import { startManualEntry } from './meals';

export function getSwitch(page: Page, name: string): Locator {
  return page.getByRole('switch', { name });
}

export async function openSettings(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Settings').click();
}

export async function saveManualMeal(page: Page, dishName: string): Promise<void> {
  await startManualEntry(page);
  await page.getByLabel('Dish name').fill(dishName);
  await getButton(page, 'Save').click();
}

/** The browser's stand-in for the share sheet downloads the file. */
export async function downloadExport(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export my data').click(),
  ]);
  const content: AccountExport = JSON.parse(await readFile(await download.path(), 'utf8'));
  return { fileName: download.suggestedFilename(), content };
}

export async function submitHandle(page: Page, account: Account): Promise<void> {
  await page.getByLabel('Your handle').fill(account.user.handle!);
  await getButton(page, 'Delete my account').click();
}

export async function deleteAccount(page: Page, account: Account): Promise<void> {
  await openSettings(page);
  await getButton(page, 'Delete account').click();
  await submitHandle(page, account);
  await getButton(page, 'Delete forever').click();
  await page.getByText('Your account is deleted').waitFor();
}
