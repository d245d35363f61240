import type { PortProbeResult } from '@/types/probe';

import { evaluatePorts } from './evaluatePorts';
import type { Verdict } from './verdict';

/** Also matches version 1.99, which offers protocols 1 and 2 (RFC 4253, section 5.1). */
const PROTOCOL_1_PREFIX = 'SSH-1.';

export function evaluateSshProtocol(results: PortProbeResult[]): Verdict {
  const openResult = results.find(({ state }) => state === 'open');
  if (!openResult) return evaluatePorts(results, 'inconclusive');

  const { banner } = openResult;
  const ports = [openResult.port];
  if (banner === null) return { outcome: 'inconclusive', evidence: { kind: 'sshNoBanner', ports } };
  return banner.startsWith(PROTOCOL_1_PREFIX)
    ? { outcome: 'fail', evidence: { kind: 'sshProtocol1', ports, banner } }
    : { outcome: 'pass', evidence: { kind: 'sshProtocol2', ports } };
}
