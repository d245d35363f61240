import { Platform } from 'react-native';

import type { ApiClient } from '@/api/createApiClient';
import { createVerificationApi } from '@/api/createVerificationApi';
import type { Services } from '@/types/services';

import { createAppAttest } from './createAppAttest';
import { createPlayIntegrity } from './createPlayIntegrity';
import { secureStorage } from './secureStorage';
import { unavailableBilling } from './unavailableBilling';

export function createPlanServices(
  apiClient: ApiClient,
): Pick<Services, 'entitlementStorage' | 'billing' | 'attestation' | 'verificationApi'> {
  const verificationApi = createVerificationApi(apiClient);
  return {
    entitlementStorage: secureStorage,
    billing: unavailableBilling,
    attestation:
      Platform.OS === 'ios'
        ? createAppAttest(verificationApi, secureStorage)
        : createPlayIntegrity(process.env.EXPO_PUBLIC_GOOGLE_CLOUD_PROJECT_NUMBER ?? ''),
    verificationApi,
  };
}
