import { expect } from '@playwright/test';

import { test } from './AppPage';

test('a background run raises an alert that opens the new device', async ({ app }) => {
  await app.runScan();
  await app.openTab('Settings');
  await app.pressButton(/^Alerts & monitoring/);
  await app.getControl(/^Monitoring/, 'switch').click();
  await expect(app.getControl(/^Maple Street/, 'switch')).toBeChecked();

  await app.runPanelAction('Join a device');
  await app.runPanelAction('Run the background task');
  const notificationText = await app.getControl('Open notification').innerText();
  const [, deviceName = ''] = /^(.+) \([\d.]+\)$/m.exec(notificationText) ?? [];
  await app.pressButton('Open notification');

  await expect(app.getHeading(deviceName)).toBeVisible();
});
