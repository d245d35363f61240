import { scaleLinear } from 'd3-scale';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/shared/AppText';
import { spacing } from '@/theme/spacing';
import { useColors } from '@/theme/ThemeProvider';

import { ChartFrame } from './ChartFrame';
import { DASH_PATTERN, type LineSeries, LineSeriesPath, MARKER_SYMBOL } from './LineSeriesPath';

const EMPTY_CHART_MAX_Y = 100;

interface LineChartProps {
  summary: string;
  height: number;
  maxX: number;
  seriesList: LineSeries[];
  markerLabel?: string;
}

/** Rounds the middle grid line up, so that both labels are round numbers. */
function calculateMaxY(seriesList: LineSeries[]): number {
  const maxValue = Math.max(
    0,
    ...seriesList.flatMap(({ points }) => points.map(({ y }) => y ?? 0)),
  );
  if (maxValue === 0) return EMPTY_CHART_MAX_Y;
  return (
    2 *
    scaleLinear([0, maxValue / 2], [0, 1])
      .nice(4)
      .invert(1)
  );
}

export function LineChart({ summary, height, maxX, seriesList, markerLabel }: LineChartProps) {
  const colors = useColors();
  return (
    <View>
      <ChartFrame
        summary={summary}
        height={height}
        xDomain={[0, maxX]}
        yDomain={[0, calculateMaxY(seriesList)]}
      >
        {(plot) =>
          seriesList.map((series, index) => (
            <LineSeriesPath key={series.label} series={series} seriesIndex={index} plot={plot} />
          ))
        }
      </ChartFrame>
      <View aria-hidden style={styles.legend}>
        {seriesList.map(({ label, color, isDashed }) => (
          <View key={label} style={styles.legendEntry}>
            <Svg width={20} height={2}>
              <Path
                d="M0 1H20"
                stroke={colors[color]}
                strokeWidth={2}
                strokeDasharray={isDashed ? DASH_PATTERN : undefined}
              />
            </Svg>
            <AppText variant="caption" color="secondaryText">
              {label}
            </AppText>
          </View>
        ))}
        {seriesList.some(({ markers }) => markers?.length) && (
          <AppText variant="caption" color="secondaryText">
            {MARKER_SYMBOL} {markerLabel}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
