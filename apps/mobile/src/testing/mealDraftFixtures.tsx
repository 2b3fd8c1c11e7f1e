import { act, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import type { ElementType } from 'react';

import type { Analysis, IngredientsInput, Meal, MealIngredient } from '@/api/generated';
import { createDraft, type MealDraft } from '@/state/meal-drafts/mealDraft';
import { getDraft, putDraft, useDraft } from '@/state/meal-drafts/mealDraftStore';

import { catalogHandlers } from './catalogFixtures';
import { API_URL } from './environment';
import { createTestUsage } from './factories';
import { createTestMeal } from './mealFixtures';
import { mockServer } from './mockServer';
import { renderScreen } from './render';

export function createAiIngredient(name: string, confidence = 0.9): MealIngredient {
  const ingredientKey = name.toLowerCase();
  return { name, amount: 100, unit: 'g', ingredientKey, icon: null, aiSuggested: true, confidence };
}

export function createTestAnalysis(overrides: Partial<Analysis> = {}): Analysis {
  return {
    analysisId: 'analysis-1',
    dishName: 'Chickpea curry',
    ingredients: [createAiIngredient('Chickpeas'), createAiIngredient('Spinach', 0.4)],
    nutrition: createTestMeal().nutrition,
    nutritionCoverage: { ingredientCount: 2, coveredCount: 2, fiberCoveredCount: 2 },
    ...overrides,
  };
}

export function createAiMeal(overrides: Partial<Meal> = {}): Meal {
  const analysis = createTestAnalysis();
  return createTestMeal({
    ...analysis,
    photoKey: 'key-1',
    source: 'ai',
    aiStatus: 'done',
    ...overrides,
  });
}

export function createEmptyDraft(overrides: Partial<MealDraft> = {}): MealDraft {
  return createDraft(createTestMeal({ dishName: '', ingredients: [], nutrition: null }), overrides);
}

/** Serves what the meal screens read. The catalog's ranges cover each row that has an amount. */
export function mockMealEntryApi({ usedCount = 0, frequentMeals = [] as Meal[] } = {}) {
  const usage = createTestUsage({ analyses: { usedCount, dailyLimit: 5 } });
  mockServer.use(
    ...catalogHandlers,
    http.get(`${API_URL}/me/usage`, () => HttpResponse.json(usage)),
    http.get(`${API_URL}/meals/frequent`, () => HttpResponse.json({ results: frequentMeals })),
    http.post<never, IngredientsInput>(`${API_URL}/meals/nutrition`, async ({ request }) => {
      const { ingredients } = await request.json();
      const coveredCount = ingredients.filter((row) => row.amount).length;
      return HttpResponse.json({
        ingredients: ingredients.map((row) => ({ ...row, ingredientKey: null, confidence: null })),
        nutrition: coveredCount > 0 ? createTestMeal().nutrition : null,
        nutritionCoverage: {
          ingredientCount: ingredients.length,
          coveredCount,
          fiberCoveredCount: coveredCount,
        },
      });
    }),
  );
}

/** Renders `Screen` at the draft's route. Signing in resets the store, so the draft is put after. */
export async function renderDraftScreen(Screen: ElementType, draft: MealDraft) {
  const mealId = draft.baseMeal.id;
  function DraftScreen(screenProps: object) {
    return useDraft(mealId) ? <Screen {...screenProps} /> : null;
  }
  const result = await renderScreen(draft.routeName, DraftScreen, { params: { mealId } });
  await act(async () => putDraft(draft));
  return result;
}

/** Waits for a screen with a `mealId` parameter, and returns that meal's draft. */
export async function findRouteDraft(getCurrentRoute: () => { params?: object } | undefined) {
  await waitFor(() => expect(getCurrentRoute()?.params).toHaveProperty('mealId'));
  return getDraft((getCurrentRoute()?.params as { mealId: string }).mealId);
}
