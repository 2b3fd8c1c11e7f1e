import { act, waitFor } from '@testing-library/react-native';

import {
  mockJson,
  mockList,
  mockNoContent,
  mockPendingResponse,
  renderHookWithProviders,
  setOnline,
} from '@/testing';
import { createTestNotification, createTestProfile } from '@/testing/peopleFixtures';
import { createTestPost } from '@/testing/postFixtures';

import { useInboxQuery } from './notifications';
import { postKeys } from './postCache';
import { useDeletePost, useFeedQuery, usePostQuery, useRefreshFeed } from './posts';
import { useProfileQuery } from './profiles';

test("deleting a post reloads the author's post count", async () => {
  mockJson('/users/author-id', createTestProfile({ postCount: 3 }));
  mockNoContent('/posts/post-1');
  const { result } = await renderHookWithProviders(() => ({
    deletePost: useDeletePost(),
    postCount: useProfileQuery('author-id').data?.postCount,
  }));
  await waitFor(() => expect(result.current.postCount).toBe(3));
  mockJson('/users/author-id', createTestProfile({ postCount: 2 }));

  await act(() => result.current.deletePost.mutateAsync('post-1'));

  await waitFor(() => expect(result.current.postCount).toBe(2));
});

test('deleting a post reloads the inbox', async () => {
  mockList('/notifications', [createTestNotification({ type: 'save', refId: 'post-1' })]);
  mockNoContent('/posts/post-1');
  const { result } = await renderHookWithProviders(() => ({
    deletePost: useDeletePost(),
    notifications: useInboxQuery().data?.pages[0]?.results,
  }));
  await waitFor(() => expect(result.current.notifications).toHaveLength(1));
  mockList('/notifications', []);

  await act(() => result.current.deletePost.mutateAsync('post-1'));

  await waitFor(() => expect(result.current.notifications).toEqual([]));
});

test('the detail of a post leaves the cache with its screen', async () => {
  mockJson('/posts/post-1', createTestPost());
  const { result, queryClient, unmountAsync } = await renderHookWithProviders(
    () => usePostQuery('post-1').data,
  );
  await waitFor(() => expect(result.current).toBeDefined());

  await unmountAsync();

  await waitFor(() => expect(queryClient.getQueryData(postKeys.detail('post-1'))).toBeUndefined());
});

describe('a feed with two loaded pages', () => {
  async function renderFeed() {
    mockJson('/feed', { results: [createTestPost()], nextCursor: 'next-page' });
    const { result, queryClient } = await renderHookWithProviders(() => {
      const { data, fetchNextPage } = useFeedQuery();
      return { pageCount: data?.pages.length, fetchNextPage, refreshFeed: useRefreshFeed() };
    });
    await waitFor(() => expect(result.current.pageCount).toBe(1));
    await act(() => result.current.fetchNextPage());
    await waitFor(() => expect(result.current.pageCount).toBe(2));
    return { result, queryClient };
  }

  test('is reduced to its first page by a refresh', async () => {
    const { result } = await renderFeed();

    await act(result.current.refreshFeed);

    await waitFor(() => expect(result.current.pageCount).toBe(1));
  });

  test('keeps both pages after a refresh while offline', async () => {
    const { result, queryClient } = await renderFeed();
    setOnline(false);

    await act(result.current.refreshFeed);

    expect(queryClient.getQueryData(postKeys.feed)).toHaveProperty('pages.length', 2);
  });

  test('is not reloaded when the connection returns', async () => {
    const { queryClient } = await renderFeed();
    mockPendingResponse('/feed');
    setOnline(false);

    await act(async () => setOnline(true));

    expect(queryClient.isFetching()).toBe(0);
  });
});
