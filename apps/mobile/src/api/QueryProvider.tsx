import { QueryClientProvider, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, useEffect, useState } from 'react';

import { useSessionStore } from '@/state/sessionStore';

import { createQueryClient } from './queryClient';
import { createPersistOptions } from './queryPersistence';

function RestoredCacheGate({ children }: PropsWithChildren) {
  return useIsRestoring() ? null : children;
}

function AccountQueryProvider({ userId, children }: PropsWithChildren<{ userId?: string }>) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => (userId ? createPersistOptions(userId) : null));

  // Clearing cancels retries and queued mutations, which would be sent as the next account.
  useEffect(() => () => queryClient.clear(), [queryClient]);

  if (!persistOptions) {
    return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  }
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <RestoredCacheGate>{children}</RestoredCacheGate>
    </PersistQueryClientProvider>
  );
}

/** Gives each account its own client and persisted cache, and remounts `children` between them. */
export function QueryProvider({ children }: PropsWithChildren) {
  const userId = useSessionStore((state) => state.session?.user.id);
  return (
    <AccountQueryProvider key={userId} userId={userId}>
      {children}
    </AccountQueryProvider>
  );
}
