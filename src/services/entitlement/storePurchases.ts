import { addPurchase } from '@/domain/entitlement/record';
import type { Purchase } from '@/types/api';

import { type RecordServices, updateRecord } from './recordStorage';

export async function storePurchases(
  services: RecordServices,
  purchases: Purchase[],
): Promise<void> {
  if (purchases.length === 0) return;
  await updateRecord(services, (record) => purchases.reduce(addPurchase, record));
}
