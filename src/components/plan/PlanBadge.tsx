import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/shared/AppText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEntitlement } from '@/hooks/useEntitlement';
import { describeEntitlement } from '@/i18n/planText';
import { CONTENT_GAP, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/spacing';
import { useColors } from '@/theme/ThemeProvider';

export function PlanBadge() {
  const navigation = useAppNavigation();
  const colors = useColors();
  const { data: entitlement } = useEntitlement();

  if (!entitlement) return null;
  return (
    <TouchableRipple
      borderless
      role="button"
      onPress={() => navigation.navigate('Plan')}
      style={styles.target}
    >
      <View style={[styles.badge, { backgroundColor: colors.headerTile }]}>
        <AppText variant="badge" color="onHeader" maxFontSizeMultiplier={1.3}>
          {describeEntitlement(entitlement, 'badge')}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: radius.pill,
    paddingHorizontal: CONTENT_GAP,
  },
  badge: { borderRadius: radius.pill, paddingHorizontal: 10, paddingVertical: spacing.xs },
});
