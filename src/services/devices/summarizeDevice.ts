import { uniq } from 'es-toolkit';

import { isAfterFirstScan } from '@/services/networks/isAfterFirstScan';
import type { Device } from '@/types/device';
import type { DeviceSummary } from '@/types/deviceViews';
import type { Estimate } from '@/types/identification';
import type { Network } from '@/types/network';

import type { DeviceGroup } from './deviceGroups';

function applyCustomType({ estimate, customType }: Device): Estimate {
  if (customType === null) return estimate;
  const confidence = customType === 'unknown' ? 'none' : 'high';
  return { ...estimate, deviceType: customType, confidence };
}

export function summarizeDevice({ device, records }: DeviceGroup, network: Network): DeviceSummary {
  const { firstSeen, lastSeen, isThisPhone, reviewStatus } = device;
  const identityUnconfirmed = device.unconfirmedSince !== null;
  const latestRecords = records.filter((record) => record.lastSeen === lastSeen);
  return {
    id: device.id,
    networkId: device.networkId,
    firstSeen,
    lastSeen,
    customName: device.customName,
    lastKnownName: device.lastKnownName,
    nameIsHistorical: device.nameIsHistorical,
    ip: device.ip,
    addresses: uniq([device.ip, ...latestRecords.map((record) => record.ip)]),
    macAddress: device.macAddress,
    reviewStatus,
    note: device.note,
    identityUnconfirmed,
    needsReview: !isThisPhone && (reviewStatus === 'unreviewed' || identityUnconfirmed),
    isThisPhone,
    isNew: !isThisPhone && firstSeen === network.lastSeen && isAfterFirstScan(network, firstSeen),
    inLastScan: device.inLastCompletedScan,
    deleted: device.deleted,
    ...applyCustomType(device),
  };
}
