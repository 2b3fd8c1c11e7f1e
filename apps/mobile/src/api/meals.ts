import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getMeal, listFrequentMeals, listMeals, type Meal, reanalyzeMeal } from './generated';
import { fetchSnapshot, type JournalResource } from './journalSnapshots';
import { reportKeys } from './reports';
import { refreshUsage } from './usage';

export const mealResource: JournalResource<Meal> = {
  queryKey: ['meals'],
  listEntries: (params, signal) => listMeals(params, { signal }),
  getEntry: (mealId, signal) => getMeal(mealId, { signal }),
};

export function useLatestMealsQuery({ enabled }: { enabled: boolean }) {
  return useQuery({
    queryKey: [...mealResource.queryKey, 'latest'],
    queryFn: ({ signal }) => fetchSnapshot(() => listMeals({}, { signal })),
    enabled,
    meta: { persistence: 'priority' },
  });
}

export function useFrequentMealsQuery() {
  return useQuery({
    queryKey: [...mealResource.queryKey, 'frequent'],
    queryFn: ({ signal }) => fetchSnapshot(() => listFrequentMeals({ signal })),
    meta: { persistence: 'priority' },
  });
}

/** For an explicit Update, whose failure the user must see. A save queues its own reanalysis. */
export function useReanalyzeMeal(mealId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => reanalyzeMeal(mealId),
    onSettled: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: mealResource.queryKey }),
        queryClient.invalidateQueries({ queryKey: reportKeys.all }),
        refreshUsage(queryClient),
      ]),
  });
}
