import type { Device } from '@/types/device';
import type { DiscoveredHost } from '@/types/probe';

import {
  createIpAndHostnameRule,
  createIpRule,
  createNewLeaseRule,
  findLastHolders,
} from './addressRules';
import { assignMatches, createDeviceCandidate, type DeviceMatch } from './assignMatches';
import { listConfirmedClues } from './clues';
import { extractEvidence } from './evidence';
import { HOSTNAME_RULE, MAC_RULE, STABLE_ID_RULE, THIS_PHONE_RULE } from './identityRules';

interface MatchDevicesInput {
  hosts: DiscoveredHost[];
  devices: Device[];
  /** The network's shared values, including those of this scan. */
  sharedValues: ReadonlySet<string>;
  clockTime: number;
}

/** Returns matches by host address. A host without a match is a new device. */
export function matchDevices(input: MatchDevicesInput): Map<string, DeviceMatch> {
  const { hosts, devices, sharedValues, clockTime } = input;
  const addressContext = { lastHolders: findLastHolders(devices), clockTime };
  const rules = [
    THIS_PHONE_RULE,
    MAC_RULE,
    STABLE_ID_RULE,
    createIpAndHostnameRule(addressContext),
    HOSTNAME_RULE,
    createNewLeaseRule(devices),
    createIpRule(addressContext),
  ];
  const hostCandidates = hosts.map(({ ip, responseMethod, clues }) => ({
    id: ip,
    ip,
    isThisPhone: responseMethod === 'self',
    evidence: extractEvidence(clues, sharedValues),
  }));
  const deviceCandidates = devices.map((device) =>
    createDeviceCandidate(device, extractEvidence(listConfirmedClues(device), sharedValues)),
  );
  return assignMatches(rules, hostCandidates, deviceCandidates);
}
