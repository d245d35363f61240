import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { spacing } from '@/theme/spacing';

const BENEFITS = ['scans', 'tools', 'reports'] as const;

export function PlanBenefits() {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.item}>
          <Icon name="check-circle" size={20} color="primary" />
          <AppText style={styles.text}>{t(`plan.benefits.${benefit}`)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
