import { Notice } from '@/components/ui/Notice';
import { useUnsyncedCount } from '@/state/sync-queue/syncQueueStore';
import { formatCount } from '@/utils/text';

export function UnsyncedNotice() {
  const unsyncedCount = useUnsyncedCount();
  if (unsyncedCount === 0) return null;

  return (
    <Notice
      tone="neutral"
      icon="sync"
      message={`${formatCount(unsyncedCount, 'change')} will count here once synced.`}
    />
  );
}
