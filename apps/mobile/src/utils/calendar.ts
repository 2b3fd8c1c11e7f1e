import dayjs from 'dayjs';

import { addDays, LOCAL_DATE_FORMAT } from './dates';

export const DAYS_PER_WEEK = 7;

/** Inclusive YYYY-MM-DD dates. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function addMonths(date: string, monthCount: number): string {
  return dayjs(date).add(monthCount, 'month').format(LOCAL_DATE_FORMAT);
}

export function getEarlierDate(firstDate: string, secondDate: string): string {
  return firstDate < secondDate ? firstDate : secondDate;
}

export function isInRange(date: string, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

/** `firstWeekday` is 0 for Sunday and 1 for Monday. */
export function getWeekStart(date: string, firstWeekday: number): string {
  const dayIndex = (dayjs(date).day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(date, -dayIndex);
}

export function getWeekDates(weekStart: string): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(weekStart, index));
}

export function getMonthRange(date: string): DateRange {
  return {
    startDate: dayjs(date).startOf('month').format(LOCAL_DATE_FORMAT),
    endDate: dayjs(date).endOf('month').format(LOCAL_DATE_FORMAT),
  };
}

/** Returns the first date of each week that overlaps the month of `date`. */
export function getMonthWeekStarts(date: string, firstWeekday: number): string[] {
  const { startDate, endDate } = getMonthRange(date);
  const weekStarts = [];
  let weekStart = getWeekStart(startDate, firstWeekday);
  while (weekStart <= endDate) {
    weekStarts.push(weekStart);
    weekStart = addDays(weekStart, DAYS_PER_WEEK);
  }
  return weekStarts;
}

export function getCoveringMonths({ startDate, endDate }: DateRange): DateRange[] {
  const months = [];
  let month = getMonthRange(startDate);
  while (month.startDate <= endDate) {
    months.push(month);
    month = getMonthRange(addDays(month.endDate, 1));
  }
  return months;
}

export function countWeeksBetween(startDate: string, endDate: string): number {
  return dayjs(endDate).diff(startDate, 'week');
}
