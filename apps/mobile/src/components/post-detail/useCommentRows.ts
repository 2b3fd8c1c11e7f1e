import type { InfiniteData } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useCurrentUser } from '@/api/account';
import type { Comment, CurrentUser } from '@/api/generated';
import { flattenPages, type Page } from '@/api/pagination';

export const PENDING_COMMENT_ID = 'pending';

function createPendingComment(postId: string, user: CurrentUser, body: string): Comment {
  return {
    id: PENDING_COMMENT_ID,
    postId,
    userId: user.id,
    author: { ...user, handle: user.handle ?? '' },
    body,
    status: 'visible',
    createdAt: new Date().toISOString(),
  };
}

/** Returns the loaded comments, oldest first, followed by the comment that is being sent. */
export function useCommentRows(
  postId: string,
  pages: InfiniteData<Page<Comment>> | undefined,
  pendingBody: string | null,
): Comment[] {
  const user = useCurrentUser();

  return useMemo(() => {
    const comments = pages ? flattenPages(pages).reverse() : [];
    const lastComment = comments.at(-1);
    // The socket event can load the comment before its own response arrives.
    const isListed = lastComment?.userId === user.id && lastComment.body === pendingBody;
    return pendingBody === null || isListed
      ? comments
      : [...comments, createPendingComment(postId, user, pendingBody)];
  }, [pages, pendingBody, postId, user]);
}
