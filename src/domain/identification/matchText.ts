import { groupBy } from 'es-toolkit';

import type { DeviceType } from '@/types/identification';

import { RULES_BY_TYPE } from './rules';
import { type ClueField, type Rule, WEIGHT } from './rules/rule';
import { TYPE_NOUNS } from './rules/typeNouns';

export interface TextMatch {
  deviceType: DeviceType;
  weight: number;
  maker: string | null;
}

// Devices share services, models and banners, and repeat their names in every scan.
const matchCache = new Map<string, TextMatch[]>();
const MAX_CACHE_SIZE = 5_000;

const DECISIVE_FIELDS: ClueField[] = ['model', 'category'];

function listFields({ field }: Rule): ClueField[] {
  if (field === 'product') return ['model', 'name', 'banner'];
  if (field === 'brand') return ['maker', 'model', 'banner'];
  return [field];
}

function getDefaultWeight(rule: Rule, field: ClueField): number {
  return rule.field !== 'brand' && DECISIVE_FIELDS.includes(field)
    ? WEIGHT.decisive
    : WEIGHT.strong;
}

function expandRule(deviceType: DeviceType, rule: Rule) {
  return listFields(rule).map((field) => ({
    deviceType,
    field,
    pattern: rule.pattern,
    weight: rule.weight ?? getDefaultWeight(rule, field),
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

/** Accented Latin letters stay inside their word, so that `Camé` does not yield `cam`. */
function normalizeWords(text: string): string {
  return text
    .toLowerCase()
    .replace(/[^a-z0-9\u00df-\u024f]+/g, ' ')
    .trim();
}

/** The last noun says what a thing is: a "TV lamp" is a lamp, and a "TV room" is no device. */
function findTypeOfLastNoun(name: string): DeviceType | undefined {
  return normalizeWords(name.replace(/([a-z]{2})([A-Z])/g, '$1 $2'))
    .replace(/\b\w+ room\b/g, '')
    .split(' ')
    .map((word) => TYPE_BY_NOUN.get(word.replace(/\d{1,3}$/, '')))
    .filter((deviceType) => deviceType !== undefined)
    .pop();
}

function evaluateRules(field: ClueField, text: string): TextMatch[] {
  const words = normalizeWords(text);
  const matches = RULES_BY_FIELD[field].filter((rule) => rule.pattern.test(words));
  const deviceType = field === 'name' ? findTypeOfLastNoun(text) : undefined;
  return deviceType ? [...matches, { deviceType, weight: WEIGHT.weak, maker: null }] : matches;
}

export function matchText(field: ClueField, text: string): readonly TextMatch[] {
  const cacheKey = `${field}:${text}`;
  const cachedMatches = matchCache.get(cacheKey);
  if (cachedMatches) return cachedMatches;

  const matches = evaluateRules(field, text);
  if (matchCache.size >= MAX_CACHE_SIZE) matchCache.clear();
  matchCache.set(cacheKey, matches);
  return matches;
}
