import { z } from 'zod';

import { createTextSchema } from '@/utils/formSchemas';

export const MIN_HANDLE_LENGTH = 3;
export const MAX_HANDLE_LENGTH = 20;
export const MAX_DISPLAY_NAME_LENGTH = 50;

const HANDLE_LENGTH_MESSAGE = `Use ${MIN_HANDLE_LENGTH} to ${MAX_HANDLE_LENGTH} characters.`;

export const profileSchema = z.object({
  displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH).min(1, 'Enter a display name.'),
  handle: z
    .string()
    .trim()
    .overwrite((handle) => handle.replace(/^@/, ''))
    .regex(/^[A-Za-z0-9_]*$/, 'Use only letters A–Z, digits and underscores.')
    .min(MIN_HANDLE_LENGTH, HANDLE_LENGTH_MESSAGE)
    .max(MAX_HANDLE_LENGTH, HANDLE_LENGTH_MESSAGE),
  /** `photoPath` is a newly picked file; `photoKey` is null until that file is uploaded. */
  avatar: z.object({ photoKey: z.string().nullable(), photoPath: z.string().nullable() }),
  disclaimerAccepted: z.boolean().refine(Boolean, 'Please accept this to continue.'),
});

export type ProfileValues = z.infer<typeof profileSchema>;
