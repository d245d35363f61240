import type { Confidence, DeviceType, Estimate } from '@/types/identification';

import type { RuleMatch } from './matchRules';
import { WEIGHT } from './rules/rule';

export type TypeEstimate = Pick<Estimate, 'deviceType' | 'confidence'>;

/** The score margin over the second-ranked type that each confidence needs. */
const CONFIDENCE_THRESHOLDS: { confidence: Confidence; minimumMargin: number }[] = [
  { confidence: 'high', minimumMargin: 2 * WEIGHT.strong },
  { confidence: 'medium', minimumMargin: WEIGHT.strong - WEIGHT.supporting },
  { confidence: 'low', minimumMargin: WEIGHT.weak },
];

/** A field counts once for a type: one name over three protocols is one piece of evidence. */
function scoreTypes(matches: RuleMatch[]): Map<DeviceType, number> {
  const scores = new Map<DeviceType, number>();
  for (const match of matches) {
    const { deviceType, field, weight } = match;
    const strongestMatch = matches.find(
      (other) => other.deviceType === deviceType && other.field === field,
    );
    if (match === strongestMatch) scores.set(deviceType, (scores.get(deviceType) ?? 0) + weight);
  }
  return scores;
}

/** `matches` must be sorted by descending weight. */
export function estimateType(matches: RuleMatch[]): TypeEstimate {
  const [first, second] = [...scoreTypes(matches)]
    .map(([deviceType, score]) => ({ deviceType, score }))
    .sort((left, right) => right.score - left.score);
  const scoreMargin = (first?.score ?? 0) - (second?.score ?? 0);
  const threshold = CONFIDENCE_THRESHOLDS.find(({ minimumMargin }) => scoreMargin >= minimumMargin);

  if (!first || !threshold) return { deviceType: 'unknown', confidence: 'none' };
  return { deviceType: first.deviceType, confidence: threshold.confidence };
}
