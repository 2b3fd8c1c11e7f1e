import { useQuery } from '@tanstack/react-query';

import { getMeal, listMeals, type Meal } from './generated';
import type { JournalResource } from './journalSnapshots';

export const mealResource: JournalResource<Meal> = {
  queryKey: ['meals'],
  listEntries: (range, signal) => listMeals(range, { signal }),
  getEntry: (mealId, signal) => getMeal(mealId, { signal }),
};

export function useHasMealsQuery() {
  return useQuery({
    queryKey: [...mealResource.queryKey, 'exists'],
    queryFn: async ({ signal }) => (await listMeals({}, { signal })).results.length > 0,
    meta: { persistence: 'priority' },
  });
}
