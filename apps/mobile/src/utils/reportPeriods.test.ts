import { formatPeriod, getReportPeriod, listDates } from './reportPeriods';

const MONDAY = 1;

test('a week that starts on Sunday ends on Saturday', () => {
  expect(getReportPeriod('week', '2027-01-06', 0)).toMatchObject({
    startDate: '2027-01-03',
    endDate: '2027-01-09',
  });
});

test.each([
  ['2026-03-15', 31],
  ['2026-11-15', 30],
  ['2028-02-15', 29],
])('the month of %s has %d dates', (date, expectedCount) => {
  expect(listDates(getReportPeriod('month', date, MONDAY))).toHaveLength(expectedCount);
});

test.each([
  ['week', '2027-01-06', 'Jan 4 – 10'],
  ['week', '2026-12-30', 'Dec 28 – Jan 3'],
  ['week', '2026-12-01', 'Nov 30 – Dec 6, 2026'],
  ['month', '2026-12-01', 'December 2026'],
] as const)('the %s of %s is named "%s"', (unit, date, expectedName) => {
  expect(formatPeriod(getReportPeriod(unit, date, MONDAY), '2027-01-09')).toBe(expectedName);
});
