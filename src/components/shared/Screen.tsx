import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_GAP, spacing } from '@/theme/spacing';
import { useColors } from '@/theme/ThemeProvider';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** Buttons that stay visible under the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ footer, children, ...header }: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <View style={[styles.fill, { paddingBottom: hasTabBar ? 0 : insets.bottom }]}>
      {/* Android draws edge to edge, so the keyboard does not resize the window there either. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScreenHeader {...header} />
        <View style={styles.fill}>{children}</View>
        {footer && <View style={[styles.footer, { borderColor: colors.border }]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: spacing.sm,
    borderTopWidth: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: CONTENT_GAP,
  },
});
