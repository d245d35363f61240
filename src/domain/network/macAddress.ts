const MULTICAST_BIT = 0x01;
const LOCALLY_ADMINISTERED_BIT = 0x02;

// Samba reports the first; Android and iOS report the second for a withheld address.
const PLACEHOLDER_ADDRESSES = ['00:00:00:00:00:00', '02:00:00:00:00:00'];

function hasFirstOctetBit(macAddress: string, bit: number): boolean {
  return (Number.parseInt(macAddress.slice(0, 2), 16) & bit) !== 0;
}

/** Returns `aa:bb:cc:dd:ee:ff`, or null if `text` is malformed, multicast or a placeholder. */
export function parseMacAddress(text: string): string | null {
  const digits = text.toLowerCase().replace(/[\s:.-]/g, '');
  if (!/^[0-9a-f]{12}$/.test(digits)) return null;

  const macAddress = digits.replace(/(..)(?=.)/g, '$1:');
  const isUsable =
    !PLACEHOLDER_ADDRESSES.includes(macAddress) && !hasFirstOctetBit(macAddress, MULTICAST_BIT);
  return isUsable ? macAddress : null;
}

/** A private (locally administered) address has no vendor and can change. */
export function isPrivateMacAddress(macAddress: string): boolean {
  return hasFirstOctetBit(macAddress, LOCALLY_ADMINISTERED_BIT);
}

/** The MAC addresses and BSSIDs of one router differ only in their first and last octets. */
export function getInnerOctetDigits(macAddress: string): string {
  return macAddress.split(':').slice(1, -1).join('');
}
