import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { IngredientRow } from '@/utils/ingredientRows';

import { calculateNutrition } from './generated';

export const ESTIMATE_DEBOUNCE_MS = 350;

/** Resolves `rows` and sums their ranges from the catalog, without AI or quota. */
export function useCatalogEstimateQuery(rows: IngredientRow[]) {
  return useQuery({
    queryKey: ['catalogEstimate', rows],
    queryFn: ({ signal }) => calculateNutrition({ ingredients: rows }, { signal }),
    enabled: rows.length > 0,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
    meta: { persistence: 'never' },
  });
}
