import {
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import { type Comment, createComment, deleteComment, listComments } from './generated';
import { sendOptimisticUpdate } from './optimisticUpdate';
import { cursorPagination, updateCachedPages } from './pagination';
import { postKeys } from './postCache';
import { reloadCachedPost } from './posts';

/** Pages are newest first, so that a new comment is always on the first page. */
export function useCommentsQuery(postId: string) {
  return useInfiniteQuery({
    queryKey: postKeys.comments(postId),
    queryFn: ({ pageParam, signal }) => listComments(postId, { cursor: pageParam }, { signal }),
    ...cursorPagination,
    staleTime: 0,
  });
}

/** Reloads the comments of a post, and their count on each of its cards. */
export async function reloadComments(queryClient: QueryClient, postId: string): Promise<void> {
  const queryKey = postKeys.comments(postId);
  // invalidateQueries does not restart a first load, which may predate the change.
  await queryClient.cancelQueries({ queryKey });
  await Promise.all([
    queryClient.invalidateQueries({ queryKey }),
    reloadCachedPost(queryClient, postId),
  ]);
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
    onSettled: () => void reloadComments(queryClient, postId),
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
    onSettled: () => void reloadComments(queryClient, postId),
  });
}
