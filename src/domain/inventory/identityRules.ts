import type { MatchRule } from './assignMatches';
import { hasConflict } from './conflicts';
import {
  type Evidence,
  listHostnames,
  listNonGenericValues,
  listValues,
  selectHostnameField,
} from './evidence';

type HostnameMatch = 'selfReported' | 'reverseDns' | 'generic';

/** Returns the strongest kind of hostname that both sides have, or null after a conflict. */
export function matchHostnames(host: Evidence, device: Evidence): HostnameMatch | null {
  if (hasConflict(host, device)) return null;

  const field = selectHostnameField(host, device);
  const hasCommonValue = (list: typeof listNonGenericValues) =>
    list(host[field]).some((value) => list(device[field]).includes(value));
  if (hasCommonValue(listNonGenericValues)) {
    return field === 'selfReportedHostnames' ? 'selfReported' : 'reverseDns';
  }
  return hasCommonValue(listValues) ? 'generic' : null;
}

export const THIS_PHONE_RULE: MatchRule = {
  method: 'thisPhone',
  listKeys: ({ isThisPhone }) => (isThisPhone ? ['thisPhone'] : []),
  evaluatePair: () => 'confirmed',
};

export const MAC_RULE: MatchRule = {
  method: 'mac',
  listKeys: ({ evidence }) => listValues(evidence.macAddresses),
  evaluatePair: () => 'confirmed',
};

export const STABLE_ID_RULE: MatchRule = {
  method: 'stableId',
  listKeys: ({ evidence }) => listValues(evidence.stableIds),
  evaluatePair: () => 'confirmed',
};

export const HOSTNAME_RULE: MatchRule = {
  method: 'hostname',
  listKeys: ({ evidence }) => listNonGenericValues(listHostnames(evidence)),
  evaluatePair(host, known) {
    const hostnameMatch = matchHostnames(host.evidence, known.evidence);
    if (hostnameMatch === 'selfReported') return 'confirmed';
    return hostnameMatch === 'reverseDns' ? 'unconfirmed' : 'rejected';
  },
};
