import { mealResource } from '@/api/meals';
import { overlayMeals } from '@/state/syncQueue/overlay';
import { enqueueOperation } from '@/state/syncQueue/syncQueueStore';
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

function enqueueMealSave(save: MealSave): Promise<void> {
  return enqueueOperation({ type: 'saveMeal', entryId: save.meal.id, ...save });
}

export function useSaveMeal() {
  return enqueueMealSave;
}
