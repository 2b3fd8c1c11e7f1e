import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { currentUserQueryKey, useCurrentUser } from '@/api/account';

import { useClockValue } from './useClockValue';

/** Unlike the stored `plan`, this turns false when `premiumUntil` passes, also offline. */
export function useIsPremium(): boolean {
  const queryClient = useQueryClient();
  const { plan, premiumUntil } = useCurrentUser();
  const hasExpired = useClockValue(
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
