import { DAY_MS } from '@/config/time';
import { PRODUCT_IDS } from '@/types/api';

import { evaluateEntitlement } from './evaluateEntitlement';
import { addPurchase, advanceRecord, applyVerificationResult, createRecord } from './record';
import {
  buildPurchase,
  buildVerifiedRecord,
  TRIAL_START,
  VERIFIED_AT,
} from './testing/buildRecord';

const YEAR_MS = 365 * DAY_MS;

describe('trial', () => {
  const record = createRecord(TRIAL_START);

  it.each([
    [0, { hasAccess: true, status: 'trial', trialDaysLeft: 14 }],
    [3 * DAY_MS, { hasAccess: true, status: 'trial', trialDaysLeft: 11 }],
    [14 * DAY_MS - 1, { hasAccess: true, status: 'trial', trialDaysLeft: 1 }],
    [14 * DAY_MS, { hasAccess: false, status: 'expired', trialDaysLeft: 0, plan: 'none' }],
  ])('after %d ms is %j', (elapsedMs, expected) => {
    expect(evaluateEntitlement(record, TRIAL_START + elapsedMs)).toMatchObject(expected);
  });

  it('stays ended after the clock is set back', () => {
    const endedRecord = advanceRecord(record, TRIAL_START + 14 * DAY_MS);

    expect(evaluateEntitlement(endedRecord, TRIAL_START).hasAccess).toBe(false);
  });

  it('keeps counting while the clock is a year behind', () => {
    const setBackTime = TRIAL_START - YEAR_MS;
    const setBackRecord = [TRIAL_START + 3 * DAY_MS, setBackTime].reduce(advanceRecord, record);

    expect(evaluateEntitlement(setBackRecord, setBackTime + 11 * DAY_MS - 1).hasAccess).toBe(true);
    expect(evaluateEntitlement(setBackRecord, setBackTime + 11 * DAY_MS).hasAccess).toBe(false);
  });

  it('loses no day to a clock that was reset to 1970 and corrected', () => {
    const resetRecord = [TRIAL_START + 3 * DAY_MS, 0].reduce(advanceRecord, record);

    expect(evaluateEntitlement(resetRecord, TRIAL_START + 3 * DAY_MS).trialDaysLeft).toBe(11);
  });

  it('loses no day when a reset clock is corrected to just before its latest reading', () => {
    const resetRecord = [TRIAL_START + 3 * DAY_MS, 0].reduce(advanceRecord, record);

    expect(evaluateEntitlement(resetRecord, TRIAL_START + 3 * DAY_MS - 1).trialDaysLeft).toBe(11);
  });

  it('outlasts an expired plan', () => {
    const expiredRecord = buildVerifiedRecord({ status: 'expired' }, record, TRIAL_START);

    expect(evaluateEntitlement(expiredRecord, TRIAL_START)).toMatchObject({
      hasAccess: true,
      status: 'trial',
    });
  });

  it('gives access while a purchase is unverified', () => {
    const paidRecord = addPurchase(record, buildPurchase('yearly'));

    expect(evaluateEntitlement(paidRecord, TRIAL_START)).toMatchObject({
      hasAccess: true,
      status: 'unverified',
    });
  });
});

describe('grace period', () => {
  it.each([
    ['monthly', 7 * DAY_MS - 1, { hasAccess: true, status: 'active' }],
    ['monthly', 7 * DAY_MS, { hasAccess: false, status: 'unverified' }],
    ['lifetime', 7 * DAY_MS - 1, { hasAccess: true, status: 'active' }],
    ['lifetime', 7 * DAY_MS, { hasAccess: false, status: 'unverified' }],
  ] as const)('of a %s plan after %d ms is %j', (plan, elapsedMs, expected) => {
    expect(
      evaluateEntitlement(buildVerifiedRecord({ plan }), VERIFIED_AT + elapsedMs),
    ).toMatchObject(expected);
  });

  it('continues past expiresAt', () => {
    const record = buildVerifiedRecord({ expiresAt: new Date(VERIFIED_AT + DAY_MS).toISOString() });

    expect(evaluateEntitlement(record, VERIFIED_AT + 3 * DAY_MS).status).toBe('active');
  });

  it('continues when a renewal replaces purchaseToken', () => {
    const record = addPurchase(buildVerifiedRecord(), buildPurchase('monthly', 'renewal-token'));

    expect(evaluateEntitlement(record, VERIFIED_AT + 3 * DAY_MS).status).toBe('active');
  });

  it.each([6, 365])('is not shortened by a clock that was once %d days ahead', (dayCount) => {
    const readings = [VERIFIED_AT + dayCount * DAY_MS, VERIFIED_AT];
    const record = readings.reduce(advanceRecord, buildVerifiedRecord());

    expect(evaluateEntitlement(record, VERIFIED_AT + 2 * DAY_MS).status).toBe('active');
  });

  it('continues while the clock is reset to 1970', () => {
    expect(evaluateEntitlement(buildVerifiedRecord(), 0).status).toBe('active');
  });
});

describe('purchases', () => {
  it('gives no access before the first verification', () => {
    const record = addPurchase(createRecord(TRIAL_START), buildPurchase('yearly'));

    expect(evaluateEntitlement(record, VERIFIED_AT)).toMatchObject({
      hasAccess: false,
      status: 'unverified',
      plan: 'yearly',
    });
  });

  it('ends a plan at once on an expired response', () => {
    const record = buildVerifiedRecord({ status: 'expired' }, buildVerifiedRecord());

    expect(evaluateEntitlement(record, VERIFIED_AT)).toMatchObject({
      hasAccess: false,
      status: 'expired',
    });
  });

  it('treats a new token for an expired product as unverified', () => {
    const record = addPurchase(
      buildVerifiedRecord({ status: 'expired' }),
      buildPurchase('monthly', 'new-token'),
    );

    expect(evaluateEntitlement(record, VERIFIED_AT).status).toBe('unverified');
  });

  it('ignores a response for a replaced token', () => {
    const renewedRecord = addPurchase(buildVerifiedRecord(), buildPurchase('monthly', 'new-token'));
    const response = { plan: 'monthly', status: 'expired', expiresAt: null } as const;

    const record = applyVerificationResult(renewedRecord, 'monthly-token', response, VERIFIED_AT);

    expect(evaluateEntitlement(record, VERIFIED_AT).status).toBe('active');
  });

  it.each([
    ['active', 'lifetime'],
    ['expired', 'monthly'],
  ] as const)(
    'with an %s lifetime purchase and an active subscription selects %s',
    (status, expectedPlan) => {
      const record = buildVerifiedRecord({ plan: 'lifetime', status }, buildVerifiedRecord());

      expect(evaluateEntitlement(record, VERIFIED_AT)).toMatchObject({
        status: 'active',
        plan: expectedPlan,
        hasSubscription: true,
      });
    },
  );

  it('reports a pending purchase for 3 days, without access', () => {
    const pendingPurchase = { productId: PRODUCT_IDS.yearly, orderedAt: VERIFIED_AT };
    const record = { ...createRecord(TRIAL_START), pendingPurchase };

    expect(evaluateEntitlement(record, VERIFIED_AT)).toMatchObject({
      hasPendingPurchase: true,
      hasAccess: false,
    });
    expect(evaluateEntitlement(record, VERIFIED_AT + 3 * DAY_MS).hasPendingPurchase).toBe(false);
  });
});
