import { difference, pick } from 'es-toolkit';

import { compareIps } from '@/domain/network/ipAddress';
import { type Device, OBSERVED_FIELDS, type ObservedState } from '@/types/device';
import type { Network } from '@/types/network';
import type { DiscoveredHost } from '@/types/probe';
import type { Observation } from '@/types/scan';

import { hasValidAnswer } from './addressRules';
import type { DeviceMatch } from './assignMatches';
import { createDevice } from './createDevice';
import { extractEvidence } from './evidence';
import { matchDevices } from './matchDevices';
import { observeHost } from './observeHost';
import { findSharedValues } from './sharedValues';

const MAX_SHARED_VALUES = 1000;

interface ApplyScanInput {
  network: Network;
  /** The network's undeleted records that are free to match, merged ones included. */
  devices: Device[];
  hosts: DiscoveredHost[];
  observedAt: number;
  /** Measures the matching timeouts. Defaults to `observedAt`. */
  clockTime?: number;
  createId: () => string;
}

interface ApplyScanResult {
  network: Network;
  /** The created and updated records, by address. */
  observedDevices: Device[];
  /** In the order of `observedDevices`. */
  observations: Omit<Observation, 'scanId'>[];
}

function applyMatch(match: DeviceMatch, state: ObservedState): Device {
  const { device, isConfirmed } = match;
  if (isConfirmed) {
    return {
      ...device,
      ...state,
      unconfirmedSince: null,
      confirmedState: null,
      isIdentityAnswered: hasValidAnswer(device),
    };
  }
  return {
    ...device,
    ...state,
    unconfirmedSince: device.unconfirmedSince ?? state.lastSeen,
    confirmedState: device.confirmedState ?? pick(device, OBSERVED_FIELDS),
    isIdentityAnswered: false,
  };
}

/** Matches `hosts` to `devices` and returns what the scan adds to the inventory. */
export function applyScan(input: ApplyScanInput): ApplyScanResult {
  const { network, devices, observedAt, clockTime = observedAt, createId } = input;
  const hosts = [...input.hosts].sort((left, right) => compareIps(left.ip, right.ip));
  const scanValues = findSharedValues(hosts.map((host) => extractEvidence(host.clues)));
  const sharedValues = new Set([...difference(network.sharedValues, scanValues), ...scanValues]);
  const matches = matchDevices({ hosts, devices, sharedValues, clockTime });
  const context = { gatewayIp: network.gatewayIp, sharedValues, observedAt };

  const results = hosts.map((host) => {
    const match = matches.get(host.ip);
    const { state, observation } = observeHost(host, match, context);
    const device = match
      ? applyMatch(match, state)
      : createDevice({
          ...state,
          id: createId(),
          networkId: network.id,
          firstSeen: observedAt,
          isThisPhone: host.responseMethod === 'self',
        });
    return { device, observation: { ...observation, deviceId: device.id } };
  });
  return {
    network: { ...network, sharedValues: [...sharedValues].slice(-MAX_SHARED_VALUES) },
    observedDevices: results.map(({ device }) => device),
    observations: results.map(({ observation }) => observation),
  };
}
