import { REFUSAL_RETRY_DELAY_MS } from '@/config/plan';
import { PAID_PLANS, PRODUCT_IDS } from '@/types/api';
import { createTestServices } from '@dev/testing/createTestServices';
import { endTrial } from '@dev/testing/endTrial';

import { getEntitlement, hasAccess } from './access';
import { purchasePlan } from './purchasePlan';
import { loadRecord } from './recordStorage';
import { verifyPlanIfDue } from './verifyPlanIfDue';

let services;

beforeEach(async () => {
  services = createTestServices();
  await endTrial(services);
});

it.each(PAID_PLANS)('activates the %s plan', async (plan) => {
  expect(await purchasePlan(services, plan)).toBe('active');
  expect(await getEntitlement(services)).toMatchObject({ hasAccess: true, plan });
});

it.each([
  ['cancel', 'cancelled'],
  ['pending', 'pending'],
  ['error', 'purchaseFailed'],
])('gives no access for the billing outcome %s', async (billingOutcome, expectedOutcome) => {
  services.billing.outcome = billingOutcome;

  expect(await purchasePlan(services, 'yearly')).toBe(expectedOutcome);
  expect(await hasAccess(services)).toBe(false);
});

it('stores the purchase before it sends the verification request', async () => {
  let storedPurchases;
  jest.spyOn(services.verificationApi, 'verifyPurchase').mockImplementation(async () => {
    storedPurchases = (await loadRecord(services)).purchases;
    return { plan: 'lifetime', status: 'active', expiresAt: null };
  });

  await purchasePlan(services, 'lifetime');

  expect(storedPurchases).toMatchObject([{ productId: PRODUCT_IDS.lifetime, verification: null }]);
});

it('verifies a stored purchase later, also while the store is unavailable', async () => {
  services.verificationApi.outcome = 'offline';
  await purchasePlan(services, 'yearly');
  services.verificationApi.outcome = 'success';
  services.billing.outcome = 'unavailable';

  await verifyPlanIfDue(services);

  expect(await hasAccess(services)).toBe(true);
});

it('activates a pending purchase that completes later', async () => {
  services.billing.outcome = 'pending';
  await purchasePlan(services, 'monthly');
  services.billing.completePendingPurchases();

  await verifyPlanIfDue(services);

  expect(await getEntitlement(services)).toMatchObject({
    status: 'active',
    hasPendingPurchase: false,
  });
});

describe('with a monthly plan in the store account', () => {
  async function listOwnedProductIds() {
    return (await services.billing.currentPurchases()).map(({ productId }) => productId);
  }

  beforeEach(() => {
    services.billing.addPurchase(PRODUCT_IDS.monthly);
  });

  it.each([
    ['success', 'active'],
    ['refused', 'purchaseRefused'],
    ['offline', 'offline'],
  ])('sells no second subscription when verification ends with %s', async (outcome, expected) => {
    services.verificationApi.outcome = outcome;

    expect(await purchasePlan(services, 'yearly')).toBe(expected);
    expect(await listOwnedProductIds()).toEqual([PRODUCT_IDS.monthly]);
  });

  it('sells another subscription when that plan has expired', async () => {
    services.verificationApi.outcome = 'expired';

    await purchasePlan(services, 'yearly');

    expect(await listOwnedProductIds()).toContain(PRODUCT_IDS.yearly);
  });

  it('sells the lifetime plan', async () => {
    await purchasePlan(services, 'lifetime');

    expect(await listOwnedProductIds()).toContain(PRODUCT_IDS.lifetime);
  });
});

it('activates a purchase that the server refused while its payment was pending', async () => {
  services.verificationApi.outcome = 'refused';
  await purchasePlan(services, 'monthly');
  services.verificationApi.outcome = 'success';
  services.clock.advanceTime(REFUSAL_RETRY_DELAY_MS);

  await verifyPlanIfDue(services);

  expect(await hasAccess(services)).toBe(true);
});

it('does not start a purchase when the record cannot be read', async () => {
  jest
    .spyOn(services.entitlementStorage, 'getItem')
    .mockRejectedValue(new Error('Keychain locked'));

  await expect(purchasePlan(services, 'yearly')).rejects.toThrow('Keychain locked');

  expect(await services.billing.currentPurchases()).toEqual([]);
});

it('recovers a paid purchase that could not be written', async () => {
  const setItem = jest
    .spyOn(services.entitlementStorage, 'setItem')
    .mockRejectedValue(new Error('Disk full'));
  expect(await purchasePlan(services, 'yearly')).toBe('purchaseNotSaved');
  setItem.mockRestore();

  await verifyPlanIfDue(services);

  expect(await hasAccess(services)).toBe(true);
});

it('loses no purchase when updates overlap', async () => {
  await Promise.all(
    PAID_PLANS.flatMap((plan) => [purchasePlan(services, plan), hasAccess(services)]),
  );

  const { purchases } = await loadRecord(services);
  expect(purchases.map(({ verification }) => verification?.plan)).toEqual(PAID_PLANS);
});
