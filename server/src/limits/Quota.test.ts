import assert from 'node:assert/strict';
import { it } from 'node:test';

import { Quota } from './Quota';

it('reports the seconds until the window ends', async (context) => {
  const clock = context.mock.method(Date, 'now', () => 0);
  const quota = new Quota(10, 'bytes', 'hour');
  await quota.reserveAmount('client', 10);

  clock.mock.mockImplementation(() => 3_599_999);

  await assert.rejects(quota.reserveAmount('client', 1), { retryAfterSeconds: 1 });
});

it('does not release a reservation into the next window', async (context) => {
  const clock = context.mock.method(Date, 'now', () => 0);
  const quota = new Quota(10, 'bytes', 'hour');
  const releaseReservation = await quota.reserveAmount('client', 10);
  clock.mock.mockImplementation(() => 3_600_000);
  await quota.reserveAmount('client', 10);

  await releaseReservation(10);

  await assert.rejects(quota.reserveAmount('client', 1), { code: 'rateLimited' });
});
