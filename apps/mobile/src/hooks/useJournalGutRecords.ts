import { useMemo } from 'react';

import { gutRecordResource, useGutRecordHistoryQuery } from '@/api/gutRecords';
import { overlayGutRecords } from '@/state/sync-queue/overlay';
import { useSyncQueueStore } from '@/state/sync-queue/syncQueueStore';

import { useJournalEntry } from './useJournalEntries';

export function useJournalGutRecord(recordId: string) {
  const { entry, ...status } = useJournalEntry(gutRecordResource, overlayGutRecords, recordId);
  return { record: entry, ...status };
}

/** Returns the records of the pages loaded so far and of the sync queue, newest first. */
export function useGutRecordHistory() {
  const queueState = useSyncQueueStore();
  const query = useGutRecordHistoryQuery();

  const records = useMemo(() => {
    const pages = query.data?.pages ?? [];
    // The first page is requested first, so its sequence is the lowest.
    const sequence = pages[0]?.sequence ?? 0;
    const results = pages.flatMap((page) => page.results);
    return overlayGutRecords({ results, sequence }, queueState).sort(
      (first, second) => Date.parse(second.recordedAt) - Date.parse(first.recordedAt),
    );
  }, [query.data, queueState]);

  return { records, query };
}
