import type { Clue, ClueKind } from '@/types/clue';
import type { IdentificationEvidence } from '@/types/identification';

import { matchText, type TextMatch } from './matchText';
import { PORT_RULES } from './rules/portRules';
import { type ClueField, WEIGHT } from './rules/rule';

export interface RuleMatch extends TextMatch {
  field: ClueField | 'port';
  evidence: IdentificationEvidence;
}

const FIELD_BY_KIND: Partial<Record<ClueKind, ClueField>> = {
  model: 'model',
  category: 'category',
  service: 'service',
  hostname: 'name',
  friendlyName: 'name',
  software: 'banner',
  pageTitle: 'banner',
  realm: 'banner',
  manufacturer: 'maker',
  vendor: 'maker',
};

function matchClue(clue: Clue): RuleMatch[] {
  const field = FIELD_BY_KIND[clue.kind];
  if (!field) return [];

  const evidence: IdentificationEvidence = { kind: 'clue', clue };
  return matchText(field, clue.value).map(({ deviceType, weight, maker }) => ({
    deviceType,
    field,
    weight,
    maker,
    evidence,
  }));
}

function matchPorts(openPorts: number[]): RuleMatch[] {
  return PORT_RULES.filter(
    ({ port, excludingPort }) =>
      openPorts.includes(port) && openPorts.every((openPort) => openPort !== excludingPort),
  ).map(({ deviceType, port }) => ({
    deviceType,
    field: 'port',
    weight: WEIGHT.weak,
    maker: null,
    evidence: { kind: 'port', port },
  }));
}

/** Returns every match of the rule table, highest weight first. */
export function matchRules(clues: Clue[], openPorts: number[]): RuleMatch[] {
  const matches: RuleMatch[] = [];
  for (const clue of clues) matches.push(...matchClue(clue));
  matches.push(...matchPorts(openPorts));
  return matches.sort((left, right) => right.weight - left.weight);
}
