import { isSubset } from 'es-toolkit';

import { isPrivateMacAddress } from '@/domain/network/macAddress';

import {
  type Evidence,
  listHostnames,
  listIdentifierValues,
  listNonGenericValues,
  listValues,
  selectHostnameField,
  type SourcedValue,
} from './evidence';
import { removeNumericSuffix } from './hostnames';

const UDN_SOURCE_KEY = 'upnp:stableId';

/** True if both sides have values and share none. */
function areDisjoint(left: string[], right: string[]): boolean {
  return left.length > 0 && right.length > 0 && !left.some((value) => right.includes(value));
}

function hasSourceConflict(left: SourcedValue[], right: SourcedValue[]): boolean {
  return left.some(({ sourceKey }) => {
    const listSourceValues = (entries: SourcedValue[]) =>
      listValues(entries.filter((entry) => entry.sourceKey === sourceKey));
    return areDisjoint(listSourceValues(left), listSourceValues(right));
  });
}

function hasMacConflict(host: Evidence, device: Evidence): boolean {
  const listGlobalAddresses = (evidence: Evidence) =>
    listValues(evidence.macAddresses).filter((macAddress) => !isPrivateMacAddress(macAddress));
  return areDisjoint(listGlobalAddresses(host), listGlobalAddresses(device));
}

function hasHostnameConflict(host: Evidence, device: Evidence): boolean {
  const field = selectHostnameField(host, device);
  const listBaseNames = (evidence: Evidence) =>
    evidence[field].map(({ sourceKey, value }) => ({
      sourceKey,
      value: removeNumericSuffix(value),
    }));
  return hasSourceConflict(listBaseNames(host), listBaseNames(device));
}

export function hasModelConflict(host: Evidence, device: Evidence): boolean {
  return hasSourceConflict(host.models, device.models);
}

/** A conflict blocks every match by hostname or address. */
export function hasConflict(host: Evidence, device: Evidence): boolean {
  return (
    hasMacConflict(host, device) ||
    hasModelConflict(host, device) ||
    hasHostnameConflict(host, device)
  );
}

function listSelfReportedValues(evidence: Evidence): string[] {
  const names = listNonGenericValues([
    ...evidence.friendlyNames,
    ...evidence.selfReportedHostnames,
  ]);
  return [...listIdentifierValues(evidence), ...names.map(removeNumericSuffix)];
}

function listDistinctiveValues(evidence: Evidence): string[] {
  const reverseDnsNames = listNonGenericValues(evidence.reverseDnsHostnames).map(
    removeNumericSuffix,
  );
  return [...listSelfReportedValues(evidence), ...reverseDnsNames];
}

/** True if both sides have an identifier or non-generic name, and share neither one nor a model. */
export function hasDistinctIdentity(host: Evidence, device: Evidence): boolean {
  const deviceModels = listValues(device.models);
  if (host.models.some(({ value }) => deviceModels.includes(value))) return false;

  // The host's reverse DNS name can be the device's stale one, so self-reported values overrule it.
  const isSelfReported = [host, device].every(
    (evidence) => listSelfReportedValues(evidence).length > 0,
  );
  const hostValues = isSelfReported ? listSelfReportedValues(host) : listDistinctiveValues(host);
  return areDisjoint(hostValues, listDistinctiveValues(device));
}

/** True if both sides have identifiers and share none. A new UDN alone can be a reboot. */
function hasDifferentIdentifiers(host: Evidence, device: Evidence): boolean {
  const isUdn = ({ sourceKey }: SourcedValue) => sourceKey === UDN_SOURCE_KEY;
  const isPossibleReboot =
    [...host.macAddresses, ...host.stableIds].every(isUdn) && device.stableIds.some(isUdn);
  return !isPossibleReboot && areDisjoint(listIdentifierValues(host), listIdentifierValues(device));
}

/** True if an identifier or the name set on the device differs, which outweighs a weak hostname. */
export function hasChangedIdentity(host: Evidence, device: Evidence): boolean {
  return (
    hasDifferentIdentifiers(host, device) ||
    hasSourceConflict(host.friendlyNames, device.friendlyNames)
  );
}

/** True if `host` reports an identifier, model or name that `device` does not have. */
export function hasNewEvidence(host: Evidence, device: Evidence): boolean {
  const listAllValues = (evidence: Evidence) => [
    ...listIdentifierValues(evidence),
    ...listValues([...evidence.models, ...evidence.friendlyNames, ...listHostnames(evidence)]),
  ];
  return !isSubset(listAllValues(device), listAllValues(host));
}
