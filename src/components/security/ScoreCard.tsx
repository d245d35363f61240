import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { StatusChip } from '@/components/shared/StatusChip';
import { getScoreTone, isPartialScore } from '@/domain/security/scoreTone';
import { formatScoreHeadline } from '@/i18n/securityText';
import { CONTENT_GAP } from '@/theme/spacing';
import type { Scan } from '@/types/scan';

import { ScoreRing } from './ScoreRing';

interface ScoreCardProps {
  scan: Scan;
  details: string[];
  isLarge?: boolean;
  onPress?: () => void;
}

export function ScoreCard({ scan, details, isLarge, onPress }: ScoreCardProps) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} style={styles.card}>
      <ScoreRing score={scan.score} tone={getScoreTone(scan)} size={isLarge ? 82 : 66} />
      <View style={styles.text}>
        <AppText variant={isLarge ? 'title' : 'strong'} maxFontSizeMultiplier={1.6}>
          {formatScoreHeadline(scan)}
        </AppText>
        {compact(details).map((detail) => (
          <AppText key={detail} variant="caption" color="secondaryText" maxFontSizeMultiplier={1.6}>
            {detail}
          </AppText>
        ))}
        {isPartialScore(scan) && (
          <View style={styles.chip}>
            <StatusChip label={t('security.partial')} tone="neutral" />
          </View>
        )}
      </View>
      {onPress && <Icon name="chevron-right" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: CONTENT_GAP },
  text: { flex: 1, gap: 1 },
  chip: { flexDirection: 'row', marginTop: 3 },
});
