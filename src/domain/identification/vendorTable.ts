/**
 * Maps the first three hex digits of a prefix to that bucket's entries: `|7bf:TP-Link|…|`.
 * A phone then loads about 1,000 strings instead of an object with 53,000 properties.
 */
export type VendorTable = Record<string, string>;

const BUCKET_KEY_LENGTH = 3;
const ENTRY_SEPARATOR = '|';

/** Hex digits in the registry's 36, 28 and 24-bit prefixes. */
const PREFIX_LENGTHS = [9, 7, 6];

/** Each `prefix` is in lowercase hex digits. */
export function encodeVendorTable(entries: { prefix: string; vendor: string }[]): VendorTable {
  const table: VendorTable = {};
  for (const { prefix, vendor } of entries) {
    const bucketKey = prefix.slice(0, BUCKET_KEY_LENGTH);
    const entry = `${prefix.slice(BUCKET_KEY_LENGTH)}:${vendor.replaceAll(ENTRY_SEPARATOR, '/')}`;
    table[bucketKey] = (table[bucketKey] ?? ENTRY_SEPARATOR) + entry + ENTRY_SEPARATOR;
  }
  return table;
}

/** Returns the vendor of the longest prefix of `macAddress` (`aa:bb:cc:dd:ee:ff`). */
export function lookUpVendor(table: VendorTable, macAddress: string): string | null {
  const digits = macAddress.replace(/:/g, '');
  const bucket = table[digits.slice(0, BUCKET_KEY_LENGTH)] ?? '';

  for (const prefixLength of PREFIX_LENGTHS) {
    const entryKey = `${ENTRY_SEPARATOR}${digits.slice(BUCKET_KEY_LENGTH, prefixLength)}:`;
    const entryIndex = bucket.indexOf(entryKey);
    if (entryIndex === -1) continue;
    const vendorIndex = entryIndex + entryKey.length;
    return bucket.slice(vendorIndex, bucket.indexOf(ENTRY_SEPARATOR, vendorIndex));
  }
  return null;
}
