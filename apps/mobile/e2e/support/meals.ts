import { expect, type Locator, type Page } from '@playwright/test';

import type { Usage } from '../../src/api/generated';
import type { Account } from './accounts';
import { getButton } from './locators';
import { pickPhoto } from './photos';

export function getNameField(page: Page, rowNumber: number): Locator {
  return page.getByRole('textbox', { name: `Name of ingredient ${rowNumber}`, exact: true });
}

function getAmountFields(page: Page): Locator {
  return page.getByRole('textbox', { name: /^Amount of/ });
}

export function getAmountField(page: Page, rowNumber: number): Locator {
  return getAmountFields(page).nth(rowNumber - 1);
}

export async function findRowNumberByAmount(page: Page, amount: string): Promise<number> {
  const fields = await getAmountFields(page).all();
  const amounts = await Promise.all(fields.map((field) => field.inputValue()));
  expect(amounts).toContain(amount);
  return amounts.indexOf(amount) + 1;
}

export async function takeMealPhoto(page: Page, jpeg?: Buffer): Promise<void> {
  await getButton(page, 'Record').click();
  await pickPhoto(getButton(page, 'Camera'), jpeg);
}

export async function reviewMealPhoto(page: Page, jpeg?: Buffer): Promise<void> {
  await takeMealPhoto(page, jpeg);
  await expect(page.getByText('AI estimate', { exact: true })).toBeVisible();
}

export async function startManualEntry(page: Page): Promise<void> {
  await getButton(page, 'Record').click();
  await getButton(page, 'Manual entry').click();
}

export async function getUsedAnalysisCount(account: Account): Promise<number> {
  return (await account.api.get<Usage>('/me/usage')).analyses.usedCount;
}
