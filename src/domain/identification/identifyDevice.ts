import { uniqBy } from 'es-toolkit';

import type {
  Identification,
  IdentificationEvidence,
  IdentificationInput,
} from '@/types/identification';

import { identifyProduct } from './identifyProduct';
import { estimateType, type TypeEstimate } from './estimateType';
import { matchRules, type RuleMatch } from './matchRules';
import { selectClues } from './selectClues';

interface NetworkRole extends TypeEstimate {
  evidence: IdentificationEvidence;
}

/** The operating system reports these roles, so they outrank anything that a host announces. */
function findNetworkRole({ isThisPhone, isGateway }: IdentificationInput): NetworkRole | null {
  if (isThisPhone) {
    return { deviceType: 'phone', confidence: 'high', evidence: { kind: 'thisPhone' } };
  }
  if (isGateway) return { deviceType: 'router', confidence: 'high', evidence: { kind: 'gateway' } };
  return null;
}

function listDistinctEvidence(matches: RuleMatch[]): IdentificationEvidence[] {
  return uniqBy(
    matches.map((match) => match.evidence),
    (evidence) => (evidence.kind === 'clue' ? evidence.clue.value.toLowerCase() : evidence),
  );
}

/** Estimates type, maker and model. `input.clues` must be ordered newest first. */
export function identifyDevice(input: IdentificationInput): Identification {
  const clues = selectClues(input);
  const matches = matchRules(clues, input.openPorts);
  const role = findNetworkRole(input);
  const { deviceType, confidence } = role ?? estimateType(matches);

  const supportingMatches = matches.filter((match) => match.deviceType === deviceType);
  const { maker, model } = identifyProduct(clues, supportingMatches);
  const ruleEvidence = listDistinctEvidence(supportingMatches);
  const evidence = role ? [role.evidence, ...ruleEvidence] : ruleEvidence;
  return { deviceType, confidence, maker, model, evidence };
}
