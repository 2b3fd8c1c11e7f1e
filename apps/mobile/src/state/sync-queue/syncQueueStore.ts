import { createAccountStore } from '@/state/accountStore';

import {
  addOperation,
  countUnsyncedEntries,
  EMPTY_QUEUE_STATE,
  getLocalPhotos,
  removeOperation,
} from './queueState';
import type { QueueState, SyncOperation } from './types';

export const useSyncQueueStore = createAccountStore<QueueState>(() => EMPTY_QUEUE_STATE, {
  name: 'sync-queue',
  version: 1,
});

/** Resolves when `operation` is stored on the phone. It does not wait for the network. */
export async function enqueueOperation(operation: SyncOperation): Promise<void> {
  // The persist middleware returns the promise of its write.
  await useSyncQueueStore.setState((state) => addOperation(state, operation));
}

/** Drops the unsent change to an entry, which leaves the server's copy if there is one. */
export function discardOperation(entryId: string): void {
  useSyncQueueStore.setState((state) => removeOperation(state, entryId));
}

export function isPhotoQueued(photoPath: string): boolean {
  return getLocalPhotos(useSyncQueueStore.getState()).includes(photoPath);
}

export function useUnsyncedCount(): number {
  return useSyncQueueStore(countUnsyncedEntries);
}
