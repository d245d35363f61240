import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { darkColors } from '@/theme/colors';

import { DevPanel, type DevPanelProps } from './DevPanel';

const PHONE_WIDTH = 390;
const PANEL_WIDTH = 360;

/** Shows the panel beside the app in a wide window, and behind an edge handle in a narrow one. */
export function DevLayout({ children, ...panel }: DevPanelProps & { children: ReactNode }) {
  const isWide = useWindowDimensions().width >= PHONE_WIDTH + PANEL_WIDTH;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={styles.layout}>
      <View style={isWide ? styles.framedApp : styles.fullApp}>{children}</View>
      {(isWide || isOpen) && (
        <View style={isWide ? styles.sidePanel : StyleSheet.absoluteFill}>
          <DevPanel {...panel} />
        </View>
      )}
      {!isWide && (
        <Pressable
          role="button"
          aria-label="Dev panel"
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.handle}
        >
          <View style={styles.grip} />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 1,
    backgroundColor: darkColors.neutralContainer,
  },
  fullApp: { flex: 1 },
  framedApp: { width: PHONE_WIDTH },
  sidePanel: { width: PANEL_WIDTH },
  handle: {
    position: 'absolute',
    right: 0,
    top: '45%',
    width: 16,
    height: 64,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  grip: { width: 3, height: 40, borderRadius: 2, backgroundColor: darkColors.secondaryText },
});
