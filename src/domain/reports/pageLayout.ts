import { sumBy } from 'es-toolkit';

// CSS pixels inside the margins of a Letter page in WebKit, which fits fewer than Chromium.
export const PAGE_WIDTH = 675;
export const PAGE_HEIGHT = 900;

export const FONT_SIZE = 11;
export const LINE_HEIGHT = 15;
export const CELL_PADDING = { vertical: 4, horizontal: 8 };

/** Above the average of a sans-serif font, to allow for the space that word wrapping leaves. */
const NARROW_CHARACTER_WIDTH = 0.55 * FONT_SIZE;
const WIDE_CHARACTERS = /[A-Z@%mw]|[^ -~]/g;

/** Overestimates the number of lines that `text` wraps to in `width` pixels. */
export function estimateLineCount(text: string, width: number): number {
  return sumBy(text.split('\n'), (line) => {
    const wideCount = line.match(WIDE_CHARACTERS)?.length ?? 0;
    const lineWidth = wideCount * FONT_SIZE + (line.length - wideCount) * NARROW_CHARACTER_WIDTH;
    return Math.max(1, Math.ceil(lineWidth / width));
  });
}
