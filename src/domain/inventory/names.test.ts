import { DAY_MS } from '@/config/time';
import { buildClue } from '@dev/fakes/buildHost';

import { listNameRecords, selectName } from './names';
import {
  buildCastClue,
  buildNetbiosName,
  GLOBAL_MAC,
  IP_A,
  setUpTrustedDevice,
  USER_FIELDS,
} from './testing/fixtures';

const UUID = '5f2c1a9e-7b3d-4e8f-a1c6-0d9e8f7a6b5c';
const PC = { ip: IP_A, macAddress: GLOBAL_MAC, clues: [buildNetbiosName('OFFICE')] };

describe('selectName', () => {
  const rankedClues = [
    buildCastClue('friendlyName', 'Living room'),
    buildClue('upnp', 'friendlyName', 'Hall TV'),
    buildClue('mdns', 'friendlyName', 'Front room', '_airplay._tcp'),
    buildClue('mdns', 'hostname', 'Den'),
    buildClue('reverseDns', 'hostname', 'Cellar'),
    buildNetbiosName('ATTIC'),
  ];

  it.each(rankedClues.map((clue, index) => [clue.value, index]))(
    'prefers %s to the sources after it',
    (expected, index) => {
      expect(selectName(rankedClues.slice(index).reverse()).name).toBe(expected);
    },
  );

  it.each([UUID, 'A1B2C3D4E5F6', `Chromecast-${UUID.replaceAll('-', '')}`])(
    'prefers a readable hostname to the service name %s',
    (hexName) => {
      const clues = [buildCastClue('friendlyName', hexName), buildClue('mdns', 'hostname', 'den')];

      expect(selectName(clues)).toEqual({ name: 'den', sourceKey: 'mdns:hostname' });
    },
  );

  it('selects a hex name only without a model', () => {
    const hexClue = buildClue('mdns', 'hostname', UUID);

    expect(selectName([hexClue]).name).toBe(UUID);
    expect(selectName([hexClue, buildCastClue('model', 'Chromecast')])).toBeNull();
  });

  it.each([IP_A, '*', 'unknown', 'UNKNOWN.lan', ' ', 'ip-192-0-2-41'])(
    'treats "%s" as no name',
    (value) => {
      expect(selectName([buildClue('reverseDns', 'hostname', value)])).toBeNull();
    },
  );
});

describe('names across scans', () => {
  it('keeps the last name as historical when no name resolves', () => {
    const { inventory } = setUpTrustedDevice({ hostname: 'printer-1' });

    const [device] = inventory.recordScan({ ip: IP_A });

    expect(device).toMatchObject({ lastKnownName: 'printer-1', nameIsHistorical: true });
    expect(inventory.observations).toMatchObject([
      { resolvedName: null, identityUnconfirmed: true },
    ]);
  });

  it('clears both labels without a rename when the name resolves again', () => {
    const { inventory } = setUpTrustedDevice({ hostname: 'printer-1' });
    inventory.recordScan({ ip: IP_A });

    const [device] = inventory.recordScan({ ip: IP_A, hostname: 'printer-1' });

    expect(device).toMatchObject({ nameIsHistorical: false, unconfirmedSince: null });
    expect(inventory.changes).toEqual([]);
  });

  it('reports a new hostname as a rename and keeps the old one in the history', () => {
    const { inventory } = setUpTrustedDevice({ macAddress: GLOBAL_MAC, hostname: 'office-pc' });

    const [device] = inventory.recordScan({
      ip: IP_A,
      macAddress: GLOBAL_MAC,
      hostname: 'studio-pc',
    });

    expect(inventory.changes).toMatchObject([
      { kind: 'renamed', before: 'office-pc', after: 'studio-pc' },
    ]);
    expect(listNameRecords(device)).toMatchObject([
      { name: 'studio-pc', isHistorical: false },
      { name: 'office-pc', isHistorical: true },
    ]);
    expect(device.customName).toBe(USER_FIELDS.customName);
  });

  it.each([0, 30])('keeps the name when mDNS is silent once after %d days', (dayCount) => {
    const { inventory } = setUpTrustedDevice({ ...PC, hostname: 'office-pc' });
    inventory.advanceTime(dayCount * DAY_MS);

    const [device] = inventory.recordScan(PC);

    expect(device).toMatchObject({ lastKnownName: 'office-pc', nameIsHistorical: false });
    expect(inventory.changes).toEqual([]);
  });

  it('reports a rename that follows a silent scan', () => {
    const { inventory } = setUpTrustedDevice({ ...PC, hostname: 'office-pc' });
    inventory.recordScan(PC);

    inventory.recordScan({ ...PC, hostname: 'studio-pc' });

    expect(inventory.changes).toMatchObject([{ kind: 'renamed', before: 'office-pc' }]);
  });

  it('switches to a responding source after a week of silence, without a rename', () => {
    const { inventory } = setUpTrustedDevice({ ...PC, hostname: 'office-pc' });
    inventory.advanceTime(8 * DAY_MS);
    inventory.recordScan(PC);

    const [device] = inventory.recordScan(PC);

    expect(device.lastKnownName).toBe('OFFICE');
    expect(inventory.changes).toEqual([]);
  });

  it('keeps one name for a source that reports two, whichever of them responds', () => {
    const [vault, media] = ['Vault', 'Media'].map((name) =>
      buildClue('upnp', 'friendlyName', name),
    );
    const { inventory } = setUpTrustedDevice({ ...PC, clues: [vault] });

    const names = [[vault, media], [media], [vault]].map(
      (clues) => inventory.recordScan({ ...PC, clues })[0].lastKnownName,
    );

    expect(names).toEqual(['Vault', 'Vault', 'Vault']);
  });

  it('reports a return to an earlier name', () => {
    const { inventory } = setUpTrustedDevice({ ...PC, hostname: 'office-pc' });
    inventory.recordScan({ ...PC, hostname: 'studio-pc' });

    inventory.recordScan({ ...PC, hostname: 'office-pc' });

    expect(inventory.changes).toMatchObject([{ kind: 'renamed', after: 'office-pc' }]);
  });
});

describe('listNameRecords', () => {
  it('lists a name from several sources once, over its whole interval', () => {
    const { inventory } = setUpTrustedDevice(PC);
    const [device] = inventory.recordScan({ ...PC, hostname: 'Office' });
    const { firstSeen, lastSeen } = device;

    expect(listNameRecords(device)).toEqual([
      { name: 'Office', source: 'mdns', firstSeen, lastSeen, isHistorical: false },
    ]);
  });
});
