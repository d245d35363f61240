import { uniq } from 'es-toolkit';

import { isInSubnet } from '@/domain/network/scanRange';
import type { DiscoveredHost, IdentityRequest } from '@/types/probe';
import type { NetworkTransports } from '@/types/sockets';

import { createScanContext } from './scanContext';
import { UNICAST_SOURCES, withSources } from './sources/withSources';
import { sweepAddress } from './sweep';

export async function identifyHosts(
  transports: NetworkTransports,
  request: IdentityRequest,
): Promise<DiscoveredHost[]> {
  const { wifi, addresses } = request;
  const targets = uniq(addresses).filter((ip) => ip !== wifi.ip && isInSubnet(ip, wifi));
  const context = createScanContext(transports, request, targets);

  await withSources(context, UNICAST_SOURCES, (sources) =>
    Promise.all(targets.map((ip, index) => sweepAddress(context, sources, ip, index))),
  );
  return context.registry.listHosts();
}
