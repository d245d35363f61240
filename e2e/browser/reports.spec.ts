import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import Papa from 'papaparse';

import { test } from './AppPage';

test('a CSV report downloads with one row for each device', async ({ app, page }) => {
  await app.runScan();
  const deviceCount = parseInt(await app.getHeading(/^\d+ devices$/).innerText());
  await app.openTab('Settings');
  await app.pressButton(/^Reports/);
  await app.getControl(/^CSV/, 'radio').click();

  const download = page.waitForEvent('download');
  await app.pressButton('Share CSV');

  const csv = await readFile(await (await download).path(), 'utf8');
  const { data: rows } = Papa.parse(csv, { header: true, skipEmptyLines: true });
  expect(rows).toHaveLength(deviceCount);
  expect(rows).toContainEqual(expect.objectContaining({ ip: '192.168.1.1' }));
});
