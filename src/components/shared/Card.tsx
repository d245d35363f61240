import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { CARD_PADDING, radius, spacing } from '@/theme/spacing';
import { useColors } from '@/theme/ThemeProvider';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** Applies to the padded content. */
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: CardProps) {
  const colors = useColors();
  const frameStyle = [
    styles.frame,
    { backgroundColor: colors.surface, borderColor: colors.border },
  ];
  const content = <View style={[styles.content, style]}>{children}</View>;

  if (!onPress) return <View style={frameStyle}>{content}</View>;
  return (
    <TouchableRipple borderless role="button" onPress={() => onPress()} style={frameStyle}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  content: { padding: CARD_PADDING, gap: spacing.sm },
});
