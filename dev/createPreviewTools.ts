import type { ApiClient } from '@/api/createApiClient';
import { createSpeedApi } from '@/api/createSpeedApi';

import type { FakeServices } from './fakes/createFakeServices';
import type { PanelSection } from './panel/types';

/** SCAFFOLD: sample nearby networks, the dev server's speed routes, and their panel section. */
export function createPreviewTools(apiClient: ApiClient, _fakes: FakeServices) {
  const section: PanelSection = { title: 'Tools', actions: [] };
  return { services: { speedApi: createSpeedApi(apiClient) }, section };
}
