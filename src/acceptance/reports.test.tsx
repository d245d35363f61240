import { readFileSync } from 'node:fs';

import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { pressButton, pressControl, renderApp } from '@dev/testing/renderApp';
import { GATEWAY, LAPTOP, PRINTER, TV } from '@dev/testing/testHosts';

it('10. CSV export: shares a file with one row for each observation', async () => {
  const services = createTestServices();
  await recordScan(services, [GATEWAY, PRINTER, TV]);
  await recordScan(services, [GATEWAY, PRINTER, LAPTOP]);
  await renderApp(services);
  await pressButton('View');

  await pressButton('Export a report');
  await pressControl('radio', 'CSV spreadsheet');
  await pressButton('Share CSV');

  const [{ path, format }] = services.files.sharedFiles;
  expect(format).toBe('csv');
  expect(readFileSync(path, 'utf8').split('\r\n')).toEqual([
    '\ufeffip,name,mac,ports',
    '192.0.2.1,,,53/tcp',
    '192.0.2.30,printer-1,,9100/tcp',
    '192.0.2.100,This phone,,',
    '192.0.2.112,study-laptop,00:1b:21:00:00:78,',
  ]);
});
