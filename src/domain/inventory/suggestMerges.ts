import { intersection, sortBy } from 'es-toolkit';

import type { Device } from '@/types/device';
import type { MergeSuggestion } from '@/types/deviceViews';

import { hasModelConflict } from './conflicts';
import { type Evidence, extractEvidence, listHostnames, listValues } from './evidence';

const MAX_SUGGESTIONS = 3;

type Reason = MergeSuggestion['reason'];

/** Positive only if one device was last seen before the other was first seen. */
function getGapMs(left: Device, right: Device): number {
  return Math.max(left.firstSeen - right.lastSeen, right.firstSeen - left.lastSeen);
}

function listNames(evidence: Evidence): string[] {
  return listValues([...evidence.friendlyNames, ...listHostnames(evidence)]);
}

function findReason(device: Device, evidence: Evidence, other: Device): Reason | null {
  if (device.splitFromDeviceId === other.id || other.splitFromDeviceId === device.id) return null;

  const otherEvidence = extractEvidence(other.clues);
  if (hasModelConflict(evidence, otherEvidence)) return null;
  if (intersection(listNames(evidence), listNames(otherEvidence)).length > 0) return 'sameName';

  const [earlier, later] = device.firstSeen < other.firstSeen ? [device, other] : [other, device];
  return later.ipHistory.at(-1)?.ip === earlier.ip ? 'sameAddress' : null;
}

function isMergeable(device: Device): boolean {
  return !device.isThisPhone && !device.deleted && device.mergedIntoDeviceId === null;
}

/** Returns likely duplicates of `device`: equal names first, then the closest in time. */
export function suggestMerges(
  device: Device,
  others: Device[],
): { deviceId: string; reason: Reason }[] {
  if (!isMergeable(device)) return [];

  const evidence = extractEvidence(device.clues);
  const candidates = others.filter((other) => isMergeable(other) && getGapMs(device, other) > 0);
  const suggestions = sortBy(candidates, [(other) => getGapMs(device, other)]).flatMap((other) => {
    const reason = findReason(device, evidence, other);
    return reason ? [{ deviceId: other.id, reason }] : [];
  });
  const rankedSuggestions = sortBy(suggestions, [({ reason }) => Number(reason !== 'sameName')]);
  return rankedSuggestions.slice(0, MAX_SUGGESTIONS);
}
