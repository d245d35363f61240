import { DAY_MS, HOUR_MS } from '@/config/time';

import {
  buildCastClue,
  buildNetbiosName,
  GLOBAL_MAC,
  IP_A,
  IP_B,
  IP_C,
  NEW_DEVICE_FIELDS,
  OTHER_GLOBAL_MAC,
  setUpTrustedDevice,
  USER_FIELDS,
} from './testing/fixtures';
import { MemoryInventory } from './testing/MemoryInventory';

const CONFIRMED = { unconfirmedSince: null };
const UNCONFIRMED = { unconfirmedSince: expect.any(Number) };

describe('a non-generic hostname', () => {
  it.each([{ hostname: 'Study-Laptop.local' }, { clues: [buildNetbiosName('STUDY-LAPTOP')] }])(
    'follows study-laptop to a new address as %j',
    (host) => {
      const { inventory, id } = setUpTrustedDevice({ hostname: 'study-laptop' });

      const [device] = inventory.recordScan({ ip: IP_B, ...host });

      expect(device).toMatchObject({ id, matchMethod: 'hostname', ...CONFIRMED });
      expect(inventory.changes).toContainEqual(expect.objectContaining({ kind: 'ipChanged' }));
    },
  );

  it('keeps names and notes with two plugs that exchange addresses', () => {
    const inventory = new MemoryInventory();
    const [lamp, fan] = inventory.recordScan(
      { ip: IP_A, hostname: 'plug-1' },
      { ip: IP_B, hostname: 'plug-2' },
    );
    inventory.updateDevice(lamp.id, USER_FIELDS);

    const devices = inventory.recordScan(
      { ip: IP_A, hostname: 'plug-2' },
      { ip: IP_B, hostname: 'plug-1' },
    );

    expect(devices).toMatchObject([
      { id: fan.id, note: '' },
      { id: lamp.id, ...USER_FIELDS },
    ]);
    expect(inventory.changes).toMatchObject([{ kind: 'ipChanged' }, { kind: 'ipChanged' }]);
  });

  it('gives a tie to the most recently seen device', () => {
    const hostname = 'media-box';
    const { inventory } = setUpTrustedDevice({ hostname, macAddress: GLOBAL_MAC });
    const [recent] = inventory.recordScan({ ip: IP_B, hostname, macAddress: OTHER_GLOBAL_MAC });

    const [device] = inventory.recordScan({ ip: IP_C, hostname });

    expect(device).toMatchObject({ id: recent.id, customName: null });
  });
});

describe('a generic hostname', () => {
  it('makes a new device on another address', () => {
    const { inventory } = setUpTrustedDevice({ hostname: 'iPhone' });

    const [device] = inventory.recordScan({ ip: IP_B, hostname: 'iPhone' });

    expect(device).toMatchObject(NEW_DEVICE_FIELDS);
  });

  it.each([
    [22 * HOUR_MS, { matchMethod: 'ipAndHostname', ...CONFIRMED }],
    [23 * HOUR_MS, { matchMethod: 'ip', ...UNCONFIRMED }],
    [3 * DAY_MS, { matchMethod: 'ip', ...UNCONFIRMED }],
  ])('counts for 24 hours after the last observation (absent %d ms)', (absenceMs, expected) => {
    const { inventory, id } = setUpTrustedDevice({ hostname: 'iPhone' });
    inventory.recordAbsence(absenceMs);

    const [device] = inventory.recordScan({ ip: IP_A, hostname: 'iPhone' });

    expect(device).toMatchObject({ id, ...expected });
  });

  it('does not clear an unconfirmed identity', () => {
    const { inventory, id } = setUpTrustedDevice({ hostname: 'iPhone' });
    const [{ unconfirmedSince }] = inventory.recordScan({ ip: IP_A });

    const [device] = inventory.recordScan({ ip: IP_A, hostname: 'iPhone' });

    expect(device).toMatchObject({ id, ...UNCONFIRMED });
    expect(device.unconfirmedSince).toBe(unconfirmedSince);
  });

  it('keeps two hosts called espressif stable across scans a month apart', () => {
    const inventory = new MemoryInventory();
    const hosts = [IP_A, IP_B].map((ip) => ({ ip, hostname: 'espressif' }));
    const firstDevices = inventory.recordScan(...hosts);
    inventory.advanceTime(30 * DAY_MS);

    const devices = inventory.recordScan(...hosts);

    expect(devices).toMatchObject(firstDevices.map(({ id }) => ({ id, ...CONFIRMED })));
  });

  it.each(['stableId', 'friendlyName'])('does not confirm a host with another %s', (kind) => {
    const hostname = 'Chromecast';
    const { inventory, id } = setUpTrustedDevice({ hostname, clues: [buildCastClue(kind, 'den')] });

    const [device] = inventory.recordScan({
      ip: IP_A,
      hostname,
      clues: [buildCastClue(kind, 'attic')],
    });

    expect(device).toMatchObject({ id, ...UNCONFIRMED });
  });
});

describe('a reverse DNS name', () => {
  const reverseDnsName = 'study-laptop';

  it('gives an unconfirmed match on a new address', () => {
    const { inventory, id } = setUpTrustedDevice({ reverseDnsName });

    const [device] = inventory.recordScan({ ip: IP_B, reverseDnsName });

    expect(device).toMatchObject({ id, matchMethod: 'hostname', ...UNCONFIRMED });
  });

  it('clears the unconfirmed identity when it repeats on that address', () => {
    const { inventory, id } = setUpTrustedDevice({ reverseDnsName });
    inventory.recordScan({ ip: IP_B, reverseDnsName });

    const [device] = inventory.recordScan({ ip: IP_B, reverseDnsName });

    expect(device).toMatchObject({ id, matchMethod: 'ipAndHostname', ...CONFIRMED });
  });

  it('does not confirm a device that has a self-reported hostname', () => {
    const { inventory, id } = setUpTrustedDevice({ hostname: 'study-laptop', reverseDnsName });

    const [device] = inventory.recordScan({ ip: IP_A, reverseDnsName });

    expect(device).toMatchObject({ id, matchMethod: 'ip', ...UNCONFIRMED });
  });

  it('is overruled by the hostname that a new host reports', () => {
    const { inventory } = setUpTrustedDevice({ hostname: 'study-laptop', reverseDnsName });

    const [device] = inventory.recordScan({
      ip: IP_A,
      reverseDnsName,
      clues: [buildNetbiosName('VISITOR-PC')],
    });

    expect(device).toMatchObject(NEW_DEVICE_FIELDS);
  });

  it('follows a device to a new address while mDNS is silent, unconfirmed', () => {
    const { inventory, id } = setUpTrustedDevice({ hostname: 'study-laptop', reverseDnsName });

    const [device] = inventory.recordScan({ ip: IP_B, reverseDnsName });

    expect(device).toMatchObject({ id, ...UNCONFIRMED });
  });

  it('is treated as stale on an address that the device has left', () => {
    const { inventory } = setUpTrustedDevice({ hostname: 'study-laptop', reverseDnsName });
    inventory.recordScan({ ip: IP_B, hostname: 'study-laptop', reverseDnsName });

    const [device] = inventory.recordScan({ ip: IP_A, reverseDnsName });

    expect(device).toMatchObject(NEW_DEVICE_FIELDS);
  });

  it('confirms nothing when it is derived from the address', () => {
    const { inventory } = setUpTrustedDevice({ reverseDnsName: 'PC-192-0-2-41' });

    const [device] = inventory.recordScan({ ip: IP_A, reverseDnsName: 'PC-192-0-2-41' });

    expect(device).toMatchObject({ matchMethod: 'ip', ...UNCONFIRMED });
  });
});
