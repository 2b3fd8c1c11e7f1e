import { parseCaptureTime } from './exif';

test('the offset tag determines the instant', () => {
  const exif = { DateTimeOriginal: '2027:01:09 12:40:00', OffsetTimeOriginal: '+09:00' };

  expect(parseCaptureTime(exif)).toBe('2027-01-09T03:40:00.000Z');
});

test("a time without an offset tag is in the phone's zone", () => {
  const exif = { DateTimeOriginal: '2027:01:09 12:40:00' };

  expect(parseCaptureTime(exif)).toBe(new Date(2027, 0, 9, 12, 40).toISOString());
});

test.each([null, {}, { DateTimeOriginal: '0000:00:00 00:00:00' }])(
  '%j has no capture time',
  (exif) => {
    expect(parseCaptureTime(exif)).toBeNull();
  },
);
