import BONJOUR_SERVICE_TYPES from '@/config/bonjourServiceTypes.json';
import { extractServiceClues } from '@/scanner/protocols/dnsSd';
import type { ScanContext } from '@/scanner/scanContext';

import type { EvidenceSource } from './EvidenceSource';

/** Records clues and no response: a cache or a sleep proxy can answer for an absent host. */
export async function openBonjourSource(context: ScanContext): Promise<EvidenceSource> {
  const { registry, transports } = context;
  const stopBrowsing = transports.bonjour.browseServices(BONJOUR_SERVICE_TYPES, (service) => {
    const clues = extractServiceClues(service);
    service.addresses.forEach((ip) => registry.recordClues(ip, clues));
  });
  return { close: async () => stopBrowsing() };
}
