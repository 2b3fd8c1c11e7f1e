import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getUnreadCount,
  listNotifications,
  markNotificationsRead,
  type Notification,
} from './generated';
import { cursorPagination, updateCachedPages } from './pagination';

export const notificationKeys = {
  all: ['notifications'],
  inbox: ['notifications', 'inbox'],
  unreadCount: ['notifications', 'unreadCount'],
};

export function useInboxQuery() {
  return useInfiniteQuery({
    queryKey: notificationKeys.inbox,
    queryFn: ({ pageParam, signal }) => listNotifications({ cursor: pageParam }, { signal }),
    ...cursorPagination,
    staleTime: 0,
  });
}

export function useUnreadCountQuery() {
  return useQuery({
    queryKey: notificationKeys.unreadCount,
    queryFn: ({ signal }) => getUnreadCount({ signal }),
  });
}

/** The mutation takes the `createdAt` of the newest notification to mark. */
export function useMarkNotificationsRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (createdUntil: string) => markNotificationsRead({ createdUntil }),
    onSuccess: (_, createdUntil) => {
      updateCachedPages<Notification>(queryClient, notificationKeys.inbox, (notifications) =>
        notifications.map((notification) =>
          Date.parse(notification.createdAt) <= Date.parse(createdUntil)
            ? { ...notification, read: true }
            : notification,
        ),
      );
      void queryClient.invalidateQueries({ queryKey: notificationKeys.unreadCount });
    },
  });
}
