import { listPortsInState } from '@/domain/network/listPortsInState';
import { serializeCsv } from '@/domain/reports/serializeCsv';
import { formatDeviceName } from '@/i18n/deviceText';
import type { DeviceSummary } from '@/types/deviceViews';
import type { ScanResult } from '@/types/scanViews';

import { listObservedDevices } from './listObservedDevices';

/** Empty where screens fall back to an estimated type, which is not a name. */
function formatCsvName(device: DeviceSummary): string {
  const { customName, isThisPhone, lastKnownName } = device;
  return customName || isThisPhone || lastKnownName ? formatDeviceName(device) : '';
}

export function buildCsvReport(result: ScanResult): string {
  return serializeCsv(
    listObservedDevices(result).map(({ device, observation }) => ({
      ip: observation.ip,
      name: formatCsvName(device),
      mac: device.macAddress ?? '',
      ports: listPortsInState(observation.ports, 'open'),
    })),
  );
}
