import { summarizeChecks } from './summarizeChecks';

const CHECKS = [
  { outcome: 'pass', weight: 8 },
  { outcome: 'warn', weight: 5 },
  { outcome: 'fail', weight: 10 },
];
const INCONCLUSIVE_CHECK = { outcome: 'inconclusive', weight: 10 };

it('counts a pass in full and a warning by half, and rounds', () => {
  expect(summarizeChecks(CHECKS).score).toBe(46);
});

it('counts an inconclusive check without scoring it', () => {
  expect(summarizeChecks([...CHECKS, INCONCLUSIVE_CHECK])).toEqual({
    score: 46,
    checksRun: 4,
    checksFailed: 1,
    checksWarned: 1,
    checksInconclusive: 1,
  });
});

it('scores 0 when every check fails', () => {
  expect(summarizeChecks([{ outcome: 'fail', weight: 10 }]).score).toBe(0);
});

it('has a null score when every check is inconclusive', () => {
  expect(summarizeChecks([INCONCLUSIVE_CHECK]).score).toBeNull();
});
