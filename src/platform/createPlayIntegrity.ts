import {
  prepareIntegrityTokenProviderAsync,
  requestIntegrityCheckAsync,
} from '@expo/app-integrity';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { type Attestation, buildAttestedText, type Purchase } from '@/types/api';
import type { AttestationService } from '@/types/billing';

/** Android attestation, which has no key and no challenge. */
export function createPlayIntegrity(cloudProjectNumber: string): AttestationService {
  async function createAttestation(purchase: Purchase): Promise<Attestation> {
    // A provider expires, and requests are about a day apart, so each prepares its own.
    await prepareIntegrityTokenProviderAsync(cloudProjectNumber);
    const text = buildAttestedText(purchase);
    const requestHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
    return { kind: 'playIntegrity', token: await requestIntegrityCheckAsync(requestHash) };
  }

  return { createAttestation, discardKey: async () => {} };
}
