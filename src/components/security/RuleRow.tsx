import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/shared/Icon';
import { Row } from '@/components/shared/Row';
import { OUTCOME_TONES } from '@/domain/security/scoreTone';
import { joinDetails } from '@/i18n/joinDetails';
import { formatAdvice } from '@/i18n/securityText';
import type { CheckGroup } from '@/types/securityViews';

interface RuleRowProps {
  group: CheckGroup;
  isExpanded: boolean;
  onPress: () => void;
}

export function RuleRow({ group, isExpanded, onPress }: RuleRowProps) {
  const { t } = useTranslation();
  const { ruleId, outcome, checks } = group;
  const count = uniq(checks.flatMap(({ host }) => host?.device.id ?? [])).length;
  const subject = count > 0 ? t('device.count', { count }) : t('security.network');

  return (
    <Row
      icon={outcome === 'pass' ? 'check' : 'help'}
      iconTone={OUTCOME_TONES[outcome]}
      title={t(`security.rule.${ruleId}.name`)}
      details={[
        joinDetails(t(`security.outcome.${outcome}`), subject),
        isExpanded && formatAdvice(group),
      ]}
      trailing={
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'security.collapse' : 'security.expand')}
        />
      }
      onPress={onPress}
    />
  );
}
