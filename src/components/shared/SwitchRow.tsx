import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'details' | 'icon' | 'iconTone'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** The whole row is the control, so the switch itself takes neither touches nor focus. */
export function SwitchRow({ onChange, ...row }: SwitchRowProps) {
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch value={row.isChecked} />
    </View>
  );
  return (
    <Row {...row} role="switch" trailing={indicator} onPress={() => onChange(!row.isChecked)} />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
