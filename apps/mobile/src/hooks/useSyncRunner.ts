import {
  focusManager,
  onlineManager,
  type QueryClient,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCurrentUser } from '@/api/account';
import { gutRecordResource } from '@/api/gutRecords';
import { mealResource } from '@/api/meals';
import { reportKeys } from '@/api/reports';
import { socialQueryKeys } from '@/api/socialCache';
import { createSyncTransport } from '@/api/syncTransport';
import { usageQueryKey } from '@/api/usage';
import { useServices } from '@/services';
import { deletePhotoIfUnused } from '@/state/localPhotos';
import { isSignedInAs, useSessionStore } from '@/state/sessionStore';
import { countUnsyncedEntries } from '@/state/sync-queue/queueState';
import { useSyncQueueStore } from '@/state/sync-queue/syncQueueStore';
import { startSyncRunner, type SyncRunner } from '@/state/sync-queue/syncRunner';
import type { SyncOperation } from '@/state/sync-queue/types';

let activeRunner: SyncRunner | null = null;

function invalidateChangedQueries(queryClient: QueryClient, { type }: SyncOperation): void {
  const queryKeys = {
    saveMeal: [mealResource.queryKey],
    reanalyzeMeal: [mealResource.queryKey, usageQueryKey],
    deleteMeal: [mealResource.queryKey, gutRecordResource.queryKey, ...socialQueryKeys],
    saveGutRecord: [gutRecordResource.queryKey],
    relinkGutRecord: [gutRecordResource.queryKey],
    deleteGutRecord: [gutRecordResource.queryKey],
  }[type];
  queryKeys.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
  void queryClient.invalidateQueries({ queryKey: reportKeys.all });
}

/** Runs the signed-in account's sync queue. Mount it once. */
export function useSyncRunner(): void {
  const queryClient = useQueryClient();
  const { photoFiles } = useServices();
  const userId = useCurrentUser().id;

  useEffect(() => {
    const runner = startSyncRunner({
      store: useSyncQueueStore,
      transport: createSyncTransport(photoFiles, userId),
      onPhotoReleased: (photoPath) => deletePhotoIfUnused(photoFiles, photoPath),
      onOperationSettled: (operation) => invalidateChangedQueries(queryClient, operation),
    });
    activeRunner = runner;

    const unsubscribeFunctions = [
      onlineManager.subscribe((isOnline) => isOnline && runner.flush()),
      focusManager.subscribe((isFocused) => isFocused && runner.flush()),
      // A 401 empties the store before React unmounts this hook. A runner that saw the change
      // would delete the photos of the entries that wait for the next sign-in.
      useSessionStore.subscribe(() => !isSignedInAs(userId) && runner.stop()),
    ];

    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      runner.stop();
      activeRunner = null;
    };
  }, [photoFiles, queryClient, userId]);
}

/** Attempts to send every unsynced entry now, and resolves to the number that remain. */
export async function flushSyncQueue(): Promise<number> {
  await activeRunner?.flush();
  return countUnsyncedEntries(useSyncQueueStore.getState());
}
