import dayjs from 'dayjs';

// Today could be the day of a clock change, on which an hour does not exist.
const REFERENCE_DATE = '2026-01-15';

/** Returns a `Date` at which the phone's clock shows `clockTime`, given as HH:mm. */
export function parseClockTime(clockTime: string): Date {
  return dayjs(`${REFERENCE_DATE}T${clockTime}`).toDate();
}

export function toClockTime(date: Date): string {
  return dayjs(date).format('HH:mm');
}
