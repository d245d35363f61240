import { updateDevice } from '@/services/devices/updateDevice';
import { recordCancelledScan } from '@/services/scan/testing/partialScans';
import { findDevice } from '@/services/scan/testing/queries';
import { buildHost, buildWifiInfo } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { GATEWAY, PRINTER, TV } from '@dev/testing/testHosts';

import { buildHtmlReport } from './buildHtmlReport';
import { loadReportData } from './loadReportData';

let services;

beforeEach(() => {
  services = createTestServices();
});

async function buildReport(scanId) {
  return buildHtmlReport(await loadReportData(services, scanId));
}

async function editPrinter(edits) {
  const { id } = await findDevice(services, 'printer-1');
  await updateDevice(services, { deviceId: id, edits });
}

it.each([
  ['network', 'Maple Street'],
  ['date', '2027'],
  ['scan status', 'Completed · Manual scan'],
  ['score', '<b>99</b>'],
  ['coverage', '17 of 18 checks gave an answer'],
  ['finding', 'Port 9100 accepted a connection'],
  ['advice', 'Keep visitors on a guest network'],
  ['review status', 'Trusted'],
  ['note', 'Upstairs 🖨\nطابعة'],
  ['missing device', 'lounge-tv'],
  ['limits', 'doesn’t certify'],
  ['rules version', 'Rules version 1'],
])('contains the %s', async (_part, expectedText) => {
  await recordScan(services, [GATEWAY, PRINTER, TV]);
  const scanId = await recordScan(services, [GATEWAY, PRINTER]);
  await editPrinter({ reviewStatus: 'trusted', note: 'Upstairs 🖨\nطابعة' });

  expect(await buildReport(scanId)).toContain(expectedText);
});

it('marks the score of a cancelled scan as partial', async () => {
  const scanId = await recordCancelledScan(services, [GATEWAY]);

  expect(await buildReport(scanId)).toContain('Partial score');
});

it('escapes markup in the SSID, names, notes and banners', async () => {
  const text = '</title><script>';
  services.wifi.setWifiInfo(buildWifiInfo({ ssid: text }));
  const openPorts = [{ port: 22, banner: `SSH-1.5-${text}` }];
  const scanId = await recordScan(services, [
    PRINTER,
    buildHost({ ip: '192.0.2.9', hostname: text, openPorts }),
  ]);
  await editPrinter({ customName: text, note: text });

  const report = await buildReport(scanId);

  expect(report).not.toContain('<script');
  expect(report).toContain('SSH-1.5-&lt;/title&gt;&lt;script&gt;');
});

it('references no external resource', async () => {
  const scanId = await recordScan(services, [GATEWAY, PRINTER]);

  expect(await buildReport(scanId)).not.toMatch(/src=|href=|url\(|@import/);
});
