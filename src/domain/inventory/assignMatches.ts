import { compareIps } from '@/domain/network/ipAddress';
import type { Device, MatchMethod } from '@/types/device';

import type { Evidence } from './evidence';

export interface HostCandidate {
  /** The key of this host's match in the result. */
  id: string;
  ip: string;
  isThisPhone: boolean;
  evidence: Evidence;
}

interface DeviceCandidate extends HostCandidate {
  device: Device;
}

export type Verdict = 'confirmed' | 'unconfirmed' | 'rejected';

export interface MatchRule {
  method: MatchMethod;
  /** Only a host and a device with a common key are evaluated, which keeps matching near-linear. */
  listKeys(candidate: HostCandidate): string[];
  evaluatePair(host: HostCandidate, known: DeviceCandidate): Verdict;
}

export interface DeviceMatch {
  device: Device;
  method: MatchMethod;
  isConfirmed: boolean;
}

interface Pair {
  host: HostCandidate;
  known: DeviceCandidate;
}

export function createDeviceCandidate(device: Device, evidence: Evidence): DeviceCandidate {
  return { id: device.id, ip: device.ip, isThisPhone: device.isThisPhone, evidence, device };
}

function listPairs(rule: MatchRule, hosts: HostCandidate[], devices: DeviceCandidate[]): Pair[] {
  const devicesByKey = new Map<string, DeviceCandidate[]>();
  for (const known of devices) {
    for (const key of rule.listKeys(known)) {
      devicesByKey.set(key, [...(devicesByKey.get(key) ?? []), known]);
    }
  }
  return hosts.flatMap((host) =>
    rule
      .listKeys(host)
      .flatMap((key) => devicesByKey.get(key) ?? [])
      .filter((known) => known.isThisPhone === host.isThisPhone)
      .map((known) => ({ host, known })),
  );
}

/** A total order, so that the result does not depend on the order of hosts or devices. */
function comparePairs(left: Pair, right: Pair): number {
  return (
    right.known.device.lastSeen - left.known.device.lastSeen ||
    Number(right.host.ip === right.known.ip) - Number(left.host.ip === left.known.ip) ||
    compareIps(left.host.ip, right.host.ip) ||
    left.host.id.localeCompare(right.host.id) ||
    left.known.id.localeCompare(right.known.id)
  );
}

/** Applies each of `rules` to all hosts before the next, one to one. Returns matches by host id. */
export function assignMatches(
  rules: MatchRule[],
  hosts: HostCandidate[],
  devices: DeviceCandidate[],
): Map<string, DeviceMatch> {
  const matches = new Map<string, DeviceMatch>();
  const matchedDeviceIds = new Set<string>();
  for (const rule of rules) {
    const unmatchedHosts = hosts.filter((host) => !matches.has(host.id));
    for (const { host, known } of listPairs(rule, unmatchedHosts, devices).sort(comparePairs)) {
      if (matches.has(host.id) || matchedDeviceIds.has(known.id)) continue;
      const verdict = rule.evaluatePair(host, known);
      if (verdict === 'rejected') continue;
      const isConfirmed = verdict === 'confirmed';
      matches.set(host.id, { device: known.device, method: rule.method, isConfirmed });
      matchedDeviceIds.add(known.id);
    }
  }
  return matches;
}
