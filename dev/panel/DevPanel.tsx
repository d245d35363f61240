import { useState } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';

import { darkColors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

import { PanelButton } from './PanelButton';
import type { PanelAction, PanelSection } from './types';

export interface DevPanelProps {
  sections: PanelSection[];
  onActionFinished?: () => void;
}

export function DevPanel({ sections, onActionFinished }: DevPanelProps) {
  const [status, setStatus] = useState(
    'Simulates what happens around the app. ✓ marks what is on or allowed.',
  );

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
      <Text style={styles.heading}>Dev panel</Text>
      <Text role="status" style={styles.status}>
        {status}
      </Text>
      <ScrollView contentContainerStyle={styles.content}>
        {sections.map(({ title, description, actions }) => (
          <View key={title} style={styles.section}>
            <Text style={styles.title}>{title}</Text>
            {description && <Text style={styles.description}>{description}</Text>}
            {actions.map((action) => (
              <PanelButton
                key={action.label}
                label={action.label}
                isActive={action.isActive?.()}
                onPress={() => runAction(action)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, paddingTop: spacing.xxl, backgroundColor: darkColors.surface },
  heading: {
    paddingHorizontal: spacing.md,
    color: darkColors.text,
    fontSize: 18,
    fontWeight: 'bold',
  },
  status: { minHeight: 56, paddingHorizontal: spacing.md, color: darkColors.primary },
  content: { gap: spacing.lg, paddingHorizontal: spacing.md, paddingBottom: spacing.xxl },
  section: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  title: { width: '100%', color: darkColors.text, fontWeight: 'bold' },
  description: { width: '100%', color: darkColors.secondaryText, fontSize: 13 },
});
