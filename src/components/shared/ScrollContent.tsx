import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';

import { CONTENT_GAP, spacing } from '@/theme/spacing';

interface ScrollContentProps extends Pick<ScrollViewProps, 'onScroll' | 'onLayout'> {
  ref?: Ref<ScrollView>;
  /** A full-width `Hero` that scrolls with the content. */
  hero?: ReactNode;
  children: ReactNode;
}

export function ScrollContent({ hero, children, ...scrollProps }: ScrollContentProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      scrollEventThrottle={32}
      contentContainerStyle={styles.container}
    >
      {hero}
      <View style={styles.content}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: CONTENT_GAP, padding: spacing.md, paddingBottom: spacing.lg },
});
