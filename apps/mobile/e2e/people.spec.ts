import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expect, getButton, goOffline, goOnline, test } from './support';
import {
  enterSearchText,
  followAccount,
  goBack,
  openBlockedUsers,
  openProfile,
} from './support/people';
import { createComment, createPost } from './support/posts';

/** Call before the app starts. Resolves when its socket receives an event of `type`. */
async function waitForSocketEvent(page: Page, type: string): Promise<void> {
  const socket = await page.waitForEvent('websocket');
  await socket.waitForEvent('framereceived', ({ payload }) => payload.includes(type));
}

function createUniqueWord(): string {
  return randomUUID().slice(0, 8);
}

test('a comment appears in a second browser with no refresh', async ({
  page,
  account,
  createAccount,
  openApp,
  openSecondDevice,
}) => {
  const path = `/posts/${(await createPost(await createAccount())).id}`;
  const subscription = waitForSocketEvent(page, 'subscription.ready');
  await openApp(account, { path });
  await subscription;
  const commenterPage = await openSecondDevice(await createAccount(), { path });

  await commenterPage.getByRole('textbox', { name: 'Add a comment' }).fill('Making this tonight!');
  await commenterPage.getByRole('button', { name: 'Send comment' }).click();

  await expect(page.getByText('Making this tonight!')).toBeVisible();
});

test('a comment posted during a socket outage appears after reconnecting', async ({
  page,
  account,
  createAccount,
  openApp,
}) => {
  const author = await createAccount();
  const post = await createPost(author);
  let isReachable = false;
  await page.routeWebSocket('**/ws', (socket) =>
    isReachable ? socket.connectToServer() : socket.close(),
  );
  await openApp(account, { path: `/posts/${post.id}` });
  await expect(page.getByText(/No comments yet/)).toBeVisible();
  await createComment(author, post, 'Serves two.');

  isReachable = true;

  await expect(page.getByText('Serves two.')).toBeVisible({ timeout: 35_000 });
});

test('revoking the session signs out an open app', async ({ page, account, openApp }) => {
  const connection = waitForSocketEvent(page, 'connection.ready');
  await openApp(account);
  await connection;

  await account.api.post('/auth/sign-out');

  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
});

test('a live notification leads from the bell to its post', async ({
  page,
  account,
  createAccount,
  openApp,
}) => {
  const post = await createPost(account);
  const commenter = await createAccount({ displayName: 'Theo' });
  const connection = waitForSocketEvent(page, 'connection.ready');
  await openApp(account);
  await connection;

  await createComment(commenter, post, 'Recipe, please');
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: 'Theo commented on your Chickpea curry' }).click();

  await expect(page.getByText('Recipe, please', { exact: true })).toBeVisible();
});

test('viewing the inbox clears the unread count', async ({
  page,
  account,
  createAccount,
  openApp,
}) => {
  await followAccount(await createAccount(), account);
  await openApp(account);

  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await expect(page.getByText('1 new')).toBeVisible();
  await goBack(page);

  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test('a notification sent while offline arrives after reconnecting', async ({
  page,
  account,
  createAccount,
  openApp,
}) => {
  const connection = waitForSocketEvent(page, 'connection.ready');
  await openApp(account);
  await connection;
  await goOffline(page);
  await followAccount(await createAccount(), account);

  await goOnline(page);

  await expect(page.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
});

test('a follow shows on every screen before the server responds', async ({
  page,
  account,
  apiUrl,
  createAccount,
  openApp,
}) => {
  const followee = await createAccount({ displayName: 'Noor' });
  await page.route(`${apiUrl}/users/*/follow`, () => {});
  await openApp(account);
  await openProfile(page, followee);

  await page.getByRole('button', { name: 'Follow Noor' }).click();

  await expect(page.getByRole('button', { name: '1 follower' })).toBeVisible();
  await goBack(page);
  await expect(page.getByRole('button', { name: 'Following Noor' })).toBeVisible();
});

test("following a suggested account adds it to the user's list", async ({
  page,
  account,
  createAccount,
  openApp,
}) => {
  const author = await createAccount({ displayName: `Kai ${createUniqueWord()}` });
  // Suggestions rank by post count, and other tests publish too.
  await Promise.all(Array.from({ length: 6 }, () => createPost(author)));
  await openApp(account);

  await page.getByRole('button', { name: `Follow ${author.user.displayName}` }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: '1 following' }).click();

  await expect(page.getByRole('button', { name: /^Following / })).toHaveCount(1);
});

test('blocking from a profile removes the user from search and the feed', async ({
  page,
  account,
  createAccount,
  openApp,
}) => {
  const author = await createAccount();
  const post = await createPost(author, { dishName: `Curry ${createUniqueWord()}` });
  await openApp(account);
  await expect(page.getByText(post.dishName)).toBeVisible();
  await openProfile(page, author);

  await page.getByRole('button', { name: 'Profile options' }).click();
  await page.getByRole('button', { name: `Block @${author.user.handle}` }).click();
  await getButton(page, 'Block').click();

  await expect(page.getByText('Nobody found')).toBeVisible();
  await goBack(page);
  await expect(page.getByRole('heading', { name: 'Feed' })).toBeVisible();
  await expect(page.getByText(post.dishName)).toBeHidden();
});

test("unblocking restores the user's posts in the feed", async ({
  page,
  account,
  createAccount,
  openApp,
}) => {
  const author = await createAccount();
  const post = await createPost(author, { dishName: `Curry ${createUniqueWord()}` });
  await account.api.put(`/users/${author.user.id}/block`);
  await openApp(account);
  await openBlockedUsers(page);

  await page.getByRole('button', { name: 'Unblock' }).click();

  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await goBack(page);
  await goBack(page);
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(page.getByText(post.dishName)).toBeVisible();
});

test('search finds a person regardless of case and accents', async ({
  page,
  account,
  createAccount,
  openApp,
}) => {
  const surname = createUniqueWord();
  await createAccount({ displayName: `Zoë ${surname}` });
  await openApp(account);

  await enterSearchText(page, `ZOE ${surname}`);

  await expect(page.getByRole('link', { name: `Zoë ${surname}` })).toBeVisible();
});

test('search finds a post by dish and ingredient', async ({
  page,
  account,
  createAccount,
  openApp,
}) => {
  const word = createUniqueWord();
  const post = await createPost(await createAccount(), { dishName: `Curry ${word}` });
  await openApp(account);

  await enterSearchText(page, `${word} spinach`);
  await page.getByRole('radio', { name: 'Posts' }).click();

  await expect(page.getByRole('button', { name: post.dishName })).toBeVisible();
});

test("an edited name appears on the profile and on the user's posts", async ({
  page,
  account,
  openApp,
}) => {
  const displayName = `Robin ${createUniqueWord()}`;
  await createPost(account);
  await openApp(account);
  await page.getByRole('tab', { name: 'Profile' }).click();

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill(displayName);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: displayName })).toBeVisible();
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(page.getByLabel('Posts', { exact: true }).getByText(displayName)).toBeVisible();
});
