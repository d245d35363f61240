import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Row } from '@/components/shared/Row';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useStartTest } from '@/hooks/useStartTest';
import { describeOrigin } from '@/i18n/toolText';
import { useListRecentToolResultsQuery } from '@/store/api/toolsApi';
import { CARD_PADDING, spacing } from '@/theme/spacing';

import { SpeedMeasurements } from './SpeedMeasurements';
import { TOOL_ICONS } from './toolIcons';

/** The latest speed result, and the button that starts another test. */
export function SpeedCard({ isOffline }: { isOffline: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const startTest = useStartTest('speed');
  const result = useListRecentToolResultsQuery('speed').data?.[0];
  const startButton = { label: t('tools.test.run'), isDisabled: isOffline, onPress: startTest };

  if (result?.kind !== 'speed') {
    return (
      <Card style={styles.card}>
        <Row
          icon={TOOL_ICONS.speed}
          iconTone={isOffline ? 'neutral' : 'primary'}
          title={t('tools.speed.title')}
          details={[t('tools.speed.introduction')]}
        />
        <View style={styles.content}>
          <Button {...startButton} />
        </View>
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="strong" role="heading" style={styles.title}>
          {t('tools.speed.title')}
        </AppText>
        <Button {...startButton} variant="text" style={styles.button} />
      </View>
      <TouchableRipple role="button" onPress={() => navigation.navigate('SpeedTest')}>
        <View style={styles.content}>
          <SpeedMeasurements speed={result.payload} chartHeight={112} />
          <View style={styles.caption}>
            <AppText variant="caption" color="secondaryText" style={styles.fill}>
              {describeOrigin(result, now)}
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
  title: { flex: 1, paddingVertical: spacing.sm },
  button: { maxWidth: '50%' },
  content: { gap: spacing.sm, paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
