import { mealResource, useFrequentMealsQuery, useLatestMealsQuery } from '@/api/meals';
import { overlayMeals } from '@/state/sync-queue/overlay';
import { useSyncQueueStore } from '@/state/sync-queue/syncQueueStore';
import type { JournalMeal } from '@/state/sync-queue/types';
import { type DateRange, getMonthRange } from '@/utils/calendar';

import { useJournalEntries, useJournalEntry } from './useJournalEntries';
import { useToday } from './useToday';

export function useJournalMeals(range: DateRange) {
  const { entries, ...status } = useJournalEntries(mealResource, overlayMeals, range);
  return { meals: entries, ...status };
}

export function useJournalMeal(mealId: string) {
  const { entry, ...status } = useJournalEntry(mealResource, overlayMeals, mealId);
  return { meal: entry, ...status };
}

/** Returns false only when the account is known to have no meal, and undefined while loading. */
export function useHasMeals(): boolean | undefined {
  const hasMealsThisMonth = useJournalMeals(getMonthRange(useToday())).meals.length > 0;
  const { data: snapshot, isLoading } = useLatestMealsQuery({ enabled: !hasMealsThisMonth });
  const queueState = useSyncQueueStore();

  if (hasMealsThisMonth) {
    return true;
  }
  if (isLoading) {
    return undefined;
  }
  return !snapshot || overlayMeals(snapshot, queueState).length > 0;
}

/** Returns the meals for "Log again", with their unsynced edits and deletions applied. */
export function useFrequentMeals(): JournalMeal[] {
  const { data: snapshot } = useFrequentMealsQuery();
  const queueState = useSyncQueueStore();

  if (!snapshot) {
    return [];
  }
  const frequentIds = snapshot.results.map((meal) => meal.id);
  return overlayMeals(snapshot, queueState).filter((meal) => frequentIds.includes(meal.id));
}
