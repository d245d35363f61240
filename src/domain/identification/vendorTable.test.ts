import { encodeVendorTable, lookUpVendor } from './vendorTable';

const TABLE = encodeVendorTable([
  { prefix: '001122', vendor: '24-bit vendor' },
  { prefix: '0011223', vendor: '28-bit vendor' },
  { prefix: '001122334', vendor: '36-bit vendor' },
]);

it.each([
  ['00:11:22:33:44:55', '36-bit vendor'],
  ['00:11:22:33:54:55', '28-bit vendor'],
  ['00:11:22:43:44:55', '24-bit vendor'],
  ['00:11:23:33:44:55', null],
  ['10:11:22:33:44:55', null],
])('resolves %s by its longest prefix to %s', (macAddress, expectedVendor) => {
  expect(lookUpVendor(TABLE, macAddress)).toBe(expectedVendor);
});

it('replaces the entry separator inside a vendor name', () => {
  const table = encodeVendorTable([{ prefix: '001122', vendor: 'Audio|Video' }]);

  expect(lookUpVendor(table, '00:11:22:33:44:55')).toBe('Audio/Video');
});
