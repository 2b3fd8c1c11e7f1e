import { mealResource, useLatestMealsQuery } from '@/api/meals';
import { EMPTY_SNAPSHOT, overlayMeals } from '@/state/syncQueue/overlay';
import { enqueueOperation, useSyncQueueStore } from '@/state/syncQueue/syncQueueStore';
import type { MealSave } from '@/state/syncQueue/types';
import type { DateRange } from '@/utils/calendar';

import { useJournalEntries, useJournalEntry } from './useJournalEntries';

export function useJournalMeals(range: DateRange) {
  const { entries, ...status } = useJournalEntries(mealResource, overlayMeals, range);
  return { meals: entries, ...status };
}

export function useJournalMeal(mealId: string) {
  const { entry, ...status } = useJournalEntry(mealResource, overlayMeals, mealId);
  return { meal: entry, ...status };
}

/** Returns whether the account has a meal on any date, or undefined while that is loading. */
export function useHasMeals(): boolean | undefined {
  const { data: snapshot = EMPTY_SNAPSHOT, isLoading } = useLatestMealsQuery();
  const hasMeals = useSyncQueueStore((state) => overlayMeals(snapshot, state).length > 0);
  return isLoading && !hasMeals ? undefined : hasMeals;
}

function enqueueMealSave(save: MealSave): Promise<void> {
  return enqueueOperation({ type: 'saveMeal', entryId: save.meal.id, ...save });
}

export function useSaveMeal() {
  return enqueueMealSave;
}
