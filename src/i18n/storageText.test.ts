import { formatSize } from './storageText';

it.each([
  [1, '1 KB'],
  [999_000, '999 KB'],
  [999_999, '1 MB'],
  [25_340_000, '25.3 MB'],
  [1_000_000_000, '1 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatSize(byteCount)).toBe(expected);
});
