import fc from 'fast-check';

import { buildFileName } from './buildFileName';

const startedAt = new Date(2027, 0, 8, 9, 14).getTime();

it.each([
  ['Maple Street', 'Netroster-Maple-Street-2027-01-08-0914.pdf'],
  ['../../a\\b:c*?"<>|%#\0', 'Netroster-a-b-c-2027-01-08-0914.pdf'],
  ['Café شبكة', 'Netroster-Café-شبكة-2027-01-08-0914.pdf'],
  ['📶❤️', 'Netroster-2027-01-08-0914.pdf'],
  [null, 'Netroster-2027-01-08-0914.pdf'],
])('converts networkName %j to %s', (networkName, expected) => {
  expect(buildFileName({ networkName, startedAt }, 'pdf')).toBe(expected);
});

it('returns at most 255 bytes without reserved characters for any networkName', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (networkName) => {
      const fileName = buildFileName({ networkName, startedAt }, 'csv');

      expect(fileName).toMatch(/^[^\0-\x20./\\:*?"<>|%#]+\.csv$/);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
  );
});
