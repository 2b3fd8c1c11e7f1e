import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '@/testing';

import { NutritionCard } from './NutritionCard';

const range = { min: 10, max: 18 };
const nutrition = { kcal: range, protein: range, fat: range, carbs: range, fiber: null };
const coverage = { ingredientCount: 1, coveredCount: 1, fiberCoveredCount: 0 };

test('unknown fiber is not shown as a number', async () => {
  await renderWithProviders(
    <NutritionCard nutrition={nutrition} coverage={coverage} emptyMessage="" />,
  );

  expect(screen.getByText('Unknown')).toBeOnTheScreen();
});

test('the info button opens Sources and method', async () => {
  const { getCurrentRoute } = await renderWithProviders(
    <NutritionCard nutrition={nutrition} coverage={coverage} emptyMessage="" />,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Sources and method' }));

  expect(getCurrentRoute()?.name).toBe('Sources');
});
