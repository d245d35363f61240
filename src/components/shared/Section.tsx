import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_GAP } from '@/theme/spacing';

import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

export function Section({ children, ...header }: SectionHeaderProps & { children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionHeader {...header} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The header's touch height already separates it from the previous card.
  section: { marginTop: -CONTENT_GAP / 2 },
  content: { gap: CONTENT_GAP },
});
