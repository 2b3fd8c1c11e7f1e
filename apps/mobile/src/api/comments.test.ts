import { act, waitFor } from '@testing-library/react-native';
import { http } from 'msw';

import {
  API_URL,
  mockJson,
  mockList,
  mockNoContent,
  mockServer,
  renderHookWithProviders,
} from '@/testing';
import { createTestComment, createTestPost } from '@/testing/postFixtures';

import { reloadComments, useCommentsQuery, useDeleteComment } from './comments';
import { useFeedQuery } from './posts';

beforeEach(() => mockJson('/posts/post-1', createTestPost()));

test("a deletion updates the card's count although the post's screen is closed", async () => {
  mockList('/feed', [createTestPost({ counts: { comments: 1, saves: 0, wants: 0 } })]);
  mockNoContent('/comments/comment-1');
  const { result } = await renderHookWithProviders(() => ({
    deleteComment: useDeleteComment('post-1'),
    commentCount: useFeedQuery().data?.pages[0]?.results[0]?.counts.comments,
  }));
  await waitFor(() => expect(result.current.commentCount).toBe(1));

  await act(() => result.current.deleteComment.mutateAsync('comment-1'));

  await waitFor(() => expect(result.current.commentCount).toBe(0));
});

test('reloadComments restarts a first load that is in flight', async () => {
  const handleFirstRequest = jest.fn(() => new Promise<never>(() => {}));
  mockServer.use(http.get(`${API_URL}/posts/post-1/comments`, handleFirstRequest));
  const { result, queryClient } = await renderHookWithProviders(
    () => useCommentsQuery('post-1').data?.pages[0]?.results,
  );
  await waitFor(() => expect(handleFirstRequest).toHaveBeenCalled());
  mockList('/posts/post-1/comments', [createTestComment()]);

  await act(() => reloadComments(queryClient, 'post-1'));

  await waitFor(() => expect(result.current).toHaveLength(1));
});
