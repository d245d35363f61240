import { range } from 'es-toolkit';

import { deleteDevice } from '@/services/devices/deleteDevice';
import { findDevice, getLatestNetwork } from '@/services/scan/testing/queries';
import { buildHost } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { GATEWAY, TV, VISITOR } from '@dev/testing/testHosts';

import { getNetworkOverview } from './getNetworkOverview';

let services;
let networkId;

beforeEach(async () => {
  services = createTestServices();
  await recordScan(services, [GATEWAY]);
  networkId = (await getLatestNetwork(services)).id;
});

it('returns the last scan and the newest event of each device', async () => {
  await recordScan(services, [GATEWAY, TV, VISITOR]);
  const scanId = await recordScan(services, [GATEWAY, TV]);

  expect(await getNetworkOverview(services, networkId)).toMatchObject({
    lastScan: { id: scanId },
    recentChanges: [
      { kind: 'missing', device: { ip: VISITOR.ip }, scanId, occurredAt: services.clock.getTime() },
      { kind: 'added', device: { ip: TV.ip } },
    ],
  });
});

it('limits recent changes to 5 devices', async () => {
  await recordScan(services, [
    GATEWAY,
    ...range(10, 18).map((octet) => buildHost({ ip: `192.0.2.${octet}` })),
  ]);

  const { recentChanges } = await getNetworkOverview(services, networkId);

  expect(recentChanges).toHaveLength(5);
});

it('lists a new device ahead of five other changes of its scan', async () => {
  const buildHosts = (openPorts) =>
    range(10, 15).map((octet) =>
      buildHost({ ip: `192.0.2.${octet}`, stableId: `udn-${octet}`, openPorts }),
    );
  await recordScan(services, [GATEWAY, ...buildHosts([])]);
  await recordScan(services, [GATEWAY, ...buildHosts([22]), VISITOR]);

  const { recentChanges } = await getNetworkOverview(services, networkId);

  expect(recentChanges[0]).toMatchObject({ kind: 'added', device: { ip: VISITOR.ip } });
});

it('omits the changes of deleted devices', async () => {
  await recordScan(services, [GATEWAY, VISITOR]);

  await deleteDevice(services, (await findDevice(services, 'visitor-pc')).id);

  expect(await getNetworkOverview(services, networkId)).toMatchObject({ recentChanges: [] });
});
