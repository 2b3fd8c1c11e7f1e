import type { QueryClient } from '@tanstack/react-query';

import type { Profile, ProfileSummary } from './generated';
import { updateCachedPages } from './pagination';

export type FollowListKind = 'followers' | 'following';

export const profileKeys = {
  all: ['profiles'],
  details: ['profiles', 'detail'],
  detail: (userId: string) => ['profiles', 'detail', userId],
  lists: ['profiles', 'list'],
  followList: (userId: string, kind: FollowListKind) => ['profiles', 'list', kind, userId],
  search: (text: string) => ['profiles', 'list', 'search', text],
  suggestions: ['profiles', 'list', 'suggestions'],
};

/** Writes `isFollowing` to every cached copy of the user. A repeated call changes nothing. */
export function setCachedFollowing(
  queryClient: QueryClient,
  userId: string,
  isFollowing: boolean,
): void {
  updateCachedPages<ProfileSummary>(queryClient, profileKeys.lists, (users) =>
    users.map((user) => (user.id === userId ? { ...user, isFollowing } : user)),
  );
  queryClient.setQueryData<Profile | null>(profileKeys.detail(userId), (profile) =>
    profile && profile.isFollowing !== isFollowing
      ? { ...profile, isFollowing, followerCount: profile.followerCount + (isFollowing ? 1 : -1) }
      : profile,
  );
}

export function adjustCachedFollowingCount(
  queryClient: QueryClient,
  userId: string,
  delta: number,
): void {
  queryClient.setQueryData<Profile | null>(
    profileKeys.detail(userId),
    (profile) => profile && { ...profile, followingCount: profile.followingCount + delta },
  );
}

export function removeCachedProfile(queryClient: QueryClient, userId: string): void {
  updateCachedPages<ProfileSummary>(queryClient, profileKeys.lists, (users) =>
    users.filter((user) => user.id !== userId),
  );
  queryClient.setQueryData(profileKeys.detail(userId), null);
}
