import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ApiClient } from '@/api/createApiClient';
import { createVerificationApi } from '@/api/createVerificationApi';
import type { Services } from '@/types/services';

/** SCAFFOLD */
export function createPlanServices(
  apiClient: ApiClient,
): Pick<Services, 'entitlementStorage' | 'billing' | 'attestation' | 'verificationApi'> {
  return {
    entitlementStorage: AsyncStorage,
    billing: { getProducts: async () => [] },
    attestation: {},
    verificationApi: createVerificationApi(apiClient),
  };
}
