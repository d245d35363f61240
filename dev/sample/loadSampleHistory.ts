import { DAY_MS, HOUR_MS } from '@/config/time';
import { runScan } from '@/services/scan/runScan';
import type { DiscoveredHost } from '@/types/probe';
import type { Services } from '@/types/services';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import { FakeClock } from '@dev/fakes/FakeClock';

import { clearCameraName, movePrinter, removeTablet } from './sampleChanges';
import { SAMPLE_HOSTS, SAMPLE_VISITORS, SAMPLE_WIFI } from './sampleHome';

const DAY_COUNT = 30;
const TABLET_ABSENCE_INTERVAL_DAYS = 6;
/** The dev panel joins the other visitors first, so that they are new. */
const HISTORY_VISITORS = SAMPLE_VISITORS.slice(-1);

function listHosts(daysAgo: number): DiscoveredHost[] {
  const hosts =
    daysAgo % TABLET_ABSENCE_INTERVAL_DAYS === 0 ? removeTablet(SAMPLE_HOSTS) : SAMPLE_HOSTS;
  return daysAgo === 0 ? clearCameraName([...hosts, ...HISTORY_VISITORS]) : movePrinter(hosts);
}

/** Saves a daily scan of the sample home through `runScan`, and returns the scan count. */
export async function loadSampleHistory({ clock, createId, database }: Services): Promise<number> {
  const lastScanTime = clock.getTime() - 2 * HOUR_MS;

  for (let daysAgo = DAY_COUNT - 1; daysAgo >= 0; daysAgo -= 1) {
    const scanClock = new FakeClock(() => lastScanTime - daysAgo * DAY_MS);
    const services = { ...createFakeServices(), clock: scanClock, createId, database };
    services.wifi.setWifiInfo(SAMPLE_WIFI);
    services.scanProbe.hosts = listHosts(daysAgo);
    await runScan(services, { trigger: daysAgo % 3 === 0 ? 'manual' : 'background' });
  }
  return DAY_COUNT;
}
