import { clamp } from 'es-toolkit';

/** SVG text cannot be measured before it is drawn. */
const ESTIMATED_CHARACTER_WIDTH = 6.5;
const LINE_HEIGHT = 12;
const MIN_LABEL_GAP = 4;

/** `x` is the label's center. */
interface Label {
  text: string;
  x: number;
  y: number;
}

export function estimateTextWidth(text: string): number {
  return text.length * ESTIMATED_CHARACTER_WIDTH;
}

/** Moves each label between `left` and `right`, and omits one that would overlap an earlier one. */
export function layOutLabels<Item extends Label>(
  labels: Item[],
  { left, right }: { left: number; right: number },
): Item[] {
  const visibleLabels: Item[] = [];
  for (const label of labels) {
    const halfWidth = estimateTextWidth(label.text) / 2;
    const x = clamp(label.x, left + halfWidth, right - halfWidth);
    const hasOverlap = visibleLabels.some(
      (other) =>
        Math.abs(other.y - label.y) < LINE_HEIGHT &&
        Math.abs(other.x - x) < halfWidth + estimateTextWidth(other.text) / 2 + MIN_LABEL_GAP,
    );
    if (!hasOverlap) visibleLabels.push({ ...label, x });
  }
  return visibleLabels;
}
