import { expect, getButton, test } from './support';
import {
  createReport,
  openModerationQueue,
  scrollToReport,
  submitReport,
} from './support/moderation';
import { openProfile } from './support/people';
import { createComment, createPost } from './support/posts';
import { openSettings } from './support/settings';

test('a reported post is hidden by a moderator and marked as hidden for its author', async ({
  page,
  account,
  createAccount,
  openApp,
  openSecondDevice,
}) => {
  const author = await createAccount();
  const path = `/posts/${(await createPost(author, { caption: 'This soup cures IBS.' })).id}`;
  await openApp(account, { path });
  await getButton(page, 'Post options').click();
  await getButton(page, 'Report post').click();
  await submitReport(page, 'Harmful health claim', 'Promises a cure.');
  const moderatorPage = await openSecondDevice(await createAccount({ role: 'moderator' }));
  await openModerationQueue(moderatorPage);

  await (await scrollToReport(moderatorPage, author, 'post')).click();
  await getButton(moderatorPage, 'Hide post').click();
  await moderatorPage.getByText('The post is hidden').waitFor();

  await expect(account.api.get(path)).rejects.toThrow('404');
  const authorPage = await openSecondDevice(author, { path });
  await expect(authorPage.getByText('Hidden by a moderator')).toBeVisible();
});

test("blocking after a report removes the author's comment", async ({
  page,
  account,
  createAccount,
  openApp,
}) => {
  const post = await createPost(account);
  await createComment(await createAccount({ displayName: 'Rex' }), post, 'Stop posting.');
  await openApp(account, { path: `/posts/${post.id}` });
  await getButton(page, "Options for Rex's comment").click();
  await getButton(page, 'Report comment').click();
  await submitReport(page, 'Harassment');

  await getButton(page, 'Block').click();

  await expect(page.getByText('Stop posting.')).toBeHidden();
});

test('an account is reported from its profile', async ({
  page,
  account,
  createAccount,
  openApp,
}) => {
  const spammer = await createAccount();
  const moderator = await createAccount({ role: 'moderator' });
  await openApp(account);
  await openProfile(page, spammer);
  await getButton(page, 'Profile options').click();
  await getButton(page, 'Report account').click();

  await submitReport(page, 'Spam');

  expect(await moderator.api.get('/moderation/content-reports')).toMatchObject({
    results: expect.arrayContaining([expect.objectContaining({ targetId: spammer.user.id })]),
  });
});

test('a hidden user sees the mark on their own profile', async ({
  page,
  account,
  createAccount,
  openApp,
  openSecondDevice,
}) => {
  const moderator = await createAccount({ role: 'moderator' });
  await createReport(moderator, { targetType: 'user', targetId: account.user.id, reason: 'spam' });
  await openApp(moderator);
  await openModerationQueue(page);

  await (await scrollToReport(page, account, 'account')).click();
  await getButton(page, 'Hide account').click();
  await page.getByText('The account is hidden').waitFor();

  const userPage = await openSecondDevice(account);
  await userPage.getByRole('tab', { name: 'Profile' }).click();
  await expect(userPage.getByText('Hidden by a moderator')).toBeVisible();
});

test('Settings offers a member no moderation queue', async ({ page, account, openApp }) => {
  await openApp(account);

  await openSettings(page);

  await expect(page.getByRole('button', { name: 'Blocked users' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Moderation queue' })).toBeHidden();
});
