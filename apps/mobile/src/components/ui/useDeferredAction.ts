import { useCallback, useRef } from 'react';

/** Stores one action, to be run once when a sheet has finished closing. */
export function useDeferredAction() {
  const actionRef = useRef<(() => void) | undefined>(undefined);

  const deferAction = useCallback((action: (() => void) | undefined) => {
    actionRef.current = action;
  }, []);

  const runDeferredAction = useCallback(() => {
    const action = actionRef.current;
    actionRef.current = undefined;
    action?.();
  }, []);

  return { deferAction, runDeferredAction };
}
