import { expect, test } from './support';
import { createPost } from './support/posts';
import { signIn, submitProfile } from './support/signIn';

test('a post link opens after sign-in and profile setup', async ({
  page,
  account,
  anonymousApi,
  openApp,
}) => {
  const post = await createPost(account, { caption: 'Opened from a link' });
  await account.api.post(`/posts/${post.id}/comments`, { body: 'Shown only on the post' });
  await openApp(undefined, { path: `/posts/${post.id}` });

  await signIn(page, anonymousApi);
  await submitProfile(page);

  await expect(page.getByText('Shown only on the post')).toBeVisible();
});
