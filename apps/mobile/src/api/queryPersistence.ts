import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

import { createAccountStorage } from '@/state/accountStorage';
import { isSignedInAs } from '@/state/sessionStore';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** "priority" queries are the last to be dropped from a full cache. */
      persistence?: 'never' | 'priority';
    };
  }
}

/** Increment when a cached response changes shape. Caches of other versions are discarded. */
const CACHE_FORMAT_VERSION = '2';
const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;
// Android cannot read an AsyncStorage row of 2 MB or more.
const MAX_CACHE_BYTES = 1_500_000;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** Keeps the first page of an infinite list, and the data but not the error of a failed refresh. */
function trimQuery(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isInfiniteData(data)
        ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
        : data,
      status: 'success',
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
    },
  };
}

function getPriority(query: PersistedQuery): number {
  return query.meta?.persistence === 'priority' ? 1 : 0;
}

function compareByImportance(first: PersistedQuery, second: PersistedQuery): number {
  return (
    getPriority(second) - getPriority(first) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

function serializeCache(client: PersistedClient): string {
  const encoder = new TextEncoder();
  const queries: PersistedQuery[] = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of client.clientState.queries.map(trimQuery).sort(compareByImportance)) {
    const byteCount = encoder.encode(JSON.stringify(query)).length;
    if (byteCount <= remainingBytes) {
      queries.push(query);
      remainingBytes -= byteCount;
    }
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function createPersistOptions(
  userId: string,
): PersistQueryClientProviderProps['persistOptions'] {
  const storage = createAccountStorage(userId);

  // Writes are throttled, so one can be due after sign-out has erased the account's storage.
  async function setItemIfSignedIn(name: string, value: string): Promise<void> {
    if (isSignedInAs(userId)) {
      await storage.setItem(name, value);
    }
  }

  return {
    persister: createAsyncStoragePersister({
      key: 'query-cache',
      storage: { ...storage, setItem: setItemIfSignedIn },
      serialize: serializeCache,
    }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: MAX_CACHE_AGE_MS,
    dehydrateOptions: {
      // The default omits a query whose refresh failed, so an outage would empty the cache.
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.persistence !== 'never',
    },
  };
}
