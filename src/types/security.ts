export type CheckOutcome = 'fail' | 'warn' | 'pass' | 'inconclusive';

export type RuleId =
  | 'telnet'
  | 'sshProtocol'
  | 'remoteDesktop'
  | 'smb'
  | 'adminPage'
  | 'rtsp'
  | 'mqtt'
  | 'rawPrinting'
  | 'wifiEncryption'
  | 'upnpPortMapping';

export type EvidenceKind =
  | 'portOpen'
  | 'portClosed'
  | 'portFiltered'
  | 'portUnchecked'
  | 'sshProtocol1'
  | 'sshProtocol2'
  | 'sshNoBanner'
  | 'httpOnly'
  | 'httpsOpen'
  | 'httpsUnknown'
  | 'httpsRedirect'
  | 'httpRedirect'
  | 'httpNoPage'
  | 'httpNoResponse'
  | 'wifiOpen'
  | 'wifiWep'
  | 'wifiEnhancedOpen'
  | 'wifiPersonal'
  | 'wifiEnterprise'
  | 'wifiWithheld'
  | 'upnpMapping'
  | 'upnpNoMapping'
  | 'upnpNoDescription'
  | 'upnpNoResponse'
  | 'gatewayNoResponse'
  | 'gatewayWithheld';

/** What a check observed. Its sentence is rendered on read. */
export interface CheckEvidence {
  kind: EvidenceKind;
  /** The ports that `kind` describes. */
  ports?: number[];
  banner?: string;
}

export interface CheckResult {
  ruleId: RuleId;
  outcome: CheckOutcome;
  weight: number;
  evidence: CheckEvidence;
}

export interface ScoreSummary {
  /** From 0 to 100, or null when every check is inconclusive. */
  score: number | null;
  /** Includes the inconclusive checks. */
  checksRun: number;
  checksFailed: number;
  checksWarned: number;
  checksInconclusive: number;
}
