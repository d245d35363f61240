import { range } from 'es-toolkit';

import type { WifiInfo } from '@/types/wifi';

import { compareIps, convertIpToNumber, convertNumberToIp, getSubnetCidr } from './ipAddress';

const MIN_SCAN_PREFIX_LENGTH = 24;

/** A /31 (RFC 3021) or a /32 has no network or broadcast address. */
const POINT_TO_POINT_PREFIX_LENGTH = 31;

type InterfaceAddress = Pick<WifiInfo, 'ip' | 'prefixLength'>;

interface ScanRange {
  /** In ascending order, including the phone's own address. */
  addresses: string[];
  /** True if the subnet is larger than a /24. */
  isCapped: boolean;
}

function getHostBounds({ ip, prefixLength }: InterfaceAddress): { first: number; last: number } {
  const addressCount = 2 ** (32 - prefixLength);
  const start = Math.floor(convertIpToNumber(ip) / addressCount) * addressCount;
  const reservedCount = prefixLength < POINT_TO_POINT_PREFIX_LENGTH ? 1 : 0;
  return { first: start + reservedCount, last: start + addressCount - 1 - reservedCount };
}

export function isInSubnet(ip: string, wifi: InterfaceAddress): boolean {
  return getSubnetCidr({ ip, prefixLength: wifi.prefixLength }) === getSubnetCidr(wifi);
}

/** Returns the subnet's host addresses; for a subnet larger than a /24, the phone's /24 and the gateway. */
export function calculateScanRange(
  wifi: Pick<WifiInfo, 'ip' | 'prefixLength' | 'gatewayIp'>,
): ScanRange {
  const prefixLength = Math.max(wifi.prefixLength, MIN_SCAN_PREFIX_LENGTH);
  const { first, last } = getHostBounds({ ip: wifi.ip, prefixLength });

  // Inside a larger subnet, the phone or the gateway can hold an address that ends in .0 or .255.
  const addresses = new Set([...range(first, last + 1).map(convertNumberToIp), wifi.ip]);
  if (wifi.gatewayIp !== null && isInSubnet(wifi.gatewayIp, wifi)) addresses.add(wifi.gatewayIp);

  return {
    addresses: [...addresses].sort(compareIps),
    isCapped: wifi.prefixLength < MIN_SCAN_PREFIX_LENGTH,
  };
}
