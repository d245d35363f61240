import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ApiClient } from '@/api/createApiClient';
import { createVerificationApi } from '@/api/createVerificationApi';
import { GRACE_PERIOD_DAYS, GRACE_PERIOD_MS, TRIAL_DAYS, TRIAL_MS } from '@/config/plan';
import { createRecord } from '@/domain/entitlement/record';
import { loadRecord, updateRecord } from '@/services/entitlement/recordStorage';
import type { VerificationApi } from '@/types/billing';

import { FakeAttestation } from './fakes/FakeAttestation';
import { BILLING_OUTCOMES, FakeBilling } from './fakes/FakeBilling';
import type { FakeClock } from './fakes/FakeClock';
import { FakeVerificationApi, VERIFICATION_OUTCOMES } from './fakes/FakeVerificationApi';
import { advanceClock } from './panel/advanceClock';
import type { PanelAction, PanelSection } from './panel/types';

function listOutcomeActions<Outcome extends string>(
  name: string,
  fake: { outcome: Outcome },
  outcomes: readonly Outcome[],
): PanelAction[] {
  return outcomes.map((outcome) => ({
    label: `${name}: ${outcome}`,
    isActive: () => fake.outcome === outcome,
    run() {
      fake.outcome = outcome;
      return `${name} outcome: ${outcome}.`;
    },
  }));
}

/** Fake billing and attestation, the dev server's verification, and their panel section. */
export function createDevPlan(apiClient: ApiClient, clock: FakeClock) {
  const billing = new FakeBilling(clock);
  const fakeApi = new FakeVerificationApi(clock);
  const serverApi = createVerificationApi(apiClient);
  const verificationApi: VerificationApi = {
    ...serverApi,
    verifyPurchase: (request) =>
      (fakeApi.outcome === 'success' ? serverApi : fakeApi).verifyPurchase(request),
  };
  // Not the keychain: a store build on the same iPhone would find the fake purchases there.
  const recordServices = { clock, entitlementStorage: AsyncStorage };

  async function advanceToTrialEnd(): Promise<string> {
    const { elapsedMs, latestTime } = (await loadRecord(recordServices)).trialStopwatch;
    const trialEnd = latestTime + TRIAL_MS - elapsedMs;
    return advanceClock(clock, Math.max(0, trialEnd - clock.getTime()));
  }

  async function resetPlan(): Promise<string> {
    clock.resetOffset();
    billing.clearPurchases();
    billing.outcome = 'success';
    fakeApi.outcome = 'success';
    await updateRecord(recordServices, () => createRecord(clock.getTime()));
    return 'The trial has restarted at the real time, with no purchases.';
  }

  const section: PanelSection = {
    title: 'Plan',
    description:
      'End the trial, and choose how the store and the verification server answer. Purchases are fake.',
    actions: [
      { label: `Advance to day ${TRIAL_DAYS + 1}`, run: advanceToTrialEnd },
      {
        label: `Advance ${GRACE_PERIOD_DAYS} days`,
        run: () => advanceClock(clock, GRACE_PERIOD_MS),
      },
      { label: 'Reset trial and purchases', run: resetPlan },
      ...listOutcomeActions('Billing', billing, BILLING_OUTCOMES),
      {
        label: 'Complete pending purchases',
        run: () => `Completed purchases: ${billing.completePendingPurchases()}.`,
      },
      ...listOutcomeActions('Verification', fakeApi, VERIFICATION_OUTCOMES),
    ],
  };

  return {
    services: { ...recordServices, billing, attestation: new FakeAttestation(), verificationApi },
    section,
  };
}
