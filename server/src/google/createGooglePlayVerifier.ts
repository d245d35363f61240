import { androidpublisher } from '@googleapis/androidpublisher';

import { PRODUCT_IDS } from '@/types/api';

import { ApiError } from '../http/ApiError';
import { getPlan } from '../verification/getPlan';
import type { PurchaseVerifier } from '../verification/types';
import { getGoogleApiStatus } from './getGoogleApiStatus';
import { parseProductPurchase, parseSubscription, type PlayPurchase } from './parsePlayPurchase';
import type { GoogleClientOptions } from './types';

export function createGooglePlayVerifier(
  packageName: string,
  clientOptions: GoogleClientOptions,
): PurchaseVerifier {
  const { purchases } = androidpublisher({ version: 'v3', retry: false, ...clientOptions });

  async function fetchPurchase(productId: string, token: string): Promise<PlayPurchase> {
    try {
      if (productId === PRODUCT_IDS.lifetime) {
        const { data } = await purchases.productsv2.getproductpurchasev2({ packageName, token });
        return parseProductPurchase(data);
      }
      const { data } = await purchases.subscriptionsv2.get({ packageName, token });
      return parseSubscription(data);
    } catch (error) {
      switch (getGoogleApiStatus(error)) {
        case 400:
        case 404:
          throw new ApiError('invalidPurchase', 'Google Play has no purchase for purchaseToken');
        case 410:
          // The purchase expired so long ago that Google no longer reports its product or date.
          return { productId, status: 'expired', expiresAt: null, isAcknowledged: true };
        default:
          throw error;
      }
    }
  }

  async function acknowledgePurchase(productId: string, token: string): Promise<void> {
    if (productId === PRODUCT_IDS.lifetime) {
      await purchases.products.acknowledge({ packageName, productId, token });
    } else {
      await purchases.subscriptions.acknowledge({ packageName, subscriptionId: productId, token });
    }
  }

  return {
    async verifyPurchase({ productId: requestedProductId, purchaseToken }) {
      const purchase = await fetchPurchase(requestedProductId, purchaseToken);
      const { productId, status, expiresAt, isAcknowledged } = purchase;
      const plan = getPlan(productId);
      // Not `expired`, which is final for the app: the payment can still complete.
      if (status === 'pending') throw new ApiError('invalidPurchase', 'The payment is pending');
      // Google refunds a purchase that is not acknowledged within 3 days.
      if (status === 'active' && !isAcknowledged) {
        await acknowledgePurchase(productId, purchaseToken);
      }
      return { plan, status, expiresAt };
    },
  };
}
