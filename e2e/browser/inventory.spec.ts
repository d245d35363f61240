import { expect } from '@playwright/test';

import { test } from './AppPage';

test('the first scan lists the gateway and fills the inventory', async ({ app }) => {
  const gatewayRow = app.page.getByRole('button').filter({ hasText: /192\.168\.1\.1 / });

  await app.runScan();
  await expect(gatewayRow).toBeVisible();
  const deviceCount = parseInt(await app.getHeading(/^\d+ devices$/).innerText());
  await app.openTab('Devices');

  await expect(gatewayRow).toBeVisible();
  await expect(app.getText(`All ${deviceCount}`)).toBeVisible();
  await expect(app.getText(/^New$/)).toHaveCount(0);
});

test('a custom name survives a restart', async ({ app, page }) => {
  await app.runScan();
  await app.pressButton(/^Work laptop/);
  await app.pressButton('Edit device');
  await app.getControl('Name', 'textbox').fill('Study laptop');
  await app.pressButton('Save');
  await expect(app.getHeading('Study laptop')).toBeVisible();

  await page.reload();
  await app.openTab('Devices');

  await expect(app.getControl(/^Study laptop/)).toBeVisible();
});
