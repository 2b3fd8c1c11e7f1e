import { getErrorMessage } from '@/api/errorMessages';
import { hasErrorCode } from '@/api/errors';
import { Notice } from '@/components/ui/Notice';
import type { SyncState } from '@/state/sync-queue/types';

const HOURLY_LIMIT_MESSAGE =
  'You can share 30 posts an hour. Your meal is saved, so try again a little later.';

interface PublishStatusProps {
  syncStatus: SyncState['syncStatus'];
  error: Error | null;
}

/** States why the meal cannot be posted yet, or why the last attempt failed. */
export function PublishStatus({ syncStatus, error }: PublishStatusProps) {
  if (syncStatus === 'pending') {
    return <Notice tone="neutral" icon="sync" message="Syncing your meal first…" />;
  }
  if (syncStatus === 'rejected') {
    return (
      <Notice
        tone="error"
        icon="error"
        message="This meal couldn't sync. Fix it in your Log, then post it."
      />
    );
  }
  if (!error) return null;

  const message = hasErrorCode(error, 'rate_limited')
    ? HOURLY_LIMIT_MESSAGE
    : getErrorMessage(error);
  return <Notice tone="error" icon="error" message={message} />;
}
