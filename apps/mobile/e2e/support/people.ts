import type { Page } from '@playwright/test';

import type { Account } from './accounts';
import { getButton } from './locators';
import { openSettings } from './settings';

export function followAccount(follower: Account, followee: Account): Promise<void> {
  return follower.api.put(`/users/${followee.user.id}/follow`);
}

export async function enterSearchText(page: Page, text: string): Promise<void> {
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill(text);
}

/** Starts on the Feed. */
export async function openProfile(page: Page, { user }: Account): Promise<void> {
  await enterSearchText(page, `@${user.handle}`);
  await page.getByRole('link', { name: `${user.displayName}, @${user.handle}` }).click();
}

export async function openBlockedUsers(page: Page): Promise<void> {
  await openSettings(page);
  await getButton(page, 'Blocked users').click();
}

export async function goBack(page: Page): Promise<void> {
  await getButton(page, 'Back').click();
}
