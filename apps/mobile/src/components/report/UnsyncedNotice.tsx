import { Notice } from '@/components/ui/Notice';
import { countUnsyncedEntries } from '@/state/sync-queue/queueState';
import { useSyncQueueStore } from '@/state/sync-queue/syncQueueStore';
import { formatCount } from '@/utils/text';

export function UnsyncedNotice() {
  const unsyncedCount = useSyncQueueStore(countUnsyncedEntries);
  if (unsyncedCount === 0) return null;

  return (
    <Notice
      tone="neutral"
      icon="sync"
      message={`${formatCount(unsyncedCount, 'change')} will count here once synced.`}
    />
  );
}
