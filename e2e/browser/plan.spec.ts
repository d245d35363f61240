import { expect } from '@playwright/test';

import { test } from './AppPage';

test('a purchase on day 15 is verified by the server and unlocks scanning', async ({
  app,
  page,
}) => {
  await app.runPanelAction('Advance to day 15');
  await app.pressButton('Scan now');

  const verification = page.waitForResponse('**/verify');
  await app.pressButton(/^Subscribe/);
  expect(await (await verification).json()).toMatchObject({ plan: 'yearly', status: 'active' });
  await app.pressButton('Continue');

  await app.runScan();
});
