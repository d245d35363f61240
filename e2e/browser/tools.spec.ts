import { expect } from '@playwright/test';

import { test } from './AppPage';

test('a speed test against the server appears in History', async ({ app }) => {
  await app.openTab('Tools');
  await app.pressButton('Run test');
  await expect(app.getControl('Run again')).toBeVisible();

  await app.openTab('History');

  await expect(app.getControl(/^Speed test/)).toContainText(/[1-9].* Mbps down/);
});
