import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import {
  type ContentReport,
  type ContentReportInput,
  createContentReport,
  dismissContentReport,
  hideReportTarget,
  listOpenContentReports,
} from './generated';
import { cursorPagination, updateCachedPages } from './pagination';
import { invalidateSocialQueries } from './socialCache';

export type ModerationAction = 'hide' | 'dismiss';

const moderationQueueQueryKey = ['openContentReports'];

/** Unlike the callbacks of `mutate`, `callbacks` are those of the latest render. */
export function useCreateContentReport(callbacks: {
  onSuccess: () => void;
  onError: (error: Error) => void;
}) {
  return useMutation({
    mutationFn: (report: ContentReportInput) => createContentReport(report),
    ...callbacks,
  });
}

export function useModerationQueueQuery() {
  return useInfiniteQuery({
    queryKey: moderationQueueQueryKey,
    queryFn: ({ pageParam, signal }) => listOpenContentReports({ cursor: pageParam }, { signal }),
    ...cursorPagination,
    staleTime: 0,
    meta: { persistence: 'never' },
  });
}

export function useCloseContentReport() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ report, action }: { report: ContentReport; action: ModerationAction }) =>
      action === 'hide' ? hideReportTarget(report.id) : dismissContentReport(report.id),
    onSuccess: (_, { report, action }) => {
      updateCachedPages<ContentReport>(queryClient, moderationQueueQueryKey, (reports) =>
        reports.filter(({ targetId }) => targetId !== report.targetId),
      );
      if (action === 'hide') invalidateSocialQueries(queryClient);
    },
    // Also after a failure: the target may be deleted, or closed by another moderator.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: moderationQueueQueryKey }),
  });
}
