import { act, waitFor } from '@testing-library/react-native';

import { mockList, mockNoContent, mockPendingResponse, renderHookWithProviders } from '@/testing';
import { createTestNotification, createTestProfile } from '@/testing/peopleFixtures';

import { useBlockUser } from './blocks';
import { useCommentsQuery } from './comments';
import { useInboxQuery } from './notifications';
import { useFeedQuery } from './posts';
import { useUserSearchQuery } from './profiles';

const content = { id: 'content-id', userId: 'mina-id', author: createTestProfile() };

test.each([
  { path: '/feed', item: content, useListQuery: useFeedQuery },
  { path: '/posts/1/comments', item: content, useListQuery: () => useCommentsQuery('1') },
  { path: '/notifications', item: createTestNotification(), useListQuery: useInboxQuery },
  { path: '/users', item: createTestProfile(), useListQuery: () => useUserSearchQuery('mina') },
])(
  'a block clears the user from $path before any refetch',
  async ({ path, item, useListQuery }) => {
    mockList(path, [item]);
    mockNoContent('/users/mina-id/block');
    const { result } = await renderHookWithProviders(() => ({
      blockUser: useBlockUser(),
      items: useListQuery().data?.pages[0]?.results,
    }));
    await waitFor(() => expect(result.current.items).toHaveLength(1));
    mockPendingResponse(path);

    await act(() => result.current.blockUser.mutateAsync('mina-id'));

    await waitFor(() => expect(result.current.items).toEqual([]));
  },
);
