import { type QueryClient, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/services';

import { currentUserQueryKey } from './account';
import { usageQueryKey } from './usage';

export type BillingAction = 'purchase' | 'restore';

async function refreshPlan(queryClient: QueryClient): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: currentUserQueryKey }),
    queryClient.invalidateQueries({ queryKey: usageQueryKey }),
  ]);
}

export function useStorePlanQuery() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['storePlan'],
    queryFn: () => billing.getPlan(),
    // The price depends on the store account, so each visit to the Paywall asks for it again.
    gcTime: 0,
    meta: { persistence: 'never' },
  });
}

/** Buys or restores Premium. It stays pending until the plan and the quotas have been reloaded. */
export function useBillingMutation() {
  const queryClient = useQueryClient();
  const { billing } = useServices();
  return useMutation({
    mutationFn: (action: BillingAction) =>
      action === 'purchase' ? billing.purchaseMonthly() : billing.restore(),
    onSuccess: async (result) => {
      // The server may have granted an unconfirmed purchase before its response was lost.
      if (result === 'success' || result === 'unconfirmed') {
        await refreshPlan(queryClient);
      }
    },
  });
}

/** Reloads the plan and the quotas after a renewal, an approval or a late delivery. */
export function useBillingEvents(): void {
  const queryClient = useQueryClient();
  const { billing } = useServices();

  useEffect(() => billing.onChange(() => void refreshPlan(queryClient)), [billing, queryClient]);
}
