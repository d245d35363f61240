import type { DiscoveredHost } from '@/types/probe';

import type { Verdict } from './verdict';

/** The UPnP services that have the `AddPortMapping` action. */
const PORT_MAPPING_SERVICE = /^WAN(IP|PPP)Connection$/i;

export function evaluateUpnpPortMapping(
  gatewayIp: string | null,
  hosts: DiscoveredHost[],
): Verdict {
  const gateway = hosts.find(({ ip }) => ip === gatewayIp);
  if (!gateway) {
    const kind = gatewayIp === null ? 'gatewayWithheld' : 'gatewayNoResponse';
    return { outcome: 'inconclusive', evidence: { kind } };
  }

  const upnpClues = gateway.clues.filter(({ source }) => source === 'upnp');
  const serviceClues = upnpClues.filter(({ kind }) => kind === 'service');
  if (serviceClues.length === 0) {
    const kind = upnpClues.length === 0 ? 'upnpNoResponse' : 'upnpNoDescription';
    return { outcome: 'inconclusive', evidence: { kind } };
  }
  return serviceClues.some(({ value }) => PORT_MAPPING_SERVICE.test(value))
    ? { outcome: 'warn', evidence: { kind: 'upnpMapping' } }
    : { outcome: 'pass', evidence: { kind: 'upnpNoMapping' } };
}
