import { once } from 'es-toolkit';

import { hasAccess } from '@/services/entitlement/access';
import { failInterruptedScans } from '@/services/scan/failInterruptedScans';
import { runScan } from '@/services/scan/runScan';
import { saveEarlyResults } from '@/services/scan/saveEarlyResults';
import { isScanOrTestActive } from '@/services/tools/runInternetTest';
import type { BackgroundOutcome, ConfirmedWifi } from '@/types/monitoring';
import type { Services } from '@/types/services';

import { confirmMonitoredNetwork } from './confirmMonitoredNetwork';

/** The system can kill the process without notice, so responders are saved before the scan ends. */
function runBackgroundScan(services: Services, confirmedWifi: ConfirmedWifi, signal: AbortSignal) {
  const saveResponders = once(() =>
    saveEarlyResults(services).catch((error: unknown) =>
      console.warn('saveEarlyResults failed in a background scan', error),
    ),
  );
  return runScan(services, {
    trigger: 'background',
    confirmedWifi,
    signal,
    onProgress: ({ areRespondersComplete }) => {
      if (areRespondersComplete) void saveResponders();
    },
  });
}

/** Scans the current Wi-Fi only if it is confirmed to be a monitored network. */
export async function scanMonitoredNetwork(
  services: Services,
  signal: AbortSignal,
): Promise<BackgroundOutcome> {
  // A headless start does not run prepareApp.
  await failInterruptedScans(services);

  // runScan checks these too, but only after the confirmation has sent its requests.
  if (!(await hasAccess(services))) return { kind: 'notStarted', reason: 'accessLocked' };
  if (isScanOrTestActive(services)) return { kind: 'notStarted', reason: 'scanInProgress' };
  const wifi = await services.wifi.getWifiInfo();
  if (wifi === null) return { kind: 'notStarted', reason: 'noWifi' };

  const network = await confirmMonitoredNetwork(services, { wifi, signal });
  if (signal.aborted) return { kind: 'notStarted', reason: 'aborted' };
  if (network === null) return { kind: 'notStarted', reason: 'otherNetwork' };
  // The confirmation takes seconds, in which the user can start a scan or a test.
  if (isScanOrTestActive(services)) return { kind: 'notStarted', reason: 'scanInProgress' };
  return runBackgroundScan(services, { ...wifi, networkId: network.id }, signal);
}
