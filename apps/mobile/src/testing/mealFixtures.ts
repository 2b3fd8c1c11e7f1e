import type { Meal } from '@/api/generated';
import type { MealSave, SaveMealOperation } from '@/state/sync-queue/types';

export function createTestMeal(overrides: Partial<Meal> = {}): Meal {
  return {
    id: 'meal-1',
    dishName: 'Chickpea curry',
    mealType: 'lunch',
    eatenAt: '2027-01-09T12:40:00Z',
    timezoneOffset: 0,
    localDate: '2027-01-09',
    photoKey: null,
    analysisId: null,
    source: 'manual',
    aiStatus: 'none',
    editedAfterAi: false,
    isNutritionOutdated: false,
    nutrition: {
      kcal: { min: 220, max: 280 },
      protein: { min: 11, max: 15 },
      fat: { min: 3, max: 5 },
      carbs: { min: 37, max: 46 },
      fiber: { min: 10, max: 13 },
    },
    nutritionCoverage: { ingredientCount: 1, coveredCount: 1, fiberCoveredCount: 1 },
    plants: ['chickpea'],
    ingredients: [
      {
        name: 'Chickpeas',
        amount: 150,
        unit: 'g',
        ingredientKey: 'chickpeas',
        icon: 'beans',
        aiSuggested: false,
        confidence: null,
      },
    ],
    createdAt: '2027-01-09T12:45:00Z',
    ...overrides,
  };
}

export function createSaveOperation(
  meal: Meal,
  overrides: Partial<MealSave> = {},
): SaveMealOperation {
  return {
    type: 'saveMeal',
    entryId: meal.id,
    meal,
    localPhoto: null,
    shouldReanalyze: false,
    ...overrides,
  };
}
