import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { discardOperation, enqueueOperation } from '@/state/sync-queue/syncQueueStore';
import {
  API_URL,
  mockError,
  mockJson,
  mockServer,
  pressButton,
  renderScreen,
  setOnline,
} from '@/testing';
import { createTestMeal } from '@/testing/mealFixtures';
import { mockJournalApi } from '@/testing/mockJournalApi';
import { createTestPost } from '@/testing/postFixtures';

import { ComposePostScreen } from './ComposePostScreen';

const params = { mealId: 'meal-1' };

/** The returned array collects the request bodies. */
function mockPublishing(): unknown[] {
  const requestBodies: unknown[] = [];
  mockServer.use(
    http.post(`${API_URL}/posts`, async ({ request }) => {
      requestBodies.push(await request.json());
      return HttpResponse.json(createTestPost());
    }),
  );
  return requestBodies;
}

async function renderCompose(meal = createTestMeal()) {
  mockJournalApi({ meals: [meal] });
  mockJson('/meals/meal-1/post', { postId: null });
  const context = await renderScreen('ComposePost', ComposePostScreen, { params });
  await screen.findByText(meal.dishName);
  return context;
}

const getPostButton = () => screen.getByRole('button', { name: 'Post' });

test('publishing sends the caption and visibility and opens the post', async () => {
  const requestBodies = mockPublishing();
  const { getCurrentRoute } = await renderCompose();

  await userEvent.paste(screen.getByLabelText('Caption'), ' One pan ');
  await userEvent.press(screen.getByRole('radio', { name: 'Followers' }));
  await userEvent.press(getPostButton());

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'PostDetail', params: { postId: 'post-1' } }),
  );
  expect(requestBodies).toEqual([
    { mealId: 'meal-1', caption: 'One pan', visibility: 'followers' },
  ]);
});

test('the next post starts with the last visibility', async () => {
  mockPublishing();
  const { getCurrentRoute, navigationRef } = await renderCompose();
  await userEvent.press(screen.getByRole('radio', { name: 'Followers' }));
  await userEvent.press(getPostButton());
  await waitFor(() => expect(getCurrentRoute()?.name).toBe('PostDetail'));

  await act(async () => navigationRef.navigate('ComposePost', params));

  expect(await screen.findByRole('radio', { name: 'Followers' })).toBeChecked();
});

test('the preview shows the caption and the ingredient amounts', async () => {
  await renderCompose();

  await userEvent.paste(screen.getByLabelText('Caption'), 'One pan');

  expect(screen.getByText('One pan')).toBeOnTheScreen();
  expect(screen.getByText('Chickpeas · 150 g')).toBeOnTheScreen();
});

test('an AI meal shows the remaining AI posts', async () => {
  await renderCompose(createTestMeal({ source: 'ai' }));

  expect(await screen.findByText('5/5 today')).toBeOnTheScreen();
});

test.each([
  { code: 'quota_exceeded', expectedMessage: /resets at midnight/ },
  { code: 'rate_limited', expectedMessage: /30 posts an hour/ },
])('a refusal with $code keeps the caption', async ({ code, expectedMessage }) => {
  mockError('/posts', 429, code);
  await renderCompose();

  await userEvent.paste(screen.getByLabelText('Caption'), 'One pan');
  await userEvent.press(getPostButton());

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('One pan');
});

test('a caption of 500 emoji is sent', async () => {
  mockPublishing();
  const { getCurrentRoute } = await renderCompose();

  await userEvent.paste(screen.getByLabelText('Caption'), '🥦'.repeat(500));
  await userEvent.press(getPostButton());

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('PostDetail'));
});

test('a caption of 501 characters shows the limit', async () => {
  await renderCompose();

  await userEvent.paste(screen.getByLabelText('Caption'), 'a'.repeat(501));

  expect(await screen.findByText('Use 500 characters or fewer.')).toBeOnTheScreen();
});

test('Post is disabled until the meal leaves the sync queue', async () => {
  const meal = createTestMeal();
  await renderCompose(meal);

  await act(() =>
    enqueueOperation({
      type: 'saveMeal',
      entryId: meal.id,
      meal,
      localPhoto: null,
      shouldReanalyze: false,
    }),
  );
  expect(getPostButton()).toBeDisabled();

  await act(async () => discardOperation(meal.id));
  expect(getPostButton()).toBeEnabled();
});

test('Post is disabled offline', async () => {
  await renderCompose();

  setOnline(false);

  expect(getPostButton()).toBeDisabled();
  expect(screen.getByText(/Posting needs a connection/)).toBeOnTheScreen();
});

test('a meal that is already posted leads to its post', async () => {
  mockJournalApi({ meals: [createTestMeal()] });
  mockJson('/meals/meal-1/post', { postId: 'post-1' });
  const { getCurrentRoute } = await renderScreen('ComposePost', ComposePostScreen, { params });

  await pressButton('View post');

  expect(getCurrentRoute()).toMatchObject({ name: 'PostDetail', params: { postId: 'post-1' } });
});
