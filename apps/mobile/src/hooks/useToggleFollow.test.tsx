import { act, waitFor } from '@testing-library/react-native';

import { postKeys } from '@/api/postCache';
import { profileKeys } from '@/api/profileCache';
import { useProfileQuery, useSuggestedUsersQuery } from '@/api/profiles';
import {
  createTestUser,
  mockError,
  mockJson,
  mockList,
  mockNoContent,
  mockPendingResponse,
  renderHookWithProviders,
} from '@/testing';
import { createTestProfile } from '@/testing/peopleFixtures';
import { createTestPost } from '@/testing/postFixtures';

import { useToggleFollow } from './useToggleFollow';

const currentUserId = createTestUser().id;
const INITIAL_STATE = { isListedAsFollowing: false, followerCount: 10, ownFollowingCount: 5 };
const FOLLOWING_STATE = { isListedAsFollowing: true, followerCount: 11, ownFollowingCount: 6 };

/** Loads three cached copies of a follow. No refetch completes, so only cache writes show. */
async function renderCachedCopies() {
  // A toggle whose request never completes would block the same user id in the next test.
  const profile = createTestProfile({ id: crypto.randomUUID() });
  mockJson('/users/:userId', profile);
  mockList('/me/suggested-users', [profile]);
  const { result, queryClient } = await renderHookWithProviders(() => ({
    toggleFollow: useToggleFollow(),
    state: {
      isListedAsFollowing: useSuggestedUsersQuery().data?.pages[0]?.results[0]?.isFollowing,
      followerCount: useProfileQuery(profile.id).data?.followerCount,
      ownFollowingCount: useProfileQuery(currentUserId).data?.followingCount,
    },
  }));
  await waitFor(() => expect(result.current.state).toEqual(INITIAL_STATE));
  mockPendingResponse('/users/:userId');
  return { profile, result, queryClient };
}

test('updates lists and both counts before the server responds', async () => {
  const { profile, result } = await renderCachedCopies();
  mockPendingResponse('/users/:userId/follow');

  void result.current.toggleFollow(profile);

  await waitFor(() => expect(result.current.state).toEqual(FOLLOWING_STATE));
});

test('counts a follow once when an outdated list arrives during the request', async () => {
  const { profile, result, queryClient } = await renderCachedCopies();
  mockPendingResponse('/users/:userId/follow');
  void result.current.toggleFollow(profile);

  await queryClient.refetchQueries({ queryKey: profileKeys.suggestions });

  await waitFor(() => expect(result.current.state).toEqual(FOLLOWING_STATE));
});

test('restores lists and both counts when the request fails', async () => {
  const { profile, result } = await renderCachedCopies();
  mockError('/users/:userId/follow', 500, 'server_error');

  await act(() => result.current.toggleFollow(profile));

  await waitFor(() => expect(result.current.state).toEqual(INITIAL_STATE));
});

test('sends only the final state of rapid taps', async () => {
  const { profile, result } = await renderCachedCopies();
  const requests = mockNoContent('/users/:userId/follow');

  await act(() =>
    Promise.all(
      [false, true, false].map((isFollowing) =>
        result.current.toggleFollow({ ...profile, isFollowing }),
      ),
    ),
  );

  expect(requests.map(({ method }) => method)).toEqual(['PUT']);
  await waitFor(() => expect(result.current.state).toEqual(FOLLOWING_STATE));
});

test("an unfollow removes the user's followers-only posts from the cache", async () => {
  const { profile, result, queryClient } = await renderCachedCopies();
  const publicPost = createTestPost({ author: profile });
  const followersPost = createTestPost({ author: profile, id: 'post-2', visibility: 'followers' });
  queryClient.setQueryData(postKeys.feed, { pages: [{ results: [publicPost, followersPost] }] });
  mockNoContent('/users/:userId/follow');

  await act(() => result.current.toggleFollow({ ...profile, isFollowing: true }));

  expect(queryClient.getQueryData(postKeys.feed)).toEqual({ pages: [{ results: [publicPost] }] });
});
