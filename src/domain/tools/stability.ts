import { mean, median, windowed } from 'es-toolkit';

import type { PingSample, PingSeries, StabilityPayload } from '@/types/toolResult';

/** One lost ping of 60 is within the limit. */
const MAX_STABLE_LOSS_PERCENT = 2;
const MAX_STABLE_JITTER_MS = 30;

export type StabilityVerdict = 'stable' | 'wifi' | 'beyondWifi' | 'gatewayOnly' | 'unlocated';

/** Jitter is the mean absolute difference of consecutive timed replies. `pings` is not empty. */
export function summarizePings(pings: PingSample[]): PingSeries {
  const times = pings.filter((ping) => typeof ping === 'number');
  const differences = windowed(times, 2).map((pair) => Math.max(...pair) - Math.min(...pair));
  return {
    samples: pings.length,
    lossPct: (100 * pings.filter((ping) => ping === 'lost').length) / pings.length,
    jitterMs: differences.length > 0 ? mean(differences) : null,
    latencyMs: times.length > 0 ? median(times) : null,
    pings: [...pings],
  };
}

function isStable({ lossPct, jitterMs }: PingSeries): boolean {
  return lossPct <= MAX_STABLE_LOSS_PERCENT && (jitterMs ?? 0) <= MAX_STABLE_JITTER_MS;
}

export function classifyStability({ gateway, ...internet }: StabilityPayload): StabilityVerdict {
  if (typeof gateway === 'string') return isStable(internet) ? 'stable' : 'unlocated';
  if (isStable(gateway)) return isStable(internet) ? 'stable' : 'beyondWifi';
  // Internet pings cross the same Wi-Fi, and many routers answer ICMP at a low priority.
  return isStable(internet) ? 'gatewayOnly' : 'wifi';
}
