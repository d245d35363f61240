import type { Clue } from '@/types/clue';
import type { IdentificationInput } from '@/types/identification';

export function buildInput(
  clues: Clue[],
  overrides: Partial<IdentificationInput> = {},
): IdentificationInput {
  return { clues, openPorts: [], isGateway: false, isThisPhone: false, ...overrides };
}
