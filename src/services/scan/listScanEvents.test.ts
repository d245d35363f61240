import { deleteScan } from '@/services/history/deleteScan';
import { buildHost, buildPorts } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { GATEWAY, TV, VISITOR } from '@dev/testing/testHosts';

import { getScanResult } from './getScanResult';
import { recordCancelledScan } from './testing/partialScans';
import { listChanges } from './testing/queries';

let services;
let firstScanId;

beforeEach(async () => {
  services = createTestServices();
  firstScanId = await recordScan(services, [GATEWAY, TV]);
});

const MOVED_TV = { ...TV, ip: '192.0.2.57' };

async function recordChanges(hosts) {
  const { changes } = await getScanResult(services, await recordScan(services, hosts));
  return changes;
}

it('stores no events for the first scan', async () => {
  expect(await listChanges(services, firstScanId)).toEqual([]);
});

it('stores ipChanged for a device that moves', async () => {
  expect(await recordChanges([GATEWAY, MOVED_TV])).toMatchObject([
    { kind: 'ipChanged', before: TV.ip, after: MOVED_TV.ip },
  ]);
});

it('stores one missing event and no added event for a device that sleeps and returns', async () => {
  const changes = [
    await recordChanges([GATEWAY]),
    await recordChanges([GATEWAY]),
    await recordChanges([GATEWAY, TV]),
  ];

  expect(changes).toMatchObject([[{ kind: 'missing', before: TV.ip }], [], []]);
});

it('stores missing again for a second absence', async () => {
  await recordScan(services, [GATEWAY]);
  await recordScan(services, [GATEWAY, TV]);

  expect(await recordChanges([GATEWAY])).toMatchObject([{ kind: 'missing' }]);
});

it('stores missing for a device that only a cancelled scan saw', async () => {
  await recordCancelledScan(services, [GATEWAY, VISITOR]);

  expect(await recordChanges([GATEWAY, TV])).toMatchObject([
    { kind: 'missing', before: VISITOR.ip },
  ]);
});

it('stores renamed across a scan in which no name resolved', async () => {
  await recordScan(services, [GATEWAY, buildHost({ ip: TV.ip, stableId: 'tv-udn' })]);

  const renamedTv = buildHost({ ip: TV.ip, stableId: 'tv-udn', hostname: 'bedroom-tv' });

  expect(await recordChanges([GATEWAY, renamedTv])).toMatchObject([
    { kind: 'renamed', before: 'lounge-tv', after: 'bedroom-tv' },
  ]);
});

it('stores portOpened across an inconclusive result', async () => {
  await recordScan(services, [GATEWAY, { ...TV, ports: buildPorts([], 'inconclusive') }]);

  expect(await recordChanges([GATEWAY, { ...TV, ports: buildPorts([23]) }])).toMatchObject([
    { kind: 'portOpened', after: '23' },
  ]);
});

it('does not repeat a change that a cancelled scan stored', async () => {
  const cancelledScanId = await recordCancelledScan(services, [GATEWAY, MOVED_TV]);

  expect(await listChanges(services, cancelledScanId)).toEqual(['ipChanged lounge-tv']);
  expect(await recordChanges([GATEWAY, MOVED_TV])).toEqual([]);
});

it('does not repeat a change whose scan was deleted', async () => {
  await deleteScan(services, await recordScan(services, [GATEWAY, MOVED_TV]));

  expect(await recordChanges([GATEWAY, MOVED_TV])).toEqual([]);
});

it('detects a change after every scan was deleted', async () => {
  await deleteScan(services, firstScanId);

  expect(await recordChanges([GATEWAY, MOVED_TV])).toMatchObject([{ kind: 'ipChanged' }]);
});
