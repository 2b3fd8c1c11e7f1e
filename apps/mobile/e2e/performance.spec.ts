import type { Page } from '@playwright/test';

import { type Account, expect, getButton, restartApp, test } from './support';
import { openLog } from './support/journal';
import { createPost } from './support/posts';

const DISH_NAME = 'Roasted fennel';

async function createPhotoPost(account: Account): Promise<string> {
  const photoKey = await account.api.uploadPhoto();
  await createPost(account, { dishName: DISH_NAME, photoKey, visibility: 'followers' });
  return photoKey;
}

/** The returned array collects the `size` parameter of each response that was not cached. */
async function recordDownloadedSizes(page: Page, photoKey: string): Promise<(string | null)[]> {
  const sizes: (string | null)[] = [];
  const session = await page.context().newCDPSession(page);
  session.on('Network.responseReceived', ({ type, response }) => {
    if (type !== 'Preflight' && response.url.includes(photoKey) && !response.fromDiskCache) {
      sizes.push(new URL(response.url).searchParams.get('size'));
    }
  });
  await session.send('Network.enable');
  return sizes;
}

function getDishButton(page: Page) {
  return page.getByRole('button', { name: DISH_NAME });
}

async function waitForDishPhoto(page: Page): Promise<void> {
  await getDishButton(page).locator('img[src^="blob:"]').first().waitFor();
}

for (const tabName of ['Log', 'Profile']) {
  test(`a small image in the ${tabName} tab loads the thumbnail`, async ({
    page,
    account,
    openApp,
  }) => {
    const photoKey = await createPhotoPost(account);
    await openApp(account);
    await waitForDishPhoto(page);
    const photoRequest = page.waitForRequest(`**/media/${photoKey}*`);

    await page.getByRole('tab', { name: tabName }).click();

    expect((await photoRequest).url()).toContain('size=thumbnail');
  });
}

test('each size of a photo is downloaded once, across screens and restarts', async ({
  page,
  account,
  openApp,
}) => {
  const downloadedSizes = await recordDownloadedSizes(page, await createPhotoPost(account));
  await openApp(account);

  for (const tabName of ['Feed', 'Log', 'Profile']) {
    await page.getByRole('tab', { name: tabName }).click();
    await waitForDishPhoto(page);
    await getDishButton(page).click();
    await getButton(page, 'Back').click();
  }
  await restartApp(page);
  await waitForDishPhoto(page);

  expect(downloadedSizes).toEqual(['full', 'thumbnail']);
});

for (const { tabName, cachedText } of [
  { tabName: 'Feed', cachedText: '"isSaved"' },
  { tabName: 'Log', cachedText: '"eatenAt"' },
]) {
  test(`a second start shows the cached ${tabName} before any response`, async ({
    page,
    account,
    openApp,
    apiUrl,
  }) => {
    await createPhotoPost(account);
    await openApp(account);
    await openLog(page);
    await page.waitForFunction(
      (text) => Object.values(localStorage).some((value) => value.includes(text)),
      cachedText,
    );
    await page.route(`${apiUrl}/**`, () => {});

    await restartApp(page);
    await page.getByRole('tab', { name: tabName }).click();

    await expect(getDishButton(page)).toBeVisible();
  });
}
