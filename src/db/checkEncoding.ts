import { invert } from 'es-toolkit';

import type { CheckOutcome, CheckResult, EvidenceKind, RuleId } from '@/types/security';

// The codes are stored. Changing or reusing one needs a migration.
const RULE_CODES = {
  telnet: 0,
  sshProtocol: 1,
  remoteDesktop: 2,
  smb: 3,
  adminPage: 4,
  rtsp: 5,
  mqtt: 6,
  rawPrinting: 7,
  wifiEncryption: 8,
  upnpPortMapping: 9,
} as const satisfies Record<RuleId, number>;

const OUTCOME_CODES = {
  pass: 0,
  warn: 1,
  fail: 2,
  inconclusive: 3,
} as const satisfies Record<CheckOutcome, number>;

const EVIDENCE_CODES = {
  portOpen: 0,
  portClosed: 1,
  portFiltered: 2,
  portUnchecked: 3,
  sshProtocol1: 4,
  sshProtocol2: 5,
  sshNoBanner: 6,
  httpOnly: 7,
  httpsOpen: 8,
  httpsUnknown: 9,
  httpsRedirect: 10,
  httpNoPage: 11,
  httpNoResponse: 12,
  wifiOpen: 13,
  wifiWep: 14,
  wifiEnhancedOpen: 15,
  wifiPersonal: 16,
  wifiEnterprise: 17,
  wifiWithheld: 18,
  upnpMapping: 19,
  upnpNoMapping: 20,
  upnpNoDescription: 21,
  upnpNoResponse: 22,
  gatewayNoResponse: 23,
  gatewayWithheld: 24,
  httpRedirect: 25,
} as const satisfies Record<EvidenceKind, number>;

const RULE_BY_CODE = invert(RULE_CODES);
const OUTCOME_BY_CODE = invert(OUTCOME_CODES);
const EVIDENCE_BY_CODE = invert(EVIDENCE_CODES);

type EncodedCheck = [
  ruleCode: keyof typeof RULE_BY_CODE,
  outcomeCode: keyof typeof OUTCOME_BY_CODE,
  weight: number,
  evidenceCode: keyof typeof EVIDENCE_BY_CODE,
  ports: number[],
  banner: string,
];

/** Returns a JSON array of tuples. A row for each check would exceed a scan's storage budget. */
export function encodeChecks(checks: CheckResult[]): string {
  const tuples = checks.map(({ ruleId, outcome, weight, evidence }): EncodedCheck => {
    const { kind, ports = [], banner = '' } = evidence;
    return [
      RULE_CODES[ruleId],
      OUTCOME_CODES[outcome],
      weight,
      EVIDENCE_CODES[kind],
      ports,
      banner,
    ];
  });
  return JSON.stringify(tuples);
}

export function decodeChecks(json: string): CheckResult[] {
  const tuples = JSON.parse(json) as EncodedCheck[];
  return tuples.map(([ruleCode, outcomeCode, weight, evidenceCode, ports, banner]) => ({
    ruleId: RULE_BY_CODE[ruleCode],
    outcome: OUTCOME_BY_CODE[outcomeCode],
    weight,
    evidence: {
      kind: EVIDENCE_BY_CODE[evidenceCode],
      ports: ports.length > 0 ? ports : undefined,
      banner: banner || undefined,
    },
  }));
}
