import { DAY_MS } from '@/config/time';
import type { Device } from '@/types/device';

import type { MatchRule } from './assignMatches';
import {
  hasConflict,
  hasDifferentIdentifiers,
  hasDistinctIdentity,
  hasNewEvidence,
} from './conflicts';
import { type Evidence, extractEvidence, listNonGenericValues } from './evidence';
import { matchHostnames } from './identityRules';

const WEAK_HOSTNAME_TIMEOUT_MS = DAY_MS;
const ADDRESS_TIMEOUT_MS = 7 * DAY_MS;

function wasSeenSince(device: Device, time: number): boolean {
  return device.inLastCompletedScan || device.lastSeen >= time;
}

function isContradicted(host: Evidence, device: Evidence): boolean {
  return hasConflict(host, device) || hasDistinctIdentity(host, device);
}

/** Returns the time at which each address was last in use, also by a device that has moved since. */
function mapLastUseTimes(devices: Device[]): Map<string, number> {
  const lastUseTimes = new Map<string, number>();
  for (const { ip, lastSeen } of devices.flatMap((device) => device.ipHistory)) {
    lastUseTimes.set(ip, Math.max(lastSeen, lastUseTimes.get(ip) ?? lastSeen));
  }
  return lastUseTimes;
}

/** Returns the ids of the devices that have not been missing since the user's confirm or split. */
export function findAnsweredDeviceIds(devices: Device[]): Set<string> {
  // The phone is in every scan, so its record also dates a cancelled or failed one.
  const previousScanAt = devices.find((device) => device.isThisPhone)?.lastSeen ?? Infinity;
  const answeredDevices = devices.filter(
    (device) => device.isIdentityAnswered && wasSeenSince(device, previousScanAt),
  );
  return new Set(answeredDevices.map((device) => device.id));
}

export function createIpAndHostnameRule(observedAt: number): MatchRule {
  return {
    method: 'ipAndHostname',
    listKeys: ({ ip }) => [ip],
    evaluatePair(host, { device, evidence }) {
      const hostnameMatch = matchHostnames(host.evidence, evidence);
      if (hostnameMatch === null) return 'rejected';
      if (hostnameMatch === 'selfReported') return 'confirmed';

      if (!wasSeenSince(device, observedAt - WEAK_HOSTNAME_TIMEOUT_MS)) return 'rejected';
      if (hostnameMatch === 'generic' && device.unconfirmedSince !== null) return 'unconfirmed';
      return hasDifferentIdentifiers(host.evidence, evidence) ? 'unconfirmed' : 'confirmed';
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

export function createIpRule(
  devices: Device[],
  sharedValues: ReadonlySet<string>,
  observedAt: number,
): MatchRule {
  const lastUseTimes = mapLastUseTimes(devices);
  const answeredDeviceIds = findAnsweredDeviceIds(devices);
  return {
    method: 'ip',
    listKeys: ({ ip }) => [ip],
    evaluatePair(host, { device, evidence }) {
      const isLastHolder = device.lastSeen >= (lastUseTimes.get(host.ip) ?? device.lastSeen);
      const isPossible =
        isLastHolder &&
        wasSeenSince(device, observedAt - ADDRESS_TIMEOUT_MS) &&
        !isContradicted(host.evidence, evidence) &&
        // Unconfirmed clues can block too: one answer must not cover two different hosts.
        !hasConflict(host.evidence, extractEvidence(device.clues, sharedValues));
      if (!isPossible) return 'rejected';

      const isAnswered =
        answeredDeviceIds.has(device.id) && !hasNewEvidence(host.evidence, evidence);
      return isAnswered ? 'confirmed' : 'unconfirmed';
    },
  };
}
