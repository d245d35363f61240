import { buildClues } from '@dev/sample/buildClues';

import { findVendorClue } from './findVendorClue';

it.each([
  ['50:c7:bf:00:00:01', 'TP-Link'],
  ['00:11:32:00:00:0a', 'Synology'],
  ['dc:a6:32:00:00:32', 'Raspberry Pi'],
  ['c8:5c:e2:7a:bc:de', 'Synergy Systems and Solutions'],
])('finds the vendor of %s, %s', (macAddress, expectedVendor) => {
  expect(findVendorClue(buildClues('netbios', { macAddress }))).toEqual({
    source: 'oui',
    serviceType: null,
    kind: 'vendor',
    value: expectedVendor,
  });
});

it('finds no vendor for a private address, even with a registered prefix', () => {
  expect(findVendorClue(buildClues('netbios', { macAddress: '02:60:8c:00:00:01' }))).toBeNull();
});

it('skips a private address that precedes a registered one', () => {
  const clues = buildClues('netbios', { macAddress: ['da:a1:19:00:00:65', '00:11:32:00:00:0a'] });

  expect(findVendorClue(clues)?.value).toBe('Synology');
});

it('does not look up an identifier that has the form of a MAC address', () => {
  expect(findVendorClue(buildClues('mdns', { stableId: '00:11:32:00:00:0a' }))).toBeNull();
});

it('bundles no registry placeholder as a vendor', () => {
  const buckets = Object.values(require('../../../assets/data/vendorTable.json'));

  expect(
    buckets.filter((bucket) => /:(IEEE Registration Authority|Private)\|/i.test(bucket)),
  ).toEqual([]);
});
