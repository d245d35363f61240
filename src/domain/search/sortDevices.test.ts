import { sortDevices } from './sortDevices';
import { buildEntry } from './testing/buildEntry';

it('sorts addresses numerically', () => {
  const entries = ['192.0.2.100', '192.0.2.9', '192.0.2.20'].map((ip) => buildEntry({ ip }));

  expect(sortDevices(entries, 'ip').map((entry) => entry.ip)).toEqual([
    '192.0.2.9',
    '192.0.2.20',
    '192.0.2.100',
  ]);
});

it('sorts names without case or accents, and their numbers by value', () => {
  const entries = ['Plug 10', 'plug 2', 'Étage', 'attic'].map((customName) =>
    buildEntry({ customName }),
  );

  expect(sortDevices(entries, 'name').map((entry) => entry.customName)).toEqual([
    'attic',
    'Étage',
    'plug 2',
    'Plug 10',
  ]);
});

it('sorts by the displayed name', () => {
  const renamed = buildEntry({ customName: 'Study', lastKnownName: 'attic' });
  const nameless = buildEntry({ deviceType: 'router' });

  expect(sortDevices([renamed, nameless], 'name')).toEqual([nameless, renamed]);
});

it('puts the most recently seen first, and ties in address order', () => {
  const older = buildEntry({ ip: '192.0.2.1', lastSeen: 1 });
  const higherAddress = buildEntry({ ip: '192.0.2.30', lastSeen: 2 });
  const lowerAddress = buildEntry({ ip: '192.0.2.4', lastSeen: 2 });

  expect(sortDevices([older, higherAddress, lowerAddress], 'lastSeen')).toEqual([
    lowerAddress,
    higherAddress,
    older,
  ]);
});

it('does not mutate its input', () => {
  const entries = ['192.0.2.2', '192.0.2.1'].map((ip) => buildEntry({ ip }));

  sortDevices(entries, 'ip');

  expect(entries.map((entry) => entry.ip)).toEqual(['192.0.2.2', '192.0.2.1']);
});
