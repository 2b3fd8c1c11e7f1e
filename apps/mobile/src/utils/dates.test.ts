import { addDays, applyPickerDate, getTimezoneOffset, toLocalDate, toPickerDate } from './dates';

test.each([
  { name: '00:30 in Berlin', instant: '2027-01-08T23:30:00Z', timezoneOffset: 60 },
  { name: '23:30 in Los Angeles', instant: '2027-01-10T07:30:00Z', timezoneOffset: -480 },
])('$name keeps its local date', ({ instant, timezoneOffset }) => {
  expect(toLocalDate(instant, timezoneOffset)).toBe('2027-01-09');
});

test('addDays crosses a year boundary', () => {
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
});

test("the picker starts at the entry's own clock time", () => {
  expect(toPickerDate('2020-03-04T03:40:00Z', 345)).toEqual(new Date(2020, 2, 4, 9, 25));
});

test("an entry in the phone's zone takes the offset of the picked date", () => {
  const winterDate = new Date(2020, 0, 15, 12);
  const summerDate = new Date(2020, 6, 15, 12);
  const entryTime = {
    instant: winterDate.toISOString(),
    timezoneOffset: getTimezoneOffset(winterDate),
  };

  const result = applyPickerDate(entryTime, summerDate);

  expect(result).toEqual({
    instant: summerDate.toISOString(),
    timezoneOffset: getTimezoneOffset(summerDate),
  });
});

test('a picked time in the future is limited to now', () => {
  const entryTime = { instant: '2020-03-04T03:40:00Z', timezoneOffset: 0 };

  const { instant } = applyPickerDate(entryTime, new Date(2999, 0, 1));

  expect(Date.parse(instant)).toBeLessThanOrEqual(Date.now());
});
