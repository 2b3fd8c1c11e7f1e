import type { QueryClient } from '@tanstack/react-query';

import type { Notification } from './generated';
import { notificationKeys } from './notifications';
import { updateCachedPages } from './pagination';
import { postKeys, removeUserContent } from './postCache';
import { profileKeys, removeCachedProfile } from './profileCache';

export const blockedUsersQueryKey = ['blockedUsers'];

/** Every query that holds a copy or a count of posts, comments or users. */
export const socialQueryKeys = [
  blockedUsersQueryKey,
  notificationKeys.all,
  postKeys.all,
  profileKeys.all,
];

export function invalidateSocialQueries(queryClient: QueryClient): void {
  socialQueryKeys.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
}

/** Removes a user who is blocked, hidden or deleted, with their content and notifications. */
export function removeCachedUser(queryClient: QueryClient, userId: string): void {
  removeUserContent(queryClient, userId);
  removeCachedProfile(queryClient, userId);
  updateCachedPages<Notification>(queryClient, notificationKeys.inbox, (notifications) =>
    notifications.filter((notification) => notification.actor?.id !== userId),
  );
}
