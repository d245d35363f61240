const CODES_BY_MODEL: Record<string, string> = {
  'Apple TV HD': 'AppleTV5,3',
  'Apple TV 4K': 'AppleTV6,2 AppleTV11,1 AppleTV14,1',
  'HomePod mini': 'AudioAccessory5,1',
  iMac: 'Mac15,4 Mac15,5 Mac16,2 Mac16,3',
  'Mac mini': 'Mac14,3 Mac14,12 Mac16,10 Mac16,11',
  'Mac Pro': 'Mac14,8',
  'Mac Studio': 'Mac13,1 Mac13,2 Mac14,13 Mac14,14 Mac15,14 Mac16,9',
  'MacBook Air': 'Mac14,2 Mac14,15 Mac15,12 Mac15,13 Mac16,12 Mac16,13 Mac17,3 Mac17,4',
  'MacBook Pro': `Mac14,5 Mac14,6 Mac14,7 Mac14,9 Mac14,10 Mac15,3 Mac15,6 Mac15,7 Mac15,8 Mac15,9
    Mac15,10 Mac15,11 Mac16,1 Mac16,5 Mac16,6 Mac16,7 Mac16,8 Mac17,2`,
  'iPad Air': `iPad5,3 iPad5,4 iPad11,3 iPad11,4 iPad13,1 iPad13,2 iPad13,16 iPad13,17 iPad14,8
    iPad14,9 iPad14,10 iPad14,11 iPad15,3 iPad15,4 iPad15,5 iPad15,6`,
  'iPad mini': 'iPad5,1 iPad5,2 iPad11,1 iPad11,2 iPad14,1 iPad14,2 iPad16,1 iPad16,2',
  'iPad Pro': `iPad8,1 iPad8,2 iPad8,3 iPad8,4 iPad8,5 iPad8,6 iPad8,7 iPad8,8 iPad8,9 iPad8,10
    iPad8,11 iPad8,12 iPad13,4 iPad13,5 iPad13,6 iPad13,7 iPad13,8 iPad13,9 iPad13,10 iPad13,11
    iPad14,3 iPad14,4 iPad14,5 iPad14,6 iPad16,3 iPad16,4 iPad16,5 iPad16,6`,
  'iPhone SE': 'iPhone8,4 iPhone12,8 iPhone14,6',
  'iPhone 11': 'iPhone12,1',
  'iPhone 12': 'iPhone13,2',
  'iPhone 12 Pro': 'iPhone13,3',
  'iPhone 13': 'iPhone14,5',
  'iPhone 13 Pro': 'iPhone14,2',
  'iPhone 14': 'iPhone14,7',
  'iPhone 14 Pro': 'iPhone15,2',
  'iPhone 14 Pro Max': 'iPhone15,3',
  'iPhone 15': 'iPhone15,4',
  'iPhone 15 Pro': 'iPhone16,1',
  'iPhone 15 Pro Max': 'iPhone16,2',
  'iPhone 16': 'iPhone17,3',
  'iPhone 16 Pro': 'iPhone17,1',
  'iPhone 16 Pro Max': 'iPhone17,2',
  'Hue Bridge': 'BSB001 BSB002',
};

const MODEL_BY_CODE = new Map(
  Object.entries(CODES_BY_MODEL).flatMap(([model, codes]) =>
    codes.split(/\s+/).map((code) => [code, model] as const),
  ),
);

/** The numbers of a code are not the marketing generation, so an unlisted code gives its family. */
const APPLE_FAMILY_BY_PREFIX = new Map([
  ['AirPort', 'AirPort'],
  ['AppleTV', 'Apple TV'],
  ['AudioAccessory', 'HomePod'],
  ['iMac', 'iMac'],
  ['iMacPro', 'iMac Pro'],
  ['iPad', 'iPad'],
  ['iPhone', 'iPhone'],
  ['iPod', 'iPod touch'],
  ['Mac', 'Mac'],
  ['MacBook', 'MacBook'],
  ['MacBookAir', 'MacBook Air'],
  ['MacBookPro', 'MacBook Pro'],
  ['Macmini', 'Mac mini'],
  ['MacPro', 'Mac Pro'],
]);

/** Returns the product name for a code such as `iPad13,1`, or null if `code` is not a known code. */
export function decodeModelCode(code: string): string | null {
  const prefix = /^([A-Za-z]+)(\d+,\d+|\d*$)/.exec(code)?.[1] ?? '';
  return MODEL_BY_CODE.get(code) ?? APPLE_FAMILY_BY_PREFIX.get(prefix) ?? null;
}
