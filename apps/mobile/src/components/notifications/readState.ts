import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Notification } from '@/api/generated';
import { useMarkNotificationsRead } from '@/api/notifications';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Marks the loaded notifications as read while the screen has the focus. */
export function useMarkReadOnView(notifications: Notification[]): void {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { mutate: markRead } = useMarkNotificationsRead();
  const newestUnreadTime = notifications.find(({ read }) => !read)?.createdAt;

  useEffect(() => {
    if (isFocused && isOnline && newestUnreadTime) markRead(newestUnreadTime);
  }, [isFocused, isOnline, markRead, newestUnreadTime]);
}

/** Returns the notifications that were unread at any time since the screen opened. */
export function useNewNotificationIds(notifications: Notification[]): ReadonlySet<string> {
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());
  const addedIds = notifications.flatMap(({ id, read }) => (read || newIds.has(id) ? [] : id));

  if (addedIds.length > 0) setNewIds(new Set([...newIds, ...addedIds]));
  return newIds;
}
