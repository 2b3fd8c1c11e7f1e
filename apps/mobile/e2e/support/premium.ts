import type { Page } from '@playwright/test';

import type { BillingMode } from '../../dev/fakeBilling';
import { getButton } from './locators';
import { openSettings } from './settings';

export async function setBillingMode(page: Page, mode: BillingMode): Promise<void> {
  await page.evaluate((value) => localStorage.setItem('dev-billing-mode', value), mode);
}

export async function openPaywallFromSettings(page: Page): Promise<void> {
  await openSettings(page);
  await getButton(page, /^(Free|Premium) plan/).click();
}

/** Subscribes on the open Paywall, and leaves it. */
export async function purchasePremium(page: Page): Promise<void> {
  await getButton(page, 'Subscribe monthly').click();
  await getButton(page, 'Continue').click();
}
