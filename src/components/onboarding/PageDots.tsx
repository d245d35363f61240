import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/spacing';
import { useColors } from '@/theme/ThemeProvider';

export function PageDots({ pageIndex, pageCount }: { pageIndex: number; pageCount: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  const currentStyle = { width: 24, backgroundColor: colors.primary };
  const otherStyle = { width: 8, backgroundColor: colors.border };

  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.step', { step: pageIndex + 1, total: pageCount })}
      style={styles.dots}
    >
      {range(pageCount).map((index) => (
        <View key={index} style={[styles.dot, index === pageIndex ? currentStyle : otherStyle]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  dot: { height: 8, borderRadius: 4 },
});
