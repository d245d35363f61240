import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { escape } from 'es-toolkit';
import Papa from 'papaparse';

import { searchDevices } from '@/domain/search/searchDevices';
import { updateDevice } from '@/services/devices/updateDevice';
import { renameNetwork } from '@/services/networks/renameNetwork';
import { listInventory } from '@/services/scan/testing/queries';
import { expectRestorableBackup } from '@/services/storage/testing/invariants';
import { buildClue, buildHost, buildWifiInfo } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { GATEWAY } from '@dev/testing/testHosts';

import { exportReport } from './exportReport';

const TEXT_CLUE_KINDS = ['friendlyName', 'model', 'manufacturer', 'category', 'service'];

async function recordTypedText(services, text: string) {
  const scanId = await recordScan(services, [GATEWAY]);
  const [{ id: deviceId, networkId }] = await listInventory(services);
  await updateDevice(services, { deviceId, edits: { customName: text, note: text } });
  await renameNetwork(services, { networkId, customName: text });
  return scanId;
}

function recordReportedText(services, text: string) {
  services.wifi.setWifiInfo(buildWifiInfo({ ssid: text }));
  const clues = TEXT_CLUE_KINDS.map((kind) => buildClue('upnp', kind, text));
  const openPorts = [{ port: 23, banner: text }];
  return recordScan(services, [buildHost({ ip: '192.0.2.9', clues, openPorts })]);
}

describe.each([
  ['typed', recordTypedText],
  ['reported', recordReportedText],
])('%s text', (_, recordText) => {
  describe.each([
    ['=SUM(A1)', "'=SUM(A1)"],
    ['007', "'007"],
    ['<script>"a", \'b\'</script>', null],
    ['../../a\\b:c%00', null],
    ['$t(device.thisPhone) {{ip}} $&', null],
    ['__proto__', null],
    ['constructor', null],
    ['تلفاز الصالة', null],
    ['👨‍👩‍👧‍👦 Küche', null],
  ])('%s', (text, escapedCsvText) => {
    let services;
    let scanId;

    async function exportFile(format: string): Promise<string> {
      await exportReport(services, { scanId, format });
      return services.files.sharedFiles.at(-1).path;
    }

    beforeEach(async () => {
      services = createTestServices();
      scanId = await recordText(services, text);
    });

    it('is found by search', async () => {
      expect(searchDevices(await listInventory(services), text.toUpperCase())).toHaveLength(1);
    });

    it('is one text cell in the CSV', async () => {
      const csv = readFileSync(await exportFile('csv'), 'utf8');

      expect(Papa.parse(csv, { header: true }).data[0].name).toBe(escapedCsvText ?? text);
    });

    it('is escaped in the HTML', async () => {
      const html = readFileSync(await exportFile('pdf'), 'utf8');

      expect(html).toContain(`<td><bdi>${escape(text)}</bdi>`);
      expect(html).not.toMatch(/<script|native code|\[object/);
    });

    it('leaves only letters, digits and hyphens in the file name', async () => {
      expect(basename(await exportFile('csv'))).toMatch(/^Netroster-[\p{L}\p{N}-]+\.csv$/u);
    });

    it('leaves the backup restorable', () => expectRestorableBackup(services));
  });
});
