import type { Page, Route } from '@playwright/test';

import type { Account } from './accounts';
import { WEB_URL } from './servers';

export interface LaunchOptions {
  /** A deep link, such as `/posts/<id>`. */
  path?: string;
  /** Further localStorage entries, such as the dev menu's switches. */
  storage?: Record<string, string>;
}

export async function launchApp(
  page: Page,
  apiUrl: string,
  account?: Account,
  { path = '/', storage }: LaunchOptions = {},
): Promise<void> {
  // NetInfo prefers `navigator.connection`, which does not follow offline emulation.
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'connection'));

  // A static file gives access to the origin's storage. An init script would instead restore the
  // session on every restart, also after a sign-out.
  await page.goto('/metadata.json');
  await page.evaluate((entries) => void Object.assign(localStorage, entries), {
    // Metro's cache ignores environment variables, so an inlined URL could be another run's.
    'dev-api-url': apiUrl,
    'dev-menu-hidden': 'true',
    ...(account && {
      'session-token': account.token,
      'session-user/v1': JSON.stringify(account.user),
    }),
    ...storage,
  });
  await page.goto(path);
}

async function serveAppFile(route: Route): Promise<void> {
  await route.fulfill({ response: await route.fetch() });
}

/** Disconnects the device. The app's own files stay available, as they do on a phone. */
export async function goOffline(page: Page): Promise<void> {
  // Chromium treats a page served by a route as public, and then guards its calls to the local API.
  await page.context().grantPermissions(['local-network-access'], { origin: WEB_URL });
  await page.context().route(`${WEB_URL}/**`, serveAppFile);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
}

/** Delivers the next request for `url` to the server, and fails it in the app. */
export async function dropNextResponse(page: Page, url: string): Promise<void> {
  async function dropResponse(route: Route): Promise<void> {
    await route.fetch();
    await route.abort();
  }
  await page.route(url, dropResponse, { times: 1 });
}

/** Discards the app's memory and keeps its storage, online or offline. */
export async function restartApp(page: Page): Promise<void> {
  await page.goto('/');
}
