import { gutRecordResource } from '@/api/gutRecords';
import { mealResource } from '@/api/meals';
import { overlayGutRecords, overlayMeals } from '@/state/sync-queue/overlay';
import type { DateRange } from '@/utils/calendar';

import { useJournalEntries } from './useJournalEntries';

export function useJournal(range: DateRange) {
  const meals = useJournalEntries(mealResource, overlayMeals, range);
  const records = useJournalEntries(gutRecordResource, overlayGutRecords, range);
  return {
    meals: meals.entries,
    records: records.entries,
    hasServerData: meals.hasServerData && records.hasServerData,
    isLoading: meals.isLoading || records.isLoading,
    refetch: () => Promise.all([meals.refetch(), records.refetch()]),
  };
}
