import type { ApiClient } from '@/api/createApiClient';

import type { FakeClock } from './fakes/FakeClock';
import type { PanelSection } from './panel/types';

/** SCAFFOLD: fake billing and attestation, the dev server's verification, and their panel section. */
export function createDevPlan(_apiClient: ApiClient, _clock: FakeClock) {
  const section: PanelSection = { title: 'Plan', actions: [] };
  return { services: {}, section };
}
