import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 60_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Evaluates `getValue` every minute, and renders the caller again when its result changes. */
export function useClockValue<Value extends string | boolean>(getValue: () => Value): Value {
  return useSyncExternalStore(subscribeToClock, getValue);
}
