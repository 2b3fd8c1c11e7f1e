import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { useCurrentUser } from '@/api/account';
import type { RequestOptions } from '@/api/client';
import { getErrorMessage } from '@/api/errorMessages';
import { followUser, type ProfileSummary, unfollowUser } from '@/api/generated';
import { postKeys, removeCachedPosts } from '@/api/postCache';
import { adjustCachedFollowingCount, profileKeys, setCachedFollowing } from '@/api/profileCache';
import { useSerialToggle } from '@/api/useSerialToggle';
import { triggerHaptic } from '@/components/ui/haptics';
import { showErrorToast } from '@/components/ui/toasts';

/** Returns a function that follows or unfollows a user optimistically. */
export function useToggleFollow() {
  const queryClient = useQueryClient();
  const currentUserId = useCurrentUser().id;
  const setToggle = useSerialToggle();
  // The value of each follow that the current user's `followingCount` already includes.
  const countedValuesRef = useRef(new Map<string, boolean>());

  function applyFollowing(userId: string, isFollowing: boolean) {
    setCachedFollowing(queryClient, userId, isFollowing);
    if (countedValuesRef.current.get(userId) !== isFollowing) {
      countedValuesRef.current.set(userId, isFollowing);
      adjustCachedFollowingCount(queryClient, currentUserId, isFollowing ? 1 : -1);
    }
  }

  async function sendUnfollow(userId: string, options: RequestOptions) {
    await unfollowUser(userId, options);
    removeCachedPosts(
      queryClient,
      (post) => post.userId === userId && post.visibility === 'followers',
    );
  }

  function invalidateCountsAndPosts() {
    void queryClient.invalidateQueries({ queryKey: profileKeys.details });
    // A follow changes which posts are visible.
    void queryClient.invalidateQueries({ queryKey: postKeys.all });
  }

  return async function toggleFollow({ id, isFollowing }: ProfileSummary): Promise<void> {
    triggerHaptic('selection');
    countedValuesRef.current.set(id, isFollowing);
    await setToggle({
      key: `follow:${id}`,
      value: !isFollowing,
      applyValue: (value) => applyFollowing(id, value),
      sendValue: (value, options) => (value ? followUser(id, options) : sendUnfollow(id, options)),
      onError: (error) => showErrorToast(getErrorMessage(error)),
      onSettled: invalidateCountsAndPosts,
    });
  };
}
