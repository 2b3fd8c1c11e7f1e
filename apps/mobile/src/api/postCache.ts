import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Comment, ListUserPostsReaction, Post } from './generated';
import { flattenPages, type Page, updateCachedPages } from './pagination';

export type ReactionKind = ListUserPostsReaction;
export type UserPostList = 'posts' | ReactionKind;

export const postKeys = {
  all: ['posts'],
  lists: ['posts', 'list'],
  feed: ['posts', 'list', 'feed'],
  userList: (userId: string, list: UserPostList) => ['posts', 'list', 'user', userId, list],
  search: (text: string) => ['posts', 'list', 'search', text],
  details: ['posts', 'detail'],
  detail: (postId: string) => ['posts', 'detail', postId],
  commentLists: ['posts', 'comments'],
  comments: (postId: string) => ['posts', 'comments', postId],
  mealPost: (mealId: string) => ['posts', 'meal', mealId],
};

export function findListedPost(queryClient: QueryClient, postId: string): Post | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Post>>>({ queryKey: postKeys.lists })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find((post) => post.id === postId);
}

/** Updates every cached copy of a post. Other posts keep their identity and do not render again. */
export function updateCachedPost(
  queryClient: QueryClient,
  postId: string,
  updatePost: (post: Post) => Post,
): void {
  updateCachedPages<Post>(queryClient, postKeys.lists, (posts) =>
    posts.map((post) => (post.id === postId ? updatePost(post) : post)),
  );
  queryClient.setQueryData<Post | null>(
    postKeys.detail(postId),
    (post) => post && updatePost(post),
  );
}

export function removeCachedPosts(
  queryClient: QueryClient,
  isRemoved: (post: Post) => boolean,
): void {
  updateCachedPages<Post>(queryClient, postKeys.lists, (posts) =>
    posts.filter((post) => !isRemoved(post)),
  );
  queryClient.setQueriesData<Post | null>({ queryKey: postKeys.details }, (post) =>
    post && isRemoved(post) ? null : post,
  );
}

/** Removes the posts and comments of a user from every cached query. */
export function removeUserContent(queryClient: QueryClient, userId: string): void {
  removeCachedPosts(queryClient, (post) => post.userId === userId);
  updateCachedPages<Comment>(queryClient, postKeys.commentLists, (comments) =>
    comments.filter((comment) => comment.userId !== userId),
  );
}
