import type { Attestation } from '@/types/api';
import type { AttestationService } from '@/types/billing';

import { FAKE_ATTESTATION_TOKEN } from './fakePurchaseToken';

export class FakeAttestation implements AttestationService {
  discardedKeyCount = 0;

  async createAttestation(): Promise<Attestation> {
    return { kind: 'playIntegrity', token: FAKE_ATTESTATION_TOKEN };
  }

  async discardKey(): Promise<void> {
    this.discardedKeyCount += 1;
  }
}
