import { useEffect, useState } from 'react';

import type { TokenStorage } from '@/services';
import { persistSessionChanges, restoreSession } from '@/state/sessionPersistence';

/** Restores the stored session and stores its changes. Returns whether restoring has finished. */
export function useSessionPersistence(tokenStorage: TokenStorage): boolean {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreSession(tokenStorage).then(() => setIsRestored(true));
    return persistSessionChanges(tokenStorage);
  }, [tokenStorage]);

  return isRestored;
}
