import { useSignOut } from '@/api/account';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useSheet } from '@/components/ui/useSheet';
import { flushSyncQueue } from '@/hooks/useSyncRunner';
import { useUnsyncedCount } from '@/state/sync-queue/syncQueueStore';

import { formatUnsyncedCount } from './unsyncedEntries';

function getConfirmation(unsyncedCount: number) {
  if (unsyncedCount === 0) {
    return {
      title: 'Sign out?',
      message:
        'Your journal stays safe in your account. Unfinished meals and your reminder are removed from this phone.',
      confirmLabel: 'Yes, sign out',
    };
  }
  return {
    title: formatUnsyncedCount(unsyncedCount),
    message:
      'If you sign out now, changes that are only on this phone are lost for good. To keep them, stay signed in until your Log has synced.',
    confirmLabel: 'Discard and sign out',
    destructive: true,
  };
}

export function SignOutRow() {
  const signOut = useSignOut();
  const unsyncedCount = useUnsyncedCount();
  const sheet = useSheet();

  function openSheet() {
    void flushSyncQueue();
    sheet.open();
  }

  return (
    <>
      <ListRow icon="signOut" title="Sign out" trailing={null} onPress={openSheet} />
      <ConfirmSheet
        {...sheet.props}
        {...getConfirmation(unsyncedCount)}
        cancelLabel="Stay signed in"
        onConfirm={() => void signOut()}
      />
    </>
  );
}
