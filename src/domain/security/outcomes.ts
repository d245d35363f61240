import type { CheckOutcome, CheckResult, ScoreSummary } from '@/types/security';

/** In display order. */
export const CHECK_OUTCOMES: CheckOutcome[] = ['fail', 'warn', 'pass', 'inconclusive'];

export function isFinding({ outcome }: Pick<CheckResult, 'outcome'>): boolean {
  return outcome === 'fail' || outcome === 'warn';
}

/** Many passes hide a failure in the score, so headlines and colours follow this outcome. */
export function getWorstOutcome({ score, checksFailed, checksWarned }: ScoreSummary): CheckOutcome {
  if (checksFailed > 0) return 'fail';
  if (checksWarned > 0) return 'warn';
  return score === null ? 'inconclusive' : 'pass';
}
