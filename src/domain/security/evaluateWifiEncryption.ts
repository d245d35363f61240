import type { WifiSecurity } from '@/types/wifi';

import type { Verdict } from './verdict';

const VERDICT_BY_SECURITY: Record<WifiSecurity, Verdict> = {
  open: { outcome: 'fail', evidence: { kind: 'wifiOpen' } },
  wep: { outcome: 'fail', evidence: { kind: 'wifiWep' } },
  enhancedOpen: { outcome: 'pass', evidence: { kind: 'wifiEnhancedOpen' } },
  personal: { outcome: 'pass', evidence: { kind: 'wifiPersonal' } },
  enterprise: { outcome: 'pass', evidence: { kind: 'wifiEnterprise' } },
};

export function evaluateWifiEncryption(security: WifiSecurity | null): Verdict {
  if (security === null) return { outcome: 'inconclusive', evidence: { kind: 'wifiWithheld' } };
  return VERDICT_BY_SECURITY[security];
}
