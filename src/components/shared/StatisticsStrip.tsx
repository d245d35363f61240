import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { CARD_PADDING, spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { Card } from './Card';

interface Statistic {
  value: number;
  label: string;
  onPress: () => void;
}

export function StatisticsStrip({ statistics }: { statistics: Statistic[] }) {
  return (
    <Card style={styles.strip}>
      {statistics.map(({ value, label, onPress }) => (
        <TouchableRipple
          key={label}
          role="button"
          onPress={() => onPress()}
          style={styles.statistic}
        >
          <View>
            <AppText variant="headline" color="primary" isCentered>
              {value.toLocaleString()}
            </AppText>
            <AppText variant="caption" color="secondaryText" isCentered maxFontSizeMultiplier={1.5}>
              {label}
            </AppText>
          </View>
        </TouchableRipple>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', padding: 0, gap: 0 },
  statistic: { flex: 1, paddingHorizontal: spacing.xs, paddingVertical: CARD_PADDING },
});
