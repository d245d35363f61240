import { getScoreTone } from './scoreTone';

const SCAN = { score: 100, checksFailed: 0, checksWarned: 0, status: 'completed' };

it.each([
  [{ score: 97, checksFailed: 1, checksWarned: 1 }, 'error'],
  [{ score: 50, checksWarned: 1 }, 'warning'],
  [{}, 'success'],
  [{ score: null }, 'neutral'],
  [{ status: 'cancelled' }, 'neutral'],
  [{ status: 'failed', checksFailed: 1 }, 'error'],
])('maps %j to the %s tone', (overrides, expectedTone) => {
  expect(getScoreTone({ ...SCAN, ...overrides })).toBe(expectedTone);
});
