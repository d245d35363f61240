import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/config/time';
import { purchasePlan } from '@/services/entitlement/purchasePlan';
import { PRODUCT_IDS } from '@/types/api';
import { createTestServices } from '@dev/testing/createTestServices';
import { endTrial } from '@dev/testing/endTrial';
import { pressButton, pressControl, renderApp, restartApp } from '@dev/testing/renderApp';

const SUBSCRIBE_LABEL = 'Subscribe for $19.99 a year';

let services;

beforeEach(() => {
  services = createTestServices();
});

async function openPaywall() {
  await endTrial(services);
  await renderApp(services);
  await pressButton('See plans');
}

async function openActivePlan() {
  await purchasePlan(services, 'monthly');
  await renderApp(services);
  await pressButton('Monthly plan');
}

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

it('shows the trial days left', async () => {
  await renderApp(services);
  services.clock.advanceTime(3 * DAY_MS);
  await restartApp(services);

  await pressButton('Trial · 11 days left');

  expect(screen.getByText('11 days left in your free trial')).toBeVisible();
});

it('shows the store’s prices with the yearly plan selected', async () => {
  await renderApp(services);

  await pressButton('Trial · 14 days left');

  expect(screen.getByRole('radio', { name: '$2.99' })).not.toBeChecked();
  expect(screen.getByRole('radio', { name: '$19.99' })).toBeChecked();
  expect(screen.getByRole('radio', { name: '$49.99' })).not.toBeChecked();
});

it('buys the selected plan and shows its date', async () => {
  await openPaywall();

  await pressControl('radio', 'Monthly');
  await pressButton('Subscribe for $2.99 a month');

  expect(screen.getByText('Monthly plan · active')).toBeVisible();
  expect(screen.getByText(/^Paid through .*22.* 2027$/)).toBeVisible();
});

it('returns to the previous screen with Continue after a purchase', async () => {
  await openPaywall();
  await pressButton(SUBSCRIBE_LABEL);

  await pressButton('Continue');

  expect(screen.getByRole('button', { name: 'Scan now' })).toBeVisible();
});

it('offers no second purchase directly after the first', async () => {
  await openPaywall();

  await pressButton(SUBSCRIBE_LABEL);

  expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
});

it.each([
  ['cancel', 'Purchase cancelled'],
  ['error', 'The purchase didn’t go through'],
  ['pending', 'Waiting for your payment'],
])('explains the billing outcome %s', async (billingOutcome, expectedHeading) => {
  await openPaywall();
  services.billing.outcome = billingOutcome;

  await pressButton(SUBSCRIBE_LABEL);

  expect(getHeading(expectedHeading)).toBeVisible();
});

it('shows no price while the store is unavailable, and loads the prices on retry', async () => {
  services.billing.outcome = 'unavailable';
  await openPaywall();
  expect(getHeading('The store isn’t available')).toBeVisible();
  expect(screen.queryByRole('radio')).toBeNull();
  services.billing.outcome = 'success';

  await pressButton('Try again');

  expect(screen.getAllByRole('radio')).toHaveLength(3);
});

it.each([
  ['Restore purchases', 'success', 'Nothing to restore'],
  ['Restore purchases', 'unavailable', 'Couldn’t restore purchases'],
  ['Verify', 'success', 'No completed purchase to verify'],
])(
  'answers %s without a purchase for the billing outcome %s',
  async (label, billingOutcome, expectedHeading) => {
    await openPaywall();
    services.billing.outcome = billingOutcome;

    await pressButton(label);

    expect(getHeading(expectedHeading)).toBeVisible();
  },
);

it('restores a purchase from another phone', async () => {
  await openPaywall();
  services.billing.addPurchase(PRODUCT_IDS.lifetime);

  await pressButton('Restore purchases');

  expect(screen.getByText('Lifetime plan · active')).toBeVisible();
});

it('offers verification and no second purchase while a payment is unverified', async () => {
  await openPaywall();
  services.verificationApi.outcome = 'timeout';
  await pressButton(SUBSCRIBE_LABEL);
  expect(getHeading('Paid, but not verified yet')).toBeVisible();
  expect(screen.queryByRole('radio')).toBeNull();
  services.verificationApi.outcome = 'success';

  await pressButton('Verify now');

  expect(screen.getByText('Yearly plan · active')).toBeVisible();
});

it('offers the plans again when the store does not recognize the purchase', async () => {
  await openPaywall();
  services.verificationApi.outcome = 'refused';

  await pressButton(SUBSCRIBE_LABEL);

  expect(screen.getByText(/The store hasn’t confirmed this purchase/)).toBeVisible();
  expect(screen.getAllByRole('radio')).toHaveLength(3);
});

it.each([
  ['success', 'You also have a subscription'],
  ['offline', 'Paid, but not verified yet'],
])(
  'explains a subscriber’s lifetime purchase for the verification outcome %s',
  async (outcome, expectedHeading) => {
    await openActivePlan();
    services.verificationApi.outcome = outcome;

    await pressButton('Buy for $49.99');

    expect(getHeading(expectedHeading)).toBeVisible();
    expect(screen.queryByRole('radio')).toBeNull();
  },
);

it('opens the store’s subscription page', async () => {
  await openActivePlan();

  await pressControl('link', 'Manage subscription');

  expect(services.system.openedUrls).toEqual([services.billing.subscriptionsUrl]);
});

it('links to the terms', async () => {
  await openPaywall();

  await pressControl('link', 'Terms');

  expect(screen.getByText(/^Every feature is free for 14 days/)).toBeVisible();
});

it('offers a retry when Scan finds the record unreadable', async () => {
  await renderApp(services);
  const getItem = jest
    .spyOn(services.entitlementStorage, 'getItem')
    .mockRejectedValue(new Error('Keychain locked'));
  await pressButton('Scan now');
  expect(getHeading('Something went wrong')).toBeVisible();
  getItem.mockRestore();

  await pressButton('Try again');

  expect(screen.getByText('14 days left in your free trial')).toBeVisible();
});
