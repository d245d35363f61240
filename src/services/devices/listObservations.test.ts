import { findDevice, listInventory } from '@/services/scan/testing/queries';
import { buildClue, buildHost } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { NAMED_GATEWAY, TV } from '@dev/testing/testHosts';

import { getObservation } from './getObservation';
import { listObservations } from './listObservations';

let services;

beforeEach(() => {
  services = createTestServices();
});

it('pages through all observations, newest first', async () => {
  const scanIds = [];
  while (scanIds.length < 35) scanIds.unshift(await recordScan(services, [NAMED_GATEWAY]));
  const deviceId = (await findDevice(services, 'gateway-1')).id;

  const firstPage = await listObservations(services, { deviceId, offset: 0 });
  const lastPage = await listObservations(services, { deviceId, offset: firstPage.nextOffset });

  expect([...firstPage.items, ...lastPage.items].map(({ scanId }) => scanId)).toEqual(scanIds);
  expect(lastPage.nextOffset).toBeNull();
});

async function recordObservation(host) {
  const scanId = await recordScan(services, [host]);
  const [device] = await listInventory(services);
  return getObservation(services, { scanId, deviceId: device.id });
}

it('returns the ports, banners and round-trip time as they were probed', async () => {
  const http = { statusCode: 401, isHtml: true, redirectsToHttps: false };
  const openPorts = [{ port: 80, banner: 'lighttpd "1.4"', http }, 443];
  const host = buildHost({ ip: TV.ip, rttMs: 12, openPorts, otherPortState: 'filtered' });

  expect(await recordObservation(host)).toMatchObject({ rttMs: 12, ports: host.ports });
});

it.each(["Den'); DROP TABLE scans; --", '["Den"]', 'Küche 📺'])(
  'stores the reported name %s as text',
  async (name) => {
    const host = buildHost({ ip: TV.ip, clues: [buildClue('upnp', 'friendlyName', name)] });

    expect(await recordObservation(host)).toMatchObject({ resolvedName: name });
  },
);

it('rejects with notFound for a scan that did not observe the device', async () => {
  const scanId = await recordScan(services, [NAMED_GATEWAY]);
  await recordScan(services, [NAMED_GATEWAY, TV]);
  const deviceId = (await findDevice(services, 'lounge-tv')).id;

  await expect(getObservation(services, { scanId, deviceId })).rejects.toMatchObject({
    code: 'notFound',
  });
});
