import dayjs, { type Dayjs, extend } from 'dayjs';
import utc from 'dayjs/plugin/utc';

extend(utc);

export const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';
const WALL_CLOCK_FORMAT = 'YYYY-MM-DDTHH:mm:ss';

/** A `Date` or an ISO 8601 string with a UTC offset. */
export type Instant = Date | string;

export interface EntryTime {
  instant: string;
  /** Minutes east of UTC where the entry was recorded. */
  timezoneOffset: number;
}

/** Returns the phone's offset at `instant`, in minutes east of UTC. */
export function getTimezoneOffset(instant: Instant = new Date()): number {
  // Subtraction, because negation gives -0 in UTC.
  return 0 - new Date(instant).getTimezoneOffset();
}

/** Returns a value, for formatting only, whose fields are the clock time at `timezoneOffset`. */
export function toWallClock(instant: Instant, timezoneOffset = getTimezoneOffset(instant)): Dayjs {
  return dayjs.utc(instant).add(timezoneOffset, 'minute');
}

/** Returns the YYYY-MM-DD date of `instant` at `timezoneOffset`, by default the phone's. */
export function toLocalDate(instant: Instant = new Date(), timezoneOffset?: number): string {
  return toWallClock(instant, timezoneOffset).format(LOCAL_DATE_FORMAT);
}

export function addDays(localDate: string, dayCount: number): string {
  return dayjs(localDate).add(dayCount, 'day').format(LOCAL_DATE_FORMAT);
}

/** Returns the `Date` at which the phone's clock shows the time of `instant` at `timezoneOffset`. */
export function toPickerDate(instant: Instant, timezoneOffset: number): Date {
  return dayjs(toWallClock(instant, timezoneOffset).format(WALL_CLOCK_FORMAT)).toDate();
}

/**
 * Moves `entryTime` to the clock time of `pickerDate`, but not into the future. An entry from
 * another time zone keeps its offset; one from the phone's zone follows daylight saving time.
 */
export function applyPickerDate(entryTime: EntryTime, pickerDate: Date): EntryTime {
  const isInPhoneZone = entryTime.timezoneOffset === getTimezoneOffset(entryTime.instant);
  const timezoneOffset = isInPhoneZone ? getTimezoneOffset(pickerDate) : entryTime.timezoneOffset;
  const instant = dayjs(pickerDate).add(getTimezoneOffset(pickerDate) - timezoneOffset, 'minute');
  return {
    instant: new Date(Math.min(instant.valueOf(), Date.now())).toISOString(),
    timezoneOffset,
  };
}

/** Returns the current clock time on `localDate`, with the offset that applied on that date. */
export function createEntryTime(localDate = toLocalDate()): EntryTime {
  const dayCount = dayjs(localDate).diff(toLocalDate(), 'day');
  // Adding 0 days would move the repeated hour of a clock change to its first occurrence.
  const date = dayCount === 0 ? new Date() : dayjs().add(dayCount, 'day').toDate();
  return { instant: date.toISOString(), timezoneOffset: getTimezoneOffset(date) };
}
