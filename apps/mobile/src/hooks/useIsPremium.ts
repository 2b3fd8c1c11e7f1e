import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { currentUserQueryKey, useCurrentUser } from '@/api/account';

const EXPIRY_CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, EXPIRY_CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Unlike the stored `plan`, this turns false when `premiumUntil` passes, also offline. */
export function useIsPremium(): boolean {
  const queryClient = useQueryClient();
  const { plan, premiumUntil } = useCurrentUser();
  const hasExpired = useSyncExternalStore(
    subscribeToClock,
    () => premiumUntil !== null && Date.parse(premiumUntil) <= Date.now(),
  );

  useEffect(() => {
    // The store may have renewed the subscription.
    if (plan === 'premium' && hasExpired) {
      void queryClient.invalidateQueries({ queryKey: currentUserQueryKey });
    }
  }, [hasExpired, plan, queryClient]);

  return plan === 'premium' && !hasExpired;
}
