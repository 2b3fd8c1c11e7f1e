import type { QueueItem } from './types';

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

interface QueueWorkerOptions {
  getReadyItems(): QueueItem[];
  /** Rejects when `item` must be retried later. */
  sendItem(item: QueueItem): Promise<void>;
}

/** Sends items one at a time. A failed item is skipped, then retried with exponential backoff. */
export function createQueueWorker({ getReadyItems, sendItem }: QueueWorkerOptions) {
  const failedSequences = new Set<number>();
  let activeRun: Promise<void> | null = null;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function findNextItem(): QueueItem | undefined {
    return getReadyItems().find(({ sequence }) => !failedSequences.has(sequence));
  }

  function cancelRetry(): void {
    clearTimeout(retryTimer);
  }

  function scheduleRetry(): void {
    cancelRetry();
    if (getReadyItems().length === 0) {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      return;
    }
    retryTimer = setTimeout(sendAllItems, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async function runUntilIdle(): Promise<void> {
    for (let item = findNextItem(); item; item = findNextItem()) {
      try {
        await sendItem(item);
      } catch {
        failedSequences.add(item.sequence);
      }
    }
    activeRun = null;
    scheduleRetry();
  }

  /** Sends the items that are not waiting for a retry. */
  async function sendNewItems(): Promise<void> {
    if (!activeRun && findNextItem()) {
      activeRun = runUntilIdle();
    }
    await activeRun;
  }

  function sendAllItems(): Promise<void> {
    failedSequences.clear();
    return sendNewItems();
  }

  return { sendNewItems, sendAllItems, cancelRetry };
}
