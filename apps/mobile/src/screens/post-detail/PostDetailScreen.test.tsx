import { act, screen, userEvent } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { postKeys } from '@/api/postCache';
import { getDraft } from '@/state/meal-drafts/mealDraftStore';
import {
  API_URL,
  createTestUser,
  mockError,
  mockNoContent,
  mockPendingResponse,
  mockServer,
  pressButton,
  renderScreen,
  setOnline,
} from '@/testing';
import { createTestPost, mockPostDetail } from '@/testing/postFixtures';

import { PostDetailScreen } from './PostDetailScreen';

const OWN_POST = createTestPost({ author: { ...createTestUser(), handle: 'sam' } });
const params = { postId: 'post-1' };

async function renderPost(post = createTestPost()) {
  mockPostDetail(post);
  const context = await renderScreen('PostDetail', PostDetailScreen, { params });
  await screen.findByText(/No comments yet/);
  return context;
}

async function deletePost() {
  await pressButton('Post options');
  await pressButton('Delete post');
  await pressButton('Delete');
}

test('a post opens from its cached card before the server responds', async () => {
  const { queryClient, navigationRef } = await renderPost();
  const cachedPost = createTestPost({ id: 'post-2', dishName: 'Miso soup' });
  queryClient.setQueryData(postKeys.feed, { pages: [{ results: [cachedPost] }] });
  mockPendingResponse('/posts/post-2*');

  await act(async () => navigationRef.navigate('PostDetail', { postId: 'post-2' }));

  expect(screen.getByText('Miso soup')).toBeOnTheScreen();
});

test('a missing post shows "Post not found"', async () => {
  mockError('/posts/post-1', 404, 'not_found');

  await renderScreen('PostDetail', PostDetailScreen, { params });

  expect(await screen.findByText('Post not found')).toBeOnTheScreen();
});

test('a cached post that is gone shows "Post not found"', async () => {
  const { queryClient } = await renderPost();
  mockError('/posts/post-1', 404, 'not_found');

  await act(() => queryClient.invalidateQueries({ queryKey: postKeys.details }));

  expect(await screen.findByText('Post not found')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  mockError('/posts/post-1', 500, 'server_error');
  await renderScreen('PostDetail', PostDetailScreen, { params });
  await screen.findByText("That didn't load");
  mockPostDetail(createTestPost());

  await pressButton('Try again');

  expect(await screen.findByText(/No comments yet/)).toBeOnTheScreen();
});

test('the author of a hidden post sees that it is hidden', async () => {
  await renderPost(createTestPost({ status: 'hidden' }));

  expect(screen.getByText(/Hidden by a moderator/)).toBeOnTheScreen();
});

test('Share passes the link of the post to the share sheet', async () => {
  const { services } = await renderPost();
  const shareLink = jest.spyOn(services.sharing, 'shareLink');

  await pressButton('Share');

  expect(shareLink).toHaveBeenCalledWith('bellyleaf://posts/post-1');
});

test('"Log this meal" opens a manual draft without the photo', async () => {
  const { getCurrentRoute } = await renderPost(createTestPost({ photoKey: 'photo-1' }));

  await pressButton('Log this meal');

  const { mealId } = getCurrentRoute()?.params as { mealId: string };
  expect(getDraft(mealId)?.baseMeal).toMatchObject({
    source: 'manual',
    photoKey: null,
    ingredients: [{ name: 'Chickpeas', amount: 150 }],
  });
});

test('an ingredient opens its explanation', async () => {
  const ingredient = {
    name: 'Chicken',
    amount: null,
    unit: 'g',
    ingredientKey: 'chicken',
    icon: null,
  } as const;
  await renderPost(createTestPost({ ingredients: [ingredient] }));

  await pressButton('Chicken. Why good for gut?');

  expect(await screen.findByText('No registered evidence yet')).toBeOnTheScreen();
});

test('the author deletes the post and leaves its screen before the server responds', async () => {
  const { getCurrentRoute } = await renderPost(OWN_POST);
  let routeNameAtRequest: string | undefined;
  mockServer.use(
    http.delete(`${API_URL}/posts/post-1`, () => {
      routeNameAtRequest = getCurrentRoute()?.name;
      return new HttpResponse(null, { status: 204 });
    }),
  );

  await deletePost();

  await screen.findByText('Post deleted');
  expect(routeNameAtRequest).toBe('Feed');
});

test('an unsent comment does not keep the screen of a deleted post open', async () => {
  const { getCurrentRoute } = await renderPost(OWN_POST);
  await userEvent.paste(screen.getByLabelText('Add a comment'), 'Serves two');
  mockNoContent('/posts/post-1');

  await deletePost();

  await screen.findByText('Post deleted');
  expect(getCurrentRoute()?.name).toBe('Feed');
});

test('Report and Block are disabled offline', async () => {
  await renderPost();
  setOnline(false);

  await pressButton('Post options');

  expect(await screen.findByRole('button', { name: 'Report post' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Block @mina_cooks' })).toBeDisabled();
});

test('another user is offered Block instead of Delete', async () => {
  await renderPost();

  await pressButton('Post options');

  expect(await screen.findByRole('button', { name: 'Block @mina_cooks' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete post' })).not.toBeOnTheScreen();
});
