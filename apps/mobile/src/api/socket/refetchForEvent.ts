import type { QueryClient } from '@tanstack/react-query';

import { reloadComments } from '../comments';
import { notificationKeys } from '../notifications';
import { postKeys } from '../postCache';
import { reloadCachedPost } from '../posts';
import { profileKeys } from '../profileCache';
import type { SocketEvent } from './events';

/**
 * Events carry identifiers only; the data always comes from the HTTP API. The server replays
 * nothing, so each `ready` event reloads what may have changed before it.
 */
export function refetchForEvent(
  queryClient: QueryClient,
  userId: string,
  event: SocketEvent,
): void {
  function invalidateQueries(queryKey: string[]) {
    void queryClient.invalidateQueries({ queryKey });
  }

  switch (event.type) {
    case 'connection.ready':
      invalidateQueries(notificationKeys.all);
      invalidateQueries(profileKeys.detail(userId));
      break;
    case 'subscription.ready':
      invalidateQueries(postKeys.comments(event.postId));
      invalidateQueries(postKeys.detail(event.postId));
      break;
    case 'comment.created':
      void reloadComments(queryClient, event.postId);
      break;
    case 'notification.created':
      invalidateQueries(notificationKeys.all);
      if (event.notificationType === 'follow') {
        invalidateQueries(profileKeys.details);
        invalidateQueries(profileKeys.followList(userId, 'followers'));
      } else if (event.notificationType === 'save' || event.notificationType === 'want') {
        void reloadCachedPost(queryClient, event.refId);
      }
      break;
  }
}
