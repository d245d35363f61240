import { expect } from '@playwright/test';

import { test } from './AppPage';

test('the first scan lists the gateway and fills the inventory', async ({ app }) => {
  const gatewayRow = app.page.getByRole('button').filter({ hasText: /192\.168\.1\.1\s/ });

  await app.runScan();
  await expect(gatewayRow).toBeVisible();
  const deviceCount = parseInt(await app.getHeading(/^\d+ devices$/).innerText());
  await app.openTab('Devices');

  await expect(gatewayRow).toBeVisible();
  await expect(app.getText(`All ${deviceCount}`)).toBeVisible();
  await expect(app.getText(/^New$/)).toHaveCount(0);
});

test('a custom name persists across a restart', async ({ app, page }) => {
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

test('every device is named and trusted in one pass', async ({ app }) => {
  const deviceCount = 14;
  await app.runScan();

  await app.pressButton(/^Review your devices/);
  for (let position = 1; position <= deviceCount; position += 1) {
    await expect(app.getHeading(`Device ${position} of ${deviceCount}`)).toBeVisible();
    await app.getControl('Name', 'textbox').fill(`Named device ${position}`);
    await app.pressButton('Trust');
  }

  await expect(app.getText(`Trusted ${deviceCount}`)).toBeVisible();
  await expect(app.getControl(/^Named device/)).toHaveCount(deviceCount);
});

test('a new device leads to router guidance with its address', async ({ app }) => {
  await app.runScan();
  await app.pressButton('Back');
  await app.runPanelAction('Join a device');
  await app.runScan();

  await app.pressButton(/^Pixel-7.*New$/);
  await app.getControl('Suspicious', 'radio').click();
  await app.pressButton(/^Find it or block it/);

  await expect(app.getControl('Open 192.168.1.1')).toBeVisible();
  await expect(app.getText(/^192\.168\.1\.101$/)).toBeVisible();
});

test('a split device can be merged and unmerged', async ({ app }) => {
  await app.runScan();
  await app.pressButton('Back');
  await app.runPanelAction('Clear the camera’s name');
  await app.runScan();
  await app.pressButton(/^garage-cam/);

  await app.pressButton('A different one');
  await app.pressButton('List as new');
  await expect(app.getHeading('Camera')).toBeVisible();
  await app.pressButton('More actions');
  await app.pressButton(/^Merge with another entry/);
  await app.pressButton(/^garage-cam/);
  await app.pressButton('Merge entries');
  await app.pressButton(/Unmerge$/);
  await app.openTab('Devices');

  await expect(app.getControl(/192\.168\.1\.77/)).toHaveCount(2);
});

test('the focused note stays visible when the viewport shrinks', async ({ app, page }) => {
  await app.runScan();
  await app.pressButton(/^Work laptop/);
  await app.pressButton(/^Add a note/);
  await expect(app.getControl('Note', 'textbox')).toBeFocused();

  // The area that the keyboard leaves on a 320 by 568 screen.
  await page.setViewportSize({ width: 320, height: 308 });

  await expect(app.getControl('Note', 'textbox')).toBeInViewport({ ratio: 1 });
});
