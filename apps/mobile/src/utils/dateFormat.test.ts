import { type Calendar, getCalendars } from 'expo-localization';

import { formatDay, formatElapsedTime, formatTime } from './dateFormat';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.useFakeTimers({ now: new Date(2027, 0, 9, 12, 0) });

test.each([
  { uses24hourClock: true, expected: '14:05' },
  { uses24hourClock: false, expected: '2:05 PM' },
])('uses24hourClock $uses24hourClock gives $expected', ({ uses24hourClock, expected }) => {
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock } as Calendar]);

  expect(formatTime('2027-01-09T13:05:00Z', 60)).toBe(expected);
});

test.each([
  ['2027-01-09', 'Today'],
  ['2027-01-08', 'Yesterday'],
  ['2027-01-04', 'Mon, Jan 4'],
  ['2026-12-28', 'Dec 28, 2026'],
])('the day %s is formatted as "%s"', (localDate, expected) => {
  expect(formatDay(localDate, '2027-01-09')).toBe(expected);
});

test.each([
  ['now', new Date(2027, 0, 9, 12, 1)],
  ['5m', new Date(2027, 0, 9, 11, 55)],
  ['2h', new Date(2027, 0, 9, 10, 0)],
  ['3d', new Date(2027, 0, 6, 12, 0)],
  ['Jan 1', new Date(2027, 0, 1, 12, 0)],
  ['Dec 28, 2026', new Date(2026, 11, 28, 12, 0)],
])('elapsed time is formatted as "%s"', (expected, instant) => {
  expect(formatElapsedTime(instant)).toBe(expected);
});
