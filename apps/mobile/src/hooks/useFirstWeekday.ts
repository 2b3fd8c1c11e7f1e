import { useCalendars } from 'expo-localization';

/** Returns the first day of the week in the phone's region: 0 for Sunday, 1 for Monday. */
export function useFirstWeekday(): number {
  // expo-localization counts from 1 for Sunday.
  return (useCalendars()[0].firstWeekday ?? 1) - 1;
}
