import { HOUR_MS } from '@/config/time';
import { runScan } from '@/services/scan/runScan';
import type { DiscoveredHost } from '@/types/probe';
import { MemoryStorage } from '@dev/fakes/MemoryStorage';

import type { TestServices } from './createTestServices';

/** Advances the clock by an hour, runs a scan in which `hosts` respond and returns its id. */
export async function recordScan(services: TestServices, hosts: DiscoveredHost[]): Promise<string> {
  services.clock.advanceTime(HOUR_MS);
  services.scanProbe.hosts = hosts;
  // With its own entitlement record, the scan neither starts the test's trial nor depends on it.
  const scanServices = { ...services, entitlementStorage: new MemoryStorage() };
  const outcome = await runScan(scanServices, { trigger: 'manual' });
  if (outcome.kind !== 'saved') throw new Error(`runScan did not start: ${outcome.reason}`);
  return outcome.scanId;
}
