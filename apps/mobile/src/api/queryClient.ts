import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './errors';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

function shouldRetryQuery(retryCount: number, error: Error): boolean {
  // A timeout is not retried, because each retry would delay the error state by another timeout.
  const isRetryable =
    error instanceof ApiError && error.isTransient && error.code !== 'request_timeout';
  return isRetryable && retryCount < MAX_RETRY_COUNT;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A collected query also leaves the persisted cache, which has its own size and age limits.
        gcTime: Infinity,
        retry: shouldRetryQuery,
      },
      // Offline, a mutation fails at once. Only the sync queue sends anything later.
      mutations: { networkMode: 'always' },
    },
  });
}
