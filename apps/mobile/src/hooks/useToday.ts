import { focusManager } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';

import { toLocalDate } from '@/utils/dates';

function subscribeToDateChange(onChange: () => void): () => void {
  let midnightTimer: ReturnType<typeof setTimeout>;

  function scheduleMidnightTimer(): void {
    midnightTimer = setTimeout(handleClockChange, dayjs().endOf('day').diff() + 1);
  }

  function handleClockChange(): void {
    clearTimeout(midnightTimer);
    scheduleMidnightTimer();
    onChange();
  }

  scheduleMidnightTimer();
  // In the background, timers are suspended and the time zone can change.
  const unsubscribeFromFocus = focusManager.subscribe(handleClockChange);

  return () => {
    clearTimeout(midnightTimer);
    unsubscribeFromFocus();
  };
}

/** Returns the phone's current date as YYYY-MM-DD. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToDateChange, toLocalDate);
}
