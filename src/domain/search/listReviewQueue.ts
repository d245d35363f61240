import { orderBy } from 'es-toolkit';

import { convertIpToNumber } from '@/domain/network/ipAddress';
import type { DeviceSummary } from '@/types/deviceViews';

/**
 * Lists the unreviewed devices: new ones, then present ones, each by IP. A device with an
 * unconfirmed identity is omitted, because its name and status may belong to another host.
 */
export function listReviewQueue(devices: DeviceSummary[]): DeviceSummary[] {
  const unreviewed = devices.filter(
    (device) => device.needsReview && !device.identityUnconfirmed && !device.deleted,
  );
  return orderBy(
    unreviewed,
    ['isNew', 'inLastScan', ({ ip }) => convertIpToNumber(ip)],
    ['desc', 'desc', 'asc'],
  );
}
