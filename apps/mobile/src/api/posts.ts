import {
  type InfiniteData,
  keepPreviousData,
  onlineManager,
  type QueryClient,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { hasErrorCode } from './errors';
import {
  deletePost,
  getFeed,
  getMealPost,
  getPost,
  listUserPosts,
  type PostInput,
  publishPost,
  searchPosts,
} from './generated';
import { sendOptimisticUpdate } from './optimisticUpdate';
import { cursorPagination } from './pagination';
import {
  findListedPost,
  postKeys,
  removeCachedPosts,
  updateCachedPost,
  type UserPostList,
} from './postCache';
import { invalidateSocialQueries } from './socialCache';
import { usageQueryKey } from './usage';

function hasAtMostOnePage({ state }: { state: { data?: InfiniteData<unknown> } }): boolean {
  return (state.data?.pages.length ?? 0) <= 1;
}

export function useFeedQuery() {
  return useInfiniteQuery({
    queryKey: postKeys.feed,
    queryFn: ({ pageParam, signal }) => getFeed({ cursor: pageParam }, { signal }),
    ...cursorPagination,
    staleTime: 0,
    // New posts would shift the reading position of a user who has scrolled past the first page.
    refetchOnWindowFocus: hasAtMostOnePage,
    refetchOnReconnect: hasAtMostOnePage,
    meta: { persistence: 'priority' },
  });
}

/** Returns a function that reloads the first page only; `refetch` requests every loaded page. */
export function useRefreshFeed() {
  const queryClient = useQueryClient();

  return async () => {
    // Offline, the discarded pages could not be loaded again.
    if (!onlineManager.isOnline()) return;

    queryClient.setQueryData<InfiniteData<unknown>>(
      postKeys.feed,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    );
    await queryClient.invalidateQueries({ queryKey: postKeys.feed });
  };
}

export function useUserPostsQuery(userId: string, list: UserPostList) {
  const reaction = list === 'posts' ? undefined : list;
  return useInfiniteQuery({
    queryKey: postKeys.userList(userId, list),
    queryFn: ({ pageParam, signal }) =>
      listUserPosts(userId, { reaction, cursor: pageParam }, { signal }),
    ...cursorPagination,
    staleTime: 0,
  });
}

export function usePostSearchQuery(text: string) {
  return useInfiniteQuery({
    queryKey: postKeys.search(text),
    queryFn: ({ pageParam, signal }) =>
      searchPosts({ search: text, cursor: pageParam }, { signal }),
    ...cursorPagination,
    placeholderData: keepPreviousData,
    staleTime: 0,
    meta: { persistence: 'never' },
  });
}

/** Loads a post and brings its copies in the cached lists up to date. */
async function loadPost(queryClient: QueryClient, postId: string, signal: AbortSignal) {
  try {
    const post = await getPost(postId, { signal });
    updateCachedPost(queryClient, postId, () => post);
    return post;
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
    removeCachedPosts(queryClient, (post) => post.id === postId);
    return null;
  }
}

function getPostQueryOptions(postId: string) {
  return queryOptions({
    queryKey: postKeys.detail(postId),
    queryFn: ({ client, signal }) => loadPost(client, postId, signal),
    staleTime: 0,
    // A retained detail would take precedence over a newer card, and outlive the user's access.
    gcTime: 0,
    meta: { persistence: 'never' },
  });
}

/** Reloads a post, and with it the post's cards, even when no screen shows its detail. */
export async function reloadCachedPost(queryClient: QueryClient, postId: string): Promise<void> {
  const options = getPostQueryOptions(postId);
  // A request that is in flight may predate the change.
  await queryClient.cancelQueries({ queryKey: options.queryKey });
  await queryClient.prefetchQuery(options);
}

/** `data` is null when the post is deleted or the user may not see it. */
export function usePostQuery(postId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    ...getPostQueryOptions(postId),
    initialData: () => findListedPost(queryClient, postId),
  });
}

/** `data.postId` is null while the meal has no post. */
export function useMealPostQuery(mealId: string) {
  return useQuery({
    queryKey: postKeys.mealPost(mealId),
    queryFn: ({ signal }) => getMealPost(mealId, { signal }),
  });
}

export function usePublishPost() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: PostInput) => publishPost(input),
    onSuccess: (post) => {
      queryClient.setQueryData(postKeys.detail(post.id), post);
      invalidateSocialQueries(queryClient);
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: usageQueryKey }),
  });
}

export function useDeletePost() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (postId: string) =>
      sendOptimisticUpdate(queryClient, {
        queryKeys: [postKeys.all],
        updateCache: () => removeCachedPosts(queryClient, (post) => post.id === postId),
        sendRequest: () => deletePost(postId),
      }),
    onSettled: () => invalidateSocialQueries(queryClient),
  });
}
