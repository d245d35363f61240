import { html } from '@/domain/reports/html';
import { REPORT_STYLE } from '@/domain/reports/reportStyle';
import { i18n } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { formatNetworkName } from '@/i18n/networkText';
import type { ReportData } from '@/types/reports';

import { renderChanges } from './sections/renderChanges';
import { renderCoverage } from './sections/renderCoverage';
import { renderDevices } from './sections/renderDevices';
import { renderFindings } from './sections/renderFindings';
import { renderLimits } from './sections/renderLimits';
import { renderSummary } from './sections/renderSummary';

const SECTION_RENDERERS = [
  renderSummary,
  renderCoverage,
  renderFindings,
  renderChanges,
  renderDevices,
  renderLimits,
];

/** Returns the source of the PDF: one document with no script and no remote asset. */
export function buildHtmlReport(data: ReportData): string {
  const title = joinDetails(i18n.t('reports.document.title'), formatNetworkName(data.network));
  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${REPORT_STYLE}
      </head>
      <body>
        ${SECTION_RENDERERS.map((renderSection) => renderSection(data))}
      </body>
    </html>`.markup;
}
