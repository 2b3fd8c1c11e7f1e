import { useMemo } from 'react';

import { type JournalResource, useEntrySnapshot, useMonthSnapshots } from '@/api/journalSnapshots';
import { EMPTY_SNAPSHOT } from '@/state/sync-queue/overlay';
import { useSyncQueueStore } from '@/state/sync-queue/syncQueueStore';
import type { QueueState, Snapshot } from '@/state/sync-queue/types';
import { type DateRange, getCoveringMonths, isInRange } from '@/utils/calendar';

type DatedEntry = { id: string; localDate: string };
type Overlay<Entry, Result> = (snapshot: Snapshot<Entry>, state: QueueState) => Result[];

/** Returns the server's entries in a date range, with the sync queue applied to them. */
export function useJournalEntries<Entry, Result extends DatedEntry>(
  resource: JournalResource<Entry>,
  overlay: Overlay<Entry, Result>,
  { startDate, endDate }: DateRange,
) {
  const queueState = useSyncQueueStore();
  const months = useMemo(() => getCoveringMonths({ startDate, endDate }), [startDate, endDate]);
  const { snapshots, isLoading, refetch } = useMonthSnapshots(resource, months);

  const entries = useMemo(
    () =>
      months.flatMap((month, monthIndex) =>
        overlay(snapshots[monthIndex] ?? EMPTY_SNAPSHOT, queueState).filter(
          ({ localDate }) =>
            isInRange(localDate, month) && isInRange(localDate, { startDate, endDate }),
        ),
      ),
    [endDate, months, overlay, queueState, snapshots, startDate],
  );

  const hasServerData = snapshots.every((snapshot) => snapshot !== undefined);
  return { entries, hasServerData, isLoading, refetch };
}

export function useJournalEntry<Entry extends DatedEntry, Result extends DatedEntry>(
  resource: JournalResource<Entry>,
  overlay: Overlay<Entry, Result>,
  entryId: string,
) {
  const queueState = useSyncQueueStore();
  const { snapshot = EMPTY_SNAPSHOT, query } = useEntrySnapshot(resource, entryId);

  const entry = useMemo(
    () => overlay(snapshot, queueState).find(({ id }) => id === entryId),
    [entryId, overlay, queueState, snapshot],
  );

  const hasLoadFailed = query.isError || query.isPaused;
  return {
    entry,
    isPending: !entry && query.isLoading,
    /** True when the entry does not exist, as opposed to a failure to load it. */
    isMissing: !entry && !query.isLoading && !hasLoadFailed,
    error: query.error,
    refetch: query.refetch,
  };
}
