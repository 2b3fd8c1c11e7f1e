import { useQuery } from '@tanstack/react-query';

import { useToday } from '@/hooks/useToday';

import { getPlans, getUsage, type Usage } from './generated';

/** Invalidate this key after a request that uses quota or changes the plan. */
export const usageQueryKey = ['usage'];

export function useUsageQuery() {
  // Quotas reset at local midnight, so the counts of an earlier day must not be shown.
  const today = useToday();
  return useQuery({
    queryKey: [...usageQueryKey, today],
    queryFn: ({ signal }) => getUsage({ signal }),
  });
}

export function usePlansQuery() {
  return useQuery({ queryKey: ['plans'], queryFn: ({ signal }) => getPlans({ signal }) });
}

export function getRemainingCount({ usedCount, dailyLimit }: Usage['analyses']): number {
  // usedCount can exceed dailyLimit on the day that Premium lapses.
  return Math.max(dailyLimit - usedCount, 0);
}
