import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { ApiClient } from './apiClient';

function createHandle(): string {
  return `sam_${randomUUID().slice(0, 6)}`;
}

function createEmail(): string {
  return `${createHandle()}@example.com`;
}

export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
}

/** Requests a code from the Welcome screen and returns the code that the server sent. */
export async function requestCode(
  page: Page,
  api: ApiClient,
  email = createEmail(),
): Promise<string> {
  await submitEmail(page, email);
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  return api.getSignInCode(email.trim().toLowerCase());
}

export async function submitCode(page: Page, code: string): Promise<void> {
  await page.getByLabel('Sign-in code').fill(code);
}

export function getInvalidCode(validCode: string): string {
  return validCode === '000000' ? '111111' : '000000';
}

export async function signIn(page: Page, api: ApiClient, email = createEmail()): Promise<void> {
  await submitCode(page, await requestCode(page, api, email));
}

export async function submitProfile(page: Page, handle = createHandle()): Promise<void> {
  await page.getByLabel('Display name').fill('Sam Rivera');
  await page.getByLabel('Handle').fill(handle);
  await page.getByRole('checkbox', { name: 'I understand and accept' }).click();
  await page.getByRole('button', { name: 'Start my journal' }).click();
}
