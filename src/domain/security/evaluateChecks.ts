import type { DiscoveredHost } from '@/types/probe';
import type { CheckResult } from '@/types/security';

import { DEVICE_RULES, NETWORK_RULES, type NetworkEvidence } from './rules';

/** Returns one result for each device rule, and none for the phone itself. */
export function evaluateDeviceChecks(
  host: Pick<DiscoveredHost, 'ports'> & Partial<Pick<DiscoveredHost, 'responseMethod'>>,
): CheckResult[] {
  if (host.responseMethod === 'self') return [];
  return DEVICE_RULES.map(({ ruleId, weight, ports, evaluate }) => {
    const results = host.ports.filter((result) => ports.some((port) => port === result.port));
    return { ruleId, weight, ...evaluate(results) };
  });
}

export function evaluateNetworkChecks(network: NetworkEvidence): CheckResult[] {
  return NETWORK_RULES.map(({ evaluate, ...rule }) => ({ ...rule, ...evaluate(network) }));
}
