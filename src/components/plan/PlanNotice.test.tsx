import { screen } from '@testing-library/react-native';

import { DAY_MS, MINUTE_MS } from '@/config/time';
import { purchasePlan } from '@/services/entitlement/purchasePlan';
import { createTestServices } from '@dev/testing/createTestServices';
import { endTrial } from '@dev/testing/endTrial';
import { flushUpdates, pressButton, renderApp } from '@dev/testing/renderApp';

let services;

beforeEach(() => {
  services = createTestServices();
});

it('appears when the trial ends while Home is open', async () => {
  await renderApp(services);
  services.clock.advanceTime(14 * DAY_MS);

  await flushUpdates(() => jest.advanceTimersByTime(MINUTE_MS));

  expect(screen.getByRole('heading', { name: 'Your free trial has ended' })).toBeVisible();
});

it('retries an overdue verification', async () => {
  await purchasePlan(services, 'yearly');
  services.clock.advanceTime(20 * DAY_MS);
  services.verificationApi.outcome = 'offline';
  await renderApp(services);
  services.verificationApi.outcome = 'success';

  await pressButton('Verify now');

  expect(screen.getByRole('button', { name: 'Yearly plan' })).toBeVisible();
  expect(screen.queryByText('Your plan needs verifying')).toBeNull();
});

it('shows a pending purchase until the app returns after its payment', async () => {
  await endTrial(services);
  services.billing.outcome = 'pending';
  await purchasePlan(services, 'yearly');
  await renderApp(services);
  expect(screen.getByText('Waiting for your payment')).toBeVisible();
  services.billing.completePendingPurchases();

  await flushUpdates(() => services.lifecycle.setState('foreground'));

  expect(screen.getByRole('button', { name: 'Yearly plan' })).toBeVisible();
});
