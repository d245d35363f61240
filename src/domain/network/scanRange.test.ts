import { calculateScanRange, isInSubnet } from './scanRange';

it.each([
  [24, 254, '192.0.2.1', '192.0.2.254'],
  [28, 14, '192.0.2.97', '192.0.2.110'],
  [30, 2, '192.0.2.101', '192.0.2.102'],
  [31, 2, '192.0.2.100', '192.0.2.101'],
  [32, 1, '192.0.2.101', '192.0.2.101'],
])('covers a /%i with %i addresses from %s to %s', (prefixLength, count, first, last) => {
  const wifi = { ip: '192.0.2.101', prefixLength, gatewayIp: null };

  const { addresses, isCapped } = calculateScanRange(wifi);

  expect([addresses.length, addresses[0], addresses.at(-1)]).toEqual([count, first, last]);
  expect(isCapped).toBe(false);
});

it("caps a larger subnet at the phone's /24 and the gateway", () => {
  const wifi = { ip: '198.18.5.20', prefixLength: 16, gatewayIp: '198.18.0.1' };

  const { addresses, isCapped } = calculateScanRange(wifi);

  expect(addresses).toHaveLength(255);
  expect(addresses.slice(0, 2)).toEqual(['198.18.0.1', '198.18.5.1']);
  expect(isCapped).toBe(true);
});

it.each(['198.18.5.0', '198.18.5.255'])('includes the phone on %s inside a /16', (ip) => {
  expect(calculateScanRange({ ip, prefixLength: 16, gatewayIp: null }).addresses).toContain(ip);
});

it('excludes a gateway outside the subnet', () => {
  const wifi = { ip: '192.0.2.100', prefixLength: 24, gatewayIp: '203.0.113.1' };

  expect(calculateScanRange(wifi).addresses).not.toContain('203.0.113.1');
});

it.each([
  ['192.0.2.53', true],
  ['203.0.113.53', false],
  ['2001:db8::53', false],
])('reports whether %s is inside 192.0.2.0/24: %s', (ip, expected) => {
  expect(isInSubnet(ip, { ip: '192.0.2.100', prefixLength: 24 })).toBe(expected);
});
