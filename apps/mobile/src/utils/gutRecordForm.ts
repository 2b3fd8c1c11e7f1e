import { z } from 'zod';

import type { GutRecord, GutRecordInput } from '@/api/generated';

import type { EntryTime } from './dates';
import { createTextSchema, entryTimeSchema } from './formSchemas';

export const MAX_NOTE_LENGTH = 300;

export const gutRecordSchema = z.object({
  time: entryTimeSchema,
  comfort: z.number().nullable(),
  stoolForm: z.number().nullable(),
  bloating: z.number().nullable(),
  note: createTextSchema(MAX_NOTE_LENGTH),
  mealIds: z.array(z.string()),
});

export type GutRecordFormValues = z.infer<typeof gutRecordSchema>;

export function hasGutValue({ comfort, stoolForm, bloating, note }: GutRecordFormValues): boolean {
  return comfort !== null || stoolForm !== null || bloating !== null || note.trim() !== '';
}

export function createEmptyFormValues(time: EntryTime): GutRecordFormValues {
  return { time, comfort: null, stoolForm: null, bloating: null, note: '', mealIds: [] };
}

export function toFormValues(record: GutRecord): GutRecordFormValues {
  const { recordedAt, timezoneOffset, comfort, stoolForm, bloating, note, mealIds } = record;
  const time = { instant: recordedAt, timezoneOffset };
  return { time, comfort, stoolForm, bloating, note: note ?? '', mealIds };
}

export function toGutRecordInput({ time, note, ...values }: GutRecordFormValues): GutRecordInput {
  const { instant: recordedAt, timezoneOffset } = time;
  return { ...values, recordedAt, timezoneOffset, note: note || null };
}
