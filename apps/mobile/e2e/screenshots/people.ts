import type { Page } from '@playwright/test';

import type { Notification, NotificationPage } from '@/api/generated';

import { captureScreen, captureText, expect, goOffline, test } from '../support';
import {
  enterSearchText,
  followAccount,
  goBack,
  openBlockedUsers,
  openProfile,
} from '../support/people';
import { createComment, createPost } from '../support/posts';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff';
const UNREAD_COUNT = 3;
const NOT_FOUND_RESPONSE = { status: 404, json: { code: 'not_found', message: 'Not found' } };

function createReminder(): Notification {
  const createdAt = new Date().toISOString();
  const emptyPreview = { actor: null, dishName: '', photoKey: null, commentBody: '' };
  const refId = createdAt.slice(0, 10);
  return { id: 'reminder', type: 'reminder', refId, read: false, createdAt, ...emptyPreview };
}

function openInbox(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Notifications' }).click();
}

test('own profile', async ({ page, getSeedAccount, openApp }) => {
  await openApp(await getSeedAccount('premium'));
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, 'profile');
  await page.getByRole('radio', { name: 'Saved' }).click();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, 'profile-saved');
  await page.getByRole('button', { name: /\d+ followers/ }).click();
  await captureText(page, '@', 'followers');
  await goBack(page);
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await captureText(page, 'Display name', 'edit-profile');
});

test('new account', async ({ page, createAccount, openApp }) => {
  await openApp(await createAccount({ displayName: 'Alex' }));
  await expect(page.getByRole('button', { name: /^Follow / }).first()).toBeVisible();
  await captureScreen(page, 'suggested-accounts');
  await openInbox(page);
  await captureText(page, 'No notifications yet', 'inbox-empty');
  await goBack(page);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await captureText(page, 'No posts yet', 'profile-empty');
  await page.getByRole('button', { name: '0 following' }).click();
  await captureText(page, 'Not following anyone', 'following-empty');
});

test('profile of another user', async ({ page, getSeedAccount, openApp }) => {
  await openApp(await getSeedAccount('free'));
  await openProfile(page, await getSeedAccount('premium'));
  await captureText(page, 'followers', 'user-profile');
  await page.getByRole('button', { name: 'Profile options' }).click();
  await captureText(page, 'Block @', 'user-profile-menu');
  await page.getByRole('button', { name: 'Block @' }).click();
  await captureText(page, "We won't tell them", 'block-confirmation');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await goOffline(page);
  await captureText(page, 'Connect to follow people', 'user-profile-offline');
});

test('unavailable profile', async ({ page, account, apiUrl, getSeedAccount, openApp }) => {
  const subject = await getSeedAccount('premium');
  const profileUrl = `${apiUrl}/users/${subject.user.id}`;
  await page.route(profileUrl, () => {});
  await openApp(account);
  await openProfile(page, subject);
  await captureScreen(page, 'user-profile-loading');
  await goBack(page);
  await page.route(profileUrl, (route) => route.abort());
  await page.getByRole('link', { name: `@${subject.user.handle}` }).click();
  await captureText(page, "That didn't load", 'user-profile-error');
  await page.route(profileUrl, (route) => route.fulfill(NOT_FOUND_RESPONSE));
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureText(page, 'Profile not found', 'user-profile-not-found');
});

test('long texts', async ({ page, account, createAccount, openApp }) => {
  const handle = `maximiliana_${account.user.id.slice(0, 8)}`;
  const follower = await createAccount({ displayName: LONG_NAME, handle });
  const post = await createPost(account, {
    dishName: 'Slow-cooked chickpea and spinach curry with brown rice',
  });
  await followAccount(follower, account);
  await createComment(follower, post, 'So good! '.repeat(30));
  await openApp(account);
  await openInbox(page);
  await captureText(page, '2 new', 'inbox-long-text');
  await page.getByRole('button', { name: 'started following you' }).click();
  await captureText(page, 'No posts yet', 'user-profile-long-name');
});

test('inbox', async ({ page, apiUrl, getSeedAccount, openApp }) => {
  // The seed account is shared, so its notifications must stay unread.
  await page.route(`${apiUrl}/notifications/read`, (route) => route.fulfill({ status: 204 }));
  await page.route(`${apiUrl}/notifications`, () => {});
  await openApp(await getSeedAccount('premium'));
  await openInbox(page);
  await captureScreen(page, 'inbox-loading');
  await goBack(page);
  await page.route(`${apiUrl}/notifications`, (route) => route.abort());
  await openInbox(page);
  await captureText(page, "That didn't load", 'inbox-error');
  await page.route(`${apiUrl}/notifications`, async (route) => {
    const inbox: NotificationPage = await (await route.fetch()).json();
    const results = [createReminder(), ...inbox.results].map((notification, index) => ({
      ...notification,
      read: index >= UNREAD_COUNT,
    }));
    await route.fulfill({ json: { ...inbox, results } });
  });
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureText(page, 'Time to record a meal', 'inbox');
});

test('blocked users', async ({ page, account, createAccount, openApp }) => {
  for (const displayName of ['Theo', LONG_NAME]) {
    await account.api.put(`/users/${(await createAccount({ displayName })).user.id}/block`);
  }
  await openApp(account);
  await openBlockedUsers(page);
  await captureText(page, LONG_NAME, 'blocked-users');
  await page.getByRole('button', { name: 'Unblock Theo' }).click();
  await page.getByRole('button', { name: `Unblock ${LONG_NAME}` }).click();
  await captureText(page, 'Nobody is blocked', 'blocked-users-empty');
});

test('search', async ({ page, getSeedAccount, openApp }) => {
  await openApp(await getSeedAccount('free'));
  await enterSearchText(page, '');
  await captureText(page, 'Suggested', 'search-suggestions');
  await page.getByRole('radio', { name: 'Posts' }).click();
  await captureScreen(page, 'search-examples');
  await page.getByRole('button', { name: 'Tomato' }).click();
  await captureText(page, 'Shakshouka', 'search-posts');
  await page.getByRole('radio', { name: 'People' }).click();
  await captureText(page, 'Nobody found', 'search-empty');
  await page.getByRole('searchbox').fill('m');
  await captureText(page, '@mina_cooks', 'search-people');
  await goOffline(page);
  await captureText(page, 'No connection', 'search-offline');
});
