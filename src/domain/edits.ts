import { z } from 'zod';

import { REVIEW_STATUSES } from '@/types/device';
import { DEVICE_TYPES } from '@/types/identification';

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 1000;

const LINE_BREAKS = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/g;

/** Control characters other than tab and line feed, direction overrides and zero-width spaces. */
const CONTROL_CHARACTERS =
  /[\0-\u0008\u000e-\u001f\u007f-\u009f\u200b\u202a-\u202e\u2066-\u2069\ufeff]/g;
/** Captures a valid pair. Babel's version of a `u` pattern would also match the preceding letter. */
const SURROGATES = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;
const INVISIBLE_TEXT = /^[\s\u061c\u200c-\u200f\u2060\ufe0f]*$/;

/** A flag, or a code point with its emoji modifiers and up to three joined ones. */
const CHARACTERS =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^][\ufe0f\u20e3\u{1f3fb}-\u{1f3ff}]{0,2}(\u200d[^][\ufe0f\u{1f3fb}-\u{1f3ff}]?){0,3}/gu;

function normalizeText(text: string): string {
  return text
    .replace(LINE_BREAKS, '\n')
    .replace(SURROGATES, '$1')
    .replace(CONTROL_CHARACTERS, '')
    .replace(INVISIBLE_TEXT, '')
    .trim();
}

/** Counts an emoji or an accented letter as one character. Hermes has no `Intl.Segmenter`. */
export function countCharacters(text: string): number {
  return normalizeText(text).normalize('NFC').match(CHARACTERS)?.length ?? 0;
}

function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => countCharacters(text) <= maxLength, {
      error: `text exceeds maxLength of ${maxLength} characters`,
    });
}

/** An empty name reverts to the automatic name. */
export const customNameSchema = createTextSchema(MAX_NAME_LENGTH).overwrite((name) =>
  name.replace(/[\t\n]/g, ' '),
);

export const networkEditsSchema = z.object({ customName: customNameSchema });

export const deviceEditsSchema = z.object({
  customName: customNameSchema,
  note: createTextSchema(MAX_NOTE_LENGTH),
  reviewStatus: z.enum(REVIEW_STATUSES),
  customType: z.enum(DEVICE_TYPES).nullable(),
});

export type DeviceEdits = z.infer<typeof deviceEditsSchema>;
