import { Pressable, StyleSheet, Text } from 'react-native';

import { darkColors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

interface PanelButtonProps {
  label: string;
  isActive?: boolean;
  onPress: () => void;
}

export function PanelButton({ label, isActive, onPress }: PanelButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      style={({ pressed }) => [styles.button, isActive && styles.active, pressed && styles.pressed]}
    >
      <Text style={[styles.label, isActive && styles.activeLabel]}>
        {isActive ? `✓ ${label}` : label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: spacing.sm,
    padding: spacing.sm,
    backgroundColor: darkColors.neutralContainer,
  },
  active: { backgroundColor: darkColors.primaryContainer },
  pressed: { opacity: 0.6 },
  label: { color: darkColors.text, fontSize: 13 },
  activeLabel: { color: darkColors.primary },
});
