import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LineChart } from '@/components/charts/LineChart';
import type { LineSeries } from '@/components/charts/LineSeriesPath';
import { AppText } from '@/components/shared/AppText';
import { STABILITY_PING_COUNT } from '@/config/tools';
import { formatQuantity } from '@/i18n/quantityText';
import { describePingSeries } from '@/i18n/toolText';
import { spacing } from '@/theme/spacing';
import type { StabilityPayload } from '@/types/toolResult';

import { Figure } from './Figure';

interface Target extends Pick<LineSeries, 'label' | 'color' | 'isDashed'> {
  series: StabilityPayload['gateway'] | undefined;
}

function buildLineSeries({ series, ...appearance }: Target): LineSeries[] {
  if (typeof series === 'string') return [];
  const pings = series?.pings ?? [];
  const points = pings.map((ping, x) => ({ x, y: typeof ping === 'number' ? ping : null }));
  return [
    { ...appearance, points, markers: pings.flatMap((ping, x) => (ping === 'lost' ? [x] : [])) },
  ];
}

function TargetFigures({ series, color }: Target) {
  const { t } = useTranslation();
  if (typeof series === 'string') {
    return (
      <>
        <AppText variant="strong" style={styles.unmeasured}>
          {t(`tools.stability.unmeasured.${series}.title`)}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {t(`tools.stability.unmeasured.${series}.message`)}
        </AppText>
      </>
    );
  }
  const formatDuration = (durationMs?: number | null) =>
    typeof durationMs === 'number' ? formatQuantity(durationMs, 'ms') : '–';
  return (
    <>
      <Figure
        value={series && formatQuantity(series.lossPct, 'percent')}
        unit={t('tools.stability.lossUnit')}
        color={color}
        style={styles.loss}
      />
      <AppText>{t('tools.stability.jitter', { value: formatDuration(series?.jitterMs) })}</AppText>
      <AppText color="secondaryText">
        {t('tools.stability.latency', { value: formatDuration(series?.latencyMs) })}
      </AppText>
    </>
  );
}

export function StabilityMeasurements({ stability }: { stability: StabilityPayload | undefined }) {
  const { t } = useTranslation();
  const targets: Target[] = [
    {
      label: t('tools.stability.gateway'),
      color: 'primary',
      isDashed: true,
      series: stability?.gateway,
    },
    { label: t('tools.stability.internet'), color: 'info', series: stability },
  ];

  function describeSeries(series: Target['series']): string {
    if (typeof series === 'string') return t(`tools.stability.unmeasured.${series}.title`);
    return series ? describePingSeries(series) : t('tools.notMeasured');
  }

  return (
    <>
      <View style={styles.columns}>
        {targets.map((target) => (
          <View key={target.label} accessible style={styles.column}>
            <AppText variant="label" color="secondaryText">
              {target.label}
            </AppText>
            <TargetFigures {...target} />
          </View>
        ))}
      </View>
      <AppText variant="label" color="secondaryText">
        {t('tools.stability.axis')}
      </AppText>
      <LineChart
        summary={t('tools.stability.chart', {
          gateway: describeSeries(stability?.gateway),
          internet: describeSeries(stability),
        })}
        height={170}
        maxX={STABILITY_PING_COUNT - 1}
        seriesList={targets.flatMap(buildLineSeries)}
        markerLabel={t('tools.stability.lost')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  loss: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  unmeasured: { marginVertical: 6 },
});
