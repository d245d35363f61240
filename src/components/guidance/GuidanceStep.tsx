import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { CONTENT_GAP } from '@/theme/spacing';
import { useColors } from '@/theme/ThemeProvider';

interface GuidanceStepProps {
  stepNumber: number;
  title: string;
  detail: string;
  children?: ReactNode;
}

export function GuidanceStep({ stepNumber, title, detail, children }: GuidanceStepProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Card>
      <View style={styles.header}>
        <View style={[styles.number, { backgroundColor: colors.primaryContainer }]}>
          <AppText
            variant="heading"
            color="primary"
            maxFontSizeMultiplier={1.3}
            aria-label={t('guidance.stepLabel', { step: stepNumber })}
          >
            {stepNumber}
          </AppText>
        </View>
        <AppText variant="strong" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="secondaryText">{detail}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: CONTENT_GAP },
  number: {
    width: 32,
    height: 32,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { flex: 1 },
});
