import { Platform } from 'react-native';

import type { BillingService } from '@/types/billing';

async function rejectCall(): Promise<never> {
  throw new Error('BillingService is not bound to a store; see docs/release.md');
}

/** Reports the store as unavailable. A release replaces it with a binding to the platform store. */
export const unavailableBilling: BillingService = {
  subscriptionsUrl:
    Platform.OS === 'ios'
      ? 'https://apps.apple.com/account/subscriptions'
      : 'https://play.google.com/store/account/subscriptions',
  getProducts: rejectCall,
  purchase: rejectCall,
  restore: rejectCall,
  currentPurchases: rejectCall,
};
