import { searchDevices } from './searchDevices';
import { buildEntry } from './testing/buildEntry';

function isMatch(overrides, query) {
  return searchDevices([buildEntry(overrides)], query).length === 1;
}

it('returns every entry for a blank query', () => {
  const entries = [buildEntry(), buildEntry({ ip: '192.0.2.8' })];

  expect(searchDevices(entries, ' \n')).toEqual(entries);
});

it.each([
  ['study', { customName: 'Study printer' }],
  ['hp00', { customName: 'Study printer', lastKnownName: 'HP00001E' }],
  ['printer-1', { knownNames: ['printer-1'] }],
  ['this phone', { isThisPhone: true }],
  ['192.0.2.34', { ip: '192.0.2.34' }],
  ['.30', { knownAddresses: ['192.0.2.30'] }],
  ['synology', { maker: 'Synology' }],
  ['ds220+', { lastKnownName: 'nas', model: 'DS220+' }],
  ['toner', { note: 'Upstairs.\nToner changed.' }],
])('finds %j in %j', (query, overrides) => {
  expect(isMatch(overrides, query)).toBe(true);
});

it.each([
  ['KITCHEN', 'Kitchen iPad'],
  ['kuche', 'Küche'],
  ['café', 'Cafe'],
  ['cafe\u0301', 'Café'],
  ['kokken', 'Køkken'],
  ['кухня', 'Кухня'],
  ['  living   room ', 'Living room TV'],
  ['living-room', 'Living room TV'],
  ['pixel 7', 'Pixel-7'],
  ["guest's", 'Guest’s iPhone'],
  ['guest’s', "Guest's iPhone"],
])('treats %j as part of %j', (query, customName) => {
  expect(isMatch({ customName }, query)).toBe(true);
});

it('requires every word, in any order and field', () => {
  const printer = buildEntry({ customName: 'Study printer', maker: 'HP' });
  const laptop = buildEntry({ customName: 'Study laptop', maker: 'Dell' });

  expect(searchDevices([printer, laptop], 'hp study')).toEqual([printer]);
});

it.each(['.*', '(', 'null'])('finds nothing for %j in an entry without that text', (query) => {
  expect(isMatch({}, query)).toBe(false);
});

it.each([
  'aa:bb',
  'AA-BB',
  'aabb.cc',
  'aabbcc',
  'aa:',
  'aa:b',
  'aa bb cc 19',
  'cc19.2168',
  '19:21:68',
  'AA:BB:CC:19:21:68',
])('finds a MAC address by %j', (query) => {
  expect(isMatch({ macAddress: 'aa:bb:cc:19:21:68' }, query)).toBe(true);
});

it.each(['192.168', '21.68', '68', 'abbc', 'bb'])(
  'does not take %j for part of a MAC address',
  (query) => {
    expect(isMatch({ macAddress: 'aa:bb:cc:19:21:68' }, query)).toBe(false);
  },
);

it.each([
  ['تِلْفَاز', 'تلفاز'],
  ['هاتف أحمد', 'احمد'],
  ['Plug 41', '٤١'],
  ['Plug 41', '۴۱'],
  ['TV 2', 'ＴＶ ２'],
  ['ΟΔΟΣΤΡΩΜΑ', 'ΟΔΟΣ'],
  ['Den ❤', '❤️'],
  ['Den TV', '\u202aden\u202c'],
])('finds the name %j by %j', (customName, query) => {
  expect(isMatch({ customName }, query)).toBe(true);
});

it.each(['📺', 'احمد', 'が'])('does not find an unrelated name by %j', (query) => {
  expect(isMatch({ customName: 'Den か' }, query)).toBe(false);
});
