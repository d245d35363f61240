import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LineChart } from '@/components/charts/LineChart';
import type { LineSeries } from '@/components/charts/LineSeriesPath';
import { TRANSFER_DURATION_MS } from '@/config/tools';
import { formatMeasurement, formatQuantity } from '@/i18n/quantityText';
import { spacing } from '@/theme/spacing';
import type { SpeedSample } from '@/types/toolResult';
import type { SpeedProgress } from '@/types/toolViews';

import { Figure } from './Figure';

/** A finished direction spans the chart, also if it reached its byte limit early. */
function buildPoints(samples: SpeedSample[] = [], isRunning: boolean) {
  const lastSample = samples.at(-1);
  if (!lastSample) return [];
  const durationMs = isRunning ? TRANSFER_DURATION_MS : lastSample.elapsedMs;
  return [
    { x: 0, y: 0 },
    ...samples.map(({ elapsedMs, mbps }) => ({ x: elapsedMs / durationMs, y: mbps })),
  ];
}

interface SpeedMeasurementsProps {
  speed: Partial<SpeedProgress>;
  chartHeight?: number;
}

export function SpeedMeasurements({ speed, chartHeight = 170 }: SpeedMeasurementsProps) {
  const { t } = useTranslation();
  const describeSpeed = (mbps?: number) =>
    mbps === undefined ? t('tools.notMeasured') : formatQuantity(mbps, 'mbps');
  const figures = [
    { value: speed.downMbps, unit: t('tools.speed.downUnit'), color: 'primary' },
    { value: speed.upMbps, unit: t('tools.speed.upUnit'), color: 'info' },
    { value: speed.latencyMs, unit: t('tools.speed.latencyUnit'), color: 'text' },
  ] as const;
  const seriesList: LineSeries[] = [
    {
      label: t('tools.speed.download'),
      color: 'primary',
      points: buildPoints(speed.downSamples, speed.phase === 'download'),
      isFilled: true,
    },
    {
      label: t('tools.speed.upload'),
      color: 'info',
      points: buildPoints(speed.upSamples, speed.phase === 'upload'),
      isFilled: true,
      isDashed: true,
    },
  ];

  return (
    <>
      <View style={styles.figures}>
        {figures.map(({ value, unit, color }) => (
          <Figure
            key={unit}
            value={value === undefined ? undefined : formatMeasurement(value)}
            unit={unit}
            color={color}
            style={styles.figure}
          />
        ))}
      </View>
      <LineChart
        summary={t('tools.speed.chart', {
          down: describeSpeed(speed.downMbps),
          up: describeSpeed(speed.upMbps),
        })}
        height={chartHeight}
        maxX={1}
        seriesList={seriesList}
      />
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1 },
});
