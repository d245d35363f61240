import type { AttestationService } from '@/types/billing';

/** SCAFFOLD */
export class FakeAttestation implements AttestationService {
  kind = '';
}
