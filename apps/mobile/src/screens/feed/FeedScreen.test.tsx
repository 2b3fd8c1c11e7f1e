import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { postKeys } from '@/api/postCache';
import { mockError, mockJson, mockList, mockNoContent, renderScreen, setOnline } from '@/testing';
import { createTestProfile } from '@/testing/peopleFixtures';
import { createTestPost, mockFeed } from '@/testing/postFixtures';

import { FeedScreen } from './FeedScreen';

async function renderFeed(post = createTestPost()) {
  mockFeed([post]);
  const context = await renderScreen('Feed', FeedScreen);
  await screen.findByText(post.dishName);
  return context;
}

test('a card opens its post', async () => {
  const { getCurrentRoute } = await renderFeed();

  await userEvent.press(screen.getByRole('button', { name: /Chickpea curry/ }));

  expect(getCurrentRoute()).toMatchObject({ name: 'PostDetail', params: { postId: 'post-1' } });
});

test.each([
  { kind: 'save', label: 'Save' },
  { kind: 'want', label: 'Want to eat' },
])('$label increments its count and sends the reaction', async ({ kind, label }) => {
  const requests = mockNoContent(`/posts/post-1/reactions/${kind}`);
  await renderFeed();

  await userEvent.press(screen.getByRole('checkbox', { name: `${label}, 0` }));

  expect(await screen.findByRole('checkbox', { name: `${label}, 1` })).toBeChecked();
  await waitFor(() => expect(requests.map((request) => request.method)).toEqual(['PUT']));
});

test('a reaction reaches every cached copy of the post', async () => {
  const post = createTestPost();
  const requests = mockNoContent('/posts/post-1/reactions/save');
  const { queryClient } = await renderFeed(post);
  queryClient.setQueryData(postKeys.detail(post.id), post);
  queryClient.setQueryData(postKeys.search('curry'), { pages: [{ results: [post] }] });

  await userEvent.press(screen.getByRole('checkbox', { name: 'Save, 0' }));

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(queryClient.getQueryData(postKeys.detail(post.id))).toMatchObject({ isSaved: true });
  expect(queryClient.getQueryData(postKeys.search('curry'))).toMatchObject({
    pages: [{ results: [{ isSaved: true }] }],
  });
});

test('a failed reaction is rolled back with a message', async () => {
  mockError('/posts/post-1/reactions/save', 500, 'server_error');
  await renderFeed();

  await userEvent.press(screen.getByRole('checkbox', { name: 'Save, 0' }));

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(await screen.findByRole('checkbox', { name: 'Save, 0' })).not.toBeChecked();
});

test('a reaction to a deleted post removes its card', async () => {
  mockError('/posts/post-1/reactions/save', 404, 'not_found');
  await renderFeed();

  await userEvent.press(screen.getByRole('checkbox', { name: 'Save, 0' }));

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

test('reactions are disabled offline', async () => {
  await renderFeed();

  setOnline(false);

  expect(screen.getByRole('checkbox', { name: /Save/ })).toBeDisabled();
  expect(screen.getByRole('checkbox', { name: /Want to eat/ })).toBeDisabled();
});

test('a hidden post is marked', async () => {
  await renderFeed(createTestPost({ status: 'hidden' }));

  expect(screen.getByText('Hidden')).toBeOnTheScreen();
});

test('an empty feed suggests accounts to a user who follows nobody', async () => {
  mockFeed([]);
  mockJson('/users/:userId', createTestProfile({ followingCount: 0 }));
  mockList('/me/suggested-users', [createTestProfile({ displayName: 'Theo' })]);

  await renderScreen('Feed', FeedScreen);

  expect(await screen.findByText('Theo')).toBeOnTheScreen();
});
