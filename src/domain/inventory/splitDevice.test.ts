import { DAY_MS } from '@/config/time';

import {
  buildCastClue,
  GLOBAL_MAC,
  IP_A,
  IP_B,
  NEW_DEVICE_FIELDS,
  setUpTrustedDevice,
} from './testing/fixtures';

describe('splitDevice', () => {
  it('restores the original to its state before the unconfirmed observations', () => {
    const { inventory, id } = setUpTrustedDevice({ reverseDnsName: 'den', openPorts: [9100] });
    const expected = { ...inventory.getDevice(id), inLastCompletedScan: false };
    const clues = [buildCastClue('friendlyName', 'Guest TV'), buildCastClue('model', 'Chromecast')];
    inventory.recordScan({ ip: IP_B, reverseDnsName: 'den', clues, openPorts: [8443] });
    inventory.recordScan({ ip: IP_B, openPorts: [80] });

    const { original } = inventory.splitDevice(id);

    expect(original).toEqual(expected);
  });

  it('gives the created device only what the unconfirmed host reported', () => {
    const { inventory, id } = setUpTrustedDevice({ macAddress: GLOBAL_MAC, model: 'DS220' });
    const [{ lastSeen }] = inventory.recordScan({ ip: IP_A, hostname: 'espressif' });

    const { created } = inventory.splitDevice(id);

    expect(created).toMatchObject({
      ...NEW_DEVICE_FIELDS,
      firstSeen: lastSeen,
      macAddress: null,
      lastKnownName: 'espressif',
      estimate: { model: null },
      ipHistory: [{ ip: IP_A, firstSeen: lastSeen, lastSeen }],
      clues: [{ value: 'espressif', isConfirmed: true }],
      unconfirmedSince: null,
    });
  });

  it.each([
    [{ hostname: 'printer-1' }, { ip: IP_A }],
    [{ hostname: 'iPhone' }, { ip: IP_A, hostname: 'iPhone' }],
    [{ reverseDnsName: 'den' }, { ip: IP_B, reverseDnsName: 'den' }],
    [
      { hostname: 'den', reverseDnsName: 'den' },
      { ip: IP_B, reverseDnsName: 'den' },
    ],
    [{ reverseDnsName: 'den' }, { ip: IP_B, reverseDnsName: 'den', hostname: 'iPhone' }],
  ])('matches the host to the created device in the next scan (%j, %j)', (known, host) => {
    const { inventory, id } = setUpTrustedDevice(known);
    inventory.recordAbsence(3 * DAY_MS);
    inventory.recordScan(host);
    const { created } = inventory.splitDevice(id);

    const [device] = inventory.recordScan(host);

    expect(device).toMatchObject({ id: created.id, unconfirmedSince: null });
  });

  it('does not return the host to the original through a generic hostname', () => {
    const { inventory, id } = setUpTrustedDevice({ hostname: 'iPhone' });
    inventory.recordScan({ ip: IP_A });
    const { created } = inventory.splitDevice(id);

    const [device] = inventory.recordScan({ ip: IP_A, hostname: 'iPhone' });

    expect(device.id).toBe(created.id);
  });

  it('rejects a device with no unconfirmed observation', () => {
    const { inventory, id } = setUpTrustedDevice();

    expect(() => inventory.splitDevice(id)).toThrow('no unconfirmed observations');
  });
});
