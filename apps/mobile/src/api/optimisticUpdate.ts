import type { QueryClient, QueryKey } from '@tanstack/react-query';

interface OptimisticUpdate {
  /** The queries that `updateCache` changes. */
  queryKeys: QueryKey[];
  /** Must be idempotent. */
  updateCache: () => void;
  sendRequest: () => Promise<unknown>;
}

/** Updates the cache before the request, and restores it when the request fails. */
export async function sendOptimisticUpdate(
  queryClient: QueryClient,
  { queryKeys, updateCache, sendRequest }: OptimisticUpdate,
): Promise<void> {
  const snapshots = queryKeys.flatMap((queryKey) => queryClient.getQueriesData({ queryKey }));
  updateCache();
  try {
    await sendRequest();
  } catch (error) {
    snapshots.forEach(([queryKey, data]) => queryClient.setQueryData(queryKey, data));
    throw error;
  }
  // A query that completed during the request has overwritten the first update.
  updateCache();
}
