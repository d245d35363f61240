import { isPrivateMacAddress, parseMacAddress } from './macAddress';

it.each(['3C:D9:2B:00:00:1E', '3c-d9-2b-00-00-1e', '3cd9.2b00.001e', ' 3CD92B00001E '])(
  'normalizes %p',
  (text) => {
    expect(parseMacAddress(text)).toBe('3c:d9:2b:00:00:1e');
  },
);

it.each(['00:00:00:00:00:00', '02:00:00:00:00:00', 'ff:ff:ff:ff:ff:ff', '3c:d9:2b', 'printer'])(
  'rejects %p',
  (text) => {
    expect(parseMacAddress(text)).toBeNull();
  },
);

it.each([
  ['da:a1:19:00:00:65', true],
  ['3c:d9:2b:00:00:1e', false],
])('reports whether %s is private: %s', (macAddress, expected) => {
  expect(isPrivateMacAddress(macAddress)).toBe(expected);
});
