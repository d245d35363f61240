import { DAY_MS } from '@/config/time';
import type { Device } from '@/types/device';

import type { MatchRule } from './assignMatches';
import { hasConflict, hasChangedIdentity, hasDistinctIdentity, hasNewEvidence } from './conflicts';
import { type Evidence, extractEvidence, listNonGenericValues } from './evidence';
import { matchHostnames } from './identityRules';

const WEAK_HOSTNAME_TIMEOUT_MS = DAY_MS;
const ADDRESS_TIMEOUT_MS = 7 * DAY_MS;

interface AddressContext {
  lastHolders: ReadonlySet<Device>;
  observedAt: number;
}

function wasSeenSince(device: Device, time: number): boolean {
  return device.inLastCompletedScan || device.lastSeen >= time;
}

function isContradicted(host: Evidence, device: Evidence): boolean {
  return hasConflict(host, device) || hasDistinctIdentity(host, device);
}

/** Returns the devices whose address no other device has used since, not even one that moved on. */
export function findLastHolders(devices: Device[]): Set<Device> {
  const lastUseTimes = new Map<string, number>();
  for (const { ip, lastSeen } of devices.flatMap((device) => device.ipHistory)) {
    lastUseTimes.set(ip, Math.max(lastSeen, lastUseTimes.get(ip) ?? 0));
  }
  return new Set(devices.filter(({ ip, lastSeen }) => lastSeen >= (lastUseTimes.get(ip) ?? 0)));
}

/** The user's confirm or split holds until the device is missing from a completed scan. */
export function hasValidAnswer(device: Device): boolean {
  return device.isIdentityAnswered && device.inLastCompletedScan;
}

export function createIpAndHostnameRule({ lastHolders, observedAt }: AddressContext): MatchRule {
  return {
    method: 'ipAndHostname',
    listKeys: ({ ip }) => [ip],
    evaluatePair(host, { device, evidence }) {
      const hostnameMatch = matchHostnames(host.evidence, evidence);
      if (hostnameMatch === null) return 'rejected';
      if (hostnameMatch === 'selfReported') return 'confirmed';

      if (!lastHolders.has(device)) return 'rejected';
      if (!wasSeenSince(device, observedAt - WEAK_HOSTNAME_TIMEOUT_MS)) return 'rejected';
      if (hostnameMatch === 'generic' && device.unconfirmedSince !== null) return 'unconfirmed';
      return hasChangedIdentity(host.evidence, evidence) ? 'unconfirmed' : 'confirmed';
    },
  };
}

/**
 * Follows a device to a new address while its own hostname source is silent. A stale reverse DNS
 * name can only remain on an address that the device has held, so those addresses are excluded.
 */
export const NEW_LEASE_RULE: MatchRule = {
  method: 'hostname',
  listKeys: ({ evidence }) => listNonGenericValues(evidence.reverseDnsHostnames),
  evaluatePair(host, { device, evidence }) {
    const isPossiblyStale = device.ipHistory.some(({ ip }) => ip === host.ip);
    return isPossiblyStale || isContradicted(host.evidence, evidence) ? 'rejected' : 'unconfirmed';
  },
};

export function createIpRule({ lastHolders, observedAt }: AddressContext): MatchRule {
  return {
    method: 'ip',
    listKeys: ({ ip }) => [ip],
    evaluatePair(host, { device, evidence }) {
      const isPossible =
        lastHolders.has(device) &&
        wasSeenSince(device, observedAt - ADDRESS_TIMEOUT_MS) &&
        !isContradicted(host.evidence, evidence) &&
        // Unconfirmed clues can block too: one answer must not cover two different hosts.
        !hasConflict(host.evidence, extractEvidence(device.clues));
      if (!isPossible) return 'rejected';

      const isAnswered = hasValidAnswer(device) && !hasNewEvidence(host.evidence, evidence);
      return isAnswered ? 'confirmed' : 'unconfirmed';
    },
  };
}
