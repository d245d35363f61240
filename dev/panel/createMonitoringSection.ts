import type { Services } from '@/types/services';
import type { FakeServices } from '@dev/fakes/createFakeServices';

import type { PanelSection } from './types';

/** SCAFFOLD */
export function createMonitoringSection(_services: Services, _fakes?: FakeServices): PanelSection {
  return { title: 'Monitoring', actions: [] };
}
