import { filterByBand } from '@/domain/tools/accessPoints';
import { findChannel } from '@/domain/tools/channels';
import { findLeastBusyChannel } from '@/domain/tools/findLeastBusyChannel';
import type {
  ChannelSurvey,
  PingSeries,
  ToolResult,
  WifiBand,
  WifiDetails,
} from '@/types/toolResult';

import { formatDayAndTime } from './dateText';
import { i18n } from './index';
import { joinDetails } from './joinDetails';
import { formatMeasurement, formatQuantity } from './quantityText';

export function describeWifiDetails({ rssiDbm, frequencyMhz, linkSpeedMbps }: WifiDetails): string {
  const channel = findChannel(frequencyMhz);
  return joinDetails(
    rssiDbm !== null && formatQuantity(rssiDbm, 'dbm'),
    channel && i18n.t('tools.wifi.summaryChannel', { number: channel.number }),
    linkSpeedMbps !== null &&
      i18n.t('tools.wifi.summaryLink', { speed: formatQuantity(linkSpeedMbps, 'mbps') }),
  );
}

export function describePingSeries({ lossPct, jitterMs }: PingSeries): string {
  return joinDetails(
    i18n.t('tools.stability.loss', { value: formatQuantity(lossPct, 'percent') }),
    jitterMs !== null &&
      i18n.t('tools.stability.jitter', { value: formatQuantity(jitterMs, 'ms') }),
  );
}

export function formatChannelAdvice(survey: ChannelSurvey, band: WifiBand): string {
  if (filterByBand(survey, band).length === 0) return i18n.t('tools.channels.advice.emptyBand');
  const leastBusy = findLeastBusyChannel(survey, band);
  if (survey.currentChannel?.band !== band)
    return i18n.t('tools.channels.advice.otherBand', { leastBusy });
  const current = survey.currentChannel.number;
  return current === leastBusy
    ? i18n.t('tools.channels.advice.keep', { current })
    : i18n.t('tools.channels.advice.change', { current, leastBusy });
}

export function describeToolResult({ kind, payload }: ToolResult): string {
  switch (kind) {
    case 'speed':
      return i18n.t('tools.speed.summary', {
        down: formatMeasurement(payload.downMbps),
        up: formatMeasurement(payload.upMbps),
      });
    case 'stability':
      return describePingSeries(payload);
    case 'channels':
      return i18n.t('tools.channels.count', { count: payload.accessPoints.length });
    case 'wifiInfo':
      return describeWifiDetails(payload);
  }
}

export function formatConnection({ networkName, connectionType }: ToolResult): string {
  return networkName ?? i18n.t(`tools.connection.${connectionType}`);
}

/** When and on which connection `result` was measured. */
export function describeOrigin(result: ToolResult, now: number): string {
  return joinDetails(formatDayAndTime(result.at, now), formatConnection(result));
}
