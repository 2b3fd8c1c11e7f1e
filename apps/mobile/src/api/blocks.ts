import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import { blockUser, listBlockedUsers, unblockUser, type UserSummary } from './generated';
import { sendOptimisticUpdate } from './optimisticUpdate';
import { cursorPagination, updateCachedPages } from './pagination';
import { profileKeys } from './profileCache';
import {
  blockedUsersQueryKey,
  invalidateSocialQueries,
  removeCachedUser,
  socialQueryKeys,
} from './socialCache';

export function useBlockedUsersQuery() {
  return useInfiniteQuery({
    queryKey: blockedUsersQueryKey,
    queryFn: ({ pageParam, signal }) => listBlockedUsers({ cursor: pageParam }, { signal }),
    ...cursorPagination,
  });
}

export function useBlockUser() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId: string) =>
      sendOptimisticUpdate(queryClient, {
        queryKeys: socialQueryKeys,
        updateCache: () => removeCachedUser(queryClient, userId),
        sendRequest: () => blockUser(userId),
      }),
    onSettled: () => invalidateSocialQueries(queryClient),
  });
}

export function useUnblockUser() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId: string) =>
      sendOptimisticUpdate(queryClient, {
        queryKeys: [blockedUsersQueryKey],
        updateCache: () =>
          updateCachedPages<UserSummary>(queryClient, blockedUsersQueryKey, (users) =>
            users.filter((user) => user.id !== userId),
          ),
        sendRequest: () => unblockUser(userId),
      }),
    onSuccess: (_, userId) =>
      void queryClient.resetQueries({ queryKey: profileKeys.detail(userId) }),
    // Also after a failure: its rollback restores users who were unblocked meanwhile.
    onSettled: () => invalidateSocialQueries(queryClient),
  });
}
