import { DAY_MS, HOUR_MS } from '@/config/time';
import { recordScanOnNewSubnet } from '@/services/networks/testing/recordScanOnNewSubnet';
import { findDevice, getLatestNetwork } from '@/services/scan/testing/queries';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { GATEWAY, VISITOR } from '@dev/testing/testHosts';

import { compareScans } from './compareScans';
import { listScans } from './listScans';

let services;

beforeEach(() => {
  services = createTestServices();
});

async function listScanIds(query = {}) {
  const { items } = await listScans(services, { offset: 0, ...query });
  return items.map(({ id }) => id);
}

it('pages through all scans, newest first', async () => {
  const scanIds = [];
  while (scanIds.length < 35) scanIds.unshift(await recordScan(services, [GATEWAY]));

  const { nextOffset } = await listScans(services, { offset: 0 });

  expect([...(await listScanIds()), ...(await listScanIds({ offset: nextOffset }))]).toEqual(
    scanIds,
  );
});

it('filters by networkId', async () => {
  await recordScan(services, [GATEWAY]);
  const scanId = await recordScanOnNewSubnet(services, [VISITOR]);

  const networkId = (await getLatestNetwork(services)).id;

  expect(await listScanIds({ networkId })).toEqual([scanId]);
});

describe.each([
  ['two scans share a timestamp', -HOUR_MS],
  ['the clock was set back', -DAY_MS],
])('when %s', (_, clockChangeMs) => {
  let firstScanId;
  let secondScanId;

  beforeEach(async () => {
    firstScanId = await recordScan(services, [GATEWAY]);
    services.clock.advanceTime(clockChangeMs);
    secondScanId = await recordScan(services, [GATEWAY, VISITOR]);
  });

  it("lists the later scan first, with the clock's time", async () => {
    const { items } = await listScans(services, { offset: 0 });

    expect(items).toMatchObject([
      { id: secondScanId, startedAt: services.clock.getTime() },
      { id: firstScanId },
    ]);
  });

  it('marks the new device and alerts', async () => {
    expect(await findDevice(services, 'visitor-pc')).toMatchObject({ isNew: true });
    expect(services.notifier.scheduledBatches).toHaveLength(1);
  });

  it('compares the scans in the order in which they ran', async () => {
    const { changes } = await compareScans(services, {
      beforeScanId: secondScanId,
      afterScanId: firstScanId,
    });

    expect(changes).toMatchObject([{ kind: 'added' }]);
  });
});
