import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';

import { addDays, type EntryTime, type Instant, toLocalDate, toWallClock } from './dates';

export function is24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock ?? false;
}

/** Returns "14:05" or "2:05 PM", at `timezoneOffset` or else in the phone's time zone. */
export function formatTime(instant: Instant, timezoneOffset?: number): string {
  return toWallClock(instant, timezoneOffset).format(is24HourClock() ? 'H:mm' : 'h:mm A');
}

/** Returns "Today", "Yesterday", "Mon, Jan 4" or, in another year, "Dec 28, 2026". */
export function formatDay(localDate: string, today: string): string {
  if (localDate === today) {
    return 'Today';
  }
  if (localDate === addDays(today, -1)) {
    return 'Yesterday';
  }
  const day = dayjs(localDate);
  return day.format(day.isSame(today, 'year') ? 'ddd, MMM D' : 'MMM D, YYYY');
}

/** Returns "Today, 12:40", in the time zone of the entry. */
export function formatEntryTime({ instant, timezoneOffset }: EntryTime, today: string): string {
  const day = formatDay(toLocalDate(instant, timezoneOffset), today);
  return `${day}, ${formatTime(instant, timezoneOffset)}`;
}

/** Returns "now", "5m", "2h", "3d" or, after a week, the date. */
export function formatElapsedTime(instant: Instant): string {
  const now = dayjs();
  if (now.diff(instant, 'minute') < 1) {
    return 'now';
  }
  if (now.diff(instant, 'hour') < 1) {
    return `${now.diff(instant, 'minute')}m`;
  }
  if (now.diff(instant, 'day') < 1) {
    return `${now.diff(instant, 'hour')}h`;
  }
  if (now.diff(instant, 'week') < 1) {
    return `${now.diff(instant, 'day')}d`;
  }
  return dayjs(instant).format(now.isSame(instant, 'year') ? 'MMM D' : 'MMM D, YYYY');
}
