import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { CARD_PADDING } from '@/theme/spacing';

export function RowDivider() {
  return <Divider bold style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: CARD_PADDING },
});
