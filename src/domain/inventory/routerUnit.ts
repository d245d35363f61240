import {
  getInnerOctetDigits,
  isPrivateMacAddress,
  parseMacAddress,
} from '@/domain/network/macAddress';
import type { Network } from '@/types/network';

export function containsUnitAddress(value: string, { knownBssids }: Network): boolean {
  const digits = value.replace(/[:-]/g, '');
  return knownBssids.some((bssid) => digits.includes(getInnerOctetDigits(bssid)));
}

/**
 * Some routers ship with one UDN for the whole model, so only a value made from the unit's MAC
 * address is certain to be unique.
 */
export function isUnitIdentifier(value: string, network: Network): boolean {
  if (parseMacAddress(value) === value) return !isPrivateMacAddress(value);
  return containsUnitAddress(value, network);
}
