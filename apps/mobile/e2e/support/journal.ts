import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { GutRecord, GutRecordInput, Meal, MealInput } from '../../src/api/generated';
import type { Account } from './accounts';

export function createMeal(account: Account, overrides: Partial<MealInput> = {}): Promise<Meal> {
  return account.api.put(`/meals/${randomUUID()}`, {
    dishName: 'Chickpea curry',
    mealType: 'lunch',
    eatenAt: new Date().toISOString(),
    timezoneOffset: 0,
    ingredients: [
      { name: 'Chickpeas', amount: 150, unit: 'g' },
      { name: 'White rice', amount: 160, unit: 'g' },
      { name: 'Spinach', amount: 30, unit: 'g' },
    ],
    ...overrides,
  });
}

export function createGutRecord(
  account: Account,
  overrides: Partial<GutRecordInput> = {},
): Promise<GutRecord> {
  return account.api.put(`/gut-records/${randomUUID()}`, {
    recordedAt: new Date().toISOString(),
    timezoneOffset: 0,
    comfort: 4,
    mealIds: [],
    ...overrides,
  });
}

export async function listMeals(account: Account): Promise<Meal[]> {
  return (await account.api.get<{ results: Meal[] }>('/meals')).results;
}

export async function listGutRecords(account: Account): Promise<GutRecord[]> {
  return (await account.api.get<{ results: GutRecord[] }>('/gut-records')).results;
}

export async function openLog(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Log' }).click();
}
