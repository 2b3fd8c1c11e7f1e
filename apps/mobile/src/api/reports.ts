import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { DateRange } from '@/utils/calendar';

import { currentUserQueryKey } from './account';
import { hasErrorCode } from './errors';
import { getReportDetails, getReportSummary } from './generated';

export const reportKeys = {
  all: ['reports'],
  summaries: ['reports', 'summary'],
  details: ['reports', 'details'],
};

export function isPremiumRequiredError(error: unknown): boolean {
  return hasErrorCode(error, 'premium_required');
}

export function useReportSummaryQuery({ startDate, endDate }: DateRange) {
  return useQuery({
    queryKey: [...reportKeys.summaries, startDate, endDate],
    queryFn: ({ signal }) => getReportSummary({ startDate, endDate }, { signal }),
  });
}

export function useReportDetailsQuery({ startDate, endDate }: DateRange) {
  return useQuery({
    queryKey: [...reportKeys.details, startDate, endDate],
    queryFn: async ({ client, signal }) => {
      try {
        return await getReportDetails({ startDate, endDate }, { signal });
      } catch (error) {
        if (isPremiumRequiredError(error)) {
          void client.invalidateQueries({ queryKey: currentUserQueryKey });
        }
        throw error;
      }
    },
  });
}

/** Returns a function that reloads the visible reports, and the plan that unlocks them. */
export function useRefreshReports(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: reportKeys.all }),
      queryClient.invalidateQueries({ queryKey: currentUserQueryKey }),
    ]);
}
