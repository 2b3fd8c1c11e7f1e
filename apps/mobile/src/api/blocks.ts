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
import { cursorPagination } from './pagination';
import { postKeys, removeUserContent, updateCachedPages } from './postCache';
import { profileKeys, removeCachedProfile } from './profileCache';

const blockedUsersQueryKey = ['blockedUsers'];

export function invalidateSocialQueries(queryClient: QueryClient): void {
  const queryKeys = [blockedUsersQueryKey, notificationKeys.all, postKeys.all, profileKeys.all];
  queryKeys.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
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
    mutationFn: (userId: string) => blockUser(userId),
    onSuccess: (_, userId) => {
      removeUserContent(queryClient, userId);
      removeCachedProfile(queryClient, userId);
      updateCachedPages<Notification>(queryClient, notificationKeys.inbox, (notifications) =>
        notifications.filter((notification) => notification.actor?.id !== userId),
      );
      invalidateSocialQueries(queryClient);
    },
  });
}

export function useUnblockUser() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId: string) => unblockUser(userId),
    onSuccess: (_, userId) => {
      updateCachedPages<UserSummary>(queryClient, blockedUsersQueryKey, (users) =>
        users.filter((user) => user.id !== userId),
      );
      void queryClient.resetQueries({ queryKey: profileKeys.detail(userId) });
      invalidateSocialQueries(queryClient);
    },
  });
}
