import { deburr } from 'es-toolkit';

const FORMAT_CHARACTERS = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f]/g;
const HEBREW_AND_ARABIC_MARKS = /[\u0591-\u05bd\u05c1\u05c2\u0640\u064b-\u065f\u0670]/g;
/** The last hexadecimal digit of each code point is its value. */
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Removes the differences that depend on the keyboard: case, accents, width and punctuation. */
export function normalizeSearchText(text: string): string {
  return deburr(
    text
      .replace(/[‘’ʼ`´]/g, "'")
      .normalize('NFKD')
      .toLowerCase(),
  )
    .replace(FORMAT_CHARACTERS, '')
    .replace(HEBREW_AND_ARABIC_MARKS, '')
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/ς/g, 'σ')
    .replace(/[“”„]/g, '"')
    .replace(/[-_–—]/g, ' ');
}
