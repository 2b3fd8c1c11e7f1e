import { getRemainingCount, useUsageQuery } from '@/api/usage';

/** Returns undefined while today's usage is unknown. */
export function useRemainingAnalysisCount(): number | undefined {
  const { data: usage } = useUsageQuery();
  return usage && getRemainingCount(usage.analyses);
}
