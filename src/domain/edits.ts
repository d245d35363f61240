import { z } from 'zod';

import { REVIEW_STATUSES } from '@/types/device';
import { DEVICE_TYPES } from '@/types/identification';

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 1000;

/** Counts composed code points, so that an emoji or an accented letter is one character. */
export function countCharacters(text: string): number {
  return Array.from(text.trim().normalize('NFC')).length;
}

function createTextSchema(maxLength: number, lineBreakReplacement: string) {
  return z
    .string()
    .trim()
    .overwrite((text) => text.replace(/\r\n?|\n/g, lineBreakReplacement))
    .refine((text) => countCharacters(text) <= maxLength, {
      error: `text exceeds maxLength of ${maxLength} characters`,
    });
}

/** An empty name reverts to the automatic name. */
export const customNameSchema = createTextSchema(MAX_NAME_LENGTH, ' ');

export const networkEditsSchema = z.object({ customName: customNameSchema });

export const deviceEditsSchema = z.object({
  customName: customNameSchema,
  note: createTextSchema(MAX_NOTE_LENGTH, '\n'),
  reviewStatus: z.enum(REVIEW_STATUSES),
  customType: z.enum(DEVICE_TYPES).nullable(),
});

export type DeviceEdits = z.infer<typeof deviceEditsSchema>;
