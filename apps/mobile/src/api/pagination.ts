import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

export interface Page<Item> {
  results: Item[];
  nextCursor: string | null;
}

// Generic, so that useInfiniteQuery infers the page type from queryFn and not from this parameter.
function getNextCursor<LastPage extends Page<unknown>>(lastPage: LastPage): string | undefined {
  return lastPage.nextCursor ?? undefined;
}

/** The `useInfiniteQuery` options of every list route. `pageParam` is the request's `cursor`. */
export const cursorPagination = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: getNextCursor,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.results);
}

export function hasResults(data: InfiniteData<Page<unknown>> | undefined): boolean {
  return data?.pages.some((page) => page.results.length > 0) ?? false;
}

/** Replaces the results of each page of every infinite query under `queryKey`. */
export function updateCachedPages<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateResults: (results: Item[], pageIndex: number) => Item[],
): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, pageIndex) => ({
          ...page,
          results: updateResults(page.results, pageIndex),
        })),
      },
  );
}
