import { parseScanArguments } from './parseScanArguments';

const INTERFACES = {
  eth0: [
    { family: 'IPv6', address: 'fe80::64', cidr: 'fe80::64/64' },
    { family: 'IPv4', address: '192.0.2.100', cidr: '192.0.2.100/24' },
  ],
  eth1: [{ family: 'IPv6', address: 'fe80::65', cidr: 'fe80::65/64' }],
};

function parseOptions(overrides = {}) {
  const options = { interface: 'eth0', gateway: '192.0.2.1', database: 'lan.db', ...overrides };
  const args = Object.entries(options).flatMap(([name, value]) =>
    value === undefined ? [] : [`--${name}`, value],
  );
  return parseScanArguments(args, INTERFACES);
}

it("takes the local address from the interface's IPv4 entry", () => {
  expect(parseOptions()).toEqual({
    localIp: '192.0.2.100',
    prefixLength: 24,
    gatewayIp: '192.0.2.1',
    databasePath: 'lan.db',
  });
});

it.each(['interface', 'gateway', 'database'])('requires --%s', (name) => {
  expect(() => parseOptions({ [name]: undefined })).toThrow(`--${name} is required`);
});

it('rejects an unknown option', () => {
  expect(() => parseOptions({ ports: '80' })).toThrow("Unknown option '--ports'");
});

it.each(['wlan0', 'eth1'])('rejects interface %s, which has no IPv4 address', (name) => {
  expect(() => parseOptions({ interface: name })).toThrow(`IPv4 address, received "${name}"`);
});

it.each(['router', '192.0.2', '192.0.2.256', '198.51.100.1'])('rejects gateway %s', (gateway) => {
  expect(() => parseOptions({ gateway })).toThrow(
    `--gateway must be an IPv4 address in 192.0.2.0/24, received "${gateway}"`,
  );
});
