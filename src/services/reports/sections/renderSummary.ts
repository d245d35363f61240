import { type Html, html } from '@/domain/reports/html';
import { getScoreTone, isPartialScore } from '@/domain/security/scoreTone';
import { i18n } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { describeNetwork, formatNetworkName } from '@/i18n/networkText';
import { formatTimestamp } from '@/i18n/reportText';
import { describeCoverage, formatScoreCounts, formatScoreHeadline } from '@/i18n/securityText';
import type { ReportData } from '@/types/reports';
import type { Scan } from '@/types/scan';

function renderFact(key: 'scanned' | 'status' | 'network' | 'range', value: string): Html {
  return html`<div>
    <dt>${i18n.t(`reports.document.facts.${key}`)}</dt>
    <dd>${value}</dd>
  </div>`;
}

function describeStatus({ status, trigger, failureReason }: Scan): string {
  return joinDetails(
    i18n.t(`scan.status.${status}`),
    i18n.t(`scan.trigger.${trigger}`),
    failureReason && i18n.t(`scan.failure.${failureReason}.title`),
  );
}

function renderScore(scan: Scan): Html {
  const partialLabel = isPartialScore(scan) && i18n.t('security.partial');
  const scale = scan.score !== null && i18n.t('reports.document.scoreScale');
  return html`<div class="score ${getScoreTone(scan)}">
    <div class="score-value"><b>${scan.score ?? '–'}</b>${scale}</div>
    <div>
      <b class="score-headline">${joinDetails(formatScoreHeadline(scan), partialLabel)}</b>
      <p>${formatScoreCounts(scan)}</p>
      <p>${describeCoverage(scan)}</p>
    </div>
  </div>`;
}

export function renderSummary({ scan, network }: ReportData): Html {
  const { hostsProbed, hostsTotal } = scan;
  const brand = joinDetails(i18n.t('common.appName'), i18n.t('reports.document.title'));
  const facts = [
    renderFact('scanned', formatTimestamp(scan.startedAt)),
    renderFact('status', describeStatus(scan)),
    renderFact('network', describeNetwork(scan)),
    renderFact('range', i18n.t('scan.progress.addresses', { hostsProbed, hostsTotal })),
  ];
  return html`<header>
      <p class="brand">${brand}</p>
      <h1><bdi>${formatNetworkName(network)}</bdi></h1>
    </header>
    <dl>${facts}</dl>
    ${renderScore(scan)}`;
}
