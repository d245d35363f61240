import { randomUUID } from 'node:crypto';

import { createDatabase } from '@/db/createDatabase';
import { createScanProbe } from '@/scanner/createScanProbe';
import type { NetworkTransports } from '@/types/sockets';
import { buildWifiInfo } from '@dev/fakes/buildHost';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import { openNodeConnection } from '@dev/node/openNodeConnection';

import type { ScanArguments } from './parseScanArguments';

/** Creates `Services` with the real scanner and database. The gateway is also the DNS server. */
export function createScanServices(
  { localIp, prefixLength, gatewayIp, databasePath }: ScanArguments,
  transports: NetworkTransports,
) {
  const fakeServices = createFakeServices();
  fakeServices.wifi.setWifiInfo(
    buildWifiInfo({
      ip: localIp,
      prefixLength,
      gatewayIp,
      dnsServers: [gatewayIp],
      ssid: null,
      bssid: null,
      security: null,
    }),
  );
  return {
    ...fakeServices,
    createId: randomUUID,
    database: createDatabase(() => openNodeConnection(databasePath)),
    scanProbe: createScanProbe(transports),
  };
}

export type ScanCommandServices = ReturnType<typeof createScanServices>;
