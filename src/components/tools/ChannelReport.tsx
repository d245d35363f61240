import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { Footnote } from '@/components/shared/Footnote';
import { GroupedList } from '@/components/shared/GroupedList';
import { Row } from '@/components/shared/Row';
import { filterByBand, getDefaultBand } from '@/domain/tools/accessPoints';
import { classifySignal } from '@/domain/tools/signalQuality';
import { joinDetails } from '@/i18n/joinDetails';
import { formatBand, formatQuantity } from '@/i18n/quantityText';
import { formatChannelAdvice } from '@/i18n/toolText';
import { type AccessPoint, type ChannelSurvey, WIFI_BANDS } from '@/types/toolResult';

import { ChannelChart } from './ChannelChart';
import { SIGNAL_ICONS } from './toolIcons';

function AccessPointRow({ accessPoint }: { accessPoint: AccessPoint }) {
  const { t } = useTranslation();
  const { ssid, rssiDbm, channel, channelWidthMhz, relation } = accessPoint;
  return (
    <Row
      icon={SIGNAL_ICONS[classifySignal(rssiDbm)]}
      iconTone={relation === 'other' ? 'neutral' : 'primary'}
      title={ssid ?? t('tools.channels.hidden')}
      details={[
        joinDetails(
          t('tools.channels.channel', { number: channel.number }),
          t('tools.channels.width', { value: channelWidthMhz }),
        ),
        joinDetails(
          formatQuantity(rssiDbm, 'dbm'),
          t(`tools.wifi.quality.${classifySignal(rssiDbm)}`),
        ),
      ]}
      chips={
        relation === 'other'
          ? []
          : [{ label: t(`tools.channels.relation.${relation}`), tone: 'primary' }]
      }
    />
  );
}

interface ChannelReportProps {
  survey: ChannelSurvey;
  /** States when the networks were seen. */
  ageText: string;
  header?: ReactNode;
}

export function ChannelReport({ survey, ageText, header }: ChannelReportProps) {
  const { t } = useTranslation();
  const [band, setBand] = useState(() => getDefaultBand(survey));
  const accessPoints = filterByBand(survey, band);

  return (
    <GroupedList
      groups={[
        {
          key: band,
          title: t('tools.channels.count', { count: accessPoints.length }),
          data: accessPoints,
        },
      ]}
      getKey={({ bssid }) => bssid}
      renderRow={(accessPoint) => <AccessPointRow accessPoint={accessPoint} />}
      header={
        <>
          {header}
          <ChoiceChips
            label={t('tools.channels.band')}
            options={WIFI_BANDS.map((value) => ({ value, label: formatBand(value) }))}
            value={band}
            onChange={setBand}
          />
          <Card>
            <AppText variant="strong">{formatChannelAdvice(survey, band)}</AppText>
            <ChannelChart survey={survey} band={band} height={190} />
            <AppText variant="caption" color="secondaryText">
              {joinDetails(t('tools.channels.axes'), ageText)}
            </AppText>
          </Card>
        </>
      }
      footer={<Footnote text={t('tools.channels.footnote')} />}
    />
  );
}
