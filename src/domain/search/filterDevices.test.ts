import { filterDevices } from './filterDevices';
import { buildEntry } from './testing/buildEntry';

const ENTRIES = [
  buildEntry({ id: 'new', needsReview: true }),
  buildEntry({ id: 'trusted', reviewStatus: 'trusted' }),
  buildEntry({
    id: 'unconfirmed',
    reviewStatus: 'trusted',
    identityUnconfirmed: true,
    needsReview: true,
  }),
  buildEntry({ id: 'missing', reviewStatus: 'suspicious', inLastScan: false }),
];

it.each([
  ['all', ['new', 'trusted', 'unconfirmed', 'missing']],
  ['unreviewed', ['new', 'unconfirmed']],
  ['trusted', ['trusted']],
  ['inLastScan', ['new', 'trusted', 'unconfirmed']],
])('the %s filter keeps %j', (filter, expectedIds) => {
  expect(filterDevices(ENTRIES, filter).map((entry) => entry.id)).toEqual(expectedIds);
});
