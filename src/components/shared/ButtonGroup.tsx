import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/spacing';

import { Button, type ButtonProps } from './Button';

/** Places buttons side by side, and stacks them when their labels do not fit. */
export function ButtonGroup({ buttons }: { buttons: ButtonProps[] }) {
  return (
    <View style={styles.group}>
      {buttons.map((button) => (
        <Button key={button.label} {...button} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
