import { range } from 'es-toolkit';
import fc from 'fast-check';

import { MAX_CLUES_PER_KIND, MAX_TEXT_LENGTH } from '@/config/scan';

import { createClues, canonicalizeClues } from './clues';
import { PROPERTY_OPTIONS } from './testing/clueAssertions';

it.each([
  ['friendlyName', ' Living\r\n Room\u0000 \u202eTV ', 'Living Room TV'],
  ['friendlyName', 'Cafe\u0301', 'Caf\u00e9'],
  ['hostname', 'Study-PC.fritz.box.', 'Study-PC'],
  ['stableId', 'urn:uuid:564E4333-4E30', '564e4333-4e30'],
  ['macAddress', '3CD92B00001E', '3c:d9:2b:00:00:1e'],
])('normalizes the %s %j', (kind, text, expected) => {
  expect(createClues('mdns', { [kind]: text })).toMatchObject([{ kind, value: expected }]);
});

it.each([
  ['hostname', '192.0.2.41'],
  ['hostname', '192.0.2.41.lan'],
  ['hostname', '*'],
  ['hostname', 'UNKNOWN.lan'],
  ['friendlyName', '192.0.2.41'],
  ['friendlyName', ' \u0007 '],
  ['stableId', 'uuid:00000000-0000-0000-0000-000000000000'],
  ['stableId', '1'],
  ['macAddress', '00:00:00:00:00:00'],
])('omits the %s %j', (kind, text) => {
  expect(createClues('mdns', { [kind]: text })).toEqual([]);
});

it('caps a value without splitting a surrogate pair', () => {
  const [{ value }] = createClues('mdns', { friendlyName: `a${'📺'.repeat(500)}` });

  expect(value).toBe(`a${'📺'.repeat(MAX_TEXT_LENGTH - 1)}`);
});

describe('canonicalizeClues', () => {
  const service = range(50).map((index) => `_service${index % 40}._tcp`);
  const clues = createClues('mdns', { service, stableId: '4f1c2d3e' });

  it('caps one kind without displacing another', () => {
    const kinds = canonicalizeClues(clues).map(({ kind }) => kind);

    expect(kinds).toEqual([...Array(MAX_CLUES_PER_KIND).fill('service'), 'stableId']);
  });

  it('gives one result for every order of arrival', () => {
    const permutations = fc.shuffledSubarray(clues, { minLength: clues.length });

    fc.assert(
      fc.property(permutations, (permutation) => {
        const merged = permutation.reduce(
          (previous, clue) => canonicalizeClues([...previous, clue]),
          [],
        );
        expect(merged).toEqual(canonicalizeClues(clues));
      }),
      { ...PROPERTY_OPTIONS, numRuns: 30 },
    );
  });
});
