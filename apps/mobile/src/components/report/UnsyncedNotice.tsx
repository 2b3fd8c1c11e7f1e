import { Notice } from '@/components/ui/Notice';
import { countUnsyncedEntries } from '@/state/syncQueue/queueState';
import { useSyncQueueStore } from '@/state/syncQueue/syncQueueStore';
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
