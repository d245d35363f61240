import type { Device } from '@/types/device';

import { assignMatches, createDeviceCandidate } from './assignMatches';
import { extractEvidence } from './evidence';
import { HOSTNAME_RULE, MAC_RULE, STABLE_ID_RULE, THIS_PHONE_RULE } from './identityRules';
import { groupPortableClues, listPortableClues } from './portableClues';
import { findSharedValues } from './sharedValues';

/** Returns confirmed matches only, and ignores addresses, which mean nothing across subnets. */
export function matchDevicesAcrossNetworks(
  devices: Device[],
  knownDevices: Device[],
  storedSharedValues: string[] = [],
): { deviceId: string; knownDeviceId: string }[] {
  const sharedValues = new Set([
    ...storedSharedValues,
    ...[devices, knownDevices].flatMap((records) =>
      findSharedValues(groupPortableClues(records).map((clues) => extractEvidence(clues))),
    ),
  ]);
  const listCandidates = (records: Device[]) =>
    records
      .filter((device) => !device.deleted)
      .map((device) =>
        createDeviceCandidate(device, extractEvidence(listPortableClues(device), sharedValues)),
      );

  const rules = [THIS_PHONE_RULE, MAC_RULE, STABLE_ID_RULE, HOSTNAME_RULE];
  return [...assignMatches(rules, listCandidates(devices), listCandidates(knownDevices))]
    .filter(([, match]) => match.isConfirmed)
    .map(([deviceId, match]) => ({ deviceId, knownDeviceId: match.device.id }));
}
