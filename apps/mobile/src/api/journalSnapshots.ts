import {
  type InfiniteData,
  type QueryClient,
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { findItem } from '@/state/sync-queue/queueState';
import { useSyncQueueStore } from '@/state/sync-queue/syncQueueStore';
import type { Snapshot } from '@/state/sync-queue/types';
import type { DateRange } from '@/utils/calendar';

import { hasErrorCode } from './errors';
import type { Page } from './pagination';

/** The read routes of one kind of journal entry. */
export interface JournalResource<Entry> {
  queryKey: string[];
  listEntries(params: DateRange & { cursor?: string }, signal: AbortSignal): Promise<Page<Entry>>;
  getEntry(entryId: string, signal: AbortSignal): Promise<Entry>;
}

/** Adds to a response the queue's sequence from before the request. */
export async function fetchSnapshot<Body>(fetchBody: () => Promise<Body>) {
  const { sequence } = useSyncQueueStore.getState();
  return { ...(await fetchBody()), sequence };
}

async function fetchAllPages<Entry>(
  resource: JournalResource<Entry>,
  range: DateRange,
  signal: AbortSignal,
) {
  const results: Entry[] = [];
  let cursor: string | undefined;
  do {
    const page = await resource.listEntries({ ...range, cursor }, signal);
    results.push(...page.results);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return { results };
}

function combineMonthQueries<Entry>(queries: UseQueryResult<Snapshot<Entry>>[]) {
  return {
    snapshots: queries.map((query) => query.data),
    isLoading: queries.some((query) => query.isLoading),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

/** Whole months are cached, so that every day of a visited month opens offline. */
export function useMonthSnapshots<Entry>(resource: JournalResource<Entry>, months: DateRange[]) {
  return useQueries({
    queries: months.map((month) => ({
      queryKey: [...resource.queryKey, 'list', month.startDate],
      queryFn: ({ signal }: { signal: AbortSignal }): Promise<Snapshot<Entry>> =>
        fetchSnapshot(() => fetchAllPages(resource, month, signal)),
      meta: { persistence: 'priority' as const },
    })),
    combine: combineMonthQueries<Entry>,
  });
}

function findCachedSnapshot<Entry extends { id: string }>(
  queryClient: QueryClient,
  resource: JournalResource<Entry>,
  entryId: string,
): Snapshot<Entry> | undefined {
  return queryClient
    .getQueriesData<Snapshot<Entry> | InfiniteData<Snapshot<Entry>>>({
      queryKey: [...resource.queryKey, 'list'],
    })
    .flatMap(([, data]) => (data && 'pages' in data ? data.pages : (data ?? [])))
    .filter((snapshot) => snapshot.results.some((entry) => entry.id === entryId))
    .sort((first, second) => second.sequence - first.sequence)[0];
}

async function fetchAsList<Entry>(request: Promise<Entry>): Promise<{ results: Entry[] }> {
  try {
    return { results: [await request] };
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      return { results: [] };
    }
    throw error;
  }
}

/** Until its own response arrives, the snapshot is that of the newest cached list with the entry. */
export function useEntrySnapshot<Entry extends { id: string }>(
  resource: JournalResource<Entry>,
  entryId: string,
) {
  const queryClient = useQueryClient();
  const isQueued = useSyncQueueStore((state) => findItem(state, entryId) !== undefined);
  const query = useQuery({
    queryKey: [...resource.queryKey, 'detail', entryId],
    queryFn: ({ signal }) => fetchSnapshot(() => fetchAsList(resource.getEntry(entryId, signal))),
    enabled: !isQueued,
    gcTime: 0,
    meta: { persistence: 'never' },
  });
  return { snapshot: query.data ?? findCachedSnapshot(queryClient, resource, entryId), query };
}
