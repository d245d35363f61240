import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useStartTest } from '@/hooks/useStartTest';
import { describeOrigin } from '@/i18n/toolText';
import { useListRecentToolResultsQuery } from '@/store/api/toolsApi';
import { CARD_PADDING, spacing } from '@/theme/spacing';

import { SpeedMeasurements } from './SpeedMeasurements';

/** The latest speed result, and the button that starts another test. */
export function SpeedCard({ isOffline }: { isOffline: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const startTest = useStartTest('speed');
  const result = useListRecentToolResultsQuery('speed').data?.[0];

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="strong" role="heading" style={styles.fill}>
          {t('tools.speed.title')}
        </AppText>
        <Button
          variant="text"
          label={t('tools.test.run')}
          isDisabled={isOffline}
          onPress={startTest}
          style={styles.button}
        />
      </View>
      <TouchableRipple role="button" onPress={() => navigation.navigate('SpeedTest')}>
        <View style={styles.content}>
          {result?.kind === 'speed' && (
            <SpeedMeasurements speed={result.payload} chartHeight={112} />
          )}
          <View style={styles.caption}>
            <AppText variant="caption" color="secondaryText" style={styles.fill}>
              {result ? describeOrigin(result, now) : t('tools.speed.introduction')}
            </AppText>
            <Icon name="chevron-right" />
          </View>
        </View>
      </TouchableRipple>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: CARD_PADDING,
    paddingRight: 2,
  },
  button: { maxWidth: '50%' },
  content: { gap: spacing.sm, paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
