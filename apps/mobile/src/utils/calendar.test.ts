import { getMonthWeekStarts, getWeekDates, getWeekStart } from './calendar';

test.each([
  { weekday: 'Sunday', firstWeekday: 0, expectedStart: '2027-01-03' },
  { weekday: 'Monday', firstWeekday: 1, expectedStart: '2027-01-04' },
  { weekday: 'Saturday', firstWeekday: 6, expectedStart: '2027-01-09' },
])('a week can start on $weekday', ({ firstWeekday, expectedStart }) => {
  expect(getWeekStart('2027-01-09', firstWeekday)).toBe(expectedStart);
});

test('a week continues across the end of a year', () => {
  expect(getWeekDates('2026-12-28').slice(3, 5)).toEqual(['2026-12-31', '2027-01-01']);
});

test('a month includes its partial first and last weeks', () => {
  const weekStarts = getMonthWeekStarts('2027-01-15', 0);

  expect([weekStarts[0], weekStarts.at(-1)]).toEqual(['2026-12-27', '2027-01-31']);
});
