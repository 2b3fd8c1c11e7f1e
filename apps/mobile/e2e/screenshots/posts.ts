import type { Page } from '@playwright/test';

import type { CommentPage, PostPage } from '../../src/api/generated';
import { captureScreen, captureText, getButton, goOffline, test } from '../support';
import { createAiMeal, createComment, createPost, openCompose } from '../support/posts';

const LONG_TEXT = 'Simmered all afternoon with a little too much smoked paprika. ';

/** Leaves requests to `url` pending until the returned function fails them. */
async function deferRequests(page: Page, url: string): Promise<() => void> {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(url, (route) =>
    failure.then(() => route.fulfill({ status: 400, json: { code: 'bad_request' } })),
  );
  return failRequests;
}

test('seeded feed and post', async ({ page, getSeedAccount, openApp, apiUrl }) => {
  const account = await getSeedAccount('free');
  const author = await getSeedAccount('premium');
  // Public posts of other tests would otherwise lead the feed.
  const posts = await account.api.get<PostPage>(`/users/${author.user.id}/posts`);
  await page.route(`${apiUrl}/feed*`, (route) =>
    route.fulfill({ json: { ...posts, nextCursor: null } }),
  );
  await openApp(account);
  await captureText(page, 'Want to eat', 'feed');
  await page
    .getByRole('button', { name: /^Comments, [1-9]/ })
    .first()
    .click();
  await captureText(page, 'Log this meal', 'post');
  await getButton(page, 'Post options').click();
  await captureScreen(page, 'post-menu');
  await getButton(page, 'Cancel').click();
  await goOffline(page);
  await captureText(page, "You're offline", 'post-offline');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'feed-offline');
});

test('feed of a new account', async ({ page, account, openApp }) => {
  await openApp(account);
  await captureText(page, 'People to follow', 'feed-suggestions');
});

test('feed states', async ({ page, getSeedAccount, openApp, apiUrl }) => {
  const failRequests = await deferRequests(page, `${apiUrl}/feed*`);
  await openApp(await getSeedAccount('free'));
  await captureText(page, 'Feed', 'feed-loading');
  failRequests();
  await captureText(page, "That didn't load", 'feed-error');
  await page.route(`${apiUrl}/feed*`, (route) =>
    route.fulfill({ json: { results: [], nextCursor: null } }),
  );
  await getButton(page, 'Try again').click();
  await captureText(page, 'No posts yet', 'feed-empty');
});

test('post states', async ({ page, account, openApp, apiUrl }) => {
  const path = `/posts/${crypto.randomUUID()}`;
  const failRequests = await deferRequests(page, apiUrl + path);
  await openApp(account, { path });
  await page.getByRole('button', { name: 'Back' }).waitFor();
  await captureScreen(page, 'post-loading');
  failRequests();
  await captureText(page, "That didn't load", 'post-error');
  await page.unroute(apiUrl + path);
  await getButton(page, 'Try again').click();
  await captureText(page, 'Post not found', 'post-not-found');
});

test('hidden post with long text', async ({ page, createAccount, openApp, apiUrl }) => {
  const account = await createAccount({ displayName: 'Maximiliana Wolfeschlegel-Hausenberger' });
  const post = await createPost(account, {
    dishName: 'Slow-cooked chickpea and spinach curry with coconut rice and pickled onions',
    caption: LONG_TEXT.repeat(3),
    visibility: 'followers',
  });
  await createComment(account, post, LONG_TEXT.repeat(2));
  const path = `/posts/${post.id}`;
  const comments = await account.api.get<CommentPage>(`${path}/comments`);
  const results = comments.results.map((comment) => ({ ...comment, status: 'hidden' }));
  const hiddenPost = { ...post, status: 'hidden' };
  await page.route(apiUrl + path, (route) => route.fulfill({ json: hiddenPost }));
  await page.route(`${apiUrl}/feed*`, (route) =>
    route.fulfill({ json: { results: [hiddenPost], nextCursor: null } }),
  );
  await page.route(`${apiUrl}${path}/comments`, (route) =>
    route.fulfill({ json: { ...comments, results } }),
  );
  await openApp(account);
  await page.getByRole('button', { name: 'Slow-cooked' }).first().click();
  await captureText(page, 'Hidden by a moderator', 'post-hidden');
  await getButton(page, 'Post options').click();
  await getButton(page, 'Delete post').click();
  await page.getByText('Delete this post?').waitFor();
  await captureScreen(page, 'post-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await captureText(page, 'Hidden', 'feed-hidden');
  await page.getByRole('button', { name: 'Slow-cooked' }).first().click();
  await page.getByRole('button', { name: 'Options for' }).click();
  await captureScreen(page, 'comment-menu');
  await getButton(page, 'Cancel').click();
  await page.getByRole('textbox', { name: 'Add a comment' }).fill(LONG_TEXT.repeat(5));
  await page.getByText('Hidden', { exact: true }).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'comment-too-long');
  await getButton(page, 'Back').click();
  await captureText(page, 'Discard your comment?', 'comment-discard');
});

test('post without comments', async ({ page, account, openApp }) => {
  const post = await createPost(account, { visibility: 'followers' });
  await openApp(account, { path: `/posts/${post.id}` });
  await captureText(page, 'No comments yet', 'post-no-comments');
});

test.describe('rendering error', () => {
  test.use({ allowsPageErrors: true });

  test('error boundary', async ({ page, account, openApp, apiUrl }) => {
    await page.route(`${apiUrl}/feed*`, (route) =>
      route.fulfill({ json: { results: [{ id: 'malformed' }], nextCursor: null } }),
    );
    await openApp(account);
    await captureText(page, 'Something went wrong', 'error-boundary');
  });
});

test('compose', async ({ page, account, openApp }) => {
  await createAiMeal(account, 'Weeknight curry');
  await openApp(account);
  await openCompose(page, 'Weeknight curry');
  await page.getByRole('textbox', { name: 'Caption' }).fill('Twenty minutes, one pan.');
  await page.getByRole('radio', { name: 'Followers' }).click();
  await captureScreen(page, 'compose');
  await account.api.setUsage({ aiPosts: 5 });
  await getButton(page, 'Post').click();
  await captureText(page, 'No AI-assisted posts left', 'compose-limit');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'compose-discard');
});

test('compose before the meal has synced', async ({ page, account, openApp, apiUrl }) => {
  const post = await createPost(account, { visibility: 'followers' });
  await openApp(account, { path: `/posts/${post.id}` });
  await getButton(page, 'Log this meal').click();
  await page.route(`${apiUrl}/meals/*`, (route) => route.abort());
  await getButton(page, 'Save & post').click();
  await captureText(page, 'Syncing your meal', 'compose-syncing');
  await goOffline(page);
  await captureText(page, 'Posting needs a connection', 'compose-offline');
});

test('compose for a posted meal', async ({ page, account, openApp }) => {
  await createPost(account, { dishName: 'Weeknight curry', visibility: 'followers' });
  await openApp(account);
  await page.getByRole('tab', { name: 'Log' }).click();
  await page.getByRole('button', { name: 'Weeknight curry' }).click();
  await getButton(page, 'Edit').click();
  await getButton(page, 'Save & post').click();
  await captureText(page, 'Already shared', 'compose-already-shared');
});
