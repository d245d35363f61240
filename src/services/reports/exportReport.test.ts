import { readFileSync, writeFileSync } from 'node:fs';

import { DAY_MS } from '@/config/time';
import { mergeDevices } from '@/services/devices/mergeDevices';
import { getEntitlement } from '@/services/entitlement/access';
import { deleteScan } from '@/services/history/deleteScan';
import { findDevice } from '@/services/scan/testing/queries';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { LAPTOP, LAPTOP_DOCK, NAMELESS_PRINTER } from '@dev/testing/testHosts';

import { exportReport } from './exportReport';

let services;
let scanId;

beforeEach(async () => {
  services = createTestServices();
  scanId = await recordScan(services, [NAMELESS_PRINTER, LAPTOP, LAPTOP_DOCK]);
});

async function exportCsvLines() {
  await exportReport(services, { scanId, format: 'csv' });
  return readFileSync(services.files.sharedFiles[0].path, 'utf8').split('\r\n');
}

it('leaves the name of a nameless device empty', async () => {
  expect(await exportCsvLines()).toContain('192.0.2.30,,,9100/tcp');
});

it('writes a row for each address of a merged device', async () => {
  const dock = await findDevice(services, 'study-dock');
  const laptop = await findDevice(services, 'study-laptop');
  await mergeDevices(services, { deviceId: dock.id, intoDeviceId: laptop.id });

  expect(await exportCsvLines()).toEqual(
    expect.arrayContaining([
      '192.0.2.112,study-laptop,00:1b:21:00:00:78,',
      '192.0.2.113,study-laptop,00:1b:21:00:00:78,',
    ]),
  );
});

it('replaces an earlier export of the same scan', async () => {
  await exportReport(services, { scanId, format: 'pdf' });
  await exportReport(services, { scanId, format: 'pdf' });

  expect(await services.files.listExports()).toHaveLength(1);
});

it.each([
  ['writeText', 'csv', 'writeFailed'],
  ['writePdf', 'pdf', 'writeFailed'],
  ['shareFile', 'csv', 'shareFailed'],
])('leaves no file when %s rejects', async (methodName, format, reason) => {
  services.files[methodName] = async (path) => {
    writeFileSync(path, 'partial');
    throw new Error('ENOSPC');
  };

  const outcome = await exportReport(services, { scanId, format });

  expect(outcome).toEqual({ kind: 'failed', reason });
  expect(await services.files.listExports()).toEqual([]);
});

it('reports writeFailed when the export directory cannot be created', async () => {
  services.files.prepareExportPath = () => Promise.reject(new Error('ENOSPC'));

  const outcome = await exportReport(services, { scanId, format: 'csv' });

  expect(outcome).toEqual({ kind: 'failed', reason: 'writeFailed' });
});

it('reports a deleted scan', async () => {
  await deleteScan(services, scanId);

  const outcome = await exportReport(services, { scanId, format: 'csv' });

  expect(outcome).toEqual({ kind: 'failed', reason: 'scanDeleted' });
});

it('rejects after the trial without a plan', async () => {
  // The first read starts the trial.
  await getEntitlement(services);
  services.clock.advanceTime(15 * DAY_MS);

  await expect(exportReport(services, { scanId, format: 'csv' })).rejects.toMatchObject({
    code: 'accessLocked',
  });
});
