import type { BonjourBrowser, NetworkTransports } from '@/types/sockets';

import { createNodeIcmpClient } from './createNodeIcmpClient';
import { createNodeTcpClient } from './createNodeTcpClient';
import { createNodeUdpClient } from './createNodeUdpClient';

/** Node has no system Bonjour browser, so every mDNS clue comes from the scanner's own queries. */
const emptyBonjourBrowser: BonjourBrowser = { browseServices: () => () => {} };

/** Creates the scanner's transports over Node sockets that are bound to `localIp`. */
export function createNodeTransports(localIp: string): NetworkTransports {
  return {
    tcp: createNodeTcpClient(localIp),
    udp: createNodeUdpClient(localIp),
    icmp: createNodeIcmpClient(localIp),
    bonjour: emptyBonjourBrowser,
  };
}
