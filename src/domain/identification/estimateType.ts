import type { Confidence, DeviceType, Estimate } from '@/types/identification';

import type { RuleMatch } from './matchRules';
import { WEIGHT } from './rules/rule';

export type TypeEstimate = Pick<Estimate, 'deviceType' | 'confidence'>;

/** The lead over the second-ranked type that each confidence needs. */
const CONFIDENCE_THRESHOLDS: { confidence: Confidence; minimumLead: number }[] = [
  { confidence: 'high', minimumLead: 2 * WEIGHT.strong },
  { confidence: 'medium', minimumLead: WEIGHT.strong - WEIGHT.supporting },
  { confidence: 'low', minimumLead: WEIGHT.weak },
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
  const lead = (first?.score ?? 0) - (second?.score ?? 0);
  const threshold = CONFIDENCE_THRESHOLDS.find(({ minimumLead }) => lead >= minimumLead);

  if (!first || !threshold) return { deviceType: 'unknown', confidence: 'none' };
  return { deviceType: first.deviceType, confidence: threshold.confidence };
}
