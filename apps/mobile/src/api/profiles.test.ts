import { act, waitFor } from '@testing-library/react-native';

import { mockError, mockJson, mockList, renderHookWithProviders } from '@/testing';
import { createTestProfile } from '@/testing/peopleFixtures';
import { createTestPost } from '@/testing/postFixtures';

import { useFeedQuery } from './posts';
import { useProfileQuery } from './profiles';

test("a profile that is no longer visible removes its user's posts from the feed", async () => {
  mockList('/feed', [createTestPost()]);
  mockJson('/users/mina-id', createTestProfile());
  const { result } = await renderHookWithProviders(() => ({
    refetchProfile: useProfileQuery('mina-id').refetch,
    posts: useFeedQuery().data?.pages[0]?.results,
  }));
  await waitFor(() => expect(result.current.posts).toHaveLength(1));
  mockError('/users/mina-id', 404, 'not_found');

  await act(() => result.current.refetchProfile());

  await waitFor(() => expect(result.current.posts).toEqual([]));
});
