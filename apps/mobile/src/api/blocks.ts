import {
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import {
  blockUser,
  listBlockedUsers,
  type Notification,
  unblockUser,
  type UserSummary,
} from './generated';
import { notificationKeys } from './notifications';
import { sendOptimisticUpdate } from './optimisticUpdate';
import { cursorPagination } from './pagination';
import { postKeys, removeUserContent, updateCachedPages } from './postCache';
import { profileKeys, removeCachedProfile } from './profileCache';

const blockedUsersQueryKey = ['blockedUsers'];
const socialQueryKeys = [blockedUsersQueryKey, notificationKeys.all, postKeys.all, profileKeys.all];

export function invalidateSocialQueries(queryClient: QueryClient): void {
  socialQueryKeys.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
}

function removeCachedUser(queryClient: QueryClient, userId: string): void {
  removeUserContent(queryClient, userId);
  removeCachedProfile(queryClient, userId);
  updateCachedPages<Notification>(queryClient, notificationKeys.inbox, (notifications) =>
    notifications.filter((notification) => notification.actor?.id !== userId),
  );
}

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
    onSuccess: (_, userId) => {
      void queryClient.resetQueries({ queryKey: profileKeys.detail(userId) });
      invalidateSocialQueries(queryClient);
    },
  });
}
