import { sortBy } from 'es-toolkit';

import type { CheckResult } from '@/types/security';

import { CHECK_OUTCOMES } from './outcomes';

/** A stable sort by outcome, descending weight and rule. */
export function sortChecks<Check extends CheckResult>(checks: Check[]): Check[] {
  return sortBy(checks, [
    ({ outcome }) => CHECK_OUTCOMES.indexOf(outcome),
    ({ weight }) => -weight,
    'ruleId',
  ]);
}
