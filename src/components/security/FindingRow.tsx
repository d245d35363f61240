import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { StatusChip } from '@/components/shared/StatusChip';
import { OUTCOME_TONES } from '@/domain/security/scoreTone';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { describeEvidence, formatAdvice } from '@/i18n/securityText';
import { CARD_PADDING, spacing } from '@/theme/spacing';
import type { CheckResult } from '@/types/security';

interface FindingRowProps {
  check: CheckResult;
  /** Names the device or network that the finding is about. */
  subject?: string;
  onPress?: () => void;
}

export function FindingRow({ check, subject, onPress }: FindingRowProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { ruleId, outcome, evidence } = check;

  const content = (
    <View style={styles.content}>
      <View style={isCompact ? styles.stackedHeader : styles.header}>
        <AppText variant="strong" style={!isCompact && styles.title}>
          {t(`security.rule.${ruleId}.finding`)}
        </AppText>
        <StatusChip label={t(`security.outcome.${outcome}`)} tone={OUTCOME_TONES[outcome]} />
      </View>
      {subject !== undefined && (
        <View style={styles.subject}>
          <AppText variant="label" color={onPress ? 'primary' : 'text'} style={styles.subjectText}>
            {subject}
          </AppText>
          {onPress && <Icon name="chevron-right" size={18} color="primary" />}
        </View>
      )}
      <AppText variant="caption" color="secondaryText">
        {describeEvidence(evidence)}
      </AppText>
      <AppText>{formatAdvice(check)}</AppText>
    </View>
  );

  if (!onPress) return <View accessible>{content}</View>;
  return (
    <TouchableRipple role="button" onPress={() => onPress()}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  content: { padding: CARD_PADDING, gap: 6 },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  stackedHeader: { flexDirection: 'column-reverse', alignItems: 'flex-start', gap: 6 },
  title: { flex: 1 },
  subject: { flexDirection: 'row', alignItems: 'center' },
  subjectText: { flexShrink: 1 },
});
