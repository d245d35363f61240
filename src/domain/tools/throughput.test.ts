import { calculateNextRequestBytes, calculateSteadyMbps } from './throughput';

it('adds the speeds of concurrent transfers', () => {
  const transfer = { startMs: 0, endMs: 1000, byteCount: 1_000_000 };

  expect(calculateSteadyMbps([transfer, transfer], 1000)).toBe(16);
});

it('discards the ramp-up', () => {
  const transfers = [
    { startMs: 0, endMs: 1000, byteCount: 8000 },
    { startMs: 1000, endMs: 2000, byteCount: 1_000_000 },
    { startMs: 2000, endMs: 4000, byteCount: 2_000_000 },
  ];

  expect(calculateSteadyMbps(transfers, 4000)).toBe(8);
});

it('counts a transfer whose duration is below the clock’s resolution', () => {
  expect(calculateSteadyMbps([{ startMs: 900, endMs: 900, byteCount: 500_000 }], 1000)).toBe(8);
});

it.each([
  ['scales to targetMs without the latency', 600, 100_000, 200_000],
  ['grows at most fourfold', 0, 100_000, 400_000],
  ['shrinks after a slow request', 4100, 100_000, 25_000],
  ['stops at maxBytes', 100, 900_000, 1_000_000],
])('the next request size %s', (_name, endMs, byteCount, expected) => {
  const options = { targetMs: 1000, latencyMs: 100, maxBytes: 1_000_000 };

  expect(calculateNextRequestBytes({ startMs: 0, endMs, byteCount }, options)).toBe(expected);
});
