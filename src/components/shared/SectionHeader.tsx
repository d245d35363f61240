import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/spacing';

import { AppText } from './AppText';

export interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <TouchableRipple
          borderless
          role="button"
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <AppText variant="strong" color="primary" maxFontSizeMultiplier={1.5}>
            {action.label}
          </AppText>
        </TouchableRipple>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flex: 1, paddingVertical: spacing.xs },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '52%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
