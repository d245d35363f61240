import type { Services } from '@/types/services';

import { buildWifiInfo } from './buildHost';
import { FakeAttestation } from './FakeAttestation';
import { FakeBackgroundScheduler } from './FakeBackgroundScheduler';
import { FakeBilling } from './FakeBilling';
import { FakeClock } from './FakeClock';
import { FakeIcmp } from './FakeIcmp';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeNotifier } from './FakeNotifier';
import { FakePermissions } from './FakePermissions';
import { FakeScanProbe } from './FakeScanProbe';
import { FakeSpeedApi } from './FakeSpeedApi';
import { FakeSystem } from './FakeSystem';
import { FakeVerificationApi } from './FakeVerificationApi';
import { FakeWifi } from './FakeWifi';
import { MemoryStorage } from './MemoryStorage';

/** Creates a stand-in for every member of `Services` that needs a phone. */
export function createFakeServices(clock = new FakeClock()) {
  const permissions = new FakePermissions();
  return {
    clock,
    settingsStorage: new MemoryStorage(),
    scanProbe: new FakeScanProbe(),
    wifi: new FakeWifi(buildWifiInfo(), permissions),
    permissions,
    notifier: new FakeNotifier(),
    lifecycle: new FakeLifecycle(),
    system: new FakeSystem(),
    entitlementStorage: new MemoryStorage(),
    icmp: new FakeIcmp(),
    backgroundScheduler: new FakeBackgroundScheduler(),
    billing: new FakeBilling(clock),
    attestation: new FakeAttestation(),
    verificationApi: new FakeVerificationApi(clock),
    speedApi: new FakeSpeedApi(),
  } satisfies Partial<Services>;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
