import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { pickBackup } from '@/services/backup/pickBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { listChanges } from '@/services/scan/testing/queries';
import {
  expectConsistentRows,
  expectEqualCounts,
  expectRestorableBackup,
} from '@/services/storage/testing/invariants';
import { readViews } from '@/services/storage/testing/readViews';
import { buildHost } from '@dev/fakes/buildHost';
import { NodeFiles } from '@dev/node/NodeFiles';
import { openNodeConnection } from '@dev/node/openNodeConnection';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';

async function writeVersion1File(): Promise<string> {
  const path = await new NodeFiles().prepareExportPath('version1.sqlite');
  const dump = readFileSync(join(__dirname, 'testing/version1.sql'), 'utf8');
  const connection = await openNodeConnection(path);
  // Git can check the dump out with CRLF line endings.
  await connection.executeScript(dump.replaceAll('\r', ''));
  await connection.close();
  return path;
}

async function restoreFile(path: string) {
  const services = createTestServices();
  services.files.pickedPath = path;
  const outcome = await pickBackup(services);
  expect(outcome).toMatchObject({ kind: 'validated' });
  await restoreBackup(services, outcome.backup);
  return services;
}

describe.each([
  ['opened', createTestServices],
  ['restored', restoreFile],
])('a version 1 file that is %s', (_, loadFile) => {
  let services;
  let views;

  beforeEach(async () => {
    services = await loadFile(await writeVersion1File());
    views = await readViews(services);
  });

  it('has its network', () => {
    expect(views.networks).toMatchObject([
      { customName: 'Home', ssid: 'Fibre', subnetCidr: '198.51.100.0/24', deviceCount: 4 },
    ]);
  });

  it('has its devices, with their edits, merges and histories', () => {
    expect(views.details).toMatchObject([
      { ip: '192.0.2.1', deviceType: 'router', inLastScan: false },
      {
        macAddress: '00:11:32:00:00:0a',
        names: [{ name: 'vault' }, { name: 'nas' }],
        ipHistory: [{ ip: '198.51.100.11' }, { ip: '192.0.2.11' }, { ip: '192.0.2.10' }],
        mergedRecords: [{ ip: '198.51.100.11' }],
        observationCount: 3,
      },
      {
        customName: 'Büro 🖨️',
        note: "Toner's low\nطابعة",
        reviewStatus: 'trusted',
        customType: 'printer',
        identityUnconfirmed: true,
      },
      { isThisPhone: true },
    ]);
  });

  it('has its scans and tool results', () => {
    expect(views.history).toMatchObject([
      { result: { kind: 'wifiInfo', payload: { rssiDbm: -42 } } },
      { result: { kind: 'channels', payload: { currentChannel: { number: 6 } } } },
      { result: { kind: 'stability', payload: { pings: ['untimed', 14, 'lost'] } } },
      { result: { kind: 'speed', payload: { downMbps: 248 } } },
      { scan: { subnetCidr: '198.51.100.0/24', deviceCount: 2, checksFailed: 1 } },
      { scan: { subnetCidr: '192.0.2.0/24', deviceCount: 4, checksFailed: 2, newDeviceCount: 1 } },
      { scan: { subnetCidr: '192.0.2.0/24', deviceCount: 4, checksWarned: 2 } },
    ]);
  });

  it('has the observations of a scan, with its deleted device', () => {
    expect(views.reports[1].csv.split('\r\n').slice(1)).toEqual([
      '192.0.2.11,vault,00:11:32:00:00:0a,22/tcp',
      '192.0.2.30,Büro 🖨️,,23/tcp',
      '192.0.2.77,visitor-pc,,',
      '192.0.2.100,This phone,,',
    ]);
  });

  it('has an event of every kind', () => {
    expect(views.reports[1].changes).toMatchObject([
      { kind: 'renamed', before: 'nas', after: 'vault' },
      { kind: 'ipChanged', before: '192.0.2.10', after: '192.0.2.11' },
      { kind: 'portOpened', after: '23' },
      { kind: 'portClosed', before: '9100' },
      { kind: 'added', after: '192.0.2.77' },
      { kind: 'missing', before: '192.0.2.1' },
    ]);
  });

  it('recognizes a device in a new scan of the earlier subnet', async () => {
    const host = buildHost({ ip: '192.0.2.12', macAddress: '00:11:32:00:00:0a', openPorts: [22] });

    const scanId = await recordScan(services, [host]);

    expect(await listChanges(services, scanId)).toContain('ipChanged vault');
  });

  it('holds the invariants of current data', async () => {
    expectEqualCounts(views);
    await expectConsistentRows(services);
    await expectRestorableBackup(services);
  });
});
