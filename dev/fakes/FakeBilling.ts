import type { BillingService } from '@/types/billing';
import type { Clock } from '@/types/services';

/** SCAFFOLD */
export class FakeBilling implements BillingService {
  constructor(readonly clock: Clock) {}
  async getProducts() {
    return [];
  }
}
