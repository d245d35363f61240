import { DAY_MS } from '@/config/time';

import {
  buildCastClue,
  buildNetbiosName,
  GATEWAY_IP,
  GLOBAL_MAC,
  IP_A,
  IP_B,
  NEW_DEVICE_FIELDS,
  OTHER_GLOBAL_MAC,
  OTHER_PRIVATE_MAC,
  PRIVATE_MAC,
  setUpTrustedDevice,
} from './testing/fixtures';

const IP_MATCH = { matchMethod: 'ip', unconfirmedSince: expect.any(Number) };

describe('an address alone', () => {
  it.each([
    [6, IP_MATCH],
    [7, NEW_DEVICE_FIELDS],
    [60, NEW_DEVICE_FIELDS],
  ])('counts for 7 days after the last observation (absent %d days)', (dayCount, expected) => {
    const { inventory } = setUpTrustedDevice();
    inventory.recordAbsence(dayCount * DAY_MS);

    const [device] = inventory.recordScan({ ip: IP_A });

    expect(device).toMatchObject(expected);
  });

  it('matches a device of the previous completed scan, however old', () => {
    const { inventory, id } = setUpTrustedDevice();
    inventory.advanceTime(60 * DAY_MS);

    const [device] = inventory.recordScan({ ip: IP_A });

    expect(device).toMatchObject({ id, ...IP_MATCH });
  });

  it('does not match an earlier holder after the last holder moved on', () => {
    const { inventory } = setUpTrustedDevice({ hostname: 'study-laptop' });
    inventory.recordScan({ ip: IP_A, hostname: 'visitor-pc' });
    inventory.recordScan({ ip: IP_B, hostname: 'visitor-pc' });

    const [device] = inventory.recordScan({ ip: IP_A });

    expect(device).toMatchObject(NEW_DEVICE_FIELDS);
  });

  it.each([
    ['a numeric suffix', { hostname: 'nas' }, { hostname: 'nas-2' }],
    [
      'another private MAC and an equal model',
      { macAddress: PRIVATE_MAC, model: 'T1' },
      { macAddress: OTHER_PRIVATE_MAC, model: 'T1' },
    ],
    [
      'another model from another source',
      { model: 'UE55' },
      { clues: [buildCastClue('model', 'Smart TV')] },
    ],
    [
      'another UDN and an equal name',
      { stableId: 'udn-1', clues: [buildCastClue('friendlyName', 'Den')] },
      { stableId: 'udn-2', clues: [buildCastClue('friendlyName', 'Den')] },
    ],
  ])('is not blocked by %s', (_description, known, host) => {
    const { inventory, id } = setUpTrustedDevice(known);

    const [device] = inventory.recordScan({ ip: IP_A, ...host });

    expect(device).toMatchObject({ id, ...IP_MATCH });
  });
});

describe('conflicts', () => {
  it('adds visitor-pc on the address of a trusted laptop, which is missing', () => {
    const { inventory, id } = setUpTrustedDevice({ hostname: 'study-laptop' });

    const [visitor] = inventory.recordScan({ ip: IP_A, hostname: 'visitor-pc' });

    expect(visitor).toMatchObject(NEW_DEVICE_FIELDS);
    expect(inventory.changes).toMatchObject([
      { deviceId: visitor.id, kind: 'added' },
      { deviceId: id, kind: 'missing' },
    ]);
  });

  it('gives a replacement router of another model a new record', () => {
    const router = { ip: GATEWAY_IP, reverseDnsName: 'router' };
    const { inventory } = setUpTrustedDevice({ ...router, model: 'Archer C7' });

    const [device] = inventory.recordScan({ ...router, model: 'RT-AX58U' });

    expect(device).toMatchObject(NEW_DEVICE_FIELDS);
  });

  it.each([
    [
      'global MACs',
      { hostname: 'nas', macAddress: GLOBAL_MAC },
      { hostname: 'nas', macAddress: OTHER_GLOBAL_MAC },
    ],
    ['models', { hostname: 'nas', model: 'DS220' }, { hostname: 'nas', model: 'DS920' }],
    ['generic hostnames', { hostname: 'iPhone' }, { hostname: 'Android' }],
    ['reverse DNS names', { reverseDnsName: 'iPhone' }, { reverseDnsName: 'Android' }],
    [
      'NetBIOS names',
      { hostname: 'nas', clues: [buildNetbiosName('HOME')] },
      { hostname: 'nas', clues: [buildNetbiosName('WORK')] },
    ],
    ['identifiers', { stableId: 'udn-1' }, { stableId: 'udn-2' }],
    ['kinds of evidence', { stableId: 'udn-1' }, { hostname: 'visitor-pc' }],
    ['mDNS and reverse DNS names', { hostname: 'study-laptop' }, { reverseDnsName: 'visitor-pc' }],
  ])('makes a new device on a known address for different %s', (_description, known, host) => {
    const { inventory } = setUpTrustedDevice(known);

    const [device] = inventory.recordScan({ ip: IP_A, ...host });

    expect(device).toMatchObject(NEW_DEVICE_FIELDS);
  });

  it('does not follow a hostname with another numeric suffix to a new address', () => {
    const { inventory } = setUpTrustedDevice({ hostname: 'nas' });

    const [device] = inventory.recordScan({ ip: IP_B, hostname: 'nas-2' });

    expect(device).toMatchObject(NEW_DEVICE_FIELDS);
  });

  it('does not match by a hostname that the device has replaced', () => {
    const { inventory } = setUpTrustedDevice({ hostname: 'office-pc', macAddress: GLOBAL_MAC });
    inventory.recordScan({ ip: IP_A, hostname: 'spare-pc', macAddress: GLOBAL_MAC });

    const [device] = inventory.recordScan({ ip: IP_B, hostname: 'office-pc' });

    expect(device).toMatchObject(NEW_DEVICE_FIELDS);
  });
});
