import { expect, type Page } from '@playwright/test';

import type { ContentReportInput } from '@/api/generated';

import type { Account } from './accounts';
import { getButton } from './locators';
import { openSettings } from './settings';

export function createReport(reporter: Account, report: ContentReportInput): Promise<void> {
  return reporter.api.post('/content-reports', report);
}

/** Fills in the open report sheet, and waits for the offer to block. */
export async function submitReport(page: Page, reasonLabel: string, note = ''): Promise<void> {
  await page.getByRole('radio', { name: reasonLabel }).click();
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill(note);
  await getButton(page, 'Send report').click();
  await page.getByRole('heading', { name: 'Thanks for telling us' }).waitFor();
}

export async function openModerationQueue(page: Page): Promise<void> {
  await openSettings(page);
  await getButton(page, 'Moderation queue').click();
}

/** Scrolls the virtualized queue until the report on the `targetName` of `author` is rendered. */
export async function scrollToReport(page: Page, author: Account, targetName: string) {
  const hideButtons = page.getByRole('button', { name: /^Hide @/ });
  const hideButton = page.getByLabel(`Hide @${author.user.handle}'s ${targetName}`);
  await hideButtons.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(hideButton).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  return hideButton;
}
