import { uniqBy } from 'es-toolkit';

import { i18n } from '@/i18n';
import { formatDeviceName } from '@/i18n/deviceText';
import { getSettings } from '@/services/settings/settings';
import type { ScanResultEntry } from '@/types/scanViews';
import type { Services } from '@/types/services';

import { getScanResult } from './getScanResult';

export type AlertServices = Pick<Services, 'database' | 'notifier' | 'settingsStorage'>;

const MAX_LISTED_DEVICES = 3;

function formatBody(entries: ScanResultEntry[]): string {
  const devices = entries
    .slice(0, MAX_LISTED_DEVICES)
    .map(({ device, ip }) => i18n.t('notification.device', { name: formatDeviceName(device), ip }))
    .join(', ');
  const count = entries.length - MAX_LISTED_DEVICES;
  return count > 0 ? i18n.t('notification.truncatedList', { devices, count }) : devices;
}

async function scheduleAlert(services: AlertServices, scanId: string): Promise<void> {
  const { newDeviceAlerts } = await getSettings(services);
  if (!newDeviceAlerts) return;

  const { scan, entries } = await getScanResult(services, scanId);
  // The user can review or delete a device in the early results, before the scan ends.
  const newEntries = uniqBy(entries, ({ device }) => device.id).filter(
    ({ badge, device }) => badge === 'new' && device.needsReview && !device.deleted,
  );
  if (newEntries.length === 0) return;

  const network = scan.networkName ?? i18n.t('notification.unnamedNetwork');
  await services.notifier.schedule({
    scanId,
    deviceIds: newEntries.map(({ device }) => device.id),
    title: i18n.t('notification.title', { count: newEntries.length, network }),
    body: formatBody(newEntries),
  });
}

/** Schedules at most one notification for the new devices of a saved scan. Never rejects. */
export function notifyNewDevices(services: AlertServices, scanId: string): Promise<void> {
  return scheduleAlert(services, scanId).catch((error: unknown) =>
    console.warn(`notifyNewDevices failed for scanId ${scanId}`, error),
  );
}
