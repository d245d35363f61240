import { buildClue } from '@dev/fakes/buildHost';

import { IP_A, IP_B, NEW_DEVICE_FIELDS, setUpTrustedDevice } from './testing/fixtures';

const UNCONFIRMED = { unconfirmedSince: expect.any(Number) };

function setUpUnconfirmedDevice(host = {}) {
  const { inventory, id } = setUpTrustedDevice();
  inventory.recordScan({ ip: IP_A, ...host });
  return { inventory, id };
}

describe('an unconfirmed match', () => {
  it('displays a first hostname and stays unconfirmed when it repeats', () => {
    const { inventory, id } = setUpUnconfirmedDevice({ hostname: 'garage-door' });

    const [device] = inventory.recordScan({ ip: IP_A, hostname: 'garage-door' });

    expect(device).toMatchObject({
      id,
      lastKnownName: 'garage-door',
      clues: [{ isConfirmed: false }],
      ...UNCONFIRMED,
    });
  });

  it('adds no identifier that could carry the record to another address', () => {
    const { inventory } = setUpUnconfirmedDevice({ stableId: 'udn-1' });

    const [device] = inventory.recordScan({ ip: IP_B, stableId: 'udn-1' });

    expect(device).toMatchObject(NEW_DEVICE_FIELDS);
  });

  it('does not absorb a second host with a different hostname', () => {
    const { inventory } = setUpUnconfirmedDevice({ hostname: 'garage-door' });

    const [device] = inventory.recordScan({ ip: IP_A, hostname: 'visitor-pc' });

    expect(device).toMatchObject(NEW_DEVICE_FIELDS);
  });

  it('loses its clues when the device is recognized without them', () => {
    const { inventory } = setUpTrustedDevice({ stableId: 'udn-1' });
    inventory.recordScan({ ip: IP_A, hostname: 'iPhone' });

    const [device] = inventory.recordScan({ ip: IP_B, stableId: 'udn-1' });

    expect(device).toMatchObject({ lastKnownName: null, clues: [{ value: 'udn-1' }] });
  });

  it('leaves its clues behind when the record moves to another address', () => {
    const { inventory } = setUpTrustedDevice({ reverseDnsName: 'den' });
    inventory.recordScan({ ip: IP_A, hostname: 'iPhone' });

    const [device] = inventory.recordScan({ ip: IP_B, reverseDnsName: 'den' });

    expect(device).toMatchObject({ clues: [{ value: 'den' }], ...UNCONFIRMED });
  });

  it('does not alternate between two records with one reverse DNS name', () => {
    const { inventory } = setUpTrustedDevice({ hostname: 'iPhone', reverseDnsName: 'den' });
    const [{ id }] = inventory.recordScan({ ip: IP_A, hostname: 'nas', reverseDnsName: 'den' });
    inventory.recordScan({ ip: IP_B, reverseDnsName: 'den' });

    const [device] = inventory.recordScan({ ip: IP_B, reverseDnsName: 'den' });

    expect(device.id).toBe(id);
  });
});

describe('confirmIdentity', () => {
  it('turns unconfirmed clues into matching evidence', () => {
    const { inventory, id } = setUpUnconfirmedDevice({ hostname: 'garage-door' });
    inventory.confirmIdentity(id);

    const [device] = inventory.recordScan({ ip: IP_B, hostname: 'garage-door' });

    expect(device).toMatchObject({ id, matchMethod: 'hostname', unconfirmedSince: null });
  });

  it('holds while the device stays present', () => {
    const { inventory, id } = setUpUnconfirmedDevice({ model: 'Hub 2' });
    inventory.confirmIdentity(id);
    inventory.recordScan({ ip: IP_A });

    const [device] = inventory.recordScan({ ip: IP_A, model: 'Hub 2' });

    expect(device).toMatchObject({ id, matchMethod: 'ip', unconfirmedSince: null });
  });

  it('holds after a software update', () => {
    const { inventory, id } = setUpUnconfirmedDevice();
    inventory.confirmIdentity(id);

    const [device] = inventory.recordScan({
      ip: IP_A,
      clues: [buildClue('http', 'software', 'nginx/1.27')],
    });

    expect(device.unconfirmedSince).toBeNull();
  });

  it('ends after the device was missing', () => {
    const { inventory, id } = setUpUnconfirmedDevice();
    inventory.confirmIdentity(id);
    inventory.recordAbsence();
    inventory.recordScan({ ip: IP_A });

    const [device] = inventory.recordScan({ ip: IP_A });

    expect(device).toMatchObject({ id, ...UNCONFIRMED });
  });

  it.each([{ hostname: 'iPhone' }, { stableId: 'udn-1' }, { model: 'Hub 2' }])(
    'ends with the new evidence %j',
    (host) => {
      const { inventory, id } = setUpUnconfirmedDevice();
      inventory.confirmIdentity(id);

      const [device] = inventory.recordScan({ ip: IP_A, ...host });

      expect(device).toMatchObject({ id, ...UNCONFIRMED });
    },
  );

  it('does not answer a question in advance', () => {
    const { inventory, id } = setUpTrustedDevice();
    inventory.confirmIdentity(id);

    const [device] = inventory.recordScan({ ip: IP_A });

    expect(device).toMatchObject(UNCONFIRMED);
  });
});
