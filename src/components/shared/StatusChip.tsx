import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/spacing';
import { useColors } from '@/theme/ThemeProvider';

import { AppText } from './AppText';

export interface StatusChipProps {
  label: string;
  tone: Tone;
}

export function StatusChip({ label, tone }: StatusChipProps) {
  const colors = useColors();
  return (
    <View style={[styles.chip, { backgroundColor: colors[`${tone}Container`] }]}>
      <AppText variant="badge" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    borderRadius: radius.control,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
  },
});
