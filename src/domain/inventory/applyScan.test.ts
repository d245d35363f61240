import { range } from 'es-toolkit';
import fc from 'fast-check';

import { DAY_MS } from '@/config/time';
import { buildClue, buildHost } from '@dev/fakes/buildHost';

import { applyScan } from './applyScan';
import {
  buildCastClue,
  GLOBAL_MAC,
  IP_A,
  IP_B,
  OTHER_GLOBAL_MAC,
  PRIVATE_MAC,
  setUpTrustedDevice,
} from './testing/fixtures';
import { MemoryInventory } from './testing/MemoryInventory';

describe('applyScan', () => {
  it('adds the vendor of a reported MAC address', () => {
    const { inventory } = setUpTrustedDevice({ macAddress: GLOBAL_MAC });

    expect(inventory.observations[0].vendorClue).toContain('Raspberry Pi');
  });

  it('keeps the estimate when a scan loses its clues', () => {
    const { inventory } = setUpTrustedDevice({ clues: [buildCastClue('model', 'Chromecast')] });

    const [device] = inventory.recordScan({ ip: IP_A });

    expect(device.estimate).toMatchObject({ deviceType: 'tv', model: 'Chromecast' });
  });

  it('keeps the latest conclusive result of a port', () => {
    const { inventory } = setUpTrustedDevice({ openPorts: [22] });

    const [device] = inventory.recordScan({ ip: IP_A, otherPortState: 'inconclusive' });

    expect(device.ports[0]).toMatchObject({ port: 22, state: 'open' });
  });

  it('records one interval for each stay on an address, newest first', () => {
    const { inventory } = setUpTrustedDevice({ hostname: 'nas' });
    const [{ firstSeen, lastSeen }] = inventory.recordScan({ ip: IP_A, hostname: 'nas' });

    const [device] = inventory.recordScan({ ip: IP_B, hostname: 'nas' });

    expect(device.ipHistory).toEqual([
      { ip: IP_B, firstSeen: device.lastSeen, lastSeen: device.lastSeen },
      { ip: IP_A, firstSeen, lastSeen },
    ]);
  });

  it('bounds clues and history when every scan reports new values', () => {
    const { inventory, id } = setUpTrustedDevice({ macAddress: GLOBAL_MAC });

    for (const index of range(200)) {
      const clues = [buildClue('mdns', 'service', `_service${index}._tcp`)];
      inventory.recordScan({ ip: `192.0.2.${index + 2}`, macAddress: GLOBAL_MAC, clues });
    }

    expect(inventory.getDevice(id).clues).toHaveLength(160);
    expect(inventory.getDevice(id).ipHistory).toHaveLength(30);
  });

  it("discards an unconfirmed host's ports when the device is recognized again", () => {
    const inventory = new MemoryInventory();
    const [{ ports }] = inventory.recordScan({ ip: IP_A, hostname: 'nas', openPorts: [445] });
    inventory.recordScan({ ip: IP_A, openPorts: [23] });

    const [device] = inventory.recordScan({
      ip: IP_B,
      hostname: 'nas',
      otherPortState: 'inconclusive',
    });

    expect(device.ports).toEqual(ports);
  });

  it('keeps the 1,000 most recently shared values', () => {
    const inventory = new MemoryInventory();
    inventory.network.sharedValues = Array.from({ length: 1000 }, (_, index) => `udn-${index}`);

    inventory.recordScan(...[IP_A, IP_B].map((ip) => ({ ip, stableId: 'udn-0', hostname: 'nas' })));

    const { sharedValues } = inventory.network;
    expect([sharedValues[0], ...sharedValues.slice(-2)]).toEqual(['udn-2', 'nas', 'udn-0']);
  });

  it('does not let a rotating UDN evict the clues of a silent source', () => {
    const { inventory, id } = setUpTrustedDevice({ hostname: 'nas', macAddress: GLOBAL_MAC });

    for (const index of range(200)) {
      inventory.recordScan({ ip: IP_A, hostname: 'nas', stableId: `udn-${index}` });
    }

    const { clues, macAddress } = inventory.getDevice(id);
    expect(clues.filter(({ kind }) => kind === 'stableId')).toHaveLength(9);
    expect(macAddress).toBe(GLOBAL_MAC);
  });
});

describe('applyScan properties', () => {
  // Few distinct values make ties, conflicts and shared values frequent.
  const buildOptionalArbitrary = (...values) =>
    fc.option(fc.constantFrom(...values), { nil: undefined, freq: 2 });
  const hostArbitrary = fc.record({
    ip: fc.integer({ min: 1, max: 6 }).map((octet) => `192.0.2.${octet}`),
    hostname: buildOptionalArbitrary('iPhone', 'nas', 'nas-2', 'den', 'attic'),
    reverseDnsName: buildOptionalArbitrary('iPhone', 'nas', 'den'),
    macAddress: buildOptionalArbitrary(GLOBAL_MAC, OTHER_GLOBAL_MAC, PRIVATE_MAC),
    stableId: buildOptionalArbitrary('udn-1', 'udn-2', 'udn-3', 'udn-4'),
    model: buildOptionalArbitrary('DS220', 'DS920'),
  });
  const scanArbitrary = fc.uniqueArray(hostArbitrary, { selector: ({ ip }) => ip, maxLength: 4 });

  function assertProperty(predicate) {
    const historyArbitrary = fc.array(scanArbitrary, { minLength: 1, maxLength: 4 });
    const property = fc.property(historyArbitrary, scanArbitrary, (history, hosts) => {
      const inventory = new MemoryInventory();
      for (const scan of history) inventory.recordScan(...scan);
      predicate(inventory, hosts);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  }

  function applyHosts(network, devices, hosts) {
    let idCount = 0;
    const createId = () => `new-${(idCount += 1)}`;
    return applyScan({ network, devices, hosts, observedAt: network.lastSeen + DAY_MS, createId });
  }

  it('ignores the order of hosts, clues and devices', () => {
    assertProperty(({ network, devices }, options) => {
      const hosts = options.map(buildHost);
      const reversedHosts = hosts
        .map((host) => ({ ...host, clues: [...host.clues].reverse() }))
        .reverse();

      const result = applyHosts(network, [...devices].reverse(), reversedHosts);

      expect(result).toEqual(applyHosts(network, devices, hosts));
    });
  });

  it('gives every host its own record', () => {
    assertProperty((inventory, hosts) => {
      const deviceIds = inventory.recordScan(...hosts).map(({ id }) => id);

      expect(new Set(deviceIds).size).toBe(hosts.length);
    });
  });

  it('adds no device when a scan repeats', () => {
    assertProperty((inventory, hosts) => {
      inventory.recordScan(...hosts);
      const deviceCount = inventory.devices.length;

      inventory.recordScan(...hosts);

      expect(inventory.devices).toHaveLength(deviceCount);
    });
  });

  it('does not mutate its input', () => {
    assertProperty(({ network, devices }, options) => {
      const input = [network, devices, options.map(buildHost)];
      const expected = JSON.stringify(input);

      applyHosts(...input);

      expect(JSON.stringify(input)).toBe(expected);
    });
  });
});
