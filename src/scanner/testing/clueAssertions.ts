import fc from 'fast-check';

import { MAX_TEXT_LENGTH } from '@/config/scan';

export const PROPERTY_OPTIONS = { seed: 1900, numRuns: 300 };

export function formatClues(clues) {
  return clues.map(({ kind, value }) => `${kind}=${value}`);
}

/** Generates random bytes, and truncated, mutated and oversized variants of `validPayload`. */
function createCorruptPayloads(validPayload) {
  const offset = fc.nat(validPayload.length - 1);
  const mutations = fc.array(fc.tuple(offset, fc.nat(255)), { minLength: 1, maxLength: 6 });
  return fc.oneof(
    fc.uint8Array({ maxLength: 256 }),
    offset.map((length) => validPayload.subarray(0, length)),
    mutations.map((entries) =>
      Object.assign(Buffer.from(validPayload), Object.fromEntries(entries)),
    ),
    fc
      .tuple(offset, fc.uint8Array({ minLength: 1, maxLength: 8 }))
      .map(([index, pattern]) =>
        Buffer.concat([
          validPayload.subarray(0, index),
          Buffer.alloc(4096, pattern),
          validPayload.subarray(index),
        ]),
      ),
  );
}

/** Asserts that `parseClues` never throws and returns only sanitized values. */
export function assertToleratesCorruption(validPayload, parseClues) {
  expect(parseClues(validPayload)).not.toEqual([]);
  const property = fc.property(createCorruptPayloads(validPayload), (payload) => {
    for (const { value } of parseClues(new Uint8Array(payload))) {
      expect(value).toMatch(/^[^\p{Cc}\p{Bidi_Control}]+$/u);
      expect([...value].length).toBeLessThanOrEqual(MAX_TEXT_LENGTH);
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
}
