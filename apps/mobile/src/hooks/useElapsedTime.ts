import { formatElapsedTime } from '@/utils/dateFormat';

import { useClockValue } from './useClockValue';

/** Returns an age such as "5m" that stays current in a memoized row. */
export function useElapsedTime(instant: string): string {
  return useClockValue(() => formatElapsedTime(instant));
}
