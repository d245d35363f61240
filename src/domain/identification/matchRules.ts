import { groupBy } from 'es-toolkit';

import type { Clue, ClueKind } from '@/types/clue';
import type { DeviceType, IdentificationEvidence } from '@/types/identification';

import { RULES_BY_TYPE } from './rules';
import { PORT_RULES } from './rules/portRules';
import { type ClueField, type Rule, WEIGHT } from './rules/rule';
import { TYPE_NOUNS } from './rules/typeNouns';

export interface RuleMatch {
  deviceType: DeviceType;
  field: ClueField | 'port';
  weight: number;
  maker: string | null;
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

const PRODUCT_FIELDS: ClueField[] = ['model', 'name', 'banner'];
const DECISIVE_FIELDS: ClueField[] = ['model', 'category'];

function expandRule(deviceType: DeviceType, rule: Rule) {
  const fields = rule.field === 'product' ? PRODUCT_FIELDS : [rule.field];
  return fields.map((field) => ({
    deviceType,
    field,
    pattern: rule.pattern,
    weight: rule.weight ?? (DECISIVE_FIELDS.includes(field) ? WEIGHT.decisive : WEIGHT.strong),
    maker: rule.maker ?? null,
  }));
}

const RULES_BY_FIELD = groupBy(
  RULES_BY_TYPE.flatMap(([type, rules]) => rules.flatMap((rule) => expandRule(type, rule))),
  (rule) => rule.field,
);

const TYPE_BY_NOUN = new Map(
  TYPE_NOUNS.flatMap(([type, nouns]) => nouns.map((noun) => [noun, type] as const)),
);

/** Accented Latin letters stay inside their word, so that `Jonáš` or `Camión` is not split. */
function normalizeWords(text: string): string {
  return text
    .toLowerCase()
    .replace(/[^a-z0-9\u00df-\u024f]+/g, ' ')
    .trim();
}

/** The last noun says what a thing is: a "TV lamp" is a lamp. */
function findTypeOfLastNoun(name: string): DeviceType | undefined {
  return normalizeWords(name.replace(/([a-z]{2})([A-Z])/g, '$1 $2'))
    .replace(/\b\w+ room\b/g, '')
    .split(' ')
    .map((word) => TYPE_BY_NOUN.get(word.replace(/\d{1,3}$/, '')))
    .filter((deviceType) => deviceType !== undefined)
    .pop();
}

function matchClue(clue: Clue): RuleMatch[] {
  const field = FIELD_BY_KIND[clue.kind];
  if (!field) return [];

  const words = normalizeWords(clue.value);
  const evidence: IdentificationEvidence = { kind: 'clue', clue };
  const matches = RULES_BY_FIELD[field]
    .filter((rule) => rule.pattern.test(words))
    .map(({ deviceType, weight, maker }) => ({ deviceType, field, weight, maker, evidence }));
  if (field !== 'name' || matches.length > 0) return matches;

  const deviceType = findTypeOfLastNoun(clue.value);
  return deviceType ? [{ deviceType, field, weight: WEIGHT.weak, maker: null, evidence }] : [];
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
