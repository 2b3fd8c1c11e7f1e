import { z } from 'zod';

import { countCharacters } from './text';

export const entryTimeSchema = z.object({ instant: z.string(), timezoneOffset: z.number() });

/** Trims the text and limits it to `maxLength` code points. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= maxLength, `Use ${maxLength} characters or fewer.`);
}
