import { type QueryClient, useQuery } from '@tanstack/react-query';

import { useToday } from '@/hooks/useToday';

import { getPlans, getUsage, type Usage } from './generated';

export const usageQueryKey = ['usage'];

/** Call it after a request that uses quota or changes the plan. */
export async function refreshUsage(queryClient: QueryClient): Promise<void> {
  // Invalidation alone reuses a first load that is still in flight, which has the earlier count.
  await queryClient.cancelQueries({ queryKey: usageQueryKey });
  await queryClient.invalidateQueries({ queryKey: usageQueryKey });
}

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
