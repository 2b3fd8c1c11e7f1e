import { useMemo } from 'react';

import type { Food } from '@/api/generated';
import { useIngredientCatalog } from '@/api/ingredients';
import { searchFoods } from '@/utils/foodSearch';

/** Searches the catalog that is stored on the phone, so it also works offline. */
export function useIngredientSuggestions(text: string): Food[] {
  const { data: foods } = useIngredientCatalog();
  return useMemo(() => (foods ? searchFoods(foods, text) : []), [foods, text]);
}
