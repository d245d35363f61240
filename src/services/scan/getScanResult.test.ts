import { deleteScan } from '@/services/history/deleteScan';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { GATEWAY, PRINTER, TV, VISITOR } from '@dev/testing/testHosts';

import { getScanResult } from './getScanResult';
import { recordCancelledScan } from './testing/partialScans';

let services;

beforeEach(() => {
  services = createTestServices();
});

it('orders entries as new, changed, unchanged and missing', async () => {
  await recordScan(services, [GATEWAY, PRINTER, TV]);
  const scanId = await recordScan(services, [GATEWAY, { ...TV, ip: '192.0.2.57' }, VISITOR]);

  const { entries } = await getScanResult(services, scanId);

  expect(entries.map(({ ip, badge }) => [ip, badge])).toEqual([
    [VISITOR.ip, 'new'],
    ['192.0.2.57', 'changed'],
    [GATEWAY.ip, null],
    ['192.0.2.100', null],
    [PRINTER.ip, 'missing'],
  ]);
});

it('links to the previous completed scan that still exists', async () => {
  const firstScanId = await recordScan(services, [GATEWAY]);
  await deleteScan(services, await recordScan(services, [GATEWAY]));
  await recordCancelledScan(services, [GATEWAY]);

  const { previousScan } = await getScanResult(services, await recordScan(services, [GATEWAY]));

  expect(previousScan.id).toBe(firstScanId);
});

it('rejects an unknown scanId with notFound', async () => {
  await expect(getScanResult(services, 'unknown')).rejects.toMatchObject({ code: 'notFound' });
});
