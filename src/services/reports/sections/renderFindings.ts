import { memoize } from 'es-toolkit';

import { type Html, html } from '@/domain/reports/html';
import { renderTable } from '@/domain/reports/renderTable';
import { groupChecksByRule } from '@/domain/security/groupChecksByRule';
import { isFinding } from '@/domain/security/outcomes';
import { OUTCOME_TONES } from '@/domain/security/scoreTone';
import { i18n } from '@/i18n';
import { describeEvidence, formatAdvice, formatCheckSubject } from '@/i18n/securityText';
import type { ReportData } from '@/types/reports';
import type { CheckGroup } from '@/types/securityViews';

import { renderEmptySection } from './renderEmptySection';

function renderRuleHeading(group: CheckGroup): Html {
  const { ruleId, outcome } = group;
  const label = i18n.t(`security.outcome.${outcome}`);
  const chip = html`<span class="chip ${OUTCOME_TONES[outcome]}">${label}</span>`;
  return html`<h3>${i18n.t(`security.rule.${ruleId}.finding`)} ${chip}</h3>
    <p>${formatAdvice(group)}</p>`;
}

export function renderFindings({ checks }: ReportData): Html[] {
  const title = i18n.t('reports.document.findings');
  const groups = groupChecksByRule(checks.filter(isFinding));
  if (groups.length === 0) {
    return [renderEmptySection(title, i18n.t('security.empty.findings.message'))];
  }

  // Most findings of a rule share one sentence.
  const getSentence = memoize(describeEvidence, { getCacheKey: JSON.stringify });
  const columns = [
    { title: i18n.t('reports.document.column.subject'), widthPercent: 28 },
    { title: i18n.t('reports.document.column.evidence'), widthPercent: 72 },
  ];
  return groups.flatMap((group, index) =>
    renderTable({
      title: i18n.t(`security.rule.${group.ruleId}.finding`),
      heading: html`${index === 0 && html`<h2>${title}</h2>`}${renderRuleHeading(group)}`,
      columns,
      rows: group.checks.map((check) => ({
        cells: [
          { text: formatCheckSubject(check), detail: check.host?.ip },
          { text: getSentence(check.evidence) },
        ],
      })),
    }),
  );
}
