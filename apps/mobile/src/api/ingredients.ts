import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { type Food, listIngredients } from './generated';

/** For data that changes only with a server release and must stay available offline. */
export const referenceDataOptions = {
  staleTime: 60 * 60 * 1000,
  meta: { persistence: 'priority' },
} as const;

export function useIngredientCatalog() {
  return useQuery({
    queryKey: ['ingredients'],
    queryFn: ({ signal }) => listIngredients({ signal }),
    ...referenceDataOptions,
  });
}

export function useCatalogFood(ingredientKey: string | null): Food | undefined {
  const { data: foods } = useIngredientCatalog();
  return useMemo(() => foods?.find((food) => food.key === ingredientKey), [foods, ingredientKey]);
}
