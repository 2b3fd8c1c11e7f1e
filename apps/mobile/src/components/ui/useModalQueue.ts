import { useEffect, useId } from 'react';
import { create } from 'zustand';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';

// iOS dismisses a modal asynchronously after it unmounts and cannot present another meanwhile.
export const MODAL_DISMISS_DELAY_MS = 80;

/** The first modal is presented; the others wait in order. */
const useModalQueueStore = create<{ modalIds: string[] }>(() => ({ modalIds: [] }));

/**
 * Returns whether the calling modal may be presented. iOS drops a modal that is requested while
 * another is open, as when the user taps the reminder notification, and never retries it.
 */
export function useModalQueue(isRequested: boolean): boolean {
  const modalId = useId();
  const isBlocked = useModalQueueStore(
    ({ modalIds }) => isRequested && modalIds.length > 0 && modalIds[0] !== modalId,
  );
  const wasRecentlyBlocked = useDebouncedValue(isBlocked, MODAL_DISMISS_DELAY_MS);

  useEffect(() => {
    if (!isRequested) return;
    useModalQueueStore.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
    return () =>
      useModalQueueStore.setState(({ modalIds }) => ({
        modalIds: modalIds.filter((queuedId) => queuedId !== modalId),
      }));
  }, [isRequested, modalId]);

  return !isBlocked && !wasRecentlyBlocked;
}
