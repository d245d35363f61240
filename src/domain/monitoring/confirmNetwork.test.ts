import { GATEWAY_IP, GLOBAL_MAC, PRIVATE_MAC } from '@/domain/inventory/testing/fixtures';
import { MemoryInventory } from '@/domain/inventory/testing/MemoryInventory';
import { buildHost } from '@dev/fakes/buildHost';

import { confirmNetwork, isRecognizable, listIdentityAddresses } from './confirmNetwork';
import { MAX_REFERENCE_HOSTS } from './referenceHosts';

const NAMED_ROUTER = { ip: GATEWAY_IP, reverseDnsName: 'tplinkwifi', model: 'Archer C7' };
const ROUTER = { ...NAMED_ROUTER, stableId: 'udn-of-every-unit' };
const PRINTER = { ip: '192.0.2.30', hostname: 'printer-1' };
const TV = { ip: '192.0.2.41', stableId: 'tv-udn' };
const LAPTOP = { ip: '192.0.2.50', hostname: 'study-laptop' };

function buildCandidate(hosts, networkId = 'home') {
  const inventory = new MemoryInventory({ bssid: '52:c7:bf:12:34:02' }, networkId);
  inventory.recordScan(...hosts);
  return inventory;
}

function getConfirmedNetworkId(hosts, ...candidates) {
  return confirmNetwork(candidates, hosts.map(buildHost))?.id ?? null;
}

function buildNamedHosts(hostnames: string[]) {
  return hostnames.map((hostname, index) => ({ ip: `192.0.2.${index + 200}`, hostname }));
}

describe('confirmNetwork', () => {
  const home = buildCandidate([ROUTER, PRINTER, TV, LAPTOP]);

  it.each([
    ['the gateway and one device', [ROUTER, PRINTER]],
    ['two devices behind a silent gateway', [PRINTER, TV]],
  ])('confirms by %s', (_, hosts) => {
    expect(getConfirmedNetworkId(hosts, home)).toBe('home');
  });

  it.each([
    ['nothing responds', []],
    ['the router has an equal model, name and factory UDN', [ROUTER]],
    ['the user’s laptop is behind an equal router', [ROUTER, { ...LAPTOP, ip: PRINTER.ip }]],
    ['only the user’s laptop is recognized', [NAMED_ROUTER, LAPTOP]],
    ['other devices hold the known addresses', [ROUTER, { ip: PRINTER.ip, hostname: 'till' }]],
  ])('does not confirm when %s', (_, hosts) => {
    expect(getConfirmedNetworkId(hosts, home)).toBeNull();
  });

  it.each([
    [{ macAddress: GLOBAL_MAC }, 'home'],
    [{ stableId: '824ff22b-8c7d-41c5-a131-50c7bf123400' }, 'home'],
    [{ macAddress: PRIVATE_MAC }, null],
  ])('resolves a lone gateway with %j to %s', (identifier, expectedId) => {
    const router = { ...NAMED_ROUTER, ...identifier };

    expect(getConfirmedNetworkId([router], buildCandidate([router]))).toBe(expectedId);
  });

  it.each([
    ['generic', ['iPhone', 'Chromecast']],
    ['shared', ['smartbulb', 'smartbulb']],
  ])('does not confirm by %s hostnames', (_, hostnames) => {
    const hosts = [ROUTER, ...buildNamedHosts(hostnames)];

    expect(getConfirmedNetworkId(hosts, buildCandidate(hosts))).toBeNull();
  });

  it('counts merged records as one device', () => {
    const hosts = buildNamedHosts(['study-laptop', 'study-dock']);
    const candidate = buildCandidate(hosts);
    const [laptop, dock] = candidate.devices;
    candidate.updateDevice(dock.id, { mergedIntoDeviceId: laptop.id });

    expect(getConfirmedNetworkId(hosts, candidate)).toBeNull();
  });

  it('selects the candidate whose devices respond', () => {
    const hosts = [ROUTER, ...buildNamedHosts(['reception'])];

    expect(getConfirmedNetworkId(hosts, home, buildCandidate(hosts, 'office'))).toBe('office');
  });
});

describe('isRecognizable', () => {
  it.each([
    [true, 'a gateway identifier and a named device', [ROUTER, PRINTER]],
    [false, 'only a factory UDN', [ROUTER]],
    [false, 'a gateway name and one named device', [NAMED_ROUTER, LAPTOP]],
  ])('is %s for %s', (expected, _, hosts) => {
    expect(isRecognizable(buildCandidate(hosts))).toBe(expected);
  });
});

describe('listIdentityAddresses', () => {
  const plugs = buildNamedHosts(Array.from({ length: 20 }, (_, index) => `socket-${index}`));

  it('lists a bounded number of addresses, the gateway first', () => {
    const addresses = listIdentityAddresses([buildCandidate([...plugs, ROUTER])]);

    expect(addresses).toHaveLength(MAX_REFERENCE_HOSTS);
    expect(addresses[0]).toBe(GATEWAY_IP);
  });

  it('ranks present devices before absent ones, and stationary ones before mobile ones', () => {
    const laptop = { ...LAPTOP, ip: '192.0.2.5' };
    const candidate = buildCandidate([laptop, PRINTER, TV]);
    const [device] = candidate.recordScan(laptop, TV);
    candidate.updateDevice(device.id, { customType: 'computer' });

    expect(listIdentityAddresses([candidate])).toEqual([TV.ip, laptop.ip, PRINTER.ip]);
  });

  it('lists nothing for a network that cannot be confirmed', () => {
    expect(listIdentityAddresses([buildCandidate([ROUTER])])).toEqual([]);
  });
});
