import type { ContentReportPage, PostPage } from '@/api/generated';

import { captureScreen, expect, getButton, goOffline, goOnline, test } from '../support';
import {
  createReport,
  openModerationQueue,
  scrollToReport,
  submitReport,
} from '../support/moderation';
import { goBack } from '../support/people';
import { createPost } from '../support/posts';

const QUEUE_PATH = '/moderation/content-reports';
const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff';

test('report sheet', async ({ page, account, createAccount, openApp }) => {
  const post = await createPost(await createAccount(), { caption: 'This cures IBS in a week.' });
  await openApp(account, { path: `/posts/${post.id}` });
  await getButton(page, 'Post options').click();
  await captureScreen(page, 'menu');
  await getButton(page, 'Report post').click();
  await page.getByRole('radio', { name: 'Spam' }).waitFor();
  await captureScreen(page, 'report');

  await page.getByRole('radio', { name: 'Harmful health claim' }).click();
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill('Promises a cure.');
  await goOffline(page);
  await getButton(page, 'Send report').click();
  await expect(page.getByText('Check your connection')).toBeVisible();
  await captureScreen(page, 'report-failed');

  await goOnline(page);
  await submitReport(page, 'Harmful health claim');
  await captureScreen(page, 'report-sent');
});

test('queue', async ({ page, account, createAccount, getSeedAccount, openApp }) => {
  const author = await getSeedAccount('premium');
  const posts = await account.api.get<PostPage>(`/users/${author.user.id}/posts`);
  const postId = posts.results[0]?.id ?? '';
  const spammer = await createAccount({ displayName: LONG_NAME });
  const note = 'This photo is from my blog.';
  await createReport(account, { targetType: 'post', targetId: postId, reason: 'other', note });
  await createReport(account, { targetType: 'user', targetId: spammer.user.id, reason: 'spam' });
  await openApp(await getSeedAccount('moderator'));
  await openModerationQueue(page);
  await expect(page.getByText('Oldest first')).toBeVisible();
  await captureScreen(page, 'queue');

  await scrollToReport(page, author, 'post');
  await captureScreen(page, 'queue-post');

  await (await scrollToReport(page, spammer, 'account')).click();
  await captureScreen(page, 'queue-hide');
  await getButton(page, 'Cancel').click();

  await goOffline(page);
  await captureScreen(page, 'queue-offline');
  await goOnline(page);
  await goBack(page);
  await captureScreen(page, 'settings');
});

test('queue without reports', async ({ page, apiUrl, getSeedAccount, openApp }) => {
  await openApp(await getSeedAccount('moderator'));
  await page.route(apiUrl + QUEUE_PATH, () => {});
  await openModerationQueue(page);
  await captureScreen(page, 'queue-loading');
  await goBack(page);

  await page.route(apiUrl + QUEUE_PATH, (route) => route.abort());
  await getButton(page, 'Moderation queue').click();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'queue-error');

  const json: ContentReportPage = { results: [], nextCursor: null };
  await page.route(apiUrl + QUEUE_PATH, (route) => route.fulfill({ json }));
  await getButton(page, 'Try again').click();
  await expect(page.getByText('All clear')).toBeVisible();
  await captureScreen(page, 'queue-empty');
});

test('hidden profile', async ({ page, account, getSeedAccount, openApp }) => {
  const moderator = await getSeedAccount('moderator');
  await createPost(account);
  await createReport(moderator, { targetType: 'user', targetId: account.user.id, reason: 'spam' });
  const { results: reports } = await moderator.api.get<ContentReportPage>(QUEUE_PATH);
  await moderator.api.post(`${QUEUE_PATH}/${reports.at(-1)?.id}/hide`);
  await openApp(account);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Hidden by a moderator')).toBeVisible();
  await captureScreen(page, 'profile-hidden');
});
