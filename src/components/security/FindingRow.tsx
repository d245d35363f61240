import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { StatusChip } from '@/components/shared/StatusChip';
import { OUTCOME_TONES } from '@/domain/security/scoreTone';
import { describeEvidence, formatAdvice } from '@/i18n/securityText';
import { CARD_PADDING, spacing } from '@/theme/spacing';
import type { CheckResult } from '@/types/security';

/** With less width for the title, the chip wraps under it. */
const MIN_TITLE_WIDTH = 140;

interface FindingRowProps {
  check: CheckResult;
  /** Names the device or network that the finding is about. */
  subject?: string;
  onPress?: () => void;
}

export function FindingRow({ check, subject, onPress }: FindingRowProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { ruleId, outcome, evidence } = check;

  const content = (
    <View style={styles.content}>
      <View style={styles.header}>
        <AppText
          variant="strong"
          style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
        >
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
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  subject: { flexDirection: 'row', alignItems: 'center' },
  subjectText: { flexShrink: 1 },
});
