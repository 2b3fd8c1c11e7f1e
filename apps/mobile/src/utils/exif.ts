import { z } from 'zod';

const captureTagsSchema = z.object({
  DateTimeOriginal: z.string().regex(/^\d{4}:\d\d:\d\d \d\d:\d\d:\d\d$/),
  OffsetTimeOriginal: z
    .string()
    .regex(/^[+-]\d\d:\d\d$/)
    .catch(''),
});

/** Returns the capture time as an ISO 8601 instant. Without an offset tag it is read as local time. */
export function parseCaptureTime(exif: unknown): string | null {
  const { data: tags } = captureTagsSchema.safeParse(exif);
  if (!tags) {
    return null;
  }
  const dateTime = tags.DateTimeOriginal.replace(/^(\d+):(\d+):(\d+) /, '$1-$2-$3T');
  const captureTime = new Date(dateTime + tags.OffsetTimeOriginal);
  return Number.isNaN(captureTime.getTime()) ? null : captureTime.toISOString();
}
