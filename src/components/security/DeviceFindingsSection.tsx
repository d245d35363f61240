import { useTranslation } from 'react-i18next';

import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { Section } from '@/components/shared/Section';
import { getWorstOutcome, isFinding } from '@/domain/security/outcomes';
import { OUTCOME_TONES } from '@/domain/security/scoreTone';
import { summarizeChecks } from '@/domain/security/summarizeChecks';
import { formatScoreCounts, formatScoreHeadline } from '@/i18n/securityText';
import type { CheckResult } from '@/types/security';

import { FindingRow } from './FindingRow';

export function DeviceFindingsSection({ checks }: { checks: CheckResult[] }) {
  const { t } = useTranslation();
  const findings = checks.filter(isFinding);
  const summary = summarizeChecks(checks);
  const outcome = getWorstOutcome(summary);

  return (
    <Section title={t('security.title')}>
      <RowGroup>
        {findings.map((check) => (
          <FindingRow key={check.ruleId} check={check} />
        ))}
        {findings.length === 0 && (
          <Row
            icon={outcome === 'pass' ? 'check' : 'help'}
            iconTone={OUTCOME_TONES[outcome]}
            title={formatScoreHeadline(summary)}
            details={[formatScoreCounts(summary), t('security.scope')]}
          />
        )}
      </RowGroup>
    </Section>
  );
}
