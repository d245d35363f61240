import fc from 'fast-check';

import { createTestServices } from '@dev/testing/createTestServices';

import {
  expectConsistentRows,
  expectEqualCounts,
  expectEqualPresence,
  expectRestorableBackup,
  expectUserTextsKept,
} from './testing/invariants';
import { readViews } from './testing/readViews';
import { finishActiveScan, runScanOperation, scanArbitrary } from './testing/scanOperations';
import { USER_OPERATIONS } from './testing/userOperations';

const SEQUENCE_SEED = Number(process.env.SEQUENCE_SEED ?? 1);
const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 5);
const STEP_COUNT = 40;
const SEQUENCE_TIMEOUT_MS = 60_000;

const operationArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(USER_OPERATIONS), 'editDevice', 'editDevice'),
  targetIndex: fc.nat(999),
});
const stepArbitrary = fc.oneof(
  { weight: 1, arbitrary: fc.record({ scan: scanArbitrary }) },
  { weight: 2, arbitrary: operationArbitrary },
);

/** Returns the names and notes that the step is allowed to remove. */
async function runStep(services, views, { scan, name, targetIndex }): Promise<string[]> {
  if (scan) return runScanOperation(services, scan).then(() => []);

  const operation = USER_OPERATIONS[name];
  const targets = operation.listTargets(views);
  if (targets.length === 0) return [];
  const target = targets[targetIndex % targets.length];
  await operation.run(services, target);
  return operation.listRemovedTexts?.(target, views) ?? [];
}

async function checkSequence(steps) {
  let idCount = 0;
  const services = { ...createTestServices(), createId: () => `id-${(idCount += 1)}` };
  let views = await readViews(services);
  for (const step of steps) {
    const previousViews = views;
    const removedTexts = await runStep(services, views, step);
    views = await readViews(services);

    expectUserTextsKept(previousViews, views, removedTexts);
    expectEqualCounts(views);
    expectEqualPresence(views);
    await expectConsistentRows(services);
    await expectRestorableBackup(services);
  }
  await finishActiveScan(services);
}

it(
  'holds every invariant after each step of a random sequence of operations',
  async () => {
    const steps = fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT });

    await fc.assert(fc.asyncProperty(fc.noBias(steps), checkSequence), {
      seed: SEQUENCE_SEED,
      numRuns: SEQUENCE_COUNT,
      // Shrinking replays a sequence hundreds of times.
      endOnFailure: true,
    });
  },
  SEQUENCE_COUNT * SEQUENCE_TIMEOUT_MS,
);
