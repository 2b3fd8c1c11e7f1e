import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useCurrentUser } from '@/api/account';
import { getApiUrl } from '@/api/client';
import { EventSocket } from '@/api/socket/EventSocket';
import { refetchForEvent } from '@/api/socket/refetchForEvent';
import { usePostSubscriptionStore } from '@/state/postSubscriptionStore';
import { expireSession, useSessionStore } from '@/state/sessionStore';

import { useIsOnline } from './useIsOnline';

function subscribeToAppState(listener: () => void) {
  return focusManager.subscribe(listener);
}

/** Keeps one socket open while the app is online and in the foreground. */
export function useEventSocket(): void {
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;
  const token = useSessionStore((state) => state.session?.token);
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(subscribeToAppState, () => focusManager.isFocused());

  useEffect(() => {
    if (!token || !isOnline || !isInForeground) return;

    const socket = new EventSocket({
      url: `${getApiUrl().replace(/^http/, 'ws')}/ws`,
      token,
      onEvent: (event) => refetchForEvent(queryClient, userId, event),
      onUnauthenticated: () => expireSession(token),
    });
    socket.setSubscribedPost(usePostSubscriptionStore.getState().postId);
    const unsubscribe = usePostSubscriptionStore.subscribe(({ postId }) =>
      socket.setSubscribedPost(postId),
    );
    socket.open();

    return () => {
      unsubscribe();
      socket.close();
    };
  }, [isInForeground, isOnline, queryClient, token, userId]);
}
