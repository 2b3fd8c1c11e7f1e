import type { Meal } from '@/api/generated';
import { createTestMeal } from '@/testing/mealFixtures';

import { calculateDayTotals } from './dayTotals';

const RANGE = { min: 4, max: 7 };
const NUTRITION = { kcal: RANGE, protein: RANGE, fat: RANGE, carbs: RANGE, fiber: RANGE };

function createCoveredMeal(overrides: Partial<Meal> = {}): Meal {
  const nutritionCoverage = { ingredientCount: 2, coveredCount: 2, fiberCoveredCount: 2 };
  return createTestMeal({ nutrition: NUTRITION, nutritionCoverage, ...overrides });
}

test('fiber ranges are summed', () => {
  const totals = calculateDayTotals([
    createCoveredMeal(),
    createCoveredMeal(),
    createCoveredMeal(),
  ]);

  expect(totals.fiber).toEqual({ min: 12, max: 21 });
});

test('a plant in two meals counts once', () => {
  const meals = [
    createTestMeal({ plants: ['oat', 'apple'] }),
    createTestMeal({ plants: ['apple'] }),
  ];

  expect(calculateDayTotals(meals).plantCount).toBe(2);
});

test('a meal with only a photo gives unknown totals, not zeros', () => {
  const meal = createTestMeal({ nutrition: null, ingredients: [], plants: [] });

  expect(calculateDayTotals([meal])).toMatchObject({ fiber: null, plantCount: null });
});

test.each([
  { description: 'fully covered', overrides: {}, expectedNote: null },
  {
    description: 'without a fiber range',
    overrides: { nutrition: { ...NUTRITION, fiber: null } },
    expectedNote: 'Based on 1 of 2 meals',
  },
  {
    description: 'partly covered',
    overrides: { nutritionCoverage: { ingredientCount: 2, coveredCount: 2, fiberCoveredCount: 1 } },
    expectedNote: 'Based on 2 of 2 meals, 1 only in part',
  },
  {
    description: 'outdated',
    overrides: { isNutritionOutdated: true },
    expectedNote: 'Based on 2 of 2 meals, 1 may be outdated',
  },
])(
  'the note is $expectedNote when a second meal is $description',
  ({ overrides, expectedNote }) => {
    const totals = calculateDayTotals([createCoveredMeal(), createCoveredMeal(overrides)]);

    expect(totals.coverageNote).toBe(expectedNote);
  },
);
