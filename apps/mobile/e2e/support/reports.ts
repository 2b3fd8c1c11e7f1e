import type { Page } from '@playwright/test';

export async function openReports(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Reports' }).click();
}

export async function openPreviousMonthReport(page: Page): Promise<void> {
  await openReports(page);
  await page.getByRole('radio', { name: 'Month' }).click();
  await page.getByRole('button', { name: 'Previous month' }).click();
}
