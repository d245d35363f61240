import pLimit from 'p-limit';

import { applyVerificationResult, type VerificationResult } from '@/domain/entitlement/record';
import type { PlanOutcome, StoredPurchase } from '@/types/entitlement';
import type { Services } from '@/types/services';

import { loadRecord, updateRecord } from './recordStorage';
import { requestVerification } from './requestVerification';

// The server accepts App Attest assertions only in the order of their counter.
const serializeVerification = pLimit(1);

function summarizeResults(results: VerificationResult[]): PlanOutcome {
  if (results.length === 0) return 'nothingToVerify';
  if (results.some((result) => result.status === 'active')) return 'active';
  return results.find((result) => result.status === 'failed')?.reason ?? 'expired';
}

/** Verifies the stored purchases that `isSelected` accepts, and stores each result. */
export function verifyStoredPurchases(
  services: Services,
  isSelected: (purchase: StoredPurchase) => boolean = () => true,
): Promise<PlanOutcome> {
  return serializeVerification(async () => {
    const { purchases } = await loadRecord(services);
    const results: VerificationResult[] = [];
    for (const purchase of purchases.filter(isSelected)) {
      const result = await requestVerification(services, purchase);
      await updateRecord(services, (record) =>
        applyVerificationResult(record, purchase.purchaseToken, result, services.clock.getTime()),
      );
      results.push(result);
    }
    return summarizeResults(results);
  });
}
