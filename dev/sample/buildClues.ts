import type { Clue, ClueKind, ClueSource } from '@/types/clue';
import { buildClue } from '@dev/fakes/buildHost';

type ClueValues = Partial<Record<ClueKind, string | string[]>>;

/** Builds the clues that one source reported. */
export function buildClues(source: ClueSource, values: ClueValues): Clue[] {
  return Object.entries(values).flatMap(([kind, kindValues]) =>
    [kindValues].flat().map((value) => buildClue(source, kind as ClueKind, value)),
  );
}

/** Builds the `service` clue of an mDNS service, and the clues that its records carried. */
export function buildServiceClues(serviceType: string, values: ClueValues = {}): Clue[] {
  const clues = buildClues('mdns', { service: serviceType, ...values });
  return clues.map((clue) => ({ ...clue, serviceType }));
}
