import type { InfiniteData } from '@tanstack/react-query';

export interface Page<Item> {
  results: Item[];
  nextCursor: string | null;
}

interface CursorPagination {
  initialPageParam: string | undefined;
  getNextPageParam: (lastPage: { nextCursor: string | null }) => string | undefined;
}

/** The `useInfiniteQuery` options of every list route. `pageParam` is the request's `cursor`. */
export const cursorPagination: CursorPagination = {
  initialPageParam: undefined,
  getNextPageParam: (lastPage) => lastPage.nextCursor ?? undefined,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.results);
}
