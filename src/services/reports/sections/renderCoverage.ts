import type { Html } from '@/domain/reports/html';
import { renderTable } from '@/domain/reports/renderTable';
import { CHECK_OUTCOMES } from '@/domain/security/outcomes';
import { DEVICE_RULES, NETWORK_RULES } from '@/domain/security/rules';
import { countOutcome } from '@/domain/security/summarizeChecks';
import { i18n } from '@/i18n';
import type { ReportData } from '@/types/reports';

/** The count of each outcome for each rule that the scan evaluated. */
export function renderCoverage({ checks }: ReportData): Html[] {
  const rows = [...NETWORK_RULES, ...DEVICE_RULES].flatMap(({ ruleId }) => {
    const ruleChecks = checks.filter((check) => check.ruleId === ruleId);
    if (ruleChecks.length === 0) return [];
    const counts = CHECK_OUTCOMES.map((outcome) => countOutcome(ruleChecks, outcome));
    const countCells = counts.map((count) => ({ text: count > 0 ? String(count) : '–' }));
    return [{ cells: [{ text: i18n.t(`security.rule.${ruleId}.name`) }, ...countCells] }];
  });
  const outcomeColumns = CHECK_OUTCOMES.map((outcome) => ({
    title: i18n.t(`security.outcome.${outcome}`),
    widthPercent: 15,
  }));
  return renderTable({
    title: i18n.t('reports.document.coverage'),
    columns: [
      { title: i18n.t('reports.document.column.check'), widthPercent: 40 },
      ...outcomeColumns,
    ],
    rows,
  });
}
