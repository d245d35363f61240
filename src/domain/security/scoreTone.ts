import type { Tone } from '@/theme/colors';
import type { Scan } from '@/types/scan';
import type { CheckOutcome } from '@/types/security';

import { getWorstOutcome } from './outcomes';

export const OUTCOME_TONES: Record<CheckOutcome, Tone> = {
  fail: 'error',
  warn: 'warning',
  pass: 'success',
  inconclusive: 'neutral',
};

export function isPartialScore({ score, status }: Scan): boolean {
  return score !== null && status !== 'completed';
}

/** A partial scan without findings is neutral, since it can have missed every device. */
export function getScoreTone(scan: Scan): Tone {
  const outcome = getWorstOutcome(scan);
  return outcome === 'pass' && isPartialScore(scan) ? 'neutral' : OUTCOME_TONES[outcome];
}
