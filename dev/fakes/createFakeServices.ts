import type { Services } from '@/types/services';

import { buildWifiInfo } from './buildHost';
import { FakeClock } from './FakeClock';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeNotifier } from './FakeNotifier';
import { FakePermissions } from './FakePermissions';
import { FakeScanProbe } from './FakeScanProbe';
import { FakeSystem } from './FakeSystem';
import { FakeWifi } from './FakeWifi';
import { MemoryStorage } from './MemoryStorage';

/** Creates a stand-in for every member of `Services` that needs a phone. */
export function createFakeServices() {
  const permissions = new FakePermissions();
  return {
    clock: new FakeClock(),
    settingsStorage: new MemoryStorage(),
    scanProbe: new FakeScanProbe(),
    wifi: new FakeWifi(buildWifiInfo(), permissions),
    permissions,
    notifier: new FakeNotifier(),
    lifecycle: new FakeLifecycle(),
    system: new FakeSystem(),
  } satisfies Partial<Services>;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
