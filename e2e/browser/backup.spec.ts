import { expect } from '@playwright/test';

import { test } from './AppPage';

test('a backup restores the devices after all data is deleted', async ({ app, page }) => {
  await app.runScan();
  await app.openTab('Settings');
  await app.pressButton(/^Storage & backup/);
  const download = page.waitForEvent('download');
  await app.pressButton(/^Save a backup/);
  const backupPath = await (await download).path();

  await app.pressButton('Back');
  await app.pressButton(/^Delete all data/);
  await app.pressButton('Delete everything');
  await app.pressButton(/^Storage & backup/);
  await expect(app.getText('No devices or scans')).toBeVisible();

  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton(/^Restore a backup/);
  await (await fileChooser).setFiles(backupPath);
  await app.pressButton('Replace my data');
  await expect(app.getText(/^Scans go back to/)).toBeVisible();

  await page.reload();
  await app.openTab('Devices');
  await expect(app.getControl(/^Work laptop/)).toBeVisible();
});
