import { listPortsInState } from '@/domain/network/listPortsInState';
import type { PortProbeResult } from '@/types/probe';
import type { CheckOutcome } from '@/types/security';

import type { Verdict } from './verdict';

/** Gives `openOutcome` if any of `results` is open, and passes only if all are closed. */
export function evaluatePorts(results: PortProbeResult[], openOutcome: CheckOutcome): Verdict {
  const precedence = [
    { state: 'open', outcome: openOutcome, kind: 'portOpen' },
    { state: 'filtered', outcome: 'inconclusive', kind: 'portFiltered' },
    { state: 'inconclusive', outcome: 'inconclusive', kind: 'portUnchecked' },
  ] as const;
  for (const { state, outcome, kind } of precedence) {
    const ports = listPortsInState(results, state);
    if (ports.length > 0) return { outcome, evidence: { kind, ports } };
  }
  const ports = listPortsInState(results, 'closed');
  return { outcome: 'pass', evidence: { kind: 'portClosed', ports } };
}
