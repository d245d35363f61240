import { SCAN_PORTS } from '@/config/scan';
import { type Html, html } from '@/domain/reports/html';
import { i18n } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { formatTimestamp } from '@/i18n/reportText';
import type { ReportData } from '@/types/reports';
import type { ScanHint } from '@/types/scan';

function describeHint(hint: ScanHint): string {
  return `${i18n.t(`scan.hint.${hint}.title`)}. ${i18n.t(`scan.hint.${hint}.message`)}`;
}

export function renderLimits({ scan, createdAt }: ReportData): Html {
  const limits = [
    ...scan.hints.map(describeHint),
    i18n.t('scan.result.footnote'),
    i18n.t('reports.document.limits.ports', { ports: SCAN_PORTS.join(', ') }),
    i18n.t('reports.document.limits.method'),
    i18n.t('reports.document.limits.records'),
  ];
  const footer = joinDetails(
    i18n.t('reports.document.created', { time: formatTimestamp(createdAt) }),
    i18n.t('security.rulesVersion', { version: scan.rulesVersion }),
  );
  return html`<section>
    <h2>${i18n.t('reports.document.limits.title')}</h2>
    <ul>
      ${limits.map((limit) => html`<li>${limit}</li>`)}
    </ul>
    <footer>${footer}</footer>
  </section>`;
}
