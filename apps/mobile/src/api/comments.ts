import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import type { QueryClient } from '@tanstack/react-query';

import { type Comment, createComment, deleteComment, listComments } from './generated';
import { sendOptimisticUpdate } from './optimisticUpdate';
import { cursorPagination } from './pagination';
import { postKeys, updateCachedPages } from './postCache';

/** Pages are newest first, so that a new comment is always on the first page. */
export function useCommentsQuery(postId: string) {
  return useInfiniteQuery({
    queryKey: postKeys.comments(postId),
    queryFn: ({ pageParam, signal }) => listComments(postId, { cursor: pageParam }, { signal }),
    ...cursorPagination,
    staleTime: 0,
  });
}

function invalidateCommentsAndCount(queryClient: QueryClient, postId: string): void {
  void queryClient.invalidateQueries({ queryKey: postKeys.comments(postId) });
  void queryClient.invalidateQueries({ queryKey: postKeys.detail(postId) });
}

export function useCreateComment(postId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: string) => createComment(postId, { body }),
    onSuccess: (newComment) =>
      updateCachedPages<Comment>(queryClient, postKeys.comments(postId), (comments, pageIndex) => {
        // The socket event can load the comment before its own response arrives.
        const isListed = comments.some((comment) => comment.id === newComment.id);
        return pageIndex === 0 && !isListed ? [newComment, ...comments] : comments;
      }),
    onSettled: () => invalidateCommentsAndCount(queryClient, postId),
  });
}

export function useDeleteComment(postId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (commentId: string) =>
      sendOptimisticUpdate(queryClient, {
        queryKeys: [postKeys.comments(postId)],
        updateCache: () =>
          updateCachedPages<Comment>(queryClient, postKeys.comments(postId), (comments) =>
            comments.filter((comment) => comment.id !== commentId),
          ),
        sendRequest: () => deleteComment(commentId),
      }),
    onSettled: () => invalidateCommentsAndCount(queryClient, postId),
  });
}
