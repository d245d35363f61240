import { uniqBy } from 'es-toolkit';
import fc from 'fast-check';

import { getActiveScan } from '@/services/scan/activeScan';
import { cancelActiveScan } from '@/services/scan/cancelActiveScan';
import { saveEarlyResults } from '@/services/scan/saveEarlyResults';
import { startPausedScan } from '@/services/scan/testing/partialScans';
import { buildHost, buildWifiInfo } from '@dev/fakes/buildHost';
import { MemoryStorage } from '@dev/fakes/MemoryStorage';

const ACCESS_POINTS = [
  { prefix: '192.0.2', ssid: 'Home', bssid: '50:c7:bf:00:00:02' },
  { prefix: '192.0.2', ssid: null, bssid: null },
  { prefix: '198.51.100', ssid: 'Fibre', bssid: '3c:a6:2f:00:00:01' },
];

/** Each of these hostnames belongs to one physical device. */
export const UNIQUE_HOSTNAMES = ['lounge-tv', 'study-laptop', 'printer-1'];

const DEVICES = [
  { hostname: 'lounge-tv', stableId: 'tv-udn', model: 'Bravia' },
  { hostname: 'study-laptop', macAddress: '00:1b:21:00:00:78' },
  { hostname: 'printer-1' },
  { hostname: 'iPhone' },
  { hostname: 'iPhone' },
  { reverseDnsName: 'attic' },
  {},
];

const responseArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICES.length - 1),
  addressOffset: fc.constantFrom(0, 0, 0, 1),
  hasClues: fc.constantFrom(true, true, false),
  openPorts: fc.subarray([23, 445]),
});

export const scanArbitrary = fc.record({
  accessPoint: fc.constantFrom(ACCESS_POINTS[0], ...ACCESS_POINTS),
  responses: fc.uniqueArray(responseArbitrary, { selector: ({ deviceIndex }) => deviceIndex }),
  ending: fc.constantFrom('completed', 'completed', 'cancelled', 'failed', 'savedEarly'),
});

function buildHosts({ accessPoint: { prefix }, responses }) {
  const hosts = responses.map(({ deviceIndex, addressOffset, hasClues, openPorts }) =>
    buildHost({
      ip: `${prefix}.${1 + deviceIndex + addressOffset}`,
      openPorts,
      ...(hasClues && DEVICES[deviceIndex]),
    }),
  );
  return uniqBy(hosts, ({ ip }) => ip);
}

export async function finishActiveScan(services) {
  const activeScan = getActiveScan(services);
  services.scanProbe.resumeScan();
  await activeScan?.outcome;
}

/** A scan that is saved early keeps running during the following operations. */
export async function runScanOperation(services, scan) {
  await finishActiveScan(services);
  const { prefix, ...names } = scan.accessPoint;
  services.wifi.setWifiInfo(
    buildWifiInfo({ ...names, ip: `${prefix}.100`, gatewayIp: `${prefix}.1` }),
  );
  await startPausedScan({ ...services, entitlementStorage: new MemoryStorage() }, buildHosts(scan));

  if (scan.ending === 'savedEarly') return saveEarlyResults(services);
  if (scan.ending === 'cancelled') return cancelActiveScan(services);
  if (scan.ending === 'failed') services.wifi.setWifiInfo(null);
  return finishActiveScan(services);
}
