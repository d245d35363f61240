import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { CHANNELS_POLL_INTERVAL_MS } from '@/config/tools';
import { getDefaultBand } from '@/domain/tools/accessPoints';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFocusedPolling } from '@/hooks/useFocusedPolling';
import { joinDetails } from '@/i18n/joinDetails';
import { formatBand } from '@/i18n/quantityText';
import { formatChannelAdvice } from '@/i18n/toolText';
import { useSurveyChannelsQuery } from '@/store/api/toolsApi';
import { spacing } from '@/theme/spacing';

import { ChannelChart } from './ChannelChart';
import { TOOL_ICONS } from './toolIcons';

export function ChannelsCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: outcome } = useSurveyChannelsQuery(
    undefined,
    useFocusedPolling(CHANNELS_POLL_INTERVAL_MS),
  );
  const openChannels = () => navigation.navigate('Channels');

  if (outcome?.kind !== 'available') {
    return (
      <RowGroup>
        <Row
          icon={TOOL_ICONS.channels}
          iconTone="neutral"
          title={t('tools.names.channels')}
          details={[outcome && t(`tools.channels.${outcome.kind}.title`)]}
          onPress={openChannels}
        />
      </RowGroup>
    );
  }

  const band = getDefaultBand(outcome.survey);
  return (
    <Card onPress={openChannels}>
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText variant="strong">
            {joinDetails(t('tools.names.channels'), formatBand(band))}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {formatChannelAdvice(outcome.survey, band)}
          </AppText>
        </View>
        <Icon name="chevron-right" />
      </View>
      <ChannelChart survey={outcome.survey} band={band} height={130} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: 1 },
});
