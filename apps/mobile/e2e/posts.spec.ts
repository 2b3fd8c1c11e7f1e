import { expect, getButton, test } from './support';
import { createGutRecord, createMeal, listMeals } from './support/journal';
import { createAiMeal, createComment, createPost, openCompose } from './support/posts';

test('acceptance check 3: at 20 AI posts, an AI post is refused and a manual post succeeds', async ({
  page,
  createAccount,
  openApp,
}) => {
  const account = await createAccount({ plan: 'premium' });
  await createAiMeal(account, 'Analyzed stew');
  await createMeal(account, { dishName: 'Manual porridge' });
  await account.api.setUsage({ aiPosts: 20 });
  await openApp(account);

  await openCompose(page, 'Analyzed stew');
  await page.getByRole('textbox', { name: 'Caption' }).fill('Sunday lunch');
  await getButton(page, 'Post').click();

  await expect(page.getByText("You've reached today's limit")).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Caption' })).toHaveValue('Sunday lunch');

  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await getButton(page, 'Back').click();
  await openCompose(page, 'Manual porridge');
  await getButton(page, 'Post').click();

  await expect(page.getByRole('textbox', { name: 'Add a comment' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Manual porridge' })).toBeVisible();
});

test("acceptance check 8: another user's profile and posts contain no gut data", async ({
  page,
  account,
  createAccount,
  openApp,
  apiUrl,
}) => {
  const author = await createAccount();
  const post = await createPost(author, { dishName: 'Bean stew' });
  const mealIds = (await listMeals(author)).map((meal) => meal.id);
  await createGutRecord(author, { note: 'Private cramps', stoolForm: 6, bloating: 3, mealIds });
  const responseBodies: Promise<string>[] = [];
  page.on('requestfinished', (request) => {
    if (
      request.url().includes(post.id) ||
      request.url().startsWith(`${apiUrl}/users/${author.user.id}`)
    ) {
      responseBodies.push(request.response().then((response) => response?.text() ?? ''));
    }
  });

  await openApp(account, { path: `/posts/${post.id}` });
  await page.getByText('No comments yet').waitFor();
  await page.getByRole('button', { name: `@${author.user.handle}` }).click();
  await page.getByRole('button', { name: 'Bean stew' }).waitFor();

  const receivedText = (await Promise.all(responseBodies)).join();
  expect(receivedText).toContain('Bean stew');
  expect(receivedText).not.toMatch(/cramps|stool|bloating|comfort/i);
  await expect(page.getByText(/cramps|stool|bloating/i)).toHaveCount(0);
});

test("acceptance check 9: a block hides the blocker's post and the blocked user's comments", async ({
  page,
  account,
  createAccount,
  openApp,
  openSecondDevice,
}) => {
  const commenter = await createAccount({ displayName: 'Blake' });
  const post = await createPost(account);
  await createComment(commenter, post, 'Needs more salt');
  await openApp(account, { path: `/posts/${post.id}` });

  await getButton(page, "Options for Blake's comment").click();
  await getButton(page, `Block @${commenter.user.handle}`).click();
  await getButton(page, 'Block').click();

  await expect(page.getByText('Needs more salt')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Comments, 0' })).toBeVisible();
  const commenterPage = await openSecondDevice(commenter, { path: `/posts/${post.id}` });
  await expect(commenterPage.getByText('Post not found')).toBeVisible();
});

test('"Log this meal" and "Save & post" publish a copy of a post', async ({
  page,
  account,
  createAccount,
  openApp,
}) => {
  const post = await createPost(await createAccount(), { dishName: 'Shared dal' });
  await openApp(account, { path: `/posts/${post.id}` });

  await getButton(page, 'Log this meal').click();
  await getButton(page, 'Save & post').click();
  await page.getByRole('radio', { name: 'Followers' }).click();
  await getButton(page, 'Post').click();

  await expect(page.getByRole('button', { name: `@${account.user.handle}` })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Shared dal' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Followers only' })).toBeVisible();
});

test('a saved post appears in the Saved list', async ({
  page,
  account,
  createAccount,
  openApp,
}) => {
  const post = await createPost(await createAccount(), { dishName: 'Miso soup' });
  await openApp(account, { path: `/posts/${post.id}` });
  await page.getByText('No comments yet').waitFor();

  await page.getByRole('checkbox', { name: 'Save' }).click();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('radio', { name: 'Saved' }).click();

  await expect(page.getByRole('button', { name: 'Miso soup' })).toBeVisible();
});

test('a sent comment scrolls into view', async ({ page, account, openApp }) => {
  const post = await createPost(account);
  for (let index = 0; index < 8; index += 1) {
    await createComment(account, post, `Comment ${index}`);
  }
  await openApp(account, { path: `/posts/${post.id}` });

  await page.getByRole('textbox', { name: 'Add a comment' }).fill('Newest comment');
  await getButton(page, 'Send comment').click();

  await expect(page.getByRole('textbox', { name: 'Add a comment' })).toBeEmpty();
  await expect(page.getByText('Newest comment')).toBeInViewport();
});

test('deleting a post returns to a feed without it', async ({ page, account, openApp }) => {
  await createPost(account, { dishName: 'Burnt toast' });
  await openApp(account);
  await page.getByRole('button', { name: 'Burnt toast' }).click();

  await getButton(page, 'Post options').click();
  await getButton(page, 'Delete post').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByRole('heading', { name: 'Feed' })).toBeVisible();
  await expect(page.getByText('Burnt toast')).toBeHidden();
});

test('a feed scrolled through 1,000 posts mounts a bounded number of cards', async ({
  page,
  account,
  openApp,
  apiUrl,
}) => {
  const pageSize = 200;
  const post = await createPost(account, { visibility: 'followers' });
  await page.route(`${apiUrl}/feed*`, (route) => {
    const startIndex = Number(new URL(route.request().url()).searchParams.get('cursor'));
    const results = Array.from({ length: pageSize }, (_, index) => ({
      ...post,
      id: `post-${startIndex + index}`,
      dishName: `Dish ${startIndex + index + 1}`,
    }));
    const endIndex = startIndex + pageSize;
    return route.fulfill({ json: { results, nextCursor: endIndex < 1000 ? `${endIndex}` : null } });
  });
  await openApp(account);

  await expect(async () => {
    await page.getByLabel('Posts', { exact: true }).evaluate((list) => {
      list.scrollTop = list.scrollHeight;
    });
    await expect(page.getByText('Dish 1000')).toBeVisible({ timeout: 300 });
  }).toPass();

  expect(await page.getByRole('article').count()).toBeLessThanOrEqual(10);
});
