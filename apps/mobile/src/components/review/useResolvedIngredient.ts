import type { MealIngredient } from '@/api/generated';
import { useIngredientCatalog } from '@/api/ingredients';
import { ESTIMATE_DEBOUNCE_MS, useCatalogEstimateQuery } from '@/api/mealEstimates';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { EMPTY_ROW_VALUES, parseRows } from '@/state/meal-drafts/mealForm';
import { findFoodByName, findRowByName, resolveRow } from '@/utils/ingredientRows';

/**
 * Resolves one row's name, and asks the server only about a name that the phone does not know.
 * Each row has its own query, so that a response renders no other row.
 */
export function useResolvedIngredient(name: string, baseRows: MealIngredient[]): MealIngredient {
  const { data: foods = [] } = useIngredientCatalog();
  const debouncedName = useDebouncedValue(name, ESTIMATE_DEBOUNCE_MS);
  const localMatch = findRowByName(baseRows, debouncedName) ?? findFoodByName(foods, debouncedName);
  const { data: estimate } = useCatalogEstimateQuery(
    localMatch ? [] : parseRows([{ ...EMPTY_ROW_VALUES, name: debouncedName }]),
  );

  const resolvedRows = [...baseRows, ...(estimate?.ingredients ?? [])];
  return resolveRow({ name: name.trim(), amount: null, unit: 'g' }, resolvedRows, foods);
}
