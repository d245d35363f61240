import { PAID_PLANS, PRODUCT_IDS } from '@/types/api';
import type { Offer } from '@/types/billing';
import type { Services } from '@/types/services';

/** The plans that the store sells, shortest period first. Empty if the store is unavailable. */
export async function listOffers({ billing }: Services): Promise<Offer[]> {
  const products = await billing.getProducts().catch(() => []);
  return PAID_PLANS.flatMap((plan) => {
    const product = products.find(({ productId }) => productId === PRODUCT_IDS[plan]);
    return product ? [{ plan, localizedPrice: product.localizedPrice }] : [];
  });
}
