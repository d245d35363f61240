import { attestKeyAsync, generateAssertionAsync, generateKeyAsync } from '@expo/app-integrity';

import { type Attestation, buildAttestedText, type Purchase } from '@/types/api';
import type { AttestationService, VerificationApi } from '@/types/billing';
import type { KeyValueStorage } from '@/types/services';

const KEY_ID_STORAGE_KEY = 'appAttestKeyId';

/** iOS attestation: attests a key once, and signs each later request with an assertion. */
export function createAppAttest(
  api: VerificationApi,
  storage: KeyValueStorage,
): AttestationService {
  async function attestNewKey(challenge: string, text: string): Promise<Attestation> {
    const keyId = await generateKeyAsync();
    const token = await attestKeyAsync(keyId, text);
    // If this attestation never reaches the server, the next one gets `unknownAttestationKey`.
    await storage.setItem(KEY_ID_STORAGE_KEY, keyId);
    return { kind: 'appAttestKey', keyId, challenge, token };
  }

  async function createAssertion(challenge: string, text: string): Promise<Attestation | null> {
    const keyId = await storage.getItem(KEY_ID_STORAGE_KEY);
    if (!keyId) return null;
    try {
      const token = await generateAssertionAsync(keyId, text);
      return { kind: 'appAttestAssertion', keyId, challenge, token };
    } catch {
      // The stored `keyId` outlasts a reinstall or a restored backup, but its key does not.
      return null;
    }
  }

  async function createAttestation(purchase: Purchase): Promise<Attestation> {
    const challenge = await api.requestChallenge();
    const text = buildAttestedText(purchase, challenge);
    return (await createAssertion(challenge, text)) ?? attestNewKey(challenge, text);
  }

  return { createAttestation, discardKey: () => storage.setItem(KEY_ID_STORAGE_KEY, '') };
}
