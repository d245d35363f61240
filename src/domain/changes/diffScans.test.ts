import { buildPorts } from '@dev/fakes/buildHost';

import { diffScans } from './diffScans';

const IP = '192.0.2.30';
const OTHER_IP = '192.0.2.31';

function buildSnapshot(startedAt, entries) {
  const defaults = {
    deviceId: 'pc',
    firstSeen: 10,
    ip: IP,
    resolvedName: 'office-pc',
    nameSource: 'mdns:hostname',
    ports: buildPorts(),
  };
  return {
    startedAt,
    isCompleted: true,
    entries: entries.map((entry) => ({ ...defaults, ...entry })),
  };
}

function diffEntries(before, after) {
  return diffScans(buildSnapshot(20, before), buildSnapshot(30, after));
}

describe('presence', () => {
  it('adds every device when there is no earlier scan', () => {
    expect(diffScans(null, buildSnapshot(30, [{}]))).toEqual([
      { deviceId: 'pc', kind: 'added', before: null, after: IP },
    ]);
  });

  it.each([
    [10, 'returned'],
    [25, 'added'],
    [30, 'added'],
  ])('lists an arrival with firstSeen %d as %s', (firstSeen, kind) => {
    expect(diffEntries([], [{ firstSeen }])).toMatchObject([{ kind }]);
  });

  it('lists an absent device as missing', () => {
    expect(diffEntries([{}], [])).toEqual([
      { deviceId: 'pc', kind: 'missing', before: IP, after: null },
    ]);
  });

  it('lists nothing as missing after an incomplete scan', () => {
    const after = { ...buildSnapshot(30, []), isCompleted: false };

    expect(diffScans(buildSnapshot(20, [{}]), after)).toEqual([]);
  });

  it('lists a device that is absent from two scans as missing once and never as added', () => {
    const snapshots = [[{}], [], [], [{}]].map((entries, index) =>
      buildSnapshot(10 + index, entries),
    );

    const changes = snapshots
      .slice(1)
      .flatMap((after, index) => diffScans(snapshots[index], after));

    expect(changes).toMatchObject([{ kind: 'missing' }, { kind: 'returned' }]);
  });
});

describe('names', () => {
  it('lists a new value from the same source', () => {
    expect(diffEntries([{}], [{ resolvedName: 'studio-pc' }])).toEqual([
      { deviceId: 'pc', kind: 'renamed', before: 'office-pc', after: 'studio-pc' },
    ]);
  });

  it.each([
    { resolvedName: null, nameSource: null },
    { resolvedName: 'OFFICE', nameSource: 'netbios:hostname' },
    { resolvedName: 'Office-PC' },
  ])('ignores a change to or from %j', (entry) => {
    expect(diffEntries([{}], [entry])).toEqual([]);
    expect(diffEntries([entry], [{}])).toEqual([]);
  });
});

describe('ports', () => {
  const opened = { kind: 'portOpened', before: null, after: '22' };
  const closed = { kind: 'portClosed', before: '22', after: null };

  it.each([
    ['closed', 'open', [opened]],
    ['filtered', 'open', [opened]],
    ['open', 'closed', [closed]],
    ['open', 'filtered', [closed]],
    ['closed', 'filtered', []],
    ['inconclusive', 'open', []],
    ['open', 'inconclusive', []],
  ])('compares %s with %s', (before, after, expected) => {
    const buildEntry = (state) => ({ ports: [{ port: 22, state }] });

    expect(diffEntries([buildEntry(before)], [buildEntry(after)])).toMatchObject(expected);
  });
});

describe('a merged device on two addresses', () => {
  const dock = { ip: OTHER_IP, resolvedName: 'dock', ports: buildPorts([22]) };

  it('is missing once', () => {
    expect(diffEntries([{}, dock], [])).toMatchObject([{ kind: 'missing' }]);
  });

  it('is unchanged when one interface joins or leaves', () => {
    expect(diffEntries([{}], [dock, {}])).toEqual([]);
    expect(diffEntries([dock, {}], [{}])).toEqual([]);
  });

  it('lists only the address that changed', () => {
    expect(diffEntries([{}, dock], [{}, { ...dock, ip: '192.0.2.32' }])).toEqual([
      { deviceId: 'pc', kind: 'ipChanged', before: OTHER_IP, after: '192.0.2.32' },
    ]);
  });
});
