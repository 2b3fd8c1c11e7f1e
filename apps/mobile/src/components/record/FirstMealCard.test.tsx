import { act, screen } from '@testing-library/react-native';

import { useRecordSheetStore } from '@/state/recordSheetStore';
import { enqueueOperation } from '@/state/sync-queue/syncQueueStore';
import { mockList, pressButton, renderWithProviders } from '@/testing';
import { createTestMeal } from '@/testing/mealFixtures';

import { FirstMealCard } from './FirstMealCard';

beforeEach(() => mockList('/meals', []));

test('the card opens the Record sheet', async () => {
  await renderWithProviders(<FirstMealCard />);

  await pressButton(/Snap your first meal/);

  expect(useRecordSheetStore.getState().isOpen).toBe(true);
});

test('the card disappears once a meal is saved', async () => {
  const meal = createTestMeal();
  await renderWithProviders(<FirstMealCard />);
  await screen.findByText('Snap your first meal');

  await act(() =>
    enqueueOperation({
      type: 'saveMeal',
      entryId: meal.id,
      meal,
      localPhoto: null,
      shouldReanalyze: false,
    }),
  );

  expect(screen.queryByText('Snap your first meal')).not.toBeOnTheScreen();
});
