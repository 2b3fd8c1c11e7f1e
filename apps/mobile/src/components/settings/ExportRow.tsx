import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { useShareExport } from '@/api/accountData';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { showOutcomeToast } from '@/components/ui/outcomeToast';
import { useIsOnline } from '@/hooks/useIsOnline';
import { flushSyncQueue } from '@/hooks/useSyncRunner';
import { useTheme } from '@/theme';

import { formatUnsyncedCount } from './unsyncedEntries';

function getSubtitle(isOnline: boolean, isPending: boolean): string {
  if (isPending) {
    return 'Preparing your file…';
  }
  return isOnline ? 'One file, without photos' : 'Needs a connection';
}

export function ExportRow() {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const shareExport = useShareExport();
  const [isSyncing, setIsSyncing] = useState(false);
  const [unsyncedCount, setUnsyncedCount] = useState(0);
  const isPending = isSyncing || shareExport.isPending;

  function startExport() {
    showOutcomeToast(shareExport.mutateAsync());
  }

  async function syncAndExport() {
    if (isPending) {
      return;
    }
    setIsSyncing(true);
    const remainingCount = await flushSyncQueue();
    setIsSyncing(false);
    if (remainingCount > 0) {
      setUnsyncedCount(remainingCount);
    } else {
      startExport();
    }
  }

  return (
    <>
      <ListRow
        icon="download"
        title="Export my data"
        subtitle={getSubtitle(isOnline, isPending)}
        trailing={
          isPending ? (
            <ActivityIndicator aria-label="Preparing your file" color={colors.textPrimary} />
          ) : undefined
        }
        disabled={!isOnline}
        onPress={() => void syncAndExport()}
      />
      <ConfirmSheet
        visible={unsyncedCount > 0}
        onClose={() => setUnsyncedCount(0)}
        title={formatUnsyncedCount(unsyncedCount)}
        message="Changes that are only on this phone will be missing from the file. They are marked in your Log."
        confirmLabel="Export anyway"
        onConfirm={startExport}
      />
    </>
  );
}
