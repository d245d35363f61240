import { ATTESTATION_TIMEOUT_MS } from '@/config/plan';
import type { VerificationResult } from '@/domain/entitlement/record';
import type { Purchase, VerifyResponse } from '@/types/api';
import type { VerificationFailure } from '@/types/entitlement';
import { RequestError } from '@/types/errors';
import type { Services } from '@/types/services';
import { waitWithTimeout } from '@/utils/waitWithTimeout';

async function sendRequest(services: Services, purchase: Purchase): Promise<VerifyResponse> {
  const attestation = await waitWithTimeout(
    services.attestation.createAttestation(purchase),
    ATTESTATION_TIMEOUT_MS,
  );
  return services.verificationApi.verifyPurchase({ ...purchase, attestation });
}

async function sendWithKeyRenewal(services: Services, purchase: Purchase): Promise<VerifyResponse> {
  try {
    return await sendRequest(services, purchase);
  } catch (error) {
    if (!(error instanceof RequestError) || error.apiCode !== 'unknownAttestationKey') throw error;
    await services.attestation.discardKey();
    return sendRequest(services, purchase);
  }
}

function classifyError(error: unknown): VerificationFailure {
  if (!(error instanceof RequestError)) return 'attestationUnavailable';
  switch (error.apiCode) {
    case 'invalidPurchase':
      return 'purchaseRefused';
    case 'invalidAttestation':
    case 'unknownAttestationKey':
      return 'attestationRefused';
    default:
      return error.failure === 'unreachable' || error.failure === 'foreignResponse'
        ? 'offline'
        : 'serviceUnavailable';
  }
}

/** Attests one purchase and sends it to the server. A failure is returned, not thrown. */
export async function requestVerification(
  services: Services,
  { productId, purchaseToken }: Purchase,
): Promise<VerificationResult> {
  try {
    const isOffline = (await services.wifi.getConnectionType()) === 'none';
    if (isOffline) return { status: 'failed', reason: 'offline' };
    return await sendWithKeyRenewal(services, { productId, purchaseToken });
  } catch (error) {
    return { status: 'failed', reason: classifyError(error) };
  }
}
