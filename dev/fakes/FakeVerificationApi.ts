import type { VerificationApi } from '@/types/billing';
import type { Clock } from '@/types/services';

/** SCAFFOLD */
export class FakeVerificationApi implements VerificationApi {
  constructor(readonly clock: Clock) {}
  kind = '';
}
