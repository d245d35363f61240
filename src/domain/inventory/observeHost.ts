import { findVendorClue } from '@/domain/identification/findVendorClue';
import type { Clue } from '@/types/clue';
import type { AddressInterval, ObservedState } from '@/types/device';
import type { DiscoveredHost } from '@/types/probe';
import type { Observation } from '@/types/scan';

import type { DeviceMatch } from './assignMatches';
import { isIdentifierClue, isValidClue, mergeClues } from './clues';
import { deriveDeviceFields } from './deriveDeviceFields';
import { mergePorts } from './mergePorts';
import { type SelectedName, selectName, selectStoredName } from './names';

const MAX_ADDRESS_INTERVALS = 30;

interface ScanContext {
  gatewayIp: string | null;
  sharedValues: ReadonlySet<string>;
  observedAt: number;
}

/** A shared MAC address belongs to an extender, and so does the vendor derived from it. */
function removeSharedClues<Item extends Clue>(
  clues: Item[],
  sharedValues: ReadonlySet<string>,
): Item[] {
  const isShared = (clue: Clue) =>
    isIdentifierClue(clue) && sharedValues.has(clue.value.toLowerCase());
  const hasSharedMac = clues.some((clue) => clue.kind === 'macAddress' && isShared(clue));
  return clues.filter((clue) => !isShared(clue) && !(hasSharedMac && clue.kind === 'vendor'));
}

/** Unconfirmed results can be another host's, so a confirmed match or a new address discards them. */
function selectStoredState(
  match: DeviceMatch | undefined,
  ip: string,
): Pick<ObservedState, 'clues' | 'ports'> {
  if (!match) return { clues: [], ports: [] };
  const { device, isConfirmed } = match;
  return isConfirmed || device.ip !== ip ? (device.confirmedState ?? device) : device;
}

function extendIpHistory(history: AddressInterval[], ip: string, time: number): AddressInterval[] {
  const [latest, ...earlier] = history;
  if (latest?.ip === ip) return [{ ...latest, lastSeen: time }, ...earlier];
  return [{ ip, firstSeen: time, lastSeen: time }, ...history].slice(0, MAX_ADDRESS_INTERVALS);
}

/**
 * An observation records the displayed name while any source responds, so that a rename across a
 * silent scan is detected. An unconfirmed host gets no name from a source that it did not answer.
 */
function resolveName(
  reported: SelectedName | null,
  displayed: SelectedName | null,
  isConfirmed: boolean,
): SelectedName | null {
  if (!reported) return null;
  return isConfirmed || reported.sourceKey === displayed?.sourceKey ? displayed : reported;
}

/** Returns the observation of `host` and its device's next state. No `match` means a new device. */
export function observeHost(
  host: DiscoveredHost,
  match: DeviceMatch | undefined,
  { gatewayIp, sharedValues, observedAt }: ScanContext,
): { state: ObservedState; observation: Omit<Observation, 'scanId' | 'deviceId'> } {
  const { ip, responseMethod, rttMs } = host;
  const isConfirmed = match?.isConfirmed ?? true;
  const matchMethod = match?.method ?? 'new';

  const hostClues = removeSharedClues(host.clues.filter(isValidClue), sharedValues);
  const vendorClue = findVendorClue(hostClues);
  const reportedClues = vendorClue ? [...hostClues, vendorClue] : hostClues;
  const stored = selectStoredState(match, ip);
  const storedClues = removeSharedClues(stored.clues, sharedValues);
  const clues = mergeClues(storedClues, reportedClues, { observedAt, isConfirmed });

  const displayed = selectStoredName(clues, storedClues);
  const resolved = resolveName(selectName(hostClues), displayed, isConfirmed);
  const ports = mergePorts(stored.ports, host.ports);
  const isGateway = ip === gatewayIp;
  return {
    state: {
      ...deriveDeviceFields({ clues, ports, isGateway, isThisPhone: responseMethod === 'self' }),
      lastSeen: observedAt,
      lastKnownName: displayed?.name ?? null,
      nameIsHistorical:
        displayed !== null && displayed.name.toLowerCase() !== resolved?.name.toLowerCase(),
      isGateway,
      ip,
      ipHistory: extendIpHistory(match?.device.ipHistory ?? [], ip, observedAt),
      clues,
      ports,
      matchMethod,
    },
    observation: {
      ip,
      resolvedName: resolved?.name ?? null,
      nameSource: resolved?.sourceKey ?? null,
      vendorClue: vendorClue?.value ?? null,
      responseMethod,
      rttMs,
      matchMethod,
      identityUnconfirmed: !isConfirmed,
      ports: host.ports,
    },
  };
}
