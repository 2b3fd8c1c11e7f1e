import dayjs from 'dayjs';

import { type DateRange, DAYS_PER_WEEK, getMonthRange, getWeekStart } from './calendar';
import { addDays } from './dates';

export type PeriodUnit = 'week' | 'month';

export interface ReportPeriod extends DateRange {
  unit: PeriodUnit;
}

/** Returns the week or month that contains `date`. */
export function getReportPeriod(
  unit: PeriodUnit,
  date: string,
  firstWeekday: number,
): ReportPeriod {
  if (unit === 'month') {
    return { unit, ...getMonthRange(date) };
  }
  const startDate = getWeekStart(date, firstWeekday);
  return { unit, startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

export function listDates({ startDate, endDate }: DateRange): string[] {
  const dates = [];
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
    dates.push(date);
  }
  return dates;
}

/** Returns "January 2027", "Jan 4 – 10" or, in an earlier year, "Nov 30 – Dec 6, 2026". */
export function formatPeriod({ unit, startDate, endDate }: ReportPeriod, today: string): string {
  const start = dayjs(startDate);
  const end = dayjs(endDate);
  if (unit === 'month') {
    return start.format('MMMM YYYY');
  }
  const range = `${start.format('MMM D')} – ${end.format(end.isSame(start, 'month') ? 'D' : 'MMM D')}`;
  return end.isBefore(today, 'year') ? `${range}, ${end.year()}` : range;
}
