import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { darkColors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

import type { PanelAction, PanelSection } from './types';

export interface DevPanelProps {
  sections: PanelSection[];
  onActionFinished?: () => void;
}

export function DevPanel({ sections, onActionFinished }: DevPanelProps) {
  const [status, setStatus] = useState('These controls change the stand-ins.');

  async function runAction(action: PanelAction) {
    setStatus('Working…');
    try {
      setStatus(await action.run());
    } catch (error) {
      setStatus(String(error));
    }
    onActionFinished?.();
  }

  return (
    <View style={styles.panel}>
      <Text role="status" style={styles.status}>
        {status}
      </Text>
      <ScrollView contentContainerStyle={styles.content}>
        {sections.map(({ title, actions }) => (
          <View key={title} style={styles.section}>
            <Text style={styles.title}>{title}</Text>
            {actions.map((action) => (
              <Pressable
                key={action.label}
                role="button"
                onPress={() => runAction(action)}
                style={({ pressed }) => [styles.button, pressed && styles.pressed]}
              >
                <Text style={styles.label}>{action.label}</Text>
              </Pressable>
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, paddingTop: spacing.xxl, backgroundColor: darkColors.surface },
  status: { minHeight: 56, paddingHorizontal: spacing.md, color: darkColors.primary },
  content: { gap: spacing.lg, paddingHorizontal: spacing.md, paddingBottom: spacing.xxl },
  section: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  title: { width: '100%', color: darkColors.secondaryText, fontWeight: 'bold' },
  button: {
    borderRadius: spacing.sm,
    padding: spacing.sm,
    backgroundColor: darkColors.neutralContainer,
  },
  pressed: { opacity: 0.6 },
  label: { color: darkColors.text, fontSize: 13 },
});
