import { intersection, orderBy } from 'es-toolkit';

import { getSubnetCidr } from '@/domain/network/ipAddress';
import type { Clue } from '@/types/clue';
import type { Device } from '@/types/device';
import type { Network } from '@/types/network';
import type { DiscoveredHost } from '@/types/probe';
import type { WifiInfo } from '@/types/wifi';

import {
  extractEvidence,
  listHostnames,
  listIdentifierValues,
  listNonGenericValues,
} from './evidence';
import { filterPortableClues, groupPortableClues } from './portableClues';
import { containsUnitAddress, isUnitIdentifier } from './routerUnit';
import { findSharedValues } from './sharedValues';

const MIN_EVIDENCE_DEVICES = 2;
/** Sets of this size with only the gateway in common outweigh the gateway's identifier. */
const MIN_CONTRADICTING_DEVICES = 4;

export interface NetworkCandidate {
  network: Network;
  devices: Device[];
}

interface MatchNetworkInput {
  wifi: WifiInfo;
  hosts: DiscoveredHost[];
  candidates: NetworkCandidate[];
}

/** A value that the operating system withholds contradicts nothing. */
function areCompatible(left: string | null, right: string | null): boolean {
  return left === null || right === null || left === right;
}

export function hasEqualAddressing(network: Network, wifi: WifiInfo): boolean {
  return (
    network.subnetCidr === getSubnetCidr(wifi) && areCompatible(network.gatewayIp, wifi.gatewayIp)
  );
}

export function isKnownBssid(network: Network, { bssid }: WifiInfo): boolean {
  return bssid !== null && network.knownBssids.includes(bssid);
}

/** A router's other band can have its own SSID, but its BSSID comes from the same unit. */
function isForeignAccessPoint(network: Network, { ssid, bssid }: WifiInfo): boolean {
  const isSameUnit = bssid !== null && containsUnitAddress(bssid, network);
  return !areCompatible(network.ssid, ssid) && !isSameUnit;
}

/** Returns the identifiers and non-generic hostnames in `clues`. */
export function listIdentityValues(clues: Clue[], sharedValues?: ReadonlySet<string>): string[] {
  const evidence = extractEvidence(clues, sharedValues);
  return [...listIdentifierValues(evidence), ...listNonGenericValues(listHostnames(evidence))];
}

/** Returns the identity values of each device that has any. */
function buildEvidenceSet(clueLists: Clue[][], sharedValues: ReadonlySet<string>): string[][] {
  return clueLists
    .map((clues) => listIdentityValues(clues, sharedValues))
    .filter((values) => values.length > 0);
}

function countCommonDevices(evidenceSet: string[][], otherSet: string[][]): number {
  const otherValues = new Set(otherSet.flat());
  return evidenceSet.filter((values) => values.some((value) => otherValues.has(value))).length;
}

function compareCandidate({ network, devices }: NetworkCandidate, input: MatchNetworkInput) {
  const { wifi } = input;
  const hosts = input.hosts.filter((host) => host.responseMethod !== 'self');
  const isGateway = (host: DiscoveredHost) => host.ip === wifi.gatewayIp;
  const sharedValues = new Set([
    ...network.sharedValues,
    ...findSharedValues(hosts.map((host) => extractEvidence(host.clues))),
  ]);
  const buildHostSet = (members: DiscoveredHost[]) =>
    buildEvidenceSet(
      members.map((host) => filterPortableClues(host.clues, isGateway(host))),
      sharedValues,
    );
  const buildDeviceSet = (members: Device[]) =>
    buildEvidenceSet(groupPortableClues(members), sharedValues);

  const commonGatewayValues = intersection(
    buildHostSet(hosts.filter(isGateway)).flat(),
    buildDeviceSet(devices.filter((device) => device.isGateway)).flat(),
  );
  const hostSet = buildHostSet(hosts);
  const deviceSet = buildDeviceSet(devices);
  const commonCount = Math.min(
    countCommonDevices(hostSet, deviceSet),
    countCommonDevices(deviceSet, hostSet),
  );
  const smallerSetSize = Math.min(hostSet.length, deviceSet.length);
  const isGatewayContradicted =
    commonCount === 1 &&
    (smallerSetSize >= MIN_CONTRADICTING_DEVICES || isForeignAccessPoint(network, wifi));
  return {
    network,
    hasKnownBssid: isKnownBssid(network, wifi),
    hasEqualGateway: commonGatewayValues.some(
      (value) => !isGatewayContradicted || isUnitIdentifier(value, network),
    ),
    commonCount,
    smallerSetSize,
  };
}

/** Returns the known network that a scan belongs to, or null for a new network. */
export function matchNetwork(input: MatchNetworkInput): Network | null {
  const { wifi } = input;
  const candidates = input.candidates.filter(({ network }) => hasEqualAddressing(network, wifi));
  const comparisons = orderBy(candidates, [({ network }) => network.lastSeen], ['desc']).map(
    (candidate) => compareCandidate(candidate, input),
  );
  const undecided = comparisons.filter(
    ({ smallerSetSize }) => smallerSetSize < MIN_EVIDENCE_DEVICES,
  );

  const match =
    comparisons.find(({ hasKnownBssid, hasEqualGateway }) => hasKnownBssid || hasEqualGateway) ??
    comparisons.find(
      ({ commonCount, smallerSetSize }) =>
        commonCount >= MIN_EVIDENCE_DEVICES && commonCount >= smallerSetSize / 2,
    ) ??
    undecided.find(({ network }) => wifi.ssid !== null && network.ssid === wifi.ssid) ??
    undecided.find(({ network }) => areCompatible(network.ssid, wifi.ssid));
  return match?.network ?? null;
}
