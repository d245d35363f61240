import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { CONTENT_GAP, spacing } from '@/theme/spacing';

export interface TestProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

/** Replaces the start button. Cancel is at the edge, so that a double tap on start misses it. */
export function TestProgress({
  label,
  fraction,
  onCancel,
}: TestProgressProps & { onCancel: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <AppText variant="strong" aria-hidden maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
        <ProgressBar label={label} fraction={fraction} />
      </View>
      <Button variant="outlined" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: CONTENT_GAP },
  progress: { flex: 1, gap: spacing.sm },
});
