import { compareIps, convertIpToNumber, convertNumberToIp, getSubnetCidr } from './ipAddress';

it('converts an address above 127.255.255.255 without a sign error', () => {
  expect(convertNumberToIp(convertIpToNumber('192.0.2.254'))).toBe('192.0.2.254');
});

it('orders addresses numerically', () => {
  const sorted = ['192.0.2.100', '192.0.2.9', '192.0.2.20'].sort(compareIps);

  expect(sorted).toEqual(['192.0.2.9', '192.0.2.20', '192.0.2.100']);
});

it.each([
  ['192.0.2.100', 24, '192.0.2.0/24'],
  ['192.0.2.100', 28, '192.0.2.96/28'],
  ['198.51.100.7', 16, '198.51.0.0/16'],
])('places %s/%i in the subnet %s', (ip, prefixLength, expected) => {
  expect(getSubnetCidr({ ip, prefixLength })).toBe(expected);
});
