import { useQuery } from '@tanstack/react-query';

import { getMeal, listMeals, type Meal } from './generated';
import { fetchSnapshot, type JournalResource } from './journalSnapshots';

export const mealResource: JournalResource<Meal> = {
  queryKey: ['meals'],
  listEntries: (range, signal) => listMeals(range, { signal }),
  getEntry: (mealId, signal) => getMeal(mealId, { signal }),
};

export function useLatestMealsQuery() {
  return useQuery({
    queryKey: [...mealResource.queryKey, 'latest'],
    queryFn: ({ signal }) => fetchSnapshot(() => listMeals({}, { signal })),
    meta: { persistence: 'priority' },
  });
}
