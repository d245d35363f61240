import { sortBy, uniqBy } from 'es-toolkit';

import type { PortProbeResult } from '@/types/probe';

/** Returns each port's latest conclusive result. */
export function mergePorts(
  stored: PortProbeResult[],
  probed: PortProbeResult[],
): PortProbeResult[] {
  const conclusive = probed.filter(({ state }) => state !== 'inconclusive');
  const latestResults = uniqBy([...conclusive, ...stored, ...probed], ({ port }) => port);
  return sortBy(latestResults, ['port']);
}
