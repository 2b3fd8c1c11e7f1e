import type { Meal, NutritionEstimate } from '@/api/generated';
import { useIngredientCatalog } from '@/api/ingredients';
import { ESTIMATE_DEBOUNCE_MS, useCatalogEstimateQuery } from '@/api/mealEstimates';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOnline } from '@/hooks/useIsOnline';
import { type MealDraft, NO_NUTRITION, toMealTimeFields } from '@/state/meal-drafts/mealDraft';
import { parseRows } from '@/state/meal-drafts/mealForm';
import { getDistinctPlants, haveSameRows, resolveRow } from '@/utils/ingredientRows';
import type { NutritionStatus } from '@/utils/nutrition';

export interface MealPreview {
  meal: Meal;
  haveRowsChanged: boolean;
  /** While `loading`, `meal` has the ranges of the rows as they were before the last keystrokes. */
  nutritionStatus: NutritionStatus;
}

/** Returns the meal that the draft describes, with the fields that can be derived before a save. */
export function useMealPreview({ baseMeal, values }: MealDraft): MealPreview {
  const isOnline = useIsOnline();
  const { data: foods = [] } = useIngredientCatalog();
  const debouncedRows = parseRows(useDebouncedValue(values.ingredients, ESTIMATE_DEBOUNCE_MS));
  const { data: estimate, failureCount } = useCatalogEstimateQuery(debouncedRows);

  const rows = parseRows(values.ingredients);
  const haveRowsChanged = !haveSameRows(rows, baseMeal.ingredients);
  const usesAiRanges = baseMeal.source === 'ai' && rows.length > 0;

  function selectRanges(): [Omit<NutritionEstimate, 'ingredients'>, NutritionStatus] {
    if (rows.length === 0) return [NO_NUTRITION, 'ready'];
    if (usesAiRanges || (!haveRowsChanged && baseMeal.nutrition)) return [baseMeal, 'ready'];
    if (estimate && haveSameRows(rows, estimate.ingredients)) return [estimate, 'ready'];
    if (isOnline && failureCount === 0) return [estimate ?? baseMeal, 'loading'];
    return [NO_NUTRITION, 'unavailable'];
  }

  const [{ nutrition, nutritionCoverage }, nutritionStatus] = selectRanges();
  const resolvedRows = [...baseMeal.ingredients, ...(estimate?.ingredients ?? [])];
  const ingredients = rows.map((row) => resolveRow(row, resolvedRows, foods));
  const dishName = values.dishName.trim();
  const isEdited = haveRowsChanged || dishName !== baseMeal.dishName;

  const meal: Meal = {
    ...baseMeal,
    ...toMealTimeFields(values.time),
    dishName,
    mealType: values.mealType,
    ingredients,
    plants: getDistinctPlants(ingredients, foods),
    nutrition,
    nutritionCoverage,
    editedAfterAi: baseMeal.source === 'ai' && (baseMeal.editedAfterAi || isEdited),
    isNutritionOutdated: usesAiRanges && (baseMeal.isNutritionOutdated || haveRowsChanged),
  };
  return { meal, haveRowsChanged, nutritionStatus };
}
