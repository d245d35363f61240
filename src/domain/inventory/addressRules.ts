import { DAY_MS } from '@/config/time';
import type { Device } from '@/types/device';

import type { HostCandidate, MatchRule } from './assignMatches';
import { hasConflict, hasChangedIdentity, hasDistinctIdentity, hasNewEvidence } from './conflicts';
import { type Evidence, extractEvidence, listNonGenericValues, listValues } from './evidence';
import { matchHostnames } from './identityRules';

const WEAK_HOSTNAME_TIMEOUT_MS = DAY_MS;
const ADDRESS_TIMEOUT_MS = 7 * DAY_MS;

interface AddressContext {
  lastHolders: ReadonlySet<Device>;
  clockTime: number;
}

/** `lastSeen` is ahead of `clockTime` after the clock was set back, and then proves no recency. */
function wasSeenWithin(device: Device, clockTime: number, timeoutMs: number): boolean {
  return device.inLastCompletedScan || Math.abs(clockTime - device.lastSeen) <= timeoutMs;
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

export function createIpAndHostnameRule({ lastHolders, clockTime }: AddressContext): MatchRule {
  return {
    method: 'ipAndHostname',
    listKeys: ({ ip }) => [ip],
    evaluatePair(host, { device, evidence }) {
      const hostnameMatch = matchHostnames(host.evidence, evidence);
      if (hostnameMatch === null) return 'rejected';
      if (hostnameMatch === 'selfReported') return 'confirmed';

      if (!lastHolders.has(device)) return 'rejected';
      if (!wasSeenWithin(device, clockTime, WEAK_HOSTNAME_TIMEOUT_MS)) return 'rejected';
      if (hostnameMatch === 'generic' && device.unconfirmedSince !== null) return 'unconfirmed';
      return hasChangedIdentity(host.evidence, evidence) ? 'unconfirmed' : 'confirmed';
    },
  };
}

/** A reverse DNS name can be stale only on an address that a device with that name has held. */
function isPossiblyStale(host: HostCandidate, devices: Device[]): boolean {
  const heldNames = devices
    .filter((device) => device.ipHistory.some(({ ip }) => ip === host.ip))
    .flatMap((device) => listValues(extractEvidence(device.clues).reverseDnsHostnames));
  return host.evidence.reverseDnsHostnames.some(({ value }) => heldNames.includes(value));
}

/** Follows a device to a new address by reverse DNS while its own hostname source is silent. */
export function createNewLeaseRule(devices: Device[]): MatchRule {
  return {
    method: 'hostname',
    listKeys: ({ evidence }) => listNonGenericValues(evidence.reverseDnsHostnames),
    evaluatePair(host, { evidence }) {
      const isPossible =
        !isContradicted(host.evidence, evidence) && !isPossiblyStale(host, devices);
      return isPossible ? 'unconfirmed' : 'rejected';
    },
  };
}

export function createIpRule({ lastHolders, clockTime }: AddressContext): MatchRule {
  return {
    method: 'ip',
    listKeys: ({ ip }) => [ip],
    evaluatePair(host, { device, evidence }) {
      const isPossible =
        lastHolders.has(device) &&
        wasSeenWithin(device, clockTime, ADDRESS_TIMEOUT_MS) &&
        !isContradicted(host.evidence, evidence) &&
        // Unconfirmed clues can block too: one answer must not cover two different hosts.
        !hasConflict(host.evidence, extractEvidence(device.clues));
      if (!isPossible) return 'rejected';

      const isAnswered = hasValidAnswer(device) && !hasNewEvidence(host.evidence, evidence);
      return isAnswered ? 'confirmed' : 'unconfirmed';
    },
  };
}
