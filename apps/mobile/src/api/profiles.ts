import {
  keepPreviousData,
  type QueryClient,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';

import { hasErrorCode } from './errors';
import {
  getProfile,
  listFollowers,
  listFollowing,
  listSuggestedUsers,
  searchUsers,
} from './generated';
import { cursorPagination } from './pagination';
import { type FollowListKind, profileKeys } from './profileCache';
import { removeCachedUser } from './socialCache';

async function loadProfile(queryClient: QueryClient, userId: string, signal: AbortSignal) {
  try {
    return await getProfile(userId, { signal });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
    removeCachedUser(queryClient, userId);
    return null;
  }
}

/** `data` is null when the account is deleted, hidden or blocked in either direction. */
export function useProfileQuery(userId: string) {
  return useQuery({
    queryKey: profileKeys.detail(userId),
    queryFn: ({ client, signal }) => loadProfile(client, userId, signal),
    staleTime: 0,
  });
}

export function useFollowListQuery(userId: string, kind: FollowListKind) {
  const listUsers = kind === 'followers' ? listFollowers : listFollowing;
  return useInfiniteQuery({
    queryKey: profileKeys.followList(userId, kind),
    queryFn: ({ pageParam, signal }) => listUsers(userId, { cursor: pageParam }, { signal }),
    ...cursorPagination,
    staleTime: 0,
  });
}

export type UserListQuery = ReturnType<typeof useFollowListQuery>;

// Suggestions and search have one page. They are infinite queries so that all lists under
// `profileKeys.lists` have the same shape.

export function useSuggestedUsersQuery() {
  return useInfiniteQuery({
    queryKey: profileKeys.suggestions,
    queryFn: ({ signal }) => listSuggestedUsers({ signal }),
    ...cursorPagination,
  });
}

export function useUserSearchQuery(text: string) {
  return useInfiniteQuery({
    queryKey: profileKeys.search(text),
    queryFn: ({ signal }) => searchUsers({ search: text }, { signal }),
    ...cursorPagination,
    placeholderData: keepPreviousData,
    staleTime: 0,
    meta: { persistence: 'never' },
  });
}
