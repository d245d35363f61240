import type { ScanProbe } from '@/types/probe';
import type { NetworkTransports } from '@/types/sockets';

import { identifyHosts } from './identifyHosts';
import { scanNetwork } from './scanNetwork';

export function createScanProbe(transports: NetworkTransports): ScanProbe {
  return {
    scanNetwork: (request) => scanNetwork(transports, request),
    identifyHosts: (request) => identifyHosts(transports, request),
  };
}
