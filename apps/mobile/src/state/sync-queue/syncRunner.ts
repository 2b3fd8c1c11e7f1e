import type { StoreApi } from 'zustand';

import {
  acknowledgeItem,
  getLocalPhotos,
  isItemReady,
  removeItem,
  updateItem,
  withMealChanges,
} from './queueState';
import { createQueueWorker } from './queueWorker';
import { sendOperation } from './sendOperation';
import { getChangesAfterError, shouldRetryReanalysis } from './syncErrors';
import type { QueueItem, QueueState, SyncOperation, SyncTransport } from './types';

interface SyncRunnerOptions {
  store: StoreApi<QueueState>;
  transport: SyncTransport;
  /** Called when no operation refers to the file at `photoPath` any more. */
  onPhotoReleased(photoPath: string): void;
  /** Called after the response that removes `operation` from the queue. */
  onOperationSettled(operation: SyncOperation): void;
}

export interface SyncRunner {
  /** Attempts every write without waiting for its backoff, and resolves after the attempts. */
  flush(): Promise<void>;
  /** After this call the runner starts no request and ignores the responses still in flight. */
  stop(): void;
}

function isReanalysis(item: QueueItem): boolean {
  return item.operation.type === 'reanalyzeMeal';
}

/** Sends the operations in `store` to the server. docs/journal.md lists the rules. */
export function startSyncRunner(options: SyncRunnerOptions): SyncRunner {
  const { store, transport, onPhotoReleased, onOperationSettled } = options;
  let isStopped = false;

  function getReadyItems(): QueueItem[] {
    const state = store.getState();
    return isStopped ? [] : state.items.filter((item) => isItemReady(state, item));
  }

  function updateState(update: (state: QueueState) => QueueState): void {
    // Once the runner has stopped, the store may hold another account's queue.
    if (!isStopped) {
      store.setState(update);
    }
  }

  async function sendAndAcknowledge(item: QueueItem): Promise<void> {
    const result = await sendOperation(transport, item.operation);
    updateState((state) => acknowledgeItem(state, item, result));
    onOperationSettled(item.operation);
  }

  /** Makes one request. After a photo upload the item stays queued for its PUT. */
  async function sendWrite(item: QueueItem): Promise<void> {
    const { operation } = item;
    try {
      if (operation.type === 'saveMeal' && operation.localPhoto && !operation.meal.photoKey) {
        const photoKey = await transport.uploadPhoto(operation.localPhoto);
        const changes = { operation: withMealChanges(operation, { photoKey }) };
        updateState((state) => updateItem(state, item, changes));
      } else {
        await sendAndAcknowledge(item);
      }
    } catch (error) {
      updateState((state) => updateItem(state, item, getChangesAfterError(operation, error)));
      throw error;
    }
  }

  async function sendReanalysis(item: QueueItem): Promise<void> {
    try {
      await sendAndAcknowledge(item);
    } catch (error) {
      if (shouldRetryReanalysis(error)) {
        throw error;
      }
      updateState((state) => removeItem(state, item));
      onOperationSettled(item.operation);
    }
  }

  const writeWorker = createQueueWorker({
    getReadyItems: () => getReadyItems().filter((item) => !isReanalysis(item)),
    sendItem: sendWrite,
  });
  // A reanalysis takes up to 30 seconds, so it has a worker of its own.
  const reanalysisWorker = createQueueWorker({
    getReadyItems: () => getReadyItems().filter(isReanalysis),
    sendItem: sendReanalysis,
  });

  const unsubscribe = store.subscribe((state, previousState) => {
    const usedPhotos = getLocalPhotos(state);
    getLocalPhotos(previousState)
      .filter((photoPath) => !usedPhotos.includes(photoPath))
      .forEach((photoPath) => onPhotoReleased(photoPath));
    void writeWorker.sendNewItems();
    void reanalysisWorker.sendNewItems();
  });

  function flush(): Promise<void> {
    void reanalysisWorker.sendAllItems();
    return writeWorker.sendAllItems();
  }

  function stop(): void {
    isStopped = true;
    unsubscribe();
    writeWorker.cancelRetry();
    reanalysisWorker.cancelRetry();
  }

  void flush();
  return { flush, stop };
}
