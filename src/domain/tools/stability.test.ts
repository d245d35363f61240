import { classifyStability, summarizePings } from './stability';

const STABLE = summarizePings([10, 12, 11]);
const LOSSY = summarizePings([10, 'lost', 11]);
const JITTERY = summarizePings([10, 90, 10]);

it('calculates loss, jitter and the median', () => {
  expect(summarizePings([10, 16, 'lost', 'untimed', 12])).toMatchObject({
    samples: 5,
    lossPct: 20,
    jitterMs: 5,
    latencyMs: 12,
  });
});

it('has no jitter with one timed reply', () => {
  expect(summarizePings([10, 'lost']).jitterMs).toBeNull();
});

it.each([
  ['stable', STABLE, STABLE],
  ['stable', 'noReply', STABLE],
  ['wifi', LOSSY, JITTERY],
  ['beyondWifi', STABLE, LOSSY],
  ['beyondWifi', STABLE, JITTERY],
  ['gatewayOnly', LOSSY, STABLE],
  ['unlocated', 'noReply', LOSSY],
])('classifies case %# as %s', (expected, gateway, internet) => {
  expect(classifyStability({ ...internet, gateway })).toBe(expected);
});
