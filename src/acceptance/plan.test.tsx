import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/config/time';
import { purchasePlan } from '@/services/entitlement/purchasePlan';
import { createTestServices } from '@dev/testing/createTestServices';
import { endTrial } from '@dev/testing/endTrial';
import { recordScan } from '@dev/testing/recordScan';
import { openTab, pressButton, renderApp, restartApp } from '@dev/testing/renderApp';
import { GATEWAY, PRINTER } from '@dev/testing/testHosts';

let services;

beforeEach(async () => {
  services = createTestServices();
  await recordScan(services, [GATEWAY, PRINTER]);
});

/** The Wi-Fi stays connected, without internet. */
async function launchOfflineWithPlan(verificationAgeMs: number) {
  await endTrial(services);
  await purchasePlan(services, 'monthly');
  services.clock.advanceTime(verificationAgeMs);
  services.verificationApi.outcome = 'offline';
  services.billing.outcome = 'unavailable';
  await renderApp(services);
}

it('8. Trial expiry: opens the paywall on day 15 and keeps history readable', async () => {
  await renderApp(services);
  services.clock.advanceTime(14 * DAY_MS);
  await restartApp(services);

  await pressButton('Scan now');
  expect(screen.getByRole('button', { name: 'Subscribe for $19.99 a year' })).toBeVisible();

  await pressButton('Close');
  await openTab('History');
  await pressButton(/Manual scan/);
  expect(screen.getByRole('button', { name: /printer-1/ })).toBeVisible();
});

it('8. Trial expiry: scans in the last millisecond of day 14', async () => {
  await renderApp(services);
  services.clock.advanceTime(14 * DAY_MS - 1);

  await pressButton('Scan now');

  expect(screen.getByRole('heading', { name: 'Scan result' })).toBeVisible();
});

it('8. Trial expiry: scans after a purchase, when the trial ended with the app open', async () => {
  await renderApp(services);
  services.clock.advanceTime(14 * DAY_MS);
  await pressButton('Scan now');

  await pressButton('Subscribe for $19.99 a year');
  await pressButton('Close');
  await pressButton('Scan now');

  expect(screen.getByRole('heading', { name: 'Scan result' })).toBeVisible();
});

it.each([
  ['3 days', 3 * DAY_MS],
  ['1 ms under 7 days', 7 * DAY_MS - 1],
])('9. Offline grace period: scans with a plan verified %s ago', async (_name, ageMs) => {
  await launchOfflineWithPlan(ageMs);

  await pressButton('Scan now');

  expect(screen.getByRole('heading', { name: 'Scan result' })).toBeVisible();
});

it('9. Offline grace period: asks for verification instead of scanning after 7 days', async () => {
  await launchOfflineWithPlan(7 * DAY_MS);

  await pressButton('Scan now');

  expect(screen.getByRole('heading', { name: 'Verify your plan' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Verify now' })).toBeEnabled();
});
