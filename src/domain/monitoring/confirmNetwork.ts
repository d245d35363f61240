import { intersection, uniq } from 'es-toolkit';

import { listIdentityValues, type NetworkCandidate } from '@/domain/inventory/matchNetwork';
import { isUnitIdentifier } from '@/domain/inventory/routerUnit';
import type { Network } from '@/types/network';
import type { DiscoveredHost } from '@/types/probe';

import { listReferenceHosts, type ReferenceHost } from './referenceHosts';

/** One device proves nothing, because a laptop travels with its owner. */
const MIN_CONFIRMING_HOSTS = 2;

function isSufficientEvidence(hosts: ReferenceHost[], network: Network): boolean {
  const gatewayValues = hosts.flatMap((host) => (host.isGateway ? host.identityValues : []));
  return (
    hosts.length >= MIN_CONFIRMING_HOSTS ||
    gatewayValues.some((value) => isUnitIdentifier(value, network))
  );
}

/** Returns the reference hosts that responded on their address, with the values they repeated. */
function listRecognizedHosts(candidate: NetworkCandidate, hosts: DiscoveredHost[]) {
  return listReferenceHosts(candidate).flatMap((reference) => {
    const clues = hosts.find(({ ip }) => ip === reference.ip)?.clues ?? [];
    const identityValues = intersection(reference.identityValues, listIdentityValues(clues));
    return identityValues.length > 0 ? [{ ...reference, identityValues }] : [];
  });
}

/** False if no responses could confirm `candidate`. */
export function isRecognizable(candidate: NetworkCandidate): boolean {
  return isSufficientEvidence(listReferenceHosts(candidate), candidate.network);
}

/** Returns the only addresses that may be contacted before a network is confirmed. */
export function listIdentityAddresses(candidates: NetworkCandidate[]): string[] {
  const referenceHosts = candidates.filter(isRecognizable).flatMap(listReferenceHosts);
  return uniq(referenceHosts.map(({ ip }) => ip));
}

/** Returns the network that `hosts` prove. Unlike `matchNetwork`, it never guesses. */
export function confirmNetwork(
  candidates: NetworkCandidate[],
  hosts: DiscoveredHost[],
): Network | null {
  const match = candidates.find((candidate) =>
    isSufficientEvidence(listRecognizedHosts(candidate, hosts), candidate.network),
  );
  return match?.network ?? null;
}
