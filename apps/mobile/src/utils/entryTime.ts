import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const WALL_CLOCK_FORMAT = 'YYYY-MM-DDTHH:mm:ss.SSS';

/** Returns the device's offset at `date`, in minutes east of UTC. */
export function getTimezoneOffset(date: Date): number {
  // Unary minus would give -0 in UTC.
  return 0 - date.getTimezoneOffset();
}

function shiftToOffset(instant: string, timezoneOffset: number) {
  return dayjs.utc(instant).add(timezoneOffset, 'minute');
}

/** Returns the YYYY-MM-DD date of `instant` at `timezoneOffset`, whatever the device's zone. */
export function toLocalDate(instant: string, timezoneOffset: number): string {
  return shiftToOffset(instant, timezoneOffset).format('YYYY-MM-DD');
}

/**
 * Returns a Date whose device-local fields equal the clock time of `instant` at `timezoneOffset`.
 * Date pickers and formatters read device-local fields.
 */
export function toWallClock(instant: string, timezoneOffset: number): Date {
  return dayjs(shiftToOffset(instant, timezoneOffset).format(WALL_CLOCK_FORMAT)).toDate();
}

/** The inverse of `toWallClock`; returns an ISO instant. */
export function fromWallClock(wallClock: Date, timezoneOffset: number): string {
  return dayjs
    .utc(dayjs(wallClock).format(WALL_CLOCK_FORMAT))
    .subtract(timezoneOffset, 'minute')
    .toISOString();
}

export function formatEntryTime(instant: string, timezoneOffset: number): string {
  return toWallClock(instant, timezoneOffset).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
}
