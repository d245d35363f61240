import { buildClue } from '@dev/fakes/buildHost';

import {
  buildCastClue,
  GATEWAY_IP,
  GLOBAL_MAC,
  IP_A,
  IP_B,
  IP_C,
  NEW_DEVICE_FIELDS,
  OTHER_PRIVATE_MAC,
  PRIVATE_MAC,
  setUpTrustedDevice,
  USER_FIELDS,
} from './testing/fixtures';
import { MemoryInventory } from './testing/MemoryInventory';

describe('identifiers', () => {
  it('follows a TV with a Cast id to a new address', () => {
    const clues = [buildCastClue('stableId', 'cast-1')];
    const { inventory, id } = setUpTrustedDevice({ clues });

    const [device] = inventory.recordScan({ ip: IP_B, clues });

    expect(device).toMatchObject({ id, matchMethod: 'stableId', ...USER_FIELDS });
    expect(inventory.changes).toEqual([
      { deviceId: id, kind: 'ipChanged', before: IP_A, after: IP_B },
    ]);
  });

  it('applies the MAC method to all hosts before any hostname method', () => {
    const { inventory, id } = setUpTrustedDevice({ macAddress: GLOBAL_MAC, hostname: 'office-pc' });

    const devices = inventory.recordScan(
      { ip: IP_A, hostname: 'office-pc' },
      { ip: IP_B, macAddress: GLOBAL_MAC },
    );

    expect(devices).toMatchObject([NEW_DEVICE_FIELDS, { id, matchMethod: 'mac' }]);
  });

  it('keeps a device whose private MAC changes while its identifier does not', () => {
    const { inventory, id } = setUpTrustedDevice({ macAddress: PRIVATE_MAC, stableId: 'udn-1' });

    const [device] = inventory.recordScan({
      ip: IP_B,
      macAddress: OTHER_PRIVATE_MAC,
      stableId: 'udn-1',
    });

    expect(device).toMatchObject({ id, macAddress: OTHER_PRIVATE_MAC, unconfirmedSince: null });
  });

  it('keeps a device when one identifier changes and another stays equal', () => {
    const clues = [buildCastClue('stableId', 'cast-1')];
    const { inventory, id } = setUpTrustedDevice({ stableId: 'udn-1', clues });

    const [device] = inventory.recordScan({ ip: IP_B, stableId: 'udn-2', clues });

    expect(device).toMatchObject({ id, matchMethod: 'stableId' });
  });

  it.each([
    [{ reverseDnsName: 'fritz.box' }, false],
    [{ model: 'Archer C7' }, true],
  ])('keeps a router with %j and a new UDN after a boot', (router, identityUnconfirmed) => {
    const { inventory, id } = setUpTrustedDevice({ ip: GATEWAY_IP, stableId: 'udn-1', ...router });

    inventory.recordScan({ ip: GATEWAY_IP, stableId: 'udn-2', ...router });

    expect(inventory.observations).toMatchObject([{ deviceId: id, identityUnconfirmed }]);
  });

  it.each(['00:00:00:00:00:00', '02:00:00:00:00:00'])('treats %s as no MAC', (macAddress) => {
    const inventory = new MemoryInventory();
    inventory.recordScan({ ip: IP_A, macAddress });

    inventory.recordScan({ ip: IP_B, macAddress });

    expect(inventory.devices).toMatchObject([{ macAddress: null }, { macAddress: null }]);
  });
});

describe('shared values', () => {
  it('gives three hosts behind an extender neither its MAC nor its vendor', () => {
    const { inventory } = setUpTrustedDevice({ macAddress: GLOBAL_MAC });

    inventory.recordScan(...[IP_A, IP_B, IP_C].map((ip) => ({ ip, macAddress: GLOBAL_MAC })));

    expect(inventory.devices).toMatchObject(Array(3).fill({ macAddress: null, clues: [] }));
    expect(inventory.observations).toMatchObject(Array(3).fill({ vendorClue: null }));
  });

  it('keeps two speakers with one UDN apart across scans', () => {
    const inventory = new MemoryInventory();
    const speakers = [IP_A, IP_B].map((ip) => ({ ip, stableId: 'udn-1', model: 'Speaker S1' }));
    const firstDevices = inventory.recordScan(...speakers);

    const devices = inventory.recordScan(...speakers);

    expect(devices.map(({ id }) => id)).toEqual(firstDevices.map(({ id }) => id));
    expect(inventory.devices).toHaveLength(2);
  });

  it.each([
    { macAddress: GLOBAL_MAC },
    { stableId: 'udn-1' },
    { hostname: 'smart-plug' },
    { reverseDnsName: 'smart-plug' },
  ])('never follows %j to a new address once two hosts reported it', (host) => {
    const inventory = new MemoryInventory();
    inventory.recordScan({ ip: IP_A, ...host }, { ip: IP_B, ...host });

    const [device] = inventory.recordScan({ ip: IP_C, ...host });

    expect(device).toMatchObject(NEW_DEVICE_FIELDS);
  });

  it('does not share a value that two sources of one host report', () => {
    const clues = [buildClue('mdns', 'macAddress', GLOBAL_MAC, '_workstation._tcp')];

    const { inventory } = setUpTrustedDevice({ macAddress: GLOBAL_MAC, clues });

    expect(inventory.network.sharedValues).toEqual([]);
  });

  it('does not share a hostname with its stale reverse DNS entry', () => {
    const inventory = new MemoryInventory();

    inventory.recordScan(
      { ip: IP_A, reverseDnsName: 'study-laptop' },
      { ip: IP_B, reverseDnsName: 'study-laptop', hostname: 'study-laptop' },
    );

    expect(inventory.network.sharedValues).toEqual([]);
  });
});

describe('this phone', () => {
  it('keeps its record when its address changes', () => {
    const { inventory, id } = setUpTrustedDevice({ responseMethod: 'self' });

    const [device] = inventory.recordScan({ ip: IP_B, responseMethod: 'self' });

    expect(device).toMatchObject({ id, isThisPhone: true, matchMethod: 'thisPhone' });
    expect(inventory.changes).toMatchObject([{ kind: 'ipChanged' }]);
  });

  it('does not pass its record to the next holder of its address', () => {
    const { inventory } = setUpTrustedDevice({ responseMethod: 'self' });

    const [device] = inventory.recordScan({ ip: IP_A });

    expect(device).toMatchObject({ ...NEW_DEVICE_FIELDS, isThisPhone: false });
  });

  it('does not take the record of the previous holder of its address', () => {
    const { inventory } = setUpTrustedDevice();

    const [device] = inventory.recordScan({ ip: IP_A, responseMethod: 'self' });

    expect(device).toMatchObject({ ...NEW_DEVICE_FIELDS, isThisPhone: true });
  });
});
