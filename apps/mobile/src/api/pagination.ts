import type { InfiniteData } from '@tanstack/react-query';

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
