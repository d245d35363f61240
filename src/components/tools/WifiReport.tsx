import { useTranslation } from 'react-i18next';

import { Footnote } from '@/components/shared/Footnote';
import { Row, type RowProps } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { findChannel } from '@/domain/tools/channels';
import { classifySignal, type SignalQuality } from '@/domain/tools/signalQuality';
import { joinDetails } from '@/i18n/joinDetails';
import { formatBand, formatQuantity } from '@/i18n/quantityText';
import type { Tone } from '@/theme/colors';
import type { WifiDetails } from '@/types/toolResult';

import { SIGNAL_ICONS } from './toolIcons';

const QUALITY_TONES: Record<SignalQuality, Tone> = {
  excellent: 'success',
  good: 'success',
  fair: 'warning',
  weak: 'error',
};

interface ValueRowProps extends Pick<RowProps, 'icon' | 'chips'> {
  label: string;
  value: string | null;
  withheldBy?: 'location' | 'system';
}

function ValueRow({ label, value, withheldBy = 'system', ...row }: ValueRowProps) {
  const { t } = useTranslation();
  return (
    <Row
      {...row}
      iconTone={value === null ? 'neutral' : 'primary'}
      title={value ?? t('common.notAvailable')}
      details={[label, value === null && t(`tools.wifi.withheld.${withheldBy}`)]}
    />
  );
}

export function WifiReport({ details }: { details: WifiDetails }) {
  const { t } = useTranslation();
  const { ssid, bssid, rssiDbm, frequencyMhz, linkSpeedMbps, hasLocationAccess } = details;
  const namesWithheldBy = hasLocationAccess ? 'system' : 'location';
  const channel = findChannel(frequencyMhz);
  const quality = rssiDbm === null ? null : classifySignal(rssiDbm);
  const frequency =
    frequencyMhz === null
      ? null
      : joinDetails(
          t('tools.units.mhz', { value: frequencyMhz }),
          channel && t('tools.wifi.band', { band: formatBand(channel.band) }),
        );

  return (
    <>
      <RowGroup>
        <ValueRow
          icon="wifi"
          label={t('tools.wifi.ssid')}
          value={ssid}
          withheldBy={namesWithheldBy}
        />
        <ValueRow
          icon="router-wireless"
          label={t('tools.wifi.bssid')}
          value={bssid}
          withheldBy={namesWithheldBy}
        />
        <ValueRow
          icon={quality ? SIGNAL_ICONS[quality] : 'wifi-strength-outline'}
          label={t('tools.wifi.signal')}
          value={rssiDbm === null ? null : formatQuantity(rssiDbm, 'dbm')}
          chips={
            quality
              ? [{ label: t(`tools.wifi.quality.${quality}`), tone: QUALITY_TONES[quality] }]
              : []
          }
        />
        <ValueRow icon="sine-wave" label={t('tools.wifi.frequency')} value={frequency} />
        <ValueRow
          icon="chart-bell-curve"
          label={t('tools.wifi.channel')}
          value={channel && String(channel.number)}
        />
        <ValueRow
          icon="swap-vertical"
          label={t('tools.wifi.linkSpeed')}
          value={linkSpeedMbps === null ? null : formatQuantity(linkSpeedMbps, 'mbps')}
        />
      </RowGroup>
      {linkSpeedMbps !== null && <Footnote text={t('tools.wifi.footnote')} />}
    </>
  );
}
