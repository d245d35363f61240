import { getWorstOutcome } from '@/domain/security/outcomes';
import type { Scan } from '@/types/scan';
import type { CheckEvidence, CheckResult, ScoreSummary } from '@/types/security';
import type { CheckEntry } from '@/types/securityViews';

import { formatDeviceName } from './deviceText';
import { i18n } from './index';
import { joinDetails } from './joinDetails';

/** "80, 5000 and 8080". */
function formatPortList(ports: number[]): string {
  if (ports.length < 2) return ports.join('');
  return i18n.t('security.portList', { first: ports.slice(0, -1).join(', '), last: ports.at(-1) });
}

export function describeEvidence({ kind, ports = [], banner }: CheckEvidence): string {
  const values = { count: ports.length, ports: formatPortList(ports), banner };
  return i18n.t(`security.evidence.${kind}`, values);
}

export function formatAdvice({ ruleId, outcome }: Pick<CheckResult, 'ruleId' | 'outcome'>): string {
  if (outcome === 'pass') return i18n.t('security.advice.pass');
  if (outcome !== 'inconclusive') return i18n.t(`security.rule.${ruleId}.advice`);
  const isNetworkRule = ruleId === 'wifiEncryption' || ruleId === 'upnpPortMapping';
  return i18n.t(`security.advice.${isNetworkRule ? ruleId : 'inconclusive'}`);
}

export function formatCheckSubject({ host }: CheckEntry): string {
  return host ? formatDeviceName(host.device) : i18n.t('security.network');
}

export function formatScoreHeadline(summary: ScoreSummary): string {
  const outcome = getWorstOutcome(summary);
  const count = outcome === 'fail' ? summary.checksFailed : summary.checksWarned;
  return i18n.t(`security.headline.${outcome}`, { count });
}

/** The counts that follow the headline: "2 warnings · 3 inconclusive". */
export function formatScoreCounts(summary: ScoreSummary): string {
  const { checksRun, checksFailed, checksWarned, checksInconclusive } = summary;
  const passCount = checksRun - checksFailed - checksWarned - checksInconclusive;
  return joinDetails(
    checksFailed > 0 && checksWarned > 0
      ? i18n.t('security.count.warn', { count: checksWarned })
      : passCount > 0 && i18n.t('security.count.pass', { count: passCount }),
    checksInconclusive > 0 && i18n.t('security.count.inconclusive', { count: checksInconclusive }),
  );
}

/** States which checks the score counts, and whether the scan finished. */
export function describeCoverage({ checksRun, checksInconclusive, status }: Scan): string {
  const conclusiveCount = checksRun - checksInconclusive;
  const coverage = i18n.t('security.coverage', { conclusiveCount, checksRun });
  if (status === 'completed') return coverage;
  const detailKey = status === 'running' ? 'security.runningDetail' : 'security.partialDetail';
  return `${coverage} ${i18n.t(detailKey)}`;
}
