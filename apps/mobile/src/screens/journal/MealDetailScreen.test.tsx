import { act, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import type { Meal } from '@/api/generated';
import { enqueueOperation, useSyncQueueStore } from '@/state/sync-queue/syncQueueStore';
import {
  API_URL,
  createTestUsage,
  mockJson,
  mockServer,
  pressButton,
  renderScreen,
  setOnline,
} from '@/testing';
import { catalogHandlers } from '@/testing/catalogFixtures';
import { createSaveOperation, createTestMeal } from '@/testing/mealFixtures';
import { mockJournalApi } from '@/testing/mockJournalApi';

import { MealDetailScreen } from './MealDetailScreen';

const MEAL_ID = 'meal';
const UNANALYZED_PHOTO: Partial<Meal> = { photoKey: 'photo', source: 'manual', aiStatus: 'failed' };
const OUTDATED_ESTIMATE: Partial<Meal> = {
  photoKey: null,
  source: 'ai',
  isNutritionOutdated: true,
};

function renderMeal(
  fields: Partial<Meal> = {},
  { postId = null as string | null, usedCount = 0 } = {},
) {
  mockJournalApi({ meals: [createTestMeal({ id: MEAL_ID, ...fields })] });
  mockServer.use(...catalogHandlers);
  mockJson('/meals/:id/post', { postId });
  mockJson('/me/usage', createTestUsage({ analyses: { usedCount, dailyLimit: 5 } }));
  return renderScreen('MealDetail', MealDetailScreen, { params: { mealId: MEAL_ID } });
}

test.each([
  { label: 'Edit', routeName: 'ReviewMeal' },
  { label: 'Log again', routeName: 'ReviewMeal' },
  { label: 'Post', routeName: 'ComposePost' },
  { label: 'Analyze photo', routeName: 'Analyzing' },
])('$label opens $routeName', async ({ label, routeName }) => {
  const { getCurrentRoute } = await renderMeal(UNANALYZED_PHOTO);

  await pressButton(label);

  expect(getCurrentRoute()?.name).toBe(routeName);
});

test('a posted meal leads to its post', async () => {
  const { getCurrentRoute } = await renderMeal({}, { postId: 'post' });

  await pressButton('View post');

  expect(getCurrentRoute()).toMatchObject({ name: 'PostDetail', params: { postId: 'post' } });
});

test('Analyze photo is disabled offline, with the reason', async () => {
  await renderMeal(UNANALYZED_PHOTO);
  await screen.findByText(/5 left today/);

  setOnline(false);

  expect(screen.getByRole('button', { name: 'Analyze photo' })).toBeDisabled();
  expect(screen.getByText('AI needs a connection.')).toBeOnTheScreen();
});

test('Analyze photo is disabled without quota', async () => {
  await renderMeal(UNANALYZED_PHOTO, { usedCount: 5 });

  await screen.findByText(/reset at midnight/);

  expect(screen.getByRole('button', { name: 'Analyze photo' })).toBeDisabled();
});

test('an estimate that was already charged can be used without quota', async () => {
  const meal = { ...UNANALYZED_PHOTO, aiStatus: 'done' as const };
  const { getCurrentRoute } = await renderMeal(meal, { usedCount: 5 });

  await pressButton('Use the AI estimate');

  expect(getCurrentRoute()?.name).toBe('Analyzing');
});

test('Update removes the outdated mark', async () => {
  await renderMeal(OUTDATED_ESTIMATE);

  await pressButton('Update');

  await waitFor(() => expect(screen.queryByText(/may be outdated/)).not.toBeOnTheScreen());
});

test('a failed Update shows its reason', async () => {
  await renderMeal(OUTDATED_ESTIMATE);
  mockServer.use(
    http.post(`${API_URL}/meals/:id/reanalyze`, () =>
      HttpResponse.json({ code: 'model_timeout' }, { status: 504 }),
    ),
  );

  await pressButton('Update');

  expect(await screen.findByText(/The AI took too long/)).toBeOnTheScreen();
});

test('an unsynced meal with amounts says that its ranges follow the sync', async () => {
  await renderMeal();
  const meal = createTestMeal({ id: MEAL_ID, nutrition: null });

  await act(() => enqueueOperation(createSaveOperation(meal)));

  expect(await screen.findByText(/once the meal syncs/)).toBeOnTheScreen();
});

test('deleting a posted meal warns that the post is deleted too', async () => {
  await renderMeal({}, { postId: 'post' });

  await pressButton('Delete meal');

  expect(await screen.findByText(/Your post of this meal/)).toBeOnTheScreen();
});

test('a confirmed deletion is queued', async () => {
  await renderMeal();

  await pressButton('Delete meal');
  await pressButton('Delete');
  await screen.findByText('Meal deleted');

  expect(useSyncQueueStore.getState().items).toMatchObject([
    { operation: { type: 'deleteMeal', entryId: MEAL_ID } },
  ]);
});

test('a meal that the server does not have shows the missing-entry state', async () => {
  await renderMeal({ id: 'other-meal' });

  expect(await screen.findByText('This entry is gone')).toBeOnTheScreen();
});
