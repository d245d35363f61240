import { uniqBy } from 'es-toolkit';

import type { CheckEntry, CheckGroup } from '@/types/securityViews';

/** Returns one group for each rule and outcome, in the order of `checks`. */
export function groupChecksByRule(checks: CheckEntry[]): CheckGroup[] {
  const firstChecks = uniqBy(checks, ({ ruleId, outcome }) => `${ruleId} ${outcome}`);
  return firstChecks.map(({ ruleId, outcome }) => ({
    ruleId,
    outcome,
    checks: checks.filter((check) => check.ruleId === ruleId && check.outcome === outcome),
  }));
}
