import { type BrowserContext, expect, type Page, test as baseTest } from '@playwright/test';

import {
  type Account,
  type AccountOptions,
  createAccount,
  getSeedAccount,
  type TestLogin,
} from './accounts';
import { ApiClient } from './apiClient';
import { launchApp, type LaunchOptions } from './device';
import { getApiUrl } from './servers';

type ModelMode = 'normal' | 'slow' | 'unreachable' | 'refusing' | 'malformed' | 'noFood';

interface Fixtures {
  /** An option for `test.use`, in a test that makes the app in `page` crash on purpose. */
  allowsPageErrors: boolean;
  apiUrl: string;
  anonymousApi: ApiClient;
  /** A new, empty Free account that has completed profile setup. */
  account: Account;
  createAccount: (options?: AccountOptions) => Promise<Account>;
  /** A test login of the dev menu. Tests share these accounts and must not change their data. */
  getSeedAccount: (login: TestLogin) => Promise<Account>;
  /** Starts the app in `page`, signed out when `account` is omitted. */
  openApp: (account?: Account, options?: LaunchOptions) => Promise<void>;
  /** Starts the app in a new browser context, and returns its page. */
  openSecondDevice: (account?: Account, options?: LaunchOptions) => Promise<Page>;
  /** Sets the fake model server's mode until the test ends. */
  setModelMode: (mode: ModelMode) => Promise<void>;
}

function failOnPageError(context: BrowserContext): void {
  context.on('weberror', (webError) => {
    expect.soft(webError.error(), `Uncaught page error: ${webError.error().stack}`).toBeUndefined();
  });
  // React reports an error that a boundary caught through `console.error`. The browser's own
  // messages about failed requests have no arguments.
  context.on('console', (message) => {
    if (message.type() === 'error' && message.args().length > 0) {
      expect.soft(message.text(), 'Unexpected console.error call').toBeUndefined();
    }
  });
}

export const test = baseTest.extend<Fixtures>({
  allowsPageErrors: [false, { option: true }],

  context: async ({ context, allowsPageErrors }, provide) => {
    if (!allowsPageErrors) {
      failOnPageError(context);
    }
    await provide(context);
    await context.unrouteAll({ behavior: 'ignoreErrors' });
  },

  apiUrl: ({}, provide, { parallelIndex }) => provide(getApiUrl(parallelIndex)),

  anonymousApi: ({ request, apiUrl }, provide) => provide(new ApiClient(request, apiUrl)),

  account: async ({ anonymousApi }, provide) => provide(await createAccount(anonymousApi)),

  createAccount: ({ anonymousApi }, provide) =>
    provide((options) => createAccount(anonymousApi, options)),

  getSeedAccount: ({ anonymousApi }, provide) =>
    provide((login) => getSeedAccount(anonymousApi, login)),

  openApp: ({ page, apiUrl }, provide) =>
    provide((account, options) => launchApp(page, apiUrl, account, options)),

  openSecondDevice: async ({ browser, apiUrl }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (account, options) => {
      const context = await browser.newContext();
      contexts.push(context);
      failOnPageError(context);
      const page = await context.newPage();
      await launchApp(page, apiUrl, account, options);
      return page;
    });
    for (const context of contexts) {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
  },

  setModelMode: async ({ anonymousApi }, provide) => {
    const setModelMode = (mode: ModelMode) => anonymousApi.put<void>('/dev/model-mode', { mode });
    await provide(setModelMode);
    await setModelMode('normal');
  },
});
