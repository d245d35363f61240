import {
  Status,
  type AppStoreServerAPIClient,
  type SignedDataVerifier,
} from '@apple/app-store-server-library';
import { invariant } from 'es-toolkit';

import type { VerifyResponse } from '@/types/api';

import { getPlan } from '../verification/getPlan';

export interface AppStoreApi {
  client: AppStoreServerAPIClient;
  responseVerifier: SignedDataVerifier;
}

function formatIsoTimestamp(timestampMs: number | undefined): string | null {
  return timestampMs === undefined ? null : new Date(timestampMs).toISOString();
}

export async function queryLifetimePurchase(
  { client, responseVerifier }: AppStoreApi,
  transactionId: string,
): Promise<VerifyResponse> {
  const { signedTransactionInfo } = await client.getTransactionInfo(transactionId);
  invariant(signedTransactionInfo, 'The response has no signedTransactionInfo');
  const transaction = await responseVerifier.verifyAndDecodeTransaction(signedTransactionInfo);
  const status = transaction.revocationDate === undefined ? 'active' : 'expired';
  return { plan: getPlan(transaction.productId), status, expiresAt: null };
}

export async function querySubscription(
  { client, responseVerifier }: AppStoreApi,
  originalTransactionId: string,
): Promise<VerifyResponse> {
  const { data: groups = [] } = await client.getAllSubscriptionStatuses(originalTransactionId);
  const subscription = groups
    .flatMap((group) => group.lastTransactions ?? [])
    .find((item) => item.originalTransactionId === originalTransactionId);
  const { status, signedTransactionInfo, signedRenewalInfo } = subscription ?? {};
  invariant(signedTransactionInfo, 'The response has no transaction for originalTransactionId');
  const transaction = await responseVerifier.verifyAndDecodeTransaction(signedTransactionInfo);
  const plan = getPlan(transaction.productId);
  const expiresAt = formatIsoTimestamp(transaction.revocationDate ?? transaction.expiresDate);

  switch (status) {
    case Status.ACTIVE:
      return { plan, status: 'active', expiresAt };
    case Status.BILLING_GRACE_PERIOD: {
      invariant(signedRenewalInfo, 'The response has no signedRenewalInfo');
      const renewal = await responseVerifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
      return {
        plan,
        status: 'active',
        expiresAt: formatIsoTimestamp(renewal.gracePeriodExpiresDate),
      };
    }
    case Status.EXPIRED:
    case Status.BILLING_RETRY:
    case Status.REVOKED:
      return { plan, status: 'expired', expiresAt };
    default:
      throw new RangeError(`Unknown subscription status ${status}`);
  }
}
