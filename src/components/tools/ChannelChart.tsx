import { sortBy, uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';

import { ChartFrame, type Plot } from '@/components/charts/ChartFrame';
import { ChartText } from '@/components/charts/ChartText';
import { layOutLabels } from '@/components/charts/layOutLabels';
import { filterByBand, getFrequencyRange } from '@/domain/tools/accessPoints';
import { getFrequencyMhz } from '@/domain/tools/channels';
import { COMMON_CHANNELS } from '@/domain/tools/findLeastBusyChannel';
import { formatBand } from '@/i18n/quantityText';
import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/ThemeProvider';
import type { AccessPoint, ChannelSurvey, WifiBand } from '@/types/toolResult';

const RSSI_DOMAIN_DBM: [number, number] = [-100, -20];
const MAX_LABEL_LENGTH = 12;
const OTHER_NETWORK_COLORS = ['info', 'warning', 'neutral'] as const;

/** The axis also extends to every access point outside this range. */
const MIN_DOMAINS_MHZ: Record<WifiBand, number[]> = {
  '2.4': [2400, 2476],
  '5': [5165, 5335],
  '6': [5940, 6430],
};

/** Derived from the BSSID, so a network keeps its colour when the order changes. */
function selectColor({ relation, bssid }: AccessPoint): ColorName {
  if (relation !== 'other') return 'primary';
  return (
    OTHER_NETWORK_COLORS[parseInt(bssid.slice(-2), 16) % OTHER_NETWORK_COLORS.length] ?? 'neutral'
  );
}

function truncateName(name: string): string {
  const characters = [...name];
  return characters.length > MAX_LABEL_LENGTH
    ? `${characters
        .slice(0, MAX_LABEL_LENGTH - 1)
        .join('')
        .trimEnd()}…`
    : name;
}

function buildCurvePath(accessPoint: AccessPoint, { scaleX, scaleY, bottom }: Plot): string {
  const [left, right] = getFrequencyRange(accessPoint).map(scaleX);
  // A quadratic curve peaks halfway to its control point.
  const controlY = 2 * scaleY(accessPoint.rssiDbm) - bottom;
  return `M${left} ${bottom}Q${scaleX(accessPoint.centerFrequencyMhz)} ${controlY} ${right} ${bottom}`;
}

function ChannelCurves({
  accessPoints,
  band,
  plot,
}: {
  accessPoints: AccessPoint[];
  band: WifiBand;
  plot: Plot;
}) {
  const colors = useColors();
  const nameLabels = accessPoints
    .filter(({ ssid }) => ssid !== null)
    .map((accessPoint) => ({
      text: truncateName(accessPoint.ssid ?? ''),
      x: plot.scaleX(accessPoint.centerFrequencyMhz),
      y: plot.scaleY(accessPoint.rssiDbm) - 4,
      color: selectColor(accessPoint),
    }));
  const channelNumbers = uniq([
    ...accessPoints.map(({ channel }) => channel.number),
    ...COMMON_CHANNELS[band],
  ]);
  const channelLabels = channelNumbers.map((number) => ({
    text: String(number),
    x: plot.scaleX(getFrequencyMhz({ band, number })),
    y: plot.bottom + 15,
  }));

  return (
    <G>
      {accessPoints.map((accessPoint) => (
        <Path
          key={accessPoint.bssid}
          d={buildCurvePath(accessPoint, plot)}
          fill={colors[selectColor(accessPoint)]}
          fillOpacity={0.13}
          stroke={colors[selectColor(accessPoint)]}
          strokeWidth={accessPoint.relation === 'connected' ? 3 : 1.5}
        />
      ))}
      {layOutLabels(nameLabels, plot).map((label, index) => (
        <ChartText key={index} isStrong {...label} />
      ))}
      {layOutLabels(channelLabels, plot).map((label) => (
        <ChartText key={label.text} {...label} />
      ))}
    </G>
  );
}

export function ChannelChart({
  survey,
  band,
  height,
}: {
  survey: ChannelSurvey;
  band: WifiBand;
  height: number;
}) {
  const { t } = useTranslation();
  // The connected access point comes first, so its labels are never omitted.
  const accessPoints = sortBy(filterByBand(survey, band), [
    ({ relation }) => relation !== 'connected',
  ]);
  const frequencies = [...MIN_DOMAINS_MHZ[band], ...accessPoints.flatMap(getFrequencyRange)];

  return (
    <ChartFrame
      hasXAxis
      summary={t('tools.channels.chart', {
        networks: t('tools.channels.count', { count: accessPoints.length }),
        band: formatBand(band),
      })}
      height={height}
      xDomain={[Math.min(...frequencies), Math.max(...frequencies)]}
      yDomain={RSSI_DOMAIN_DBM}
    >
      {(plot) => <ChannelCurves accessPoints={accessPoints} band={band} plot={plot} />}
    </ChartFrame>
  );
}
