import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_GAP, spacing } from '@/theme/spacing';
import { useColors } from '@/theme/ThemeProvider';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

const OVERSCROLL_HEIGHT = 1000;
const MAX_HEADLINE_LENGTH = 24;

interface HeroProps {
  icon: IconName;
  title: string;
  subtitle: string;
  children?: ReactNode;
}

/** Continues the header band with a large icon and title. */
export function Hero({ icon, title, subtitle, children }: HeroProps) {
  const background = { backgroundColor: useColors().header };
  const titleVariant = title.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline';
  return (
    <View style={[styles.hero, background]}>
      <View style={[styles.overscrollFill, background]} />
      <View style={styles.summary}>
        <IconTile icon={icon} tone="header" size={60} />
        <View style={styles.text}>
          <AppText
            variant={titleVariant}
            color="onHeader"
            role="heading"
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </AppText>
          <AppText color="onHeader">{subtitle}</AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: 20 },
  // Keeps the band continuous while iOS bounces the content downward.
  overscrollFill: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -OVERSCROLL_HEIGHT,
    height: OVERSCROLL_HEIGHT,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: CONTENT_GAP },
  text: { flex: 1 },
});
