import { expect, type Page } from '@playwright/test';

import { getButton } from './locators';
import { getNameField } from './meals';

/** Types `name` into the first row of the Review screen and opens its explanation. */
export async function openExplanation(page: Page, name: string): Promise<void> {
  await getNameField(page, 1).fill(name);
  await getButton(page, `Why good for gut? ${name}`).click();
}

export async function closeExplanation(page: Page): Promise<void> {
  await getButton(page, 'Close explanation').click();
  await expect(getButton(page, 'Dismiss')).toBeHidden();
}
